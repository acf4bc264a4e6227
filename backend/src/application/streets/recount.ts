import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR_MS } from '@road-inspect/domain';
import { sql } from 'kysely';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import { COUNTED_COLUMNS } from '../defects/counts';
import { repeatingJob } from '../repeating-job';
import type { Services } from '../services';
import { groupBy } from './grouping';
import { clearStreetTallies, trendStart, updateStreetTallies } from './street-tallies';

const ROADS_AT_ONCE = 50;
/** What one write may read, so that it holds up nothing for long. Each street counts for a few defects more. */
const DEFECTS_AT_ONCE = 2000;
const DEFECTS_A_STREET = 20;

/** Counts streets afresh from their defects, and moves their trend on. The organization's lock must be held. */
export async function recountStreets(
  db: Queries,
  orgId: string,
  streetIds: readonly string[],
  now: number,
): Promise<void> {
  await clearStreetTallies(db, orgId, streetIds);
  await db
    .updateTable('streets')
    .set({ trendFrom: trendStart(now) })
    .where(isOneOf(db, 'id', streetIds))
    .execute();
  const roads = await db
    .selectFrom('roads')
    .select('id')
    .where(isOneOf(db, 'streetId', streetIds))
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('defects').select('roadId').whereRef('roadId', '=', 'roads.id')),
    )
    .execute();
  for (const batch of batchesOf(
    roads.map(({ id }) => id),
    ROADS_AT_ONCE,
  )) {
    const defects = await db
      .selectFrom('defects')
      .select(COUNTED_COLUMNS)
      .where('roadId', 'in', batch)
      .execute();
    await updateStreetTallies(
      db,
      orgId,
      defects.map((defect) => [defect, 1]),
    );
  }
}

/** Keeps each street's trend to the last 90 days, a few streets at a time. */
export async function advanceTrends(
  { database, now }: Services,
  signal?: AbortSignal,
): Promise<void> {
  const behind = await database.read
    .selectFrom('streets')
    .leftJoin('streetTallies', (join) =>
      join.onRef('streetTallies.orgId', '=', 'streets.orgId').onRef('streetId', '=', 'id'),
    )
    .select([
      'id',
      'streets.orgId',
      sql<number>`coalesce(open1 + open2 + open3 + open4 + open5, 0)`.as('open'),
    ])
    .where('trendFrom', '<', trendStart(now()))
    .execute();
  for (const [orgId, streets] of groupBy(behind, (street) => street.orgId)) {
    let defectsSoFar = 0;
    const batches = groupBy(streets, ({ open }) =>
      Math.floor((defectsSoFar += open + DEFECTS_A_STREET) / DEFECTS_AT_ONCE),
    );
    for (const batch of batches.values()) {
      if (signal?.aborted) return;
      await database.write(async (transaction) => {
        await transaction.lock(orgId);
        await recountStreets(
          transaction.db,
          orgId,
          batch.map(({ id }) => id),
          now(),
        );
      });
      await yieldToRequests();
    }
  }
}

export const trendAdvancing = repeatingJob(HOUR_MS, advanceTrends);
