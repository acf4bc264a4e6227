import { problem, SECOND_MS, type LatLng, type StreetDetail } from '@road-inspect/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { defineKey } from '@/src/application/cache/query-keys';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { savedStreets, type SavedStreet } from '@/src/application/streets/saved-streets';
import { nearestTo, streetNearestTo } from '@/src/application/streets/street-shapes';
import { useNoAnswer } from '../use-no-answer';
import { useSession } from '../use-session';

/** The server orders roads by their boxes, so the nearest line is looked for among a few. */
const ROADS_COMPARED = 12;

const streetKey = defineKey<StreetDetail, [id: string | null]>('street', 'recent');
const streetIdKey = defineKey<string, [LatLng | null]>('street-at');
const savedKey = defineKey<SavedStreet[]>('saved-streets');

export interface StreetView {
  street: StreetDetail | undefined;
  query: { error: unknown; dataUpdatedAt: number; refetch(): Promise<unknown> };
}

/** By its id, or else the street nearest to a point. With no answer, the newest copy on the phone. */
export function useStreet(wantedId: string | null, point: LatLng | null = null): StreetView {
  const session = useSession();
  const { api } = session;
  const near = wantedId === null ? point : null;
  const found = useQuery({
    queryKey: streetIdKey(near),
    queryFn: near
      ? async ({ signal }) => {
          const { items } = await api.listRoads({ ...near, limit: ROADS_COMPARED }, { signal });
          const streetId = (nearestTo(near, items) ?? items[0])?.streetId;
          if (!streetId) throw problem('not_found');
          return streetId;
        }
      : skipToken,
  });
  const id = wantedId ?? found.data ?? null;
  const detail = useQuery({
    queryKey: streetKey(id),
    queryFn: id ? ({ signal }) => api.getStreet({ id }, { signal }) : skipToken,
    subscribed: useIsFocused(),
  });
  useEffect(
    () =>
      id
        ? refetchOnEvents(session, ['defect', 'work_order'], streetKey(id), 3 * SECOND_MS)
        : undefined,
    [session, id],
  );

  const query = id ? detail : found;
  const hasNoAnswer = useNoAnswer(query) && (id ?? near) !== null;
  const { data: onPhone } = useQuery({
    queryKey: savedKey(),
    queryFn: () => savedStreets(session),
    enabled: hasNoAnswer,
    staleTime: 0,
    gcTime: 0,
  });
  const saved = useMemo(
    () =>
      id
        ? onPhone?.find((street) => street.id === id)
        : near && streetNearestTo(near, onPhone ?? []),
    [onPhone, id, near],
  );
  const { error, refetch, dataUpdatedAt } = query;
  return hasNoAnswer && saved && saved.savedAt > detail.dataUpdatedAt
    ? { street: saved, query: { error, refetch, dataUpdatedAt: saved.savedAt } }
    : { street: detail.data, query: { error, refetch, dataUpdatedAt } };
}
