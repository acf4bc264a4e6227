import { SECOND_MS } from '@road-inspect/domain';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { backlogDefectsKey, backlogRoadsKey } from '@/src/application/planning/backlog-keys';
import type { Session } from '@/src/application/session/session';
import { stopAll, type Stop } from '@/src/application/stop-all';
import { keepMyOrdersOnPhone } from '@/src/application/work-orders/my-orders';
import { orderRecords, teamsKey, timelineKey } from '@/src/application/work-orders/order-records';
import { fieldWorkOf } from './field-work';
import { tellIfOvertaken } from './order-news';

export function keepOrdersLive(session: Session): Stop {
  return stopAll(
    keepMyOrdersOnPhone(session),
    orderRecords(session).onChange((orders) => {
      for (const { id } of orders)
        void session.queryClient.invalidateQueries({ queryKey: timelineKey(id) });
    }),
    refetchOnEvents(session, ['work_order'], teamsKey.all, SECOND_MS),
    refetchOnEvents(session, ['defect'], backlogRoadsKey.all, 3 * SECOND_MS),
    refetchOnEvents(session, ['defect'], backlogDefectsKey.all, 3 * SECOND_MS),
    fieldWorkOf(session).outbox.onSent(({ kind, record }) => {
      if (kind === 'milestone') tellIfOvertaken(session, record);
    }),
  );
}
