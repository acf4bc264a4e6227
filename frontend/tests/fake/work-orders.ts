import {
  dateInZone,
  defectUnderOrder,
  editsBetween,
  effectOfMilestone,
  isAfterClosing,
  isOpenOrderStatus,
  OPEN_ORDER_STATUSES,
  problem,
  refusalToOpenOrder,
  selectOrders,
  toTimestamp,
  type Milestone,
  type NewWorkOrder,
  type OrderFields,
  type OrderJob,
  type Problem,
  type Team,
  type User,
  type WorkOrder,
} from '@road-inspect/domain';
import { changeDefect, defectOf } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';
import { networkOf } from './network';

const createTables = () => ({
  orders: new Map<string, WorkOrder>(),
  milestones: [] as Milestone[],
});
const tablesOf = (backend: FakeBackend) => backend.table(createTables);

export const ordersOf = (backend: FakeBackend) => [...tablesOf(backend).orders.values()];
export const dateOf = (backend: FakeBackend) =>
  dateInZone(backend.now(), backend.organization.timeZone);

const orderOf = (backend: FakeBackend, id: string) => found(tablesOf(backend).orders.get(id));
const timelineOf = (backend: FakeBackend, id: string) =>
  tablesOf(backend).milestones.filter(({ workOrderId }) => workOrderId === id);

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

/** The teams that anyone belongs to. Loads are not counted here. */
function teamsOf({ members }: FakeBackend): Team[] {
  const names = new Map(members.map(({ user }) => [user.teamId, user.teamName]));
  const load = { openOrders: 0, overdueOrders: 0 };
  return [...names].map(([id, name]) => ({
    id,
    name,
    ...load,
    unassignedOrders: 0,
    formerMembers: [],
    members: members
      .filter(({ user, suspended }) => user.teamId === id && !suspended)
      .map(({ user }) => ({ ...user, ...load })),
  }));
}

const teamOf = (backend: FakeBackend, teamId: string) =>
  found(teamsOf(backend).find(({ id }) => id === teamId));

