import { problem } from '@road-inspect/domain';
import { screen, within } from '@testing-library/react-native';
import { digestOf } from '../fake/canned';
import { defectOf } from '../fake/defect-records';
import { ordersOf } from '../fake/work-orders';
import { killApp, openApp, tap, taps, type, wait } from '../support/open-app';
import {
  colleagueAdds,
  inDays,
  issue,
  listedNumbers,
  ordersToday,
  reconnect,
  search,
  shown,
  users,
} from '../support/order-steps';
import { choose } from '../support/picker-driver';
import { phone } from '../support/test-phone';

describe('the list', () => {
  test('its heading counts the matches, loaded or not', async () => {
    for (let made = 0; made < 100; made++) issue({ defectId: null });
    await openApp({ as: 'engineer', url: '/work-orders?scope=team' });
    expect(screen.getByText('100 orders')).toBeOnTheScreen();
    await search('#7');
    expect(screen.getByText('1 order')).toBeOnTheScreen();
  });

  test('check 9: a number finds one order, whose milestones show their notes and photos', async () => {
    issue({ title: 'Lane 2' });
    const order = issue({ title: 'Bridge deck' });
    colleagueAdds(order, {
      status: 'in_progress',
      note: 'Edges cut',
      photoKeys: [phone.backend.storePhoto()],
    });
    await openApp({ as: 'engineer', url: '/work-orders' });

    await type('orders-search', '#');
    await search('#2');
    expect(listedNumbers()).toEqual([2]);
    expect(phone.backend.script.callsTo('listWorkOrders')).not.toContainEqual(
      expect.objectContaining({ q: '#' }),
    );
    await tap('order-card-2');

    const [latest, first] = screen.getAllByTestId('timeline-entry');
    expect(latest).toHaveTextContent(/In progressTest operations.*Edges cut/);
    expect(within(latest!).getByTestId('timeline-photos-0')).toBeOnTheScreen();
    expect(first).toHaveTextContent(/IssuedTest engineer/);
  });

  test("scopes and filters narrow it, overdue goes by the server's clock, and changes arrive live", async () => {
    phone.backend.clockOffsetMs = 3 * 86_400_000;
    const mine = { assigneeId: users().inspector.id };
    issue({ dueDate: inDays(20), ...mine });
    const late = issue({ dueDate: inDays(-2), ...mine });
    issue({ priority: 'urgent', dueDate: inDays(0), defectId: null });
    await openApp({ as: 'inspector', url: '/work-orders' });
    expect(listedNumbers()).toEqual([2, 1]);
    expect(shown('order-card-2')).toHaveTextContent(/2 days overdue/);

    await tap('orders-scope-team');
    expect(listedNumbers()).toEqual([2, 3, 1]);
    await tap('orders-filters');
    await tap('order-filter-due-overdue');
    await tap('order-filters-done');
    expect(listedNumbers()).toEqual([2]);

    colleagueAdds(late, { status: 'done' });
    await wait();
    expect(shown('orders-no-match')).toBeOnTheScreen();
    issue({ dueDate: inDays(-1) });
    await wait(1100);
    expect(listedNumbers()).toEqual([4]);
  });
});

