import { problem, type Role } from '@road-inspect/domain';
import { act, screen, within } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { defectsOf, FAKE_CENTRE } from '../fake/defect-records';
import { FAKE_PASSWORD } from '../fake/fake-backend';
import { drawn, layOutMaps } from '../support/map-driver';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { camera } from '../support/test-camera';
import { phone } from '../support/test-phone';

const onServer = () => [...defectsOf(phone.backend).values()];

async function goTo(href: Href) {
  act(() => router.navigate(href));
  await wait();
}

async function fillDefect(photos = 1) {
  await goTo('/defects/new');
  for (let taken = 0; taken < photos; taken++) await tap('photo-camera');
  await tap('new-defect-type-crack');
  await tap('new-defect-severity-2');
}

async function fileDefect(photos = 1) {
  await fillDefect(photos);
  await tap('new-defect-save');
}

async function openWithoutSignal() {
  await openApp({ as: 'inspector' });
  act(() => phone.backend.goOffline());
  await wait();
}

async function signIn(role: Role) {
  await type('sign-in-email', `${role}@roads.test`);
  await type('sign-in-password', FAKE_PASSWORD);
  await tap('sign-in-submit');
  await wait(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.gps.moveTo(FAKE_CENTRE);
});

test('a report filed with no signal shows as waiting in its detail, Findings, the map, Today and More, then goes', async () => {
  await openWithoutSignal();
  await layOutMaps();
  await fileDefect(2);
  expect(screen.getByTestId('unsent-notice')).toHaveTextContent(/Waiting to send/);

  await tap('page-back');
  expect(drawn('waiting')).toHaveLength(1);
  await tap('tab-findings');
  expect(screen.getByTestId('unsent-badge')).toHaveTextContent(/Waiting to send/);
  expect(screen.getByText('Road shown once sent')).toBeOnTheScreen();
  await tap('tab-more');
  expect(within(screen.getByTestId('more-outbox')).getByText('1')).toBeOnTheScreen();
  await tap('tab-today');
  expect(screen.getByTestId('today-unsent')).toHaveTextContent(/1 item is waiting to send/);
  await tap('today-unsent-action');
  expect(screen.getByTestId('outbox-stalled')).toBeOnTheScreen();

  phone.backend.goOnline();
  await tap('outbox-send-now');
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  expect(onServer()).toMatchObject([{ type: 'crack', photos: { length: 2 } }]);
});

test('the Outbox shows progress by photo, and Discard asks first', async () => {
  await openApp({ as: 'inspector' });
  phone.backend.script.next('uploadPhoto');
  const releaseSecondPhoto = phone.backend.script.holdNextReply('uploadPhoto');
  await fileDefect(3);
  await goTo('/outbox');

  expect(screen.getByTestId('outbox-item')).toHaveTextContent(/Sending.*Photos sent: 1 of 3/);
  expect([
    screen.getAllByTestId('photo-sent').length,
    screen.getAllByTestId('photo-sending').length,
  ]).toEqual([1, 1]);
  await tap('outbox-discard');
  await tap('confirm-no');
  expect(camera.kept()).toHaveLength(3);

  await tap('outbox-discard');
  await tap('confirm-yes');
  releaseSecondPhoto();
  await wait(1000);
  expect([onServer(), camera.kept()]).toEqual([[], []]);
});

test('after five server faults the reason is shown, and Retry sends the item', async () => {
  await openApp({ as: 'inspector' });
  for (let attempt = 0; attempt < 5; attempt++)
    phone.backend.script.failNext('createDefect', problem('busy'));
  await fileDefect();
  await goTo('/outbox');
  expect(screen.getByText(/fault on attempt 1 of 5/)).toBeOnTheScreen();

  for (let attempt = 2; attempt <= 5; attempt++) await tap('outbox-send-now');
  expect(screen.getByTestId('outbox-reason')).toHaveTextContent(
    /Five attempts failed. The server is busy/,
  );
  await tap('outbox-retry');
  expect(onServer()).toHaveLength(1);
});

