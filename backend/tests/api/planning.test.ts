import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { lockDefect, updateDefect } from '../../src/application/defects/defect-writes';
import { attachScan } from '../support/meshes';
import { line, networkOf } from '../support/network';
import { addMilestone, orderFor, startDepot } from '../support/work-orders';

async function depotWithRoads(...names: string[]) {
  const depot = await startDepot();
  const geometry = {
    type: 'LineString' as const,
    coordinates: [
      [23, 41],
      [23.01, 41],
    ] as [number, number][],
  };
  const roads = names.map((name) => ({
    externalId: name,
    name,
    roadClass: 'local' as const,
    geometry,
  }));
  const roadIds = await networkOf(depot.server, depot).saveRoads(...roads);

  async function scannedDefect(
    volumeL: number,
    defect: Parameters<typeof depot.validatedDefect>[0],
  ) {
    const defectId = await depot.validatedDefect(defect);
    await attachScan(depot.server, depot, defectId, { volumeL, depthMm: 40, areaCm2: 900 });
    return defectId;
  }
  return {
    ...depot,
    scannedDefect,
    roadIds,
  };
}

test('the backlog groups by road, worst first, and sums the scanned volume', async () => {
  const depot = await depotWithRoads('Ermou', 'Egnatia', 'Olympou');
  const [ermou, egnatia, olympou] = depot.roadIds;
  await depot.scannedDefect(2.5, { roadId: ermou, severity: 3 });
  await depot.scannedDefect(4, { roadId: ermou, severity: 4 });
  await depot.validatedDefect({ roadId: ermou, severity: 1 });
  await depot.validatedDefect({ roadId: egnatia, severity: 5 });
  await depot.scannedDefect(1, { roadId: null, severity: 4 });
  await depot.validatedDefect({ roadId: olympou, severity: 5, status: 'pending' });
  await depot.issue({ defectId: await depot.scannedDefect(9, { roadId: ermou, severity: 5 }) });

  const { call } = depot.engineer;
  const first = await call('listBacklogRoads', { limit: 2 });
  const rest = await call('listBacklogRoads', { cursor: first.nextCursor! });
  expect(first.totals).toEqual({ roadCount: 3, streetCount: 3, defectCount: 5, severeCount: 3 });
  expect([...first.items, ...rest.items]).toMatchObject([
    { roadName: 'Egnatia', worstSeverity: 5, defectCount: 1, scannedVolumeL: 0 },
    {
      roadName: 'Ermou',
      worstSeverity: 4,
      countBySeverity: [1, 0, 1, 1, 0],
      scannedCount: 2,
      scannedVolumeL: 6.5,
    },
    { roadId: null, defectCount: 1, scannedVolumeL: 1 },
  ]);

  const found = async (q: string) =>
    (await call('listBacklogRoads', { q })).items.map(({ roadName }) => roadName);
  expect(await found('ÉRM')).toEqual(['Ermou']);
  expect(await found('e')).toEqual(['Egnatia', 'Ermou']);
  expect(await found('olympou')).toEqual([]);
  expect(await found('%')).toEqual([]);

  const worst = await call('listBacklogDefects', { roadId: ermou, limit: 1 });
  const others = await call('listBacklogDefects', { roadId: ermou, cursor: worst.nextCursor! });
  expect([...worst.items, ...others.items]).toMatchObject([
    { severity: 4, volumeL: 4 },
    { severity: 3, volumeL: 2.5 },
    { severity: 1, volumeL: null },
  ]);
  expect((await call('listBacklogDefects')).items).toMatchObject([{ roadId: null }]);

  const { engineer: stranger } = await depot.server.organization('other.test');
  expect((await stranger.call('listBacklogRoads')).items).toEqual([]);
  expect((await stranger.call('listBacklogDefects', { roadId: ermou })).items).toEqual([]);
});

test('the backlog follows a defect through correction, order, cancellation and repair', async () => {
  const depot = await depotWithRoads('Ermou');
  const defectId = await depot.validatedDefect({ roadId: depot.roadIds[0], severity: 2 });
  const worst = async () =>
    (await depot.operations.call('listBacklogRoads')).items.map((road) => road.worstSeverity);
  expect(await worst()).toEqual([2]);

  await depot.server.services.database.write(async (transaction) =>
    updateDefect(
      transaction,
      (await lockDefect(transaction, depot.id, defectId))!,
      { severity: 4 },
      Date.now(),
    ),
  );
  expect(await worst()).toEqual([4]);
  const order = await depot.issue({ defectId });
  expect(await worst()).toEqual([]);
  await addMilestone(depot.engineer, order, { status: 'cancelled', note: 'Later' });
  expect(await worst()).toEqual([4]);
  await addMilestone(depot.inspector, await depot.issue({ defectId }), { status: 'done' });
  expect(await worst()).toEqual([]);
});

