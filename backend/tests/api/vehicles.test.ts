import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, MINUTE_MS, MAX_TRAIL_POINTS } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { countFleet } from '../../src/application/fleet/fleet-records';
import { addVehicle, removeVehicle, updateVehicle } from '../../src/application/fleet/provisioning';
import { prunePings } from '../../src/application/fleet/prune-pings';
import { startWithVan } from '../support/fleet';
import { TOWN_CENTRE } from '../support/test-server';

const DAY_S = DAY_MS / 1000;
const outcomesOf = (results: { outcome: string }[]) => results.map(({ outcome }) => outcome);

test('check 8: a vehicle last heard 3 minutes ago is offline, and Today tells operations', async () => {
  const { server, org, ping, send } = await startWithVan();
  await addVehicle(server.services, org.id, { name: 'Never heard' });
  await send(ping(0));
  expect((await countFleet(server.services, org.id)).vehicles).toEqual({
    moving: 1,
    idle: 0,
    offline: 1,
  });

  server.clock.offsetMs = 3 * MINUTE_MS;
  expect((await org.operations.call('getToday', {})).fleet).toMatchObject({
    vehicles: { moving: 0, offline: 2 },
    silentVehicles: [{ name: 'Van 1' }],
  });
  expect((await org.engineer.call('getToday', {})).fleet).toBeNull();
});

test('bad rows are named, and the rest of the batch is kept', async () => {
  const { server, ping, send, trail } = await startWithVan();
  const other = await server.organization('other.test');
  const foreignId = await addVehicle(server.services, other.id, { name: 'Theirs' });
  const results = await send(
    ping(9, 0, { lat: 91 }),
    'not a ping',
    ping(8, 0, { vehicleId: randomUUID() }),
    ping(7, 0, { vehicleId: foreignId }),
    ping(30 * DAY_S),
    ping(5),
  );
  expect(results.map(({ reason, outcome }) => reason ?? outcome)).toEqual([
    expect.stringMatching(/^lat: /),
    expect.stringMatching(/expected object/),
    'vehicleId: no such vehicle',
    'vehicleId: no such vehicle',
    'recordedAt: older than the 7 days that pings are kept',
    'created',
  ]);
  expect((await trail()).pingCount).toBe(1);
  expect((await other.operations.call('listVehicles')).items).toMatchObject([{ lastPing: null }]);
  await expect(send(...Array(LIMITS.ingestRows + 1).fill({}))).rejects.toMatchObject({
    status: 400,
  });
});

test('D1: 0,0 and a lone jump never move the pin, and three agreeing pings do', async () => {
  const { ping, send, lastPing, trail } = await startWithVan();
  const home = ping(80, 200);
  await send(ping(100), ping(90, 100), home);
  expect(await send(ping(75, 0, { lat: 0, lng: 0 }))).toMatchObject([{ outcome: 'refused' }]);
  await send(ping(70, -60_000));
  await send(ping(60, 40_000));
  await send(ping(50, 40_100));
  expect(await lastPing()).toMatchObject({ recordedAt: home.recordedAt });

  const third = ping(40, 40_200);
  await send(third);
  expect(await lastPing()).toMatchObject({ recordedAt: third.recordedAt });
  expect((await trail()).distanceM).toBe(400);
});

test('D2: a ping dated next year is refused, and the next good one moves the pin', async () => {
  const { ping, send, lastPing } = await startWithVan();
  const [result] = await send(ping(-365 * DAY_S));
  expect(result).toMatchObject({ outcome: 'refused', reason: expect.stringContaining('future') });
  const good = ping(0, 300);
  await send(good);
  expect((await lastPing())?.lng).toBeCloseTo(good.lng, 5);
});

test('D3: with shuffled and repeated pings the pin takes the newest, and the trail is sorted and unique', async () => {
  const { ping, send, lastPing, trail } = await startWithVan();
  const [first, second, third, newest] = [ping(90, 0), ping(60, 500), ping(30, 600), ping(0, 1200)];
  const [batch, late] = await Promise.all([send(third, newest, third), send(first)]);
  expect(outcomesOf([...batch, ...late])).toEqual(['created', 'created', 'duplicate', 'created']);
  expect(outcomesOf(await send(second, newest))).toEqual(['created', 'duplicate']);

  expect(await lastPing()).toMatchObject({ recordedAt: newest.recordedAt });
  expect((await trail()).items.map(({ recordedAt }) => recordedAt)).toEqual(
    [first, second, third, newest].map(({ recordedAt }) => recordedAt),
  );
});

