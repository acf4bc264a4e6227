import { toTimestamp, type Report } from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';

const createReports = () => new Map<string, Report>();

export const reportsOf = (backend: FakeBackend) => backend.table(createReports);

const reportOf = (backend: FakeBackend, id: string) => found(reportsOf(backend).get(id));

/** Does the background job's part: reports stay queued until a test calls this. */
export function finishReports(backend: FakeBackend, status: 'ready' | 'failed' = 'ready') {
  for (const report of reportsOf(backend).values()) {
    if (report.status !== 'queued') continue;
    const fileKey = status === 'ready' ? `${report.orgId}/${report.id}.pdf` : null;
    Object.assign(report, { status, fileKey, fileUrl: fileKey && `/api/media/${fileKey}` });
  }
}

export const reportHandlers: FakeHandlers = {
  listReports: (backend, _user, page) => pageFrom([...reportsOf(backend).values()].reverse(), page),
  createReport(backend, user, request) {
    backend.once(user, request, () =>
      reportsOf(backend).set(request.id, {
        ...request,
        language: request.language ?? user.language ?? 'en',
        orgId: user.orgId,
        status: 'queued',
        fileKey: null,
        fileUrl: null,
        requestedBy: user.id,
        requestedByName: user.displayName,
        createdAt: toTimestamp(backend.now()),
      }),
    );
    return reportOf(backend, request.id);
  },
  getReport: (backend, _user, { id }) => reportOf(backend, id),
  retryReport(backend, _user, { id }) {
    const report = reportOf(backend, id);
    if (report.status === 'failed') report.status = 'queued';
    return report;
  },
};
