import { batchesOf } from '../../adapters/database/batches';

export interface SourceRow {
  /** As a spreadsheet numbers it, or a feature's place in its file, from 1. */
  row: number;
  /** As `packCells` gives them. */
  cells: string;
  /** A feature's GeoJSON geometry, not yet checked. */
  geometry?: unknown;
  /** Why the row cannot be trusted at all. */
  fault?: string;
}

/** A file of any format, as text cells under column names. */
export interface SourceTable {
  columns: string[];
  rows: SourceRow[];
  /** False where positions are in the cells. */
  hasGeometry: boolean;
  /** The coordinate system that the file declares. */
  crs?: string | undefined;
  /** The sheet or layer that was read, where the file has others. */
  layer?: string | undefined;
}

const CELL_END = '\0';
const SAMPLE_ROWS = 200;
const NO_VALUE = /^(|-+|n\/?a|<?null>?|none|nan|#n\/a)$/i;

/** Also for what exports write in place of nothing. */
export function isBlank(cell: string): boolean {
  return NO_VALUE.test(cell);
}

/** Fixed-width exports pad with NUL, which PostgreSQL cannot store; pasted text brings no-break spaces. */
function cleaned(cell: string): string {
  const isPlain = !cell.includes('\0') && !cell.includes('\u00a0');
  return (isPlain ? cell : cell.replaceAll('\0', '').replaceAll('\u00a0', ' ')).trim();
}

/** A row's cells as one text, which takes far less memory than a list. */
export function packCells(cells: string[]): string {
  return cells.map(cleaned).join(CELL_END);
}

/** Reads cells by their place, and unpacks a row once for all that are read from it in a run. */
export function cellReader(): (row: SourceRow, index: number) => string {
  let last: SourceRow | undefined;
  let cells: string[] = [];
  return (row, index) => {
    if (row !== last) cells = row.cells.split(CELL_END);
    last = row;
    return cells[index] ?? '';
  };
}

/** For each column, its first filled cell in each of many stretches of the table. */
export function sampleColumns({ columns, rows }: SourceTable): string[][] {
  const samples = columns.map((): string[] => []);
  for (const stretch of batchesOf(rows, Math.ceil(rows.length / SAMPLE_ROWS))) {
    const wanted = new Set(columns.keys());
    for (const row of stretch) {
      if (wanted.size === 0) break;
      const cells = row.fault ? [] : row.cells.split(CELL_END);
      for (const index of wanted) {
        const cell = cells[index];
        if (!cell || isBlank(cell)) continue;
        samples[index]?.push(cell);
        wanted.delete(index);
      }
    }
  }
  return samples;
}

function cellText(value: unknown): string {
  if (value === null || value === undefined || Number.isNaN(value)) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

export interface SourceFeature {
  properties: Record<string, unknown>;
  geometry: unknown;
}

export function tableOfFeatures(features: SourceFeature[], crs: string | undefined): SourceTable {
  const names = new Set<string>();
  for (const { properties } of features) for (const name in properties) names.add(name);
  const columns = [...names];
  const rows = features.map(({ properties, geometry }, index) => ({
    row: index + 1,
    cells: packCells(columns.map((name) => cellText(properties[name]))),
    geometry,
  }));
  return { columns, rows, crs, hasGeometry: features.some(({ geometry }) => Boolean(geometry)) };
}
