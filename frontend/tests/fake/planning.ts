import {
  addDays,
  awaitsWorkOrder,
  DUE_SOON_DAYS,
  foldForSearch,
  isOverdue,
  isProblem,
  may,
  OPEN_ORDER_STATUSES,
  selectOrders,
  SEVERITIES,
  type BacklogRoad,
  type OrderFilter,
  type OrdersToday,
  type planningEndpoints,
  type User,
  type WorkOrder,
} from '@road-inspect/domain';
import { defectsOf } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';
import { createOrder, dateOf, ordersOf, pageFrom, teamOf } from './work-orders';

const createVolumes = () => new Map<string, number>();
/** The scanned litres of each defect, by its id. */
export const volumesOf = (backend: FakeBackend) => backend.table(createVolumes);

function backlogOf(backend: FakeBackend) {
  return [...defectsOf(backend).values()]
    .filter(awaitsWorkOrder)
    .map((defect) => ({ ...defect, volumeL: volumesOf(backend).get(defect.id) ?? null }))
    .sort((first, second) => second.severity - first.severity);
}

function roadsOf(backend: FakeBackend): BacklogRoad[] {
  const backlog = backlogOf(backend);
  const worstOfEach = backlog.filter(
    (defect) => defect === backlog.find(({ roadId }) => roadId === defect.roadId),
  );
  const weightOf = ({ countBySeverity }: BacklogRoad) =>
    countBySeverity.reduce((sum, count, index) => sum + count * 1000 ** index, 0);
  return worstOfEach
    .map(({ roadId, roadName, severity: worstSeverity }) => {
      const defects = backlog.filter((defect) => defect.roadId === roadId);
      const volumes = defects.flatMap(({ volumeL }) => volumeL ?? []);
      return {
        roadId,
        roadName,
        worstSeverity,
        defectCount: defects.length,
        countBySeverity: SEVERITIES.map(
          (level) => defects.filter(({ severity }) => severity === level).length,
        ),
        scannedCount: volumes.length,
        scannedVolumeL: volumes.reduce((sum, volume) => sum + volume, 0),
      };
    })
    .sort((first, second) => weightOf(second) - weightOf(first));
}

function totalsOf(backend: FakeBackend) {
  const backlog = backlogOf(backend);
  return {
    roadCount: roadsOf(backend).length,
    defectCount: backlog.length,
    severeCount: backlog.filter(({ severity }) => severity >= 4).length,
  };
}

export function ordersToday(backend: FakeBackend, user: User): OrdersToday {
  const today = dateOf(backend);
  const open = (filter: OrderFilter) =>
    selectOrders(ordersOf(backend), { ...filter, status: [...OPEN_ORDER_STATUSES] }, user);
  const digest = (orders: WorkOrder[]) => ({ count: orders.length, items: orders.slice(0, 3) });
  const isManager = may(user.role, 'manage_work_order');
  const needsSomeone = (order: WorkOrder) =>
    order.assigneeId === null && (order.priority === 'urgent' || isOverdue(order, today));
  return {
    mineDue: digest(open({ scope: 'mine', dueTo: addDays(today, DUE_SOON_DAYS) })),
    mineOpenCount: open({ scope: 'mine' }).length,
    overdue: isManager ? digest(open({ dueTo: addDays(today, -1) })) : null,
    backlog: user.role === 'engineer' ? totalsOf(backend) : null,
    teamLoad: isManager ? teamOf(backend, user.teamId) : null,
    unassigned: user.role === 'operations' ? digest(open({}).filter(needsSomeone)) : null,
  };
}

export const planningHandlers: FakeHandlers<typeof planningEndpoints> = {
  listBacklogRoads: (backend, _user, query) => ({
    ...pageFrom(
      roadsOf(backend).filter(({ roadName }) =>
        foldForSearch(roadName ?? '').includes(foldForSearch(query.q ?? '')),
      ),
      query,
    ),
    totals: totalsOf(backend),
  }),
  listBacklogDefects: (backend, _user, query) =>
    pageFrom(
      backlogOf(backend).filter(({ roadId }) => roadId === (query.roadId ?? null)),
      query,
    ),
  issueWorkOrders: (backend, user, { items }) => ({
    results: items.map((item) => {
      try {
        return {
          defectId: item.defectId,
          workOrder: createOrder(backend, user, item),
          problem: null,
        };
      } catch (error) {
        if (!isProblem(error)) throw error;
        return { defectId: item.defectId, workOrder: null, problem: error.toBody() };
      }
    }),
  }),
};
