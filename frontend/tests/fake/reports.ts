import { problem, toTimestamp, type Report, type reportEndpoints } from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';
import { pageFrom } from './work-orders';

const createReports = () => new Map<string, Report>();

export const reportsOf = (backend: FakeBackend) => backend.table(createReports);

function reportOf(backend: FakeBackend, id: string) {
  const report = reportsOf(backend).get(id);
  if (!report) throw problem('not_found');
  return report;
}

/** Does the background job's part: reports stay queued until a test calls this. */
export function finishReports(backend: FakeBackend, status: 'ready' | 'failed' = 'ready') {
  for (const report of reportsOf(backend).values()) {
    if (report.status !== 'queued') continue;
    const fileKey = status === 'ready' ? `${report.orgId}/${report.id}.pdf` : null;
    Object.assign(report, { status, fileKey, fileUrl: fileKey && `/api/media/${fileKey}` });
  }
}

export const reportHandlers: FakeHandlers<typeof reportEndpoints> = {
  listReports: (backend, _user, page) => pageFrom([...reportsOf(backend).values()].reverse(), page),
  createReport(backend, user, request) {
    const asked = {
      ...request,
      language: request.language ?? user.language ?? 'en',
      requestedBy: user.id,
    };
    const existing = reportsOf(backend).get(request.id);
    if (existing && JSON.stringify({ ...existing, ...asked }) !== JSON.stringify(existing))
      throw problem('id_conflict');
    const report = existing ?? {
      ...asked,
      orgId: user.orgId,
      status: 'queued',
      fileKey: null,
      fileUrl: null,
      requestedByName: user.displayName,
      createdAt: toTimestamp(backend.now()),
    };
    reportsOf(backend).set(report.id, report);
    return report;
  },
  getReport: (backend, _user, { id }) => reportOf(backend, id),
  retryReport(backend, _user, { id }) {
    const report = reportOf(backend, id);
    if (report.status === 'failed') report.status = 'queued';
    return report;
  },
};