test('the trail holds the last 24 hours only, simplified', async () => {
  const { ping, send, trail } = await startWithVan();
  const weaving = Array.from({ length: 7000 }, (_, index) => ping(index, (index % 2) * 20));
  await send(ping(DAY_S + 60), ...weaving.slice(0, 4000));
  await send(...weaving.slice(4000));
  const { items, pingCount } = await trail();
  expect([pingCount, items.length]).toEqual([7000, MAX_TRAIL_POINTS]);
});

test("only operations see trails and nearest vehicles, and only their own organization's", async () => {
  const { server, org, vehicleId, ping, send } = await startWithVan();
  const other = await server.organization('other.test');
  await send(ping(0, 750));
  expect((await org.operations.call('listNearestVehicles', TOWN_CENTRE)).items).toMatchObject([
    { name: 'Van 1', distanceM: 750 },
  ]);
  expect((await other.operations.call('listNearestVehicles', TOWN_CENTRE)).items).toEqual([]);
  await expect(org.engineer.call('listNearestVehicles', TOWN_CENTRE)).rejects.toMatchObject({
    status: 403,
  });
  await expect(org.engineer.call('getTrail', { id: vehicleId })).rejects.toMatchObject({
    status: 403,
  });
  await expect(other.operations.call('getTrail', { id: vehicleId })).rejects.toMatchObject({
    status: 404,
  });
  await expect(org.operations.call('ingestPings', { items: [] })).rejects.toMatchObject({
    status: 401,
  });
});

test('a batch of pings reaches a socket as one compact event, unless it declined positions', async () => {
  const { org, vehicleId, ping, send, lastPing } = await startWithVan();
  const [watching, declining] = [await org.inspector.listen(), await org.engineer.listen()];
  declining.socket.send(JSON.stringify({ positions: false }));
  // The pong comes after the server has read what was sent before the ping.
  await new Promise((resolve) => declining.socket.once('pong', resolve).ping());

  await send(ping(20), ping(10, 100), ping(0, 200));
  const record = await lastPing();
  await expect.poll(() => watching.events).toEqual([{ type: 'position', id: vehicleId, record }]);
  await org.seedDefects({});
  await expect
    .poll(() => declining.events)
    .toMatchObject([{ type: 'defect' }, { type: 'recount' }]);
});

test('a burst of positions goes out a share at a time, and each of them once', async () => {
  const { server, org, ping, send } = await startWithVan();
  const ids: string[] = [];
  while (ids.length < 250)
    ids.push(await addVehicle(server.services, org.id, { name: `Truck ${ids.length}` }));
  const { messages } = await org.operations.listen();
  await send(...ids.map((vehicleId) => ({ ...ping(0), vehicleId })));

  const shares = () =>
    messages
      .map((message) => (message.type === 'events' ? message.events : []))
      .map((events) => events.flatMap((event) => (event.type === 'position' ? event.id : [])))
      .filter((share) => share.length > 0);
  await expect.poll(() => shares().map(({ length }) => length)).toEqual([200, 50]);
  expect(shares().flat().sort()).toEqual(ids.sort());
});

test('pruning drops pings past the set number of days, and leaves the pin', async () => {
  const { server, ping, send, lastPing } = await startWithVan({ pingRetentionDays: 2 });
  const stored = () => server.services.database.read.selectFrom('pings').selectAll().execute();
  await send(ping(1.5 * DAY_S), ping(1.4 * DAY_S), ping(0));

  server.clock.offsetMs = DAY_MS;
  await prunePings(server.services);
  expect(await stored()).toHaveLength(1);
  server.clock.offsetMs = 3 * DAY_MS;
  await prunePings(server.services);
  expect(await stored()).toEqual([]);
  server.clock.offsetMs = 0;
  expect(await lastPing()).not.toBeNull();
});

test('names and plates are unique, a change leaves the rest alone, and removal takes the pings', async () => {
  const { server, org, vehicleId, ping, send } = await startWithVan();
  const { services } = server;
  await expect(addVehicle(services, org.id, { name: 'Van 1' })).rejects.toThrow(
    'already has this name',
  );
  await expect(addVehicle(services, org.id, { name: 'Van 2', plate: 'νκα 1234' })).rejects.toThrow(
    'already has this plate',
  );
  await addVehicle(services, org.id, { name: 'Van 10' });
  await updateVehicle(services, org.id, vehicleId, { name: 'Van 9', plate: undefined });
  expect((await org.operations.call('listVehicles')).items).toMatchObject([
    { name: 'Van 9', plate: 'ΝΚΑ-1234' },
    { name: 'Van 10', plate: '' },
  ]);

  await send(ping(0));
  await removeVehicle(services, org.id, vehicleId);
  expect(await services.database.read.selectFrom('pings').selectAll().execute()).toEqual([]);
});
