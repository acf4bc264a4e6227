import {
  FIRST_CLOSED_RANK,
  isOpenOrderStatus,
  isOverdue,
  ORDER_STATUSES,
  PRIORITIES,
  rankOfOrder,
} from '@road-inspect/domain';
import { INK } from '../../adapters/pdf/report-sheet';
import { groupBy } from '../streets/grouping';
import { orderInPeriod, type OrderState } from './order-in-period';
import type { ReportBody, ReportScope } from './report-scope';
import { tallyRows } from './tally';

type Row = OrderState & { number: number; wasOpen: boolean };

/** The orders that may have been open in the period, as they stood at its end. */
async function ordersAfter(
  scope: ReportScope,
  last: Row | undefined,
  limit: number,
): Promise<Row[]> {
  const { read } = scope.services.database;
  const orders = await read
    .selectFrom('workOrders')
    .innerJoin('teams', 'teams.id', 'workOrders.teamId')
    .leftJoin('users', 'users.id', 'workOrders.assigneeId')
    .select(['workOrders.id', 'number', 'title', 'status', 'priority', 'dueDate'])
    .select(['users.displayName as assigneeName', 'teams.name as teamName'])
    .where('workOrders.orgId', '=', scope.orgId)
    .where('number', '>', last?.number ?? 0)
    .where('createdAt', '<', scope.end)
    .where((where) => where('closedAt', 'is', null).or('closedAt', '>=', scope.start))
    .orderBy('number')
    .limit(limit)
    .execute();
  if (orders.length === 0) return [];
  const steps = await read
    .selectFrom('milestones')
    .select(['workOrderId', 'previousStatus', 'status', 'edits', 'createdAt'])
    .where(
      'workOrderId',
      'in',
      orders.map(({ id }) => id),
    )
    .where('createdAt', '>=', scope.start)
    .orderBy('orderVersion', 'desc')
    .execute();
  const stepsOf = groupBy(steps, ({ workOrderId }) => workOrderId);
  return orders.map(({ id, number, ...order }) => ({
    number,
    ...orderInPeriod(order, stepsOf.get(id) ?? [], scope.end),
  }));
}

/** Open ones in working order, then the closed ones. */
function rankOf(order: Row): number {
  return isOpenOrderStatus(order.status)
    ? rankOfOrder({ ...order, closedAt: null })
    : FIRST_CLOSED_RANK;
}

/** The orders that were open at any time in the period, so that an old overdue one is never missed. */
export async function summarizeWorkOrders(scope: ReportScope): Promise<ReportBody> {
  const { lastDate, words, terms, formatDate, giveWay } = scope;
  const { total, countOf, listed } = await tallyRows<Row>({
    readAfter: (last, limit) => ordersAfter(scope, last, limit),
    belongsInTable: ({ wasOpen }) => wasOpen,
    labelsOf: (order) =>
      !order.wasOpen
        ? []
        : [
            order.status,
            order.priority,
            isOpenOrderStatus(order.status) ? 'still open' : 'closed',
            isOverdue(order, lastDate) ? 'overdue' : 'not overdue',
          ],
    tableOrder: (first, second) => rankOf(first) - rankOf(second) || first.number - second.number,
    giveWay,
  });
  const overdue = countOf('overdue');

  return {
    recordCount: total,
    asOf: lastDate,
    summaries: [
      {
        totals: [
          { label: words.total, value: total },
          { label: words.stillOpen, value: countOf('still open') },
          { label: words.overdue, value: overdue, colour: overdue > 0 ? INK.alarm : undefined },
          { label: terms.orderStatus.done, value: countOf('done') },
          { label: terms.orderStatus.cancelled, value: countOf('cancelled') },
        ],
        charts: [
          {
            title: words.byStatus,
            bars: ORDER_STATUSES.map((status) => ({
              label: terms.orderStatus[status],
              value: countOf(status),
            })),
          },
          {
            title: words.byPriority,
            bars: PRIORITIES.toReversed().map((priority) => ({
              label: terms.priority[priority],
              value: countOf(priority),
            })),
          },
        ],
      },
    ],
    table: {
      columns: [
        { title: words.number, width: 7 },
        { title: words.title, width: 32 },
        { title: words.status, width: 14 },
        { title: words.priority, width: 14 },
        { title: `${words.assignee} · ${words.team}`, width: 21 },
        { title: words.due, width: 15 },
      ],
      rowCount: listed.length,
      *rows() {
        for (const order of listed) {
          const due = order.dueDate === null ? '–' : formatDate(order.dueDate);
          yield [
            `${order.number}`,
            order.title,
            terms.orderStatus[order.status],
            terms.priority[order.priority],
            `${order.assigneeName ?? '–'} · ${order.teamName}`,
            isOverdue(order, lastDate) ? `${due} (${words.overdueMark})` : due,
          ];
        }
      },
    },
  };
}
