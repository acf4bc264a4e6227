import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countWorkOrders } from '../../src/application/work-orders/order-counts';
import { testJpeg } from '../support/photos';
import { addMilestone, orderFor, startDepot } from '../support/work-orders';

test('check 6: an order opens linked to its defect, and a second one names the first', async () => {
  const depot = await startDepot();
  const key = await depot.inspector.upload(await testJpeg());
  const defectId = await depot.validatedDefect({ lat: 40.5, photos: JSON.stringify([{ key }]) });
  const { events } = await depot.inspector.listen();

  const order = await depot.issue({ defectId, assigneeId: depot.inspector.id });

  expect(order).toMatchObject({
    number: 1,
    status: 'open',
    teamId: depot.teamId,
    assigneeName: 'Test inspector',
    createdByName: 'Test engineer',
    defect: { id: defectId, lat: 40.5, photos: [{ key }] },
  });
  await expect(depot.issue({ defectId }, depot.operations)).rejects.toMatchObject({
    status: 409,
    code: 'open_order_exists',
    details: { workOrderId: order.id },
  });
  await expect
    .poll(() => events.find(({ type }) => type === 'work_order'))
    .toMatchObject({ record: order });
  await expect
    .poll(() => events.findLast(({ type }) => type === 'defect'))
    .toMatchObject({ record: { openWorkOrderId: order.id } });
});

test('check 7: an inspector can neither issue, edit nor plan orders', async () => {
  const depot = await startDepot();
  const { call } = depot.inspector;
  const order = orderFor(await depot.validatedDefect());
  const { id } = await depot.issue();
  for (const attempt of [
    () => call('createWorkOrder', order),
    () => call('issueWorkOrders', { items: [order] }),
    () => call('updateWorkOrder', { id, title: 'Mine now' }),
    () => call('listBacklogRoads'),
    () => call('listBacklogDefects'),
  ])
    await expect(attempt()).rejects.toMatchObject({ status: 403 });
});

test('20 concurrent creates for one defect give one order, and the others are told which', async () => {
  const depot = await startDepot();
  const defectId = await depot.validatedDefect();
  const attempts = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) =>
      depot.issue({ defectId }, index % 2 ? depot.engineer : depot.operations),
    ),
  );

  const { items } = await depot.engineer.call('listWorkOrders');
  expect(items).toMatchObject([{ number: 1, defectId }]);
  const refusals = attempts.flatMap((attempt) =>
    attempt.status === 'rejected' ? attempt.reason.details : [],
  );
  expect(refusals).toEqual(Array(19).fill({ workOrderId: items[0]!.id }));
});

