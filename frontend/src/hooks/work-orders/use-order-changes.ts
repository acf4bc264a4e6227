import type { InputOf, IssueResult, OutputOf, WorkOrder } from '@road-inspect/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '@/src/api/api';
import { ORDER_KEYS, orderCacheOf } from '@/src/application/work-orders/order-cache';
import { haptics } from '@/src/services/haptics';
import { useSession } from '../use-session';

// These need a connection. Milestones from the field go through the outbox instead.

/** Fetched again after a change, so that it shows even when the event socket is down. */
const AFFECTED_KEYS = [
  ORDER_KEYS.lists,
  ORDER_KEYS.searches,
  ORDER_KEYS.team,
  ORDER_KEYS.backlog,
  ['today'],
  ['defect'],
];

type Change<Input, Result> = UseMutationResult<Result, Error, Input>;

function useOrderChange<Input, Result>(
  send: (api: Api, input: Input) => Promise<Result>,
  ordersIn: (result: Result) => WorkOrder[],
): Change<Input, Result> {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input) => send(session.api, input),
    onSuccess: (result) => {
      haptics.success();
      for (const order of ordersIn(result)) orderCacheOf(session).applyOwn(order);
    },
    onError: haptics.error,
    onSettled: () => {
      for (const queryKey of AFFECTED_KEYS)
        void session.queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useCreateOrder(): Change<InputOf<'createWorkOrder'>, WorkOrder> {
  return useOrderChange(
    (api, order) => api.createWorkOrder(order),
    (order) => [order],
  );
}

export function useEditOrder(): Change<InputOf<'updateWorkOrder'>, WorkOrder> {
  return useOrderChange(
    (api, edit) => api.updateWorkOrder(edit),
    (order) => [order],
  );
}

export function useCancelOrReopen(): Change<InputOf<'addMilestone'>, OutputOf<'addMilestone'>> {
  return useOrderChange(
    (api, milestone) => api.addMilestone(milestone),
    ({ workOrder }) => [workOrder],
  );
}

export function useIssueOrders(): Change<InputOf<'issueWorkOrders'>, IssueResult[]> {
  return useOrderChange(
    async (api, batch) => (await api.issueWorkOrders(batch)).results,
    (results) => results.flatMap(({ workOrder }) => workOrder ?? []),
  );
}
