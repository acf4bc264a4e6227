import { toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addApiKey } from '../../src/application/accounts/provisioning';
import { addVehicle, removeVehicle } from '../../src/application/fleet/provisioning';
import { clientOf } from '../support/client';
import { startWithVan } from '../support/fleet';
import { testJpeg } from '../support/photos';

const NOW = Date.parse('2027-03-01T10:00:00Z');

async function startWithTracker() {
  const van = await startWithVan({ now: () => NOW });
  const { key } = await addApiKey(van.server.services, van.org.id, 'phone', van.vehicleId);
  const address = `${van.server.url}/api/ingest/osmand/${key}`;
  const report = async (query: string, request?: RequestInit) => {
    const response = await fetch(`${address}?${query}`, request);
    return { status: response.status, ...((await response.json()) as object) };
  };
  return { ...van, key, report, place: `id=${van.vehicleId}&lat=40.63&lon=22.95` };
}

test('each form of time is read, and speed is in knots unless told otherwise', async () => {
  const { report, place, lastPing } = await startWithTracker();
  const cases = [
    [`timestamp=${NOW / 1000 - 50}&speed=10&bearing=90.4`, 50, { speedKmh: 18.52, heading: 90 }],
    [
      `timestamp=${NOW - 40_000}&speed=10&speedUnit=mps&heading=360`,
      40,
      { speedKmh: 36, heading: 0 },
    ],
    ['timestamp=2027-03-01T11:59:30+02:00&speed=10&speedUnit=kmh', 30, { speedKmh: 10 }],
    ['timestamp=2027-03-01 09:59:40&speed=&hdop=1.2&batt=80', 20, { speedKmh: 0 }],
    ['valid=1', 0, {}],
  ] as const;
  for (const [query, secondsAgo, expected] of cases) {
    expect(await report(`${place}&${query}`)).toEqual({
      status: 200,
      results: [{ outcome: 'created' }],
    });
    expect(await lastPing()).toMatchObject({
      recordedAt: toTimestamp(NOW - secondsAgo * 1000),
      ...expected,
    });
  }
});

test('a report may be a POST with a query, a form or JSON, and may name its van by plate', async () => {
  const { report, place, lastPing } = await startWithTracker();
  await report(`${place}&timestamp=${NOW - 60_000}`, { method: 'POST' });
  expect(await lastPing()).toMatchObject({ lat: 40.63 });

  const form = new URLSearchParams({
    deviceid: 'νκα 1234',
    location: '40.631,22.95',
    timestamp: `${NOW - 30_000}`,
  });
  await report('', { method: 'POST', body: form });
  expect(await lastPing()).toMatchObject({ lat: 40.631, heading: 0, speedKmh: 13 });

  const coords = { latitude: 40.631, longitude: 22.951, speed: 10, heading: -1 };
  const body = JSON.stringify({
    device_id: 'ΝΚΑ1234',
    location: { timestamp: toTimestamp(NOW), coords },
  });
  await report('', { method: 'POST', body, headers: { 'content-type': 'application/json' } });
  expect(await lastPing()).toMatchObject({ lng: 22.951, speedKmh: 36, heading: 90 });
});

test('a useless fix is answered with 200, so that the app moves on, and a wrong set-up with an error', async () => {
  const { server, vehicleId, report, place, lastPing } = await startWithTracker();
  for (const query of [
    `${place}&valid=false`,
    `id=${vehicleId}&lat=0&lon=0`,
    `${place}&timestamp=4000000000`,
  ])
    expect(await report(query)).toMatchObject({ status: 200, results: [{ outcome: 'refused' }] });
  for (const query of [
    'lat=1&lon=1',
    'id=nobody%00&lat=1&lon=1',
    `id=${vehicleId}&lat=1`,
    `id=${vehicleId}&lat=%25LAT&lon=%25LON`,
  ])
    expect(await report(query)).toMatchObject({ status: 400, code: 'invalid_input' });

  await server.services.database.write(({ db }) =>
    db.updateTable('apiKeys').set({ revokedAt: NOW }).execute(),
  );
  expect(await report(place)).toMatchObject({ status: 401 });
  expect(await lastPing()).toBeNull();
});

test("a parked phone's heartbeat keeps its van where it was, at rest", async () => {
  const { vehicleId, report, place, lastPing } = await startWithTracker();
  const heartbeat = (at: number) =>
    report('', {
      method: 'POST',
      body: new URLSearchParams({ id: vehicleId, timestamp: `${at / 1000}`, batt: '80' }),
    });
  expect(await heartbeat(NOW - 90_000)).toMatchObject({
    status: 200,
    results: [{ outcome: 'refused' }],
  });

  await report(`${place}&speed=20&bearing=90&timestamp=${NOW - 60_000}`);
  expect(await heartbeat(NOW - 70_000)).toMatchObject({
    status: 200,
    results: [{ outcome: 'refused' }],
  });
  expect(await heartbeat(NOW)).toMatchObject({ results: [{ outcome: 'created' }] });

  expect(await lastPing()).toMatchObject({
    lat: 40.63,
    lng: 22.95,
    speedKmh: 0,
    recordedAt: toTimestamp(NOW),
  });
});

test.each([
  'bearing=null',
  'bearing=NaN&speed=fast',
  'bearing=720&speed=1e9',
  'speed=10&speedUnit=furlongs',
  'valid=perhaps',
  `timestamp=${'9'.repeat(30)}`,
])('a fix is kept despite %s', async (query) => {
  const { report, place, lastPing } = await startWithTracker();
  expect(await report(`${place}&${query}`)).toEqual({
    status: 200,
    results: [{ outcome: 'created' }],
  });
  expect(await lastPing()).toMatchObject({ lat: 40.63, speedKmh: 0, recordedAt: toTimestamp(NOW) });
});

test("a vehicle's key moves that vehicle and does nothing else, and the address takes no other key", async () => {
  const { server, org, key, vehicleId, report, place, ping } = await startWithTracker();
  const otherId = await addVehicle(server.services, org.id, { name: 'Van 2' });
  const phone = clientOf(server.url, key);
  const forbidden = { status: 403 };

  expect(await report(`id=${otherId}&lat=40.63&lon=22.95`)).toMatchObject(forbidden);
  const { results } = await phone.call('ingestPings', {
    items: [vehicleId, otherId].map((id) =>
      ping(0, 0, { vehicleId: id, recordedAt: toTimestamp(NOW) }),
    ),
  });
  expect(results).toMatchObject([{ outcome: 'created' }, { outcome: 'refused' }]);
  for (const name of ['ingestDetections', 'ingestHeartbeats', 'ingestScans'] as const)
    await expect(phone.call(name, { items: [{}] })).rejects.toMatchObject(forbidden);
  await expect(phone.upload(await testJpeg())).rejects.toMatchObject(forbidden);

  const general = await fetch(`${server.url}/api/ingest/osmand/${org.ingest.token}?${place}`);
  expect(general).toMatchObject(forbidden);
  expect(await general.text()).toContain('--vehicle');

  await removeVehicle(server.services, org.id, vehicleId);
  expect(await report(place)).toMatchObject({ status: 401 });
});
