import { randomUUID } from 'node:crypto';
import { selectOrders, type OrderFilter, type WorkOrder } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addMilestone, startDepot } from '../support/work-orders';

async function depotWithTitles(...titles: string[]) {
  const depot = await startDepot();
  const orders: WorkOrder[] = [];
  for (const title of titles) orders.push(await depot.issue({ title }));
  const found = async (filter: OrderFilter) =>
    (await depot.inspector.call('listWorkOrders', filter)).items.map(({ title }) => title);
  return { orders, found };
}

test('check 9: a number or an id finds its order alone, whatever the filters', async () => {
  const { orders, found } = await depotWithTitles('Lane 2', 'Bridge', 'Route 66, km 2');
  for (const q of ['2', '#2', ' # 002 ', orders[1]!.id.toUpperCase()])
    expect(await found({ q })).toEqual(['Bridge']);
  expect(await found({ q: '2', scope: 'mine', status: ['done'] })).toEqual(['Bridge']);
  expect(await found({ q: '66' })).toEqual(['Route 66, km 2']);
  expect(await found({ q: '9'.repeat(30) })).toEqual([]);
});

test('E6: search ignores case and accents, and takes % and _ as plain characters', async () => {
  const { found } = await depotWithTitles(
    'Οδός Ερμού',
    'ΟΔΟΣ ΤΣΙΜΙΣΚΗ',
    'Via della Città',
    'Slope 12% a_b',
    'Slope 120 axb',
  );
  expect(await found({ q: 'οδος' })).toEqual(['Οδός Ερμού', 'ΟΔΟΣ ΤΣΙΜΙΣΚΗ']);
  expect(await found({ q: 'citta' })).toEqual(['Via della Città']);
  for (const q of ['%', '12%', 'a_b']) expect(await found({ q })).toEqual(['Slope 12% a_b']);
  expect(await found({ q: "'; --\\" })).toEqual([]);
});

test('scopes and filters page in working order, as the phone would list them offline', async () => {
  const depot = await startDepot();
  const south = await depot.otherTeam();
  const assigneeId = depot.inspector.id;
  const all = [
    await depot.issue({ title: 'undated', priority: 'urgent' }),
    await depot.issue({ title: 'calm', priority: 'low', dueDate: '2027-03-02', assigneeId }),
    await depot.issue({ title: 'pressing', priority: 'high', dueDate: '2027-03-02' }),
    await depot.issue({ title: 'oldest', priority: 'low', dueDate: '1969-12-31', assigneeId }),
    await depot.issue({ title: 'twin', priority: 'low', dueDate: '2027-03-02' }),
    await depot.issue({ title: 'south', dueDate: '2027-03-01' }, south.engineer),
  ];
  for (const status of ['done', 'cancelled'] as const) {
    const order = await depot.issue({ title: status, dueDate: '2027-01-01', assigneeId });
    all.push((await addMilestone(depot.engineer, order, { status, note: 'Closed' })).workOrder);
  }

  const cases: [OrderFilter, string][] = [
    [{}, 'oldest pressing calm twin undated cancelled done'],
    [{ scope: 'mine' }, 'oldest calm cancelled done'],
    [{ scope: 'mine', status: ['open', 'on_hold'] }, 'oldest calm'],
    [{ scope: 'organization', status: ['open'] }, 'oldest south pressing calm twin undated'],
    [{ status: ['done'] }, 'done'],
    [{ priority: ['high', 'urgent'] }, 'pressing undated'],
    [{ dueFrom: '2027-01-01', dueTo: '2027-03-01' }, 'cancelled done'],
    [{ dueFrom: '2027-03-02', q: 'IN' }, 'pressing twin'],
    [{ assigneeId: depot.engineer.id }, ''],
    [{ unassigned: true }, 'pressing twin undated'],
    [{ scope: 'organization', unassigned: true }, 'south pressing twin undated'],
  ];
  for (const [filter, expected] of cases) {
    const listed: WorkOrder[] = [];
    let cursor: string | undefined;
    do {
      const page = await depot.inspector.call('listWorkOrders', { ...filter, cursor, limit: 3 });
      listed.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    for (const orders of [listed, selectOrders(all, filter, depot.inspector.grant.user)])
      expect(orders.map(({ title }) => title).join(' ')).toBe(expected);
  }
  await expect(
    depot.inspector.call('listWorkOrders', { cursor: 'nonsense' }),
  ).rejects.toMatchObject({ status: 400 });
});

test('the first page counts every match, in a team and across teams', async () => {
  const depot = await startDepot();
  const south = await depot.otherTeam();
  for (const title of ['Patch', 'Patch', 'Seal']) await depot.issue({ title });
  await south.engineer.call('createWorkOrder', {
    id: randomUUID(),
    defectId: null,
    title: 'Patch',
    priority: 'low',
  });
  const totalOf = async (filter: OrderFilter) =>
    (await depot.inspector.call('listWorkOrders', { ...filter, limit: 1 })).total;

  expect(await totalOf({})).toBe(3);
  expect(await totalOf({ scope: 'organization' })).toBe(4);
  expect(await depot.inspector.call('listWorkOrders', { q: 'patch', limit: 1 })).toMatchObject({
    total: 1,
    totalIsExact: false,
  });
  expect(await totalOf({ q: '#2' })).toBe(1);
  expect(await totalOf({ scope: 'mine' })).toBe(0);
});
