import { SECOND_MS } from '@road-inspect/domain';
import readWorkbookFile from 'read-excel-file/node';
import type { ReadOptions } from '../options';
import { chooseLayer, damageRefusal, listZip } from './archive';
import { findHeader, Grid, ROWS_SEARCHED_FOR_HEADER } from './grid';
import type { SourceTable } from './source-table';

const FORMAT = 'workbook';

function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // A workbook's times have no zone, and the library gives their clock reading as if in UTC.
  const clock = new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
  return (clock.toJSON() ?? '').replace(/(T00:00:00)?\.000Z$/, '');
}

export async function readWorkbook(bytes: Buffer, options: ReadOptions): Promise<SourceTable> {
  listZip(FORMAT, bytes, /\.xml$/i);
  const workbook = await readWorkbookFile(bytes).catch((error: unknown) => {
    throw damageRefusal(FORMAT, error);
  });
  const sheets = workbook
    .filter(({ data }) => data.length > 0)
    .map(({ sheet: name, data }) => {
      const earlyRows = data.slice(0, ROWS_SEARCHED_FOR_HEADER).map((row) => row.map(cellText));
      return { name, data, header: findHeader(earlyRows, Object.values(options.map ?? {})) };
    });
  // Notes and look-up lists are passed over.
  const tables = sheets.filter(({ header }) => header.knownColumns >= 2);
  const { name, data, header } = chooseLayer(
    sheets,
    options.layer,
    tables.length > 0 ? tables : sheets,
  );
  const grid = new Grid(header.index);
  for (const row of data) grid.add(row.map(cellText));
  return { ...grid.finish(), layer: sheets.length > 1 ? name : undefined };
}
