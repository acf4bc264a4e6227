import type { Href } from 'expo-router';
import { filterToParams, type FindingsFilter } from '@/src/application/defects/findings-filter';
import type { ReviewOrder } from '@/src/hooks/use-review-queue';

/** Review of the pending findings that a filter lets through. */
export function reviewLink(
  { status: _status, source: _source, sort: _sort, ...filter }: FindingsFilter,
  order: ReviewOrder,
): Href {
  const chosen = Object.entries(filterToParams(filter)).filter(([, value]) => value !== undefined);
  return { pathname: '/review', params: { ...Object.fromEntries(chosen), order } };
}
