import { isDeepStrictEqual } from 'node:util';
import type { LatLng } from '@road-inspect/domain';
import { sha256 } from '../adapters/hash';
import type { Column } from './columns';
import type { SourceRow } from './formats/source-table';
import { quoted, readEach, RowFault } from './faults';
import type { PlacedRow } from './positions';
import type { Reading } from './reading';

export const LONGEST_ID = 200;

/** A row that is ready to be stored. */
export interface Entry<Content> {
  row: number;
  /** Unique in the file, and the same when the file is imported again. */
  key: string;
  /** Whether the key is the file's own id, which an unrelated file may use too. */
  hasId: boolean;
  /** For a row with no id, the key that it had when less of its file was understood. */
  formerKey?: string;
  at: LatLng;
  content: Content;
}

export interface EntryRules<Content> {
  idColumn: Column | undefined;
  read(row: PlacedRow): Content;
  /** What tells a row with no id from the others. */
  identity(row: PlacedRow, content: Content): unknown;
  formerIdentity?: ((row: PlacedRow, content: Content) => unknown) | undefined;
  /** Whether several rows under one id are parts of a whole, as the stretches of a road are. */
  mayShareId: boolean;
}

export function withinLimit(text: string, limit: number, field: string): string {
  if (text.length > limit) throw new RowFault(`has a ${field} of over ${limit} characters`);
  return text;
}

export function withExternalIds<Content>(
  entries: Entry<Content>[],
): (Content & { externalId: string })[] {
  return entries.map(({ key, content }) => ({ externalId: key, ...content }));
}

function isCopy(first: PlacedRow, second: PlacedRow): boolean {
  return isDeepStrictEqual(
    [first.cells, first.at, first.shape],
    [second.cells, second.at, second.shape],
  );
}

export function idIn(column: Column | undefined, row: SourceRow): string {
  // Spreadsheets and shapefiles may write the id 17 as 17.0.
  return (column?.read(row) ?? '').replace(/^(\d+)\.0$/, '$1');
}

function keyOf(identity: unknown): string {
  return `~${sha256(JSON.stringify(identity)).slice(0, 24)}`;
}

/** Gives a key as it is the first time, and with its count after that. */
function repeatNumberer(): (key: string) => string {
  const counts = new Map<string, number>();
  return (key) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count === 1 ? key : `${key}\t${count}`;
  };
}

export function readEntries<Content>(
  { skipped }: Reading,
  rows: PlacedRow[],
  rules: EntryRules<Content>,
): Entry<Content>[] {
  const firstRows = new Map<string, PlacedRow>();
  const [numbered, formerlyNumbered] = [repeatNumberer(), repeatNumberer()];
  return readEach(rows, skipped, (row) => {
    const content = rules.read(row);
    const id = withinLimit(idIn(rules.idColumn, row), LONGEST_ID, 'record id');
    const entry: Entry<Content> = { row: row.row, key: id, hasId: id !== '', at: row.at, content };
    if (!id) {
      entry.key = numbered(keyOf(rules.identity(row, content)));
      if (rules.formerIdentity)
        entry.formerKey = formerlyNumbered(keyOf(rules.formerIdentity(row, content)));
      return entry;
    }
    const first = firstRows.get(id);
    if (first && (!rules.mayShareId || isCopy(first, row)))
      throw new RowFault(`repeats the id ${quoted(id)} of row ${first.row}`);
    if (!first) firstRows.set(id, row);
    if (rules.mayShareId) entry.key = numbered(id);
    return entry;
  });
}
