import {
  DEFAULT_PAGE_ROWS,
  idSchema,
  severitySchema,
  type BacklogDefect,
  type BacklogGroup,
  type BacklogQuery,
  type BacklogTotals,
  type OutputOf,
  type Page,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { isOneOf } from '../../adapters/database/one-of';
import { AWAITS_WORK_ORDER, BACKLOG_COUNTS, NO_ROAD } from '../../adapters/database/tables/counts';
import type { Tables } from '../../adapters/database/tables/index';
import { cutPage, decodeCursor } from '../cursor';
import { loadDefects } from '../defects/defect-records';
import { loadRoadIndex } from '../network/road-index';
import { loadRoads } from '../network/road-records';
import type { Services } from '../services';
import { loadStreetIndex } from '../streets/street-index';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const TALLIES = {
  road: { table: 'backlogTallies', key: 'roadId' },
  street: { table: 'streetBacklogTallies', key: 'streetId' },
} as const;
const groupPositionSchema = z.tuple([
  z.int32(),
  z.int32(),
  z.int32(),
  z.int32(),
  z.int32(),
  idSchema,
]);
const defectPositionSchema = z.tuple([severitySchema, idSchema]);

function backlogOf(
  { database }: Services,
  orgId: string,
): SelectQueryBuilder<Tables, 'defects', object> {
  return database.read
    .selectFrom('defects')
    .where('defects.orgId', '=', orgId)
    .where(AWAITS_WORK_ORDER);
}

export async function totalBacklog({ database }: Services, orgId: string): Promise<BacklogTotals> {
  const roads = database.read
    .selectFrom('backlogTallies')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId);
  return database.read
    .selectFrom('streetBacklogTallies')
    .select(({ fn }) => [
      roads.$asScalar().as('roadCount'),
      fn.countAll<number>().as('streetCount'),
      sql<number>`coalesce(sum(count1 + count2 + count3 + count4 + count5), 0)`.as('defectCount'),
      sql<number>`coalesce(sum(count4 + count5), 0)`.as('severeCount'),
    ])
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
}

type Scanned = Pick<BacklogGroup, 'scannedCount' | 'scannedVolumeL'>;

async function scannedByRoad(
  services: Services,
  orgId: string,
  roadIds: string[],
): Promise<Map<string, Scanned>> {
  const scanned = backlogOf(services, orgId)
    .innerJoin('scans', 'scans.id', 'defects.scanId')
    .select(({ fn }) => [
      'roadId',
      fn.countAll<number>().as('scannedCount'),
      fn.sum<number>('volumeL').as('scannedVolumeL'),
    ])
    // As a range, since for "is not null" SQLite reads every defect of the road instead of the index.
    .where('scanId', '>', LOWEST_ID)
    .groupBy('roadId');
  const onRoads = await scanned.where(isOneOf(services.database.read, 'roadId', roadIds)).execute();
  const offRoads = roadIds.includes(NO_ROAD)
    ? await scanned.where('roadId', 'is', null).execute()
    : [];
  return new Map([...onRoads, ...offRoads].map((row) => [row.roadId ?? NO_ROAD, row]));
}

interface Grouping {
  by: keyof typeof TALLIES;
  idsMatching(search: string): { id: string }[];
  roadIdsOf(id: string): string[];
}

