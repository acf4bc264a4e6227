import { countKnownColumns } from '../columns';
import { packCells, type SourceRow, type SourceTable } from './source-table';

// What a CSV file and a worksheet share: a header under some title rows, and perhaps a line of totals.

export const ROWS_SEARCHED_FOR_HEADER = 30;
const COORDINATE = /\d\.\d{2,}\D+\d+\.\d{2}|^-?\d+[.,]\d{4,}$/;
const TOTAL = /^\s*(grand total|total[es]?|sum|σύνολο|всього|разом):?\s*$/i;

export interface Header {
  index: number;
  knownColumns: number;
  score: number;
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** The early row that names most known columns, or else the widest. `mapped` has the names that the user gave. */
export function findHeader(earlyRows: string[][], mapped: string[]): Header {
  let best = { index: 0, knownColumns: 0, score: -1 };
  earlyRows.forEach((cells, index) => {
    const width = cells.filter(isFilled).length;
    const knownColumns = countKnownColumns(cells, mapped);
    const isUnlikely = index > 0 && (width < 2 || cells.some((cell) => COORDINATE.test(cell)));
    const score = isUnlikely ? 0 : knownColumns * 1000 + width;
    if (score > best.score) best = { index, knownColumns, score };
  });
  return best;
}

/** Makes a table of every record, given in order. */
export class Grid {
  columns: string[] = [];
  private readonly rows: SourceRow[] = [];
  private records = 0;
  private lastLabel = '';

  constructor(private readonly headerIndex: number) {}

  /** Gives the row, unless the record is empty or no data. */
  add(cells: string[]): SourceRow | undefined {
    const index = this.records++;
    if (index === this.headerIndex) this.columns = cells.map((name) => name.trim());
    if (index <= this.headerIndex || !cells.some(isFilled)) return undefined;
    const row = { row: index + 1, cells: packCells(cells) };
    this.lastLabel = cells.find(isFilled) ?? '';
    this.rows.push(row);
    return row;
  }

  finish(): SourceTable {
    const last = this.rows.at(-1);
    if (last && TOTAL.test(this.lastLabel)) last.fault = 'is a line of totals';
    return { columns: this.columns, rows: this.rows, hasGeometry: false };
  }
}
