import { expect, onTestFinished, test } from 'vitest';
import { filterFromParams } from '@/src/application/url-filter';
import { keepMyOrdersOnPhone } from '@/src/application/work-orders/my-orders';
import {
  orderListFilterSchema,
  toOrderFilter,
} from '@/src/application/work-orders/order-list-filter';
import {
  MY_OPEN_ORDERS,
  myTimelinesKey,
  orderRecords,
} from '@/src/application/work-orders/order-records';
import { FakeBackend } from '../fake/fake-backend';
import { memoryPhone } from '../support/memory-device';

async function inspectorsPhone() {
  const backend = new FakeBackend();
  const { engineer, inspector } = backend.users;
  const phone = memoryPhone(backend.connectApi);
  onTestFinished(phone.kill);
  const session = await phone.signIn('inspector');
  await expect.poll(() => session.connection.store.getState().live).toBe('live');
  const myOrdersKey = orderRecords(session).kind.listKey(MY_OPEN_ORDERS);
  return {
    backend,
    start: () => session.onEnd(keepMyOrdersOnPhone(session)),
    refetch: () => session.queryClient.invalidateQueries(),
    mine: () =>
      session.queryClient.getQueryData(myOrdersKey)?.pages[0]!.items.map(({ title }) => title),
    timelines: () => session.queryClient.getQueryData(myTimelinesKey()),
    issue: (title: string) =>
      backend.callAs(engineer, 'createWorkOrder', {
        id: backend.newId(),
        defectId: null,
        title,
        priority: 'low',
        assigneeId: inspector.id,
      }),
    edit: (id: string, fields: { title?: string; assigneeId?: null }) =>
      backend.callAs(engineer, 'updateWorkOrder', { id, ...fields }),
  };
}

test('B5: a slow reply neither undoes a newer change nor hides a new order', async () => {
  const { backend, start, mine, issue, edit } = await inspectorsPhone();
  const { id } = issue('Old title');
  const deliver = backend.script.holdNextReply('listWorkOrders');
  start();
  await expect.poll(() => backend.script.callsTo('listWorkOrders')).toHaveLength(1);

  edit(id, { title: 'New title' });
  issue('Second');
  deliver();

  await expect.poll(mine).toEqual(['New title', 'Second']);
});

test('an order given to someone else while the socket was silent leaves the phone, with its timeline', async () => {
  const { backend, start, refetch, mine, timelines, issue, edit } = await inspectorsPhone();
  start();
  const { id } = issue('Mine');
  edit(id, { title: 'Still mine' });
  await expect.poll(() => timelines()?.[id]).toHaveLength(1);

  backend.sockets.clear();
  edit(id, { assigneeId: null });
  await refetch();

  expect(mine()).toEqual([]);
  await expect.poll(timelines).toEqual({});
});

test('only the timelines that have grown are fetched', async () => {
  const { backend, start, refetch, timelines, issue, edit } = await inspectorsPhone();
  const [edited, untouched] = [issue('Edited'), issue('Untouched')];
  edit(edited.id, { title: 'Edited once' });
  start();
  await expect.poll(timelines).toMatchObject({ [edited.id]: [{}], [untouched.id]: [] });
  await refetch();
  expect(backend.script.callsTo('listMilestones')).toMatchObject([{ workOrderId: edited.id }]);
});

test("a link's unknown values are left out, and overdue means open and due before today", () => {
  const choices = filterFromParams(orderListFilterSchema, {
    scope: 'all',
    priority: 'urgent,soon',
    due: 'overdue',
    assigneeId: 'me',
    q: '  ',
  });
  expect(toOrderFilter({ scope: 'mine', ...choices }, '2027-03-01')).toEqual({
    scope: 'mine',
    priority: ['urgent'],
    status: ['open', 'in_progress', 'on_hold'],
    dueTo: '2027-02-28',
    notClosedOnTime: true,
  });
});
