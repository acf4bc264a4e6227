import type { networkEndpoints } from '@road-inspect/domain';
import { listAssets, listAssetTypes, listRoads } from '../application/network/network-search';
import { loadRoad } from '../application/network/road-records';
import type { Handlers } from './handler';

export const networkHandlers: Handlers<typeof networkEndpoints> = {
  listRoads: (services, { orgId }, query) => listRoads(services, orgId, query),
  getRoad: (services, { orgId }, { id }) => loadRoad(services, orgId, id),
  listAssets: (services, { orgId }, query) => listAssets(services, orgId, query),
  listAssetTypes: (services, { orgId }) => listAssetTypes(services, orgId),
};
