import type { RoadGeometry } from '@road-inspect/domain';
import { isOneOf } from '../../adapters/database/one-of';
import type { RoadRow } from '../../adapters/database/tables/network';
import { COUNTED_COLUMNS } from '../../application/defects/counts';
import { moveDefectsToRoads } from '../../application/defects/defect-writes';
import { roadColumns } from '../../application/network/save-network';
import type { RoadContent } from '../network-rows';
import { isSameShape, startsAlike } from '../plans/same-shape';
import { shapeOf, type NetworkKind } from './network-kind';
import { referredTo } from './store';

export const roadKind: NetworkKind<RoadContent, RoadRow> = {
  table: 'roads',
  created: roadColumns,

  revised(row, content) {
    const columns = { ...roadColumns(content), retiredAt: null };
    if (columns.geometry === row.geometry) return columns;
    const stored = shapeOf(row) as RoadGeometry;
    // What was surveyed was another line.
    if (!isSameShape(stored, content.geometry)) return { ...columns, lastSurveyedAt: null };
    // Passes are measured from a road's start, so it keeps its direction.
    return startsAlike(stored, content.geometry)
      ? columns
      : { ...columns, ...roadColumns({ ...content, geometry: stored }) };
  },

  deriver: () => Promise.resolve(() => ({})),
  couldBe: () => true,
  // The app does not edit roads.
  objection: () => undefined,
  isEdited: () => false,
  isWorkedOnSince: () => false,
  scopeOf: () => () => true,

  async findInUse(db, rows) {
    const streetIds = [...new Set(rows.flatMap(({ streetId }) => streetId ?? []))];
    const ordered = await referredTo(db, [['workOrders', 'streetId']], streetIds);
    return rows.filter(({ streetId }) => streetId !== null && ordered.has(streetId));
  },

  async remove(transaction, orgId, ids) {
    const { db } = transaction;
    const linked = await db
      .selectFrom('defects')
      .select(['id', ...COUNTED_COLUMNS])
      .where(isOneOf(db, 'roadId', ids))
      .execute();
    // They are given their nearest remaining road when the import ends.
    await moveDefectsToRoads(transaction, orgId, linked, () => null);
    await db
      .deleteFrom('roads')
      .where(isOneOf(db, 'id', ids))
      .execute();
  },
};
