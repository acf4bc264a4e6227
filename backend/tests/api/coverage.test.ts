import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { matchWaitingTracks } from '../../src/application/coverage/match-tracks';
import { addDevice, addVehicle, removeVehicle } from '../../src/application/fleet/provisioning';
import { prunePings } from '../../src/application/fleet/prune-pings';
import { relinkToRoads } from '../../src/application/network/relink';
import { Random } from '../../src/demo/random';
import { importTrack } from '../../src/import/import-track';
import { at, line, networkOf } from '../support/network';
import { pagesOfPdf } from '../support/reports';
import { startTestServer } from '../support/test-server';
import { driveThrough } from '../support/tracks';

type Fixes = ReturnType<typeof driveThrough>;

async function startSurvey() {
  const server = await startTestServer();
  const { services } = server;
  const org = await server.organization();
  const network = networkOf(server, org);
  const [main, side] = (await network.saveRoads(
    { name: 'Main', roadClass: 'primary', geometry: line([0, 0], [500, 0], [1000, 0]) },
    { name: 'Side', geometry: line([500, -300], [500, 0], [500, 300]) },
  )) as [string, string];
  await relinkToRoads(services, org.id);
  const deviceId = await addDevice(services, org.id, { name: 'Camera' });
  const vehicleId = await addVehicle(services, org.id, { name: 'Van 1', deviceId });
  // Astride the end of a window, and at 10:00 in the organization's zone, yesterday.
  const yesterday = Math.floor(Date.now() / DAY_MS) * DAY_MS - DAY_MS + 8 * HOUR_MS - 40_000;
  const road = (id: string) => org.inspector.call('getRoad', { id });
  return {
    server,
    services,
    org,
    network,
    main,
    side,
    deviceId,
    vehicleId,
    yesterday,
    alongMain: (startAt: number, fromM = 0, toM = 1000) =>
      driveThrough(
        [
          [fromM, 0],
          [toM, 0],
        ],
        { startAt },
      ),
    async send(fixes: Fixes, id = vehicleId) {
      const items = fixes.map((fix) => ({
        ...fix,
        vehicleId: id,
        recordedAt: toTimestamp(fix.recordedAt),
      }));
      await org.ingest.call('ingestPings', { items });
      await matchWaitingTracks(services);
    },
    async surveyedAt(id: string) {
      const { lastSurveyedAt } = await road(id);
      return lastSurveyedAt && Date.parse(lastSurveyedAt);
    },
    passesOn: async (id: string, page = {}) =>
      org.inspector.call('listPasses', { id: (await road(id)).streetId!, ...page }),
    async importFile(name: string, text: string, options = {}) {
      const file = join(server.dataFolder, name);
      await writeFile(file, text);
      const organization = { id: org.id, timeZone: 'Europe/Athens' };
      return importTrack(services, { file, organization, vehicle: 'van 1', ...options });
    },
  };
}

