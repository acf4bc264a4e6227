import { parse, type Options } from 'csv-parse/sync';
import { countKnownColumns } from '../columns';
import { messageOf, refusal } from '../faults';
import type { SourceRow, SourceTable } from './source-table';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 30;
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

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...LENIENT, delimiter });
  } catch (error) {
    throw refusal(`The file is not complete CSV. ${messageOf(error)}`);
  }
}

/** `mapped` holds the column names that the user gave, which help to find the header. */
export function readCsv(text: string, mapped: string[]): SourceTable {
  const { delimiter, index: headerIndex } = findHeader(text, mapped);
  const records = parseRecords(text, delimiter);
  const columns = (records[headerIndex] ?? []).map((name) => name.trim());
  const endsMidLine = !/[\r\n]$/.test(text.slice(-1));

  const rows: SourceRow[] = [];
  records.forEach((cells, index) => {
    if (index <= headerIndex || !cells.some(isFilled)) return;
    const row: SourceRow = { row: index + 1, cells };
    if (cells.length > columns.length && cells.slice(columns.length).some(isFilled)) {
      row.fault = `has ${cells.length} cells under ${columns.length} columns; a value with "${delimiter}" in it needs quotes`;
    } else if (
      endsMidLine &&
      index === records.length - 1 &&
      cells.length < columns.length &&
      rows.every((earlier) => earlier.cells.length >= columns.length)
    ) {
      row.fault = 'is cut short, as if the file were incomplete';
    }
    rows.push(row);
  });
  const last = rows.at(-1);
  if (last && TOTAL.test(last.cells[0] ?? '')) last.fault = 'is a line of totals';
  return { columns, rows, hasGeometry: false };
}
