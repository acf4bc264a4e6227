import { randomUUID } from 'node:crypto';
import { distanceM, type Bounds } from '@road-inspect/domain';
import { PostgresIntrospector, sql } from 'kysely';
import type { Database, Queries, Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { StreetRow } from '../../adapters/database/tables/streets';
import { markRevised } from '../network/revisions';
import { loadRoadIndex, type IndexedRoad } from '../network/road-index';
import { groupBy, groupIntoStreets, groupKeyOf, MAX_GAP_M } from './grouping';
import { boundsOfAll, boxOf, Plane } from './plane';
import { recountStreets } from './recount';
import { sectionMiddles } from './sections';
import { trendStart } from './street-tallies';

const DESCRIBED = ['name', 'groupKey', 'lengthM', 'lat', 'lng', 'bounds', 'sections'] as const;
type Description = Pick<StreetRow, (typeof DESCRIBED)[number]>;

const lengthOf = (roads: IndexedRoad[]): number =>
  roads.reduce((sum, road) => sum + road.lengthM, 0);

function describe(roads: IndexedRoad[]): Description {
  const bounds = boundsOfAll(roads);
  const middles = sectionMiddles(
    roads.flatMap(({ lines }) => lines),
    bounds,
  );
  const [lng, lat] = middles[Math.floor(middles.length / 2)] ?? bounds;
  // Its roads may spell it differently, and the spelling with the most length wins.
  const spellings = groupBy(roads, ({ name, ref }) => name.trim() || (ref?.trim() ?? ''));
  const [name, spelt] = [...spellings].reduce((a, b) => (lengthOf(b[1]) > lengthOf(a[1]) ? b : a));
  return {
    name,
    groupKey: spelt[0] ? groupKeyOf(spelt[0]) : '',
    lengthM: lengthOf(roads),
    lat,
    lng,
    bounds: JSON.stringify(bounds),
    sections: JSON.stringify(middles),
  };
}

interface Group {
  roads: IndexedRoad[];
  description: Description;
  id?: string;
}

function areClose(a: Bounds, b: Bounds): boolean {
  const plane = new Plane(a);
  const reach = boxOf([plane.point([a[0], a[1]]), plane.point([a[2], a[3]])], MAX_GAP_M);
  const [west, south] = plane.point([b[0], b[1]]);
  const [east, north] = plane.point([b[2], b[3]]);
  return west <= reach[2] && east >= reach[0] && south <= reach[3] && north >= reach[1];
}

/** An id goes to the group with most of its old roads, or else to one of its name in its place. */
function keepIds(groups: Group[], stored: StreetRow[]): void {
  const free = new Set(stored.map(({ id }) => id));
  const claim = (group: Group, id: string | null | undefined): void => {
    if (!group.id && id && free.delete(id)) group.id = id;
  };
  const shares = groups.flatMap((group) =>
    [...groupBy(group.roads, ({ streetId }) => streetId)].map(([id, roads]) => ({
      group,
      id,
      lengthM: lengthOf(roads),
    })),
  );
  for (const { group, id } of shares.sort((a, b) => b.lengthM - a.lengthM)) claim(group, id);

  // With no name to go by, only the very same place will do.
  const keyOf = ({ groupKey, bounds }: Description): string => groupKey || bounds;
  const boundsIn = ({ bounds }: Description): Bounds => JSON.parse(bounds) as Bounds;
  const namesakes = groupBy(
    stored.filter(({ id }) => free.has(id)),
    keyOf,
  );
  for (const group of groups.filter(({ id }) => !id)) {
    const { description } = group;
    const close = (namesakes.get(keyOf(description)) ?? [])
      .filter((street) => free.has(street.id) && areClose(boundsIn(street), boundsIn(description)))
      .sort((a, b) => distanceM(a, description) - distanceM(b, description));
    claim(group, close[0]?.id);
  }
}

async function moveRoads(db: Queries, moves: { id: string; streetId: string }[]): Promise<void> {
  if (moves.length === 0) return;
  const pairs = JSON.stringify(Object.fromEntries(moves.map(({ id, streetId }) => [id, streetId])));
  const update =
    db.introspection instanceof PostgresIntrospector
      ? sql`update roads set street_id = moved.value::uuid from json_each_text(${pairs}::json) as moved where roads.id = moved.key::uuid`
      : sql`update roads set street_id = moved.value from json_each(${pairs}) as moved where roads.id = moved.key`;
  await update.execute(db);
}

/** Works out an organization's streets from its roads, and recounts those that changed. */
export async function regroupStreets(
  transaction: Transaction,
  orgId: string,
  now: number,
): Promise<void> {
  const { db } = transaction;
  await transaction.lock(orgId);
  await transaction.allowLongSilence();
  const { items: roads } = await loadRoadIndex(db, orgId);
  const stored = await db.selectFrom('streets').selectAll().where('orgId', '=', orgId).execute();
  const groups = groupIntoStreets(roads).map((members): Group => ({
    roads: members,
    description: describe(members),
  }));
  keepIds(groups, stored);

  const unclaimed = new Map(stored.map((street) => [street.id, street]));
  const rows: StreetRow[] = [];
  const moves: { id: string; streetId: string }[] = [];
  const changed = new Set<string | null>();
  for (const { id = randomUUID(), roads: members, description } of groups) {
    const before = unclaimed.get(id);
    unclaimed.delete(id);
    if (DESCRIBED.some((column) => before?.[column] !== description[column]))
      rows.push({ ...description, id, orgId, trendFrom: trendStart(now) });
    for (const road of members.filter(({ streetId }) => streetId !== id)) {
      moves.push({ id: road.id, streetId: id });
      changed.add(road.streetId).add(id);
    }
  }
  for (const street of unclaimed.values())
    if (street.lengthM > 0) rows.push({ ...street, lengthM: 0 });
  for (const { id } of rows) changed.add(id);

  const retired = db
    .selectFrom('roads')
    .where('orgId', '=', orgId)
    .where('retiredAt', 'is not', null)
    .where('streetId', 'is not', null);
  for (const { streetId } of await retired.select('streetId').execute()) changed.add(streetId);
  if (changed.size === 0) return;

  const replaced = DESCRIBED.map((column) => [column, sql.ref(`excluded.${column}`)]);
  await insertMany(db, 'streets', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('id').doUpdateSet(Object.fromEntries(replaced)),
    ),
  );
  await db
    .updateTable('roads')
    .set({ streetId: null })
    .where('id', 'in', retired.select('id'))
    .execute();
  await moveRoads(db, moves);
  await recountStreets(
    db,
    orgId,
    [...changed].filter((id) => id !== null),
    now,
  );
  await markRevised(transaction, orgId, 'roads');
}

/** Finishes what a migration left to do: any organization with roads and no streets is grouped. */
export async function groupNewRoads(database: Database, now: number): Promise<void> {
  const ungrouped = await database.read
    .selectFrom('organizations')
    .select('id')
    .where(({ and, exists, not, selectFrom }) =>
      and([
        exists(selectFrom('roads').select('id').whereRef('orgId', '=', 'organizations.id')),
        not(exists(selectFrom('streets').select('id').whereRef('orgId', '=', 'organizations.id'))),
      ]),
    )
    .execute();
  for (const { id } of ungrouped)
    await database.write((transaction) => regroupStreets(transaction, id, now));
}
