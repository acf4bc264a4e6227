import { problem } from '@road-inspect/domain';
import type { Command } from 'commander';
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

export function addBackupCommands(program: Command): void {
  dataCommand(
    program,
    'backup <file>',
    'write the SQLite database and the media to one tar file, even while serving',
  )
    .hook('preAction', refusePostgres)
    .action((file: string, options: DataOptions) =>
      withServices(options, async () => {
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
    });
}
