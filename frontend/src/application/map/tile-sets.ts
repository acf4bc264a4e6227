import {
  asMapFilter,
  matchesDefectFilter,
  type AssetTile,
  type DefectFilter,
  type DefectTile,
  type RoadTile,
} from '@road-inspect/domain';
import type { Api } from '@/src/api/api';
import { upgradeAsset } from '../cache/added-fields';
import type { TileSet } from './tile-cache';

export type TileApi = Pick<Api, 'getRoadTile' | 'getAssetTile' | 'getDefectTile' | 'getMapStart'>;

export function roadTiles(api: TileApi, view?: 'condition' | 'coverage'): TileSet<RoadTile> {
  if (!view)
    return { kind: 'roads', name: 'roads', fetch: (tile, held) => api.getRoadTile(tile, { held }) };
  return {
    kind: 'roads',
    name: view,
    fetch: (tile, held) => api.getRoadTile({ ...tile, [view]: true }, { held }),
    fallback: { name: 'roads', adapt: (content) => content },
  };
}

export function assetTiles(api: TileApi): TileSet<AssetTile> {
  return {
    kind: 'assets',
    name: 'assets',
    fetch: (tile, held) => api.getAssetTile(tile, { held }),
    upgrade: ({ assets }) => ({ assets: assets.map(upgradeAsset) }),
  };
}

function nameFor(filter: DefectFilter): string {
  const { status = [], severity = [], type = [], source = [] } = asMapFilter(filter);
  return ['defects', ...[...status, ...severity, ...type, ...source].sort()].join('.');
}

export function defectTiles(api: TileApi, filter: DefectFilter = {}): TileSet<DefectTile> {
  return {
    kind: 'defects',
    name: nameFor(filter),
    fetch: (tile, held) => api.getDefectTile({ ...tile, ...asMapFilter(filter) }, { held }),
    isComplete: ({ cells }) => cells.length === 0,
    fallback: {
      name: nameFor({}),
      adapt: ({ pins, cells }) =>
        cells.length > 0
          ? null
          : { cells, pins: pins.filter((pin) => matchesDefectFilter(pin, asMapFilter(filter))) },
    },
  };
}

/** In how many ways a filter differs from the map's usual one, which shows every open defect. */
export function narrowingCount({ status, severity, type, source }: DefectFilter): number {
  const lists = [severity, type, source].filter((values) => values?.length);
  return lists.length + (nameFor({ status }) === nameFor({}) ? 0 : 1);
}
