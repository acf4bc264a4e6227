import type { Queries } from '../database/database';
import type { Change } from './change';

const POLL_MS = 500;
const KEPT_ENTRIES = 2000;

/** SQLite has no NOTIFY, so a table carries changes from the command line to a running server. */
export async function appendToChangeLog(db: Queries, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const { id } = await db
    .insertInto('changeLog')
    .values({ changes: JSON.stringify(changes) })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id % KEPT_ENTRIES === 0) {
    await db
      .deleteFrom('changeLog')
      .where('id', '<=', id - KEPT_ENTRIES)
      .execute();
  }
}

type Listener = (change: Change | null) => void;

export class ChangeLogReader {
  private readonly listeners = new Set<Listener>();
  private lastId = 0;
  private reading: Promise<void> = Promise.resolve();

  constructor(private readonly db: Queries) {}

  async listen(listener: Listener): Promise<() => Promise<void>> {
    if (this.listeners.size === 0) {
      const newest = await this.db
        .selectFrom('changeLog')
        .select('id')
        .orderBy('id', 'desc')
        .limit(1)
        .executeTakeFirst();
      this.lastId = newest?.id ?? 0;
    }
    this.listeners.add(listener);
    const timer = setInterval(() => this.catchUp(), POLL_MS);
    return () => {
      clearInterval(timer);
      this.listeners.delete(listener);
      return this.reading;
    };
  }

  catchUp(): void {
    if (this.listeners.size === 0) return;
    this.reading = this.reading.then(() => this.readNewEntries()).catch(() => this.tell(null));
  }

  private async readNewEntries(): Promise<void> {
    const entries = await this.db
      .selectFrom('changeLog')
      .selectAll()
      .where('id', '>', this.lastId)
      .orderBy('id')
      .execute();
    for (const { id, changes } of entries) {
      if (id !== this.lastId + 1) this.tell(null);
      this.lastId = id;
      for (const change of JSON.parse(changes) as Change[]) this.tell(change);
    }
  }

  private tell(change: Change | null): void {
    for (const listener of this.listeners) listener(change);
  }
}
