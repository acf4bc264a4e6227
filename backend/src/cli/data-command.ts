import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { problem } from '@road-inspect/domain';
import { Option, type Command } from 'commander';
import {
  findOrganization,
  type OrganizationRow,
} from '../application/administration/organizations';
import { markDatabase } from '../application/purpose';
import { openServices, SQLITE_FILE_NAME, type Services } from '../application/services';
import { undoAbandonedImports } from '../import/journal';

export interface DataOptions {
  data: string;
  json?: boolean;
}

export interface OrgOptions extends DataOptions {
  org?: string;
}

/** In the environment only, since it may hold a password. */
export function databaseUrl(): string | undefined {
  return process.env.DATABASE_URL || undefined;
}

export function dataCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .addOption(
      new Option('--data <dir>', 'the data folder').env('ROAD_INSPECT_DATA').default('data'),
    );
}

export function orgCommand(parent: Command, usage: string, description: string): Command {
  return dataCommand(parent, usage, description).option(
    '--org <name>',
    'the organization; needed once there are several',
  );
}

export function jsonOption(): Option {
  return new Option('--json', 'print the result as JSON');
}

/** Opens the install for one command. Unless it `mayCreate`, a mistyped folder is refused, not made. */
export async function withServices(
  { data }: DataOptions,
  work: (services: Services) => Promise<void>,
  { mayCreate = false } = {},
): Promise<void> {
  if (!mayCreate && !databaseUrl() && !existsSync(join(data, SQLITE_FILE_NAME))) {
    throw problem(
      'not_found',
      `There is no database in ${resolve(data)}. Give --data DIR, or start one with "road-inspect org add NAME".`,
    );
  }
  const services = await openServices({ dataFolder: data, databaseUrl: databaseUrl() });
  try {
    await markDatabase(services.database, 'real');
    await undoAbandonedImports(services);
    await work(services);
  } finally {
    await services.database.close();
  }
}

export function withOrganization(
  options: OrgOptions,
  work: (services: Services, organization: OrganizationRow) => Promise<void>,
): Promise<void> {
  return withServices(options, async (services) =>
    work(services, await findOrganization(services, options.org)),
  );
}
