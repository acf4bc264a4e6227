import {
  cameraFitting,
  extentWithoutStrays,
  tileBounds,
  tilesInView,
  type Bounds,
  type OutputOf,
  type ParsedInputOf,
} from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { loadAssetIndex } from '../assets/asset-index';
import { cachedUntilRevised } from '../network/revisions';
import { loadRoadIndex } from '../network/road-index';
import { readDefectTile } from './defect-tiles';
import { squareOfKey } from './rollup-squares';

/** Squares of about a kilometre. */
const EXTENT_LEVEL = 15;

const loadNetworkExtent = cachedUntilRevised(['roads', 'assets'], async (db, orgId) => {
  const roads = await loadRoadIndex(db, orgId);
  const { items } = roads.items.length > 0 ? roads : await loadAssetIndex(db, orgId);
  return extentWithoutStrays(items.map(({ bounds }) => bounds));
});

async function extentOfDefects(db: Queries, orgId: string): Promise<Bounds | null> {
  const rows = await db
    .selectFrom('defectRollups')
    .select('square')
    .where('orgId', '=', orgId)
    .where('square', '>=', 4 ** EXTENT_LEVEL)
    .where('square', '<', 2 * 4 ** EXTENT_LEVEL)
    .where('tallies', '<>', '[]')
    .execute();
  return extentWithoutStrays(
    rows.map(({ square }) => tileBounds(squareOfKey(EXTENT_LEVEL, square))),
  );
}

/** The first view and its defects in one reply, so that the first pins wait for one round trip. */
export async function readMapStart(
  db: Queries,
  orgId: string,
  { width, height, ...filter }: ParsedInputOf<'getMapStart'>,
): Promise<OutputOf<'getMapStart'>> {
  const extent = (await loadNetworkExtent(db, orgId)) ?? (await extentOfDefects(db, orgId));
  if (!extent) return { camera: null, tiles: [] };
  const camera = cameraFitting(extent, { width, height });
  const tiles = await Promise.all(
    tilesInView('defects', camera, { width, height }).map(async (tile) => ({
      ...tile,
      ...(await readDefectTile(db, orgId, tile, filter)),
    })),
  );
  return { camera, tiles };
}
