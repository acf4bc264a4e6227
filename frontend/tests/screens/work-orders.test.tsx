import { addDays, type Defect, type InputOf, type WorkOrder } from '@road-inspect/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { defectOf, seedDefect } from '../fake/defect-records';
import { volumesOf } from '../fake/planning';
import { dateOf, ordersOf } from '../fake/work-orders';
import { killApp, openApp, tap, taps, type, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

const inDays = (days: number) => addDays(dateOf(phone.backend), days);
const users = () => phone.backend.users;
const shown = (testID: string) => screen.getByTestId(testID);

/** The list recycles its cells, so a row's place is its cell's index and not its place in the tree. */
function placeOf(element: ReturnType<typeof shown>): number {
  return element.props.index ?? placeOf(element.parent!);
}

function listedNumbers() {
  const cards = screen.queryAllByTestId(/^order-card-/).sort((a, b) => placeOf(a) - placeOf(b));
  return cards.map(({ props }) => Number(props.testID.split('-')[2]));
}

function validated(fields: Partial<Defect> = {}) {
  return seedDefect(phone.backend, { status: 'validated', roadName: 'Egnatia', ...fields });
}

function issue(fields: Partial<InputOf<'createWorkOrder'>> = {}, issuer = users().engineer) {
  const { backend } = phone;
  const defectId = fields.defectId === undefined ? validated().id : fields.defectId;
  return backend.callAs(issuer, 'createWorkOrder', {
    id: backend.newId(),
    title: 'Patch pothole',
    priority: 'medium',
    ...fields,
    defectId,
  });
}

function colleagueAdds({ id }: WorkOrder, milestone: Partial<InputOf<'addMilestone'>>) {
  phone.backend.callAs(users().operations, 'addMilestone', {
    id: phone.backend.newId(),
    workOrderId: id,
    ...milestone,
  });
}

async function search(text: string) {
  await type('orders-search', text);
  await wait(300);
  await wait();
}

async function reconnect() {
  phone.backend.goOnline();
  await wait(65_000);
}

describe('issuing an order', () => {
  test('check 6: three taps from Defect Detail, and its button then shows the order', async () => {
    const defect = validated({ severity: 4 });
    issue({ assigneeId: users().inspector.id, dueDate: inDays(-1) });
    const app = await openApp({ as: 'engineer', url: `/defects/${defect.id}` });

    await tap('defect-create-order');
    expect(shown(`assignee-${users().inspector.id}`)).toHaveTextContent(/1 open · 1 overdue/);
    await tap(`assignee-${users().inspector.id}`);
    await tap('order-save');

    expect(taps()).toBe(3);
    const order = ordersOf(phone.backend)[1]!;
    expect(order).toMatchObject({
      defectId: defect.id,
      title: 'Patch pothole · Egnatia',
      priority: 'high',
      dueDate: inDays(7),
      assigneeName: 'Test inspector',
    });
    expect(app.getPathname()).toBe(`/work-orders/${order.id}`);
    expect(shown('order-issued')).toHaveTextContent(/Order #2 is issued to Test inspector/);
    expect(shown('order-defect-photos-0')).toBeOnTheScreen();

    await tap('page-back');
    expect(screen.queryByTestId('defect-create-order')).toBeNull();
    expect(shown('order-card-2')).toBeOnTheScreen();
    await tap('defect-open-order');
    expect(app.getPathname()).toBe(`/work-orders/${order.id}`);
  });

  test('check 7: an inspector has no button, and a link to the form or to Planning is refused', async () => {
    const { id } = validated();
    await openApp({ as: 'inspector', url: `/defects/${id}` });
    expect(screen.getAllByText(/Egnatia/)).not.toHaveLength(0);
    expect(screen.queryByTestId('defect-create-order')).toBeNull();
    for (const url of [`/work-orders/new?defectId=${id}`, '/planning']) {
      killApp();
      await openApp({ url });
      expect(shown('state-forbidden')).toBeOnTheScreen();
    }
  });

  test('two people creating at once both land on the one order', async () => {
    const { id: defectId } = validated();
    const app = await openApp({ as: 'engineer', url: `/work-orders/new?defectId=${defectId}` });
    phone.backend.script.next('createWorkOrder', (serve) => {
      issue({ defectId }, users().operations);
      return serve();
    });
    await type('order-description', 'Bring cones');
    await tap('order-save');

    expect(ordersOf(phone.backend)).toHaveLength(1);
    expect(app.getPathname()).toBe(`/work-orders/${ordersOf(phone.backend)[0]!.id}`);
    expect(shown('order-existing')).toHaveTextContent(/issued by Test operations/);
  });

  test('a blank title is refused, typed text is not lost unasked, and a lost reply doubles nothing', async () => {
    const app = await openApp({
      as: 'engineer',
      url: `/work-orders/new?defectId=${validated().id}`,
    });
    await type('order-title', ' ');
    await tap('order-save');
    expect(screen.getByText('Give the order a title')).toBeOnTheScreen();

    await type('order-title', 'Outside the school');
    await tap('page-back');
    await tap('confirm-no');
    phone.backend.script.loseNextReply('createWorkOrder');
    await tap('order-save');
    expect(shown('error-notice')).toBeOnTheScreen();
    await tap('order-save');

    expect(ordersOf(phone.backend)).toMatchObject([{ title: 'Outside the school' }]);
    expect(app.getPathname()).toBe(`/work-orders/${ordersOf(phone.backend)[0]!.id}`);
  });

  test('C6: a date picked late in the evening is saved as that date', async () => {
    await openApp({ as: 'engineer', url: `/work-orders/new?defectId=${validated().id}` });
    await tap('order-due');
    fireEvent(shown('order-due-picker'), 'valueChange', {}, new Date(2031, 7, 27, 23, 45));
    await tap('order-save');
    expect(ordersOf(phone.backend)).toMatchObject([{ dueDate: '2031-08-27' }]);
    expect(shown('order-due-date')).toHaveTextContent(/27 Aug 2031/);
  });

  test('Planning issues one order for each selected defect, with a result for each', async () => {
    const roadId = phone.backend.newId();
    const [deep, shallow, taken] = [5, 3, 2].map((severity) => validated({ roadId, severity })) as [
      Defect,
      Defect,
      Defect,
    ];
    validated({ roadId: phone.backend.newId(), roadName: 'Ermou', severity: 4 });
    volumesOf(phone.backend).set(deep.id, 12.5).set(shallow.id, 2);
    await openApp({ as: 'engineer', url: '/today' });

    await tap('today-backlog-action');
    expect(screen.getAllByTestId(/^planning-road-/)[0]).toHaveTextContent(
      /Egnatia3 defects · 14.5 L scanned/,
    );
    await tap(`planning-road-${roadId}`);
    await tap(`planning-all-${roadId}`);
    await tap('planning-next');
    await tap(`assignee-${users().inspector.id}`);
    issue({ defectId: taken.id }, users().operations);
    await tap('planning-issue');

    expect(taps()).toBe(6);
    expect(screen.getByText('2 of 3 issued')).toBeOnTheScreen();
    expect(shown(`planning-result-${taken.id}`)).toHaveTextContent(
      /already has an open work order/,
    );
    const shared = { assigneeId: users().inspector.id, dueDate: inDays(1) };
    expect(ordersOf(phone.backend).slice(1)).toMatchObject([
      { priority: 'urgent', ...shared },
      { priority: 'medium', ...shared },
    ]);
    await tap('planning-done');
    expect(screen.getAllByTestId(/^planning-road-/)).toHaveLength(1);
  });
});

describe('the list', () => {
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
    expect(screen.queryByTestId('milestone-status-cancelled')).toBeNull();
    await tap('milestone-status-on_hold');
    await tap('milestone-save');
    expect(shown('save-obstacle')).toHaveTextContent('Give a reason');
    await type('milestone-note', 'Raining');
    await tap('milestone-save');

    colleagueAdds(order, { status: 'cancelled', note: 'To be resurfaced' });
    phone.backend.goOnline();
    for (let second = 0; second < 60 && !screen.queryByTestId('toast'); second++) await wait(1000);

    expect(shown('toast')).toHaveTextContent(/Order #1 had already been closed/);
    expect(shown('order-status')).toHaveTextContent(/Cancelled/);
    expect(screen.getAllByTestId('timeline-entry')[0]).toHaveTextContent(
      /arrived after the order was closed.*Raining/,
    );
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
    issue({ priority: 'urgent' });
    issue({ dueDate: inDays(5) });
    await openApp({ as: 'operations', url: '/today' });
    expect(shown('today-unassigned')).toHaveTextContent(/1 urgent or overdue order needs someone/);

    await tap('today-assign-1');
    await tap(`assignee-${users().operations.id}`);

    expect(taps()).toBe(2);
    expect(ordersOf(phone.backend)[0]).toMatchObject({ assigneeName: 'Test operations' });
    expect(screen.queryByTestId('today-unassigned')).toBeNull();
    expect(shown('today-my-orders')).toHaveTextContent(/1 open order can wait/);
  });

  test("an engineer's cards lead to the overdue orders and to one person's load, each time", async () => {
    issue({ dueDate: inDays(-3) });
    issue({ dueDate: inDays(2), assigneeId: users().inspector.id });
    await openApp({ as: 'engineer', url: '/today' });

    for (let visit = 0; visit < 2; visit++) {
      await tap('today-overdue-action');
      expect(listedNumbers()).toEqual([1]);
      await tap('orders-due-chip');
      expect(listedNumbers()).toEqual([1, 2]);
      await tap('tab-today');
    }
    await tap(`today-load-${users().inspector.id}`);
    expect(listedNumbers()).toEqual([2]);
  });
});
