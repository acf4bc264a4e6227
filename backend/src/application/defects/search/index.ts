import {
  DAY_MS,
  DEFAULT_PAGE_ROWS,
  defectScopeOf,
  defectSearchOf,
  distanceM,
  idSchema,
  mortonRangesCovering,
  severitySchema,
  type DefectPage,
  type Intervals,
  type LatLng,
  type Organization,
  type Page,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { PostgresIntrospector, sql } from 'kysely';
import { z } from 'zod';
import { batchesOf } from '../../../adapters/database/batches';
import type { Database, Engine, Queries } from '../../../adapters/database/database';
import type { DefectRow } from '../../../adapters/database/tables/defects';
import { cutPage, decodeCursor } from '../../cursor';
import { boundsOfCircle } from './great-circle';
import { nearestFirst } from './nearest-first';
import { newestFirst, worstFirst } from './newest-first';
import { chooseIndex, matches, rowsOf, type IndexChoice, type Search } from './planner';
import { withText } from './text';
import { exactUpTo, totalOf } from './total';

// The only way into this folder, which plans the queries behind lists of defects.
//
// A list combines filters, dates, an area and one of three orders, and must answer within 50 ms at a
// million defects. Left to itself, each engine sometimes scans the whole table: SQLite has no
// statistics, and PostgreSQL's cannot see how the filters go together. So `planner.ts` picks the
// index and writes SQL that suits only that one, `newest-first.ts` and `nearest-first.ts` read just
// enough of it for a page, and `total.ts` counts from the map's rollups where it can. `text.ts` turns a
// search text into a few defects to look up, or else into a test.

const timePosition = z.object({ lastSeenAt: z.int(), id: idSchema });
const severityPosition = timePosition.extend({ severity: severitySchema });
const distancePosition = z.object({ haversine: z.number().min(0).max(2), id: idSchema });

async function findPage(
  search: Search,
  index: IndexChoice,
  total: Promise<number>,
  { cursor, limit = DEFAULT_PAGE_ROWS }: ListRequest,
): Promise<Page<{ id: string }>> {
  async function paged<Position extends { id: string }>(
    position: z.ZodType<Position>,
    find: (after: Position | undefined, count: number) => Promise<Position[]>,
  ): Promise<Page<Position>> {
    const rows = await find(cursor ? decodeCursor(cursor, position) : undefined, limit + 1);
    return cutPage(rows, limit, (row) => position.parse(row));
  }
  const { origin, query } = search;
  if (query.sort === 'distance' && origin)
    return paged(distancePosition, (after, count) =>
      nearestFirst(search, origin, after, count, index, total),
    );
  if (query.sort === 'severity')
    return paged(severityPosition, (after, count) => worstFirst(search, after, count, index));
  return paged(timePosition, (after, count) => newestFirst(search, after, count, index));
}

type ListRequest = ParsedInputOf<'listDefects'>;

function lateBeforeOf({ responseDays }: Intervals, now: number): Map<number, number> {
  return new Map(
    Object.entries(responseDays).map(([severity, days]) => [Number(severity), now - days * DAY_MS]),
  );
}

/** A page of ids in the order asked for, and the total. */
export async function findDefects(
  { read: db, engine }: Database,
  { id: orgId, timeZone, intervals }: Pick<Organization, 'id' | 'timeZone' | 'intervals'>,
  query: ListRequest,
  now: number,
  exceptId?: string,
): Promise<Page<{ id: string }> & Pick<DefectPage, 'total' | 'totalIsExact'>> {
  const wanted = defectSearchOf(query.q);
  const filtered: Search = {
    ...{ db, engine, orgId, query },
    ...defectScopeOf(query, timeZone),
    text: null,
    lateBefore: query.pastResponse ? lateBeforeOf(intervals, now) : null,
    limits: exceptId ? [() => sql`id <> ${exceptId}`] : [],
  };
  const chosen = await chooseIndex(filtered);
  const [search, index] = wanted ? await withText(filtered, chosen, wanted) : [filtered, chosen];
  const most = exactUpTo(index);
  // PostgreSQL counts on one connection while it finds the page on another.
  const counting = totalOf(search, index).then((count) => (count > most ? Infinity : count));
  const [total, page] = await Promise.all([counting, findPage(search, index, counting, query)]);
  return { ...page, total: Math.min(total, most), totalIsExact: total <= most };
}

/** The rows of the defects within a few metres of any of the points. */
export async function defectsAround(
  db: Queries,
  orgId: string,
  points: readonly LatLng[],
  radiusM: number,
): Promise<DefectRow[]> {
  const engine: Engine = db.introspection instanceof PostgresIntrospector ? 'postgres' : 'sqlite';
  const search = {
    db,
    engine,
    orgId,
    query: {},
    text: null,
    lateBefore: null,
    limits: [],
    ...defectScopeOf({}, 'UTC'),
  };
  const ranges = points.flatMap((point) => mortonRangesCovering(boundsOfCircle(point, radiusM)));
  const distinct = [...new Map(ranges.map((range) => [range.join(), range])).values()];
  const close = await rowsOf<LatLng & { id: string }>(search, matches(search, 'spot', distinct));
  const ids = close
    .filter((row) => points.some((point) => distanceM(point, row) <= radiusM))
    .map(({ id }) => id);

  const rows: DefectRow[] = [];
  for (const batch of batchesOf([...new Set(ids)]))
    rows.push(...(await db.selectFrom('defects').selectAll().where('id', 'in', batch).execute()));
  return rows;
}
