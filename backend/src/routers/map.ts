import type { mapEndpoints } from '@road-inspect/domain';
import { readDefectTile } from '../application/map/defect-tiles';
import { readMapStart } from '../application/map/map-start';
import { readAssetTile, readRoadTile } from '../application/map/network-tiles';
import type { Handlers } from './handler';

export const mapHandlers: Handlers<typeof mapEndpoints> = {
  getMapStart: ({ database }, { orgId }, query) => readMapStart(database.read, orgId, query),
  getDefectTile: ({ database }, { orgId }, { z, x, y, ...filter }) =>
    readDefectTile(database.read, orgId, { z, x, y }, filter),
  getRoadTile: (services, { orgId }, { condition, coverage, ...tile }) =>
    readRoadTile(services, orgId, tile, { condition, coverage }),
  getAssetTile: (services, { orgId }, tile) => readAssetTile(services, orgId, tile),
};
