import {
  HOUR_MS,
  MAX_PATROL_FIXES,
  offsetByMetres,
  type NewPatrol,
  type PatrolFix,
} from '@road-inspect/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PatrolRecorder } from '@/src/application/patrol/patrol-recorder';
import { nextAhead } from '@/src/application/patrol/patrol-track';

const at = (eastM: number, northM = 0) => offsetByMetres({ lat: 40.63, lng: 22.95 }, eastM, northM);

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

/** Its storage and outbox outlive each run of the app, and refuse everything after `writesLeft` writes. */
function newPhone() {
  const stored = new Map<string, string>();
  const phone = {
    stored,
    queued: [] as NewPatrol[],
    writesLeft: Infinity,
    open,
    drive,
  };
  const write = async (change: () => unknown) => {
    if (phone.writesLeft-- <= 0) throw new Error('Killed');
    change();
  };
  async function open(owner = 'ana') {
    const storage = {
      get: async (key: string) => stored.get(key) ?? null,
      keys: async () => [...stored.keys()],
      set: (key: string, value: string) => write(() => stored.set(key, value)),
      remove: (key: string) => write(() => stored.delete(key)),
    };
    const recorder = new PatrolRecorder(
      { owner, storage, now: () => Date.now(), newId: () => crypto.randomUUID() },
      { add: ({ payload }) => write(() => phone.queued.push(payload as NewPatrol)) },
    );
    await recorder.restore();
    return recorder;
  }
  let eastM = 0;
  async function drive(recorder: PatrolRecorder, steps: number, accuracyM = 5) {
    for (let step = 0; step < steps; step++) {
      vi.setSystemTime(Date.now() + 2000);
      await recorder.record({ ...at((eastM += 20)), accuracyM, takenAt: Date.now() });
    }
  }
  return phone;
}

test('only good fixes between start and end are kept, through a kill and a full disk, and for their author alone', async () => {
  const phone = newPhone();
  const first = await phone.open();
  await phone.drive(first, 5);
  expect(phone.stored.size).toBe(0);
  await first.start();
  await phone.drive(first, 90);
  await phone.drive(first, 3, 80);
  phone.writesLeft = 0;
  await phone.drive(first, 20);
  expect(first.store.getState().isUnsaved).toBe(true);
  phone.writesLeft = Infinity;
  await phone.drive(first, 1);

  expect((await phone.open('ben')).store.getState().patrol).toBeNull();
  const second = await phone.open();
  await second.start();
  await phone.drive(second, 9);
  await Promise.all([second.end(), second.end()]);
  await phone.drive(second, 5);
  expect(phone.queued.map(({ fixes }) => fixes.length)).toEqual([120]);
  expect(phone.stored.size).toBe(0);
});

test.each([1, 2])('a kill after %i writes of its ending sends the same patrol', async (writes) => {
  const phone = newPhone();
  const recorder = await phone.open();
  await recorder.start();
  await phone.drive(recorder, 10);
  phone.writesLeft = writes;
  await recorder.end().catch(() => undefined);
  phone.writesLeft = Infinity;
  await phone.drive(await phone.open(), 3);
  expect(new Set(phone.queued.map((patrol) => JSON.stringify(patrol))).size).toBe(1);
  expect(phone.queued[0]!.fixes).toHaveLength(10);
});

test.each(['killed', 'left open'])(
  'a forgotten patrol ends where it stopped when the app was %s',
  async (how) => {
    const phone = newPhone();
    const recorder = await phone.open();
    await recorder.start();
    await phone.drive(recorder, 10);
    vi.setSystemTime(Date.now() + 5 * HOUR_MS);
    await phone.drive(how === 'killed' ? await phone.open() : recorder, 10);
    expect(phone.queued.map(({ fixes }) => fixes.length)).toEqual([10]);
  },
);

test('a very long patrol goes in parts that join', async () => {
  const phone = newPhone();
  const recorder = await phone.open();
  await recorder.start();
  await phone.drive(recorder, MAX_PATROL_FIXES + 4);
  await recorder.end();
  const [first, second] = phone.queued;
  expect([first!.fixes.length, second!.fixes.length]).toEqual([MAX_PATROL_FIXES, 5]);
  expect(second!.fixes[0]).toEqual(first!.fixes.at(-1));
});

test('the next defect is the first along the way, not the nearest in a side street or long passed', () => {
  const eastward = [0, 20, 40].map((eastM, index): PatrolFix => [
    at(eastM).lng,
    at(eastM).lat,
    index,
  ]);
  const [passed, aside, ahead, far] = [at(-10), at(50, 40), at(140, 8), at(400)];
  expect(nextAhead(eastward, [passed, aside, far, ahead])).toMatchObject({
    place: ahead,
    isPassed: false,
  });
  expect(nextAhead(eastward, [ahead, at(20)])).toMatchObject({ isPassed: true });
  expect(nextAhead(eastward, [passed, aside, far])).toBeNull();
});
