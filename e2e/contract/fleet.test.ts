import { randomUUID } from 'node:crypto';
import { offsetByMetres, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import {
  addFakeDevice,
  addFakeVehicle,
  DEPOT,
  fleetOf,
  sendHeartbeat,
  sendPing,
} from '@/tests/fake/fleet';
import { addDevice, addVehicle } from '../../backend/src/application/fleet/provisioning';
import { describeContract, type ContractWorld } from '../support/contract';

async function addVanWithCamera({ real, fake }: ContractWorld) {
  const camera = { name: 'Camera', streamUrl: 'https://cameras.roads.test/1.m3u8' };
  const deviceId = real
    ? await addDevice(real.server.services, real.org.id, camera)
    : addFakeDevice(fake, camera.name, camera).id;
  const van = { name: 'Van', plate: 'NKA-1234', deviceId };
  const vehicleId = real
    ? await addVehicle(real.server.services, real.org.id, van)
    : addFakeVehicle(fake, van.name, van).id;
  return { deviceId, vehicleId };
}

describeContract('the fleet', (open) => {
  test('pings and heartbeats reach the lists, the trail, Today and the socket', async () => {
    const world = await open();
    const { vehicleId, deviceId } = await addVanWithCamera(world);
    const { api, live, connection } = await world.signIn('operations');
    await expect.poll(() => connection.store.getState().live).toBe('live');
    const heard: Record<string, unknown> = {};
    for (const type of ['position', 'device'] as const)
      live.on(type, (events) => (heard[type] = events.at(-1)?.record));

    const pings = [
      { ageMs: 400_000, eastM: 0 },
      { ageMs: 350_000, eastM: 500 },
    ];
    const vitals = { health: 'fault', batteryPct: 40 } as const;
    if (world.real) {
      const { call } = world.real.org.ingest;
      const items = pings.map(({ ageMs, eastM }) => ({
        vehicleId,
        ...offsetByMetres(DEPOT, eastM, 0),
        recordedAt: toTimestamp(Date.now() - ageMs),
      }));
      await call('ingestPings', { items });
      await call('ingestHeartbeats', { items: [{ deviceId, ...vitals }] });
    } else {
      const { vehicles, devices } = fleetOf(world.fake);
      for (const ping of pings) sendPing(world.fake, vehicles[0]!, ping);
      sendHeartbeat(world.fake, devices[0]!, vitals);
    }

    const [[vehicle], [device]] = [
      (await api.listVehicles()).items,
      (await api.listDevices()).items,
    ];
    expect(vehicle).toMatchObject({
      plate: 'NKA-1234',
      deviceId,
      lastPing: { speedKmh: 36, heading: 90 },
    });
    for (const role of ['inspector', 'engineer'] as const)
      expect((await (await world.signIn(role)).api.listVehicles()).items).toMatchObject([
        { name: 'Van', plate: '' },
      ]);
    expect(device).toMatchObject({
      health: 'fault',
      batteryPct: 40,
      storagePct: null,
      vehicleName: 'Van',
    });
    await expect.poll(() => heard).toEqual({ position: vehicle?.lastPing, device });
    expect(await api.getTrail({ id: vehicleId })).toMatchObject({ distanceM: 500, pingCount: 2 });
    expect((await api.listNearestVehicles(DEPOT)).items).toMatchObject([
      { id: vehicleId, distanceM: 500 },
    ]);
    if (world.real)
      expect((await api.getToday()).fleet).toMatchObject({ silentCount: 1, faultyCount: 1 });
    await expect(api.getTrail({ id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });
});
