import {
  accessReminderOf,
  DAY_MS,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  HOUR_MS,
  SEVERITIES,
  SURVEY_AGES,
  tileAt,
} from '@road-inspect/domain';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { claimDatabase } from '../../src/application/purpose';
import { DEMO_PASSWORD, refusalOfDemo, runDemoCommand } from '../support/demo';
import { testJpeg } from '../support/photos';
import { scratchDatabaseUrl, scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/test-server';

const WEEK_MS = 7 * DAY_MS;

async function ownCity() {
  const folder = await scratchFolder();
  const roads = join(folder, 'roads.geojson');
  const geometry = {
    type: 'LineString',
    coordinates: [
      [22.94, 40.63],
      [22.95, 40.635],
    ],
  };
  const features = [{ type: 'Feature', properties: { name: 'Εγνατία' }, geometry }];
  await writeFile(roads, JSON.stringify({ type: 'FeatureCollection', features }));
  for (const [seed, type] of DEFECT_TYPES.entries())
    await writeFile(join(folder, `${type}.jpg`), await testJpeg(seed));
  return ['--roads', roads, '--photos', folder];
}

test('the demo is seeded once, is current a week later, and starts afresh when its flags change', async () => {
  const data = ['--data', await scratchFolder()];
  const databaseUrl = await scratchDatabaseUrl();

  // At noon, so that no order falls overdue while the test runs.
  const untilNoonMs = DAY_MS * 1.5 - (Date.now() % DAY_MS);

  const first = await runDemoCommand([...data, '--no-simulator'], {
    databaseUrl,
    aheadMs: untilNoonMs,
  });
  const { items: logins } = await first.visitor.call('listDemoLogins');
  expect(logins.map(({ email }) => email)).toEqual([
    'inspector@demo.test',
    'engineer@demo.test',
    'operations@demo.test',
  ]);
  expect(first.output.stdout).toContain(DEMO_PASSWORD);
  await expect(first.signIn('suspended')).rejects.toThrow(/suspended/i);
  await expect(first.signIn('ended')).rejects.toThrow(/access has ended/);
  const engineer = await first.signIn('engineer');
  expect(engineer.grant.organization.simulated).toBe(true);
  expect((await engineer.call('listDefects', {})).total).toBe(2000);
  const [somewhere] = (await engineer.call('listStreets')).items;
  const { roads } = await engineer.call('getRoadTile', {
    ...tileAt(somewhere!, 9),
    coverage: true,
  });
  const ages = new Set(roads.map(({ surveyAge }) => surveyAge));
  expect(ages).toEqual(new Set(SURVEY_AGES));
  for (const filter of [
    ...DEFECT_TYPES.map((type) => ({ type: [type] })),
    ...DEFECT_STATUSES.map((status) => ({ status: [status] })),
    ...SEVERITIES.map((severity) => ({ severity: [severity] })),
    { source: ['manual' as const] },
  ])
    expect(
      (await engineer.call('listDefects', filter)).total,
      JSON.stringify(filter),
    ).toBeGreaterThan(20);

  for (const query of [
    { worsened: true },
    { notSeenLately: true },
    { pastResponse: true },
    { q: 'CS-4' },
  ])
    expect((await engineer.call('listDefects', query)).total).toBeGreaterThan(0);
  const { items: withdrawn } = await engineer.call('listDefects', { withdrawn: true });
  expect(withdrawn.map((defect) => defect.withdrawn?.reason).sort()).toEqual([
    'duplicate',
    'gone',
    'mistake',
  ]);
  const [failed] = (await engineer.call('listDefects', { failedRepair: true, status: ['pending'] }))
    .items;
  const repaired = await engineer.call('getDefect', { id: failed!.failedRepairOf! });
  expect(repaired).toMatchObject({
    status: 'resolved',
    lat: failed!.lat,
    lng: failed!.lng,
    roadName: expect.any(String),
  });
  expect(repaired.history.at(-1)!.action).toBe('resolved');
  expect(failed!.photos[0]!.box).not.toBeNull();
  expect((await fetch(first.url + failed!.photos[0]!.url)).headers.get('content-type')).toBe(
    'image/jpeg',
  );

  const [repair] = (await engineer.call('listWorkOrders', { defectId: repaired.id })).items;
  const { items: steps } = await engineer.call('listMilestones', { workOrderId: repair!.id });
  expect(steps.at(-1)).toMatchObject({ status: 'done', createdAt: repair!.closedAt, photos: [{}] });
  const times = [repaired.firstSeenAt, repair!.createdAt, ...steps.map((step) => step.createdAt)];
  expect(times).toEqual([...times].sort());

  const before = await engineer.call('getToday', {});
  expect(before.orders.overdue!.count).toBeGreaterThan(0);
  expect(before.assets.failed!.items[0]).toMatchObject({ lastResult: 'fail' });
  const inspector = await first.signIn('inspector');
  expect((await inspector.call('getToday', {})).assets.due!.count).toBeGreaterThan(20);
  const { items: mine } = await inspector.call('listWorkOrders', { scope: 'mine' });
  const job = await inspector.call('getJob', { id: mine.find(({ jobId }) => jobId)!.jobId! });
  expect(job.countByStatus).toMatchObject({ done: 3, in_progress: 6 });
  await engineer.call('rejectDefect', { id: failed!.id, reason: 'My own decision' });
  await engineer.call('changePassword', { current: DEMO_PASSWORD, new: 'my-own-password-1' });
  expect(await refusalOfDemo([...data, '--reset'], { databaseUrl })).toMatch(/already running/);
  expect(await first.stop()).toBe(0);

  const later = await runDemoCommand(data, { databaseUrl, aheadMs: untilNoonMs + WEEK_MS });
  const now = Date.now() + untilNoonMs + WEEK_MS;
  expect(later.output.stderr).toBe('');
  expect(accessReminderOf((await later.signIn('ending')).grant.organization, now)?.daysLeft).toBe(
    10,
  );
  const back = await later.signIn('engineer');
  expect(await back.call('getDefect', { id: failed!.id })).toMatchObject({
    rejectReason: 'My own decision',
  });
  const findings = await back.call('listDefects', {});
  expect(findings.total).toBeGreaterThan(2050);
  expect(now - Date.parse(findings.items[0]!.lastSeenAt)).toBeLessThan(HOUR_MS);
  const operations = await later.signIn('operations');
  const after = await operations.call('getToday', {});
  expect(after.fleet).toMatchObject({
    vehicles: { moving: 18, idle: 6, offline: 1 },
    silentCount: 1,
    faultyCount: 2,
  });
  const camera = (await operations.call('listDevices')).items.find(({ vehicleId }) => vehicleId)!;
  const trail = await operations.call('getTrail', { id: camera.vehicleId! });
  expect(now - Date.parse(trail.items[0]!.recordedAt)).toBeGreaterThan(22 * HOUR_MS);
  expect(trail.stops.length).toBeGreaterThan(5);
  const playlist = await fetch(later.url + camera.streamUrl);
  const segment = /^[^#].+$/m.exec(await playlist.text())![0];
  expect((await fetch(new URL(segment, playlist.url))).headers.get('content-type')).toBe(
    'video/mp4',
  );
  expect((await back.call('getToday', {})).orders.overdue!.count).toBe(
    before.orders.overdue!.count,
  );
  const { events } = await operations.listen();
  await expect.poll(() => events.map(({ type }) => type)).toContain('position');
  await later.stop();

  const own = await runDemoCommand(
    [...data, ...(await ownCity()), '--defects', '40', '--no-simulator'],
    { databaseUrl },
  );
  expect(own.output.stderr).toContain('starting afresh');
  const { items, total } = await (await own.signIn('inspector')).call('listDefects', {});
  expect(total).toBe(40);
  expect(new Set(items.map(({ roadName }) => roadName))).toEqual(new Set(['Εγνατία']));
});

test('the demo refuses a real data folder and a real database, and leaves them whole', async () => {
  const real = await startTestServer();
  await claimDatabase(real.services.database, 'real');
  const { inspector, seedDefects } = await real.organization();
  await seedDefects({});

  expect(await refusalOfDemo(['--data', real.dataFolder, '--reset'])).toMatch(
    /^error: .*holds real data/,
  );
  if (real.databaseUrl)
    expect(await refusalOfDemo(['--data', await scratchFolder(), '--reset'], real)).toMatch(
      /^error: .*holds real data/,
    );
  expect((await inspector.call('listDefects', {})).total).toBe(1);
});
