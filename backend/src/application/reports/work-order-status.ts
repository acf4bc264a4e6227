import {
  dateInZone,
  isOpenOrderStatus,
  isOverdue,
  ORDER_STATUSES,
  PRIORITIES,
} from '@road-inspect/domain';
import type { WorkOrderRow } from '../../adapters/database/tables/work-orders';
import { INK } from '../../adapters/pdf/report-sheet';
import type { ReportBody, ReportScope } from './report-scope';
import { tallyRows } from './tally';

const COLUMNS = ['number', 'title', 'status', 'priority', 'dueDate', 'rank'] as const;
type Row = Pick<WorkOrderRow, (typeof COLUMNS)[number]> & { assigneeName: string | null };

function openInPeriodAfter(
  { services, orgId, start, end }: ReportScope,
  last: Row | undefined,
  limit: number,
): Promise<Row[]> {
  return services.database.read
    .selectFrom('workOrders')
    .leftJoin('users', 'users.id', 'workOrders.assigneeId')
    .select([...COLUMNS, 'users.displayName as assigneeName'])
    .where('workOrders.orgId', '=', orgId)
    .where('number', '>', last?.number ?? 0)
    .where('createdAt', '<', end)
    .where((where) => where('closedAt', 'is', null).or('closedAt', '>=', start))
    .orderBy('number')
    .limit(limit)
    .execute();
}

/** The orders that were open at any time in the period, so that an old overdue one is never missed. */
export async function summarizeWorkOrders(scope: ReportScope): Promise<ReportBody> {
  const { services, words, terms, timeZone, formatDate, giveWay } = scope;
  const today = dateInZone(services.now(), timeZone);
  const { total, countOf, listed } = await tallyRows<Row>({
    readAfter: (last, limit) => openInPeriodAfter(scope, last, limit),
    labelsOf: (order) => [
      order.status,
      order.priority,
      isOpenOrderStatus(order.status) ? 'still open' : 'closed',
      isOverdue(order, today) ? 'overdue' : 'not overdue',
    ],
    tableOrder: (first, second) => first.rank - second.rank || first.number - second.number,
    giveWay,
  });
  const overdue = countOf('overdue');

  return {
    recordCount: total,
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
    table: {
      columns: [
        { title: words.number, width: 8 },
        { title: words.title, width: 32 },
        { title: words.status, width: 14 },
        { title: words.priority, width: 14 },
        { title: words.assignee, width: 19 },
        { title: words.due, width: 16 },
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
            order.assigneeName ?? '–',
            isOverdue(order, today) ? `${due} (${words.overdueMark})` : due,
          ];
        }
      },
    },
  };
}