describe('working an order', () => {
  test('an order never opened is worked offline after a restart, and its milestones arrive in sequence', async () => {
    await openApp({ as: 'inspector' });
    const order = issue({ title: 'Οδός Ερμού', assigneeId: users().inspector.id });
    colleagueAdds(order, { note: 'Key is at the depot' });
    await wait(2000);
    killApp();
    phone.backend.goOffline();
    await openApp({ url: '/work-orders' });

    await search('οδος');
    await tap('order-card-1');
    expect(screen.getByText('Key is at the depot')).toBeOnTheScreen();
    await tap('order-next-step');
    await tap('milestone-save');
    expect(taps()).toBe(3);
    await tap('order-next-step');
    await tap('photo-camera');
    await tap('milestone-save');
    expect(shown('order-status')).toHaveTextContent(/Done/);
    expect(screen.getAllByTestId('unsent-badge')).toHaveLength(2);
    expect(shown('order-after')).toBeOnTheScreen();

    await reconnect();
    expect(phone.backend.script.callsTo('addMilestone')).toMatchObject([
      { basedOnStatus: 'open', status: 'in_progress' },
      { basedOnStatus: 'in_progress', status: 'done', photoKeys: [expect.any(String)] },
    ]);
    expect(defectOf(phone.backend, order.defectId!).status).toBe('resolved');
    expect(screen.queryByTestId('unsent-badge')).toBeNull();
    expect(screen.getAllByTestId('timeline-entry')).toHaveLength(4);
    for (const side of ['order-before', 'order-after']) expect(shown(side)).toBeOnTheScreen();
  });

  test('a hold needs a reason, and its author is told when the order was closed meanwhile', async () => {
    const order = issue({ assigneeId: users().inspector.id });
    await openApp({ as: 'inspector', url: `/work-orders/${order.id}` });
    phone.backend.goOffline();
    await tap('order-add-milestone');
    expect(await choose('milestone-status', 'on_hold')).toEqual([
      'open',
      'in_progress',
      'on_hold',
      'done',
    ]);
    await tap('milestone-save');
    expect(shown('save-obstacle')).toHaveTextContent('Give a reason');
    await type('milestone-note', 'Raining');
    await tap('milestone-save');

    colleagueAdds(order, { status: 'cancelled', note: 'To be resurfaced' });
    phone.backend.goOnline();
    for (let second = 0; second < 60 && !screen.queryByTestId('news'); second++) await wait(1000);

    expect(shown('news')).toHaveTextContent(/Order #1 had been cancelled. Your “On hold”/);
    expect(shown('order-status')).toHaveTextContent(/Cancelled/);
    expect(shown('order-standstill')).toHaveTextContent(/^To be resurfacedTest operations/);
    expect(screen.getAllByTestId('timeline-entry')[0]).toHaveTextContent(
      /“On hold”, not applied.*arrived after the order was closed.*Raining/,
    );
  });

  test('an order finished offline stays open if it was closed and reopened meanwhile', async () => {
    const order = issue({ assigneeId: users().inspector.id });
    await openApp({ as: 'inspector', url: `/work-orders/${order.id}` });
    phone.backend.goOffline();
    await tap('order-add-milestone');
    await choose('milestone-status', 'done');
    await tap('milestone-save');

    colleagueAdds(order, { status: 'done' });
    colleagueAdds(order, { status: 'open', note: 'The patch has sunk' });
    phone.backend.goOnline();
    for (let second = 0; second < 60 && !screen.queryByTestId('news'); second++) await wait(1000);

    expect(shown('news')).toHaveTextContent(/Order #1 had been closed and reopened/);
    expect(shown('order-status')).toHaveTextContent(/Open/);
    expect(defectOf(phone.backend, order.defectId!).status).toBe('validated');
  });

  test('E1, E3: an engineer edits, cancels and reopens, each in the timeline; an inspector cannot', async () => {
    const order = issue();
    await openApp({ as: 'engineer', url: `/work-orders/${order.id}` });
    await tap('order-edit');
    await tap(`assignee-${users().inspector.id}`);
    phone.backend.callAs(users().operations, 'updateWorkOrder', {
      id: order.id,
      priority: 'urgent',
    });
    await tap('order-save');
    for (const move of ['cancel', 'reopen']) {
      await tap(`order-${move}`);
      expect(shown('order-reason').props.value).toBe('');
      await tap('order-reason-save');
      await type('order-reason', `Why to ${move}`);
      await tap('order-reason-save');
    }

    const entries = screen.getAllByTestId('timeline-entry');
    [
      /Reopened.*Why to reopen/,
      /Cancelled.*Why to cancel/,
      /Assignee: Unassigned → Test inspector$/,
      /Priority: Medium → Urgent$/,
    ].forEach((text, index) => expect(entries[index]).toHaveTextContent(text));

    colleagueAdds(order, { status: 'done' });
    killApp();
    await openApp({ as: 'inspector', url: `/work-orders/${order.id}` });
    expect(shown('order-status')).toHaveTextContent(/Done/);
    for (const control of ['order-edit', 'order-reopen', 'order-next-step'])
      expect(screen.queryByTestId(control)).toBeNull();
  });
});

describe('Today', () => {
  test('operations assign an urgent order from its card in two taps', async () => {
    ordersToday({ unassigned: digestOf(issue({ priority: 'urgent' })) });
    issue({ dueDate: inDays(5) });
    await openApp({ as: 'operations', url: '/today' });
    expect(shown('today-unassigned')).toHaveTextContent(/1 order needs someone/);

    await tap('today-assign-1');
    ordersToday({ unassigned: digestOf(), mineOpenCount: 1 });
    await tap(`assignee-${users().operations.id}`);

    expect(taps()).toBe(2);
    expect(ordersOf(phone.backend)[0]).toMatchObject({ assigneeName: 'Test operations' });
    expect(screen.queryByTestId('today-unassigned')).toBeNull();
    expect(shown('today-my-orders')).toHaveTextContent(/1 open order can wait/);
  });

  test("operations go through the unassigned orders, then move one of a colleague's", async () => {
    ordersToday({ unassigned: digestOf(issue({ priority: 'urgent' })) });
    issue({ dueDate: inDays(5) });
    issue({ assigneeId: users().inspector.id });
    await openApp({ as: 'operations', url: '/today' });
    await tap('today-unassigned-action');
    expect(listedNumbers()).toEqual([2, 1]);

    await tap('orders-filters');
    await tap(`order-filter-assignee-${users().inspector.id}`);
    await tap('order-filters-done');
    expect(listedNumbers()).toEqual([3]);
    await tap('order-card-3');
    await tap('order-assign');
    await tap(`assignee-${users().engineer.id}`);
    expect(shown('order-assignee')).toHaveTextContent(/Test engineer/);
  });

  test('a slow assignment says that it is under way, and its failure is told after its sheet is closed', async () => {
    ordersToday({ unassigned: digestOf(issue()) });
    await openApp({ as: 'operations', url: '/today' });
    let fail!: (error: Error) => void;
    phone.backend.script.next('updateWorkOrder', () => new Promise((_, reject) => (fail = reject)));
    await tap('today-assign-1');
    await tap(`assignee-${users().inspector.id}`);
    expect(shown('assign-saving')).toBeOnTheScreen();
    await tap('sheet-close');
    fail(problem('not_in_team'));
    await wait();
    expect(shown('toast')).toHaveTextContent(/team/);
  });

  test('a link from Today replaces an old search', async () => {
    ordersToday({ overdue: digestOf(issue({ dueDate: inDays(-3) })) });
    await openApp({ as: 'engineer', url: '/today' });
    for (let visit = 0; visit < 2; visit++) {
      await tap('today-overdue-action');
      expect([listedNumbers(), shown('orders-search').props.value]).toEqual([[1], '']);
      await search('no such title');
      expect(listedNumbers()).toEqual([]);
      await tap('tab-today');
    }
  });

  test("an engineer's cards lead to the overdue orders and to one person's load, each time", async () => {
    ordersToday({
      overdue: digestOf(issue({ dueDate: inDays(-3) })),
      teams: [
        {
          id: phone.backend.teamId,
          name: 'North',
          openOrders: 2,
          overdueOrders: 1,
          unassignedOrders: 1,
          formerMembers: [],
          members: [{ ...users().inspector, openOrders: 1, overdueOrders: 0 }],
        },
      ],
    });
    issue({ dueDate: inDays(2), assigneeId: users().inspector.id });
    await openApp({ as: 'engineer', url: '/today' });

    for (let visit = 0; visit < 2; visit++) {
      await tap('today-overdue-action');
      expect(listedNumbers()).toEqual([1]);
      await tap('orders-chip-due');
      expect(listedNumbers()).toEqual([1, 2]);
      await tap('tab-today');
    }
    await tap(`today-load-${users().inspector.id}`);
    expect(listedNumbers()).toEqual([2]);
  });
});
