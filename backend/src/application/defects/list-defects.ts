import {
  DEFAULT_PAGE_ROWS,
  defectScopeOf,
  idSchema,
  LIMITS,
  NEARBY_RADIUS_M,
  severitySchema,
  type Defect,
  type DefectPage,
  type Page,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Caller } from '../accounts/callers';
import { cutPage, decodeCursor } from '../cursor';
import type { Services } from '../services';
import { loadDefect, loadDefects } from './defect-records';
import { nearestFirst } from './search/nearest-first';
import { newestFirst, worstFirst } from './search/newest-first';
import { chooseRoute, type Route, type Search } from './search/search';
import { totalOf } from './search/total';

type Reader = Pick<Caller, 'orgId' | 'organization'>;
type ListRequest = ParsedInputOf<'listDefects'>;

const timePosition = z.object({ lastSeenAt: z.int(), id: idSchema });
const severityPosition = timePosition.extend({ severity: severitySchema });
const distancePosition = z.object({ haversine: z.number().min(0).max(2), id: idSchema });

function searchOf(
  { database }: Services,
  { orgId, organization }: Reader,
  query: ListRequest,
): Search {
  return {
    db: database.read,
    engine: database.engine,
    orgId,
    query,
    limits: [],
    ...defectScopeOf(query, organization.timeZone),
  };
}

async function findPage(
  search: Search,
  route: Route,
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
      nearestFirst(search, origin, after, count, route, total),
    );
  if (query.sort === 'severity')
    return paged(severityPosition, (after, count) => worstFirst(search, after, count, route));
  return paged(timePosition, (after, count) => newestFirst(search, after, count, route));
}

async function listMatches(
  services: Services,
  search: Search,
  request: ListRequest,
): Promise<DefectPage> {
  const route = await chooseRoute(search);
  // PostgreSQL counts on one connection while it finds the page on another.
  const counting = totalOf(search, route);
  const loading = findPage(search, route, counting, request).then(async ({ items, nextCursor }) => {
    const ids = items.map(({ id }) => id);
    return { items: await loadDefects(services, search.orgId, ids), nextCursor };
  });
  const [total, page] = await Promise.all([counting, loading]);
  return {
    ...page,
    total: Math.min(total, LIMITS.exactTotal),
    totalIsExact: total <= LIMITS.exactTotal,
  };
}

export async function listDefects(
  services: Services,
  reader: Reader,
  request: ListRequest,
): Promise<DefectPage> {
  return listMatches(services, searchOf(services, reader, request), request);
}

export async function listNearbyDefects(
  services: Services,
  reader: Reader,
  { id, ...paging }: ParsedInputOf<'listNearbyDefects'>,
): Promise<Page<Defect>> {
  const { lat, lng } = await loadDefect(services, reader.orgId, id);
  const around = searchOf(services, reader, { lat, lng, radiusM: NEARBY_RADIUS_M });
  return listMatches(services, { ...around, limits: [() => sql`id <> ${id}`] }, paging);
}
