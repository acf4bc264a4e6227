// Proves that the tarball installs outside the checkout and runs the demo there. With --git, so does
// a git URL, which gives the last commit and takes minutes, since it installs and builds everything again.
import { strict as assert } from 'node:assert';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { name, version } from '../../package.json';
import { ROOT } from '../lib/run';

/** Generous, since CI runs this at low priority beside the tests. */
const DEMO_PATIENCE_MS = 1_200_000;
const scratch = mkdtempSync(join(tmpdir(), 'road-inspect-package-'));
const env = {
  ...process.env,
  DATABASE_URL: '',
  // Where better-sqlite3 has to be compiled, optimizing it would take over a minute on each install.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
  JOBS: 'max',
};

function npm(cwd: string, ...args: string[]): void {
  execFileSync(
    'npm',
    [...args, '--prefer-offline', '--no-audit', '--no-fund', '--loglevel=error'],
    { cwd, env, stdio: 'inherit' },
  );
}

async function fetchWhole(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  assert.equal(response.status, 200, `${url} answered ${response.status}`);
  return response;
}

async function useAsAVisitor(url: string): Promise<void> {
  const page = await (await fetchWhole(`${url}/`)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert.ok(script, 'The page loads no script');
  assert.match(await (await fetchWhole(url + script)).text(), /auth\/login/);

  const signIn = await fetchWhole(`${url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'inspector@demo.test', password: 'demo-roads-2027' }),
  });
  const { accessToken } = (await signIn.json()) as { accessToken: string };
  const findings = await fetchWhole(`${url}/api/defects?source=ai&limit=1`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const { items } = (await findings.json()) as { items: { photos: { url: string }[] }[] };
  await (await fetchWhole(url + items[0]?.photos[0]?.url)).arrayBuffer();
}

async function runDemo(command: string, cwd: string): Promise<void> {
  const demo = spawn(command, ['demo', '--port', '0', '--defects', '50'], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: DEMO_PATIENCE_MS,
  });
  const exited = once(demo, 'exit');
  try {
    for await (const line of createInterface(demo.stdout)) {
      const url = /running at (\S+)/.exec(line)?.[1];
      if (url) return await useAsAVisitor(url);
    }
    assert.fail('The demo ended before it was ready');
  } finally {
    demo.kill();
    await exited;
  }
}

try {
  npm(ROOT, 'pack', '--pack-destination', scratch);
  const prefix = join(scratch, 'global');
  // `light-my-request` is pinned in package.json for this: later releases need Node 22.
  npm(
    scratch,
    'install',
    '--engine-strict',
    '--global',
    '--prefix',
    prefix,
    `./${name}-${version}.tgz`,
  );
  await runDemo(join(prefix, 'bin', name), scratch);
  console.log('The tarball installs and runs the demo.');

  if (process.argv.includes('--git')) {
    const project = join(scratch, 'project');
    mkdirSync(project);
    writeFileSync(join(project, 'package.json'), '{}');
    npm(project, 'install', `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`);
    await runDemo(join(project, 'node_modules/.bin', name), project);
    console.log('The git URL installs and runs the demo.');
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
