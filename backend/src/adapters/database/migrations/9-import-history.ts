import { sql } from 'kysely';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required } from './columns';

/** An import that was killed before the upgrade must still be taken back. It named roads and assets by external id. */
async function carryOverBatches(db: Queries): Promise<void> {
  const { rows } = await sql<{
    id: string;
    orgId: string;
    kind: string;
    number: number;
    keys: string;
  }>`
    select id, org_id, kind, number, keys from import_batches join imports on id = import_id`.execute(
    db,
  );
  for (const { id, orgId, kind, number, keys } of rows) {
    let added = JSON.parse(keys) as string[];
    if (kind !== 'defects') {
      const found = await sql<{ id: string }>`select id from ${sql.table(kind)}
        where org_id = ${orgId} and external_id in (${sql.join(added)})`.execute(db);
      added = found.rows.map((row) => row.id);
    }
    await sql`insert into new_import_batches values (${id}, ${number}, ${JSON.stringify(added)}, '[]', 0)`.execute(
      db,
    );
  }
}

export async function addImportHistory(db: Queries, engine: Engine): Promise<void> {
  const { schema } = db;
  const id = idType(engine);
  // A batch now outlives its running import, and SQLite cannot drop a foreign key.
  await schema
    .createTable('newImportBatches')
    .addColumn('importId', id, required)
    .addColumn('number', 'integer', required)
    .addColumn('keys', 'text', required)
    .addColumn('former', 'text', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('importBatchesInOrder', ['importId', 'number'])
    .execute();
  await schema
    .createTable('finishedImports')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('kind', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('finishedAt', 'bigint', required)
    .execute();
  await schema.alterTable('assets').addColumn('importId', id).execute();
  await carryOverBatches(db);
  await schema.dropTable('importBatches').execute();
  await schema.alterTable('newImportBatches').renameTo('importBatches').execute();
}
