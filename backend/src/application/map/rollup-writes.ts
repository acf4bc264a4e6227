import { MORTON_ZOOM, tileAt } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { CountChange } from '../defects/counts';
import {
  addTally,
  forEachTally,
  ROLLUP_LEVELS,
  rollupKey,
  STEP_BITS,
  type Tallies,
} from './rollup-squares';
import { markRevised } from '../network/revisions';

const SQUARES_PER_STATEMENT = 2000;
const STEP_MASK = 2 ** STEP_BITS - 1;

function changesBySquare(defects: CountChange[]): [number, Tallies][] {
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

export async function updateRollups(
  db: Queries,
  orgId: string,
  defects: CountChange[],
): Promise<void> {
  const bySquare = changesBySquare(defects);
  if (bySquare.length > 0) await markRevised({ db }, orgId, 'rollups');
  for (const changes of batchesOf(bySquare, SQUARES_PER_STATEMENT)) {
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
