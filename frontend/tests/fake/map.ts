import {
  asMapFilter,
  boundsOf,
  cameraFitting,
  CellGrid,
  cutRoadTile,
  extentWithoutStrays,
  matchesDefectFilter,
  partsOf,
  pinOf,
  roadsWorthDrawing,
  showsPins,
  tileAt,
  tilesCovering,
  tilesInView,
  toWorld,
  type Bounds,
  type Defect,
  type DefectFilter,
  type DefectTile,
  type Tile,
} from '@road-inspect/domain';
import { defectsOf, recountsOf } from './defect-records';
import type { FakeHandlers } from './handlers';
import { conditionOfRoads } from './streets';
import { networkOf, roadsOf } from './network';

const isSame = (a: Tile, b: Tile) => a.x === b.x && a.y === b.y;

export function defectTileOf(
  defects: Iterable<Defect>,
  tile: Tile,
  filter: DefectFilter,
  { revision }: { revision: number },
): DefectTile {
  const inside = [...defects].filter(
    (defect) =>
      isSame(tileAt(defect, tile.z), tile) && matchesDefectFilter(defect, asMapFilter(filter)),
  );
  if (showsPins(tile, inside.length)) return { pins: inside.map(pinOf), cells: [] };
  const grid = new CellGrid(tile);
  for (const defect of inside) grid.add(defect, 1, toWorld(defect));
  return { pins: [], cells: grid.cells(), revision };
}

export const mapHandlers: FakeHandlers = {
  getMapStart(backend, _user, { width, height, ...filter }) {
    const defects = [...defectsOf(backend).values()];
    const extent =
      [roadsOf(backend), [...networkOf(backend).assets.values()]]
        .map((places) => extentWithoutStrays(places.map(({ geometry }) => boundsOf(geometry))))
        .find(Boolean) ??
      extentWithoutStrays(defects.map(({ lat, lng }): Bounds => [lng, lat, lng, lat]));
    const camera = extent && cameraFitting(extent, { width, height });
    const tiles = camera ? tilesInView('defects', camera, { width, height }) : [];
    return {
      camera,
      tiles: tiles.map((tile) => ({
        ...tile,
        ...defectTileOf(defects, tile, filter, recountsOf(backend)),
      })),
    };
  },
  getDefectTile: (backend, _user, { z, x, y, ...filter }) =>
    defectTileOf(defectsOf(backend).values(), { z, x, y }, filter, recountsOf(backend)),
  getRoadTile(backend, _user, { condition, ...tile }) {
    const roads = roadsOf(backend).map((road) => ({
      ...road,
      lines: partsOf(road.geometry).map((line) => line.flat()),
      condition: condition ? conditionOfRoads([road], backend.now()) : undefined,
    }));
    return cutRoadTile(roadsWorthDrawing(roads, tile), tile);
  },
  getAssetTile: (backend, _user, tile) => ({
    assets: [...networkOf(backend).assets.values()].filter(({ geometry }) =>
      tilesCovering(boundsOf(geometry), tile.z).some((covered) => isSame(covered, tile)),
    ),
  }),
};
