import {
  captureTimeOf,
  DEFAULT_PAGE_ROWS,
  problem,
  toTimestamp,
  type Inspection,
  type inspectionEndpoints,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';
import { networkOf } from './network';

const createInspections = () => new Map<string, { record: Inspection; request: string }>();

export const inspectionsOf = (backend: FakeBackend) =>
  [...backend.table(createInspections).values()].map(({ record }) => record);

export const inspectionHandlers: FakeHandlers<typeof inspectionEndpoints> = {
  listInspections(backend, _user, { assetId, createdBy, cursor, limit = DEFAULT_PAGE_ROWS }) {
    const matching = inspectionsOf(backend)
      .filter(
        (item) =>
          (!assetId || item.assetId === assetId) && (!createdBy || item.createdBy === createdBy),
      )
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || b.id.localeCompare(a.id));
    const end = Number(cursor ?? 0) + limit;
    return {
      items: matching.slice(end - limit, end),
      nextCursor: end < matching.length ? String(end) : null,
    };
  },

  createInspection(backend, user, input) {
    const { capturedAt, photoKeys, ...fields } = input;
    const request = JSON.stringify([user.id, input]);
    const earlier = backend.table(createInspections).get(input.id);
    if (earlier && earlier.request !== request) throw problem('id_conflict');
    if (earlier) return earlier.record;

    const asset = input.assetId === null ? null : networkOf(backend).assets.get(input.assetId);
    if (asset === undefined) throw problem('not_found');
    const record: Inspection = {
      ...fields,
      ...backend.presentPhotos(photoKeys),
      orgId: user.orgId,
      assetName: asset?.name ?? null,
      assetType: asset?.type ?? null,
      roadName: asset?.roadName ?? null,
      createdBy: user.id,
      createdByName: user.displayName,
      createdAt: toTimestamp(captureTimeOf(capturedAt, backend.now())),
    };
    backend.table(createInspections).set(record.id, { record, request });
    if (asset && (asset.lastInspectedAt ?? '') <= record.createdAt) {
      Object.assign(asset, {
        lastResult: record.result,
        lastInspectedAt: record.createdAt,
        version: asset.version + 1,
      });
      backend.emit({ type: 'asset', id: asset.id, record: asset });
    }
    backend.emit({ type: 'inspection', id: record.id, record });
    return record;
  },
};
