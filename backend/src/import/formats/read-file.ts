import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '@road-inspect/domain';
import { refusal, sizeRefusal } from '../faults';
import { READ_FORMATS, type ReadOptions } from '../options';
import { readCsv } from './csv';
import { readGeoJson } from './geojson';
import type { SourceTable } from './source-table';
import { decodeText, encodingRefusal } from './text';

export async function requireReadable(file: string): Promise<void> {
  const found = await stat(file).catch(() => undefined);
  if (!found || found.isDirectory()) throw refusal(`There is no file at ${file}.`);
  if (found.size === 0) throw refusal('The file is empty.');
  if (found.size > LIMITS.importBytes) throw sizeRefusal();
}

export async function readSourceTable(file: string, options: ReadOptions): Promise<SourceTable> {
  await requireReadable(file);
  if (/\.(shp|dbf|shx)$/i.test(file))
    throw refusal('Zip the .shp together with its .dbf, .prj and .cpg, and import the zip.');
  if (/\.(xls|xlsb|ods|numbers)$/i.test(file))
    throw refusal('Save the spreadsheet as .xlsx or CSV, and import that.');
  if (/\.(gpx|xml|gml|gdb|dxf|dwg)$/i.test(file))
    throw refusal(`Import reads ${READ_FORMATS}. Save the file as one of those.`);

  // Loaded on use, so that other files' imports start sooner.
  if (/\.gpkg$/i.test(file))
    return (await import('./geopackage')).readGeoPackage(file, options.layer);
  const bytes = await readFile(file);
  if (/\.zip$/i.test(file))
    return (await import('./shapefile')).readZippedShapefile(bytes, options);
  if (/\.xls[xm]$/i.test(file)) return (await import('./workbook')).readWorkbook(bytes, options);
  if (/\.kml$/i.test(file)) return (await import('./kml')).readKml(bytes, options);
  if (/\.kmz$/i.test(file)) return (await import('./kml')).readKmz(bytes, options);
  const text = decodeText(bytes, options.encoding);
  // UTF-16 with no BOM passes for UTF-8 with a NUL in every other byte.
  if (text.slice(0, 2).includes('\0')) throw encodingRefusal(options.encoding ?? 'UTF-8');
  if (text.trim() === '') throw refusal('The file is empty.');
  return /\.(geo)?json$/i.test(file) || /^\s*\{/.test(text)
    ? readGeoJson(text)
    : readCsv(text, Object.values(options.map ?? {}));
}