test('several orders are issued with a result for each, and sending them again adds none', async () => {
  const depot = await startDepot();
  const taken = await depot.issue();
  const shared = { assigneeId: depot.inspector.id, dueDate: '2027-09-01' };
  const defectIds = [
    await depot.validatedDefect(),
    taken.defectId,
    await depot.validatedDefect({ status: 'pending' }),
    randomUUID(),
    await depot.validatedDefect(),
  ];
  const items = defectIds.map((defectId) => orderFor(defectId, shared));

  const { results } = await depot.operations.call('issueWorkOrders', { items });

  expect(results).toMatchObject([
    { defectId: defectIds[0], workOrder: { number: 2, ...shared }, problem: null },
    { workOrder: null, problem: { code: 'open_order_exists', details: { workOrderId: taken.id } } },
    { problem: { code: 'defect_not_validated' } },
    { problem: { code: 'not_found' } },
    { workOrder: { number: 3, ...shared } },
  ]);
  expect((await depot.operations.call('issueWorkOrders', { items })).results).toEqual(results);
  await expect(
    depot.operations.call('issueWorkOrders', { items: Array(101).fill(items[0]) }),
  ).rejects.toMatchObject({ status: 400 });
});

test('Today gives each role its own view of the orders', async () => {
  const depot = await startDepot();
  const { inDays } = depot;
  const mine = { assigneeId: depot.inspector.id };
  await depot.issue({ title: 'late', dueDate: inDays(-2), ...mine });
  await depot.issue({ title: 'soon', dueDate: inDays(3), ...mine });
  await depot.issue({ title: 'far', dueDate: inDays(30), ...mine });
  await depot.issue({ title: 'late and loose', dueDate: inDays(-5) });
  await depot.issue({ title: 'urgent and loose', priority: 'urgent' });
  await depot.issue({ title: 'calm and loose', dueDate: inDays(2) });
  await addMilestone(depot.inspector, await depot.issue({ dueDate: inDays(-9), ...mine }), {
    status: 'done',
  });
  await depot.issue(
    { title: 'south', priority: 'urgent', dueDate: inDays(-9) },
    (await depot.otherTeam()).engineer,
  );
  await depot.validatedDefect({ severity: 5 });
  const digest = (...titles: string[]) => ({
    count: titles.length,
    items: titles.map((title) => ({ title })),
  });

  expect((await depot.inspector.call('getToday')).orders).toMatchObject({
    mineDue: digest('late', 'soon'),
    mineOpenCount: 3,
    overdue: null,
    backlog: null,
    teamLoad: null,
    unassigned: null,
  });
  expect((await depot.engineer.call('getToday')).orders).toMatchObject({
    mineDue: digest(),
    overdue: digest('late and loose', 'late'),
    backlog: { defectCount: 1, severeCount: 1 },
    teamLoad: [
      { role: 'engineer', openOrders: 0 },
      { role: 'inspector', openOrders: 3, overdueOrders: 1 },
      { role: 'operations', openOrders: 0 },
    ],
  });
  expect((await depot.operations.call('getToday')).orders).toMatchObject({
    unassigned: { ...digest('south', 'urgent and loose', 'late and loose'), count: 4 },
    overdue: digest('south', 'late and loose', 'late'),
    teams: [
      { openOrders: 6, unassignedOrders: 3 },
      { name: 'South', openOrders: 1 },
    ],
    teamLoad: [{ openOrders: 0 }, { openOrders: 3 }, { openOrders: 0 }],
    backlog: null,
  });
});

test('the backlog groups and searches by whole street, and keeps namesakes apart', async () => {
  const depot = await depotWithRoads();
  const [west, east, namesake] = await networkOf(depot.server, depot).saveRoads(
    { name: 'Ermou', geometry: line([0, 0], [100, 0]) },
    { name: 'Ermou', geometry: line([100, 0], [200, 0]) },
    { name: 'Ermou', geometry: line([0, 2000], [100, 2000]) },
    { name: 'Olympou', geometry: line([50, 1950], [50, 2050]) },
  );
  const worst = await depot.scannedDefect(2, { roadId: east, severity: 5 });
  const middling = await depot.scannedDefect(3, { roadId: west, severity: 3 });
  const least = await depot.validatedDefect({ roadId: east, severity: 1 });
  await depot.validatedDefect({ roadId: namesake, severity: 4 });
  await depot.validatedDefect({ roadId: null, severity: 2 });

  const { call } = depot.engineer;
  const first = await call('listBacklogStreets', { limit: 1 });
  const rest = await call('listBacklogStreets', { cursor: first.nextCursor! });
  expect(first.totals).toEqual({ roadCount: 4, streetCount: 3, defectCount: 5, severeCount: 2 });
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'Ermou', countBySeverity: [1, 0, 1, 0, 1], scannedCount: 2, scannedVolumeL: 5 },
    { name: 'Ermou', nearName: 'Olympou', defectCount: 1 },
    { streetId: null, defectCount: 1 },
  ]);
  expect((await call('listBacklogStreets', { q: 'ERM' })).items).toHaveLength(2);

  const streetId = first.items[0]!.streetId!;
  const page = await call('listBacklogDefects', { streetId, limit: 2 });
  const last = await call('listBacklogDefects', { streetId, cursor: page.nextCursor! });
  expect([...page.items, ...last.items].map(({ id, volumeL }) => [id, volumeL])).toEqual([
    [worst, 2],
    [middling, 3],
    [least, null],
  ]);
  expect(await depot.engineer.call('createWorkOrder', orderFor(null, { streetId }))).toMatchObject({
    street: { id: streetId, name: 'Ermou' },
  });
});
