import type { inspectionEndpoints } from '@road-inspect/domain';
import { fileInspection } from '../application/inspections/file-inspection';
import { listInspections } from '../application/inspections/inspection-records';
import type { Handlers } from './handler';

export const inspectionHandlers: Handlers<typeof inspectionEndpoints> = {
  listInspections: (services, { orgId }, query) => listInspections(services, orgId, query),
  createInspection: (services, { orgId, user }, request) =>
    fileInspection(services, { orgId, userId: user.id }, request),
};
