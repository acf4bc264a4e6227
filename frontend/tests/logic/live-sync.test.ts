import { SOCKET_HEARTBEAT_MS } from '@road-inspect/domain';
import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Unreachable } from '@/src/application/unreachable';
import { FakeBackend, OUTAGES } from '../fake/fake-backend';
import { memoryPhone } from '../support/memory-device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const settle = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);

async function watchingToday() {
  const backend = new FakeBackend();
  const phone = memoryPhone(backend.connectApi);
  const session = await phone.signIn('engineer');
  await settle();
  new QueryObserver(session.queryClient, {
    queryKey: ['today'],
    queryFn: () => session.api.getToday(),
  }).subscribe(() => undefined);
  await settle();
  const fetches = () => backend.script.callsTo('getToday').length;
  return { backend, phone, session, fetches, socket: () => [...backend.sockets][0] };
}

describe('B5', () => {
  test('a socket that dies silently is replaced within 45 s, and what is on screen is fetched again', async () => {
    const { fetches, socket } = await watchingToday();
    const dead = socket();
    await settle(45_000);
    expect(socket()).toBeDefined();
    expect(socket()).not.toBe(dead);
    expect(fetches()).toBe(2);
  });

  test('heartbeats keep a quiet socket open', async () => {
    const { backend, fetches, socket } = await watchingToday();
    const first = socket();
    for (let beat = 0; beat < 10; beat++) {
      await settle(SOCKET_HEARTBEAT_MS);
      backend.send({ type: 'heartbeat', serverTime: backend.now() });
    }
    expect(socket()).toBe(first);
    expect(fetches()).toBe(1);
  });

  test('coming to the foreground reconnects and fetches again', async () => {
    const { backend, phone, fetches, socket } = await watchingToday();
    const first = socket();
    phone.comeToForeground();
    await settle();
    expect(backend.sockets.size).toBe(1);
    expect(socket()).not.toBe(first);
    expect(fetches()).toBe(2);
  });
});

describe('B4: real replies decide whether the phone is online', () => {
  test('one lost call does not make it offline', async () => {
    const { backend, session } = await watchingToday();
    backend.script.failNext('getAccount', new Unreachable());
    await session.api.getAccount().catch(() => undefined);
    await settle();
    expect(session.connection.store.getState()).toEqual({ online: true, live: 'live' });
  });

  test('it comes back with no signal from the system, having backed off meanwhile', async () => {
    const { backend, session, fetches } = await watchingToday();
    const attempts = vi.spyOn(session.api, 'health');
    backend.goOffline();
    await settle(120_000);
    expect(session.connection.store.getState()).toEqual({ online: false, live: 'paused' });
    expect(attempts.mock.calls.length).toBeLessThan(20);

    backend.goOnline();
    await settle(20_000);
    expect(session.connection.store.getState()).toEqual({ online: true, live: 'live' });
    expect(fetches()).toBe(2);
  });
});

test('a change of role arrives on the socket and drops what the old role had loaded', async () => {
  const { backend, session } = await watchingToday();
  session.queryClient.setQueryData(['reports'], ['for engineers']);
  const user = Object.assign(backend.users.engineer, { role: 'inspector' });
  backend.emit({
    type: 'account',
    id: user.id,
    record: { user, organization: backend.organization },
  });
  await settle();
  expect(session.account.getState().user.role).toBe('inspector');
  expect(session.queryClient.getQueryData(['reports'])).toBeUndefined();
});

test('a suspension announced on the socket ends the session', async () => {
  const { backend, phone } = await watchingToday();
  backend.send({
    type: 'refused',
    status: 403,
    problem: { code: 'account_suspended', message: '' },
  });
  await settle(60_000);
  expect(phone.sessions.store.getState()).toMatchObject({
    session: null,
    refusal: { code: 'account_suspended' },
  });
  expect(backend.sockets.size).toBe(0);
});

test.each(OUTAGES)(
  'a server that is %s counts as offline within 12 s of a call, until it answers again',
  async (outage) => {
    const backend = new FakeBackend();
    const { api, connection } = await memoryPhone(backend.connectApi).signIn('inspector');
    await vi.advanceTimersByTimeAsync(0);
    backend.goOffline(outage);
    api.getAccount().catch(() => undefined);
    await vi.advanceTimersByTimeAsync(12_000);
    expect(connection.online).toBe(false);

    // So queued work uses none of its attempts.
    const later = api.getAccount().catch((error: unknown) => error);
    await vi.advanceTimersByTimeAsync(20_000);
    expect([await later, connection.online]).toEqual([expect.any(Unreachable), false]);
    backend.goOnline();
    await vi.advanceTimersByTimeAsync(40_000);
    expect(connection.store.getState()).toEqual({ online: true, live: 'live' });
  },
);
