import { addedAsset, correctedAsset, toTimestamp, type Asset } from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';
import { networkOf } from './network';

const assetOf = (backend: FakeBackend, id: string) => found(networkOf(backend).assets.get(id));

function save(backend: FakeBackend, asset: Asset) {
  const { assets } = networkOf(backend);
  const record = { ...asset, version: (assets.get(asset.id)?.version ?? 0) + 1 };
  assets.set(record.id, record);
  backend.emit({ type: 'asset', id: record.id, record });
  return record;
}

export const assetHandlers: FakeHandlers = {
  getAsset: (backend, _user, { id }) => ({
    ...assetOf(backend, id),
    properties: {},
    awaitsAction: false,
    defects: [],
    changes: [],
  }),
  listFailedAssets: () => ({ ...pageFrom([]), total: 0, places: { count: 0, items: [] } }),
  createAsset(backend, user, request) {
    backend.once(user, request, () => save(backend, addedAsset(request, user.orgId)));
    return assetOf(backend, request.id);
  },
  correctAsset(backend, user, request) {
    backend.once(user, request, () =>
      save(backend, correctedAsset(assetOf(backend, request.assetId), request)),
    );
    return assetOf(backend, request.assetId);
  },
  retireAsset: (backend, _user, { id }) =>
    save(backend, { ...assetOf(backend, id), retiredAt: toTimestamp(backend.now()) }),
  restoreAsset: (backend, _user, { id }) =>
    save(backend, { ...assetOf(backend, id), retiredAt: null }),
};
