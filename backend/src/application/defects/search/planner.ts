import {
  isOpenDefect,
  mortonRangeOfTile,
  mortonRangesOfTiles,
  SEVERITIES,
  tilesAround,
  type Bounds,
  type DefectQuery,
  type DefectScope,
  type MortonRange,
} from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Engine, Queries } from '../../../adapters/database/database';
import { isOneOf } from '../../../adapters/database/one-of';
import { IS_OPEN_FACET, SEVERITY_OF_FACET, severityOfFacet, traitsByFacet } from '../facets';
import {
  boundsOfCircle,
  haversineFrom,
  haversineOf,
  nearestWithinM,
  reachOf,
  SLACK_M,
} from './great-circle';

/** Reading this many index entries takes a few milliseconds. */
const FEW_ROWS = 25_000;
/** In an area this narrow, reading every defect costs less than a seek for each facet. */
const SMALL_AREA_DEGREES = 0.003;
/** Reading this many late defects by age still costs less than looking up those of an area. */
const FEW_LATE = 100_000;
/** Past this many, a seek for each costs more than it saves once dates leave few rows. */
const FEW_FACETS = 60;

export type Sql = RawBuilder<unknown>;

/** What a search text finds. */
export type TextMatch =
  /** Few: those with one of the numbers, and those on one of the roads. */
  | { isBroad: false; numbers: number[]; roadIds: string[] }
  /** So many that testing defects in the list's order soon fills a page. */
  | { isBroad: true; condition: Sql };

export interface Search extends DefectScope {
  db: Queries;
  engine: Engine;
  orgId: string;
  query: DefectQuery;
  text: TextMatch | null;
  /** For `pastResponse`: by severity, the time before which a defect was first seen if it is late. */
  lateBefore: Map<number, number> | null;
  /** Further conditions, such as where a page starts. Each is given the expression for `lastSeenAt`. */
  limits: ((seenAt: Sql) => Sql)[];
}

/** The index that a search reads. */
export type IndexChoice = 'road' | 'time' | 'place' | 'spot' | 'number' | 'words' | 'text' | 'age';

const INDEXES = {
  road: 'defects_by_road',
  time: 'defects_by_facet_and_time',
  place: 'defects_by_facet_and_place',
  spot: 'defects_by_place',
  number: 'defects_by_number',
  words: 'defects_with_words',
  text: 'defects_to_search',
  age: 'defects_open_by_age',
  failedRepair: 'defects_after_repair',
  worsened: 'defects_worsened',
  notSeenLately: 'defects_not_seen_lately',
};

export async function rowsOf<Row>({ db }: Search, statement: Sql): Promise<Row[]> {
  return (await statement.execute(db)).rows as Row[];
}

/** Few defects have any of these marks, and each has a time index of its own. */
const MARKS = ['worsened', 'failedRepair', 'notSeenLately'] as const;

export function markOf({ query }: Pick<Search, 'query'>): (typeof MARKS)[number] | null {
  return MARKS.find((mark) => query[mark]) ?? null;
}

export function facetsOf({ query, lateBefore }: Search): number[] {
  const facets = [...traitsByFacet(query)]
    .filter(
      ([, traits]) =>
        !lateBefore ||
        (lateBefore.has(traits.severity) && isOpenDefect({ withdrawn: null, ...traits })),
    )
    .map(([facet]) => facet);
  // A list of values needs at least one, and no defect has this.
  return facets.length > 0 ? facets : [0];
}

function isLate(lateBefore: Map<number, number>): Sql {
  const cases = SEVERITIES.map(
    (severity) => `when ${severity} then ${lateBefore.get(severity) ?? 0}`,
  );
  return sql.raw(`first_seen_at < case ${SEVERITY_OF_FACET} ${cases.join(' ')} end`);
}

export function isNumberIn(numbers: number[]): RawBuilder<boolean> {
  return sql`number in (${sql.raw(numbers.join(', ') || '0')})`;
}

