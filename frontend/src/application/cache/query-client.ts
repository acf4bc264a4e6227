import { DAY_MS, isProblem, SECOND_MS } from '@road-inspect/domain';
import { QueryClient } from '@tanstack/react-query';
import type { Connection } from '../live/connection';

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
        retry: (failures, error) =>
          failures < 1 && connection.online && !(isProblem(error) && error.status < 500),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
