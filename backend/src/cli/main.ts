#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../package.json';
import { messageOf } from '../import/faults';
import { addBackupCommands } from './commands/backup';
import { addDemoCommand } from './commands/demo';
import { addExportCommand } from './commands/export';
import { addFleetCommands } from './commands/fleet';
import { addImportCommand } from './commands/import';
import { addKeyCommands } from './commands/key';
import { addOrgCommands } from './commands/org';
import { addServeCommand } from './commands/serve';
import { addTeamCommands } from './commands/team';
import { addUserCommands } from './commands/user';
import { oneLine } from './output';

const EXIT_FAILED = 1;
const EXIT_MISUSED = 2;

const program = new Command('road-inspect')
  .description('The Road Inspect server and its administration')
  .version(version)
  .configureOutput({ outputError: (text) => console.error(oneLine(text).trim()) })
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_MISUSED))
  .addHelpText(
    'after',
    `
To start a server of your own:
  road-inspect org add "City Roads" --time-zone Europe/Athens
  road-inspect user add inspector@example.org --role inspector
  road-inspect import roads roads.geojson
  road-inspect serve

Data is kept in the --data folder. With DATABASE_URL set, the database is PostgreSQL.`,
  );

addDemoCommand(program);
addServeCommand(program);
addOrgCommands(program);
addTeamCommands(program);
addUserCommands(program);
addFleetCommands(program);
addKeyCommands(program);
addImportCommand(program);
addExportCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // A reader such as `head` may close the pipe early, which is no failure.
  if ((error as NodeJS.ErrnoException).code !== 'EPIPE') {
    // A refused connection to a host with two addresses is an AggregateError with no message.
    console.error(
      `error: ${oneLine(messageOf(error instanceof AggregateError ? error.errors[0] : error))}`,
    );
    process.exitCode = EXIT_FAILED;
  }
}
