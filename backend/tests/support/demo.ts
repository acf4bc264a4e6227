import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { CLI_BUNDLE } from '../../../scripts/lib/build-backend';
import { clientOf } from './client';

export const DEMO_PASSWORD = 'demo-roads-2027';

interface Surroundings {
  databaseUrl?: string | undefined;
  /** How far ahead the program's clock runs. */
  aheadMs?: number;
}

function launch(args: string[], { databaseUrl = '', aheadMs = 0 }: Surroundings) {
  const clock = `data:text/javascript,const real = Date.now; Date.now = () => real() + ${aheadMs};`;
  const child = spawn(
    process.execPath,
    ['--import', clock, CLI_BUNDLE, 'demo', '--port', '0', ...args],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl, TZ: 'UTC' },
    },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => code as number | null);
  const stop = () => {
    child.kill('SIGTERM');
    return ended;
  };
  onTestFinished(async () => void (await stop()));
  const isReady = new Promise<boolean>((resolve) => {
    child.stdout.on('data', () => output.stdout.includes('Ctrl+C') && resolve(true));
    void ended.then(() => resolve(false));
  });
  return { output, ended, stop, isReady };
}

/** The built `demo` command, ready for use. It stops when the test ends. */
export async function runDemoCommand(args: string[], surroundings: Surroundings = {}) {
  const { output, stop, isReady } = launch(args, surroundings);
  if (!(await isReady)) throw new Error(`The demo did not start: ${output.stderr}`);
  const url = /running at (\S+)/.exec(output.stdout)![1]!;
  const visitor = clientOf(url);
  async function signIn(mailbox: string) {
    const grant = await visitor.call('login', {
      email: `${mailbox}@demo.test`,
      password: DEMO_PASSWORD,
    });
    return { ...clientOf(url, grant.accessToken), grant };
  }
  return { url, output, stop, visitor, signIn };
}

/** The last line of a `demo` command that is expected to fail. */
export async function refusalOfDemo(args: string[], surroundings: Surroundings = {}) {
  const { output, ended, isReady } = launch(args, surroundings);
  if ((await isReady) || (await ended) === 0) throw new Error('The demo was not refused');
  return output.stderr.trim().split('\n').at(-1);
}
