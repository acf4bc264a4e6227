import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  ORDER_STATUSES,
  ROLES,
  toTimestamp,
  type OrderStatus,
} from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { testJpeg } from '../support/photos';
import { addMilestone, startDepot } from '../support/work-orders';

/** Who may make each change: T the order's team, M engineers and operations of any team, - nobody. */
// prettier-ignore
const ALLOWED: Record<OrderStatus, string> = {
  //           to: open, in progress, on hold, done, cancelled
  open:        'TTTTM',
  in_progress: 'TTTTM',
  on_hold:     'TTTTM',
  done:        'MMMT-',
  cancelled:   'MMM-T',
};

test.each(ORDER_STATUSES)(
  'every change from %s, for every role in and outside the team',
  async (from) => {
    const depot = await startDepot();
    const teams = { own: depot, other: await depot.otherTeam() };
    const orderInFirstState = async () => {
      const order = await depot.issue();
      await addMilestone(depot.engineer, order, { status: from, note: 'Set up' });
      return order;
    };

    for (const [column, to] of ORDER_STATUSES.entries()) {
      const rule = ALLOWED[from][column];
      for (const [team, role] of ROLES.flatMap(
        (role) =>
          [
            ['own', role],
            ['other', role],
          ] as const,
      )) {
        const isAllowed =
          (rule === 'T' && team === 'own') || (rule === 'M' && role !== 'inspector');
        const order = await orderInFirstState();
        const reply = await addMilestone(teams[team][role], order, {
          status: to,
          note: 'Why',
        }).then(
          () => 200,
          (refusal) => refusal.status,
        );

        const status = isAllowed ? to : from;
        const isClosed = status === 'done' || status === 'cancelled';
        expect(
          {
            reply,
            order: await depot.inspector.call('getWorkOrder', { id: order.id }),
            defect: await depot.inspector.call('getDefect', { id: order.defectId! }),
          },
          `${role} of the ${team} team, to ${to}`,
        ).toMatchObject({
          reply: isAllowed ? 200 : rule === '-' ? 409 : 403,
          order: {
            status,
            version: isAllowed ? 3 : 2,
            closedAt: isClosed ? expect.any(String) : null,
          },
          defect: {
            status: status === 'done' ? 'resolved' : 'validated',
            openWorkOrderId: isClosed ? null : order.id,
          },
        });
      }
    }
  },
);

test('hold, cancel and reopen need a note; a milestone needs something, and at most ten photos', async () => {
  const depot = await startDepot();
  const order = await depot.issue();
  const key = await depot.engineer.upload(await testJpeg());
  const refused = (milestone: Parameters<typeof addMilestone>[2]) =>
    expect(addMilestone(depot.engineer, order, milestone)).rejects.toMatchObject({
      code: 'invalid_input',
    });

  await refused({ status: 'on_hold', note: '  ' });
  await refused({ status: 'cancelled', photoKeys: [key] });
  await refused({});
  await refused({ photoKeys: Array(11).fill(key) });
  await addMilestone(depot.engineer, order, { photoKeys: [key] });
  await addMilestone(depot.engineer, order, { status: 'done' });
  await refused({ status: 'open' });
});

test('E1: done resolves the defect on every phone, and reopening keeps the history', async () => {
  const depot = await startDepot();
  const order = await depot.issue();
  const { events } = await depot.operations.listen();
  const lastDefect = () => events.findLast(({ type }) => type === 'defect');
  const photoKeys = [await depot.inspector.upload(await testJpeg())];

  await addMilestone(depot.inspector, order, { status: 'done', note: 'Patched', photoKeys });
  await expect.poll(lastDefect).toMatchObject({ record: { status: 'resolved' } });
  await addMilestone(depot.operations, order, { status: 'open', note: 'The patch has sunk' });
  await expect.poll(lastDefect).toMatchObject({ record: { status: 'validated' } });

  const { history } = await depot.inspector.call('getDefect', { id: order.defectId! });
  expect(history.flatMap(({ action, workOrderId }) => (workOrderId ? action : [])).sort()).toEqual([
    'order_reopened',
    'ordered',
    'resolved',
  ]);
  const first = await depot.inspector.call('listMilestones', { workOrderId: order.id, limit: 1 });
  const second = await depot.inspector.call('listMilestones', {
    workOrderId: order.id,
    cursor: first.nextCursor!,
  });
  expect([...first.items, ...second.items]).toMatchObject([
    { previousStatus: 'open', status: 'done', photoKeys },
    { previousStatus: 'done', status: 'open', authorName: 'Test operations' },
  ]);
  expect((await fetch(depot.server.url + first.items[0]!.photos[0]!.url)).status).toBe(200);
});

