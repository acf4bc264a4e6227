import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { claimDatabase } from '../../src/application/purpose';
import { clientOf } from '../support/client';
import { commandLine } from '../support/command-line';
import { scratchFolder } from '../support/scratch';
import { PASSWORD, startTestServer } from '../support/test-server';
import { startDepot } from '../support/work-orders';

async function startAdministering() {
  const depot = await startDepot();
  return { ...depot, cli: commandLine(depot.server) };
}

test('changes to a user reach a phone that is signed in', async () => {
  const { cli, inspector, server } = await startAdministering();
  const { messages } = await inspector.listen();
  const signIn = (password: string) =>
    server.visitor.call('login', { email: inspector.email, password });

  await cli.run('team', 'add', 'South');
  await cli.run(
    'user',
    'set',
    inspector.email.toUpperCase(),
    '--role',
    'engineer',
    '--team',
    'south',
  );
  expect((await inspector.call('getAccount')).user).toMatchObject({
    role: 'engineer',
    teamName: 'South',
  });

  await cli.run('user', 'suspend', inspector.email);
  await expect
    .poll(() => messages.at(-1))
    .toMatchObject({ problem: { code: 'account_suspended' } });
  expect(await cli.run('user', 'list')).toMatch(
    /inspector@roads.test +Test inspector +engineer +South +true/,
  );

  await cli.run('user', 'resume', inspector.email);
  expect(
    await cli.attempt(['user', 'reset-password', inspector.email, '--password-stdin'], 'short\n'),
  ).toMatchObject({ code: 1 });
  const reset = await cli.attempt(
    ['user', 'reset-password', inspector.email, '--password-stdin'],
    'καινούριο 2027\n',
  );
  expect(reset.stdout).not.toContain('καινούριο');
  await expect(inspector.call('getAccount')).rejects.toMatchObject({ status: 401 });
  await expect(signIn(PASSWORD)).rejects.toMatchObject({ status: 401 });
  expect((await signIn('καινούριο 2027')).user.id).toBe(inspector.id);
});

test('suspending or moving a user says how many orders need an assignee, and a vehicle joins a team', async () => {
  const { cli, inspector, operations, issue, otherTeam } = await startAdministering();
  const { teamId } = await otherTeam();
  await issue({ assigneeId: inspector.id });
  await issue({ assigneeId: inspector.id });
  const warning = '2 open work orders now need an assignee';
  expect(await cli.run('user', 'suspend', inspector.email)).toContain(warning);
  expect(await cli.run('user', 'resume', inspector.email)).not.toContain('assignee');
  expect(await cli.run('user', 'set', inspector.email, '--team', 'South')).toContain(warning);

  await cli.run('vehicle', 'add', 'Van', '--team', 'south');
  expect((await operations.call('listVehicles')).items).toMatchObject([
    { teamId, teamName: 'South' },
  ]);
  await cli.run('vehicle', 'set', 'Van', '--no-team');
  expect((await operations.call('listVehicles')).items).toMatchObject([{ teamId: null }]);
});

test("access lasts through its last day in the organization's time zone", async () => {
  const { cli, engineer } = await startAdministering();

  await cli.run(
    'org',
    'set',
    'roads.test',
    '--access-ends',
    '2099-06-30',
    '--time-zone',
    'America/Chicago',
  );
  expect((await engineer.call('getAccount')).organization.accessEndsAt).toBe(
    '2099-07-01T05:00:00.000Z',
  );
  await cli.run('org', 'set', 'roads.test', '--access-ends', '2020-01-01');
  await expect(engineer.call('getAccount')).rejects.toMatchObject({ code: 'access_ended' });
  expect(await cli.json('org', 'set', 'roads.test', '--access-ends', 'never')).toMatchObject({
    accessEnds: 'never',
    timeZone: 'America/Chicago',
  });
});

test('a vehicle, its camera and a key are enough to ingest, until the key is revoked', async () => {
  const { cli, operations, server } = await startAdministering();
  const device = await cli.json(
    'device',
    'add',
    'Roof camera',
    '--stream-url',
    'https://cameras.test/1.m3u8',
  );
  const vehicle = await cli.json(
    'vehicle',
    'add',
    'Van 1',
    '--plate',
    'NKA-1234',
    '--device',
    'roof camera',
  );
  const { key } = await cli.json('key', 'add', 'Trackers');
  const ping = () =>
    clientOf(server.url, key).call('ingestPings', {
      items: [
        {
          vehicleId: vehicle.id,
          lat: 40.63,
          lng: 22.95,
          speedKmh: 30,
          heading: 0,
          recordedAt: new Date().toISOString(),
        },
      ],
    });

  await ping();
  expect((await operations.call('listVehicles')).items).toMatchObject([
    { deviceId: device.id, lastPing: { lat: 40.63 } },
  ]);
  const phone = await cli.json('key', 'add', 'Van phone', '--vehicle', 'van 1');
  const report = await fetch(`${server.url}/api/ingest/osmand/${phone.key}?id=NKA1234`);
  expect([phone.vehicleId, report.status]).toEqual([vehicle.id, 200]);
  await cli.run('vehicle', 'set', 'Van 1', '--no-device');
  await cli.run('device', 'remove', device.id);
  expect(await cli.json('vehicle', 'list')).toMatchObject([{ plate: 'NKA-1234', deviceId: null }]);

  await cli.run('key', 'revoke', 'Trackers');
  await expect(ping()).rejects.toMatchObject({ code: 'invalid_api_key' });
  expect(await cli.run('key', 'list')).not.toContain(key);
});

test('a mistake gets one line and an exit code, and makes no folder', async () => {
  const { cli, server } = await startAdministering();
  await server.organization('other.test');
  const mistyped = join(await scratchFolder(), 'dta');

  for (const [program, args, code, message] of [
    [cli, ['user', 'add', 'a@roads.test', '--role', 'mayor'], 2, /inspector, engineer, operations/],
    [cli, ['team', 'list'], 1, /Name the organization.*"other.test", "roads.test"/],
    [cli, ['serve', '--port', new URL(server.url).port], 1, /address already in use/],
    [commandLine({ dataFolder: mistyped }), ['org', 'list'], 1, /no database in/],
  ] as const) {
    const result = await program.attempt([...args]);
    expect(result).toMatchObject({ code, stderr: expect.stringMatching(/^error: .*\n$/) });
    expect(result.stderr).toMatch(message);
  }
  expect(existsSync(mistyped)).toBe(false);
});

test('serve refuses the data of the demo, and the demo refuses real data', async () => {
  const demo = await startTestServer();
  await claimDatabase(demo.services.database, 'demo');
  expect(await commandLine(demo).attempt(['serve', '--port', '0'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('belongs to the demo'),
  });

  const real = commandLine({ dataFolder: await scratchFolder() });
  await real.run('org', 'add', 'City Roads');
  expect(await real.attempt(['demo', '--port', '0', '--reset'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('real data'),
  });
  expect(await real.json('org', 'list')).toMatchObject([{ name: 'City Roads' }]);
});
