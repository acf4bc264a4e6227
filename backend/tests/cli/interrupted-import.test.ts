import { expect, test } from 'vitest';
import { commandLine } from '../support/command-line';
import { fileWith, manyReports } from '../support/import-files';
import { startTestServer } from '../support/test-server';

/** Starts an import of many steps, and returns when a tenth of it is stored. */
async function importUnderWay() {
  const server = await startTestServer();
  const org = await server.organization();
  const cli = commandLine(server);
  const importing = cli.start('import', 'defects', await fileWith(manyReports(100_000)));
  let progress = '';
  importing.child.stderr.on('data', (chunk) => (progress += chunk));
  await expect.poll(() => progress, { timeout: 90_000 }).toContain('Written');
  const stored = async () => (await org.engineer.call('listDefects')).total;
  return { server, org, cli, importing, stored };
}

test('a server takes writes during an import, and undoes it when it is killed', async () => {
  const { org, importing, stored } = await importUnderWay();
  await org.inspector.call('updateAccount', { language: 'el' });
  expect(await stored()).toBeGreaterThan(0);

  expect(await importing.kill('SIGKILL')).toBeNull();

  await expect.poll(stored, { timeout: 90_000 }).toBe(0);
});

test('with no server running, the next command undoes a killed import', async () => {
  const { server, cli, importing } = await importUnderWay();
  await server.stop();
  expect(await importing.kill('SIGKILL')).toBeNull();

  expect(JSON.parse(await cli.run('export', 'defects')).features).toEqual([]);
});

test('Ctrl-C undoes an import before the command ends', async () => {
  const { importing, stored } = await importUnderWay();
  expect(await importing.kill('SIGINT')).toBe(1);
  expect(await stored()).toBe(0);
});
