import type { LatLng } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { Entry } from '../entries';

export interface StoredRecord {
  key: string;
  at: LatLng;
  name: string;
  fingerprint: string;
}

/** How an import reaches one kind of record. Keys here are those that `keyFor` gives. */
export interface Store<Content> {
  keyFor(orgId: string, keyInFile: string): string;
  /** Equal to a stored record's when importing `content` would change nothing. */
  fingerprintOf(content: Content): string;
  nameOf(content: Content): string;
  /** Whether an import may change a record's position. */
  canMove: boolean;
  find(db: Queries, orgId: string, keys: string[]): Promise<StoredRecord[]>;
  /** Those that people have worked on in the app, in a way that a file must not overwrite. */
  findDecided(db: Queries, keys: string[]): Promise<Set<string>>;
  add(
    transaction: Transaction,
    orgId: string,
    entries: Entry<Content>[],
    now: number,
  ): Promise<unknown>;
  change(
    transaction: Transaction,
    orgId: string,
    entries: Entry<Content>[],
    now: number,
  ): Promise<unknown>;
  /** Deletes what `add` wrote, except a record that other work refers to by now. */
  remove(transaction: Transaction, orgId: string, keys: string[]): Promise<void>;
}
