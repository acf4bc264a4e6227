import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepTodayLive, todayKey } from '@/src/application/today/today';
import { FakeBackend } from '../fake/fake-backend';
import { memoryPhone } from '../support/memory-device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a briefing is on the phone before Today is first opened, marked to be fetched again', async () => {
  const session = await memoryPhone(new FakeBackend().connectApi).signIn('inspector');
  const stop = keepTodayLive(session);
  await vi.advanceTimersByTimeAsync(6000);
  expect(session.queryClient.getQueryState(todayKey())).toMatchObject({
    status: 'success',
    isInvalidated: true,
  });
  stop();
});