export function isDated({ seenFrom, seenTo }: Search): boolean {
  return seenFrom !== null || seenTo !== null;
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

/** The `from` and `where` of an index scan, with every condition but those on facet and area. */
export function rowsOn(
  { engine, orgId, query, seenFrom, seenTo, text, lateBefore, limits }: Search,
  index: IndexChoice,
): Sql {
  const name = INDEXES[(index === 'time' && markOf({ query })) || index];
  // PostgreSQL takes no hints, but leaves the time index alone when it cannot seek by time, or by facet.
  const seenAt = ['time', 'spot', 'words', 'text'].includes(index)
    ? sql`last_seen_at`
    : sql`(last_seen_at + 0)`;
  const conditions = [
    sql`org_id = ${orgId}`,
    query.roadId !== undefined && sql`road_id = ${query.roadId}`,
    query.streetId !== undefined &&
      sql`road_id in (select id from roads where street_id = ${query.streetId})`,
    query.failedRepair && sql`failed_repair_of is not null`,
    query.worsened && sql`worsened_to is not null`,
    query.notSeenLately && sql`missed_at is not null`,
    index === 'age' ? sql.raw(IS_OPEN_FACET) : lateBefore && isLate(lateBefore),
    index === 'words' && sql`search_words is not null`,
    // PostgreSQL would take several words to be rare together, and sort all that have them.
    text?.isBroad && sql`case when ${text.condition} then true else false end`,
    seenFrom !== null && sql`${seenAt} >= ${seenFrom}`,
    seenTo !== null && sql`${seenAt} <= ${seenTo}`,
    ...limits.map((limit) => limit(seenAt)),
  ];
  return sql`defects ${sql.raw(engine === 'sqlite' ? `indexed by ${name}` : '')}
    where ${sql.join(conditions.filter(Boolean), sql` and `)}`;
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

/** The middle ones come first, since a search that stops early finds fewer rows to refuse there. */
function rangesOf(search: Search): MortonRange[] {
  const { circle } = search;
  const area = areaOf(search) ?? [-180, -90, 180, 90];
  const tiles = tilesAround(area, 1).filter(
    (tile) => !circle || nearestWithinM(circle, reachOf(tile)) <= circle.radiusM + SLACK_M,
  );
  // Two areas that do not meet leave no tile, and a list of values needs at least one row.
  if (tiles.length === 0) return [[0, 0]];
  const middle = { lat: (area[1] + area[3]) / 2, lng: (area[0] + area[2]) / 2 };
  const ranges = mortonRangesOfTiles(tiles);
  const outwards = tiles
    .map((tile) => ({
      code: mortonRangeOfTile(tile)[0],
      metres: nearestWithinM(middle, reachOf(tile)),
    }))
    .sort((a, b) => a.metres - b.metres)
    .flatMap(({ code }) => ranges.filter(([first, past]) => first <= code && code < past));
  return [...new Set(outwards)];
}

/** A table named `ranges`, whose `column1` and `column2` are the ends of each. */
export function rangeTable(ranges: MortonRange[]): Sql {
  return sql.raw(
    `(values ${ranges.map(([first, past]) => `(${first}, ${past})`).join(', ')}) as ranges`,
  );
}

/**
 * Selects the `id`, `last_seen_at`, `lat` and `lng` of the matches, in no order. On PostgreSQL, a
 * lateral subquery closed by `offset 0` makes each range or facet an index seek, as it is on SQLite.
 */
export function matches(search: Search, index: IndexChoice, ranges?: MortonRange[]): Sql {
  const isPostgres = search.engine === 'postgres';
  const wanted = facetsOf(search);
  // Only by `spot` does PostgreSQL test dates in the index, before it looks up a row's visibility.
  if (isPostgres && index === 'place' && isDated(search) && wanted.length > FEW_FACETS)
    return matches(search, 'spot', ranges);
  const facets = sql.raw(wanted.join(', '));
  const select = sql`select id, last_seen_at, lat, lng from`;
  const rows = sql`${rowsOn(search, index)} ${inArea(search)}`;
  const inEach = (table: Sql, inRange: Sql): Sql =>
    isPostgres
      ? sql`select found.* from ${table}, lateral (${select} ${inRange} offset 0) as found`
      : sql`${select} ${table} cross join ${inRange}`;
  const { db, text, lateBefore } = search;
  if (index === 'number' && text?.isBroad === false) {
    const numbered = sql`${select} ${rows} and facet + 0 in (${facets}) and ${isNumberIn(text.numbers)}`;
    const facet = sql.raw(wanted.length > FEW_FACETS ? 'facet + 0' : 'facet');
    const onRoads = sql`${select} ${rowsOn(search, 'road')} ${inArea(search)}
      and ${facet} in (${facets}) and ${isOneOf(db, 'roadId', text.roadIds)}`;
    if (text.roadIds.length === 0) return numbered;
    return text.numbers.length === 0 ? onRoads : sql`${numbered} union ${onRoads}`;
  }
  if (index === 'words' || index === 'text')
    return sql`${select} ${rows} and facet + 0 in (${facets})`;
  if (index === 'age') {
    const limits = rangeTable(
      wanted.map((facet) => [facet, lateBefore?.get(severityOfFacet(facet)) ?? 0]),
    );
    return inEach(
      limits,
      sql`${rows} and facet = ranges.column1 and first_seen_at < ranges.column2`,
    );
  }
  if (index === 'time' && isPostgres) {
    return sql`select found.* from unnest(array[${facets}]) as wanted,
      lateral (${select} ${rows} and facet = wanted offset 0) as found`;
  }
  if (index === 'time' || index === 'road') return sql`${select} ${rows} and facet in (${facets})`;

  const table = rangeTable(ranges ?? rangesOf(search));
  const facet = sql.raw(index === 'spot' ? 'facet + 0' : 'facet');
  const inRange = sql`${rows} and ${facet} in (${facets}) and morton >= ranges.column1 and morton < ranges.column2`;
  return inEach(table, inRange);
}

export async function hasMoreThan(
  search: Search,
  index: IndexChoice,
  most: number,
): Promise<boolean> {
  const rows = matches(search, index);
  const beyond = await rowsOf(
    search,
    sql`select 1 from (${rows}) as found limit 1 offset ${sql.lit(most)}`,
  );
  return beyond.length > 0;
}

/** A large area together with dates leaves a real choice, which goes to the dates when they leave few. */
export async function chooseIndex(search: Search): Promise<IndexChoice> {
  const { query, lateBefore } = search;
  if ((query.roadId ?? query.streetId) !== undefined) return 'road';
  const area = areaOf(search);
  if (markOf(search)) return 'time';
  if (area && Math.max(area[2] - area[0], area[3] - area[1]) < SMALL_AREA_DEGREES) return 'spot';
  const anywhere = { ...search, circle: null, bounds: null };
  const few = area || query.sort === 'distance' ? FEW_LATE : FEW_ROWS;
  if (lateBefore && !(await hasMoreThan(anywhere, 'age', few))) return 'age';
  if (!area) return 'time';
  if (!isDated(search)) return 'place';
  return (await hasMoreThan(anywhere, 'time', FEW_ROWS)) ? 'place' : 'time';
}
