import {
  anchorOf,
  placeOfOrder,
  type Geometry,
  toTimestamp,
  type Defect,
  type Inspection,
  type LatLng,
  type WorkOrder,
} from '@road-inspect/domain';
import { batchesOf } from '../adapters/database/batches';
import { loadDefects } from '../application/defects/defect-records';
import { loadInspections } from '../application/inspections/inspection-records';
import { loadExportedRoads, type ExportedRoad } from './roads';
import type { Services } from '../application/services';
import { loadWorkOrders } from '../application/work-orders/order-records';

export type Cell = string | number | null;

export interface ExportRow {
  at: LatLng | null;
  /** Of a record that is more than a point. */
  shape?: Geometry | undefined;
  /** In the order of the dataset's columns. */
  cells: Cell[];
}

export interface Dataset {
  columns: string[];
  pages(services: Services, orgId: string): AsyncGenerator<ExportRow[]>;
}

/** The fields of a record that fit in one cell. */
type FlatField<Item> = {
  [Name in keyof Item]: Item[Name] extends Cell ? Name : never;
}[keyof Item] &
  string;

interface DatasetSource<Item> {
  listIds(services: Services, orgId: string): Promise<{ id: string }[]>;
  load(services: Services, orgId: string, ids: string[]): Promise<Item[]>;
  placeOf(item: Item): LatLng | null;
  shapeOf?(item: Item): Geometry;
  columns: FlatField<Item>[];
}

function dataset<Item>({ listIds, load, placeOf, shapeOf, columns }: DatasetSource<Item>): Dataset {
  return {
    columns,
    async *pages(services, orgId) {
      for (const batch of batchesOf(await listIds(services, orgId))) {
        const items = await load(
          services,
          orgId,
          batch.map(({ id }) => id),
        );
        yield items.map((item) => ({
          at: placeOf(item),
          shape: shapeOf?.(item),
          cells: columns.map((name) => item[name] as Cell),
        }));
      }
    },
  };
}

type ExportedDefect = Omit<Defect, 'withdrawn'> & {
  resolvedAt: string | null;
  withdrawn: string | null;
};

async function loadExportedDefects(
  services: Services,
  orgId: string,
  ids: string[],
): Promise<ExportedDefect[]> {
  const rows = await services.database.read
    .selectFrom('defects')
    .select(['id', 'resolvedAt'])
    .where('id', 'in', ids)
    .execute();
  const resolved = new Map(rows.map(({ id, resolvedAt }) => [id, toTimestamp(resolvedAt)]));
  const defects = await loadDefects(services, orgId, ids);
  return defects.map((defect) => ({
    ...defect,
    resolvedAt: resolved.get(defect.id) ?? null,
    withdrawn: defect.withdrawn?.reason ?? null,
  }));
}

export const DATASETS = {
  roads: dataset<ExportedRoad>({
    listIds: ({ database }, orgId) =>
      database.read
        .selectFrom('roads')
        .select('id')
        .where('orgId', '=', orgId)
        .where('retiredAt', 'is', null)
        .orderBy('externalId')
        .execute(),
    load: loadExportedRoads,
    placeOf: ({ geometry }) => anchorOf(geometry),
    shapeOf: ({ geometry }) => geometry,
    columns: [
      'id',
      'externalId',
      'name',
      'ref',
      'roadClass',
      'lengthM',
      'streetId',
      'street',
      'lastSurveyedAt',
    ],
  }),
  defects: dataset<ExportedDefect>({
    listIds: ({ database }, orgId) =>
      database.read
        .selectFrom('defects')
        .select('id')
        .where('orgId', '=', orgId)
        .orderBy('firstSeenAt')
        .orderBy('id')
        .execute(),
    load: loadExportedDefects,
    placeOf: (defect) => defect,
    // prettier-ignore
    columns: [
      'id', 'type', 'severity', 'status', 'source', 'confidence', 'roadName', 'note', 'rejectReason',
      'firstSeenAt', 'lastSeenAt', 'resolvedAt', 'sightingCount', 'accuracyM', 'openWorkOrderId', 'updatedAt',
      'number', 'reference', 'withdrawn',
    ],
  }),
  'work-orders': dataset<WorkOrder>({
    listIds: ({ database }, orgId) =>
      database.read
        .selectFrom('workOrders')
        .select('id')
        .where('orgId', '=', orgId)
        .orderBy('number')
        .execute(),
    load: loadWorkOrders,
    placeOf: placeOfOrder,
    // prettier-ignore
    columns: [
      'id', 'number', 'title', 'description', 'status', 'priority', 'dueDate', 'teamName', 'assigneeName',
      'defectId', 'createdByName', 'createdAt', 'closedAt', 'updatedAt',
    ],
  }),
  inspections: dataset<Inspection>({
    listIds: ({ database }, orgId) =>
      database.read
        .selectFrom('inspections')
        .select('id')
        .where('orgId', '=', orgId)
        .orderBy('createdAt')
        .orderBy('id')
        .execute(),
    load: loadInspections,
    placeOf: (inspection) => inspection,
    columns: [
      'id',
      'result',
      'notes',
      'assetId',
      'assetName',
      'roadName',
      'accuracyM',
      'createdByName',
      'createdAt',
    ],
  }),
};
