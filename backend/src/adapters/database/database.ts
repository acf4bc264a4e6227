import type { Kysely } from 'kysely';
import type { Change } from '../events/change';
import type { Tables } from './tables/index';

export type Engine = 'sqlite' | 'postgres';
export type Queries = Kysely<Tables>;

/** Times are epoch milliseconds, dates are YYYY-MM-DD text and flags are 0 or 1, alike on both engines. */
export type Flag = 0 | 1;

export interface Transaction {
  db: Queries;
  /** Tells every server process about a change, if and when this transaction commits. */
  announce(change: Change): void;
  /** Waits for other writers that took the same name. Defect writers take their organization's id. */
  lock(name: string): Promise<void>;
  /**
   * Whether a bulk writer should add more before it commits. SQLite's commit writes out each changed
   * page, so there it should until another process waits. PostgreSQL's costs next to nothing.
   */
  shouldBatchMore(): boolean;
  /** Before long computing, which PostgreSQL would otherwise take for a paused process. */
  allowLongSilence(): Promise<void>;
}

export interface Database {
  engine: Engine;
  /** Sees committed data only. Inside `write`, use the transaction's own `db`. */
  read: Queries;
  /** Every write goes through here. SQLite has one writer at a time, so keep the work short. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Listens for the committed changes of every process. Null means that some may have been missed. */
  listen(listener: (change: Change | null) => void): Promise<() => Promise<void>>;
  /** Uses more memory for faster writing, for a process that is about to add many rows. */
  favourBulkWrites(): Promise<void>;
  migrate(): Promise<void>;
  close(): Promise<void>;
}
