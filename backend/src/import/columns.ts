import { foldForSearch } from '@road-inspect/domain';
import { AXIS_NAMES, COLUMN_NAMES, ROAD_NAME_COLUMNS, type Field } from './column-names';
import { quoted, refusal } from './faults';
import {
  cellReader,
  sampleColumns,
  type SourceRow,
  type SourceTable,
} from './formats/source-table';
import type { ReadOptions } from './options';

/** A shapefile cuts its column names to this length. */
const CUT_NAME_LENGTH = 10;

export interface Column {
  name: string;
  index: number;
  read(row: SourceRow): string;
}

export function wordsOf(text: string): string[] {
  return foldForSearch(text.normalize('NFKC')).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** With the words of "dateCreated" apart. */
export function spacedName({ name }: Column): string {
  return name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
}

/** A column name without case, accents, separators or a unit in brackets. */
function bareName(name: string): string {
  return wordsOf(name.replace(/\s*[([].*[)\]]$/, '')).join('');
}

function isNamed(column: string, usualName: string): boolean {
  const [bare, usual] = [bareName(column), bareName(usualName)];
  const wasCut = column.length === CUT_NAME_LENGTH && bare.length >= 8 && !KNOWN_NAMES.has(bare);
  return bare === usual || (wasCut && usual.startsWith(bare));
}

const KNOWN_NAMES = new Set(
  [ROAD_NAME_COLUMNS, ...Object.values(COLUMN_NAMES), ...Object.values(AXIS_NAMES)]
    .flat()
    .map(bareName),
);

export function countKnownColumns(cells: string[], mapped: string[]): number {
  const given = mapped.map(bareName);
  const names = new Set(cells.filter((cell) => cell.length < 80).map(bareName));
  return [...names].filter((name) => name && (KNOWN_NAMES.has(name) || given.includes(name)))
    .length;
}

/** Finds the column for each field, and remembers the choices so that they can be shown. */
export class ColumnFinder {
  readonly used = new Map<Field, string>();
  /** The fields whose column was told by its values, and not by its name. */
  readonly inferred = new Set<Field>();
  readonly columns: Column[];
  private readonly sought = new Set<Field>();
  private samples: string[][] | undefined;

  constructor(
    private readonly table: SourceTable,
    private readonly map: NonNullable<ReadOptions['map']>,
  ) {
    const cellOf = cellReader();
    this.columns = table.columns.map((name, index) => ({
      name,
      index,
      read: (row) => cellOf(row, index),
    }));
  }

  isMapped(field: Field): boolean {
    return this.map[field] !== undefined;
  }

  wasSought(field: Field): boolean {
    return this.sought.has(field);
  }

  /** The columns with one of these names, best first. */
  named(names: readonly string[]): Column[] {
    return [
      ...new Set(names.flatMap((usual) => this.columns.filter(({ name }) => isNamed(name, usual)))),
    ];
  }

  /** The columns with one of these names among their words, as in "GPS latitude". */
  mentioning(names: readonly string[]): Column[] {
    const wanted = names.map(bareName);
    return this.columns.filter((column) =>
      wordsOf(spacedName(column)).some((word) => wanted.includes(word)),
    );
  }

  /** Filled cells from all over a column. */
  sample(column: Column): string[] {
    return (this.samples ??= sampleColumns(this.table))[column.index] ?? [];
  }

  /** From 0 to 1, among the filled cells. */
  shareOf(column: Column, test: (value: string) => unknown): number {
    const values = this.sample(column);
    return values.filter((value) => test(value)).length / (values.length || 1);
  }

  /** Of several columns, the first in which most values are understood. */
  mostUnderstood(columns: Column[], understands: (value: string) => unknown): Column | undefined {
    let best: { column?: Column; share: number } = { share: 0 };
    for (const column of columns) {
      const share = this.shareOf(column, understands);
      if (share > best.share) best = { column, share };
    }
    return best.column;
  }

  /** The column that `--map` gives for a field, or else `pick`'s choice among those with a usual name. */
  find(
    field: Field,
    pick: (candidates: Column[]) => Column | undefined = ([first]) => first,
  ): Column | undefined {
    this.sought.add(field);
    const given = this.map[field];
    const column =
      given === undefined ? pick(this.named(COLUMN_NAMES[field])) : this.mapped(field, given);
    if (column) this.used.set(field, column.name);
    return column;
  }

  /** For a field that no name gave: `pick`'s choice among the filled columns that no field uses. */
  infer(field: Field, pick: (unused: Column[]) => Column | undefined): Column | undefined {
    const column = this.isMapped(field) ? undefined : pick(this.unused());
    if (!column) return undefined;
    this.used.set(field, column.name);
    this.inferred.add(field);
    return column;
  }

  unused(): Column[] {
    const taken = new Set(this.used.values());
    return this.columns.filter(
      (column) => column.name && !taken.has(column.name) && this.sample(column).length > 0,
    );
  }

  list(): string {
    return this.table.columns.filter(Boolean).slice(0, 40).map(quoted).join(', ') || 'none';
  }

  private mapped(field: Field, given: string): Column | undefined {
    if (given === '') return undefined;
    const column = this.columns.find(({ name }) => name === given) ?? this.named([given])[0];
    if (column) return column;
    throw refusal(`--map ${field}=${given} names no column. The file has ${this.list()}.`);
  }
}
