import { searchWordsOf } from '@road-inspect/domain';
import { sql, type ColumnDataType } from 'kysely';
import { batchesOf } from '../batches';
import type { Engine, Queries } from '../database';
import { insertMany } from '../insert-many';
import { idType, primary, required } from './columns';

async function addColumns(db: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  const columns: Record<string, Record<string, ColumnDataType>> = {
    defects: {
      number: 'integer',
      reference: 'text',
      searchWords: 'text',
      worsenedTo: 'integer',
      ratedAt: 'bigint',
      reportedAt: 'bigint',
      withdrawn: 'text',
      withdrawnBy: id,
      withdrawnAt: 'bigint',
      duplicateOf: id,
    },
    defectHistory: { id, requestHash: 'text', details: 'text', photos: 'text' },
    sightings: { source: 'text', seenBy: id, copiedFrom: id },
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

/** A new severity changes the counts, which takes the product's code: `rateUnderratedDefects` empties this table. */
async function listUnderratedDefects(db: Queries, engine: Engine): Promise<void> {
  await db.schema
    .createTable('underratedDefects')
    .addColumn('id', idType(engine), primary)
    .execute();
  await sql`insert into underrated_defects select id from defects
    where status in ('pending', 'validated') and sighting_count > 1 and exists (
      select 1 from sightings where defect_id = defects.id and sightings.severity > defects.severity)`.execute(
    db,
  );
}

/** It uses the product's `searchWordsOf`, since stored words must agree with how searches split theirs. */
async function indexNotes(db: Queries, engine: Engine): Promise<void> {
  const word = sql.raw(engine === 'postgres' ? 'text collate "C"' : 'text');
  await sql`create table defect_words (org_id ${sql.raw(idType(engine))} not null, word ${word} not null,
    number integer not null, primary key (org_id, word, number))
    ${sql.raw(engine === 'sqlite' ? 'without rowid' : '')}`.execute(db);
  const noted = await db
    .selectFrom('defects')
    .select(['orgId', 'number', 'note'])
    .where('note', '<>', '')
    .execute();
  for (const batch of batchesOf(noted)) {
    const rows = batch.map((row) => ({ ...row, searchWords: searchWordsOf(row) }));
    const values = rows.map(
      ({ orgId, number, searchWords }) =>
        sql`(cast(${orgId} as ${sql.raw(idType(engine))}), cast(${number} as integer), ${searchWords})`,
    );
    await sql`update defects set search_words = given.column3 from (values ${sql.join(values)}) as given
      where org_id = given.column1 and number = given.column2`.execute(db);
    await insertMany(
      db,
      'defectWords',
      rows.flatMap(({ orgId, number, searchWords }) =>
        (searchWords?.match(/\S+/g) ?? []).map((word) => ({ orgId, word, number })),
      ),
    );
  }
}

async function indexNewFilters(db: Queries): Promise<void> {
  const byTime = 'org_id, facet, last_seen_at, id, lat, lng';
  for (const statement of [
    'drop index defects_by_facet_and_time',
    `create index defects_by_facet_and_time on defects (${byTime}, first_seen_at)`,
    `create index defects_worsened on defects (${byTime}, worsened_to) where worsened_to is not null`,
    'create index defects_open_by_age on defects (org_id, facet, first_seen_at, last_seen_at, id, lat, lng) where facet < 2048',
    'create index defects_with_words on defects (org_id, last_seen_at, id, facet, search_words) where search_words is not null',
    'create index defects_to_search on defects (org_id, last_seen_at, id, facet, road_id, search_words)',
  ])
    await sql.raw(statement).execute(db);
}

export async function addDefectUpdates(db: Queries, engine: Engine): Promise<void> {
  await addColumns(db, engine);
  await numberDefects(db, engine);
  await listUnderratedDefects(db, engine);
  await indexNotes(db, engine);
  await indexNewFilters(db);
  await sql`create unique index defect_updates_by_id on defect_history (id) where id is not null`.execute(
    db,
  );
  await sql`create index defects_by_kept on defects (duplicate_of) where duplicate_of is not null`.execute(
    db,
  );
  // An earlier sighting may have moved `first_seen_at` since.
  await sql`update defects set reported_at = (select min(at) from defect_history
      where defect_id = defects.id and action = 'reported')
    where source = 'manual' and sighting_count > 1`.execute(db);
}
