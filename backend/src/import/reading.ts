import type { Bounds } from '@road-inspect/domain';
import { ColumnFinder } from './columns';
import type { SkippedRow } from './faults';
import { readSourceTable } from './formats/read-file';
import type { SourceTable } from './formats/source-table';
import type { ReadOptions } from './options';

/** One file on its way to becoming records, with all that the user is told about it. */
export interface Reading {
  table: SourceTable;
  finder: ColumnFinder;
  options: ReadOptions;
  /** Around the organization's roads; undefined before it has some. */
  area: Bounds | undefined;
  skipped: SkippedRow[];
  notices: string[];
}

export async function startReading(
  file: string,
  options: ReadOptions,
  area?: Bounds,
): Promise<Reading> {
  const table = await readSourceTable(file, options);
  const finder = new ColumnFinder(table, options.map ?? {});
  return { table, finder, options, area, skipped: [], notices: [] };
}
