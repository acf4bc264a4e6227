import { expect, test, vi } from 'vitest';
import { CLAIM_MS } from '../../src/application/reports/report-queue';
import { clientOf } from '../support/client';
import { finishedReport, reportRequest } from '../support/reports';
import { startTestServer, type TestServer } from '../support/test-server';

async function setUp() {
  const server = await startTestServer({ logLevel: 'silent' });
  const org = await server.organization();
  async function anotherServer() {
    const other = await startTestServer({
      dataFolder: server.dataFolder,
      databaseUrl: server.databaseUrl,
    });
    return { other, engineer: clientOf(other.url, org.engineer.token) };
  }
  return { server, org, anotherServer };
}

const queueRows = ({ services }: TestServer) =>
  services.database.read.selectFrom('reports').select(['status', 'attempts']).execute();

test('a report is queued once however often it is sent, becomes ready, and is listed newest first', async () => {
  const { server, org } = await setUp();
  const request = reportRequest();
  const [queued] = await Promise.all(
    [1, 2, 3].map(() => org.engineer.call('createReport', request)),
  );
  expect(queued).toMatchObject({ ...request, requestedByName: 'Test engineer' });
  await expect(
    org.engineer.call('createReport', { ...request, template: 'work_order_status' }),
  ).rejects.toMatchObject({ code: 'id_conflict' });

  const { fileUrl } = await finishedReport(org.operations, request.id);
  expect((await fetch(server.url + fileUrl)).headers.get('content-type')).toBe('application/pdf');

  const later = await org.operations.call('createReport', reportRequest());
  const first = await org.engineer.call('listReports', { limit: 1 });
  const second = await org.engineer.call('listReports', { limit: 1, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([later.id, request.id]);
  expect(second.nextCursor).toBeNull();
});

test('inspectors, other organizations and impossible periods are refused', async () => {
  const { server, org } = await setUp();
  const { id } = await org.engineer.call('createReport', reportRequest());
  const other = await server.organization('other.test');
  expect((await other.engineer.call('listReports')).items).toEqual([]);
  const refusals = await Promise.allSettled([
    org.inspector.call('createReport', reportRequest()),
    org.inspector.call('listReports'),
    other.engineer.call('getReport', { id }),
    other.engineer.call('retryReport', { id }),
    org.engineer.call('createReport', reportRequest({ periodTo: '2019-12-31' })),
    org.engineer.call('createReport', reportRequest({ periodTo: '2025-02-30' })),
    org.engineer.call('createReport', reportRequest({ periodTo: '9999-12-31' })),
  ]);
  expect(refusals).toMatchObject(
    [403, 403, 404, 404, 400, 400, 400].map((status) => ({ reason: { status } })),
  );
});

test('a report that cannot be saved fails, and a retry makes it', async () => {
  const { server, org } = await setUp();
  vi.spyOn(server.services.media, 'save').mockRejectedValueOnce(new Error('The disk is full'));
  const { id } = await org.engineer.call('createReport', reportRequest());
  expect(await finishedReport(org.engineer, id)).toMatchObject({ status: 'failed', fileUrl: null });

  await org.engineer.call('retryReport', { id });
  expect(await finishedReport(org.engineer, id)).toMatchObject({ status: 'ready' });
  expect(await org.engineer.call('retryReport', { id })).toMatchObject({ status: 'ready' });
});

test('a server answers while it makes a report, and one that stops leaves it to the next', async () => {
  const { server, org, anotherServer } = await setUp();
  await org.seedDefects(...Array.from({ length: 1500 }, () => ({})));
  const { id } = await org.engineer.call('createReport', reportRequest());
  await expect.poll(() => queueRows(server), { interval: 5 }).toMatchObject([{ attempts: 1 }]);
  expect(await org.engineer.call('getReport', { id })).toMatchObject({ status: 'queued' });
  await server.stop();

  const { other, engineer } = await anotherServer();
  await finishedReport(engineer, id);
  expect(await queueRows(other)).toEqual([{ status: 'ready', attempts: 1 }]);
});

test.each([
  [1, 'ready'],
  [3, 'failed'],
])(
  'a report whose server was killed %i time(s) ends %s once the claim runs out',
  async (attempts, status) => {
    const { server, org } = await setUp();
    const { id } = await org.engineer.call('createReport', reportRequest());
    await finishedReport(org.engineer, id);
    const abandoned = { attempts, fileKey: null, claimedUntil: server.clock.now() + CLAIM_MS };
    await server.services.database.write(({ db }) =>
      db
        .updateTable('reports')
        .set({ ...abandoned, status: 'queued' })
        .execute(),
    );
    server.clock.offsetMs = CLAIM_MS;
    expect(await finishedReport(org.engineer, id)).toMatchObject({ status });
  },
);

test('two servers share a queue, and make each report once', async () => {
  const { server, org, anotherServer } = await setUp();
  const { other } = await anotherServer();
  const saves = [server, other].map(({ services }) => vi.spyOn(services.media, 'save'));
  const reports = await Promise.all(
    Array.from({ length: 6 }, () => org.engineer.call('createReport', reportRequest())),
  );
  for (const { id } of reports) await finishedReport(org.engineer, id);
  expect(saves.flatMap(({ mock }) => mock.calls)).toHaveLength(6);
});
