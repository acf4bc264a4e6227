import { LIMITS, problem, type Problem } from '@road-inspect/domain';

/** Stops the whole import, before anything is written. */
export function refusal(message: string): Problem {
  return problem('invalid_input', message);
}

export function sizeRefusal(): Error {
  return refusal(
    `The file is over ${LIMITS.importBytes / 2 ** 20} MB unpacked. Split it and import the parts.`,
  );
}

/** Leaves one row out. Not an `Error`, since a million stack traces would cost more than the import. */
export class RowFault {
  constructor(readonly reason: string) {}
}

export const CUT_SHORT = 'is cut short, as if the file were incomplete';

export interface SkippedRow {
  row: number;
  reason: string;
}

/** A value from the file, short and on one line, for a message. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
}

export function someOf(values: Iterable<string>): string {
  const all = [...values];
  return all.slice(0, 8).map(quoted).join(', ') + (all.length > 8 ? ' and others' : '');
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Reads each row, and lists in `skipped` those for which `read` throws a `RowFault`. */
export function readEach<Row extends { row: number }, Result>(
  rows: Row[],
  skipped: SkippedRow[],
  read: (row: Row) => Result,
): Result[] {
  const results: Result[] = [];
  for (const row of rows) {
    try {
      results.push(read(row));
    } catch (error) {
      if (!(error instanceof RowFault)) throw error;
      skipped.push({ row: row.row, reason: error.reason });
    }
  }
  return results;
}
