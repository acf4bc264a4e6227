import type { Bounds } from '@road-inspect/domain';
import { ColumnFinder } from './columns';
import type { Projection } from './crs';
import { quoted, type SkippedRow } from './faults';
import { readSourceTable } from './formats/read-file';
import type { SourceTable } from './formats/source-table';
import type { ReadOptions } from './options';

/** One file on its way to becoming records, with all that the user is told about it. */
export interface Reading {
  table: SourceTable;
  finder: ColumnFinder;
  options: ReadOptions;
  /** Undefined where coordinates are WGS 84 degrees already. */
  project: Projection | undefined;
  /** Around the organization's roads; undefined before it has some. */
  area: Bounds | undefined;
  skipped: SkippedRow[];
  notices: string[];
}

const WGS84 = /(CRS:?84|^WGS ?84|(^|\D)4326)$|^GEOGCS\["(GCS_)?WGS.(19)?84"/i;

/** Few files need the list of coordinate systems, which is slow to load. */
async function loadProjection(crs = ''): Promise<Projection | undefined> {
  return crs === '' || WGS84.test(crs) ? undefined : (await import('./crs')).projectionOf(crs);
}

export async function startReading(
  file: string,
  options: ReadOptions,
  area?: Bounds,
  readTable = readSourceTable,
): Promise<Reading> {
  const table = await readTable(file, options);
  const finder = new ColumnFinder(table, options.map ?? {});
  const project = await loadProjection((options.crs ?? table.crs)?.trim());
  const notices = table.layer ? [`Read ${quoted(table.layer)}. Choose another with --layer.`] : [];
  return { table, finder, options, project, area, skipped: [], notices };
}
