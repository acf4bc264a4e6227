import { lastSurveyOfRoads } from '@road-inspect/domain';
import { sql } from 'kysely';
import { updateMany } from '../../adapters/database/change-many';
import type { Queries, Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import { isOneOf } from '../../adapters/database/one-of';
import type { PassRow, TrackRow } from '../../adapters/database/tables/coverage';
import type { RoadRow } from '../../adapters/database/tables/network';
import { groupBy } from '../streets/grouping';
import { lengthOfExtents, mergeExtents, type Extent, type RoadPass } from './matching/passes-of';
import { markMissedDefects } from './missed-defects';

export interface MatchedTrack {
  track: TrackRow;
  passes: RoadPass[];
  /** Of the roads that it was matched to. */
  revision: string | undefined;
}

export async function roadsRevisionOf(db: Queries, orgId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('networkRevisions')
    .select('revision')
    .where('orgId', '=', orgId)
    .where('part', '=', 'roads')
    .executeTakeFirst();
  return row?.revision;
}

/** A road is like a street of the stretches that each pass was the last to see. */
function lastSurveyOf(
  lengthM: number,
  newestFirst: Pick<PassRow, 'passedAt' | 'extents'>[],
): number | null {
  let [seen, seenM]: [Extent[], number] = [[], 0];
  const stretches = newestFirst.map(({ passedAt, extents }) => {
    const earlierM = seenM;
    seen = mergeExtents([...seen, ...(JSON.parse(extents) as Extent[])]);
    seenM = lengthOfExtents(seen);
    return { lengthM: seenM - earlierM, lastSurveyedAt: passedAt };
  });
  return lastSurveyOfRoads([
    ...stretches,
    { lengthM: Math.max(0, lengthM - seenM), lastSurveyedAt: null },
  ]);
}

async function updateLastSurveys(db: Queries, roadIds: string[]): Promise<void> {
  const roads = await db
    .selectFrom('roads')
    .select(['id', 'lengthM', 'lastSurveyedAt'])
    .where(isOneOf(db, 'id', roadIds))
    .execute();
  const passesOn = async (ids: string[], onlyRecent: boolean) => {
    const rows = await db
      .selectFrom('roads')
      .innerJoin('passes', (join) =>
        join
          .onRef('passes.roadId', '=', 'roads.id')
          .on(
            'passes.passedAt',
            '>=',
            onlyRecent ? sql<number>`coalesce(roads.last_surveyed_at, 0)` : 0,
          ),
      )
      .select(({ fn }) => ['roadId', 'extents', fn.max('passedAt').as('passedAt')])
      .where(isOneOf(db, 'roads.id', ids))
      .groupBy(['roadId', 'extents'])
      .orderBy('passedAt', 'desc')
      .execute();
    return groupBy(rows, ({ roadId }) => roadId);
  };
  // Passes from before the last survey matter only when a later one has been taken back.
  const recent = await passesOn(roadIds, true);
  const changes: Pick<RoadRow, 'id' | 'lastSurveyedAt'>[] = [];
  for (const { id, lengthM, lastSurveyedAt } of roads) {
    let surveyedAt = lastSurveyOf(lengthM, recent.get(id) ?? []);
    if (surveyedAt === null && lastSurveyedAt !== null)
      surveyedAt = lastSurveyOf(lengthM, (await passesOn([id], false)).get(id) ?? []);
    if (surveyedAt !== lastSurveyedAt) changes.push({ id, lastSurveyedAt: surveyedAt });
  }
  await updateMany(db, 'roads', ['lastSurveyedAt'], changes);
}

/** Puts these tracks' passes in place of their earlier ones, with all that follows from them. */
export async function savePasses(
  transaction: Transaction,
  orgId: string,
  matched: readonly MatchedTrack[],
  now: number,
): Promise<void> {
  const { db } = transaction;
  await transaction.lock(orgId);
  const revision = await roadsRevisionOf(db, orgId);
  const rows = matched.map(({ track, passes, ...used }): TrackRow => ({
    ...track,
    passedM: Math.round(lengthOfExtents(passes.flatMap(({ extents }) => extents))),
    isDue: used.revision === revision ? 0 : 1,
  }));
  const saved = await insertMany(db, 'tracks', rows, (insert) =>
    insert
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) => ({
            runs: ref('excluded.runs'),
            passedM: ref('excluded.passedM'),
            isDue: ref('excluded.isDue'),
            readAt: ref('excluded.readAt'),
          }))
          .whereRef('excluded.readAt', '>=', 'tracks.readAt'),
      )
      .returning('id'),
  );
  const savedIds = saved.map(({ id }) => id);
  const passes = matched
    .filter(({ track }) => savedIds.includes(track.id))
    .flatMap(({ track, passes }) =>
      passes.map((pass) => ({ ...pass, trackId: track.id, extents: JSON.stringify(pass.extents) })),
    );
  const former = await db
    .deleteFrom('passes')
    .where(isOneOf(db, 'trackId', savedIds))
    .returningAll()
    .execute();
  await insertMany(db, 'passes', passes);
  const emptyIds = rows
    .filter(({ id, runs }) => runs === '[]' && savedIds.includes(id))
    .map(({ id }) => id);
  if (emptyIds.length > 0) await db.deleteFrom('tracks').where('id', 'in', emptyIds).execute();

  // A window that is still being driven is matched again and again, and most of it stays the same.
  const keyOf = (pass: PassRow): string => pass.trackId + pass.passedAt + pass.extents;
  const changedIds = [
    ...groupBy([...former, ...passes], (pass) => pass.roadId + keyOf(pass)).values(),
  ].flatMap(([pass, twin]) => (pass && !twin ? pass.roadId : []));
  // A road whose line was redrawn has lost its date, even if its passes come out the same.
  if (matched.some(({ track }) => track.isDue))
    changedIds.push(...passes.map(({ roadId }) => roadId));
  if (changedIds.length === 0) return;
  const roadIds = [...new Set(changedIds)];
  await updateLastSurveys(db, roadIds);
  const passedIds = new Set(passes.map(({ roadId }) => roadId));
  await markMissedDefects(
    transaction,
    orgId,
    roadIds,
    roadIds.filter((id) => !passedIds.has(id)),
    now,
  );
}
