import {
  compareInspections,
  filedInspection,
  inspectionMatcher,
  type Inspection,
  type NewInspection,
  type User,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';
import { networkOf } from './network';

const createInspections = () => new Map<string, Inspection>();
export const inspectionsOf = (backend: FakeBackend) => [
  ...backend.table(createInspections).values(),
];

function file(backend: FakeBackend, user: User, input: NewInspection) {
  const asset = input.assetId === null ? null : found(networkOf(backend).assets.get(input.assetId));
  const record = {
    ...filedInspection(input, user, backend.presentPhotos(input.photoKeys).photos, backend.now()),
    ...(asset && { assetName: asset.name, assetType: asset.type, roadName: asset.roadName }),
  };
  backend.table(createInspections).set(record.id, record);
  if (asset && (asset.lastInspectedAt ?? '') <= record.createdAt) {
    Object.assign(asset, {
      lastResult: record.result,
      lastInspectedAt: record.createdAt,
      version: asset.version + 1,
    });
    backend.emit({ type: 'asset', id: asset.id, record: asset });
  }
  backend.emit({ type: 'inspection', id: record.id, record });
}

export const inspectionHandlers: FakeHandlers = {
  listInspections: (backend, _user, query) =>
    pageFrom(
      inspectionsOf(backend).filter(inspectionMatcher(query)).sort(compareInspections),
      query,
    ),
  createInspection(backend, user, input) {
    backend.once(user, input, () => file(backend, user, input));
    return found(backend.table(createInspections).get(input.id));
  },
};
