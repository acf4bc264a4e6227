import { dateInZone, MINUTE_MS, OPEN_DEFECT_STATUSES } from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Queries, Transaction } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import type { PassRow } from '../../adapters/database/tables/coverage';
import { announceDefects } from '../defects/announce-defects';
import { updateDefects } from '../defects/defect-writes';
import { facetsMatching } from '../defects/facets';
import { groupBy } from '../streets/grouping';
import { loadStreetIndex } from '../streets/street-index';
import { passFinder } from './pass-records';

const DAYS_TO_MISS = 3;
/** A pass this soon after a sighting may be the very one that made it. */
const SAME_DRIVE_MS = 15 * MINUTE_MS;
/** Enough for three days of a road outside a depot. */
const NEWEST_PASSES = 500;
const OPEN_AI_FACETS = facetsMatching({ status: [...OPEN_DEFECT_STATUSES], source: ['ai'] });

/** The time of the third latest day's pass, if there were so many since the defect was seen. */
function missedAtOf(newestFirst: PassRow[], lastSeenAt: number, timeZone: string): number | null {
  const days = new Set<string>();
  for (const { passedAt } of newestFirst) {
    if (passedAt <= lastSeenAt + SAME_DRIVE_MS) break;
    if (days.add(dateInZone(passedAt, timeZone)).size === DAYS_TO_MISS)
      return passedAt - SAME_DRIVE_MS;
  }
  return null;
}

/**
 * Marks the open AI defects on these roads that cameras keep passing without seeing. A new sighting
 * clears the mark by itself, so those that have one are looked at only on roads that lost a pass.
 */
export async function markMissedDefects(
  transaction: Transaction,
  orgId: string,
  roadIds: string[],
  lostPassIds: string[],
  now: number,
): Promise<void> {
  const { db } = transaction;
  const defects = await db
    .selectFrom('defects')
    .select(['id', 'roadId', 'lat', 'lng', 'lastSeenAt', 'missedAt'])
    .where(isOneOf(db, 'roadId', roadIds))
    // The sum keeps SQLite on the index by road.
    .where(sql`facet + 0`, 'in', sql`(${sql.raw(OPEN_AI_FACETS.join())})`)
    .where(({ eb, or }) => or([eb('missedAt', 'is', null), isOneOf(db, 'roadId', lostPassIds)]))
    .execute();
  if (defects.length === 0) return;
  const { timeZone } = await db
    .selectFrom('organizations')
    .select('timeZone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const roads = await loadStreetIndex(db, orgId);

  const marks = new Map<string, number | null>();
  for (const [roadId, onRoad] of groupBy(defects, (defect) => defect.roadId ?? '')) {
    const seenFrom = Math.min(...onRoad.map(({ lastSeenAt }) => lastSeenAt));
    const passes = await passesSince(db, roadId, seenFrom);
    const road = roads.roadOf(roadId);
    const isOftenPassed = road && missedAtOf(passes, seenFrom, timeZone) !== null;
    const passesOver = passFinder(isOftenPassed ? road : undefined, passes);
    for (const defect of onRoad) {
      const missedAt = missedAtOf(passesOver(defect), defect.lastSeenAt, timeZone);
      if ((missedAt === null) !== (defect.missedAt === null)) marks.set(defect.id, missedAt);
    }
  }
  if (marks.size === 0) return;
  const former = await db
    .selectFrom('defects')
    .selectAll()
    .where(isOneOf(db, 'id', [...marks.keys()]))
    .execute();
  const rows = await updateDefects(
    transaction,
    orgId,
    former.map((row) => [row, { missedAt: marks.get(row.id) ?? null, updatedAt: now }]),
  );
  await announceDefects(transaction, orgId, rows, former);
}

function passesSince(db: Queries, roadId: string, from: number): Promise<PassRow[]> {
  return db
    .selectFrom('passes')
    .innerJoin('tracks', 'tracks.id', 'passes.trackId')
    .selectAll('passes')
    .where('roadId', '=', roadId)
    .where('passedAt', '>', from)
    .where('vehicleId', 'is not', null)
    .orderBy('passedAt', 'desc')
    .limit(NEWEST_PASSES)
    .execute();
}
