import { useEffect, useState } from 'react';
import { PHONE_COPY_AFTER_MS } from '@/src/application/live/server-or-phone';
import { isNoAnswer } from '@/src/application/unreachable';
import { useOnline } from './use-session';

interface QueryState {
  error: unknown;
  isFetching: boolean;
  isFetchingNextPage?: boolean;
  failureCount: number;
}

/** True while the server is slow, failing or out of reach, which is the time to show the phone's copy. */
export function useNoAnswer({
  error,
  isFetching,
  isFetchingNextPage,
  failureCount,
}: QueryState): boolean {
  const isWaiting = isFetching && !isFetchingNextPage;
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setSlow(true), PHONE_COPY_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isWaiting]);
  return !useOnline() || isNoAnswer(error) || (isWaiting && (isSlow || failureCount > 0));
}
