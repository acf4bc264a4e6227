import { MINUTE_MS, SOCKET_HEARTBEAT_MS } from '@road-inspect/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openServices } from '../../src/application/services';
import { clientOf } from '../support/client';
import { startTestServer } from '../support/test-server';

test("a change reaches its organization's sockets with the new record, and no others", async () => {
  const server = await startTestServer();
  const [org, other] = [await server.organization(), await server.organization('other.test')];
  const [own, foreign] = [await org.engineer.listen(), await other.engineer.listen()];
  const [id] = await org.seedDefects({ severity: 5 });
  const [foreignId] = await other.seedDefects({});

  await expect
    .poll(() => own.events)
    .toMatchObject([
      { type: 'defect', id, record: { id, severity: 5 } },
      { type: 'recount', revision: 1, before: null, after: { severity: 5 } },
    ]);
  await expect.poll(() => foreign.events).toMatchObject([{ id: foreignId }, { revision: 1 }]);
});

test('recounts arrive once each and in order, from writers that run side by side', async () => {
  const org = await (await startTestServer()).organization();
  const { events } = await org.engineer.listen();
  const ids = await org.seedDefects(...Array.from({ length: 60 }, () => ({})));
  await Promise.all(ids.map((id) => org.inspector.call('validateDefect', { id })));

  const revisions = () =>
    events.flatMap((event) => (event.type === 'recount' ? event.revision : []));
  await expect.poll(revisions).toEqual(Array.from({ length: 120 }, (_, index) => index + 1));
});

test('a flood of changes becomes one request to fetch again', async () => {
  const org = await (await startTestServer()).organization();
  const { events } = await org.engineer.listen();
  await org.seedDefects(...Array.from({ length: 1000 }, () => ({})));
  await expect.poll(() => events).toContainEqual({ type: 'stale' });
});

test('a socket with a bad token is refused', async () => {
  const { url } = await startTestServer();
  const { messages } = await clientOf(url, 'not-a-token').listen();
  expect(messages).toMatchObject([{ type: 'refused', status: 401 }]);
});

test('a role change and a suspension made by another process take effect on an open socket', async () => {
  const server = await startTestServer();
  const org = await server.organization();
  const { events, messages } = await org.inspector.listen();
  const { database } = await openServices(server);
  const change = (values: object) =>
    database.write(async ({ db, announce }) => {
      await db.updateTable('users').set(values).where('id', '=', org.inspector.id).execute();
      announce({ kind: 'accounts', orgId: org.id });
    });

  await change({ role: 'engineer' });
  await expect
    .poll(() => events)
    .toMatchObject([{ type: 'account', record: { user: { role: 'engineer' } } }]);
  await change({ suspended: 1 });
  await database.close();
  await expect
    .poll(() => messages.at(-1))
    .toMatchObject({ problem: { code: 'account_suspended' } });
  await expect(org.inspector.call('getAccount')).rejects.toMatchObject({
    code: 'account_suspended',
  });
});

test('the end of access closes an open socket by the clock alone, and refuses calls and keys', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const server = await startTestServer();
  const org = await server.organization('roads.test', {
    accessEndsAt: Date.now() + 10 * MINUTE_MS,
  });
  const { socket, messages } = await org.inspector.listen();

  server.clock.offsetMs = 11 * MINUTE_MS;
  vi.advanceTimersByTime(SOCKET_HEARTBEAT_MS);

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  const ended = { code: 'access_ended' };
  expect(messages.at(-1)).toMatchObject({ type: 'refused', status: 403, problem: ended });
  await expect(org.inspector.call('getAccount')).rejects.toMatchObject(ended);
  await expect(org.ingest.call('ingestPings', { items: [] })).rejects.toMatchObject(ended);
});

test('a socket that cannot keep up is dropped, and its colleagues miss nothing', async () => {
  const org = await (await startTestServer()).organization();
  const [stalled, healthy] = [await org.inspector.listen(), await org.engineer.listen()];
  // Enough megabytes to fill the system's own buffers first.
  const megabytes = 24;
  const note = 'x'.repeat(2 ** 20);

  stalled.socket.pause();
  for (let sent = 1; sent <= megabytes; sent++) {
    await org.seedDefects({ note });
    await expect.poll(() => healthy.events.length, { interval: 5 }).toBe(2 * sent);
  }
  stalled.socket.resume();

  await expect.poll(() => stalled.socket.readyState).toBe(stalled.socket.CLOSED);
  expect(stalled.events.length).toBeLessThan(2 * megabytes);
  expect(healthy.socket.readyState).toBe(healthy.socket.OPEN);
});
