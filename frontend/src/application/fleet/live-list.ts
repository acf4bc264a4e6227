import { SECOND_MS, type Page } from '@road-inspect/domain';
import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Replay } from '../live/replay';
import type { Session } from '../session/session';

const MIN_PUBLISH_MS = 250;
/** A fleet of 2,000 is redrawn once a second, which leaves a phone time to answer the thumb. */
const PUBLISH_MS_PER_ITEM = 0.5;
const POLL_SECONDS = 15;

export interface LiveListState<Item> {
  /** Undefined until the first reply. An item keeps its identity until it changes. */
  byId: ReadonlyMap<string, Item> | undefined;
  /** The server's time that statuses are told by. It is frozen while events may be missed. */
  now: number;
  /** What is shown is from an earlier visit, and the server is slow to replace it. */
  isBehind: boolean;
  error: unknown;
}

interface LiveListOptions<Item, Update> {
  queryKey: QueryKey;
  fetch(signal: AbortSignal): Promise<Page<Item>>;
  /** The item with the update applied, or the item itself when it is the newer. */
  merge(item: Item, update: Update): Item;
  onWatchChange?(): void;
}

/**
 * A list that changes many times a second. Its events are gathered outside the query cache and
 * published together with a ticking clock, and only while a screen watches.
 */
export class LiveList<Item extends { id: string }, Update = unknown> {
  readonly store: StoreApi<LiveListState<Item>>;
  private readonly observer: QueryObserver<Page<Item>>;
  private readonly replay = new Replay<this, { id: string; record: Update }>();
  private items: Map<string, Item> | undefined;
  private hasChanged = false;
  /** Whether the list was fetched since the socket began to deliver its events. */
  private isCurrent = false;
  private now: number;
  private watchers = 0;
  private stopWatching: (() => void) | undefined;
  private coolingDown: ReturnType<typeof setTimeout> | undefined;
  private isPublishDue = false;

  constructor(
    private readonly session: Session,
    private readonly options: LiveListOptions<Item, Update>,
  ) {
    this.now = session.now();
    this.store = createStore<LiveListState<Item>>(() => ({
      byId: undefined,
      now: this.now,
      isBehind: false,
      error: null,
    }));
    this.observer = new QueryObserver(session.queryClient, {
      queryKey: options.queryKey,
      queryFn: ({ signal }) => {
        this.replay.begin(this);
        return options.fetch(signal);
      },
      staleTime: 0,
      structuralSharing: false,
    });
  }

  get isWatched(): boolean {
    return this.watchers > 0;
  }

  readonly refetch = (): Promise<unknown> => this.observer.refetch({ cancelRefetch: false });

  /** Returns a function that stops watching. */
  watch(): () => void {
    if (this.watchers++ === 0) this.stopWatching = this.start();
    return () => {
      if (--this.watchers === 0) this.stopWatching?.();
    };
  }

  receive(events: { id: string; record: Update }[]): void {
    if (!this.isWatched) return;
    this.replay.add(events);
    for (const { id, record } of events) {
      const item = this.items?.get(id);
      if (item) this.items?.set(id, this.options.merge(item, record));
    }
    this.hasChanged = true;
    this.publish();
  }

  private start(): () => void {
    this.options.onWatchChange?.();
    let seconds = 0;
    const itemsAtStart = this.items;
    const ticker = setInterval(() => {
      if (this.items === itemsAtStart && !this.store.getState().isBehind)
        this.store.setState({ isBehind: true });
      if (this.isCurrent) this.publish();
      // Behind a proxy that blocks sockets, this is all that keeps the list fresh.
      else if (++seconds % POLL_SECONDS === 0) void this.refetch();
    }, SECOND_MS);
    let lastReply = this.observer.getCurrentResult().data;
    const stopObserving = this.observer.subscribe(({ data, error, isFetching }) => {
      if (data && data !== lastReply) this.replace(data.items);
      lastReply = data;
      if (!isFetching) this.replay.end(this);
      if (!isFetching && error !== this.store.getState().error) this.store.setState({ error });
    });
    const stopListening = this.session.connection.store.subscribe(({ live }) => {
      if (live !== 'live') this.isCurrent = false;
    });
    return () => {
      clearInterval(ticker);
      stopObserving();
      stopListening();
      this.isCurrent = false;
      this.options.onWatchChange?.();
    };
  }

  private replace(fetched: Item[]): void {
    this.items = new Map(fetched.map((item) => [item.id, item]));
    this.isCurrent = this.session.connection.store.getState().live === 'live';
    this.now = this.session.now();
    if (this.store.getState().isBehind) this.store.setState({ isBehind: false });
    this.receive(this.replay.end(this));
  }

  private publish(): void {
    this.isPublishDue = this.coolingDown !== undefined;
    if (this.isPublishDue || !this.items) return;
    if (this.isCurrent) this.now = this.session.now();
    const byId = this.hasChanged ? new Map(this.items) : this.store.getState().byId;
    this.hasChanged = false;
    this.coolingDown = setTimeout(
      () => {
        this.coolingDown = undefined;
        if (this.isPublishDue) this.publish();
      },
      Math.max(MIN_PUBLISH_MS, this.items.size * PUBLISH_MS_PER_ITEM),
    );
    this.store.setState({ byId, now: this.now });
  }
}
