import { DAY_MS, isProblem, SECOND_MS } from '@road-inspect/domain';
import { QueryClient } from '@tanstack/react-query';
import type { Connection } from '../live/connection';
import { isNoAnswer } from '../unreachable';

const LOST_CALL_RETRY_MS = 5 * SECOND_MS;

export function createQueryClient(connection: Connection): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The phone's connectivity flag is often wrong, so every query tries, and a failure shows as one.
        networkMode: 'always',
        staleTime: 30 * SECOND_MS,
        // What was seen this morning must still be there when the signal goes this afternoon.
        gcTime: DAY_MS,
        refetchOnWindowFocus: false,
        // A gap in the signal, or a restart, can lose a call and still be too short to count as going offline.
        refetchInterval: ({ state }) =>
          isNoAnswer(state.error) && connection.online && LOST_CALL_RETRY_MS,
        retry: (failures, error) =>
          failures < 1 && connection.online && !(isProblem(error) && error.status < 500),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
