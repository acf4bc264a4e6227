import {
  distanceM,
  NEARBY_RADIUS_M,
  SECOND_MS,
  type Defect,
  type DefectDetail,
  type DefectPage,
  type DefectQuery,
  type Page,
  type Today,
} from '@road-inspect/domain';
import type { InfiniteData, Query, QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { newerOf } from '../live/newer';
import { perSession, type Session } from '../session/session';
import { patchList } from './defect-list';

const MOST_RECENT_RECORDS = 2000;
const RECOUNT_INTERVAL_MS = 5 * SECOND_MS;

export type DefectListData = InfiniteData<DefectPage, string | undefined>;

export const defectKeys = {
  /** Lists around the user have a root of their own, since a drive leaves many of them behind. */
  list: (query: DefectQuery): QueryKey => [
    query.lat === undefined ? 'defects' : 'defectsAround',
    query,
  ],
  detail: (id: string): QueryKey => ['defect', id],
  nearby: (id: string): QueryKey => ['nearbyDefects', id],
};

function isList({ queryKey: [root] }: Query): boolean {
  return root === 'defects' || root === 'defectsAround';
}

function defectsIn(query: Query): Defect[] {
  const { data } = query.state;
  if (data === undefined) return [];
  if (isList(query)) return (data as DefectListData).pages.flatMap(({ items }) => items);
  const [root] = query.queryKey;
  if (root === 'defect') return [data as DefectDetail];
  if (root === 'nearbyDefects') return (data as Page<Defect>).items;
  const findings = root === 'today' ? (data as Today).findings : null;
  return [findings?.waiting, findings?.severe, findings?.failedRepairs].flatMap(
    (card) => card?.items ?? [],
  );
}

/** Keeps every cached list, detail and total of defects in step with events and the user's own actions. */
class DefectCache {
  /** The findings of the areas saved on the phone. */
  readonly saved: StoreApi<readonly Defect[]> = createStore<readonly Defect[]>(() => []);
  /** The latest changes, oldest first, each with its number in order of arrival. */
  private readonly recent = new Map<string, { record: Defect; arrival: number }>();
  private readonly arrivalsAtFetch = new WeakMap<Query, number>();
  private readonly toRecount = new Set<Query>();
  private readonly listeners = new Set<(records: Defect[]) => void>();
  private arrivals = 0;
  private readonly recountSoon = debounce(() => this.recount(), RECOUNT_INTERVAL_MS, {
    leading: true,
    maxWait: RECOUNT_INTERVAL_MS,
  });

  constructor(private readonly session: Session) {
    const stops = [
      session.live.on('defect', (events) => this.accept(events.map(({ record }) => record))),
      session.queryClient.getQueryCache().subscribe((event) => this.watchFetch(event)),
      this.recountSoon.cancel,
    ];
    for (const stop of stops) session.onEnd(stop);
  }

  /** Takes in records from events or replies. One that is no newer than the last of its id is dropped. */
  accept(records: readonly Defect[]): void {
    const fresh = records.filter((record) => {
      if (record.version <= (this.latestOf(record.id)?.version ?? 0)) return false;
      this.recent.delete(record.id);
      this.recent.set(record.id, { record, arrival: ++this.arrivals });
      return true;
    });
    for (const id of this.recent.keys()) {
      if (this.recent.size <= MOST_RECENT_RECORDS) break;
      this.recent.delete(id);
    }
    if (fresh.length === 0) return;
    for (const query of this.queries()) this.patch(query, fresh);
    for (const listener of this.listeners) listener(fresh);
  }

  readonly onChange = (listener: (records: Defect[]) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** A defect's record, if it has changed lately. */
  readonly latestOf = (id: string): Defect | undefined => this.recent.get(id)?.record;

  /** The newest copy of every defect that is saved or that a screen has loaded: all that there is to go on offline. */
  known(saved: readonly Defect[] = this.saved.getState()): Map<string, Defect> {
    const known = new Map<string, Defect>();
    const copies = [
      ...saved,
      ...this.queries().flatMap(defectsIn),
      ...[...this.recent.values()].map(({ record }) => record),
    ];
    for (const copy of copies) known.set(copy.id, newerOf(known.get(copy.id), copy));
    return known;
  }

  private queries(): Query[] {
    return this.session.queryClient.getQueryCache().getAll();
  }

  /** A reply may have left the server before events that overtook it, so those are applied to it again. */
  private watchFetch(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated') return;
    const { action } = event;
    const query = event.query as Query;
    if (action.type === 'fetch') this.arrivalsAtFetch.set(query, this.arrivals);
    if (action.type !== 'success' || action.manual) return;
    const since = this.arrivalsAtFetch.get(query) ?? 0;
    const overtaking = [...this.recent.values()].filter(({ arrival }) => arrival > since);
    if (overtaking.length > 0)
      this.patch(
        query,
        overtaking.map(({ record }) => record),
      );
  }

  private patch(query: Query, records: Defect[]): void {
    const { data } = query.state;
    if (data === undefined) return;
    if (isList(query)) this.patchList(query, data as DefectListData, records);
    else if (query.queryKey[0] === 'defect') this.patchDetail(query, data as DefectDetail, records);
    else if (query.queryKey[0] === 'nearbyDefects') this.patchNearby(query, records);
  }

  private patchList(query: Query, data: DefectListData, records: Defect[]): void {
    const { timeZone } = this.session.account.getState().organization;
    const { pages, needsRecount } = patchList(
      data.pages,
      records,
      query.queryKey[1] as DefectQuery,
      timeZone,
    );
    if (pages !== data.pages) this.write(query, { ...data, pages });
    if (!needsRecount) return;
    if (!query.isActive()) return query.invalidate();
    this.toRecount.add(query);
    this.recountSoon();
  }

  private patchDetail(query: Query, detail: DefectDetail, records: Defect[]): void {
    const record = records.findLast(({ id }) => id === detail.id);
    if (!record || record.version <= detail.version) return;
    this.write(query, { ...detail, ...record });
    // An event carries no history or sightings.
    this.refetch(query);
  }

  private patchNearby(query: Query, records: Defect[]): void {
    const centre = this.session.queryClient.getQueryData<Defect>(['defect', query.queryKey[1]]);
    const isNeighbour = (record: Defect): boolean =>
      centre !== undefined &&
      record.id !== centre.id &&
      distanceM(centre, record) <= NEARBY_RADIUS_M;
    if (records.some(isNeighbour)) this.refetch(query);
  }

  private refetch({ queryKey }: Query): void {
    // Not within the cache's own notice of a finished fetch, which still counts as under way.
    setTimeout(() => void this.session.queryClient.invalidateQueries({ queryKey, exact: true }));
  }

  /** A patch makes the rest of the data no younger, and excuses no refetch. */
  private write(query: Query, data: unknown): void {
    const { dataUpdatedAt, isInvalidated } = query.state;
    this.session.queryClient.setQueryData(query.queryKey, data, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }

  private recount(): void {
    for (const query of this.toRecount) {
      this.session.api.listDefects({ ...(query.queryKey[1] as DefectQuery), limit: 1 }).then(
        ({ total, totalIsExact }) => {
          const data = query.state.data as DefectListData;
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

export const defectCacheOf = perSession((session) => new DefectCache(session));
