import { LIMITS } from '@road-inspect/domain';
import dayjs from 'dayjs';
import { unzipSync } from 'fflate';
import { parseDbf, parseShp } from 'shpjs';
import { messageOf, refusal, sizeRefusal } from '../faults';
import { tableOfFeatures, type SourceTable } from './source-table';
import { decoderFor, decodeText, encodingRefusal } from './text';

const PART = /\.(shp|dbf|prj|cpg)$/i;

function unlessDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw refusal(`The zipped shapefile is damaged (${messageOf(error)}).`);
  }
}

/** The parts of the archive's one shapefile, by extension. */
function unpack(zip: Uint8Array): Map<string, Buffer> {
  let unpackedBytes = 0;
  const entries = unlessDamaged(() =>
    unzipSync(zip, {
      filter({ name, originalSize }) {
        if (!PART.test(name) || name.includes('__MACOSX')) return false;
        unpackedBytes += originalSize;
        return unpackedBytes <= LIMITS.importBytes;
      },
    }),
  );
  if (unpackedBytes > LIMITS.importBytes) throw sizeRefusal();

  const layers = Object.keys(entries).filter((name) => /\.shp$/i.test(name));
  const [layer] = layers;
  if (!layer)
    throw refusal(
      'The zip holds no shapefile. Save a spreadsheet as CSV, and unzip other formats.',
    );
  if (layers.length > 1)
    throw refusal(`The zip holds several shapefiles (${layers.join(', ')}). Zip one at a time.`);
  const stem = (name: string): string => name.slice(0, -4).toLowerCase();
  return new Map(
    Object.entries(entries)
      .filter(([name]) => stem(name) === stem(layer))
      .map(([name, bytes]) => [name.slice(-3).toLowerCase(), Buffer.from(bytes)]),
  );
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
  return unlessDamaged(() => parseDbf(dbf, label)).map((parsed) => {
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

export function readZippedShapefile(zip: Uint8Array, encoding: string | undefined): SourceTable {
  const parts = unpack(zip);
  const [shp, dbf, prj, cpg] = ['shp', 'dbf', 'prj', 'cpg'].map((name) => parts.get(name));
  if (!shp || !dbf) throw refusal('The zip lacks the .dbf file that belongs with its .shp.');
  const geometries = unlessDamaged(() => parseShp(shp));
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
