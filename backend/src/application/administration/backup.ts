import { createWriteStream, existsSync } from 'node:fs';
import { chmod, mkdir, readdir, rename, symlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { problem } from '@road-inspect/domain';
import Sqlite from 'better-sqlite3';
import { create, extract } from 'tar';
import { inScratchFolder } from '../../adapters/scratch-folder';
import { openServices, SQLITE_FILE_NAME } from '../services';

const MEDIA = 'media';

function withSqlite<Result>(file: string, work: (connection: Sqlite.Database) => Result): Result {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Paths from the data folder. A `.part` file is an upload that is still being written. */
async function listMedia(dataFolder: string): Promise<string[]> {
  const names = await readdir(join(dataFolder, MEDIA), { recursive: true });
  return names.filter((name) => /\.(?!part$)\w+$/.test(name)).map((name) => join(MEDIA, name));
}

/** Writes a tar of a SQLite install, which may be running. Returns the number of media files. */
export async function backUp(dataFolder: string, file: string): Promise<number> {
  if (existsSync(file)) throw problem('id_conflict', `${file} exists already. Name a new file.`);
  await mkdir(dirname(file), { recursive: true });
  // Beside the destination, so that the last step is a rename, which happens whole or not at all.
  return inScratchFolder(dirname(file), async (scratch) => {
    // The database first: a file is stored before any record names it, so none can then be missing.
    withSqlite(join(dataFolder, SQLITE_FILE_NAME), (live) =>
      live.prepare('vacuum into ?').run(join(scratch, SQLITE_FILE_NAME)),
    );
    await chmod(join(scratch, SQLITE_FILE_NAME), 0o600);
    const media = await listMedia(dataFolder);
    await symlink(resolve(dataFolder, MEDIA), join(scratch, MEDIA), 'junction');

    const unfinished = join(scratch, 'backup');
    // In the archive it comes last, so that one cut short anywhere lacks a whole database.
    await pipeline(
      create({ cwd: scratch, strict: true, portable: true, gzip: /\.t?gz$/i.test(file) }, [
        ...media,
        SQLITE_FILE_NAME,
      ]),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
    return media.length;
  });
}

async function unpackAndCheck(file: string, folder: string): Promise<void> {
  try {
    await extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      dmode: 0o700,
      filter: (path, entry) =>
        'type' in entry &&
        entry.type === 'File' &&
        (path === SQLITE_FILE_NAME || path.startsWith(`${MEDIA}/`)),
    });
    const verdict = withSqlite(join(folder, SQLITE_FILE_NAME), (copy) =>
      copy.pragma('quick_check', { simple: true }),
    );
    if (verdict !== 'ok') throw new Error('its database is damaged');
  } catch (error) {
    throw problem('invalid_input', `${file} is not a whole backup (${(error as Error).message}).`);
  }
  // Opening it refuses the database of a newer release.
  await (await openServices({ dataFolder: folder })).database.close();
}

/** Never overwrites an install. Returns the number of media files. */
export async function restore(file: string, dataFolder: string): Promise<number> {
  if (!existsSync(file)) throw problem('not_found', `There is no file at ${file}.`);
  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  const isInUse = (await readdir(dataFolder)).some(
    (name) => name.startsWith(SQLITE_FILE_NAME) || name === MEDIA,
  );
  if (isInUse)
    throw problem('id_conflict', `${dataFolder} holds data already. Restore into an empty folder.`);
  return inScratchFolder(dataFolder, async (scratch) => {
    await unpackAndCheck(file, scratch);
    for (const name of [MEDIA, SQLITE_FILE_NAME])
      await rename(join(scratch, name), join(dataFolder, name));
    return (await listMedia(dataFolder)).length;
  });
}
