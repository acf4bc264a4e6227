import { geojsonToWKT } from '@terraformer/wkt';
import { stringify } from 'csv-stringify/sync';
import type { Cell, ExportRow } from './datasets';

type Writer = (columns: string[], pages: AsyncIterable<ExportRow[]>) => AsyncGenerator<string>;

async function* geojson(
  columns: string[],
  pages: AsyncIterable<ExportRow[]>,
): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of pages) {
    if (rows.length === 0) continue;
    const features = rows.map((row) =>
      JSON.stringify({
        type: 'Feature',
        properties: Object.fromEntries(columns.map((name, index) => [name, row.cells[index]])),
        geometry: row.shape ?? (row.at && { type: 'Point', coordinates: [row.at.lng, row.at.lat] }),
      }),
    );
    yield separator + features.join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

function csvLines(records: Cell[][]): string {
  return stringify(records, {
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    // A negative longitude is no formula.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
}

/** The BOM makes Excel read UTF-8, and GDAL takes a column named WKT as the geometry. */
async function* csv(columns: string[], pages: AsyncIterable<ExportRow[]>): AsyncGenerator<string> {
  yield `\uFEFF${[...columns, 'latitude', 'longitude', 'WKT'].join(',')}\r\n`;
  for await (const rows of pages) {
    yield csvLines(
      rows.map(({ at, shape, cells }) => [
        ...cells,
        ...(at
          ? [at.lat, at.lng, shape ? geojsonToWKT(shape) : `POINT (${at.lng} ${at.lat})`]
          : [null, null, null]),
      ]),
    );
  }
}

export const FORMATS = { geojson, csv } satisfies Record<string, Writer>;
