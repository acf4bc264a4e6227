import {
  networkSearchRules,
  type Asset,
  type AssetDetail,
  type NetworkQuery,
} from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { defineRecords } from '../live/live-records';

export const assetKey = defineKey<AssetDetail, [id: string]>('asset', 'recent');

export const assetRecords = defineRecords<Asset, NetworkQuery, AssetDetail>({
  event: 'asset',
  listKey: defineKey('assets'),
  list: (api, query, options) => api.listAssets(query, options),
  rules(query) {
    const { matches, compare } = networkSearchRules(query);
    return { matches: (asset) => !asset.retiredAt && matches(asset), compare };
  },
  detail: {
    key: assetKey,
    get: (api, id, options) => api.getAsset({ id }, options),
  },
});
