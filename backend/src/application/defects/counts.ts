import { awaitsWorkOrder, isOpenDefect, SEVERITIES } from '@road-inspect/domain';
import { sql } from 'kysely';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { Tables } from '../../adapters/database/tables';
import { NO_ROAD } from '../../adapters/database/tables/counts';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { updateRollups } from '../map/rollup-writes';
import { updateStreetTallies } from '../streets/street-tallies';

export const COUNTED_COLUMNS = [
  'lat',
  'lng',
  'morton',
  'facet',
  'status',
  'withdrawn',
  'severity',
  'roadId',
  'openWorkOrderId',
  'firstSeenAt',
  'resolvedAt',
] as const;
export type CountedDefect = Pick<DefectRow, (typeof COUNTED_COLUMNS)[number]>;
/** A defect that joins the counts, or leaves them. */
export type CountChange = [CountedDefect, 1 | -1];

interface RoadTally {
  table: 'roadTallies' | 'backlogTallies';
  /** Followed by a severity, it names a count's column. */
  prefix: string;
  /** The road that a defect counts under, or null when it does not count. */
  roadOf(defect: CountedDefect): string | null;
}

const ROAD_TALLIES: RoadTally[] = [
  {
    table: 'roadTallies',
    prefix: 'open',
    roadOf: (defect) => (isOpenDefect(defect) ? defect.roadId : null),
  },
  {
    table: 'backlogTallies',
    prefix: 'count',
    roadOf: (defect) => (awaitsWorkOrder(defect) ? (defect.roadId ?? NO_ROAD) : null),
  },
];

async function updateRoadTally(
  db: Queries,
  orgId: string,
  { table, prefix, roadOf }: RoadTally,
  changes: CountChange[],
): Promise<void> {
  const columns = SEVERITIES.map((severity) => prefix + severity);
  const byRoad = new Map<string, Record<string, number>>();
  for (const [defect, step] of changes) {
    const roadId = roadOf(defect);
    if (roadId === null) continue;
    const counts = byRoad.get(roadId) ?? Object.fromEntries(columns.map((column) => [column, 0]));
    counts[prefix + defect.severity] = (counts[prefix + defect.severity] ?? 0) + step;
    byRoad.set(roadId, counts);
  }
  const rows = [...byRoad]
    .filter(([, counts]) => Object.values(counts).some(Boolean))
    .map(([roadId, counts]) => ({ orgId, roadId, ...counts }) as Tables[typeof table]);
  const sums = columns.map((column) => [
    column,
    sql`${sql.ref(`${table}.${column}`)} + ${sql.ref(`excluded.${column}`)}`,
  ]);
  const stored = await insertMany(db, table, rows, (insert) =>
    insert
      .onConflict((conflict) =>
        conflict.columns(['orgId', 'roadId']).doUpdateSet(Object.fromEntries(sums)),
      )
      .returning(['roadId', sql<number>`${sql.raw(columns.join(' + '))}`.as('total')]),
  );
  const emptied = stored.filter(({ total }) => total === 0).map(({ roadId }) => roadId);
  for (const batch of batchesOf(emptied))
    await db.deleteFrom(table).where('orgId', '=', orgId).where('roadId', 'in', batch).execute();
}

/**
 * Updates the map's rollups and the per-road tallies for defects that were `before` and are now
 * `after`. The organization's lock must be held. A change that affects no count writes nothing.
 */
export async function updateCounts(
  db: Queries,
  orgId: string,
  before: readonly CountedDefect[],
  after: readonly CountedDefect[],
): Promise<void> {
  const changes = [
    ...before.map((defect): CountChange => [defect, -1]),
    ...after.map((defect): CountChange => [defect, 1]),
  ];
  await updateRollups(db, orgId, changes);
  for (const tally of ROAD_TALLIES) await updateRoadTally(db, orgId, tally, changes);
  await updateStreetTallies(db, orgId, changes);
}
