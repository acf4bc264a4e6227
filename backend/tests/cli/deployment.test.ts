import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { ROOT } from '../../../scripts/lib/run';
import { clientOf } from '../support/client';
import { commandLine } from '../support/command-line';
import { fileWith, MAIN_STREET } from '../support/import-files';
import { scratchFolder } from '../support/scratch';

/** The arguments of each command under the page's "First start". */
async function documentedCommands() {
  const page = await readFile(join(ROOT, 'docs/deployment.md'), 'utf8');
  const block = /## First start[^]*?```sh\n([^]*?)```/.exec(page)![1]!;
  const lines = parse(block, { delimiter: ' ', relax_column_count: true });
  return lines.filter(([program]) => program === 'road-inspect').map((words) => words.slice(1));
}

test("the deployment page leads from an empty folder to an inspector signed in on the organization's own roads", async () => {
  const cli = commandLine({ dataFolder: join(await scratchFolder(), 'data') });
  const roads = await fileWith(MAIN_STREET, 'roads.geojson');
  const commands = await documentedCommands();
  const [last, ...serveFlags] = commands.pop()!;
  let printed = '';
  for (const args of commands)
    printed += await cli.run(...args.map((word) => (word === 'roads.geojson' ? roads : word)));
  expect(last).toBe('serve');
  const server = await cli.serve(...serveFlags);

  const [, email = '', password = ''] =
    /Added (\S+) .* as inspector.\nPassword, shown only now: (\S+)/.exec(printed)!;
  const grant = await clientOf(server.url).call('login', { email, password });
  const { items } = await clientOf(server.url, grant.accessToken).call('listRoads', {
    q: 'εγνατια',
  });
  expect(grant).toMatchObject({
    user: { role: 'inspector' },
    organization: { simulated: false, timeZone: 'Europe/Athens' },
  });
  expect(items).toMatchObject([{ name: 'Οδός Εγνατία', roadClass: 'primary' }]);

  const health = await fetch(`${server.url}/api/health`, {
    headers: { 'x-forwarded-for': '192.0.2.7' },
  });
  expect(await health.text()).not.toContain('demo.test');
  expect(health.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(health.headers.get('x-content-type-options')).toBe('nosniff');
  await expect
    .poll(() => server.log.map((line) => JSON.parse(line).req?.remoteAddress))
    .toContain('192.0.2.7');

  await clientOf(server.url, grant.accessToken).listen();
  expect(await server.kill('SIGTERM')).toBe(0);
  for (const secret of [password, grant.accessToken, grant.refreshToken])
    expect(server.log.join()).not.toContain(secret);
});
