import {
  awaitsWorkOrder,
  DAY_MS,
  isOpenDefect,
  SEVERITIES,
  TREND_DAYS,
  type Position,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import { isOneOf } from '../../adapters/database/one-of';
import type { Tables } from '../../adapters/database/tables';
import { BACKLOG_COUNTS, NO_ROAD } from '../../adapters/database/tables/counts';
import type { OpenCounts } from '../../adapters/database/tables/streets';
import type { CountChange, CountedDefect } from '../defects/counts';
import { groupBy } from './grouping';
import { periodOf } from './history';
import { sectionAt } from './sections';

const OPEN_COLUMNS = SEVERITIES.map((severity) => `open${severity}`);
const TALLIES = {
  streetTallies: { key: [], counts: [...OPEN_COLUMNS, 'trendCount', 'trendWear'] },
  streetBacklogTallies: { key: [], counts: BACKLOG_COUNTS },
  sectionTallies: { key: ['section'], counts: OPEN_COLUMNS },
  streetHistory: { key: ['period'], counts: ['found', 'repaired'] },
} as const;
type Table = keyof typeof TALLIES;
const TABLES = Object.keys(TALLIES) as Table[];

/** `wearOf` in SQL, for a street's or a section's tally. */
export const WEAR = sql<number>`(open1 + 2 * open2 + 3 * open3 + 4 * open4 + 5 * open5)`;

export function openBySeverityOf(tally: OpenCounts | undefined): number[] {
  return SEVERITIES.map((severity) => tally?.[`open${severity}`] ?? 0);
}

interface CountedStreet {
  id: string;
  middles: Position[];
  trendFrom: number;
}

/** Whole days, so that a street is counted again once a day. */
export function trendStart(now: number): number {
  return (Math.floor(now / DAY_MS) - TREND_DAYS) * DAY_MS;
}

/** 1 for a defect that has opened since `from`, -1 for one open then and repaired since, or else 0. */
function trendOf(defect: CountedDefect, from: number): number {
  if (defect.firstSeenAt >= from) return Number(isOpenDefect(defect));
  return defect.status === 'resolved' && (defect.resolvedAt ?? -Infinity) >= from ? -1 : 0;
}

/** Read from the tables and not the index, which leaves out a road as soon as it is retired. */
async function streetsOfRoads(db: Queries, roadIds: string[]): Promise<Map<string, CountedStreet>> {
  const byRoad = new Map<string, CountedStreet>();
  if (roadIds.length === 0) return byRoad;
  const links = await db
    .selectFrom('roads')
    .select(['id', 'streetId'])
    .where(isOneOf(db, 'id', roadIds))
    .execute();
  const roadsOf = groupBy(links, ({ streetId }) => streetId);
  const streets = await db
    .selectFrom('streets')
    .select(['id', 'sections', 'trendFrom'])
    .where(
      isOneOf(
        db,
        'id',
        [...roadsOf.keys()].filter((id) => id !== null),
      ),
    )
    .execute();
  for (const { id, sections, trendFrom } of streets) {
    const street = { id, trendFrom, middles: JSON.parse(sections) as Position[] };
    for (const road of roadsOf.get(id) ?? []) byRoad.set(road.id, street);
  }
  return byRoad;
}

type Sums = Record<string, number>;

async function addToTable(
  db: Queries,
  orgId: string,
  table: Table,
  byKey: Map<string, Sums>,
): Promise<void> {
  const { key, counts } = TALLIES[table];
  const zeros = Object.fromEntries(counts.map((column) => [column, 0]));
  const rows = [...byKey]
    .filter(([, sums]) => Object.values(sums).some(Boolean))
    .map(([joined, sums]) => {
      const [streetId, part] = joined.split(' ');
      return { orgId, streetId, ...(key[0] && { [key[0]]: Number(part) }), ...zeros, ...sums };
    });
  const added = counts.map((column) => [
    column,
    sql`${sql.ref(`${table}.${column}`)} + ${sql.ref(`excluded.${column}`)}`,
  ]);
  const size = sql<number>`${sql.join(
    counts.map((column) => sql`abs(${sql.ref(column)})`),
    sql` + `,
  )}`;
  const stored = await insertMany(db, table, rows as Tables[Table][], (insert) =>
    insert
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'streetId', ...(key as [])])
          .doUpdateSet(Object.fromEntries(added)),
      )
      .returning(['streetId', size.as('size')]),
  );
  const emptied = stored.filter((row) => row.size === 0).map(({ streetId }) => streetId);
  if (emptied.length === 0) return;
  await db
    .deleteFrom(table)
    .where('orgId', '=', orgId)
    .where(isOneOf(db, 'streetId', emptied))
    .where(size, '=', 0)
    .execute();
}

/** The organization's lock must be held. */
export async function updateStreetTallies(
  db: Queries,
  orgId: string,
  changes: readonly CountChange[],
): Promise<void> {
  const roadIds = new Set(changes.flatMap(([{ roadId }]) => roadId ?? []));
  const streets = await streetsOfRoads(db, [...roadIds]);
  const sums = new Map(TABLES.map((table) => [table, new Map<string, Sums>()]));
  const add = (table: Table, key: string, column: string, amount: number): void => {
    if (amount === 0) return;
    const row = sums.get(table)?.get(key) ?? {};
    row[column] = (row[column] ?? 0) + amount;
    sums.get(table)?.set(key, row);
  };
  for (const [defect, step] of changes) {
    const { roadId, severity } = defect;
    const street = roadId === null ? undefined : streets.get(roadId);
    const backlogKey = roadId === null ? NO_ROAD : street?.id;
    if (backlogKey && awaitsWorkOrder(defect))
      add('streetBacklogTallies', backlogKey, `count${severity}`, step);
    if (!street) continue;
    const trend = step * trendOf(defect, street.trendFrom);
    add('streetTallies', street.id, 'trendCount', trend);
    add('streetTallies', street.id, 'trendWear', trend * severity);
    // A rejected or withdrawn finding was never a defect, so it was neither found nor repaired.
    const isRepaired = defect.status === 'resolved';
    if (!isRepaired && !isOpenDefect(defect)) continue;
    add('streetHistory', `${street.id} ${periodOf(defect.firstSeenAt)}`, 'found', step);
    if (isRepaired && defect.resolvedAt !== null)
      add('streetHistory', `${street.id} ${periodOf(defect.resolvedAt)}`, 'repaired', step);
    if (isRepaired) continue;
    add('streetTallies', street.id, `open${severity}`, step);
    add(
      'sectionTallies',
      `${street.id} ${sectionAt(street.middles, defect)}`,
      `open${severity}`,
      step,
    );
  }
  for (const [table, byKey] of sums) await addToTable(db, orgId, table, byKey);
}

export async function clearStreetTallies(
  db: Queries,
  orgId: string,
  streetIds: readonly string[],
): Promise<void> {
  for (const table of TABLES)
    await db
      .deleteFrom(table)
      .where('orgId', '=', orgId)
      .where(isOneOf(db, 'streetId', streetIds))
      .execute();
}
