import type { OutputOf, WorkOrder } from '@road-inspect/domain';
import { defectKey } from '@/src/application/defects/defect-records';
import { backlogDefectsKey, backlogStreetsKey } from '@/src/application/planning/backlog-keys';
import { todayKey } from '@/src/application/today/today';
import { orderKey, orderRecords, teamsKey } from '@/src/application/work-orders/order-records';
import { haptics } from '@/src/services/haptics';
import { useApiMutation, type ApiMutation } from '../use-api-mutation';
import { useSession } from '../use-session';

type OrderChange =
  | 'createWorkOrder'
  | 'updateWorkOrder'
  | 'addMilestone'
  | 'issueWorkOrders'
  | 'reassignWorkOrders'
  | 'createJob'
  | 'updateJob'
  | 'addJobMilestone';

function ordersIn(reply: OutputOf<OrderChange>): WorkOrder[] {
  if ('count' in reply) return [];
  if ('orders' in reply) return reply.orders;
  if ('milestones' in reply) return reply.milestones.map(({ workOrder }) => workOrder);
  if ('results' in reply) return reply.results.flatMap(({ workOrder }) => workOrder ?? []);
  return ['workOrder' in reply ? reply.workOrder : reply];
}

export function useOrderChange<Name extends OrderChange>(name: Name): ApiMutation<Name> {
  const session = useSession();
  const orders = orderRecords(session);
  // Fetched again, so that the change shows even when the event socket is down.
  const affected = [
    orders.kind.listKey,
    ...(name === 'reassignWorkOrders' ? [orderKey] : []),
    teamsKey,
    backlogStreetsKey,
    backlogDefectsKey,
    todayKey,
    defectKey,
  ];
  return useApiMutation(name, {
    onSuccess(reply) {
      haptics.success();
      orders.accept(ordersIn(reply as OutputOf<OrderChange>));
    },
    onError: haptics.error,
    onSettled() {
      for (const { all } of affected) void session.queryClient.invalidateQueries({ queryKey: all });
    },
  });
}
