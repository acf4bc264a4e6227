import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = join(ROOT, 'frontend');

export interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Sends the program's output to standard error, which keeps standard output for results. */
  asProgress?: boolean;
}

export function packageFile(name: string, file: string): string {
  return join(
    createRequire(join(FRONTEND, 'package.json')).resolve(`${name}/package.json`),
    '..',
    file,
  );
}

/** Runs a Node program and gives its exit code. Signals pass on to it, so that it shuts down cleanly. */
export function runNode(
  args: string[],
  { cwd = ROOT, env, asProgress }: RunOptions = {},
): Promise<number> {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: asProgress ? ['ignore', 2, 2] : 'inherit',
  });
  const passOn = (signal: NodeJS.Signals): void => void child.kill(signal);
  process.on('SIGINT', passOn).on('SIGTERM', passOn);
  return new Promise((resolve, reject) => {
    child.once('error', reject).once('exit', (code) => {
      process.off('SIGINT', passOn).off('SIGTERM', passOn);
      resolve(code ?? 1);
    });
  });
}
