import { sql } from 'kysely';
import type { Engine, Queries } from '../database';

const FOREIGN_KEYS = {
  org_id: 'organizations',
  road_id: 'roads',
  failed_repair_of: 'defects',
  decided_by: 'users',
  reported_by: 'users',
  scan_id: 'scans',
  open_work_order_id: 'work_orders',
};

const CONSTRAINTS = Object.entries(FOREIGN_KEYS).map(
  ([column, table]) =>
    `constraint defects_${column}_fkey foreign key (${column}) references ${table} (id)`,
);

/** Undoing an import deletes roads and defects. If that was cut short, some defects still name them. */
async function clearDanglingIds(db: Queries): Promise<void> {
  await sql`update defects set failed_repair_of = null where failed_repair_of is not null
    and not exists (select 1 from defects as repair where repair.id = defects.failed_repair_of)`.execute(
    db,
  );
  const { numAffectedRows } = await sql`update defects set road_id = null
    where road_id not in (select id from roads) and road_id is not null`.execute(db);
  if (!numAffectedRows) return;
  const counts = [5, 4, 3, 2, 1].map((level) => `count(*) filter (where severity = ${level})`);
  await sql`delete from road_tallies where road_id not in (select id from roads)`.execute(db);
  await sql`delete from backlog_tallies`.execute(db);
  await sql`insert into backlog_tallies (org_id, road_id, count5, count4, count3, count2, count1)
    select org_id, coalesce(road_id, '00000000-0000-0000-0000-000000000000'), ${sql.raw(counts.join())}
    from defects where status = 'validated' and open_work_order_id is null group by 1, 2`.execute(
    db,
  );
}

/** SQLite cannot add a constraint, so the table is copied: sqlite.org/lang_altertable.html#otheralter. */
async function rebuildOnSqlite(db: Queries): Promise<void> {
  const { rows } = await sql<{ type: string; sql: string }>`select type, sql from sqlite_master
    where tbl_name = 'defects' and sql is not null`.execute(db);
  const definitions = (type: string): string[] =>
    rows.filter((row) => row.type === type).map((row) => row.sql);
  const statements = [
    ...definitions('table').map((table) =>
      table.replace('"defects"', '"new_defects"').replace(/\)$/, `, ${CONSTRAINTS.join(', ')})`),
    ),
    'insert into new_defects select * from defects',
    'drop table defects',
    'alter table new_defects rename to defects',
    ...definitions('index'),
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}

export async function addDefectForeignKeys(db: Queries, engine: Engine): Promise<void> {
  await clearDanglingIds(db);
  if (engine === 'sqlite') await rebuildOnSqlite(db);
  else await sql.raw(`alter table defects add ${CONSTRAINTS.join(', add ')}`).execute(db);
  // Deleting a defect must look for those that name it.
  await sql`create index defects_by_failed_repair on defects (failed_repair_of)
    where failed_repair_of is not null`.execute(db);
}
