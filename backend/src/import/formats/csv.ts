import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { Parser } from 'csv-parse';
import { parse, type Options } from 'csv-parse/sync';
import { countKnownColumns } from '../columns';
import { messageOf, refusal } from '../faults';
import { packCells, type SourceRow, type SourceTable } from './source-table';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 30;
const BYTES_PER_PIECE = 64 * 1024;
const TOTAL = /^\s*(grand total|total[es]?|sum|σύνολο|всього|разом):?\s*$/i;
const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** The header is the early row, under any delimiter, that names most known columns; or else the widest. */
function findHeader(text: string, mapped: string[]): { delimiter: string; index: number } {
  let best = { delimiter: ',', index: 0, score: -1 };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to: ROWS_SEARCHED_FOR_HEADER, skip_records_with_error: true };
    parse(text.slice(0, 1_000_000), { ...LENIENT, ...options }).forEach((cells, index) => {
      const width = cells.filter(isFilled).length;
      const score = width < 2 && index > 0 ? 0 : countKnownColumns(cells, mapped) * 1000 + width;
      if (score > best.score) best = { delimiter, index, score };
    });
  }
  return best;
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += BYTES_PER_PIECE)
    yield bytes.subarray(start, start + BYTES_PER_PIECE);
}

/** A piece at a time, so that the records are never all in memory. */
async function forEachRecord(
  text: string,
  delimiter: string,
  visit: (cells: string[]) => void,
): Promise<void> {
  const parser = new Parser({ ...LENIENT, delimiter }).on('data', visit);
  try {
    await pipeline(Readable.from(piecesOf(Buffer.from(text))), parser);
    await finished(parser);
  } catch (error) {
    throw refusal(`The file is not complete CSV. ${messageOf(error)}`);
  }
}

/** `mapped` holds the column names that the user gave, which help to find the header. */
export async function readCsv(text: string, mapped: string[]): Promise<SourceTable> {
  const { delimiter, index: headerIndex } = findHeader(text, mapped);
  let columns: string[] = [];
  const rows: SourceRow[] = [];
  let records = 0;
  let firstShortRow: number | undefined;
  let lastLabel = '';

  await forEachRecord(text, delimiter, (cells) => {
    const index = records++;
    if (index === headerIndex) columns = cells.map((name) => name.trim());
    if (index <= headerIndex || !cells.some(isFilled)) return;
    const row: SourceRow = { row: index + 1, cells: packCells(cells) };
    if (cells.length > columns.length && cells.slice(columns.length).some(isFilled))
      row.fault = `has ${cells.length} cells under ${columns.length} columns; a value with "${delimiter}" in it needs quotes`;
    if (cells.length < columns.length) firstShortRow ??= row.row;
    lastLabel = cells[0] ?? '';
    rows.push(row);
  });

  const last = rows.at(-1);
  const endsMidLine = !/[\r\n]$/.test(text.slice(-1));
  if (last && endsMidLine && firstShortRow === records)
    last.fault = 'is cut short, as if the file were incomplete';
  if (last && TOTAL.test(lastLabel)) last.fault = 'is a line of totals';
  return { columns, rows, hasGeometry: false };
}
