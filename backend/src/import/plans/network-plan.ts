import { anchorOf, type Geometry } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { inExternalIdOrder, ROWS_PER_READ } from '../../application/network/revisions';
import { sourceIdOf } from '../../application/network/source-id';
import type { Entry } from '../entries';
import {
  labelOf,
  shapeOf,
  type NetworkContent,
  type NetworkKind,
  type NetworkRow,
} from '../stores/network-kind';
import { chooseIdSet, emptyPlan, isSameThing, type Located, type Plan } from './plan';
import { isSameShape, shapeFinder } from './same-shape';

export interface KnownIds {
  idSetCount: number;
  /** Of the rows that were left out, whose records the file still mentions. */
  skippedIds: Set<string>;
}

async function loadRows<Row extends NetworkRow>(
  db: Queries,
  orgId: string,
  table: 'roads' | 'assets',
): Promise<Row[]> {
  const pages = inExternalIdOrder((after) =>
    db
      .selectFrom(table)
      .selectAll()
      .where('orgId', '=', orgId)
      .where('externalId', '>', after)
      .orderBy('externalId')
      .limit(ROWS_PER_READ)
      .execute(),
  );
  const rows: Row[] = [];
  for await (const page of pages) rows.push(...(page as Row[]));
  return rows;
}

function located(row: NetworkRow): Located {
  return { name: row.name, at: anchorOf(JSON.parse(row.geometry) as Geometry) };
}

/** Pairs entries with stored rows: by id and shape, then by shape, since files are renumbered, and last by id. */
function pairUp<Content extends NetworkContent, Row extends NetworkRow>(
  kind: NetworkKind<Content, Row>,
  entries: Entry<Content>[],
  byKey: Map<string, Row>,
): Map<Entry<Content>, Row> {
  const pairs = new Map<Entry<Content>, Row>();
  const free = new Set(byKey.values());
  function pairRest(
    choose: (entry: Entry<Content>, holder: Row | undefined) => Row | false | undefined,
  ): void {
    for (const entry of entries) {
      const row = !pairs.has(entry) && choose(entry, byKey.get(entry.key));
      if (row && free.delete(row)) pairs.set(entry, row);
    }
  }

  pairRest(
    ({ content }, holder) =>
      holder &&
      (holder.geometry === JSON.stringify(content.geometry) ||
        isSameShape(shapeOf(holder), content.geometry)) &&
      holder,
  );
  if (pairs.size === entries.length) return pairs;
  const findShape = shapeFinder([...free], shapeOf);
  const alike = ({ content }: Entry<Content>): Row[] =>
    findShape(content.geometry)
      .filter((row) => free.has(row) && kind.couldBe(row, content))
      .sort((a, b) => Number(a.retiredAt !== null) - Number(b.retiredAt !== null));
  pairRest((entry) => alike(entry).find(({ name }) => name === entry.content.name));
  pairRest((entry) => alike(entry)[0]);
  // A retired record's id may have been given to something else since.
  pairRest(
    ({ at, content: { name } }, holder) =>
      holder && (holder.retiredAt === null || isSameThing({ at, name }, located(holder))) && holder,
  );
  return pairs;
}

/** Sorts a file's entries into new, changed and unchanged, and writes nothing. Each is given its stored key in place. */
export async function planNetwork<Content extends NetworkContent, Row extends NetworkRow>(
  kind: NetworkKind<Content, Row>,
  db: Queries,
  orgId: string,
  entries: Entry<Content>[],
  { idSetCount, skippedIds }: KnownIds,
): Promise<Plan<Content>> {
  const rows = await loadRows<Row>(db, orgId, kind.table);
  const byKey = new Map(rows.map((row) => [row.externalId, row]));
  const places = new Map(rows.map((row) => [row.externalId, located(row)]));
  const { idSet, keys } = await chooseIdSet(
    { keyFor: (key) => key, find: () => places, nameOf: ({ name }) => name },
    entries,
    idSetCount,
  );
  for (const [index, entry] of entries.entries()) entry.key = keys[index] ?? '';

  const pairs = pairUp(kind, entries, byKey);
  const plan = emptyPlan<Content>(idSet);
  const wanted = new Set(keys);
  for (const entry of entries) {
    const row = pairs.get(entry);
    if (!row) {
      plan.added.push(entry);
      continue;
    }
    // A row with no id takes away none.
    if (!entry.hasId && sourceIdOf(row) !== null && !wanted.has(row.externalId))
      entry.key = row.externalId;
    const reason = kind.objection(row, entry.content);
    const columns = Object.entries({ ...kind.revised(row, entry.content), externalId: entry.key });
    if (reason) plan.skipped.push({ row: entry.row, reason });
    else if (columns.every(([name, value]) => row[name as keyof Row] === value)) plan.unchanged++;
    else plan.changed.push({ id: row.id, ...entry });
  }

  const mentioned = new Set(pairs.values());
  const isExpected = kind.scopeOf(
    entries.map(({ content }) => content),
    [...mentioned],
  );
  plan.unmentioned = rows
    .filter((row) => !mentioned.has(row) && row.retiredAt === null && isExpected(row))
    .filter((row) => !skippedIds.has(sourceIdOf(row) ?? ''))
    .map((row) => ({ id: row.id, label: labelOf(row), isEdited: kind.isEdited(row) }));
  return plan;
}
