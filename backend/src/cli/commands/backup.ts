import { problem } from '@road-inspect/domain';
import type { Command } from 'commander';
import {
  compareMediaWithRecords,
  describeMissingMedia,
} from '../../application/media/media-upkeep';
import type { Services } from '../../application/services';
import { databaseUrl, dataCommand, withServices, type DataOptions } from '../data-command';
import { counted } from '../output';

// Loaded on use, so that the other commands start sooner.
const loadBackup = () => import('../../application/administration/backup');

function refusePostgres(): void {
  if (!databaseUrl()) return;
  throw problem(
    'invalid_input',
    'DATABASE_URL is set. For PostgreSQL, use pg_dump and copy the media folder, as docs/deployment.md shows.',
  );
}

/** Null when every record has its files. */
async function missingMedia(services: Services): Promise<string | null> {
  const { missing } = await compareMediaWithRecords(services);
  return missing.length > 0 ? describeMissingMedia(services, missing) : null;
}

export function addBackupCommands(program: Command): void {
  dataCommand(
    program,
    'backup <file>',
    'write the SQLite database and the media to one tar file, even while serving',
  )
    .option('--allow-missing', 'back up although some photos or other media are gone for good')
    .hook('preAction', refusePostgres)
    .action((file: string, options: DataOptions & { allowMissing?: boolean }) =>
      withServices(options, async (services) => {
        const missing = await missingMedia(services);
        if (missing && !options.allowMissing)
          throw problem(
            'not_found',
            `${missing} No backup was written. Check that the folder is mounted, or give --allow-missing.`,
          );
        if (missing) console.error(`warning: ${missing}`);
        const { backUp } = await loadBackup();
        const mediaCount = await backUp(options.data, file);
        console.log(`Backed up the database and ${counted(mediaCount, 'media file')} to ${file}.`);
      }),
    );

  dataCommand(program, 'restore <file>', 'unpack a backup into an empty data folder')
    .hook('preAction', refusePostgres)
    .action(async (file: string, { data }: DataOptions) => {
      const { restore } = await loadBackup();
      const mediaCount = await restore(file, data);
      console.log(`Restored the database and ${counted(mediaCount, 'media file')} to ${data}.`);
      await withServices({ data }, async (services) => {
        const missing = await missingMedia(services);
        if (missing) console.error(`warning: ${missing}`);
      });
    });
}
