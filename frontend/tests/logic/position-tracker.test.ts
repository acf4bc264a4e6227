import { expect, test, vi } from 'vitest';
import { PositionTracker } from '@/src/application/position-tracker';
import type { Gps, GpsPermission } from '@/src/services/gps';

const FIX = { lat: 40.63, lng: 22.95, accuracyM: 5, takenAt: 0 };
const settled = () => new Promise((resolve) => setImmediate(resolve));

function trackerWith(permission: GpsPermission) {
  const system = { permission };
  const watch = vi.fn<Gps['watch']>((onFix) => {
    queueMicrotask(() => onFix(FIX));
    return () => undefined;
  });
  const tracker = new PositionTracker({ permission: async () => system.permission, watch });
  return { system, watch, tracker };
}

test('a permission given in the settings takes effect on the screen that the user comes back to', async () => {
  const { system, tracker } = trackerWith('denied');
  tracker.hold({ ask: true });
  await settled();
  expect(tracker.store.getState().status).toBe('denied');

  system.permission = 'granted';
  tracker.resume();
  await settled();
  expect(tracker.store.getState()).toEqual({ status: 'found', fix: FIX });
});

test('coming back to the app raises no prompt, and starts no GPS that no screen wants', async () => {
  const unasked = trackerWith('unasked');
  unasked.tracker.hold({ ask: false });
  const unwanted = trackerWith('granted');

  for (const { tracker, watch } of [unasked, unwanted]) {
    tracker.resume();
    await settled();
    expect(watch).not.toHaveBeenCalled();
  }
});
