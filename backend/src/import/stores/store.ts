import { sql } from 'kysely';
import { isOneOf } from '../../adapters/database/one-of';
import type { Tables } from '../../adapters/database/tables';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { ImportRow } from '../../adapters/database/tables/imports';
import type { Services } from '../../application/services';
import type { Entry } from '../entries';
import type { SkippedRow } from '../faults';
import type { Change } from '../plans/plan';

/** A record's id, with the values that its changed columns had. */
export type Former = { id: string } & Record<string, unknown>;

/** What one batch of an import wrote, which is all that taking it back needs. */
export interface Written {
  added: string[];
  former: Former[];
  /** The time that the import stamped on its records. */
  at: number;
}

export interface Outcome extends Partial<Omit<Written, 'at'>> {
  /** Rows that someone decided on in the app after the plan was made. */
  declined?: SkippedRow[];
}

export interface KeptRecord {
  id: string;
  label: string;
}

export interface Writing {
  run: ImportRow;
  now: number;
}

export interface Undoer {
  /** The records that people or cameras have worked on since, which stay as they are. */
  findWorkedOn(db: Queries, written: Written): Promise<KeptRecord[]>;
  takeBack(
    transaction: Transaction,
    orgId: string,
    written: Written,
    kept: Set<string>,
  ): Promise<void>;
}

export type Adder<Content> = (
  transaction: Transaction,
  entries: Entry<Content>[],
) => Promise<Outcome>;

/** How an import writes one kind of record. */
export interface Store<Content> extends Undoer {
  /** Gets ready to add `count` records, in batches that may run side by side. */
  startAdding(services: Services, writing: Writing, count: number): Promise<Adder<Content>>;
  /** The organization's lock is held, as it is for `retire` and `takeBack`. */
  change(transaction: Transaction, writing: Writing, changes: Change<Content>[]): Promise<Outcome>;
  retire?(transaction: Transaction, writing: Writing, ids: string[]): Promise<Outcome>;
}

export function formerOf<Row extends { id: string }>(before: Row, after: Partial<Row>): Former {
  const former: Former = { id: before.id };
  for (const column in after)
    if (column !== 'version' && after[column] !== before[column])
      former[column as string] = before[column];
  return former;
}

/** The ids among `ids` that a column of another table names. */
export async function referredTo(
  db: Queries,
  references: readonly (readonly [table: keyof Tables, column: string])[],
  ids: string[],
): Promise<Set<string>> {
  const found = new Set<string>();
  for (const [table, column] of ids.length > 0 ? references : []) {
    const { rows } = await sql<{
      id: string;
    }>`select distinct ${sql.ref(column)} as id from ${sql.table(table)}
      where ${isOneOf(db, column, ids)}`.execute(db);
    for (const { id } of rows) found.add(id);
  }
  return found;
}
