import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { orderFor } from '../../backend/tests/support/work-orders';
import { describeContract, openReal, type ContractWorld } from '../support/contract';

async function crewWithDefect(world: ContractWorld) {
  const [engineer, inspector] = [await world.signIn('engineer'), await world.signIn('inspector')];
  const photoKeys = [await inspector.api.uploadPhoto(await world.photo())];
  const report = {
    id: randomUUID(),
    type: 'pothole',
    severity: 4,
    lat: 40.63,
    lng: 22.95,
    photoKeys,
  } as const;
  const { id: defectId } = await inspector.api.createDefect(report);
  return {
    engineer: engineer.api,
    inspector: inspector.api,
    assigneeId: inspector.account.getState().user.id,
    defectId,
    photoKeys,
  };
}

describeContract('work orders', (open) => {
  test('an order goes from issue through an edit to done, and back', async () => {
    const world = await open();
    const { engineer, inspector, assigneeId, defectId, photoKeys } = await crewWithDefect(world);
    const request = orderFor(defectId, { dueDate: '2020-01-01' });
    await expect(inspector.createWorkOrder(request)).rejects.toMatchObject({ code: 'forbidden' });
    const { id } = await engineer.createWorkOrder(request);
    expect(await engineer.createWorkOrder(request)).toMatchObject({
      number: 1,
      defect: { photos: [{ key: photoKeys[0] }] },
    });
    await expect(engineer.createWorkOrder(orderFor(defectId))).rejects.toMatchObject({
      code: 'open_order_exists',
      details: { workOrderId: id },
    });

    await engineer.updateWorkOrder({ id, assigneeId });
    expect((await engineer.listTeam()).items).toContainEqual({
      id: assigneeId,
      displayName: 'Test inspector',
      role: 'inspector',
      openOrders: world.real ? 1 : 0,
      overdueOrders: world.real ? 1 : 0,
    });
    if (world.real)
      expect((await inspector.getToday()).orders).toMatchObject({
        mineDue: { count: 1 },
        backlog: null,
      });

    const step = () => ({ id: randomUUID(), workOrderId: id });
    await inspector.addMilestone({ ...step(), status: 'done', photoKeys });
    expect(await inspector.getDefect({ id: defectId })).toMatchObject({
      status: 'resolved',
      openWorkOrderId: null,
    });
    await inspector.addMilestone({ ...step(), basedOnStatus: 'open', status: 'in_progress' });
    await expect(
      inspector.addMilestone({ ...step(), status: 'open', note: 'Sunk' }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await engineer.addMilestone({ ...step(), status: 'open', note: 'Sunk' });
    await inspector.addMilestone({ ...step(), basedOnVersion: 2, status: 'done' });

    expect((await inspector.listMilestones({ workOrderId: id })).items).toMatchObject([
      { orderVersion: 2, edits: [{ field: 'assignee', from: null, to: 'Test inspector' }] },
      { status: 'done', photoKeys },
      { status: 'done', arrivedAfterClosing: true },
      { previousStatus: 'done', status: 'open' },
      { status: 'open', arrivedAfterClosing: true },
    ]);
    expect((await inspector.listWorkOrders({ q: '#1' })).items).toMatchObject([
      { id, version: 6, closedAt: null },
    ]);
  });

  test("a milestone's time is held between its order's creation and now", async () => {
    const { engineer, defectId } = await crewWithDefect(await open());
    const order = await engineer.createWorkOrder(orderFor(defectId));
    const noteAt = async (capturedAt: string) =>
      (
        await engineer.addMilestone({
          id: randomUUID(),
          workOrderId: order.id,
          note: 'Seen',
          capturedAt,
        })
      ).createdAt;
    expect(await noteAt('2020-01-01T00:00:00Z')).toBe(order.createdAt);
    expect(Date.parse(await noteAt('2999-01-01T00:00:00Z'))).toBeLessThanOrEqual(Date.now());
  });
});

test('the backlog empties as its orders are issued, with a result for each', async () => {
  const { engineer, defectId } = await crewWithDefect(await openReal());
  expect(await engineer.listBacklogRoads()).toMatchObject({
    items: [{ roadId: null, countBySeverity: [0, 0, 0, 1, 0], scannedVolumeL: 0 }],
    totals: { roadCount: 1, defectCount: 1, severeCount: 1 },
  });
  expect((await engineer.listBacklogDefects()).items).toMatchObject([
    { id: defectId, volumeL: null },
  ]);

  const { results } = await engineer.issueWorkOrders({
    items: [orderFor(defectId), orderFor(defectId)],
  });

  expect(results).toMatchObject([
    { workOrder: { number: 1 } },
    { problem: { code: 'open_order_exists' } },
  ]);
  expect((await engineer.getToday()).orders.backlog).toEqual({
    roadCount: 0,
    streetCount: 0,
    defectCount: 0,
    severeCount: 0,
  });
});
