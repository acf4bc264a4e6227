import { MORTON_ZOOM, OPEN_DEFECT_STATUSES, tileAt } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { DefectRow } from '../../adapters/database/schema/defects';
import {
  addTally,
  forEachTally,
  ROLLUP_LEVELS,
  rollupKey,
  STEP_BITS,
  type Tallies,
} from './rollup-squares';

export const COUNTED_COLUMNS = [
  'lat',
  'lng',
  'morton',
  'facet',
  'status',
  'severity',
  'roadId',
  'openWorkOrderId',
] as const;
export type CountedDefect = Pick<DefectRow, (typeof COUNTED_COLUMNS)[number]>;
type Signed = [CountedDefect, 1 | -1];

const SQUARES_PER_STATEMENT = 2000;
const STEP_MASK = 2 ** STEP_BITS - 1;

function changesBySquare(defects: Signed[]): [number, Tallies][] {
  const changes = new Map<number, Tallies>();
  for (const [defect, sign] of defects) {
    const { x, y } = tileAt(defect, MORTON_ZOOM);
    for (const level of ROLLUP_LEVELS) {
      const key = rollupKey(level, defect.morton);
      let tallies = changes.get(key);
      if (!tallies) changes.set(key, (tallies = []));
      const shift = MORTON_ZOOM - level - STEP_BITS;
      addTally(
        tallies,
        defect.facet,
        sign,
        sign * ((x >> shift) & STEP_MASK),
        sign * ((y >> shift) & STEP_MASK),
      );
    }
  }
  return [...changes].filter(([, tallies]) => tallies.length > 0).sort(([a], [b]) => a - b);
}

async function updateSquares(db: Queries, orgId: string, defects: Signed[]): Promise<void> {
  for (const changes of batchesOf(changesBySquare(defects), SQUARES_PER_STATEMENT)) {
    const rows = await db
      .selectFrom('defectRollups')
      .select(['square', 'tallies'])
      .where('orgId', '=', orgId)
      .where(
        'square',
        'in',
        changes.map(([square]) => square),
      )
      .execute();
    const stored = new Map(rows.map(({ square, tallies }) => [square, tallies]));
    const updated = changes.map(([square, change]) => {
      const tallies = JSON.parse(stored.get(square) ?? '[]') as Tallies;
      forEachTally(change, (facet, count, east, south) =>
        addTally(tallies, facet, count, east, south),
      );
      return { orgId, square, tallies: JSON.stringify(tallies) };
    });
    await insertMany(db, 'defectRollups', updated, (insert) =>
      insert.onConflict((conflict) =>
        conflict
          .columns(['orgId', 'square'])
          .doUpdateSet(({ ref }) => ({ tallies: ref('excluded.tallies') })),
      ),
    );
  }
}

async function updateRoadTallies(db: Queries, orgId: string, defects: Signed[]): Promise<void> {
  const changes = new Map<string, number[]>();
  for (const [{ roadId, status, severity }, sign] of defects) {
    if (roadId === null || !OPEN_DEFECT_STATUSES.includes(status)) continue;
    const counts = changes.get(roadId) ?? [0, 0, 0, 0, 0];
    counts[severity - 1] = (counts[severity - 1] ?? 0) + sign;
    changes.set(roadId, counts);
  }
  const rows = [...changes]
    .filter(([, counts]) => counts.some((count) => count !== 0))
    .map(([roadId, [open1 = 0, open2 = 0, open3 = 0, open4 = 0, open5 = 0]]) => ({
      orgId,
      roadId,
      open1,
      open2,
      open3,
      open4,
      open5,
    }));
  await insertMany(db, 'roadTallies', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.columns(['orgId', 'roadId']).doUpdateSet(({ eb, ref }) => ({
        open1: eb('roadTallies.open1', '+', ref('excluded.open1')),
        open2: eb('roadTallies.open2', '+', ref('excluded.open2')),
        open3: eb('roadTallies.open3', '+', ref('excluded.open3')),
        open4: eb('roadTallies.open4', '+', ref('excluded.open4')),
        open5: eb('roadTallies.open5', '+', ref('excluded.open5')),
      })),
    ),
  );
}

/**
 * Counts `before` out and `after` in, under the organization's lock. A change that no count
 * depends on, such as a new sighting, cancels out and touches no table.
 */
export async function recount(
  db: Queries,
  orgId: string,
  before: readonly CountedDefect[],
  after: readonly CountedDefect[],
): Promise<void> {
  const signed = [
    ...before.map((defect): Signed => [defect, -1]),
    ...after.map((defect): Signed => [defect, 1]),
  ];
  await updateSquares(db, orgId, signed);
  await updateRoadTallies(db, orgId, signed);
}
