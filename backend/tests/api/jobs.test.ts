import { randomUUID } from 'node:crypto';
import type { WorkOrder } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { testJpeg } from '../support/photos';
import { addMilestone, orderFor, startDepot } from '../support/work-orders';

async function depotWithJob() {
  const depot = await startDepot();
  const defectIds = await depot.seedDefects(...Array(3).fill({ status: 'validated' }));
  const request = {
    id: randomUUID(),
    name: 'Resurface Ermou',
    orders: defectIds.map((id, index) => orderFor(id, { dueDate: depot.inDays(index + 1) })),
  };
  const { results } = await depot.engineer.call('createJob', request);
  const orders = results.map(({ workOrder }) => workOrder!) as [WorkOrder, WorkOrder, WorkOrder];
  const stepFor = (...some: WorkOrder[]) => ({
    jobId: request.id,
    milestones: some.map(({ id, status, version }) => ({
      id: randomUUID(),
      workOrderId: id,
      basedOnStatus: status,
      basedOnVersion: version,
    })),
  });
  return {
    ...depot,
    request,
    orders,
    stepFor,
    job: () => depot.inspector.call('getJob', { id: request.id }),
  };
}

test('a job is issued once however often it is sent, and leaves out a defect that is taken', async () => {
  const { engineer, request, orders, validatedDefect, job } = await depotWithJob();
  await engineer.call('createJob', request);
  expect((await engineer.call('listWorkOrders', { jobId: request.id })).items).toMatchObject(
    orders.map(({ id, dueDate }) => ({
      id,
      dueDate,
      job: { name: 'Resurface Ermou', orderCount: 3 },
    })),
  );
  expect(await job()).toMatchObject({ countByStatus: { open: 3, done: 0 }, steps: [] });
  await expect(engineer.call('createJob', { ...request, name: 'Other' })).rejects.toMatchObject({
    code: 'id_conflict',
  });

  const second = { id: randomUUID(), name: 'Second', orders: [orderFor(orders[0].defectId)] };
  await expect(engineer.call('createJob', second)).rejects.toMatchObject({
    code: 'open_order_exists',
  });
  await expect(engineer.call('getJob', { id: second.id })).rejects.toMatchObject({ status: 404 });
  second.orders.push(orderFor(await validatedDefect()));
  expect(await engineer.call('createJob', second)).toMatchObject({
    job: { orderCount: 1 },
    results: [{ problem: { code: 'open_order_exists' } }, { workOrder: { jobId: second.id } }],
  });
});

test('one step finishes every order with one note and photo, but lifts no hold that its author had not seen', async () => {
  const { inspector, engineer, orders, stepFor, job } = await depotWithJob();
  const photoKeys = [await inspector.upload(await testJpeg())];
  const step = { ...stepFor(...orders), status: 'done' as const, note: 'Relaid', photoKeys };
  await addMilestone(engineer, orders[2], { status: 'on_hold', note: 'Gas main' });

  await inspector.call('addJobMilestone', step);
  const { milestones } = await inspector.call('addJobMilestone', step);

  expect(milestones).toMatchObject([
    { status: 'done', note: 'Relaid', photoKeys, workOrder: { version: 2 } },
    { status: 'done', note: 'Relaid', photoKeys },
    { status: 'on_hold', overtakenBy: 'hold', intendedStatus: 'done' },
  ]);
  expect((await inspector.call('listDefects', { status: ['resolved'] })).total).toBe(2);
  expect((await job()).steps).toMatchObject([
    { note: 'Gas main', orderNumbers: [3] },
    { status: 'done', orderNumbers: [1, 2] },
    { overtakenBy: 'hold', orderNumbers: [3] },
  ]);
});

test('a step that one order refuses moves none', async () => {
  const { inspector, engineer, orders, stepFor, job, issue, otherTeam } = await depotWithJob();
  const south = await otherTeam();
  const handed = await engineer.call('updateWorkOrder', { id: orders[1].id, teamId: south.teamId });
  const finish = (...some: WorkOrder[]) =>
    inspector.call('addJobMilestone', { ...stepFor(...some), status: 'done' });

  await expect(finish(orders[0], handed)).rejects.toMatchObject({ status: 403 });
  await expect(finish(orders[0], await issue())).rejects.toMatchObject({ status: 400 });
  await expect(finish(orders[0], orders[0])).rejects.toMatchObject({ status: 400 });
  expect((await job()).countByStatus.open).toBe(3);
});

test('all or some of its open orders are handed over or re-dated, with one note', async () => {
  const { inspector, operations, request, orders, job, inDays, otherTeam } = await depotWithJob();
  const south = await otherTeam();
  const { id } = request;
  await addMilestone(inspector, orders[0], { status: 'done' });

  const handed = await operations.call('updateJob', {
    id,
    teamId: south.teamId,
    assigneeId: south.inspector.id,
    note: 'South has the paver',
  });
  await operations.call('updateJob', { id, orderIds: [orders[2].id], dueDate: inDays(9) });

  expect(handed.orders).toMatchObject(
    [2, 3].map((number) => ({ number, teamName: 'South', dueDate: inDays(number) })),
  );
  expect(
    (await south.inspector.call('listWorkOrders', { scope: 'mine' })).items.map(
      ({ dueDate }) => dueDate,
    ),
  ).toEqual([inDays(2), inDays(9)]);
  expect((await job()).steps.slice(1)).toMatchObject([
    { note: 'South has the paver', orderNumbers: [2, 3] },
    { edits: [{ field: 'dueDate', to: inDays(9) }], orderNumbers: [3] },
  ]);
  await expect(
    operations.call('updateJob', { id, assigneeId: inspector.id }),
  ).rejects.toMatchObject({ code: 'not_in_team' });
});
