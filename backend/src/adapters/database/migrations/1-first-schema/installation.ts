import type { Engine, Queries } from '../../database';
import { primary, required } from '../columns';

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
