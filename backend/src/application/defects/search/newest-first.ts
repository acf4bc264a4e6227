import { SEVERITIES } from '@road-inspect/domain';
import { sql } from 'kysely';
import {
  areaOf,
  facetsOf,
  matches,
  rowsOf,
  rowsOn,
  type IndexChoice,
  type Search,
  type Sql,
} from './planner';

/** The newest page of a sample this many pages long starts a fortieth of the way down the list. */
const SAMPLED_PAGES = 40;

export interface TimePosition {
  lastSeenAt: number;
  id: string;
}

export interface SeverityPosition extends TimePosition {
  severity: number;
}

function limited(search: Search, operator: '<' | '>=', position: TimePosition | undefined): Search {
  if (!position) return search;
  const limit = (seenAt: Sql): Sql =>
    sql`(${seenAt}, id) ${sql.raw(operator)} (${position.lastSeenAt}, ${position.id})`;
  return { ...search, limits: [...search.limits, limit] };
}

function newestOf<Row = TimePosition>(
  search: Search,
  rows: Sql,
  count: number,
  extra: Sql = sql``,
): Promise<Row[]> {
  return rowsOf(
    search,
    sql`select id, last_seen_at ${extra} from (${rows}) as found
    order by last_seen_at desc, id desc limit ${sql.lit(count)}`,
  );
}

/** No page reaches back past the point where one facet alone would fill it. */
async function floorByFacet(search: Search, count: number): Promise<TimePosition | undefined> {
  const facets = facetsOf(search).map((facet) => `(${facet})`);
  const wanted = sql.raw(`(values ${facets.join(', ')}) as wanted`);
  const lastOfPage = sql`from ${rowsOn(search, 'time')} and facet = wanted.column1
    order by last_seen_at desc, id desc limit 1 offset ${sql.lit(count - 1)}`;
  // With no lateral joins, SQLite's subquery can give only one column.
  const lastOfEach =
    search.engine === 'postgres'
      ? sql`select last.* from ${wanted}, lateral (select id, last_seen_at ${lastOfPage}) as last`
      : sql`select id, last_seen_at from defects where id in (select (select id ${lastOfPage}) from ${wanted})`;
  return (await newestOf(search, lastOfEach, 1))[0];
}

/** The severity with the least time allowed is the likeliest to be late, so it gives a floor soonest. */
async function floorOf(search: Search, count: number): Promise<TimePosition | undefined> {
  const [strictest] = [...(search.lateBefore ?? [])].sort(([, a], [, b]) => b - a);
  const early =
    strictest && (await floorByFacet({ ...search, lateBefore: new Map([strictest]) }, count));
  return early ?? floorByFacet(search, count);
}

async function newestByPlace(search: Search, count: number): Promise<TimePosition[]> {
  const size = count * SAMPLED_PAGES;
  const sample = sql`${matches(search, 'place')} limit ${sql.lit(size)}`;
  const newest = await newestOf<TimePosition & { sampled: number }>(
    search,
    sample,
    count,
    sql`, count(*) over () as sampled`,
  );
  if ((newest[0]?.sampled ?? 0) < size) return newest;
  // The page is at least as new as the sample's, which leaves little of the time index to read.
  return newestOf(search, matches(limited(search, '>=', newest.at(-1)), 'time'), count);
}

export async function newestFirst(
  whole: Search,
  after: TimePosition | undefined,
  count: number,
  index: IndexChoice,
): Promise<TimePosition[]> {
  const search = limited(whole, '<', after);
  if (index === 'place') return newestByPlace(search, count);
  const floor = index === 'time' && !areaOf(search) ? await floorOf(search, count) : undefined;
  return newestOf(search, matches(limited(search, '>=', floor), index), count);
}

/** One severity after another, each newest first, until the page is full. */
export async function worstFirst(
  search: Search,
  after: SeverityPosition | undefined,
  count: number,
  index: IndexChoice,
): Promise<SeverityPosition[]> {
  const wanted = search.query.severity?.length ? search.query.severity : SEVERITIES;
  const found: SeverityPosition[] = [];
  for (
    let severity = after?.severity ?? SEVERITIES.length;
    severity > 0 && found.length < count;
    severity--
  ) {
    if (!wanted.some((value) => value === severity)) continue;
    const ofSeverity = { ...search, query: { ...search.query, severity: [severity] } };
    const rows = await newestFirst(
      ofSeverity,
      severity === after?.severity ? after : undefined,
      count - found.length,
      index,
    );
    found.push(...rows.map((row) => ({ ...row, severity })));
  }
  return found;
}
