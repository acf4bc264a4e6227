import {
  DEFAULT_PAGE_ROWS,
  idSchema,
  severitySchema,
  type BacklogDefect,
  type BacklogRoad,
  type BacklogTotals,
  type OutputOf,
  type Page,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { AWAITS_WORK_ORDER, BACKLOG_COUNTS, NO_ROAD } from '../../adapters/database/tables/counts';
import type { Tables } from '../../adapters/database/tables/index';
import { cutPage, decodeCursor } from '../cursor';
import { loadDefects } from '../defects/defect-records';
import { loadRoadIndex } from '../network/road-index';
import type { Services } from '../services';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const ROAD_ORDER = [...BACKLOG_COUNTS, 'roadId'] as const;
const roadPositionSchema = z.tuple([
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
  return database.read
    .selectFrom('backlogTallies')
    .select(({ fn }) => [
      fn.countAll<number>().as('roadCount'),
      sql<number>`coalesce(sum(count1 + count2 + count3 + count4 + count5), 0)`.as('defectCount'),
      sql<number>`coalesce(sum(count4 + count5), 0)`.as('severeCount'),
    ])
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
}

type Scanned = Pick<BacklogRoad, 'roadId' | 'scannedCount' | 'scannedVolumeL'>;

async function scannedOn(services: Services, orgId: string, roadIds: string[]): Promise<Scanned[]> {
  if (roadIds.length === 0) return [];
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
  const onRoads = await scanned.where('roadId', 'in', roadIds).execute();
  const offRoads = roadIds.includes(NO_ROAD)
    ? await scanned.where('roadId', 'is', null).execute()
    : [];
  return [...onRoads, ...offRoads];
}

/** The ids go as one value, since a short search matches more roads than a statement may bind. */
async function isOnRoadNamed(
  { database }: Services,
  orgId: string,
  search: string,
): Promise<Expression<SqlBool>> {
  const index = await loadRoadIndex(database.read, orgId);
  const ids = index.find(search, undefined, Infinity).map(({ id }) => id);
  return database.engine === 'postgres'
    ? sql`road_id = any(${ids}::uuid[])`
    : sql`road_id in (select value from json_each(${JSON.stringify(ids)}))`;
}

export async function listBacklogRoads(
  services: Services,
  orgId: string,
  { q, cursor, limit = DEFAULT_PAGE_ROWS }: ParsedInputOf<'listBacklogRoads'>,
): Promise<OutputOf<'listBacklogRoads'>> {
  let query = services.database.read
    .selectFrom('backlogTallies')
    .leftJoin('roads', 'roads.id', 'backlogTallies.roadId')
    .select([...ROAD_ORDER, 'roads.name'])
    .where('backlogTallies.orgId', '=', orgId);
  if (q) query = query.where(await isOnRoadNamed(services, orgId, q));
  if (cursor) {
    const columns = sql.join(ROAD_ORDER.map((column) => sql.ref(column)));
    query = query.where(
      sql<SqlBool>`(${columns}) < (${sql.join(decodeCursor(cursor, roadPositionSchema))})`,
    );
  }
  for (const column of ROAD_ORDER) query = query.orderBy(column, 'desc');
  const page = cutPage(await query.limit(limit + 1).execute(), limit, (row) =>
    ROAD_ORDER.map((column) => row[column]),
  );

  const [scanned, totals] = await Promise.all([
    scannedOn(
      services,
      orgId,
      page.items.map(({ roadId }) => roadId),
    ),
    totalBacklog(services, orgId),
  ]);
  const items = page.items.map((row): BacklogRoad => {
    const roadId = row.roadId === NO_ROAD ? null : row.roadId;
    const countBySeverity = BACKLOG_COUNTS.map((count) => row[count]).reverse();
    return {
      roadId,
      roadName: row.name || null,
      defectCount: countBySeverity.reduce((sum, count) => sum + count),
      worstSeverity: countBySeverity.findLastIndex((count) => count > 0) + 1,
      countBySeverity,
      scannedCount: 0,
      scannedVolumeL: 0,
      ...scanned.find((road) => road.roadId === roadId),
    };
  });
  return { items, nextCursor: page.nextCursor, totals };
}

export async function listBacklogDefects(
  services: Services,
  orgId: string,
  { roadId, cursor, limit = DEFAULT_PAGE_ROWS }: ParsedInputOf<'listBacklogDefects'>,
): Promise<Page<BacklogDefect>> {
  let query = backlogOf(services, orgId)
    .leftJoin('scans', 'scans.id', 'defects.scanId')
    .select(['defects.id', 'severity', 'volumeL'])
    .where('roadId', roadId ? '=' : 'is', roadId ?? null);
  if (cursor) {
    const [severity, id] = decodeCursor(cursor, defectPositionSchema);
    query = query.where((eb) =>
      eb(eb.refTuple('severity', 'defects.id'), '<', eb.tuple(severity, id)),
    );
  }
  // Sorted by road too, since PostgreSQL does not see "is null" as one value and would sort the whole group.
  const rows = await query
    .orderBy('roadId', 'desc')
    .orderBy('severity', 'desc')
    .orderBy('defects.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = cutPage(rows, limit, ({ severity, id }) => [severity, id]);
  const volumes = new Map(items.map(({ id, volumeL }) => [id, volumeL]));
  const defects = await loadDefects(services, orgId, [...volumes.keys()]);
  return {
    items: defects.map((defect) => ({ ...defect, volumeL: volumes.get(defect.id) ?? null })),
    nextCursor,
  };
}
