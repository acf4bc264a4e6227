import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { logError, logged } from '../log';
import { readStored } from '../stored-json';
import { storageOf } from './query-keys';

/** Raised when a stored reply's shape changes. Older entries are dropped, and fetched again. */
const FORMAT = 2;
const CACHE_PREFIX = 'cache/';
// Android's AsyncStorage holds 6 MB in all and 2 MB a value. At two bytes a character, this leaves the
// outbox and drafts at least half.
const MAX_CHARACTERS = 1_500_000;
const MAX_CHARACTERS_A_QUERY = 400_000;
const MAX_CHARACTERS_IF_ESSENTIAL = 900_000;
const STORED_PAGES = 3;
const WRITE_DELAY_MS = 500;

const entrySchema = z.object({
  format: z.literal(FORMAT),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});
const pagedSchema = z.object({
  pages: z.array(z.unknown()),
  // JSON turns the first page's undefined cursor into null, which the server would refuse.
  pageParams: z.array(z.unknown().transform((cursor) => cursor ?? undefined)),
});

interface Held {
  characters: number;
  updatedAt: number;
  isEssential: boolean;
}

function firstPagesOf(data: unknown, count: number): unknown {
  const paged = pagedSchema.safeParse(data).data;
  return paged
    ? {
        pages: paged.pages.slice(0, count),
        pageParams: paged.pageParams.slice(0, count),
      }
    : data;
}

export async function clearCachedValues(storage: KeyValueStore): Promise<void> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(CACHE_PREFIX));
  await Promise.all(keys.map((key) => storage.remove(key)));
}

/** Storage for the user's own work: when a write finds no room, the cache is cleared and the write retried. */
export function withRoomFromCache(storage: KeyValueStore): KeyValueStore {
  return {
    ...storage,
    set: (key, value) =>
      storage.set(key, value).catch(async (error: unknown) => {
        logError('store, before clearing the cache', error);
        await clearCachedValues(storage);
        await storage.set(key, value);
      }),
  };
}

/** Keeps one owner's listed queries in storage, one key each, within a fixed budget. */
export class QueryStorage {
  private readonly held = new Map<string, Held>();
  private readonly changed = new Set<Query>();
  private readonly prefix: string;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private writing: Promise<void> = Promise.resolve();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly client: QueryClient,
    private readonly storage: KeyValueStore,
    owner: string,
  ) {
    this.prefix = `${CACHE_PREFIX}${owner}/`;
  }

  /** Fills the client from storage, then stores what changes. */
  async start(): Promise<void> {
    const keys = await this.storage.keys().catch(logged('list the cache', []));
    await Promise.allSettled(
      keys.filter((key) => key.startsWith(CACHE_PREFIX)).map((key) => this.restore(key)),
    );
    this.unsubscribe = this.client.getQueryCache().subscribe((event) => {
      if (
        event.type !== 'updated' ||
        event.action.type !== 'success' ||
        !storageOf(event.query.queryKey)
      )
        return;
      this.changed.add(event.query);
      this.timer ??= setTimeout(() => {
        this.timer = undefined;
        this.writing = this.writing.then(() => this.writeChanged());
      }, WRITE_DELAY_MS);
    });
  }

  /** Resolves once no write is under way. */
  stop(): Promise<void> {
    this.unsubscribe?.();
    clearTimeout(this.timer);
    this.changed.clear();
    return this.writing;
  }

  private async restore(key: string): Promise<void> {
    const text = key.startsWith(this.prefix) ? await this.storage.get(key) : null;
    const entry = await readStored(Promise.resolve(text), entrySchema);
    if (!text || !entry) return this.storage.remove(key);
    this.client.setQueryData(entry.queryKey, firstPagesOf(entry.data, STORED_PAGES), {
      updatedAt: entry.updatedAt,
    });
    this.held.set(key, {
      characters: text.length,
      updatedAt: entry.updatedAt,
      isEssential: storageOf(entry.queryKey) === 'essential',
    });
  }

  private async writeChanged(): Promise<void> {
    for (const query of this.changed) {
      this.changed.delete(query);
      // A copy that cannot be stored is simply fetched again.
      await this.write(query).catch(logged('store a query'));
    }
  }

  private async write({ queryKey, queryHash, state }: Query): Promise<void> {
    const key = this.prefix + queryHash;
    const withPages = (count: number): string =>
      JSON.stringify({
        format: FORMAT,
        queryKey,
        updatedAt: state.dataUpdatedAt,
        data: firstPagesOf(state.data, count),
      });
    const full = withPages(STORED_PAGES);
    const text = full.length > MAX_CHARACTERS_A_QUERY ? withPages(1) : full;
    const isEssential = storageOf(queryKey) === 'essential';
    if (text.length > (isEssential ? MAX_CHARACTERS_IF_ESSENTIAL : MAX_CHARACTERS_A_QUERY)) return;
    this.held.set(key, {
      characters: text.length,
      updatedAt: state.dataUpdatedAt,
      isEssential,
    });
    await this.trimToBudget();
    if (this.held.has(key)) await this.storage.set(key, text);
  }

  private async trimToBudget(): Promise<void> {
    let total = [...this.held.values()].reduce((sum, { characters }) => sum + characters, 0);
    if (total <= MAX_CHARACTERS) return;
    const leastWantedFirst = [...this.held].sort(
      ([, a], [, b]) => Number(a.isEssential) - Number(b.isEssential) || a.updatedAt - b.updatedAt,
    );
    for (const [key, { characters }] of leastWantedFirst) {
      if (total <= MAX_CHARACTERS) return;
      total -= characters;
      this.held.delete(key);
      await this.storage.remove(key);
    }
  }
}
