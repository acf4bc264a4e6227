import type { DefectSearch } from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../../../adapters/database/database';
import { isOneOf } from '../../../adapters/database/one-of';
import { loadStreetIndex } from '../../streets/street-index';

/** Up to this many defects are looked up one by one. */
const FEW_LOOKUPS = 2000;
/** Up to this many are read from the index by road. */
const FEW_ON_ROADS = 15_000;
/** Of a long search, the longest words are tried for the rarest. */
const WORDS_TRIED = 4;
/** Sorts after every letter, in UTF-8 too. */
const LAST_CHARACTER = '\u{10ffff}';

/** What a search text finds. */
export type TextMatch =
  /** Few: those with one of the numbers, and those on one of the roads. */
  | { isBroad: false; numbers: number[]; roadIds: string[] }
  /** So many that testing defects in the list's order soon fills a page. */
  | { isBroad: true; condition: RawBuilder<unknown> };

/** Words hold letters and digits alone, so none needs escaping. */
function hasWords(beginnings: string[]): RawBuilder<boolean> {
  const tests = beginnings.map((beginning) => sql`search_words like ${`% ${beginning}%`}`);
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql`1 = 0`;
}

export function isNumberIn(numbers: number[]): RawBuilder<boolean> {
  return sql`number in (${sql.raw(numbers.join(', ') || '0')})`;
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

async function holdFewDefects(db: Queries, roadIds: string[]): Promise<boolean> {
  if (roadIds.length === 0) return true;
  if (roadIds.length > FEW_LOOKUPS) return false;
  const beyond = await db
    .selectFrom('defects')
    .select('roadId')
    .where(isOneOf(db, 'roadId', roadIds))
    .orderBy('roadId')
    .limit(1)
    .offset(FEW_ON_ROADS)
    .execute();
  return beyond.length === 0;
}

export async function matchText(
  db: Queries,
  orgId: string,
  { number, beginnings, streetName }: DefectSearch,
): Promise<TextMatch> {
  const streets = streetName
    ? (await loadStreetIndex(db, orgId)).find(streetName, undefined, Infinity)
    : [];
  const roadIds = streets.flatMap(({ roads }) => roads.map(({ id }) => id));
  const numbered = number === null ? [] : [number];
  const numbers = await numbersWith(db, orgId, beginnings);
  if (numbers && (await holdFewDefects(db, roadIds)))
    return { isBroad: false, numbers: [...numbered, ...numbers], roadIds };
  const tests = [
    hasWords(beginnings),
    ...(roadIds.length > 0 ? [isOneOf(db, 'roadId', roadIds)] : []),
    ...numbered.map(
      (value) => sql`id = (select id from defects where org_id = ${orgId} and number = ${value})`,
    ),
  ];
  return { isBroad: true, condition: sql`(${sql.join(tests, sql` or `)})` };
}
