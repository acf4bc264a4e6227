import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgresProgram } from './programs';

export interface ScratchPostgres {
  url: string;
  stop(): void;
}

// PostgreSQL refuses to run as root.
function unprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A cluster reached by a Unix socket in its folder and by no port. It is thrown away unless it has a `keptFolder`. */
export function startScratchPostgres(
  settings: string[] = [],
  keptFolder?: string,
): ScratchPostgres {
  const folder = keptFolder ?? mkdtempSync(join(tmpdir(), 'road-inspect-pg-'));
  mkdirSync(folder, { recursive: true });
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (name: 'initdb' | 'pg_ctl', args: string[]): void => {
    execFileSync(findPostgresProgram(name) ?? name, ['-D', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });
  };

  if (!existsSync(join(folder, 'data')))
    run('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
  const options = [
    'listen_addresses=',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];
  run('pg_ctl', [
    '-w',
    '-l',
    join(folder, 'log'),
    '-o',
    options.map((option) => `-c ${option}`).join(' '),
    'start',
  ]);
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`,
    stop() {
      run('pg_ctl', ['-w', '-m', keptFolder ? 'fast' : 'immediate', 'stop']);
      if (!keptFolder) rmSync(folder, { recursive: true, force: true });
    },
  };
}
