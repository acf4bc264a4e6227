import type { Generated } from 'kysely';
import type { Engine, Queries } from '../database';
import { primary, required } from './columns';

export interface InstallationTables {
  migrations: { version: number };
  settings: { name: string; value: string };
  changeLog: { id: Generated<number>; changes: string };
}

export async function createInstallationTables({ schema }: Queries, engine: Engine): Promise<void> {
  await schema
    .createTable('settings')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  if (engine === 'sqlite') {
    await schema
      .createTable('changeLog')
      .addColumn('id', 'integer', primary)
      .addColumn('changes', 'text', required)
      .execute();
  }
}
