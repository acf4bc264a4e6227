import { isOpenOrderStatus, type Job, type WorkOrder } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { jobKey, ordersOfJob } from '@/src/application/jobs/job-records';
import { milestonesIn } from '@/src/application/jobs/unsent-steps';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { useUploads } from '../outbox/use-field-work';
import { useRecordList, type RecordList } from '../use-records';
import { useApi } from '../use-session';
import { statusAfter } from '../work-orders/use-unsent-milestones';

export function useJob(id: string): UseQueryResult<Job> {
  const api = useApi();
  return useQuery({
    queryKey: jobKey(id),
    queryFn: ({ signal }) => api.getJob({ id }, { signal }),
    staleTime: 0,
  });
}

export interface JobOrders {
  query: RecordList<WorkOrder>['query'];
  /** Open ones first, each with the status that it will have once the outbox is sent. */
  orders: WorkOrder[] | undefined;
  unsent: PendingUpload<'milestone'>[];
}

const closedLast = ({ status }: WorkOrder): number => Number(!isOpenOrderStatus(status));

export function useJobOrders(jobId: string): JobOrders {
  const { query, items } = useRecordList(orderRecords, ordersOfJob(jobId));
  const uploads = useUploads();
  return useMemo(() => {
    const queued = milestonesIn(uploads);
    const unsentOf = ({ id }: WorkOrder) =>
      queued.filter(({ payload }) => payload.workOrderId === id);
    const orders = items
      ?.map((order) => ({ ...order, status: statusAfter(order, unsentOf(order)) }))
      .sort((a, b) => closedLast(a) - closedLast(b) || a.number - b.number);
    return {
      query,
      orders: orders?.length ? orders : undefined,
      unsent: orders?.flatMap(unsentOf) ?? [],
    };
  }, [query, items, uploads]);
}
