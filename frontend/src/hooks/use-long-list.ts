import { hashKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from './use-session';

const MOST_PAGES_REFETCHED = 3;

type Pages = InfiniteData<unknown>;

function isLong(data: Pages | undefined): data is Pages {
  return data !== undefined && data.pages.length > MOST_PAGES_REFETCHED;
}

export interface LongList {
  /** For the query's `enabled`, which leaves loading further pages alone. */
  mayRefetch(query: { state: { data: Pages | undefined } }): boolean;
  /** For when the user is back at the top: lets the deep pages go, and fetches what was put off. */
  shorten(): void;
}

/**
 * A refetch asks for every loaded page in turn, which deep in a list is dozens of calls on a weak
 * signal. So a long list puts its refetches off, and lives on events until the user is back at its top.
 */
export function useLongList(queryKey: QueryKey): LongList {
  const { queryClient } = useSession();

  async function shortenList(): Promise<void> {
    const exactly = { queryKey, exact: true };
    if (!isLong(queryClient.getQueryData(queryKey))) return;
    // A further page on its way would bring the others back with it.
    await queryClient.cancelQueries(exactly);
    const state = queryClient.getQueryState<Pages>(queryKey);
    if (!state?.data) return;
    const { pages, pageParams } = state.data;
    queryClient.setQueryData<Pages>(
      queryKey,
      { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
      { updatedAt: state.dataUpdatedAt },
    );
    await queryClient.invalidateQueries(exactly);
  }

  const shorten = (): void => void shortenList();
  // A list that is come back to starts at its top.
  const begin = useEffectEvent(shorten);
  const list = hashKey(queryKey);
  useEffect(() => begin(), [list]);
  return { mayRefetch: ({ state }) => !isLong(state.data), shorten };
}
