import {
  SECOND_MS,
  toTimestamp,
  type Account,
  type LiveKind,
  type Page,
} from '@road-inspect/domain';
import type {
  InfiniteQueryObserverOptions,
  Query,
  QueryCacheNotifyEvent,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { LRUCache } from 'lru-cache';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api, CallOptions } from '@/src/api/api';
import { BY_CURSOR, type KeyFactory, type Pages } from '../cache/query-keys';
import { perSession, type Session } from '../session/session';
import { pageFor, patchList, rowsOfPages, type CountedPage, type ListRules } from './patch-list';
import { Replay } from './replay';
import { newestById, versionOf, type Versioned } from './versions';

const MAX_RECENT_RECORDS = 2000;
const RECOUNT_INTERVAL_MS = 5 * SECOND_MS;

type ListOptions<Item> = InfiniteQueryObserverOptions<
  CountedPage<Item>,
  Error,
  Pages<CountedPage<Item>>,
  QueryKey,
  string | undefined
>;

/** One kind of record that the server announces, the phone caches and screens show offline. */
export interface RecordKind<Item, Filter, Detail = Item> {
  event: LiveKind;
  listKey: KeyFactory<Pages<CountedPage<Item>>, [Filter]>;
  list(
    api: Api,
    query: Filter & { cursor?: string | undefined; limit?: number },
    options?: CallOptions,
  ): Promise<CountedPage<Item>>;
  rules(filter: Filter, account: Account, now: () => number): ListRules<Item>;
  detail?: {
    key: KeyFactory<Detail, [id: string]>;
    get(api: Api, id: string, options: CallOptions): Promise<Detail>;
    /** It holds more than an event does, so it is fetched again after each. */
    hasMore?: boolean;
  };
  /** Copies inside other queries, which are not patched but serve offline. */
  otherCopies?(client: QueryClient): Item[];
}

/** Keeps a session's cached lists and details of one kind at the newest version that it has heard of. */
export class LiveRecords<Item extends Versioned, Filter, Detail extends Item = Item> {
  /** The records of the areas saved on the phone. */
  readonly saved: StoreApi<readonly Item[]> = createStore<readonly Item[]>(() => []);
  private readonly recent = new LRUCache<string, Item>({ max: MAX_RECENT_RECORDS });
  private readonly replay = new Replay<Query, Item>();
  private readonly listeners = new Set<(records: Item[]) => void>();
  private readonly toRecount = new Set<Query>();
  private readonly recountSoon = debounce(() => this.recount(), RECOUNT_INTERVAL_MS, {
    leading: true,
    maxWait: RECOUNT_INTERVAL_MS,
  });

  constructor(
    private readonly session: Session,
    readonly kind: RecordKind<Item, Filter, Detail>,
  ) {
    session.onEnd(
      session.live.on(kind.event, (events) =>
        this.accept(events.map(({ record }) => record as unknown as Item)),
      ),
      session.queryClient.getQueryCache().subscribe((event) => this.watchFetch(event)),
      this.recountSoon.cancel,
    );
  }

  /** Takes in records from events, or from replies to the user's own changes. Old versions are dropped. */
  accept(records: readonly Item[]): void {
    const fresh = [...newestById(records).values()].filter(
      (record) => versionOf(record) > versionOf(this.latestOf(record.id)),
    );
    if (fresh.length === 0) return;
    for (const record of fresh) this.recent.set(record.id, record);
    this.replay.add(fresh);
    for (const query of this.queries()) this.patch(query, fresh);
    for (const listener of this.listeners) listener(fresh);
  }