/** The backlog by road or by street, worst first. The id of the defects on no road is null. */
async function listGroups(
  services: Services,
  orgId: string,
  { q, cursor, limit = DEFAULT_PAGE_ROWS }: BacklogQuery,
  { by, idsMatching, roadIdsOf }: Grouping,
): Promise<Page<BacklogGroup & { id: string | null }> & { totals: BacklogTotals }> {
  const db = services.database.read;
  const { table, key } = TALLIES[by];
  const order = [...BACKLOG_COUNTS, key].map((column) => sql.ref(column));
  let query = db
    .selectFrom(table)
    .select([...BACKLOG_COUNTS, sql.ref<string>(key).as('id')])
    .where('orgId', '=', orgId);
  if (q)
    query = query.where(
      isOneOf(
        db,
        key,
        idsMatching(q).map(({ id }) => id),
      ),
    );
  if (cursor)
    query = query.where(
      sql<SqlBool>`(${sql.join(order)}) < (${sql.join(decodeCursor(cursor, groupPositionSchema))})`,
    );
  for (const column of order) query = query.orderBy(column, 'desc');
  const page = cutPage(await query.limit(limit + 1).execute(), limit, (row) => [
    ...BACKLOG_COUNTS.map((count) => row[count]),
    row.id,
  ]);

  const roadsIn = ({ id }: { id: string }): string[] => (id === NO_ROAD ? [id] : roadIdsOf(id));
  const scanned = await scannedByRoad(services, orgId, page.items.flatMap(roadsIn));
  const items = page.items.map((row) => {
    const countBySeverity = BACKLOG_COUNTS.map((count) => row[count]).reverse();
    const sumOf = (figure: keyof Scanned): number =>
      roadsIn(row).reduce((sum, id) => sum + (scanned.get(id)?.[figure] ?? 0), 0);
    return {
      id: row.id === NO_ROAD ? null : row.id,
      defectCount: countBySeverity.reduce((sum, count) => sum + count),
      worstSeverity: countBySeverity.findLastIndex((count) => count > 0) + 1,
      countBySeverity,
      scannedCount: sumOf('scannedCount'),
      scannedVolumeL: sumOf('scannedVolumeL'),
    };
  });
  return { items, nextCursor: page.nextCursor, totals: await totalBacklog(services, orgId) };
}

export async function listBacklogStreets(
  services: Services,
  orgId: string,
  query: BacklogQuery,
): Promise<OutputOf<'listBacklogStreets'>> {
  const streets = await loadStreetIndex(services.database.read, orgId);
  const page = await listGroups(services, orgId, query, {
    by: 'street',
    idsMatching: (search) => streets.find(search, undefined, Infinity),
    roadIdsOf: (id) => streets.get(id)?.roads.map((road) => road.id) ?? [],
  });
  const items = page.items.map(({ id, ...group }) => {
    const street = streets.get(id);
    return {
      ...group,
      streetId: id,
      name: street?.name ?? '',
      nearName: street ? streets.nearNameOf(street) : null,
    };
  });
  return { ...page, items };
}

export async function listBacklogRoads(
  services: Services,
  orgId: string,
  query: BacklogQuery,
): Promise<OutputOf<'listBacklogRoads'>> {
  const roads = await loadRoadIndex(services.database.read, orgId);
  const page = await listGroups(services, orgId, query, {
    by: 'road',
    idsMatching: (search) => roads.find(search, undefined, Infinity),
    roadIdsOf: (id) => [id],
  });
  const named = await loadRoads(
    services,
    orgId,
    page.items.flatMap(({ id }) => id ?? []),
  );
  const items = page.items.map(({ id, ...group }) => ({
    ...group,
    roadId: id,
    roadName: named.find((road) => road.id === id)?.name || null,
  }));
  return { ...page, items };
}

export async function listBacklogDefects(
  services: Services,
  orgId: string,
  { streetId, roadId, cursor, limit = DEFAULT_PAGE_ROWS }: ParsedInputOf<'listBacklogDefects'>,
): Promise<Page<BacklogDefect>> {
  const db = services.database.read;
  let query = backlogOf(services, orgId).select(['id', 'severity']);
  if (streetId)
    query = query.where(
      'roadId',
      'in',
      db.selectFrom('roads').select('roads.id').where('streetId', '=', streetId),
    );
  // Sorted by road too, since PostgreSQL does not see "is null" as one value and would sort the whole group.
  else query = query.where('roadId', roadId ? '=' : 'is', roadId ?? null).orderBy('roadId', 'desc');
  if (cursor) {
    const [severity, id] = decodeCursor(cursor, defectPositionSchema);
    query = query.where((eb) => eb(eb.refTuple('severity', 'id'), '<', eb.tuple(severity, id)));
  }
  const rows = await query
    .orderBy('severity', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = cutPage(rows, limit, ({ severity, id }) => [severity, id]);
  const defects = await loadDefects(
    services,
    orgId,
    items.map(({ id }) => id),
  );
  const scans = await db
    .selectFrom('scans')
    .select(['id', 'volumeL'])
    .where(
      isOneOf(
        db,
        'id',
        defects.flatMap(({ scanId }) => scanId ?? []),
      ),
    )
    .execute();
  return {
    items: defects.map((defect) => ({
      ...defect,
      volumeL: scans.find(({ id }) => id === defect.scanId)?.volumeL ?? null,
    })),
    nextCursor,
  };
}
