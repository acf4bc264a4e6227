import {
  addToCounts,
  noDefects,
  type DefectCounts,
  type DefectFilter,
  type DefectTraits,
  type Tile,
  type WorldPoint,
} from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { traitsByFacet } from '../defects/facets';
import { forEachTally, rollupRange, squareOfKey, STEP_BITS, type Tallies } from './rollup-squares';

const WORLD: Tile = { z: 0, x: 0, y: 0 };
const STEPS = 2 ** STEP_BITS;

/**
 * Visits the tile's matching defects in groups of one facet and square, from the rollup alone.
 * Returns their revision, which is read in the same statement so that no write comes between.
 */
export async function visitRollup(
  db: Queries,
  orgId: string,
  tile: Tile,
  filter: DefectFilter,
  visit: (traits: DefectTraits, count: number, mean: WorldPoint, facet: number) => void,
): Promise<number> {
  const wanted = traitsByFacet(filter);
  const { level, keys } = rollupRange(tile);
  const side = 2 ** level;
  const rows = await db
    .selectFrom('defectRollups')
    .select((eb) => [
      'square',
      'tallies',
      eb.selectFrom('rollupRevisions').select('revision').where('orgId', '=', orgId).as('revision'),
    ])
    .where('orgId', '=', orgId)
    .where('square', '>=', keys[0])
    .where('square', '<', keys[1])
    .execute();
  for (const { square, tallies } of rows) {
    const { x, y } = squareOfKey(level, square);
    forEachTally(JSON.parse(tallies) as Tallies, (facet, count, east, south) => {
      const traits = wanted.get(facet);
      if (!traits) return;
      const mean = {
        x: (x + (east / count + 0.5) / STEPS) / side,
        y: (y + (south / count + 0.5) / STEPS) / side,
      };
      visit(traits, count, mean, facet);
    });
  }
  return rows[0]?.revision ?? 0;
}

/** Exact at any size, and read from a few rows. An empty filter counts every status. */
export async function countDefects(
  db: Queries,
  orgId: string,
  filter: DefectFilter,
): Promise<DefectCounts> {
  const counts = noDefects();
  await visitRollup(db, orgId, WORLD, filter, (traits, count) =>
    addToCounts(counts, traits, count),
  );
  return counts;
}
