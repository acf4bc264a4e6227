import { DAY_MS, OPEN_ORDER_STATUSES, selectOrders, type OrderFilter } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { changeUser, findUser } from '../../src/application/administration/users';
import { testJpeg } from '../support/photos';
import { addMilestone, startDepot } from '../support/work-orders';

test('an order is issued to another team, handed back, and keeps the late work of the team that it left', async () => {
  const { engineer, inspector, teamId, issue, otherTeam } = await startDepot();
  const south = await otherTeam();
  await expect(issue({ teamId: south.teamId, assigneeId: inspector.id })).rejects.toMatchObject({
    code: 'not_in_team',
  });
  const order = await issue({ teamId: south.teamId, assigneeId: south.inspector.id });
  expect(order).toMatchObject({ teamName: 'South', isStranded: false });

  const { id } = order;
  expect(await engineer.call('updateWorkOrder', { id, teamId })).toMatchObject({
    teamId,
    assigneeId: null,
  });
  const photoKeys = [await south.inspector.upload(await testJpeg())];
  const done = { basedOnStatus: 'open', status: 'done', photoKeys } as const;
  await addMilestone(south.inspector, order, { ...done, photoKeys, basedOnVersion: 1 });
  await expect(
    addMilestone(south.inspector, order, { ...done, photoKeys, basedOnVersion: 2 }),
  ).rejects.toMatchObject({ status: 403 });

  expect((await inspector.call('listMilestones', { workOrderId: id })).items).toMatchObject([
    {
      edits: [
        { field: 'team', from: 'South', to: 'North' },
        { field: 'assignee', to: null },
      ],
    },
    { status: 'open', overtakenBy: 'handover', intendedStatus: 'done', photoKeys },
  ]);
});

test("a suspended or moved person's orders need an assignee, also when reopened, and move in one call", async () => {
  const { server, engineer, inspector, operations, teamId, issue, otherTeam } = await startDepot();
  const south = await otherTeam();
  const change = async ({ email }: { email: string }, changes: object) =>
    changeUser(server.services, await findUser(server.services, email), changes);
  const held = [
    await issue({ assigneeId: inspector.id }),
    await issue({ assigneeId: inspector.id }),
  ];
  const finished = await issue({ assigneeId: engineer.id });
  await issue({ assigneeId: operations.id });
  await addMilestone(engineer, finished, { status: 'done' });
  await change(inspector, { suspended: 1 });
  await change(engineer, { teamId: south.teamId });
  const needing = async () =>
    (await operations.call('listWorkOrders', { unassigned: true })).items.map(
      ({ number, isStranded }) => [number, isStranded],
    );
  expect(await needing()).toEqual([
    [1, true],
    [2, true],
  ]);

  await addMilestone(operations, finished, { status: 'open', note: 'Sunk' });
  expect((await south.operations.call('getToday')).orders).toMatchObject({
    unassigned: { count: 3 },
    teams: [
      { name: 'South', openOrders: 0 },
      {
        openOrders: 4,
        unassignedOrders: 3,
        members: [{ id: operations.id, openOrders: 1 }],
        formerMembers: [
          { id: engineer.id, openOrders: 1, isSuspended: false },
          { id: inspector.id, openOrders: 2, isSuspended: true },
        ],
      },
    ],
  });

  const move = {
    fromTeamId: teamId,
    fromAssigneeId: inspector.id,
    teamId: south.teamId,
    assigneeId: south.inspector.id,
  };
  await expect(operations.call('reassignWorkOrders', { ...move, teamId })).rejects.toMatchObject({
    code: 'not_in_team',
  });
  expect(await operations.call('reassignWorkOrders', move)).toEqual({ count: 2 });
  expect(await operations.call('reassignWorkOrders', move)).toEqual({ count: 0 });
  expect(await needing()).toEqual([[3, true]]);
  expect((await south.inspector.call('listWorkOrders', { scope: 'mine' })).items).toMatchObject(
    held.map(({ id }) => ({ id, teamName: 'South', version: 2 })),
  );
});

test('a defect stays resolved while one of its orders is done and none is open', async () => {
  const { engineer, issue } = await startDepot();
  const first = await issue();
  const defect = () => engineer.call('getDefect', { id: first.defectId! });
  await addMilestone(engineer, first, { status: 'cancelled', note: 'Wrong crew' });
  await addMilestone(engineer, await issue({ defectId: first.defectId }), {
    status: 'done',
  });
  await addMilestone(engineer, first, { status: 'open', note: 'By mistake' });
  expect((await defect()).status).toBe('validated');

  await addMilestone(engineer, first, { status: 'cancelled', note: 'Already repaired' });
  expect(await defect()).toMatchObject({
    status: 'resolved',
    openWorkOrderId: null,
  });
  expect((await engineer.call('getToday')).orders.backlog).toMatchObject({ defectCount: 0 });
});

test("Done and Overdue lists the orders finished after their date in the organization's zone, on the server and the phone", async () => {
  const { server, engineer, issue, inDays } = await startDepot();
  // 22:30 UTC is already the next day in Athens.
  server.clock.offsetMs = -(Date.now() % DAY_MS) - 10 * DAY_MS + 22.5 * 3_600_000;
  for (const [title, days] of [
    ['late', -1],
    ['on the day', 0],
    ['early', 1],
  ] as const)
    await addMilestone(engineer, await issue({ title, dueDate: inDays(days) }), { status: 'done' });
  await issue({ title: 'open', dueDate: inDays(0) });
  server.clock.offsetMs = 0;

  const filter: OrderFilter = {
    status: [...OPEN_ORDER_STATUSES, 'done'],
    dueTo: inDays(-1),
    notClosedOnTime: true,
  };
  const { items } = await engineer.call('listWorkOrders', filter);
  expect(items.map(({ title }) => title)).toEqual(['open', 'late']);
  const { user } = await engineer.call('getAccount');
  expect(selectOrders((await engineer.call('listWorkOrders')).items, filter, user)).toEqual(items);
});