test('concurrent orders are numbered with no gap or repeat, apart for each organization', async () => {
  const depot = await startDepot();
  const other = await depot.server.organization('other.test');
  const orders = await Promise.all(Array.from({ length: 20 }, () => depot.issue()));
  expect(orders.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
  expect(await other.engineer.call('createWorkOrder', orderFor(null))).toMatchObject({
    number: 1,
    defect: null,
  });
});

test('A2: a create sent five times gives one order, and its id with other content is refused', async () => {
  const depot = await startDepot();
  const order = orderFor(await depot.validatedDefect());
  const replies = await Promise.all(Array.from({ length: 5 }, () => depot.issue(order)));
  expect(new Set(replies.map(({ number }) => number))).toEqual(new Set([1]));
  await expect(depot.issue({ ...order, title: 'Other' })).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test('an order needs a validated defect, a title and an active assignee of its team', async () => {
  const depot = await startDepot();
  for (const status of ['pending', 'rejected', 'resolved'] as const) {
    const defectId = await depot.validatedDefect({ status });
    await expect(depot.issue({ defectId })).rejects.toMatchObject({ code: 'defect_not_validated' });
  }
  const suspended = await depot.member('inspector', { email: 'away@roads.test' });
  await depot.server.services.database.write(({ db }) =>
    db.updateTable('users').set({ suspended: 1 }).where('id', '=', suspended.id).execute(),
  );
  for (const assigneeId of [(await depot.otherTeam()).inspector.id, suspended.id, randomUUID()])
    await expect(depot.issue({ assigneeId })).rejects.toMatchObject({ code: 'not_in_team' });
  for (const fields of [{ title: '  ' }, { title: 'x'.repeat(201) }, { dueDate: '2027-02-30' }])
    await expect(depot.issue(fields)).rejects.toMatchObject({ code: 'invalid_input' });
  expect(await depot.issue()).toMatchObject({ number: 1 });
  expect((await depot.engineer.call('listTeam')).items.map(({ id }) => id)).not.toContain(
    suspended.id,
  );
});

test("another organization's orders, defects, team and photos are out of reach", async () => {
  const depot = await startDepot();
  const order = await depot.issue({ assigneeId: depot.inspector.id });
  const { engineer: stranger } = await depot.server.organization('other.test');
  const { id } = order;
  for (const attempt of [
    () => stranger.call('getWorkOrder', { id }),
    () => stranger.call('updateWorkOrder', { id, title: 'Taken' }),
    () => stranger.call('listMilestones', { workOrderId: id }),
    () => addMilestone(stranger, order, { status: 'cancelled', note: 'Taken' }),
    () => stranger.call('createWorkOrder', orderFor(order.defectId)),
  ])
    await expect(attempt()).rejects.toMatchObject({ status: 404 });
  for (const filter of [
    { q: id },
    { q: '1' },
    { scope: 'organization' as const },
    { defectId: order.defectId! },
    { assigneeId: depot.inspector.id },
  ])
    expect((await stranger.call('listWorkOrders', filter)).items).toEqual([]);
  expect((await stranger.call('listTeam', { teamId: depot.teamId })).items).toEqual([]);
  const photoKeys = [await stranger.upload(await testJpeg())];
  await expect(addMilestone(depot.inspector, order, { photoKeys })).rejects.toMatchObject({
    code: 'unknown_media',
  });
});

test('E3: an edit enters the timeline and keeps every milestone and photo', async () => {
  const depot = await startDepot();
  const order = await depot.issue({ dueDate: '2027-08-20', assigneeId: depot.inspector.id });
  const photoKeys = [await depot.inspector.upload(await testJpeg())];
  await addMilestone(depot.inspector, order, { status: 'in_progress', note: 'Cut out', photoKeys });

  const edit = {
    id: order.id,
    title: order.title,
    dueDate: '2027-08-27',
    assigneeId: depot.operations.id,
  };
  await depot.engineer.call('updateWorkOrder', edit);
  const edited = await depot.engineer.call('updateWorkOrder', edit);

  expect(edited).toMatchObject({
    ...edit,
    status: 'in_progress',
    priority: 'medium',
    defect: order.defect,
    version: 3,
  });
  expect(
    (await depot.inspector.call('listMilestones', { workOrderId: order.id })).items,
  ).toMatchObject([
    { note: 'Cut out', photoKeys, authorName: 'Test inspector', edits: [] },
    {
      authorName: 'Test engineer',
      status: 'in_progress',
      edits: [
        { field: 'dueDate', from: '2027-08-20', to: '2027-08-27' },
        { field: 'assignee', from: 'Test inspector', to: 'Test operations' },
      ],
    },
  ]);
  expect(
    await depot.operations.call('updateWorkOrder', {
      id: order.id,
      assigneeId: null,
      dueDate: null,
    }),
  ).toMatchObject({ assigneeName: null, dueDate: null });
  await expect(depot.engineer.call('updateWorkOrder', { id: order.id })).rejects.toMatchObject({
    status: 400,
  });
});

test('E2: a cancelled order stays visible, and its defect can get another', async () => {
  const depot = await startDepot();
  const first = await depot.issue();
  const defectId = first.defectId!;
  await addMilestone(depot.engineer, first, { status: 'cancelled', note: 'Wrong crew' });
  expect(await depot.inspector.call('getDefect', { id: defectId })).toMatchObject({
    status: 'validated',
    openWorkOrderId: null,
  });

  const second = await depot.issue({ defectId });

  expect((await depot.inspector.call('listWorkOrders', { defectId })).items).toMatchObject([
    { id: second.id },
    { id: first.id, status: 'cancelled' },
  ]);
  await expect(
    addMilestone(depot.engineer, first, { status: 'open', note: 'Right crew' }),
  ).rejects.toMatchObject({
    code: 'open_order_exists',
    details: { workOrderId: second.id },
  });
});

test("C6: an order is overdue from the next midnight of the organization's time zone", async () => {
  const depot = await startDepot();
  await depot.issue({ dueDate: '2027-08-26' });
  const overdueAt = async (instant: string) => {
    const services = { ...depot.server.services, now: () => Date.parse(instant) };
    return (await countWorkOrders(services, depot.engineer.grant.organization)).overdue;
  };
  expect(await overdueAt('2027-08-26T23:59:00+03:00')).toBe(0);
  expect(await overdueAt('2027-08-27T00:15:00+03:00')).toBe(1);
});
