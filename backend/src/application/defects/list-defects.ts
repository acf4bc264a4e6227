import { DEFAULT_PAGE_ROWS, defectScopeOf, idSchema, LIMITS, NEARBY_RADIUS_M, severitySchema, type Defect, type DefectPage, type Page, type ParsedInputOf } from '@road-inspect/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Caller } from '../accounts/callers';
import { cutPage, decodeCursor } from '../cursor';
import type { Services } from '../services';
import { loadDefect, loadDefects } from './defect-records';
import { nearestFirst } from './search/nearest-first';
import { newestFirst, worstFirst } from './search/newest-first';
import { chooseRoute, countUpTo, type Route, type Search } from './search/search';

type Reader = Pick<Caller, 'orgId' | 'organization'>;
type ListRequest = ParsedInputOf<'listDefects'>;

const timePosition = z.object({ lastSeenAt: z.int(), id: idSchema });
const severityPosition = timePosition.extend({ severity: severitySchema });
const distancePosition = z.object({ haversine: z.number().min(0).max(2), id: idSchema });

function searchOf({ database }: Services, { orgId, organization }: Reader, query: ListRequest): Search {
  return { db: database.read, orgId, query, limits: [], ...defectScopeOf(query, organization.timeZone) };
}

async function findPage(search: Search, route: Route, { cursor, limit = DEFAULT_PAGE_ROWS }: ListRequest): Promise<Page<{ id: string }>> {
  async function paged<Position extends { id: string }>(
    position: z.ZodType<Position>,
    find: (after: Position | undefined, count: number) => Promise<Position[]>,
  ): Promise<Page<Position>> {
    const rows = await find(cursor ? decodeCursor(cursor, position) : undefined, limit + 1);
    return cutPage(rows, limit, (row) => position.parse(row));
  }
  const { origin, query } = search;
  if (query.sort === 'distance' && origin)
    return paged(distancePosition, (after, count) => nearestFirst(search, origin, after, count, route));
  if (query.sort === 'severity') return paged(severityPosition, (after, count) => worstFirst(search, after, count));
  return paged(timePosition, (after, count) => newestFirst(search, after, count, after ? undefined : route));
}

async function loadPage(services: Services, search: Search, route: Route, request: ListRequest): Promise<Page<Defect>> {
  const { items, nextCursor } = await findPage(search, route, request);
  return { items: await loadDefects(services, search.orgId, items.map(({ id }) => id)), nextCursor };
}

export async function listDefects(services: Services, reader: Reader, request: ListRequest): Promise<DefectPage> {
  const search = searchOf(services, reader, request);
  const route = await chooseRoute(search);
  const [page, counted] = await Promise.all([
    loadPage(services, search, route, request),
    countUpTo(search, route, LIMITS.exactTotal + 1),
  ]);
  return { ...page, total: Math.min(counted, LIMITS.exactTotal), totalIsExact: counted <= LIMITS.exactTotal };
}

export async function listNearbyDefects(services: Services, reader: Reader, { id, ...paging }: ParsedInputOf<'listNearbyDefects'>): Promise<Page<Defect>> {
  const { lat, lng } = await loadDefect(services, reader.orgId, id);
  const search = searchOf(services, reader, { lat, lng, radiusM: NEARBY_RADIUS_M });
  return loadPage(services, { ...search, limits: [sql`id <> ${id}`] }, 'place', paging);
}
