import { networkSearchRules, type Asset, type NetworkQuery } from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { defineRecords } from '../live/live-records';

export const assetRecords = defineRecords<Asset, NetworkQuery>({
  event: 'asset',
  listKey: defineKey('assets'),
  list: (api, query, options) => api.listAssets(query, options),
  rules: networkSearchRules,
  detail: {
    key: defineKey('asset', 'recent'),
    get: (api, id, options) => api.getAsset({ id }, options),
  },
});
