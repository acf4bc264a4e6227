import { DAY_MS, problem } from '@road-inspect/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { preferencesSchema } from '@/src/application/preferences';
import { releaseLanguage, syncLanguage } from '@/src/application/session/language-sync';
import { parseServerAddress } from '@/src/application/session/server-address';
import { Unreachable } from '@/src/application/unreachable';
import { FakeBackend } from '../fake/fake-backend';
import { memoryPhone } from '../support/memory-device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const settle = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);

async function signedIn() {
  const backend = new FakeBackend();
  const phone = memoryPhone(backend.connectApi);
  const session = await phone.signIn('inspector');
  await settle();
  return { backend, phone, session };
}

describe('B2: refreshing', () => {
  test('ten parallel 401s and a socket reconnect cause one refresh', async () => {
    const { backend, phone, session } = await signedIn();
    backend.expireAccessTokens();
    const release = backend.script.holdNextReply('refresh');
    const calls = Array.from({ length: 10 }, () => session.api.getAccount());
    phone.comeToForeground();
    await settle();
    release();

    expect(await Promise.all(calls)).toHaveLength(10);
    await settle();
    expect(backend.script.callsTo('refresh')).toHaveLength(1);
    expect(session.connection.store.getState().live).toBe('live');
  });

  test('a refresh that times out, gets a 503 or loses its reply keeps the session', async () => {
    const { backend, phone, session } = await signedIn();
    backend.expireAccessTokens();
    backend.script.failNext('refresh', new Unreachable());
    backend.script.failNext('refresh', problem('busy'));
    backend.script.loseNextReply('refresh');
    for (let attempt = 0; attempt < 3; attempt++)
      await expect(session.api.getAccount()).rejects.toThrow();

    expect(phone.session).toBe(session);
    await expect(session.api.getAccount()).resolves.toHaveProperty('user');
  });

  test('a refresh that ends after sign-out stores nothing', async () => {
    const { backend, phone, session } = await signedIn();
    backend.expireAccessTokens();
    const release = backend.script.holdNextReply('refresh');
    const call = session.api.getAccount().catch(({ code }) => code);
    await settle();
    await phone.sessions.signOut();
    release();

    expect(await call).toBe('unauthenticated');
    await settle();
    expect([...phone.device.secrets.values, ...phone.device.storage.values]).toEqual([]);
  });
});

test('B3: when secure storage throws on read, the app opens signed out and keeps what it stored', async () => {
  const { phone, session } = await signedIn();
  await session.storage.set(`outbox/${session.owner}/1`, 'unsent');
  const read = vi
    .spyOn(phone.device.secrets, 'get')
    .mockRejectedValue(new Error('Could not decrypt'));

  expect(await phone.launch()).toBeNull();
  expect(phone.sessions.store.getState().isRestoring).toBe(false);
  expect(await phone.device.storage.get(`outbox/${session.owner}/1`)).toBe('unsent');

  read.mockRestore();
  expect((await phone.launch())?.owner).toBe(session.owner);
});

test("one user's tokens are never paired with another's stored profile", async () => {
  const { phone } = await signedIn();
  const inspectorProfile = phone.device.storage.values.get('session')!;
  await phone.sessions.signOut();
  await phone.signIn('engineer');
  await phone.kill();
  await settle();
  phone.device.storage.values.set('session', inspectorProfile);
  expect(await phone.launch()).toBeNull();
});

test("the app opens offline from its stored session, still on the server's clock", async () => {
  const { backend, phone, session } = await signedIn();
  backend.clockOffsetMs = DAY_MS;
  await session.api.health();
  await settle();
  backend.goOffline();

  const reopened = (await phone.launch())!;
  await settle();
  expect(reopened.connection.online).toBe(false);
  expect(reopened.now()).toBe(backend.now());
});

test('suspension and the end of access each end the session at its next call, with the reason', async () => {
  for (const code of ['account_suspended', 'access_ended']) {
    const { backend, phone, session } = await signedIn();
    if (code === 'account_suspended') backend.members[0]!.suspended = true;
    else backend.organization.accessEndsAt = new Date().toISOString();
    await session.api.getAccount().catch(() => undefined);
    expect(phone.sessions.store.getState()).toMatchObject({ session: null, refusal: { code } });
  }
});

test("a language chosen offline reaches the account later, and a colleague's own choice wins on a shared phone", async () => {
  const { backend, phone, session } = await signedIn();
  const preferences = createStore(() => preferencesSchema.parse({}));
  syncLanguage(session, preferences);
  backend.goOffline();
  preferences.setState({ language: 'el', isLanguageUnsent: true });
  await settle();
  backend.goOnline();
  await settle(30_000);
  expect(backend.users.inspector.language).toBe('el');

  await phone.sessions.signOut();
  backend.users.engineer.language = 'uk';
  syncLanguage(await phone.signIn('engineer'), preferences);
  expect(preferences.getState().language).toBe('uk');
});

test.each([
  [' Roads.Example.org/ ', { address: 'https://roads.example.org' }],
  ['https://example.org:8443/Roads/api/', { address: 'https://example.org:8443/Roads' }],
  ['http://roads.example.org', { fault: 'needs_https' }],
  ['https://user:secret@example.org', { fault: 'invalid' }],
  ['ftp://example.org', { fault: 'invalid' }],
  ['', { fault: 'invalid' }],
])('the server address %j', (typed, result) => {
  expect(parseServerAddress(typed, () => false)).toEqual(result);
});

test("the next user of a shared phone gets neither the last one's language nor their unsent choice", async () => {
  const { backend, phone, session } = await signedIn();
  const preferences = createStore(() => preferencesSchema.parse({}));
  syncLanguage(session, preferences);
  backend.goOffline();
  preferences.setState({ language: 'el', isLanguageUnsent: true });
  await settle();

  async function handTo(role: 'engineer' | 'inspector') {
    const leaving = phone.session!;
    await phone.sessions.signOut();
    releaseLanguage(leaving, preferences, true);
    backend.goOnline();
    syncLanguage(await phone.signIn(role), preferences);
    await settle();
    return [preferences.getState().language, backend.users[role].language];
  }
  expect(await handTo('engineer')).toEqual([null, null]);
  expect(await handTo('inspector')).toEqual(['el', 'el']);
  expect(await handTo('engineer')).toEqual([null, null]);
});
