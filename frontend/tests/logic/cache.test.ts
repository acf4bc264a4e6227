import { DAY_MS } from '@road-inspect/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { boundedFolder } from '@/src/application/cache/bounded-folder';
import { defineKey } from '@/src/application/cache/query-keys';
import { todayKey } from '@/src/application/today/today';
import { FakeBackend } from '../fake/fake-backend';
import { memoryCacheFiles, memoryPhone } from '../support/memory-device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const letItSave = () => vi.advanceTimersByTimeAsync(1000);
defineKey('browsed', 'recent');

async function signedIn() {
  const backend = new FakeBackend();
  const phone = memoryPhone(backend.connectApi);
  phone.device.cacheFiles = memoryCacheFiles(() => backend.isReachable);
  return { backend, phone, session: await phone.signIn('inspector') };
}

test('A7: after a failed refetch and three days offline, data and thumbnails still show, with their age', async () => {
  const { backend, phone, session } = await signedIn();
  const [photo] = backend.presentPhotos([backend.storePhoto()]).photos;
  const query = { queryKey: todayKey(), queryFn: () => session.api.getToday(), staleTime: 0 };
  const today = await session.queryClient.fetchQuery(query);
  const fetchedAt = Date.now();
  const thumbnail = await session.thumbnails.uriOf(photo!);
  backend.goOffline();
  await letItSave();
  await expect(session.queryClient.fetchQuery(query)).rejects.toThrow();
  await letItSave();

  vi.setSystemTime(fetchedAt + 3 * DAY_MS);
  const reopened = (await phone.launch())!;
  expect(reopened.queryClient.getQueryState(todayKey())).toMatchObject({
    data: today,
    dataUpdatedAt: fetchedAt,
  });
  expect(thumbnail).toMatch(/^file:/);
  expect(
    await reopened.thumbnails.uriOf({ ...photo!, thumbnailUrl: '/api/media/signed-anew' }),
  ).toBe(thumbnail);
});

test('the stored cache keeps to its budget, dropping the oldest first and essentials last', async () => {
  const { phone, session } = await signedIn();
  session.queryClient.setQueryData(todayKey(), 'briefing');
  session.queryClient.setQueryData(['not-listed'], 'secret');
  for (let page = 0; page < 200; page++) {
    session.queryClient.setQueryData(['browsed', page], 'δ'.repeat(60_000));
    await letItSave();
  }
  expect(Buffer.byteLength([...phone.device.storage.values.values()].join(''))).toBeLessThan(3.1e6);

  const { queryClient } = (await phone.launch())!;
  const isKept = (...key: unknown[]) => queryClient.getQueryData(key) !== undefined;
  expect([
    isKept('today'),
    isKept('browsed', 199),
    isKept('browsed', 0),
    isKept('not-listed'),
  ]).toEqual([true, true, false, false]);
});

test("the cache gives way to the user's own work when storage is full", async () => {
  const { session } = await signedIn();
  for (let page = 0; page < 30; page++)
    session.queryClient.setQueryData(['browsed', page], 'δ'.repeat(60_000));
  await letItSave();
  for (const key of ['a', 'b', 'c']) await session.storage.set(key, 'x'.repeat(1.9e6));
  expect(await session.storage.get('c')).toHaveLength(1.9e6);
  await expect(session.storage.set('d', 'x'.repeat(1.9e6))).rejects.toThrow('full');
});

test('signing out clears the cache, so that the next user sees none of it', async () => {
  const { backend, phone, session } = await signedIn();
  await session.thumbnails.uriOf(backend.presentPhotos([backend.storePhoto()]).photos[0]!);
  session.queryClient.setQueryData(todayKey(), 'briefing');
  await letItSave();
  await phone.sessions.signOut();
  expect([...phone.device.storage.values, ...phone.device.cacheFiles.files]).toEqual([]);
});

test('a bounded folder drops its oldest files, counting those of earlier runs', async () => {
  const folder = memoryCacheFiles().folder('tiles', 'purgeable');
  await folder.writeText('old', '12345');
  const bounded = boundedFolder(folder, 10);
  for (const name of ['newer', 'newer', 'newest']) await bounded.writeText(name, '12345');
  expect((await folder.list()).map(({ name }) => name)).toEqual(['newer', 'newest']);
});

test('a stored list comes back with its first pages, and the cursors that fetch them again', async () => {
  const { phone, session } = await signedIn();
  session.queryClient.setQueryData(['browsed'], {
    pages: [1, 2, 3, 4],
    pageParams: [undefined, 'b', 'c', 'd'],
  });
  await letItSave();
  const { queryClient } = (await phone.launch())!;
  expect(queryClient.getQueryData(['browsed'])).toStrictEqual({
    pages: [1, 2, 3],
    pageParams: [undefined, 'b', 'c'],
  });
});
