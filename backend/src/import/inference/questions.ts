import type { Field } from '../column-names';
import type { Column } from '../columns';
import { quoted, refusal, someOf } from '../faults';
import type { Reading } from '../reading';

const ROWS_COMPARED = 2000;

/** Stops the import where a default could be wrong. `what` completes "may hold …". */
export function question(field: Field, columns: Column[], what: string): Error {
  const [only, other] = columns;
  const [subject, choice] =
    only && !other
      ? [`The column ${quoted(only.name)} may hold ${what}. If it does`, quoted(only.name)]
      : [
          `The columns ${someOf(columns.map(({ name }) => name))} may hold ${what}. If one does`,
          'COLUMN',
        ];
  return refusal(
    `${subject}, give --map ${field}=${choice}. If not, give --map ${field}= with no column.`,
  );
}

/**
 * The candidate, if there is one reading. Several are one reading when no row has two meanings in
 * them, and the one that tells most rows' meaning is taken.
 */
export function soleReading(
  { table }: Pick<Reading, 'table'>,
  field: Field,
  candidates: Column[],
  what: string,
  meaningOf: (text: string, column: Column) => unknown = (text) => text || undefined,
): Column | undefined {
  if (candidates.length < 2) return candidates[0];
  const told = candidates.map(() => 0);
  const stride = Math.ceil(table.rows.length / ROWS_COMPARED);
  for (const row of table.rows.filter((_row, index) => index % stride === 0)) {
    const meanings = candidates.map((column) => meaningOf(column.read(row), column));
    if (new Set(meanings.filter((meaning) => meaning !== undefined)).size > 1)
      throw question(field, candidates, what);
    meanings.forEach(
      (meaning, index) => (told[index] = (told[index] ?? 0) + Number(meaning !== undefined)),
    );
  }
  return candidates[told.indexOf(Math.max(...told))];
}
