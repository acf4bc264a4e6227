import type { DefectSource, DefectStatus, DefectType } from '@road-inspect/domain';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required, type Flag } from './columns';

export interface DefectRow {
  id: string;
  orgId: string;
  type: DefectType;
  severity: number;
  source: DefectSource;
  confidence: number | null;
  status: DefectStatus;
  rejectReason: string | null;
  lat: number;
  lng: number;
  morton: number;
  accuracyM: number | null;
  placedByHand: Flag;
  roadId: string | null;
  firstSeenAt: number;
  lastSeenAt: number;
  sightingCount: number;
  aiType: DefectType | null;
  aiSeverity: number | null;
  failedRepairOf: string | null;
  resolvedAt: number | null;
  reportedBy: string | null;
  note: string;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  scanId: string | null;
  openWorkOrderId: string | null;
  /** Tells a repeated create from another record with the same id. */
  requestHash: string | null;
  updatedAt: number;
  version: number;
}

export interface DefectTables {
  defects: DefectRow;
}

export async function createDefectTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('defects')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('type', 'text', required)
    .addColumn('severity', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('confidence', 'double precision')
    .addColumn('status', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('morton', 'bigint', required)
    .addColumn('accuracyM', 'double precision')
    .addColumn('placedByHand', 'integer', required)
    .addColumn('roadId', id)
    .addColumn('firstSeenAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint', required)
    .addColumn('sightingCount', 'integer', required)
    .addColumn('aiType', 'text')
    .addColumn('aiSeverity', 'integer')
    .addColumn('failedRepairOf', id)
    .addColumn('resolvedAt', 'bigint')
    .addColumn('reportedBy', id)
    .addColumn('note', 'text', required)
    .addColumn('photos', 'text', required)
    .addColumn('scanId', id)
    .addColumn('openWorkOrderId', id)
    .addColumn('requestHash', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'integer', required)
    .execute();
  await schema.createIndex('defectsByPlace').on('defects').columns(['orgId', 'morton']).execute();
}
