import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { CLI_BUNDLE } from '../../../scripts/lib/build-backend';
import { commandLine } from '../support/command-line';
import { scratchFolder } from '../support/scratch';
import { PASSWORD, startTestServer } from '../support/test-server';

test.runIf(existsSync('/dev/full'))('a log on a full disk stops no request', async () => {
  const setup = await startTestServer();
  await setup.stop();
  const args = ['serve', '--data', setup.dataFolder, '--port', new URL(setup.url).port];
  const server = spawn(process.execPath, [CLI_BUNDLE, ...args], {
    stdio: ['ignore', openSync('/dev/full', 'w'), 'inherit'],
    env: { ...process.env, DATABASE_URL: '', LOG_LEVEL: 'info' },
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  const health = () => setup.visitor.call('health').catch(() => null);

  await expect.poll(health, { timeout: 30_000 }).toEqual({ ok: true });
  for (let request = 0; request < 20; request += 1) expect(await health()).toEqual({ ok: true });
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('with the database full, a write says so and the health check fails until there is room', async () => {
  const server = await startTestServer();
  const { inspector } = await server.organization();
  const limitPages = (pages: number) =>
    server.services.database.write(({ db }) =>
      sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db),
    );
  const signIn = () => server.visitor.call('login', { email: inspector.email, password: PASSWORD });
  await limitPages(1);

  await expect(async () => {
    for (let tries = 0; tries < 500; tries += 1) await signIn();
  }).rejects.toMatchObject({ status: 503, code: 'disk_full' });
  await expect(server.visitor.call('health')).rejects.toMatchObject({
    status: 503,
    code: 'disk_full',
  });

  await limitPages(1e9);
  server.clock.offsetMs = 31_000;
  expect(await server.visitor.call('health')).toEqual({ ok: true });
});

test('on SIGTERM the server answers the request under way, and exits despite a stalled upload', async () => {
  const server = await commandLine({ dataFolder: await scratchFolder() }).serve();
  async function beginRequest(path: string) {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    socket.write(
      `POST ${path} HTTP/1.1\r\nHost: roads\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n{`,
    );
    await expect.poll(() => server.log.join()).toContain(path);
    return socket;
  }
  const [slow] = [await beginRequest('/api/auth/login'), await beginRequest('/api/auth/refresh')];

  const exitCode = server.kill('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${server.url}/api/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  slow.write('}');

  expect(String(await once(slow, 'data'))).toContain('invalid_input');
  expect(await exitCode).toBe(0);
});

test('a proxy on loopback is believed by default, so one address cannot lock an account for all', async () => {
  const setup = await startTestServer();
  const { inspector } = await setup.organization();
  await setup.stop();
  const cli = commandLine(setup);
  const signIn = async (url: string, from: string, password: string) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': from };
    const body = JSON.stringify({ email: inspector.email, password });
    return (await fetch(`${url}/api/auth/login`, { method: 'POST', headers, body })).status;
  };

  const { url } = await cli.serve();
  for (let guess = 0; guess < 5; guess += 1) await signIn(url, '192.0.2.1', 'wrong-password');
  expect(await signIn(url, '192.0.2.1', PASSWORD)).toBe(429);
  expect(await signIn(url, '192.0.2.2', PASSWORD)).toBe(200);
  expect(await signIn((await cli.serve('--trust-proxy', 'none')).url, '192.0.2.1', PASSWORD)).toBe(
    200,
  );

  for (const value of ['true', '1', 'proxy.example.org', '10.0.0.1,'])
    expect(await cli.attempt(['serve', '--trust-proxy', value])).toMatchObject({
      code: 2,
      stderr: expect.stringContaining('Give addresses or ranges'),
    });
});
