import {
  mayMoveOrder,
  orderMoveOf,
  ordersMovedTo,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import { useAccount } from '../use-session';

/** The orders that this user's step to a status would move: of those picked by number, or else of all. */
export function useOrdersMovedTo(
  orders: readonly WorkOrder[],
  picked: readonly number[] | undefined,
): (status: OrderStatus) => WorkOrder[] {
  const { user } = useAccount();
  const chosen = picked ? orders.filter(({ number }) => picked.includes(number)) : orders;
  return (status) =>
    ordersMovedTo(status, chosen, { arePicked: picked !== undefined }).filter((order) => {
      const move = orderMoveOf(order.status, status);
      return move !== null && mayMoveOrder(user, order, move);
    });
}
