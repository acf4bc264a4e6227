import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addDevice, removeDevice, updateVehicle } from '../../src/application/fleet/provisioning';
import { startWithVan } from '../support/fleet';

const STREAM_URL = 'https://cameras.roads.test/van-1/live.m3u8';

async function startWithCamera() {
  const van = await startWithVan();
  const { services } = van.server;
  const deviceId = await addDevice(services, van.org.id, { name: 'Camera', streamUrl: STREAM_URL });
  await updateVehicle(services, van.org.id, van.vehicleId, { deviceId });
  const beat = async (...items: object[]) =>
    (await van.org.ingest.call('ingestHeartbeats', { items })).results;
  return { ...van, services, deviceId, beat };
}

test('heartbeats update their devices, which are listed worst first', async () => {
  const { services, org, deviceId, beat } = await startWithCamera();
  const sensorId = await addDevice(services, org.id, { name: 'Sensor' });
  const results = await beat(
    { deviceId, health: 'ok', batteryPct: 80.6, storagePct: 12 },
    { deviceId: sensorId, health: 'fault' },
    { deviceId, health: 'fault', recordedAt: toTimestamp(services.now() - MINUTE_MS) },
    { deviceId, health: 'fault', recordedAt: toTimestamp(services.now() + DAY_MS) },
    { deviceId, health: 'ok', batteryPct: 140 },
    { deviceId: randomUUID(), health: 'ok' },
  );
  expect(results.map(({ reason, outcome }) => reason?.split(':')[0] ?? outcome)).toEqual([
    'updated',
    'updated',
    'duplicate',
    'recordedAt',
    'batteryPct',
    'deviceId',
  ]);
  expect((await org.operations.call('listDevices')).items).toMatchObject([
    { name: 'Sensor', health: 'fault', batteryPct: null, streamUrl: null, vehicleName: null },
    { name: 'Camera', health: 'ok', batteryPct: 81, streamUrl: STREAM_URL, vehicleName: 'Van 1' },
  ]);
  expect((await org.operations.call('getToday', {})).fleet).toMatchObject({
    faultyDevices: [{ name: 'Sensor' }],
    devices: { healthy: 1, total: 2 },
  });
});

test('only operations ever receive a stream address', async () => {
  const { org, deviceId, beat, ping, send } = await startWithCamera();
  const [operations, engineer] = [await org.operations.listen(), await org.engineer.listen()];
  await beat({ deviceId, health: 'fault' });
  await expect
    .poll(() => operations.events)
    .toContainEqual({
      type: 'device',
      id: deviceId,
      record: expect.objectContaining({ streamUrl: STREAM_URL }),
    });
  await send(ping(0));
  await expect.poll(() => engineer.events.map(({ type }) => type)).toContain('position');

  const seen = [
    engineer.events,
    await org.engineer.call('listVehicles'),
    await org.engineer.call('getToday', {}),
  ];
  expect(JSON.stringify(seen)).not.toContain(STREAM_URL);
  await expect(org.engineer.call('listDevices')).rejects.toMatchObject({ status: 403 });
});

test('another organization can neither see, feed nor mount a device', async () => {
  const { server, services, org, vehicleId, beat } = await startWithCamera();
  const other = await server.organization('other.test');
  const deviceId = await addDevice(services, other.id, { name: 'Theirs' });
  expect(await beat({ deviceId, health: 'ok' })).toMatchObject([{ outcome: 'refused' }]);
  await expect(updateVehicle(services, org.id, vehicleId, { deviceId })).rejects.toThrow(
    'No such device',
  );
  expect((await other.operations.call('listDevices')).items).toMatchObject([
    { name: 'Theirs', lastHeartbeatAt: null },
  ]);
});

test('a stream must be a web address, and removing a device frees its vehicle', async () => {
  const { services, org, deviceId } = await startWithCamera();
  await expect(
    addDevice(services, org.id, { name: 'Old', streamUrl: 'rtsp://camera.test/1' }),
  ).rejects.toThrow('HLS');
  await removeDevice(services, org.id, deviceId);
  expect((await org.operations.call('listVehicles')).items).toMatchObject([{ deviceId: null }]);
});
