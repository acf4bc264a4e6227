import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fromServerOrPhone, type Lookup } from '@/src/application/live/server-or-phone';
import { useOnline, useSession } from './use-session';

/**
 * The phone's answer when the server is slow, failing or out of reach, and the server's as soon as it
 * comes. The last key's answer stays until then. Nothing is asked for a null lookup.
 */
export function useServerOrPhone<Answer>(
  key: QueryKey,
  lookup: Lookup<Answer> | null,
): UseQueryResult<Answer> {
  const session = useSession();
  return useQuery<Answer>({
    queryKey: key.concat(useOnline()),
    queryFn: lookup
      ? ({ client, queryKey }) =>
          fromServerOrPhone(session, lookup, (answer) =>
            client.setQueryData<Answer>(queryKey, (held) => held ?? answer),
          )
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
