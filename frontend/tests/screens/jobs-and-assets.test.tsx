import { problem } from '@road-inspect/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { inspectionsOf } from '../fake/inspections';
import { networkOf } from '../fake/network';
import { ordersOf } from '../fake/work-orders';
import { east, reports, walkTo } from '../support/capture-steps';
import { openApp, tap, type, wait } from '../support/open-app';
import {
  backlogIs,
  colleagueAdds,
  issue,
  reconnect,
  shown,
  users,
  validated,
} from '../support/order-steps';
import { phone } from '../support/test-phone';

const statuses = () => ordersOf(phone.backend).map(({ status }) => status);

function issueJob(size: number) {
  const { backend } = phone;
  const orders = Array.from({ length: size }, () => ({
    id: backend.newId(),
    defectId: validated().id,
    title: 'Patch',
    priority: 'low' as const,
    assigneeId: users().inspector.id,
  }));
  return backend.callAs(users().engineer, 'createJob', {
    id: backend.newId(),
    name: 'Resurface Egnatia',
    orders,
  }).job;
}

test('offline, a crew starts a job and finishes some of it; holds stand, seen or not', async () => {
  const job = issueJob(4);
  const [, , unseen, seen] = ordersOf(phone.backend);
  colleagueAdds(seen!, { status: 'on_hold', note: 'Parked cars' });
  await openApp({ as: 'inspector', url: `/jobs/${job.id}` });
  act(() => phone.backend.goOffline());
  colleagueAdds(unseen!, { status: 'on_hold', note: 'Gas main' });

  await tap('job-in_progress');
  expect(shown('job-step-held')).toHaveTextContent(/1 order on hold/);
  await tap('job-step-save');
  await tap('job-order-2');
  await tap('job-done');
  await tap('photo-camera');
  await tap('job-step-save');
  expect(shown('job-progress')).toHaveTextContent('1 of 4 done');
  await reconnect();

  expect(statuses()).toEqual(['in_progress', 'done', 'on_hold', 'on_hold']);
  expect(shown('news')).toHaveTextContent(/#3/);
});

test("an engineer reassigns some of a job's orders, and cancels the rest with a reason", async () => {
  const job = issueJob(2);
  await openApp({ as: 'engineer', url: `/jobs/${job.id}` });
  for (const testID of [
    'job-order-1',
    'job-actions',
    'job-action-edit',
    `assignee-${users().engineer.id}`,
    'job-edit-save',
  ])
    await tap(testID);
  expect(ordersOf(phone.backend).map(({ assigneeId }) => assigneeId)).toEqual([
    users().engineer.id,
    users().inspector.id,
  ]);

  for (const testID of ['job-actions', 'job-action-cancelled', 'job-reason-save'])
    await tap(testID);
  expect(statuses()).toEqual(['open', 'open']);
  await type('job-reason', 'The street is being rebuilt');
  await tap('job-reason-save');
  expect(statuses()).toEqual(['cancelled', 'cancelled']);
});

test("Planning keeps its result when its sheet is closed during a slow save, and drops a colleague's defect from the selection", async () => {
  const streetId = phone.backend.newId();
  const defects = [1, 2, 3].map(() => validated({ streetId }));
  backlogIs(defects);
  await openApp({ as: 'engineer', url: '/planning' });
  await tap(`planning-street-${streetId}`);
  await tap(`planning-all-${streetId}`);
  issue({ defectId: defects[0]!.id }, users().operations);
  await wait(1000);
  expect(shown('planning-selection')).toHaveTextContent('2 selected');

  const release = phone.backend.script.holdNextReply('issueWorkOrders');
  await tap('planning-next');
  await tap('planning-issue');
  fireEvent.press(screen.getAllByLabelText('Close').at(-1)!);
  await wait();
  expect(screen.queryByTestId('planning-issue')).toBeNull();
  release();
  await wait();

  expect(screen.getByText('2 of 2 issued')).toBeOnTheScreen();
  expect(screen.queryByTestId('planning-selection')).toBeNull();
});

test('an asset is added, corrected, failed and reported with no signal, and arrives in that order', async () => {
  await openApp({ as: 'inspector', url: '/assets/new' });
  act(() => phone.backend.goOffline());
  await walkTo(east(40));
  await tap('asset-type-drain');
  await tap('asset-save');
  await wait(1000);
  await tap('asset-edit');
  await tap('asset-save');
  expect(shown('save-obstacle')).toHaveTextContent(/Change the type/);
  for (const testID of ['asset-type-change', 'asset-type-manhole', 'asset-save']) await tap(testID);
  expect(screen.getByText('Manhole')).toBeOnTheScreen();
  for (const testID of [
    'asset-inspect',
    'new-inspection-result-fail',
    'photo-camera',
    'new-inspection-save',
  ])
    await tap(testID);
  for (const testID of ['inspection-report-defect', 'new-defect-severity-3', 'new-defect-save'])
    await tap(testID);

  phone.backend.script.failNext('createAsset', problem('internal'));
  await reconnect();

  expect([...networkOf(phone.backend).assets.values()]).toMatchObject([
    { type: 'manhole', ...east(40), lastResult: 'fail' },
  ]);
  expect(reports()).toMatchObject([{ assetId: inspectionsOf(phone.backend)[0]!.assetId }]);
});
