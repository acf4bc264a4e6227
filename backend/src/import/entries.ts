import { isDeepStrictEqual } from 'node:util';
import type { LatLng } from '@road-inspect/domain';
import { sha256 } from '../adapters/hash';
import { quoted, readEach, RowFault } from './faults';
import type { PlacedRow } from './positions';
import type { Reading } from './reading';

const LONGEST_ID = 200;

/** A row that is ready to be stored. */
export interface Entry<Content> {
  row: number;
  /** Unique in the file, and the same when the file is imported again. */
  key: string;
  /** Whether the key is the file's own id, which an unrelated file may use too. */
  hasId: boolean;
  at: LatLng;
  content: Content;
}

export interface EntryRules<Content> {
  read(row: PlacedRow): Content;
  /** What tells a row with no id from the others. */
  identity(row: PlacedRow, content: Content): unknown;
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

export function readEntries<Content>(
  { finder, skipped }: Reading,
  rows: PlacedRow[],
  rules: EntryRules<Content>,
): Entry<Content>[] {
  const idColumn = finder.find('id');
  const firstRows = new Map<string, PlacedRow>();
  const repeats = new Map<string, number>();
  return readEach(rows, skipped, (row) => {
    const content = rules.read(row);
    // Spreadsheets and shapefiles may write the id 17 as 17.0.
    const id = withinLimit(idColumn?.read(row) ?? '', LONGEST_ID, 'record id').replace(
      /^(\d+)\.0$/,
      '$1',
    );
    const key = id || `~${sha256(JSON.stringify(rules.identity(row, content))).slice(0, 24)}`;
    const entry = { row: row.row, key, hasId: id !== '', at: row.at, content };
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, row);
      return entry;
    }
    if (id && (!rules.mayShareId || isCopy(first, row)))
      throw new RowFault(`repeats the id ${quoted(id)} of row ${first.row}`);
    const count = (repeats.get(key) ?? 1) + 1;
    repeats.set(key, count);
    return { ...entry, key: `${key}\t${count}` };
  });
}
