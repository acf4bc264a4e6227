import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { CLI_BUNDLE } from '../../../scripts/lib/build-backend';

export interface Install {
  dataFolder: string;
  databaseUrl?: string;
}

/** The built `road-inspect`, run on one install. */
export function commandLine({ dataFolder, databaseUrl = '' }: Install) {
  function start(...args: string[]) {
    const child = spawn(process.execPath, [CLI_BUNDLE, ...args, '--data', dataFolder], {
      env: { ...process.env, DATABASE_URL: databaseUrl, LOG_LEVEL: 'info' },
    });
    const exitCode = once(child, 'exit').then(([code]) => code as number | null);
    const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), exitCode);
    onTestFinished(async () => void (await kill()));
    return { child, exitCode, kill };
  }

  async function attempt(args: string[], input = '') {
    const { child, exitCode } = start(...args);
    child.stdin.end(input);
    const [stdout, stderr, code] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      exitCode,
    ]);
    return { stdout, stderr, code };
  }

  /** Runs a command that must succeed, and gives its standard output. */
  async function run(...args: string[]) {
    const { stdout, stderr, code } = await attempt(args);
    expect(code, stderr).toBe(0);
    return stdout;
  }

  async function serve(...args: string[]) {
    const { child, exitCode, kill } = start('serve', ...args, '--port', '0');
    child.stderr.pipe(process.stderr, { end: false });
    const log: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
      void exitCode.then(() => reject(new Error('The server ended before it listened')));
      createInterface(child.stdout).on('line', (line) => {
        log.push(line);
        const address = /listening at (http:\/\/127\.0\.0\.1:\d+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    });
    return { url, log, kill };
  }

  return {
    start,
    attempt,
    run,
    serve,
    json: async (...args: string[]) => JSON.parse(await run(...args, '--json')),
  };
}
