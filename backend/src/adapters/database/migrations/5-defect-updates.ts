import { sql, type ColumnDataType } from 'kysely';
import type { Engine, Queries } from '../database';
import { idType, primary, required } from './columns';

async function addColumns(db: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  const columns: Record<string, Record<string, ColumnDataType>> = {
    defects: {
      number: 'integer',
      reference: 'text',
      worsenedTo: 'integer',
      ratedAt: 'bigint',
      reportedAt: 'bigint',
      withdrawn: 'text',
      withdrawnBy: id,
      withdrawnAt: 'bigint',
      duplicateOf: id,
    },
  };
  for (const [table, added] of Object.entries(columns))
    for (const [name, type] of Object.entries(added))
      await db.schema.alterTable(table).addColumn(name, type).execute();
}

/** In the order in which they were first seen. */
async function numberDefects(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable('defectCounters')
    .addColumn('orgId', idType(engine), primary)
    .addColumn('lastNumber', 'integer', required)
    .execute();
  await sql`update defects set number = ranked.number from (
      select id, row_number() over (partition by org_id order by first_seen_at, id) as number from defects
    ) as ranked where ranked.id = defects.id`.execute(db);
  await sql`create unique index defects_by_number on defects (org_id, number)`.execute(db);
  await sql`insert into defect_counters select org_id, max(number) from defects group by org_id`.execute(
    db,
  );
}

export async function addDefectUpdates(db: Queries, engine: Engine): Promise<void> {
  await addColumns(db, engine);
  await numberDefects(db, engine);
}
