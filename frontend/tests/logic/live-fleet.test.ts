import {
  countByStatus,
  DAY_MS,
  heartbeatBadgeOf,
  MINUTE_MS,
  SECOND_MS,
  toTimestamp,
} from '@road-inspect/domain';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { devicesOf, keepFleetLive, vehiclesOf } from '@/src/application/fleet/live-fleet';
import { VehiclePins } from '@/src/application/fleet/vehicle-pins';
import { FakeBackend } from '../fake/fake-backend';
import { addFakeDevice, addFakeVehicle, sendPing } from '../fake/fleet';
import { memoryPhone } from '../support/memory-device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (milliseconds = 300) => vi.advanceTimersByTimeAsync(milliseconds);

async function openFleet(backend = new FakeBackend()) {
  const van = addFakeVehicle(backend, 'Van');
  sendPing(backend, van);
  const phone = memoryPhone(backend.connectApi);
  const session = await phone.signIn('operations');
  onTestFinished(phone.kill);
  keepFleetLive(session);
  const vehicles = vehiclesOf(session);
  const stopWatching = vehicles.watch();
  await wait();
  const counts = () => {
    const { byId, now } = vehicles.store.getState();
    return countByStatus(byId!.values(), now);
  };
  return { backend, phone, session, van, vehicles, stopWatching, counts };
}

test.each([0, 10 * MINUTE_MS, -10 * MINUTE_MS, DAY_MS, -DAY_MS])(
  "C5: with the phone's clock %i ms out, a van and a device age on time, with no event",
  async (clockOffsetMs) => {
    const { backend, session, counts } = await openFleet(
      Object.assign(new FakeBackend(), { clockOffsetMs }),
    );
    const { id } = addFakeDevice(backend, 'Camera', {
      lastHeartbeatAt: toTimestamp(backend.now()),
    });
    const devices = devicesOf(session);
    devices.watch();
    const badge = () =>
      heartbeatBadgeOf(devices.store.getState().byId!.get(id)!, devices.store.getState().now);

    await wait(115 * SECOND_MS);
    expect([counts().moving, badge()]).toEqual([1, 'green']);
    await wait(8 * SECOND_MS);
    expect([counts().offline, badge()]).toEqual([1, 'green']);
    await wait(3 * MINUTE_MS);
    expect(badge()).toBe('amber');
  },
);

test('D5: 200 pings a second cause at most four map updates a second, and a still fleet none', async () => {
  const backend = new FakeBackend();
  const vans = Array.from({ length: 200 }, (_, index) => addFakeVehicle(backend, `Van ${index}`));
  const { vehicles } = await openFleet(backend);
  const pins = new VehiclePins();
  const updateTimes: number[] = [];
  vehicles.store.subscribe((state) => pins.draw(state, { shown: 'all', selectedId: null }));
  pins.features.subscribe(() => updateTimes.push(Date.now()));

  for (let second = 0; second < 5; second++) {
    for (const van of vans) {
      sendPing(backend, van, { eastM: second * 10 });
      await wait(5);
    }
  }
  await wait();
  expect(updateTimes.length).toBeGreaterThan(15);
  expect(Math.min(...updateTimes.slice(1).map((time, index) => time - updateTimes[index]!))).toBe(
    250,
  );
  expect(vehicles.store.getState().byId!.get(vans.at(-1)!.id)).toEqual(vans.at(-1));

  updateTimes.length = 0;
  await wait(10 * SECOND_MS);
  expect(updateTimes).toEqual([]);
});

test("while the phone's link is down the fleet stays as it was, and no van flickers offline on its return", async () => {
  const { backend, phone, van, vehicles, counts } = await openFleet();
  const offlineCounts = new Set<number>();
  vehicles.store.subscribe(() => offlineCounts.add(counts().offline));
  backend.goOffline();
  await wait(10 * MINUTE_MS);

  sendPing(backend, van, { eastM: 900, speedKmh: 0 });
  const release = backend.script.holdNextReply('listVehicles');
  backend.goOnline();
  phone.changeNetwork();
  await wait(3 * SECOND_MS);
  expect(counts().moving).toBe(1);
  release();
  await wait();
  expect(counts().idle).toBe(1);
  expect([...offlineCounts]).toEqual([0]);
});

test('a slow reply never moves a pin back', async () => {
  const { backend, van, vehicles } = await openFleet();
  const release = backend.script.holdNextReply('listVehicles');
  void vehicles.refetch();
  await wait(SECOND_MS);
  sendPing(backend, van, { eastM: 20 });
  await wait();
  release();
  await wait();
  expect(vehicles.store.getState().byId!.get(van.id)!.lastPing).toEqual(van.lastPing);
});

test('the phone takes positions only while a screen watches, and says so on each new socket', async () => {
  const { backend, stopWatching } = await openFleet();
  const lastSaid = () => [...backend.sockets][0]!.received.at(-1);
  expect(lastSaid()).toEqual({ positions: true });
  stopWatching();
  expect(lastSaid()).toEqual({ positions: false });
  backend.dropSockets();
  await wait(2 * SECOND_MS);
  expect(lastSaid()).toEqual({ positions: false });
});
