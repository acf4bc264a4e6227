import type { DefectSearch } from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../../adapters/database/database';
import { isOneOf } from '../../../adapters/database/one-of';
import { loadStreetIndex } from '../../streets/street-index';
import {
  hasMoreThan,
  isNumberIn,
  markOf,
  matches,
  rowsOf,
  type IndexChoice,
  type Search,
} from './planner';

/** Up to this many defects are looked up one by one. */
const FEW_LOOKUPS = 2000;
/** Up to this many are read from the index by road. The nearest of them may be far away, so that order reads more. */
const FEW_ON_ROADS = { byTime: 10_000, byDistance: 30_000 };
/** The matches of a broad search lie far apart in its index, so only this many are counted. */
export const BROAD_TOTAL = 100;
/** Of a long search, the longest words are tried for the rarest. */
const WORDS_TRIED = 4;
/** Sorts after every letter, in UTF-8 too. */
const LAST_CHARACTER = '\u{10ffff}';

/** Words hold letters and digits alone, so none needs escaping. */
function hasWords(beginnings: string[]): RawBuilder<boolean> {
  const tests = beginnings.map((beginning) => sql`search_words like ${`% ${beginning}%`}`);
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql`1 = 0`;
}

/** Null when there are many. */
async function numbersWith(
  db: Queries,
  orgId: string,
  beginnings: string[],
): Promise<number[] | null> {
  if (beginnings.length === 0) return [];
  let rarest: number[] | null = null;
  for (const beginning of beginnings
    .toSorted((a, b) => b.length - a.length)
    .slice(0, WORDS_TRIED)) {
    const most: number = rarest?.length ?? FEW_LOOKUPS;
    const rows = await db
      .selectFrom('defectWords')
      .select('number')
      .where('orgId', '=', orgId)
      .where('word', '>=', beginning.trim())
      .where('word', '<', beginning + LAST_CHARACTER)
      .orderBy('word')
      .limit(most + 1)
      .execute();
    if (rows.length <= most) rarest = rows.map(({ number }) => number);
  }
  if (!rarest?.length || beginnings.length === 1) return rarest;
  const rows = await db
    .selectFrom('defects')
    .select('number')
    .where('orgId', '=', orgId)
    .where(isNumberIn(rarest))
    .where(hasWords(beginnings))
    .execute();
  return rows.map(({ number }) => number);
}

/** Common words may still have few matches among the filters, or together. Null when they have many. */
async function numbersAmongFilters(search: Search, beginnings: string[]): Promise<number[] | null> {
  const worded = matches(
    { ...search, text: { isBroad: true, condition: hasWords(beginnings) } },
    'words',
  );
  const rows = await rowsOf<{ number: number }>(
    search,
    sql`select number from defects where id in (select id from (${worded}) as found
      order by last_seen_at desc, id desc limit ${sql.lit(BROAD_TOTAL + 1)})`,
  );
  return rows.length > BROAD_TOTAL ? null : rows.map(({ number }) => number);
}

/** Adds a text to a search that would otherwise read `index`, and says which index to read now. */
export async function withText(
  search: Search,
  index: IndexChoice,
  { number, beginnings, streetName }: DefectSearch,
): Promise<[Search, IndexChoice]> {
  const { db, orgId } = search;
  const streets = streetName
    ? (await loadStreetIndex(db, orgId)).find(streetName, undefined, Infinity)
    : [];
  const roadIds = streets.flatMap(({ roads }) => roads.map(({ id }) => id));
  const numbered = number === null ? [] : [number];
  const tests = [
    hasWords(beginnings),
    ...(roadIds.length > 0 ? [isOneOf(db, 'roadId', roadIds)] : []),
    ...numbered.map(
      (value) => sql`id = (select id from defects where org_id = ${orgId} and number = ${value})`,
    ),
  ];
  const broad: Search = {
    ...search,
    text: { isBroad: true, condition: sql`(${sql.join(tests, sql` or `)})` },
  };
  const narrow = (numbers: number[]): Search => ({
    ...search,
    text: { isBroad: false, numbers, roadIds },
  });
  if (index === 'road' || index === 'spot' || markOf(search)) return [broad, index];

  if (roadIds.length > FEW_LOOKUPS && !(await hasMoreThan(search, index, FEW_LOOKUPS)))
    return [broad, index];
  const few = search.query.sort === 'distance' ? FEW_ON_ROADS.byDistance : FEW_ON_ROADS.byTime;
  if (roadIds.length > 0 && (await hasMoreThan(narrow([]), 'number', few))) return [broad, 'text'];
  const numbers =
    (await numbersWith(db, orgId, beginnings)) ?? (await numbersAmongFilters(search, beginnings));
  if (numbers) return [narrow([...numbered, ...numbers]), 'number'];
  return [broad, tests.length === 1 ? 'words' : 'text'];
}
