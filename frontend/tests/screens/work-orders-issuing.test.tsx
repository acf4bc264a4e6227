import type { Defect } from '@road-inspect/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { ordersOf } from '../fake/work-orders';
import { killApp, openApp, tap, taps, type, wait } from '../support/open-app';
import { backlogIs, inDays, issue, shown, users, validated } from '../support/order-steps';
import { phone } from '../support/test-phone';

describe('issuing an order', () => {
  test('check 6: three taps from Defect Detail, and its button then shows the order', async () => {
    const defect = validated({ severity: 4 });
    issue({ assigneeId: users().inspector.id, dueDate: inDays(-1) });
    const app = await openApp({ as: 'engineer', url: `/defects/${defect.id}` });

    const [team] = phone.backend.callAs(users().engineer, 'listTeams', {}).items;
    const members = [{ ...users().inspector, openOrders: 1, overdueOrders: 1 }];
    phone.backend.canned.listTeams = { items: [{ ...team!, members }] };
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

  test("an open date picker keeps its callbacks, since new ones reset Android's dialog", async () => {
    await openApp({ as: 'engineer', url: `/work-orders/new?defectId=${validated().id}` });
    await tap('order-due');
    const { onValueChange, onDismiss } = shown('order-due-picker').props;
    await tap(`assignee-${users().inspector.id}`);
    expect(shown('order-due-picker').props.onValueChange).toBe(onValueChange);
    expect(shown('order-due-picker').props.onDismiss).toBe(onDismiss);
  });

  test('Planning issues one order for each selected defect, with a result for each', async () => {
    const streetId = phone.backend.newId();
    const [deep, shallow, taken] = [5, 3, 2].map((severity) =>
      validated({ streetId, severity }),
    ) as [Defect, Defect, Defect];
    const elsewhere = validated({
      streetId: phone.backend.newId(),
      roadName: 'Ermou',
      severity: 4,
    });
    backlogIs([{ ...deep, volumeL: 12.5 }, { ...shallow, volumeL: 2 }, taken], [elsewhere]);
    await openApp({ as: 'engineer', url: '/today' });

    await tap('today-backlog-action');
    expect(screen.getAllByTestId(/^planning-street-/)[0]).toHaveTextContent(
      /Egnatia3 defects · 14.5 L scanned/,
    );
    await tap(`planning-street-${streetId}`);
    await tap(`planning-all-${streetId}`);
    await tap('planning-next');
    await tap(`assignee-${users().inspector.id}`);
    issue({ defectId: taken.id }, users().operations);
    backlogIs([elsewhere]);
    await tap('planning-issue');

    expect(taps()).toBe(6);
    expect(screen.getByText('2 of 3 issued')).toBeOnTheScreen();
    expect(shown(`planning-result-${taken.id}`)).toHaveTextContent(
      /already has an open work order/,
    );
    const shared = { assigneeId: users().inspector.id };
    expect(ordersOf(phone.backend).slice(1)).toMatchObject([
      { priority: 'urgent', dueDate: inDays(1), ...shared },
      { priority: 'medium', dueDate: inDays(14), ...shared },
    ]);
    await tap('planning-done');
    expect(screen.getAllByTestId(/^planning-street-/)).toHaveLength(1);
  });

  test('Planning finds a street by name, and keeps what is selected on other streets', async () => {
    const streetId = phone.backend.newId();
    const defect = validated({ streetId });
    backlogIs([defect], [validated({ streetId: phone.backend.newId(), roadName: 'Ermou' })]);
    await openApp({ as: 'engineer', url: '/planning' });
    await tap(`planning-street-${streetId}`);
    await tap(`planning-defect-${defect.id}`);

    await type('planning-search', 'erm');
    await wait(500);
    await wait();

    expect(screen.getByTestId(/^planning-street-/)).toHaveTextContent(/Ermou/);
    expect(shown('planning-selection')).toHaveTextContent(/1 selected/);
  });
});
