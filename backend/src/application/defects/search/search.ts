import { mortonRangesCovering, type Bounds, type DefectQuery, type DefectScope, type MortonRange } from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../../adapters/database/database';
import { FACET_COUNT, facetsMatching } from '../facets';
import { boundsOfCircle, haversineFrom, haversineOf } from './great-circle';

// SQLite's planner has no statistics, and PostgreSQL's cannot see how filters go together. So the
// index is chosen here, by counting, and each query is written so that only that index suits it.

/** Reading and sorting this many index entries takes a few milliseconds. */
const FEW_ROWS = 25_000;

export type Sql = RawBuilder<unknown>;

export interface Search extends DefectScope {
  db: Queries;
  orgId: string;
  query: DefectQuery;
  /** Further limits on `last_seen_at` and `id`, such as a page's start. */
  limits: Sql[];
}

export type Route = 'road' | 'facet' | 'place';

export async function rowsOf<Row>({ db }: Search, statement: Sql): Promise<Row[]> {
  return (await statement.execute(db)).rows as Row[];
}

/** The box that holds every match, or null when they may be anywhere. */
export function areaOf({ circle, bounds }: Search): Bounds | null {
  const around = circle && boundsOfCircle(circle, circle.radiusM);
  if (!around || !bounds) return around ?? bounds;
  return [Math.max(around[0], bounds[0]), Math.max(around[1], bounds[1]), Math.min(around[2], bounds[2]), Math.min(around[3], bounds[3])];
}

export function allOf(conditions: (Sql | false | null)[]): Sql {
  return sql.join(conditions.filter(Boolean), sql` and `);
}

function facetList(facets: number[]): Sql {
  return sql.raw(facets.join(', '));
}

/** What narrows the facet index within one facet. */
export function withinFacet({ orgId, query, seenFrom, seenTo, limits }: Search): Sql {
  return allOf([
    sql`org_id = ${orgId}`,
    query.failedRepair === true && sql`failed_repair_of is not null`,
    seenFrom !== null && sql`last_seen_at >= ${seenFrom}`,
    seenTo !== null && sql`last_seen_at <= ${seenTo}`,
    ...limits,
  ]);
}

function byFacet(search: Search): Sql {
  return sql`${withinFacet(search)} and facet in (${facetList(facetsMatching(search.query))})`;
}

/** The same test, where `+ 0` keeps the planner off the facet index. */
function besideFacetIndex(search: Search): Sql {
  const facets = facetsMatching(search.query);
  return allOf([withinFacet(search), facets.length < FACET_COUNT && sql`facet + 0 in (${facetList(facets)})`]);
}

function inArea(search: Search): Sql[] {
  const { circle } = search;
  const area = areaOf(search);
  if (!area) return [];
  const [west, south, east, north] = area;
  const inBox = sql`lat between ${south} and ${north} and lng between ${west} and ${east}`;
  return circle ? [inBox, sql`${haversineFrom(circle)} <= ${haversineOf(circle.radiusM)}`] : [inBox];
}

const COLUMNS = sql`id, last_seen_at, lat, lng`;

function inRanges(ranges: MortonRange[], condition: Sql, columns: Sql, most: number | null): Sql {
  const ending = most === null ? sql`` : sql`order by morton limit ${sql.lit(most)}`;
  const parts = ranges.map(
    ([first, past]) => sql`select * from (select ${columns} from defects
      where ${condition} and morton >= ${first} and morton < ${past} ${ending}) as part`,
  );
  return sql`select * from (${sql.join(parts, sql` union all `)}) as parts`;
}

function rangesOf(search: Search): MortonRange[] {
  const area = areaOf(search) ?? [-180, -90, 180, 90];
  const ranges = mortonRangesCovering(area);
  // Two areas that do not meet leave no range, and a union needs at least one part.
  return ranges.length > 0 ? ranges : [[0, 0]];
}

export function matchesInRange(search: Search, range: MortonRange): Sql {
  return inRanges([range], allOf([besideFacetIndex(search), ...inArea(search)]), COLUMNS, null);
}

/** Selects the matches, in no order: all of them, or any `most` of them. */
export function matches(search: Search, route: Route, most: number | null = null, columns: Sql = COLUMNS): Sql {
  const limit = most === null ? sql`` : sql`limit ${sql.lit(most)}`;
  if (route === 'facet') {
    const order = most === null ? sql`` : sql`order by facet`;
    return sql`select ${columns} from defects where ${allOf([byFacet(search), ...inArea(search)])} ${order} ${limit}`;
  }
  const condition = allOf([besideFacetIndex(search), ...inArea(search)]);
  return route === 'road'
    ? sql`select ${columns} from defects where road_id = ${search.query.roadId} and ${condition} ${limit}`
    : sql`${inRanges(rangesOf(search), condition, columns, most)} ${limit}`;
}

export async function countUpTo(search: Search, route: Route, most: number): Promise<number> {
  const found = matches(search, route, most, sql`1 as one`);
  const [row] = await rowsOf<{ count: number }>(search, sql`select count(*) as count from (${found}) as found`);
  return row?.count ?? 0;
}

async function isFew(search: Search, rows: Sql): Promise<boolean> {
  const beyond = await rowsOf(search, sql`${rows} limit 1 offset ${sql.lit(FEW_ROWS)}`);
  return beyond.length === 0;
}

export function hasFewByFacet(search: Search): Promise<boolean> {
  return isFew(search, sql`select 1 from defects where ${byFacet(search)} order by facet`);
}

/** The index that holds the fewest entries to be looked at. */
export async function chooseRoute(search: Search): Promise<Route> {
  if (search.query.roadId !== undefined) return 'road';
  if (search.query.failedRepair || !areaOf(search)) return 'facet';
  const inPlace = inRanges(rangesOf(search), sql`org_id = ${search.orgId}`, sql`1 as one`, FEW_ROWS + 1);
  if (await isFew(search, inPlace)) return 'place';
  return (await hasFewByFacet(search)) ? 'facet' : 'place';
}
