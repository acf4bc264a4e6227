import type { reportEndpoints } from '@road-inspect/domain';
import { listReports, loadReport } from '../application/reports/report-records';
import { requestReport, retryReport } from '../application/reports/report-requests';
import type { Handlers } from './handler';

export const reportHandlers: Handlers<typeof reportEndpoints> = {
  listReports: (services, { orgId }, page) => listReports(services, orgId, page),
  async createReport(services, caller, request) {
    await requestReport(services, caller, request);
    return loadReport(services, caller.orgId, request.id);
  },
  getReport: (services, { orgId }, { id }) => loadReport(services, orgId, id),
  async retryReport(services, { orgId }, { id }) {
    await retryReport(services, orgId, id);
    return loadReport(services, orgId, id);
  },
};
