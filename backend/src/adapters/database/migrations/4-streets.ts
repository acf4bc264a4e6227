import { sql } from 'kysely';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required } from './columns';

const OPEN = ['open1', 'open2', 'open3', 'open4', 'open5'];
const BACKLOG = ['count5', 'count4', 'count3', 'count2', 'count1'];
const NO_ROAD = '00000000-0000-0000-0000-000000000000';

/** Grouping is product code, so `groupNewRoads` fills these tables as the database opens. */
export async function addStreets(db: Queries, engine: Engine): Promise<void> {
  const { schema } = db;
  const id = idType(engine);
  await ['lengthM', 'lat', 'lng']
    .reduce(
      (table, column) => table.addColumn(column, 'double precision', required),
      schema.createTable('streets').addColumn('id', id, primary),
    )
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .addColumn('groupKey', 'text', required)
    .addColumn('bounds', 'text', required)
    .addColumn('sections', 'text', required)
    .addColumn('trendFrom', 'bigint', required)
    .execute();
  await schema.createIndex('streetsByOrg').on('streets').columns(['orgId', 'id']).execute();

  const roads = schema.alterTable('roads');
  await roads.addColumn('streetId', id, (column) => column.references('streets.id')).execute();
  await roads.addColumn('ref', 'text').execute();
  await roads.addColumn('retiredAt', 'bigint').execute();
  await roads.addColumn('lastSurveyedAt', 'bigint').execute();
  await schema.createIndex('roadsByStreet').on('roads').columns(['streetId', 'id']).execute();
  await schema
    .createIndex('roadsBySurvey')
    .on('roads')
    .columns(['orgId', 'lastSurveyedAt', 'id'])
    .execute();
  await schema.createIndex('assetsByRoad').on('assets').column('roadId').execute();
  await schema
    .createIndex('orderedDefectsByRoad')
    .on('defects')
    .columns(['roadId', 'openWorkOrderId'])
    .where(sql.ref('openWorkOrderId'), 'is not', null)
    .execute();

  const tallies = {
    streetTallies: { key: [], counts: [...OPEN, 'trendCount', 'trendWear'] },
    streetBacklogTallies: { key: [], counts: BACKLOG },
    sectionTallies: { key: ['section'], counts: OPEN },
    streetHistory: { key: ['period'], counts: ['found', 'repaired'] },
  };
  for (const [name, { key, counts }] of Object.entries(tallies))
    await [...key, ...counts]
      .reduce(
        (table, column) => table.addColumn(column, 'integer', required),
        schema
          .createTable(name)
          .addColumn('orgId', id, required)
          .addColumn('streetId', id, required),
      )
      .addPrimaryKeyConstraint(`${name}Key`, ['orgId', 'streetId', ...(key as [])])
      .$call((table) => (engine === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table))
      .execute();
  await schema
    .createIndex('worstBacklogStreets')
    .on('streetBacklogTallies')
    .columns(['orgId', ...BACKLOG, 'streetId'])
    .execute();
  const counts = sql.raw(BACKLOG.join(', '));
  await sql`insert into street_backlog_tallies (org_id, street_id, ${counts})
    select org_id, road_id, ${counts} from backlog_tallies where road_id = ${NO_ROAD}`.execute(db);
}
