import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { CLI_BUNDLE } from './build-backend';

const execute = promisify(execFile);

export interface Store {
  dataFolder: string;
  databaseUrl: string | undefined;
  /** Another release's command, in place of the one built here. */
  program?: string | undefined;
}

export interface Server {
  url: string;
  residentMegabytes(): Promise<number>;
  stop(): Promise<unknown>;
}

function invocation(
  { dataFolder, databaseUrl = '', program = CLI_BUNDLE }: Store,
  args: string[],
): [string[], { env: NodeJS.ProcessEnv }] {
  return [
    [program, ...args, '--data', dataFolder],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  ];
}

/** Runs the built `road-inspect` command to its end, and gives what it prints with `--json`. */
export async function runCommand<Result>(store: Store, ...args: string[]): Promise<Result> {
  const { stdout } = await execute(process.execPath, ...invocation(store, [...args, '--json']));
  return JSON.parse(stdout) as Result;
}

/** Starts `demo` or `serve` as a process of its own, on a free loopback port. */
export async function startServer(store: Store, ...args: string[]): Promise<Server> {
  const [command, options] = invocation(store, [...args, '--port', '0']);
  const child = spawn(process.execPath, command, {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = (): void => void child.kill();
  process.prependOnceListener('exit', kill);
  const ended = once(child, 'exit').then(() => process.off('exit', kill));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(`"road-inspect ${args[0]}" did not start`)));
  });
  return {
    url,
    residentMegabytes: async () =>
      (Number((await execute('ps', ['-o', 'rss=', '-p', String(child.pid)])).stdout) * 1024) / 1e6,
    stop() {
      kill();
      return ended;
    },
  };
}