const gpxOf = (fixes: Fixes) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${fixes
    .map(
      ({ lat, lng, recordedAt }) =>
        `<trkpt lat="${lat}" lon="${lng}"><time>${toTimestamp(recordedAt)}</time></trkpt>`,
    )
    .join('')}</trkseg></trk></gpx>`;

test('late, repeated and reordered pings give the same passes, which outlive the pings and the vehicle', async () => {
  const {
    server,
    services,
    org,
    main,
    side,
    vehicleId,
    yesterday,
    alongMain,
    send,
    surveyedAt,
    passesOn,
  } = await startSurvey();
  const other = await addVehicle(services, org.id, {
    name: 'Van 2',
    deviceId: await addDevice(services, org.id, { name: 'Other' }),
  });
  const drive = alongMain(yesterday);
  await send(drive, await addVehicle(services, org.id, { name: 'No camera' }));
  expect(await surveyedAt(main)).toBeNull();

  await send(drive);
  const shuffled = new Random('order').shuffled([...drive, ...drive.slice(20, 60)]);
  for (const from of [0, 5, 60]) await send(shuffled.slice(from, from * 12 || 5), other);
  const stored = (id: string) =>
    services.database.read
      .selectFrom('passes')
      .innerJoin('tracks', 'tracks.id', 'trackId')
      .select(['roadId', 'passedAt', 'extents'])
      .where('vehicleId', '=', id)
      .orderBy('passedAt')
      .execute();
  expect(await stored(other)).toEqual(await stored(vehicleId));
  expect(await surveyedAt(side)).toBeNull();
  const before = await passesOn(main);
  expect(before.items.map(({ by, name, lengthM }) => [by, name, lengthM > 980]).sort()).toEqual([
    ['camera', 'Van 1', true],
    ['camera', 'Van 2', true],
  ]);

  await prunePings({ ...services, now: () => server.clock.now() + 30 * DAY_MS });
  await removeVehicle(services, org.id, other);
  expect(await services.database.read.selectFrom('pings').selectAll().execute()).toEqual([]);
  expect(await passesOn(main)).toEqual(before);
  expect(await services.database.read.selectFrom('unmatchedPings').selectAll().execute()).toEqual(
    [],
  );
});

test('a road dates from when 80% of it was passed, and a faulty camera surveys nothing', async () => {
  const { services, org, main, deviceId, yesterday, alongMain, send, surveyedAt, passesOn } =
    await startSurvey();
  const dayOf = async () =>
    Math.round((((await surveyedAt(main)) as number) - yesterday) / DAY_MS) + 0;
  await send(alongMain(yesterday - 3 * DAY_MS, 0, 700));
  expect(await surveyedAt(main)).toBeNull();
  await send(alongMain(yesterday - 2 * DAY_MS, 600, 1000));
  expect(await dayOf()).toBe(-3);
  await send(alongMain(yesterday - DAY_MS, 0, 500));
  expect(await dayOf()).toBe(-2);
  await send(alongMain(yesterday));
  expect(await dayOf()).toBe(0);
  const first = await passesOn(main, { limit: 3 });
  expect((await passesOn(main, { cursor: first.nextCursor })).items).toHaveLength(1);

  const report = async (health: string, time: number) => {
    await org.ingest.call('ingestHeartbeats', {
      items: [{ deviceId, health, recordedAt: toTimestamp(time) }],
    });
    await matchWaitingTracks(services);
  };
  await report('fault', yesterday - MINUTE_MS);
  expect(await dayOf()).toBe(-2);
  await report('ok', yesterday + HOUR_MS);
  await send(alongMain(yesterday + 30 * MINUTE_MS));
  expect(await dayOf()).toBe(-2);
  await send(alongMain(yesterday + 2 * HOUR_MS));
  expect(await dayOf()).toBe(0);
});

test('an old track is imported once, from GPX or CSV, and its passes follow a redrawn road file', async () => {
  const { services, org, network, main, side, alongMain, surveyedAt, passesOn, importFile } =
    await startSurvey();
  const longAgo = Date.UTC(2019, 4, 28, 9, 27);
  const gpx = gpxOf(alongMain(longAgo));
  expect(await importFile('a.gpx', gpx, { dryRun: true })).toMatchObject({ fixes: 101, roads: 1 });
  expect(await surveyedAt(main)).toBeNull();
  expect(await importFile('a.gpx', gpx)).toMatchObject({ isNew: true, roads: 1, skipped: [] });
  expect(await importFile('a.gpx', gpx)).toMatchObject({ isNew: false, roads: 1 });
  expect((await passesOn(main)).items).toHaveLength(1);

  const rows = driveThrough(
    [
      [500, -300],
      [500, 300],
    ],
    { startAt: longAgo, everyS: 5 },
  ).map(
    ({ lat, lng, recordedAt }) =>
      `28/05/2019;${toTimestamp(recordedAt).slice(11, 19)};${lat};${lng}`,
  );
  const csv = await importFile(
    'b.csv',
    ['date;time;lat;lon', ...rows, `28/05/2099;10:00:00;40.63;22.95`].join('\n'),
  );
  expect(csv.skipped).toEqual([{ row: 15, reason: expect.stringContaining('in the future') }]);
  expect(await surveyedAt(side)).toBe(longAgo - 3 * HOUR_MS + MINUTE_MS);

  await expect(importFile('c.gpx', gpx.slice(0, 500))).rejects.toThrow('not well-formed GPX');
  await expect(importFile('d.csv', 'lat,lon\n40.63,22.95')).rejects.toThrow(
    'date and time of each position',
  );
  await addVehicle(services, org.id, { name: 'Tipper' });
  await expect(importFile('a.gpx', gpx, { vehicle: 'Tipper' })).rejects.toThrow(
    'carries no camera',
  );

  await services.database.write(({ db }) =>
    db.updateTable('roads').set({ retiredAt: 1 }).where('id', '=', main).execute(),
  );
  const halves = await network.saveRoads(
    { name: 'Main', geometry: line([400, 2], [0, 2]) },
    { name: 'Main', geometry: line([400, 2], [1000, 2]) },
  );
  await relinkToRoads(services, org.id);
  for (const id of halves) expect(await surveyedAt(id)).toBeGreaterThan(longAgo);
  expect((await passesOn(halves[0]!)).items).toMatchObject([{ name: 'Van 1' }]);
});

test('a patrol is stored once, surveys its roads, and leaves Today and the dashboard with the rest', async () => {
  const { services, org, main, alongMain, passesOn } = await startSurvey();
  const today = async () => (await org.inspector.call('getToday', at(100, 50))).coverage!;
  expect((await today()).dueStreets).toMatchObject([
    { name: 'Main', distanceM: 50, lastSurveyedAt: null },
    { name: 'Side', distanceM: 400 },
  ]);

  // The phone's clock is an hour ahead.
  const fixes = alongMain(Date.now() + HOUR_MS).map(
    ({ lng, lat, recordedAt }) => [lng, lat, recordedAt] as [number, number, number],
  );
  const patrol = { id: randomUUID(), fixes };
  await org.inspector.call('createPatrol', patrol);
  await org.inspector.call('createPatrol', patrol);
  await expect(org.inspector.call('createPatrol', { ...patrol, fixes: [] })).rejects.toMatchObject({
    code: 'id_conflict',
  });
  await matchWaitingTracks(services);

  const [pass] = (await passesOn(main)).items;
  expect(pass).toMatchObject({ by: 'patrol', name: 'Test inspector' });
  expect(Date.parse(pass!.passedAt)).toBeLessThanOrEqual(Date.now());
  expect((await today()).dueStreets).toMatchObject([{ name: 'Side' }]);
  expect((await org.engineer.call('getDashboard')).coverage).toMatchObject({
    networkM: 1600,
    seenIn30DaysM: 1000,
    overdueM: 600,
  });
  expect((await org.operations.call('getToday')).coverage).toMatchObject({
    dueStreets: [{ name: 'Side', distanceM: null }],
    vehicles: [],
  });
});

test('an AI defect that cameras pass on three later days is not seen lately, until it is seen again', async () => {
  const { server, org, main, yesterday, alongMain, send } = await startSurvey();
  const usual = { roadId: main, firstSeenAt: yesterday - 4 * DAY_MS, ...at(200, 0) };
  const [missed] = await org.seedDefects(
    usual,
    { ...usual, type: 'crack', source: 'manual', status: 'validated' },
    { ...usual, ...at(900, 0) },
    { ...usual, ...at(300, 0), lastSeenAt: yesterday - 40 * HOUR_MS },
  );
  const marked = async () =>
    (await org.inspector.call('listDefects', { notSeenLately: true })).items;
  for (const hoursAgo of [48, 46, 24])
    await send(alongMain(yesterday - hoursAgo * HOUR_MS, 0, 600));
  expect(await marked()).toEqual([]);
  await send(alongMain(yesterday, 0, 600));
  expect(await marked()).toMatchObject([
    { id: missed, notSeenLately: true, status: 'pending', withdrawn: null },
  ]);

  await send(alongMain(yesterday - 5 * DAY_MS));
  const { fileUrl } = await org.engineer.call('createDefectRecord', { id: missed! });
  const pdf = Buffer.from(await (await fetch(server.url + fileUrl)).arrayBuffer());
  expect((await pagesOfPdf(pdf)).join(' ')).toMatch(
    /Survey passes .*Shown: 4 of 4.*Camera vehicle · Van 1 Before it was first seen/,
  );

  await org.inspector.call('addDefectUpdate', {
    defectId: missed!,
    id: randomUUID(),
    kind: 'confirm',
  });
  expect(await marked()).toEqual([]);
});
