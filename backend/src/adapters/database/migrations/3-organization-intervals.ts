import type { Queries } from '../database';

export async function addOrganizationIntervals({ schema }: Queries): Promise<void> {
  await schema
    .alterTable('organizations')
    .addColumn('intervals', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
}
