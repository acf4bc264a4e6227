import {
  asMapFilter,
  CellGrid,
  mortonRangeOfTile,
  pinOf,
  showsPins,
  type DefectFilter,
  type DefectPin,
  type DefectTile,
  type Tile,
} from '@road-inspect/domain';
import { LRUCache } from 'lru-cache';
import type { Queries } from '../../adapters/database/database';
import { revisionOf } from '../network/revisions';
import { visitRollup } from './defect-counts';

/** Every phone opens on the same few. Pins are not kept, since they also change in ways that no count shows. */
const tilesOfCells = new LRUCache<string, DefectTile>({ max: 500 });

/** One index seek for each facet, so a rare filter never walks past the defects that it leaves out. */
async function readPins(
  db: Queries,
  orgId: string,
  tile: Tile,
  facets: number[],
): Promise<DefectPin[]> {
  if (facets.length === 0) return [];
  const [first, end] = mortonRangeOfTile(tile);
  const rows = await db
    .selectFrom('defects')
    .select([
      'id',
      'lat',
      'lng',
      'type',
      'severity',
      'status',
      'source',
      'version',
      'openWorkOrderId',
      'worsenedTo',
    ])
    .where('orgId', '=', orgId)
    .where('facet', 'in', facets)
    .where('morton', '>=', first)
    .where('morton', '<', end)
    .execute();
  // A steady order keeps clusters from shifting when a tile is fetched again.
  return rows.map(pinOf).sort((a, b) => (a.id < b.id ? -1 : 1));
}

export async function readDefectTile(
  db: Queries,
  orgId: string,
  tile: Tile,
  filter: DefectFilter,
): Promise<DefectTile> {
  const key = JSON.stringify([orgId, await revisionOf(db, orgId, ['rollups']), tile, filter]);
  const known = tilesOfCells.get(key);
  if (known) return known;

  const grid = new CellGrid(tile);
  const facets = new Set<number>();
  let total = 0;
  const revision = await visitRollup(
    db,
    orgId,
    tile,
    asMapFilter(filter),
    (traits, count, mean, facet) => {
      grid.add(traits, count, mean);
      facets.add(facet);
      total += count;
    },
  );
  if (showsPins(tile, total))
    return { pins: await readPins(db, orgId, tile, [...facets]), cells: [] };
  const content = { pins: [], cells: grid.cells(), revision };
  tilesOfCells.set(key, content);
  return content;
}
