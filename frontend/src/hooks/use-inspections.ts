import type { Asset, Inspection, Page } from '@road-inspect/domain';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { newerOf } from '@/src/application/live/newer';
import { ASSET_KEYS } from '@/src/application/nearby/find-assets';
import { unsentInspection } from '@/src/application/outbox/unsent-records';
import type { Session } from '@/src/application/session/session';
import { fieldWorkOf, useUnsent } from './use-field-work';
import { useLocalPhotos } from './use-local-photos';
import { useAccount, useSession } from './use-session';

export interface InspectionFilter {
  assetId?: string;
  createdBy?: string;
}

type InspectionPages = InfiniteData<Page<Inspection>>;

const LISTS_KEY = ['inspections'];
const PAGE_ROWS = 20;

function passes({ assetId, createdBy }: InspectionFilter, inspection: Inspection): boolean {
  return (
    (assetId ?? inspection.assetId) === inspection.assetId &&
    (createdBy ?? inspection.createdBy) === inspection.createdBy
  );
}

/** Puts colleagues' inspections, and the user's own as they are confirmed, into the lists at hand. */
export function keepInspectionsLive(session: Session): () => void {
  const { queryClient, live } = session;

  function add(inspection: Inspection): void {
    for (const [queryKey, list] of queryClient.getQueriesData<InspectionPages>({
      queryKey: LISTS_KEY,
    })) {
      if (!passes(queryKey[1] as InspectionFilter, inspection)) continue;
      const [first, ...rest] = list?.pages ?? [];
      if (list && first)
        queryClient.setQueryData(queryKey, {
          ...list,
          pages: [{ ...first, items: [inspection, ...first.items] }, ...rest],
        });
      // A reply that is on its way may be older than this.
      if (queryClient.isFetching({ queryKey }) > 0)
        void queryClient
          .cancelQueries({ queryKey })
          .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  }

  const stops = [
    live.on('inspection', (events) => events.forEach(({ record }) => add(record))),
    live.on('asset', (events) => {
      for (const { record } of events)
        queryClient.setQueryData<Asset>(
          ASSET_KEYS.one(record.id),
          (held) => held && newerOf(held, record),
        );
    }),
    fieldWorkOf(session).outbox.onSent((sent) => sent.kind === 'inspection' && add(sent.record)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Newest first, with the user's unsent ones among them. `items` is undefined while there is nothing to show. */
export function useInspections(filter: InspectionFilter): {
  query: UseInfiniteQueryResult<InspectionPages>;
  items: Inspection[] | undefined;
} {
  const { api } = useSession();
  const { user } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [...LISTS_KEY, filter],
    queryFn: ({ pageParam, signal }) =>
      api.listInspections({ ...filter, cursor: pageParam, limit: PAGE_ROWS }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
  });
  const uploads = useUnsent('inspection');
  const photos = useLocalPhotos(uploads.flatMap(({ localPhotoPaths }) => localPhotoPaths));
  const { data } = query;
  const { assetId, createdBy } = filter;

  const items = useMemo(() => {
    const unsent = uploads
      .map((upload) => unsentInspection(upload, user, photos))
      .filter((inspection) => passes({ assetId, createdBy }, inspection));
    if (!data && unsent.length === 0) return undefined;
    const all = [...unsent, ...(data?.pages.flatMap((page) => page.items) ?? [])];
    return [...new Map(all.map((inspection) => [inspection.id, inspection])).values()].sort(
      (a, b) => b.createdAt.localeCompare(a.createdAt),
    );
  }, [uploads, user, photos, data, assetId, createdBy]);
  return { query, items };
}
