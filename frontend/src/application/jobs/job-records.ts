import { LIMITS, type Job, type OrderFilter } from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';

export const jobKey = defineKey<Job, [id: string]>('job', 'recent');

/** A whole job is one page. */
export function ordersOfJob(jobId: string): OrderFilter & { limit: number } {
  return { jobId, limit: LIMITS.jobOrders };
}