test('a milestone queued before its order was closed keeps its note and photos, and revives nothing', async () => {
  const depot = await startDepot();
  const order = await depot.issue();
  await addMilestone(depot.engineer, order, { status: 'cancelled', note: 'Road to be resurfaced' });
  const photoKeys = [await depot.inspector.upload(await testJpeg())];

  for (const [author, basedOnStatus, status] of [
    [depot.engineer, 'open', 'in_progress'],
    [depot.inspector, 'in_progress', 'done'],
  ] as const) {
    expect(
      await addMilestone(author, order, { basedOnStatus, status, note: 'On site', photoKeys }),
    ).toMatchObject({
      arrivedAfterClosing: true,
      note: 'On site',
      photoKeys,
      workOrder: { status: 'cancelled' },
    });
  }
  expect(await depot.inspector.call('getDefect', { id: order.defectId! })).toMatchObject({
    status: 'validated',
  });
});

test('a milestone queued before its order was closed and reopened changes no status', async () => {
  const depot = await startDepot();
  const order = await depot.issue();
  const finish = (basedOnVersion: number) =>
    addMilestone(depot.inspector, order, {
      basedOnStatus: 'open',
      basedOnVersion,
      status: 'done',
      note: 'Patched',
    });
  await addMilestone(depot.engineer, order, { status: 'done' });
  const reopening = await addMilestone(depot.engineer, order, { status: 'open', note: 'Sunk' });

  expect(await finish(order.version)).toMatchObject({
    arrivedAfterClosing: true,
    note: 'Patched',
    workOrder: { status: 'open' },
  });
  expect(await depot.inspector.call('getDefect', { id: order.defectId! })).toMatchObject({
    status: 'validated',
    openWorkOrderId: order.id,
  });
  expect(await finish(reopening.orderVersion)).toMatchObject({
    arrivedAfterClosing: false,
    workOrder: { status: 'done' },
  });
});

test('a queued note does not undo a change of status made since', async () => {
  const depot = await startDepot();
  const order = await depot.issue();
  await addMilestone(depot.engineer, order, { status: 'on_hold', note: 'No asphalt' });
  expect(
    await addMilestone(depot.inspector, order, {
      basedOnStatus: 'open',
      status: 'open',
      note: 'Coned off',
    }),
  ).toMatchObject({
    status: 'on_hold',
    arrivedAfterClosing: false,
  });
});

test('A2: a milestone sent again is recorded once, even after the order has moved on', async () => {
  const depot = await startDepot();
  const order = await depot.issue();
  const milestone = { id: randomUUID(), basedOnStatus: 'open', status: 'done' } as const;
  await Promise.all([1, 2, 3].map(() => addMilestone(depot.inspector, order, milestone)));
  await addMilestone(depot.engineer, order, { status: 'open', note: 'Not good enough' });

  expect(await addMilestone(depot.inspector, order, milestone)).toMatchObject({
    orderVersion: 2,
    workOrder: { status: 'open', version: 3 },
  });
  await expect(
    addMilestone(depot.inspector, order, { ...milestone, note: 'Other' }),
  ).rejects.toMatchObject({ code: 'id_conflict' });
});

test("a milestone keeps the time it was written, within the order's life", async () => {
  const depot = await startDepot();
  depot.server.clock.offsetMs = -5 * HOUR_MS;
  const order = await depot.issue();
  depot.server.clock.offsetMs = 0;
  const writtenAt = async (capturedAt: string) =>
    (await addMilestone(depot.inspector, order, { note: 'Seen', capturedAt })).createdAt;

  const anHourAgo = toTimestamp(Date.now() - HOUR_MS);
  expect(await writtenAt(anHourAgo)).toBe(anHourAgo);
  expect(await writtenAt('2001-01-01T00:00:00Z')).toBe(order.createdAt);
  expect(Date.parse(await writtenAt('2099-01-01T00:00:00Z'))).toBeLessThanOrEqual(Date.now());
});
