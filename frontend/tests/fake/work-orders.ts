import {
  dateInZone,
  DEFAULT_PAGE_ROWS,
  defectActionUnder,
  defectStateUnder,
  editsBetween,
  effectOfMilestone,
  isOpenOrderStatus,
  isOverdue,
  orderMoveOf,
  problem,
  refusalToOpenOrder,
  selectOrders,
  toTimestamp,
  type Milestone,
  type NewWorkOrder,
  type TeamMember,
  type User,
  type WorkOrder,
  type workOrderEndpoints,
} from '@road-inspect/domain';
import { changeDefect, defectOf } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';

const createTables = () => ({
  orders: new Map<string, WorkOrder>(),
  milestones: [] as Milestone[],
  requests: new Map<string, string>(),
});
const tablesOf = (backend: FakeBackend) => backend.table(createTables);

export const ordersOf = (backend: FakeBackend) => [...tablesOf(backend).orders.values()];
export const dateOf = (backend: FakeBackend) =>
  dateInZone(backend.now(), backend.organization.timeZone);

export function pageFrom<Item>(
  items: Item[],
  { cursor = '0', limit = DEFAULT_PAGE_ROWS }: { cursor?: string; limit?: number },
) {
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

function orderOf(backend: FakeBackend, id: string) {
  const order = tablesOf(backend).orders.get(id);
  if (!order) throw problem('not_found');
  return order;
}

/** Runs a create, unless the same one has been run before. */
function once(backend: FakeBackend, user: User, request: { id: string }, create: () => void) {
  const { requests } = tablesOf(backend);
  const content = JSON.stringify([user.id, request]);
  if (!requests.has(request.id)) create();
  else if (requests.get(request.id) !== content) throw problem('id_conflict');
  requests.set(request.id, content);
}

function assigneeNameOf(
  { members }: FakeBackend,
  { teamId, assigneeId }: Pick<WorkOrder, 'teamId' | 'assigneeId'>,
) {
  if (assigneeId === null) return null;
  const member = members.find(
    ({ user, suspended }) => user.id === assigneeId && user.teamId === teamId && !suspended,
  );
  if (!member) throw problem('not_in_team');
  return member.user.displayName;
}

function save(backend: FakeBackend, user: User, order: WorkOrder, before?: WorkOrder) {
  const isOpen = isOpenOrderStatus(order.status);
  if (
    order.defectId !== null &&
    isOpen !== (before !== undefined && isOpenOrderStatus(before.status))
  ) {
    const refusal =
      isOpen && refusalToOpenOrder(defectOf(backend, order.defectId), before ? 'reopened' : 'new');
    if (refusal) throw refusal;
    changeDefect(backend, order.defectId, defectStateUnder(order), {
      action: defectActionUnder(order),
      by: user,
      workOrderId: order.id,
    });
  }
  tablesOf(backend).orders.set(order.id, order);
  backend.emit({ type: 'work_order', id: order.id, record: order });
}

function change(
  backend: FakeBackend,
  user: User,
  before: WorkOrder,
  patch: Partial<WorkOrder>,
  milestone: Partial<Milestone>,
) {
  const now = toTimestamp(backend.now());
  const after = { ...before, ...patch, updatedAt: now, version: before.version + 1 };
  after.closedAt = isOpenOrderStatus(after.status) ? null : (before.closedAt ?? now);
  save(backend, user, after, before);
  tablesOf(backend).milestones.push({
    id: backend.newId(),
    workOrderId: after.id,
    orderVersion: after.version,
    previousStatus: before.status,
    status: after.status,
    arrivedAfterClosing: false,
    note: '',
    photoKeys: [],
    photos: [],
    edits: [],
    authorId: user.id,
    authorName: user.displayName,
    createdAt: now,
    ...milestone,
  });
}

export function createOrder(backend: FakeBackend, user: User, request: NewWorkOrder) {
  const { orgId, teamId, teamName } = user;
  const now = toTimestamp(backend.now());
  once(backend, user, request, () =>
    save(backend, user, {
      ...request,
      orgId,
      teamId,
      teamName,
      number: ordersOf(backend).length + 1,
      defect: request.defectId === null ? null : defectOf(backend, request.defectId),
      assigneeName: assigneeNameOf(backend, { ...request, teamId }),
      status: 'open',
      createdBy: user.id,
      createdByName: user.displayName,
      createdAt: now,
      updatedAt: now,
      closedAt: null,
      version: 1,
    }),
  );
  return orderOf(backend, request.id);
}

export function teamOf(backend: FakeBackend, teamId: string): TeamMember[] {
  return backend.members
    .filter(({ user, suspended }) => user.teamId === teamId && !suspended)
    .map(({ user }) => {
      const open = ordersOf(backend).filter(
        ({ assigneeId, closedAt }) => assigneeId === user.id && closedAt === null,
      );
      return {
        ...user,
        openOrders: open.length,
        overdueOrders: open.filter((order) => isOverdue(order, dateOf(backend))).length,
      };
    })
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

export const workOrderHandlers: FakeHandlers<typeof workOrderEndpoints> = {
  listTeam: (backend, user, { teamId = user.teamId }) => ({
    items: teamOf(backend, teamId),
    nextCursor: null,
  }),
  listWorkOrders(backend, user, query) {
    const orders = selectOrders(ordersOf(backend), query, user);
    const page = pageFrom(orders, query);
    const total = query.q ? page.items.length : orders.length;
    return { ...page, ...(!query.cursor && { total, totalIsExact: total === orders.length }) };
  },
  createWorkOrder: createOrder,
  getWorkOrder: (backend, _user, { id }) => orderOf(backend, id),
  updateWorkOrder(backend, user, fields) {
    const before = orderOf(backend, fields.id);
    const edited = { ...before, ...fields };
    if (edited.assigneeId !== before.assigneeId)
      edited.assigneeName = assigneeNameOf(backend, edited);
    const edits = editsBetween(before, edited);
    if (edits.length > 0) change(backend, user, before, edited, { edits });
    return orderOf(backend, fields.id);
  },
  listMilestones(backend, _user, query) {
    const { id } = orderOf(backend, query.workOrderId);
    return pageFrom(
      tablesOf(backend).milestones.filter(({ workOrderId }) => workOrderId === id),
      query,
    );
  },
  addMilestone(backend, user, request) {
    const { id, workOrderId, note, photoKeys, capturedAt } = request;
    once(backend, user, request, () => {
      const order = orderOf(backend, workOrderId);
      const reopening = tablesOf(backend).milestones.findLast(
        (step) =>
          step.workOrderId === workOrderId &&
          orderMoveOf(step.previousStatus, step.status) === 'reopen',
      );
      const lastReopenedVersion = reopening?.orderVersion ?? null;
      const { status, arrivedAfterClosing } = effectOfMilestone(
        user,
        { ...order, lastReopenedVersion },
        request,
      );
      const written = {
        id,
        note,
        arrivedAfterClosing,
        ...backend.presentPhotos(photoKeys),
        ...(capturedAt && { createdAt: capturedAt }),
      };
      change(backend, user, order, { status }, written);
    });
    return {
      ...tablesOf(backend).milestones.find((milestone) => milestone.id === id)!,
      workOrder: orderOf(backend, workOrderId),
    };
  },
};
