import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { Parser } from 'csv-parse';
import { parse, type Options } from 'csv-parse/sync';
import { CUT_SHORT, messageOf, refusal } from '../faults';
import { findHeader, Grid, isFilled, ROWS_SEARCHED_FOR_HEADER, type Header } from './grid';
import type { SourceRow, SourceTable } from './source-table';

const DELIMITERS = [',', ';', '\t', '|'];
const BYTES_PER_PIECE = 64 * 1024;
const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** The delimiter is the one under which the best header is found. */
function findLayout(text: string, mapped: string[]): Header & { delimiter: string } {
  return DELIMITERS.map((delimiter) => {
    const options = { delimiter, to: ROWS_SEARCHED_FOR_HEADER, skip_records_with_error: true };
    const earlyRows = parse(text.slice(0, 1_000_000), { ...LENIENT, ...options });
    return { ...findHeader(earlyRows, mapped), delimiter };
  }).reduce((best, layout) => (layout.score > best.score ? layout : best));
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
  const { delimiter, index } = findLayout(text, mapped);
  const grid = new Grid(index);
  let firstShortRow: SourceRow | undefined;

  await forEachRecord(text, delimiter, (cells) => {
    const row = grid.add(cells);
    const width = grid.columns.length;
    if (row && cells.length > width && cells.slice(width).some(isFilled))
      row.fault = `has ${cells.length} cells under ${width} columns; a value with "${delimiter}" in it needs quotes`;
    if (cells.length < width) firstShortRow ??= row;
  });

  const table = grid.finish();
  const endsMidLine = !/[\r\n]$/.test(text.slice(-1));
  if (firstShortRow && endsMidLine && firstShortRow === table.rows.at(-1))
    firstShortRow.fault ??= CUT_SHORT;
  return table;
}
