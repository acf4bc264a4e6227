import { SECOND_MS } from '@road-inspect/domain';
import { jobKey } from '@/src/application/jobs/job-records';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { backlogDefectsKey, backlogStreetsKey } from '@/src/application/planning/backlog-keys';
import type { Session } from '@/src/application/session/session';
import { stopAll, type Stop } from '@/src/application/stop-all';
import { keepMyOrdersOnPhone } from '@/src/application/work-orders/my-orders';
import { orderRecords, teamsKey, timelineKey } from '@/src/application/work-orders/order-records';
import { fieldWorkOf } from './field-work';
import { tellIfJobOvertaken, tellIfOvertaken } from './order-news';

export function keepOrdersLive(session: Session): Stop {
  return stopAll(
    keepMyOrdersOnPhone(session),
    orderRecords(session).onChange((orders) => {
      for (const jobId of new Set(orders.flatMap((order) => order.jobId ?? [])))
        void session.queryClient.invalidateQueries({ queryKey: jobKey(jobId) });
      for (const { id } of orders)
        void session.queryClient.invalidateQueries({ queryKey: timelineKey(id) });
    }),
    refetchOnEvents(session, ['work_order'], teamsKey.all, SECOND_MS),
    refetchOnEvents(session, ['defect'], backlogStreetsKey.all, 3 * SECOND_MS),
    refetchOnEvents(session, ['defect'], backlogDefectsKey.all, 3 * SECOND_MS),
    fieldWorkOf(session).outbox.onSent(({ kind, record }) => {
      if (kind === 'milestone') tellIfOvertaken(session, record);
      if (kind === 'job_milestone') tellIfJobOvertaken(session, record);
    }),
  );
}
