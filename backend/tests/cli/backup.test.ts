import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { backUp, restore } from '../../src/application/administration/backup';
import { SQLITE_FILE_NAME } from '../../src/application/services';
import { clientOf } from '../support/client';
import { commandLine } from '../support/command-line';
import { testJpeg } from '../support/photos';
import { scratchFolder } from '../support/scratch';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';
import { startDepot } from '../support/work-orders';

async function contentsOf(dataFolder: string) {
  const database = new Sqlite(join(dataFolder, SQLITE_FILE_NAME));
  const names = database
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all() as string[];
  const tables = Object.fromEntries(
    names.map((name) => [name, database.prepare(`select * from ${name}`).all()]),
  );
  database.close();
  const media = join(dataFolder, 'media');
  const photos = (await readdir(media, { recursive: true }))
    .filter((name) => name.endsWith('.jpg'))
    .sort();
  return {
    tables,
    photos: await Promise.all(
      photos.map(async (name) => [name, await readFile(join(media, name), 'base64')]),
    ),
  };
}

async function depotWithWork() {
  const depot = await startDepot();
  const photoKeys = [await depot.inspector.upload(await testJpeg())];
  const defect = await depot.inspector.call('createDefect', {
    id: randomUUID(),
    type: 'crack',
    severity: 2,
    ...TOWN_CENTRE,
    photoKeys,
  });
  await depot.issue({ defectId: defect.id });
  return { ...depot, defect };
}

test('a backup of a running server restores to the same tables and files, and phones stay signed in', async () => {
  const { server, inspector, defect } = await depotWithWork();
  const scratch = await scratchFolder();
  const [file, dataFolder] = [join(scratch, 'roads.tar'), join(scratch, 'restored')];

  expect(await commandLine(server).run('backup', file)).toContain('2 media files');
  await commandLine({ dataFolder }).run('restore', file);

  expect(await contentsOf(dataFolder)).toEqual(await contentsOf(server.dataFolder));
  for (const secret of [file, dataFolder, join(dataFolder, SQLITE_FILE_NAME)])
    expect((await stat(secret)).mode & 0o077).toBe(0);
  const { url } = await startTestServer({ dataFolder });
  const { photos } = await clientOf(url, inspector.token).call('getDefect', { id: defect.id });
  expect((await fetch(url + photos[0]!.url)).status).toBe(200);
});

test('neither command overwrites anything, and a cut or newer backup restores nothing', async () => {
  const { server } = await depotWithWork();
  const [scratch, empty] = [await scratchFolder(), await scratchFolder()];
  const [file, cut, newer] = ['roads.tar', 'cut.tar', 'newer.tgz'].map((name) =>
    join(scratch, name),
  ) as [string, string, string];
  await backUp(server.dataFolder, file);

  await expect(backUp(server.dataFolder, file)).rejects.toThrow(/exists already/);
  await expect(restore(file, server.dataFolder)).rejects.toThrow(/holds data already/);
  const whole = await readFile(file);
  for (const length of [0, 512, whole.length - 8192]) {
    await writeFile(cut, whole.subarray(0, length));
    await expect(restore(cut, empty)).rejects.toThrow(/not a whole backup/);
  }
  await server.services.database.write(({ db }) =>
    db.insertInto('migrations').values({ version: 99 }).execute(),
  );
  await backUp(server.dataFolder, newer);
  await expect(restore(newer, empty)).rejects.toThrow(/Upgrade road-inspect/);
  expect(await readdir(empty)).toEqual([]);
  expect(await commandLine(server).attempt(['serve'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Upgrade road-inspect'),
  });
});

test('with its media gone, a backup fails, and a restore and the server say what is missing', async () => {
  const { server, defect } = await depotWithWork();
  await server.stop();
  await rm(join(server.dataFolder, 'media'), { recursive: true });
  const scratch = await scratchFolder();
  const file = join(scratch, 'roads.tar');
  const cli = commandLine(server);
  const missing = expect.stringMatching(new RegExp(`2 files .* missing .*${defect.photoKeys[0]}`));

  expect(await cli.attempt(['backup', file])).toMatchObject({ code: 1, stderr: missing });
  expect(await readdir(scratch)).toEqual([]);

  await cli.run('backup', file, '--allow-missing');
  const restored = commandLine({ dataFolder: join(scratch, 'restored') });
  expect(await restored.attempt(['restore', file])).toMatchObject({ code: 0, stderr: missing });
  const { log } = await restored.serve();
  await expect.poll(() => log).toContainEqual(missing);
});

test('an interrupted backup leaves nothing, and the next one clears up after a killed one', async () => {
  const { server } = await depotWithWork();
  const folder = await scratchFolder();
  const cli = commandLine(server);
  const slowToRead = join(server.dataFolder, 'media', 'large', 'file.glb');
  await mkdir(join(slowToRead, '..'));
  await writeFile(slowToRead, '');
  await truncate(slowToRead, 2 ** 36);
  async function interrupt(signal: NodeJS.Signals) {
    const backup = cli.start('backup', join(folder, 'roads.tgz'));
    await expect
      .poll(() => readdir(folder, { recursive: true }).catch(() => []), { timeout: 30_000 })
      .toContainEqual(expect.stringMatching(/backup$/));
    await backup.kill(signal);
    return readdir(folder);
  }

  expect(await interrupt('SIGINT')).toEqual([]);
  expect(await interrupt('SIGKILL')).toHaveLength(1);
  await rm(slowToRead);
  await cli.run('backup', join(folder, 'roads.tgz'));
  expect(await readdir(folder)).toEqual(['roads.tgz']);
});
