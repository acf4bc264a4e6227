import type { Href } from 'expo-router';
import {
  findingsFilterSchema,
  type FindingsFilter,
} from '@/src/application/findings/findings-filter';
import { filterToParams } from '@/src/application/url-filter';
import type { ReviewOrder } from '@/src/hooks/review/use-review-queue';

/** Review of the pending findings that a filter lets through. */
export function reviewLink(
  { status: _status, source: _source, sort: _sort, ...filter }: FindingsFilter,
  order: ReviewOrder,
): Href {
  return {
    pathname: '/review',
    params: { ...filterToParams(findingsFilterSchema, filter), order },
  };
}
