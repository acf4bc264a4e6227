import {
  countOrdersByStatus,
  isOpenOrderStatus,
  stepsOfJob,
  type User,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found } from './lookups';
import { createOrder, ordersOf, workOrderHandlers } from './work-orders';

const { addMilestone, listMilestones, updateWorkOrder } =
  workOrderHandlers as Required<FakeHandlers>;
const ordersIn = (backend: FakeBackend, id: string) =>
  ordersOf(backend).filter(({ jobId }) => jobId === id);

function jobOf(backend: FakeBackend, user: User, id: string) {
  const orders = ordersIn(backend, id);
  const { job, createdByName, createdAt } = found(orders[0]);
  const milestones = orders
    .flatMap(({ id: workOrderId, number }) =>
      listMilestones(backend, user, { workOrderId }).items.map((milestone) => ({
        ...milestone,
        number,
      })),
    )
    .sort((a, b) => a.orderVersion - b.orderVersion);
  return {
    ...job!,
    createdByName,
    createdAt,
    countByStatus: countOrdersByStatus(orders),
    steps: stepsOfJob(milestones),
  };
}

export const jobHandlers: FakeHandlers = {
  createJob(backend, user, { id, name, orders }) {
    const results = orders.map((order) => ({
      defectId: order.defectId,
      workOrder: createOrder(backend, user, order, { id, name, orderCount: orders.length }),
      problem: null,
    }));
    return { job: jobOf(backend, user, id), results };
  },
  getJob: (backend, user, { id }) => jobOf(backend, user, id),
  updateJob: (backend, user, { id, orderIds, note: _note, ...fields }) => ({
    orders: ordersIn(backend, id)
      .filter((order) => isOpenOrderStatus(order.status) && (orderIds?.includes(order.id) ?? true))
      .map((order) => updateWorkOrder(backend, user, { ...fields, id: order.id })),
  }),
  addJobMilestone: (backend, user, { jobId: _jobId, milestones, ...shared }) => ({
    milestones: milestones.map((own) => addMilestone(backend, user, { ...own, ...shared })),
  }),
};
