import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { findPostgresProgram } from '../../../scripts/lib/programs';
import { clientOf } from '../support/client';
import { commandLine } from '../support/command-line';
import { testJpeg } from '../support/photos';
import { scratchDatabaseUrl, scratchFolder } from '../support/scratch';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

const report = (key: string) => ({
  id: randomUUID(),
  type: 'crack' as const,
  severity: 2,
  ...TOWN_CENTRE,
  photoKeys: [key],
});

test("a decision on one instance reaches the other's socket, and a killed instance's clients carry on", async () => {
  const setup = await startTestServer();
  const { inspector, engineer, seedDefects } = await setup.organization();
  const [first, second] = await seedDefects({}, { lat: 40.64 });
  await setup.stop();
  const cli = commandLine(setup);
  const [doomed, survivor] = await Promise.all([cli.serve(), cli.serve()]);
  const phone = clientOf(doomed.url, inspector.token);
  const { socket } = await phone.listen();
  const colleague = await clientOf(survivor.url, engineer.token).listen();
  const decided = (id: string | undefined, status: string) =>
    expect.objectContaining({ record: expect.objectContaining({ id, status }) });

  await phone.call('validateDefect', { id: first! });
  await expect.poll(() => colleague.events).toContainEqual(decided(first, 'validated'));
  const unfinished = report(await phone.upload(await testJpeg()));

  await doomed.kill();
  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);

  const { accessToken } = await clientOf(survivor.url).call('refresh', {
    refreshToken: inspector.grant.refreshToken,
  });
  const movedPhone = clientOf(survivor.url, accessToken);
  const { events } = await movedPhone.listen();
  const { photos } = await movedPhone.call('createDefect', unfinished);
  expect((await fetch(survivor.url + photos[0]!.url)).status).toBe(200);
  await clientOf(survivor.url, engineer.token).call('rejectDefect', {
    id: second!,
    reason: 'Shadow',
  });
  await expect.poll(() => events).toContainEqual(decided(second, 'rejected'));
});

test('pg_dump and a copy of the media restore an install, as the deployment page says', async () => {
  const original = await startTestServer();
  const { inspector } = await original.organization();
  const { id } = await inspector.call(
    'createDefect',
    report(await inspector.upload(await testJpeg())),
  );
  const [dataFolder, databaseUrl] = [await scratchFolder(), (await scratchDatabaseUrl())!];
  const dump = join(await scratchFolder(), 'roads.dump');

  expect(await commandLine(original).attempt(['backup', dump])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
  execFileSync(findPostgresProgram('pg_dump')!, [
    '--format=custom',
    `--file=${dump}`,
    original.databaseUrl!,
  ]);
  await cp(join(original.dataFolder, 'media'), join(dataFolder, 'media'), { recursive: true });
  execFileSync(findPostgresProgram('pg_restore')!, [
    '--no-owner',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dump,
  ]);

  const { url } = await startTestServer({ dataFolder, databaseUrl });
  const { photos } = await clientOf(url, inspector.token).call('getDefect', { id });
  expect((await fetch(url + photos[0]!.url)).status).toBe(200);
});