function save(backend: FakeBackend, user: User, order: WorkOrder, before?: WorkOrder) {
  const isOpen = isOpenOrderStatus(order.status);
  if (
    order.defectId !== null &&
    isOpen !== (before !== undefined && isOpenOrderStatus(before.status))
  ) {
    const refusal =
      isOpen && refusalToOpenOrder(defectOf(backend, order.defectId), before ? 'reopened' : 'new');
    if (refusal) throw refusal;
    const { patch, action } = defectUnderOrder(
      order,
      [order, ...ordersOf(backend).filter(({ id }) => id !== order.id)].some(
        ({ defectId, status }) => defectId === order.defectId && status === 'done',
      ),
    );
    changeDefect(backend, order.defectId, patch, { action, by: user, workOrderId: order.id });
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
  save(backend, user, after, before);
  tablesOf(backend).milestones.push({
    id: backend.newId(),
    workOrderId: after.id,
    orderVersion: after.version,
    previousStatus: before.status,
    status: after.status,
    arrivedAfterClosing: false,
    overtakenBy: null,
    intendedStatus: null,
    previousTeamId: before.teamId === after.teamId ? null : before.teamId,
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

export function createOrder(
  backend: FakeBackend,
  user: User,
  request: NewWorkOrder,
  job: OrderJob | null = null,
) {
  const { orgId } = user;
  const { teamId = user.teamId } = request;
  const now = toTimestamp(backend.now());
  backend.once(user, request, () =>
    save(backend, user, {
      ...request,
      assetId: request.assetId ?? null,
      asset: request.assetId ? found(networkOf(backend).assets.get(request.assetId)) : null,
      streetId: request.streetId ?? null,
      street: null,
      jobId: job?.id ?? null,
      job,
      orgId,
      teamId,
      teamName: teamOf(backend, teamId).name,
      isStranded: false,
      number: ordersOf(backend).length + 1,
      defect: request.defectId === null ? null : defectOf(backend, request.defectId),
      assigneeName: assigneeNameOf(backend, { ...request, teamId }),
      status: 'open',
      createdBy: user.id,
      createdByName: user.displayName,
      createdAt: now,
      updatedAt: now,
      closedAt: null,
      closedOn: null,
      version: 1,
    }),
  );
  return orderOf(backend, request.id);
}

function editOrder(backend: FakeBackend, user: User, id: string, fields: Partial<OrderFields>) {
  const before = orderOf(backend, id);
  const { teamId = before.teamId } = fields;
  const edited = {
    ...before,
    ...(teamId !== before.teamId && { assigneeId: null }),
    ...fields,
    teamId,
    teamName: teamOf(backend, teamId).name,
  };
  if (edited.assigneeId !== before.assigneeId)
    edited.assigneeName = assigneeNameOf(backend, edited);
  const edits = editsBetween(before, edited);
  if (edits.length > 0) change(backend, user, before, edited, { edits });
  return orderOf(backend, id);
}

export const workOrderHandlers: FakeHandlers = {
  listTeam: (backend, caller, { teamId = caller.teamId }) =>
    pageFrom(teamsOf(backend).find(({ id }) => id === teamId)?.members ?? []),
  listTeams: (backend) => pageFrom(teamsOf(backend)),
  listWorkOrders(backend, user, query) {
    const orders = selectOrders(ordersOf(backend), query, user);
    const page = pageFrom(orders, query);
    const total = query.q ? page.items.length : orders.length;
    return { ...page, ...(!query.cursor && { total, totalIsExact: total === orders.length }) };
  },
  createWorkOrder: (backend, user, request) => createOrder(backend, user, request),
  getWorkOrder: (backend, _user, { id }) => orderOf(backend, id),
  updateWorkOrder: (backend, user, { id, ...fields }) => editOrder(backend, user, id, fields),
  reassignWorkOrders(backend, user, { fromTeamId, fromAssigneeId, ...to }) {
    const orders = selectOrders(
      ordersOf(backend),
      { teamId: fromTeamId, assigneeId: fromAssigneeId, status: [...OPEN_ORDER_STATUSES] },
      user,
    );
    for (const { id } of orders) editOrder(backend, user, id, to);
    return { count: orders.length };
  },
  issueWorkOrders: (backend, user, { items }) => ({
    results: items.map((item) => {
      try {
        return {
          defectId: item.defectId,
          workOrder: createOrder(backend, user, item),
          problem: null,
        };
      } catch (error) {
        return { defectId: item.defectId, workOrder: null, problem: (error as Problem).toBody() };
      }
    }),
  }),
  listMilestones: (backend, _user, query) =>
    pageFrom(timelineOf(backend, orderOf(backend, query.workOrderId).id), query),
  addMilestone(backend, user, request) {
    const { id, workOrderId, note, photoKeys } = request;
    backend.once(user, request, () => {
      const order = orderOf(backend, workOrderId);
      const times = {
        createdAt: Date.parse(order.createdAt),
        closedAt: order.closedAt === null ? null : Date.parse(order.closedAt),
      };
      const { closedAt, createdAt, ...effect } = effectOfMilestone(
        user,
        { ...order, ...times },
        timelineOf(backend, workOrderId),
        request,
        backend.now(),
      );
      const milestone = {
        ...effect,
        arrivedAfterClosing: isAfterClosing(effect.overtakenBy),
        id,
        note,
        ...backend.presentPhotos(photoKeys),
        createdAt: toTimestamp(createdAt),
      };
      change(
        backend,
        user,
        order,
        {
          status: effect.status,
          closedAt: toTimestamp(closedAt),
          closedOn: closedAt === null ? null : dateInZone(closedAt, backend.organization.timeZone),
        },
        milestone,
      );
    });
    const milestone = found(timelineOf(backend, workOrderId).find((step) => step.id === id));
    return { ...milestone, workOrder: orderOf(backend, workOrderId) };
  },
};
