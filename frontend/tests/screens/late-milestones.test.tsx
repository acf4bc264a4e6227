import type { WorkOrder } from '@road-inspect/domain';
import { screen } from '@testing-library/react-native';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { statusAfter } from '@/src/hooks/work-orders/use-unsent-milestones';
import { ordersOf } from '../fake/work-orders';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { colleagueAdds, issue, shown, users } from '../support/order-steps';
import { phone } from '../support/test-phone';

test('an open "Start work" lifts no hold set meanwhile, and the news stays with its author until read', async () => {
  const order = issue({ assigneeId: users().inspector.id });
  await openApp({ as: 'inspector', url: `/work-orders/${order.id}` });
  await tap('order-next-step');
  colleagueAdds(order, { status: 'on_hold', note: 'Gas main' });
  await wait();
  expect(shown('order-standstill')).toHaveTextContent(/Gas main/);
  await tap('milestone-save');
  expect(ordersOf(phone.backend)).toMatchObject([{ status: 'on_hold' }]);

  killApp();
  await openApp({ as: 'engineer', url: '/more' });
  expect(screen.queryByTestId('news')).toBeNull();
  killApp();
  await openApp({ as: 'inspector', url: '/more' });
  expect(shown('news')).toHaveTextContent(/Order #1 is on hold.*“In progress”/);
  await tap('news-view');
  expect(shown('order-standstill')).toHaveTextContent(/Gas main/);
  killApp();
  await openApp({ url: '/more' });
  expect(screen.queryByTestId('news')).toBeNull();
});

test('a Done drafted before a reopening finishes the order when its author takes it up again', async () => {
  const order = issue({ assigneeId: users().inspector.id });
  const form = `/work-orders/${order.id}/milestone`;
  await openApp({ as: 'inspector', url: `${form}?status=done` });
  await type('milestone-note', 'Patched');
  killApp();
  colleagueAdds(order, { status: 'done' });
  colleagueAdds(order, { status: 'open', note: 'The patch has sunk' });

  await openApp({ url: `/work-orders/${order.id}` });
  await tap('order-add-milestone');
  expect(shown('order-standstill')).toHaveTextContent(/The patch has sunk/);
  await tap('milestone-save');
  expect(ordersOf(phone.backend)).toMatchObject([{ status: 'done' }]);
  expect(screen.queryByTestId('news')).toBeNull();
});

test('a form that is open when its order goes to another team still saves, and its author is told', async () => {
  const { backend } = phone;
  const order = issue({ assigneeId: users().inspector.id });
  Object.assign(users().operations, { teamId: backend.newId(), teamName: 'South' });
  await openApp({ as: 'inspector', url: `/work-orders/${order.id}/milestone?status=done` });
  await type('milestone-note', 'Patched');
  backend.callAs(users().operations, 'updateWorkOrder', {
    id: order.id,
    teamId: users().operations.teamId,
  });
  await wait();
  await tap('milestone-save');
  expect(shown('news')).toHaveTextContent(/gone to the team “South”.*“Done”/);
  expect(screen.getAllByTestId('timeline-entry')[0]).toHaveTextContent(
    /“Done”, not applied.*Patched/,
  );
});

test('a queued "Start work" does not hide a hold that the phone has since heard of', () => {
  const queued = (payload: object) => ({ failure: null, payload }) as PendingUpload<'milestone'>;
  const held = { status: 'on_hold' } as WorkOrder;
  const start = queued({ basedOnStatus: 'open', status: 'in_progress' });
  const resume = queued({ basedOnStatus: 'on_hold', status: 'in_progress' });
  expect(statusAfter(held, [start])).toBe('on_hold');
  expect(statusAfter(held, [start, resume])).toBe('in_progress');
});
