import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PATH_FOLDERS = (process.env.PATH ?? '').split(delimiter);

function find(names: string[], folders: string[]): string | undefined {
  return folders
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    find(['chromium', 'chromium-browser', 'google-chrome'], PATH_FOLDERS) ??
    find(['Google Chrome'], ['/Applications/Google Chrome.app/Contents/MacOS'])
  );
}

export function findPostgresProgram(
  name: 'initdb' | 'pg_ctl' | 'pg_dump' | 'pg_restore',
): string | undefined {
  // Debian keeps the server's programs off the PATH.
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian)
    ? readdirSync(debian).sort((a, b) => Number(b) - Number(a))
    : [];
  return find(
    [name],
    [...versions.map((version) => join(debian, version, 'bin')), ...PATH_FOLDERS],
  );
}
