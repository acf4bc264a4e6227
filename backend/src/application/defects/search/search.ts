import {
  mortonRangesOfTiles,
  tilesAround,
  type Bounds,
  type DefectQuery,
  type DefectScope,
  type MortonRange,
} from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Engine, Queries } from '../../../adapters/database/database';
import { facetsMatching } from '../facets';
import {
  boundsOfCircle,
  haversineFrom,
  haversineOf,
  nearestWithinM,
  reachOf,
} from './great-circle';

// SQLite's planner has no statistics, and PostgreSQL's cannot see how filters go together. So the
// index is chosen here, and each query is written so that only that index suits it.

/** Reading this many index entries takes a few milliseconds, and three times as many is bearable. */
const FEW_ROWS = 15_000;
/** Below this width, a closer fit to the area saves less than its extra index seeks cost. */
const SMALL_AREA_DEGREES = 0.01;

export type Sql = RawBuilder<unknown>;

export interface Search extends DefectScope {
  db: Queries;
  engine: Engine;
  orgId: string;
  query: DefectQuery;
  /** Further conditions, such as where a page starts. Each is given the expression for `lastSeenAt`. */
  limits: ((seenAt: Sql) => Sql)[];
}

/** The index that a search reads. */
export type Route = 'road' | 'time' | 'place';

export interface Plan {
  route: Route;
  /** Counted no further than just past the limit of an exact total. */
  total: number;
}

const INDEXES = {
  road: 'defects_by_road',
  time: 'defects_by_facet_and_time',
  place: 'defects_by_facet_and_place',
  timeAfterRepair: 'defects_after_repair',
};
const COLUMNS = sql`id, last_seen_at, lat, lng`;

export async function rowsOf<Row>({ db }: Search, statement: Sql): Promise<Row[]> {
  return (await statement.execute(db)).rows as Row[];
}

/** The box that holds every match, or null when they may be anywhere. */
export function areaOf({ circle, bounds }: Search): Bounds | null {
  const around = circle && boundsOfCircle(circle, circle.radiusM);
  if (!around || !bounds) return around ?? bounds;
  return [
    Math.max(around[0], bounds[0]),
    Math.max(around[1], bounds[1]),
    Math.min(around[2], bounds[2]),
    Math.min(around[3], bounds[3]),
  ];
}

/** The `from` and `where` of a route, with every condition but those on facet and area. */
export function rowsOn(
  { engine, orgId, query, seenFrom, seenTo, limits }: Search,
  route: Route,
): Sql {
  const index = INDEXES[route === 'time' && query.failedRepair ? 'timeAfterRepair' : route];
  // PostgreSQL takes no hints, but leaves the time index alone when it cannot seek by time.
  const seenAt = route === 'time' ? sql`last_seen_at` : sql`(last_seen_at + 0)`;
  const conditions = [
    sql`org_id = ${orgId}`,
    query.roadId !== undefined && sql`road_id = ${query.roadId}`,
    query.failedRepair && sql`failed_repair_of is not null`,
    seenFrom !== null && sql`${seenAt} >= ${seenFrom}`,
    seenTo !== null && sql`${seenAt} <= ${seenTo}`,
    ...limits.map((limit) => limit(seenAt)),
  ];
  return sql`defects ${sql.raw(engine === 'sqlite' ? `indexed by ${index}` : '')}
    where ${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

function ofFacets({ query }: Search): Sql {
  return sql.raw(`and facet in (${facetsMatching(query).join(', ')})`);
}

function inArea(search: Search): Sql {
  const { circle } = search;
  const area = areaOf(search);
  if (!area) return sql``;
  const [west, south, east, north] = area;
  const inBox = sql`and lat between ${south} and ${north} and lng between ${west} and ${east}`;
  return circle
    ? sql`${inBox} and ${haversineFrom(circle)} <= ${haversineOf(circle.radiusM)}`
    : inBox;
}

function rangesOf(search: Search): MortonRange[] {
  const { circle } = search;
  const area = areaOf(search) ?? [-180, -90, 180, 90];
  const tiles = tilesAround(area, area[2] - area[0] < SMALL_AREA_DEGREES ? 0 : 1).filter(
    (tile) => !circle || nearestWithinM(circle, reachOf(tile)) <= circle.radiusM + 1,
  );
  // Two areas that do not meet leave no tile, and a union needs at least one part.
  return tiles.length > 0 ? mortonRangesOfTiles(tiles) : [[0, 0]];
}

/** Asking for the index's own order keeps PostgreSQL from scanning the table in hope of early luck. */
function upTo(most: number | null): Sql {
  return most === null ? sql`` : sql`order by facet limit ${sql.lit(most)}`;
}

export function matchesInRanges(
  search: Search,
  ranges: MortonRange[],
  most: number | null = null,
  columns: Sql = COLUMNS,
): Sql {
  const rows = sql`select ${columns} from ${rowsOn(search, 'place')} ${ofFacets(search)} ${inArea(search)}`;
  const parts = ranges.map(
    ([first, past]) =>
      sql`select * from (${rows} and morton >= ${first} and morton < ${past} ${upTo(most)}) as part`,
  );
  return sql`${sql.join(parts, sql` union all `)} ${most === null ? sql`` : sql`limit ${sql.lit(most)}`}`;
}

/** Selects the matches, in no order: all of them, or any `most` of them. */
export function matches(
  search: Search,
  route: Route,
  most: number | null = null,
  columns: Sql = COLUMNS,
): Sql {
  if (route === 'place') return matchesInRanges(search, rangesOf(search), most, columns);
  const rows = sql`select ${columns} from ${rowsOn(search, route)} ${ofFacets(search)} ${inArea(search)}`;
  return route === 'time' ? sql`${rows} ${upTo(most)}` : rows;
}

export async function countUpTo(search: Search, route: Route, most: number): Promise<number> {
  const found = matches(search, route, most, sql`1 as one`);
  const [row] = await rowsOf<{ count: number }>(
    search,
    sql`select count(*) as count from (${found}) as found`,
  );
  return row?.count ?? 0;
}

async function hasMoreThan(search: Search, route: Route, most: number): Promise<boolean> {
  const rows = matches(search, route, most + 1, sql`1 as one`);
  const beyond = await rowsOf(
    search,
    sql`select 1 from (${rows}) as found limit 1 offset ${sql.lit(most)}`,
  );
  return beyond.length > 0;
}

/** Only an area together with dates leaves a choice, which goes to the index with less to read. */
export async function chooseRoute(search: Search): Promise<Route> {
  const { query, seenFrom, seenTo } = search;
  if (query.roadId !== undefined) return 'road';
  if (query.failedRepair || !areaOf(search)) return 'time';
  if (seenFrom === null && seenTo === null) return 'place';
  const atAnyTime = { ...search, seenFrom: null, seenTo: null };
  if (!(await hasMoreThan(atAnyTime, 'place', FEW_ROWS))) return 'place';
  const anywhere = { ...search, circle: null, bounds: null };
  return (await hasMoreThan(anywhere, 'time', 3 * FEW_ROWS)) ? 'place' : 'time';
}
