import { basename } from 'node:path';
import dayjs from 'dayjs';
import { parseDbf, parseShp } from 'shpjs';
import { refusal } from '../faults';
import type { ReadOptions } from '../options';
import { chooseLayer, listZip, unlessDamaged, unzip } from './archive';
import { tableOfFeatures, type SourceTable } from './source-table';
import { decoderFor, decodeText, encodingRefusal } from './text';

const FORMAT = 'zipped shapefile';

/** The parts of one of the archive's shapefiles, by extension. */
function unpack(zip: Uint8Array, wanted: string | undefined): Map<string, Buffer> {
  const stemOf = (path: string): string => path.slice(0, -4).toLowerCase();
  const paths = listZip(FORMAT, zip, /\.(shp|dbf|prj|cpg)$/i);
  const layers = paths
    .filter((path) => /\.shp$/i.test(path))
    .map((path) => ({ name: basename(path).slice(0, -4), stem: stemOf(path) }));
  if (layers.length === 0)
    throw refusal('The zip holds no shapefile. Unzip other formats, and import the file inside.');
  const { stem } = chooseLayer(layers, wanted);
  const parts = unzip(
    FORMAT,
    zip,
    paths.filter((path) => stemOf(path) === stem),
  );
  return new Map(parts.map(([path, bytes]) => [path.slice(-3).toLowerCase(), Buffer.from(bytes)]));
}

/** A .cpg names a code page as Windows and ArcGIS do: 1253, ANSI 1253, 88597. */
function encodingOfCodePage(codePage: string): string {
  return codePage
    .trim()
    .replace(/^(?:ANSI )?(125\d)$/i, 'windows-$1')
    .replace(/^8859-?(\d+)$/, 'iso-8859-$1')
    .replace(/^(65001)?$/, 'UTF-8');
}

function readAttributes(dbf: Buffer, encoding: string): Record<string, unknown>[] {
  const label = Buffer.from(decoderFor(encoding).encoding);
  return unlessDamaged(FORMAT, () => parseDbf(dbf, label)).map((parsed) => {
    const record: Record<string, unknown> = parsed ?? {};
    for (const [name, value] of Object.entries(record)) {
      if (typeof value === 'string' && value.includes('\uFFFD')) throw encodingRefusal(encoding);
      // The parser gives local midnight, and a day of the year 1899 for an empty date.
      if (value instanceof Date)
        record[name] = value.getFullYear() >= 1900 ? dayjs(value).format('YYYY-MM-DD') : null;
    }
    return record;
  });
}

export function readZippedShapefile(
  zip: Uint8Array,
  { encoding, layer }: ReadOptions,
): SourceTable {
  const parts = unpack(zip, layer);
  const [shp, dbf, prj, cpg] = ['shp', 'dbf', 'prj', 'cpg'].map((name) => parts.get(name));
  if (!shp || !dbf) throw refusal('The zip lacks the .dbf file that belongs with its .shp.');
  const geometries = unlessDamaged(FORMAT, () => parseShp(shp));
  const attributes = readAttributes(dbf, encoding ?? encodingOfCodePage(cpg?.toString() ?? ''));
  if (geometries.length !== attributes.length) {
    throw refusal(
      `The shapefile is damaged: it has ${geometries.length} shapes and ${attributes.length} rows.`,
    );
  }
  return tableOfFeatures(
    attributes.map((properties, index) => ({ properties, geometry: geometries[index] })),
    prj && decodeText(prj),
  );
}