  readonly onChange = (listener: (records: Item[]) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** A record, if it has changed lately. */
  readonly latestOf = (id: string): Item | undefined => this.recent.peek(id);

  /** The newest copy of every record on the phone. */
  known(saved: readonly Item[] = this.saved.getState()): Map<string, Item> {
    const cached = this.queries().flatMap((query): Item[] => {
      const { data } = query.state;
      if (data === undefined) return [];
      return this.isList(query) ? rowsOfPages((data as Pages<Page<Item>>).pages) : [data as Detail];
    });
    const others = this.kind.otherCopies?.(this.session.queryClient) ?? [];
    return newestById([...saved, ...others, ...cached, ...this.recent.values()]);
  }

  listOptions(filter: Filter): ListOptions<Item> {
    return {
      ...BY_CURSOR,
      queryKey: this.kind.listKey(filter),
      queryFn: ({ pageParam: cursor, signal }) =>
        this.kind.list(this.session.api, { ...filter, cursor }, { signal }),
      // A patch keeps each untouched row's identity. Sharing by position would copy every row that shifts.
      structuralSharing: false,
    };
  }

  /** Asks the server now. The answer is cached as a list, so it is still available if the signal goes. */
  async fetchFirstPage(filter: Filter): Promise<Item[]> {
    const { pages } = await this.session.queryClient.fetchInfiniteQuery({
      ...this.listOptions(filter),
      staleTime: 0,
    });
    return rowsOfPages(pages);
  }

  rulesOf(filter: Filter): ListRules<Item> {
    return this.kind.rules(filter, this.session.account.getState(), this.session.now);
  }

  /**
   * A list as the phone can tell it alone: its loaded pages, with what has changed since they were
   * fetched, and then the other matches that it holds.
   */
  select(filter: Filter, loaded: CountedPage<Item>[] = [], saved?: readonly Item[]): Item[] {
    const rules = this.rulesOf(filter);
    const known = [...this.known(saved).values()];
    const { queryClient, now } = this.session;
    // The cache stamps its data by the phone's clock.
    const ageMs =
      Date.now() - (queryClient.getQueryState(this.kind.listKey(filter))?.dataUpdatedAt ?? 0);
    const fetchedAt = toTimestamp(now() - ageMs);
    const changed = known.filter(({ updatedAt = '' }) => updatedAt > fetchedAt);
    const { pages } = patchList(loaded, loaded.length > 0 ? changed : [], rules);
    const beyond = known.filter((item) => rules.matches(item) && pageFor(pages, item, rules) < 0);
    return rowsOfPages([...pages, { items: beyond.sort(rules.compare), nextCursor: null }]);
  }

  private isList({ queryKey }: Query): boolean {
    return queryKey[0] === this.kind.listKey.all[0];
  }

  private isOwn(query: Query): boolean {
    return this.isList(query) || query.queryKey[0] === this.kind.detail?.key.all[0];
  }

  private queries(): Query[] {
    return this.session.queryClient
      .getQueryCache()
      .getAll()
      .filter((query) => this.isOwn(query));
  }

  private watchFetch(event: QueryCacheNotifyEvent): void {
    const query = event.query as Query;
    if (event.type !== 'updated' || !this.isOwn(query)) return;
    if (event.action.type === 'fetch') this.replay.begin(query);
    else if (query.state.fetchStatus === 'idle') this.patch(query, this.replay.end(query));
  }

  private patch(query: Query, records: Item[]): void {
    if (query.state.data === undefined || records.length === 0) return;
    if (this.isList(query)) this.patchList(query, records);
    else this.patchDetail(query, records);
  }

  private patchList(query: Query, records: Item[]): void {
    const data = query.state.data as Pages<CountedPage<Item>>;
    const { pages, needsRecount } = patchList(
      data.pages,
      records,
      this.rulesOf(query.queryKey[1] as Filter),
    );
    if (pages !== data.pages) this.write(query, { ...data, pages });
    if (!needsRecount) return;
    if (!query.isActive()) return query.invalidate();
    this.toRecount.add(query);
    this.recountSoon();
  }

  private patchDetail(query: Query, records: Item[]): void {
    const detail = query.state.data as Detail;
    const record = records.findLast(({ id }) => id === detail.id);
    if (!record || versionOf(record) <= versionOf(detail)) return;
    this.write(query, { ...detail, ...record });
    const { queryKey } = query;
    // Later, since a fetch that has just ended still counts as under way.
    if (this.kind.detail?.hasMore)
      setTimeout(() => void this.session.queryClient.invalidateQueries({ queryKey }));
  }

  /** Keeps the old fetch time and any refetch that is due: only a few rows were updated. */
  private write(query: Query, data: unknown): void {
    const { dataUpdatedAt, isInvalidated } = query.state;
    this.session.queryClient.setQueryData(query.queryKey, data, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }

  private recount(): void {
    for (const query of this.toRecount) {
      this.kind.list(this.session.api, { ...(query.queryKey[1] as Filter), limit: 1 }).then(
        ({ total, totalIsExact }) => {
          const data = query.state.data as Pages<CountedPage<Item>> | undefined;
          if (data)
            this.write(query, {
              ...data,
              pages: data.pages.map((page) => ({ ...page, total, totalIsExact })),
            });
        },
        () => query.invalidate(),
      );
    }
    this.toRecount.clear();
  }
}

export type RecordsOf<Item extends Versioned, Filter, Detail extends Item = Item> = (
  session: Session,
) => LiveRecords<Item, Filter, Detail>;

export function defineRecords<Item extends Versioned, Filter, Detail extends Item = Item>(
  kind: RecordKind<Item, Filter, Detail>,
): RecordsOf<Item, Filter, Detail> {
  return perSession((session) => new LiveRecords(session, kind));
}
