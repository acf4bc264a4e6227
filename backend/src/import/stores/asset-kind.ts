import { isOneOf } from '../../adapters/database/one-of';
import type { AssetRow } from '../../adapters/database/tables/network';
import { loadRoadLocator } from '../../application/network/road-locator';
import { assetColumns } from '../../application/network/save-network';
import { UNTYPED_ASSET, type AssetContent } from '../network-rows';
import { isSameShape } from '../plans/same-shape';
import { shapeOf, type NetworkKind } from './network-kind';
import { referredTo } from './store';

const REFERENCES = [
  ['defects', 'assetId'],
  ['workOrders', 'assetId'],
] as const;

export const assetKind: NetworkKind<AssetContent, AssetRow> = {
  table: 'assets',
  created: (content, importId) => ({ ...assetColumns(content), importId, version: 0 }),
  revised: (row, content) => ({
    ...assetColumns(row.editedAt === null ? content : { ...content, geometry: shapeOf(row) }),
    retiredAt: null,
  }),

  async deriver(db, orgId) {
    const { roadIdAt } = await loadRoadLocator(db, orgId);
    return (row) => ({ roadId: roadIdAt(row), version: row.version + 1 });
  },

  // One post often carries several signs, or a sign and a lamp.
  couldBe: (row, { type, name }) =>
    (row.type === type || row.type === UNTYPED_ASSET) && (row.name === name || !row.name || !name),

  objection(row, { type, geometry }) {
    if (row.editedAt === null) return undefined;
    if (row.retiredAt !== null) return 'was retired in the app, and stays retired';
    const agrees = row.type === type && isSameShape(shapeOf(row), geometry);
    return agrees
      ? undefined
      : 'has a type or position that was corrected in the app, which is kept';
  },

  isEdited: ({ editedAt }) => editedAt !== null,
  isWorkedOnSince: ({ editedAt, lastInspectedAt }, at) =>
    Math.max(editedAt ?? 0, lastInspectedAt ?? 0) >= at,

  // A file of signs says nothing about the lamps that came from another file.
  scopeOf(contents, mentioned) {
    const types = new Set(
      [...contents, ...mentioned.filter(({ editedAt }) => editedAt === null)].map(
        ({ type }) => type,
      ),
    );
    const imports = new Set(mentioned.flatMap(({ importId }) => importId ?? []));
    return (row) =>
      row.externalId !== row.id && (types.has(row.type) || imports.has(row.importId ?? ''));
  },

  async findInUse(db, rows) {
    const named = await referredTo(
      db,
      REFERENCES,
      rows.map(({ id }) => id),
    );
    return rows.filter(
      ({ id, editedAt, lastInspectedAt }) =>
        (editedAt ?? lastInspectedAt) !== null || named.has(id),
    );
  },

  async remove({ db }, _orgId, ids) {
    await db
      .deleteFrom('assets')
      .where(isOneOf(db, 'id', ids))
      .execute();
  },
};
