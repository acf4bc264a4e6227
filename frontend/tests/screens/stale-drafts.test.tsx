import { HOUR_MS, toPosition, type LatLng } from '@road-inspect/domain';
import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { FAKE_CENTRE } from '../fake/defect-records';
import { inspectionsOf } from '../fake/inspections';
import { addAsset } from '../fake/network';
import { east, fillDefect, openForm, placeStatus, reports, walkTo } from '../support/capture-steps';
import { killApp, openApp, tap, wait } from '../support/open-app';
import { camera, GOOD_PICTURE } from '../support/test-camera';
import { phone } from '../support/test-phone';

const question = () => screen.queryByTestId('place-question');
const signAt = (metres: number, name: string) =>
  addAsset(phone.backend, {
    name,
    type: 'sign',
    geometry: { type: 'Point', coordinates: toPosition(east(metres)) },
  });

async function reopenLater(url: string, at: LatLng) {
  killApp();
  jest.advanceTimersByTime(4 * HOUR_MS);
  phone.gps.moveTo(at);
  await openApp({ as: 'inspector', url });
}

async function go(href: string) {
  act(() => router.push(href as Href));
  await wait();
}

async function pickFromLibrary(exif: object) {
  camera.next = [{ ...GOOD_PICTURE, exif }];
  await tap('photo-library');
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.gps.moveTo(FAKE_CENTRE);
});

test('a draft with no photo follows the user; with one it stays, asks, and moves only with a new photo', async () => {
  await openForm();
  await tap('new-defect-type-crack');
  await reopenLater('/defects/new', east(3000));
  await fillDefect();
  expect(question()).toBeNull();

  await walkTo(east(3500));
  expect(question()).toHaveTextContent(/where the photo was taken, 500 m from you/);
  await tap('photo-remove-0');
  await tap('confirm-yes');
  await wait(2000);
  expect(placeStatus()).toHaveTextContent(/500 m from you/);

  await tap('photo-camera');
  expect(question()).toBeNull();
  await tap('new-defect-save');
  expect(reports()).toMatchObject([east(3500)]);
});

test('a first fix long after the photo is not the pin until the user says so', async () => {
  phone.gps.last = null;
  await openForm();
  await fillDefect();
  await wait(60_000);
  await walkTo(east(700));
  await tap('new-defect-save');
  expect([screen.getByTestId('place-late'), reports()]).toEqual([expect.anything(), []]);

  await tap('place-use-mine');
  await tap('new-defect-save');
  expect(reports()).toMatchObject([{ ...east(700), accuracyM: 5 }]);
});

test("a library photo brings its own place and time, and one that hides its place is not filed at the user's", async () => {
  const time = { DateTimeOriginal: '2021:06:01 09:30:00', OffsetTimeOriginal: '+03:00' };
  const { lat, lng } = east(2000);
  await openForm();
  await pickFromLibrary({ ...time, GPSLatitude: 0, GPSLongitude: 0 });
  expect(screen.getByTestId('place-elsewhere')).toBeOnTheScreen();
  await tap('photo-remove-0');
  await tap('confirm-yes');

  await pickFromLibrary({ ...time, GPSLatitude: lat, GPSLongitude: lng });
  expect(question()).toHaveTextContent(/2 km from you/);
  await tap('place-question-yes');
  expect(question()).toBeNull();
  expect(screen.getByTestId('seen-at')).toHaveTextContent(/1 Jun 2021/);
  await tap('new-defect-type-pothole');
  await tap('new-defect-severity-4');
  await tap('new-defect-save');
  expect(phone.backend.script.callsTo('createDefect')).toMatchObject([
    { lat, lng, accuracyM: null, capturedAt: expect.stringMatching(/^2021-06-01T06:30:00/) },
  ]);
});

test('an inspection is filed under the asset that it names by now, and dated by its photo', async () => {
  const [first, second] = [signAt(1700, 'First sign'), signAt(5, 'Second sign')];
  const morning = Date.now();
  await openForm(`/inspections/new?assetId=${first.id}`);
  expect(question()).toHaveTextContent(/You are 1.7 km from this asset/);
  await tap('new-inspection-result-pass');
  await tap('photo-camera');
  await tap('place-question-change');
  await tap('subject-nearest-0');
  expect([question(), screen.getAllByTestId('photo-tile').length]).toEqual([null, 1]);

  await reopenLater(`/inspections/new?assetId=${first.id}`, east(1700));
  expect(screen.queryByTestId('photo-tile')).toBeNull();
  await go('/outbox');
  expect(screen.getByTestId('outbox-draft')).toHaveTextContent(/Second sign.*Pass/);
  await tap('outbox-continue');
  await tap('new-inspection-save');

  const [filed] = inspectionsOf(phone.backend);
  expect(filed!.assetId).toBe(second.id);
  expect(Date.parse(filed!.createdAt) - morning).toBeLessThan(60_000);
});
