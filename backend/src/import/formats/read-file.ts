import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '@road-inspect/domain';
import { refusal, sizeRefusal } from '../faults';
import type { ReadOptions } from '../options';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import type { SourceTable } from './source-table';
import { decodeText, encodingRefusal } from './text';

export async function readSourceTable(file: string, options: ReadOptions): Promise<SourceTable> {
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw refusal(`There is no file at ${file}.`);
  if (found.size > LIMITS.importBytes) throw sizeRefusal();
  if (/\.(shp|dbf|shx)$/i.test(file))
    throw refusal('Zip the .shp together with its .dbf, .prj and .cpg, and import the zip.');
  if (/\.(xlsx?|ods|gpkg|km[lz]|gpx|xml)$/i.test(file))
    throw refusal(
      'Import reads GeoJSON, CSV and zipped shapefiles. Save the file as one of those.',
    );

  const bytes = await readFile(file);
  // Loaded on use, so that other files' imports start sooner.
  if (/\.zip$/i.test(file))
    return (await import('./shapefile')).readZippedShapefile(bytes, options.encoding);
  const text = decodeText(bytes, options.encoding);
  // UTF-16 with no BOM passes for UTF-8 with a NUL in every other byte.
  if (text.slice(0, 2).includes('\0')) throw encodingRefusal(options.encoding ?? 'UTF-8');
  if (text.trim() === '') throw refusal('The file is empty.');
  return /\.(geo)?json$/i.test(file) || /^\s*\{/.test(text)
    ? readGeoJson(text)
    : readCsv(text, Object.values(options.map ?? {}));
}
