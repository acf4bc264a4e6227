import type { ReactNode } from 'react';
import { Page } from './Page';
import { QueryFallback, type QueryProgress } from './States';

/** A screen whose record has not loaded. */
export function WaitingPage({ query }: { query: QueryProgress }): ReactNode {
  return (
    <Page>
      <QueryFallback query={query} />
    </Page>
  );
}