test('A5: queued photos still upload after iOS has moved the documents and purged the caches', async () => {
  await openWithoutSignal();
  await fileDefect(2);
  killApp();
  camera.moveDocumentsAndPurgeCaches();
  const moved = camera.kept();
  phone.backend.goOnline();

  await openApp();
  await wait(1000);

  expect(onServer()[0]?.photoKeys.map((key) => phone.backend.uploads.get(key))).toEqual(moved);
  expect(moved).toHaveLength(2);
});

test('A9: a photo that has gone is named, and the item can go with a new one or without it', async () => {
  await openWithoutSignal();
  await fileDefect(3);
  for (const uri of camera.kept().slice(1)) camera.files.delete(uri);
  await goTo('/outbox');
  phone.backend.goOnline();
  await tap('outbox-send-now');

  expect(screen.getByText('Photo 2 is no longer on this phone.')).toBeOnTheScreen();
  await tap('outbox-retake');
  expect(screen.getByText('Photo 3 is no longer on this phone.')).toBeOnTheScreen();
  await tap('outbox-send-without');
  expect(onServer()).toMatchObject([{ photos: { length: 2 } }]);
});

test('B1: signing out warns of unsent work, which the next user neither sees nor sends', async () => {
  await openWithoutSignal();
  await fileDefect();
  await goTo('/more');
  await tap('more-sign-out');
  expect(screen.getByTestId('confirm-sheet')).toHaveTextContent(/1 item has not been sent/);
  await tap('confirm-yes');
  phone.backend.goOnline();

  await signIn('engineer');
  await goTo('/outbox');
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  expect(onServer()).toEqual([]);
  await goTo('/more');
  await tap('more-sign-out');
  await tap('confirm-yes');

  await signIn('inspector');
  expect(onServer()).toMatchObject([
    { reportedBy: phone.backend.users.inspector.id, photos: { length: 1 } },
  ]);
});

test('a session that ends mid-use returns to Sign-in and keeps the queue', async () => {
  const app = await openApp({ as: 'inspector' });
  await fillDefect();
  phone.backend.sessions.clear();
  await tap('new-defect-save');
  await wait(1000);
  expect([app.getPathname(), onServer()]).toEqual(['/sign-in', []]);

  await signIn('inspector');
  expect(onServer()).toHaveLength(1);
});

test('a form that is left becomes a draft, which the Outbox reopens after a restart', async () => {
  await openApp({ as: 'inspector', url: '/inspections/new' });
  await type('new-inspection-notes', 'Half a thought');
  await tap('page-back');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Draft kept/);
  killApp();

  await openApp({ url: '/outbox' });
  await tap('outbox-continue');
  expect(screen.getByTestId('new-inspection-notes')).toHaveDisplayValue('Half a thought');
});

test('an item that cannot be read is shown with its photo and text, and stays until it is discarded', async () => {
  await openWithoutSignal();
  await fileDefect();
  killApp();
  const { values } = phone.storage;
  const [key, text] = [...values].find(([name]) => name.startsWith('work/'))!;
  values.set(key, text.replace('"format":1', '"format":99'));
  phone.backend.goOnline();

  await openApp({ url: '/outbox' });
  await tap('outbox-show-text');

  const card = screen.getByTestId('outbox-unreadable');
  expect(card).toHaveTextContent(/cannot be read.*"type":"crack"/);
  expect(within(card).getAllByTestId('local-thumbnail')).toHaveLength(1);
  expect([values.has(key), camera.kept().length, onServer()]).toEqual([true, 1, []]);

  await tap('outbox-discard');
  expect(values.has(key)).toBe(true);
  await tap('confirm-yes');
  expect(screen.getByTestId('outbox-empty')).toBeOnTheScreen();
  expect([values.has(key), camera.kept()]).toEqual([false, []]);
});

test('discarding a report whose reply was lost says that the server may have it, before and after', async () => {
  await openApp({ as: 'inspector' });
  await fillDefect();
  phone.backend.script.loseNextReply('createDefect');
  await tap('new-defect-save');
  await goTo('/outbox');
  await tap('outbox-discard');
  expect(screen.getByTestId('confirm-sheet')).toHaveTextContent(/server may already have this/);
  await tap('confirm-yes');

  expect(onServer()).toHaveLength(1);
  expect(screen.getByTestId('news')).toHaveTextContent(/Crack: .*may still be on the server/);
});
