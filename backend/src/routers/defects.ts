import type { defectEndpoints } from '@road-inspect/domain';
import { addDefectUpdate } from '../application/defects/add-update';
import { loadDefectDetail } from '../application/defects/defect-detail';
import { ingestDetections } from '../application/defects/ingest-detections';
import { listDefects, listNearbyDefects } from '../application/defects/list-defects';
import { reportDefect } from '../application/defects/report-defect';
import { reviewDefect } from '../application/defects/review';
import type { Handlers } from './handler';

export const defectHandlers: Handlers<typeof defectEndpoints> = {
  listDefects,
  createDefect: reportDefect,
  getDefect: (services, { orgId }, { id }) => loadDefectDetail(services, orgId, id),
  listNearbyDefects,
  addDefectUpdate,
  async createDefectRecord(...call) {
    // The PDF library is large, and most runs of the server never need it.
    const { makeDefectRecord } = await import('../application/defects/record/make-record');
    return makeDefectRecord(...call);
  },
  validateDefect: (services, caller, { id, ...correction }) =>
    reviewDefect(services, caller, id, { action: 'validated', ...correction }),
  rejectDefect: (services, caller, { id, reason }) =>
    reviewDefect(services, caller, id, { action: 'rejected', reason }),
  reopenDefect: (services, caller, { id }) =>
    reviewDefect(services, caller, id, { action: 'reopened' }),
  undoDecision: (services, caller, { id }) =>
    reviewDefect(services, caller, id, { action: 'undone' }),
  ingestDetections: (services, { orgId }, { items }) => ingestDetections(services, orgId, items),
};
