import type { assetEndpoints } from '@road-inspect/domain';
import { loadAssetDetail } from '../application/assets/asset-detail';
import { addAsset, correctAsset, setAssetRetired } from '../application/assets/asset-writes';
import { listFailedAssets } from '../application/assets/failed-assets';
import type { Handlers } from './handler';

export const assetHandlers: Handlers<typeof assetEndpoints> = {
  getAsset: (services, { orgId }, { id }) => loadAssetDetail(services, orgId, id),
  listFailedAssets: (services, { orgId }, query) => listFailedAssets(services, orgId, query),
  createAsset: (services, { user }, asset) => addAsset(services, user, asset),
  correctAsset: (services, { user }, correction) => correctAsset(services, user, correction),
  retireAsset: (services, { user }, request) => setAssetRetired(services, user, request, true),
  restoreAsset: (services, { user }, request) => setAssetRetired(services, user, request, false),
};
