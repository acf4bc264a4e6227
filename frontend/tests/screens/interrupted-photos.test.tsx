import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { restartApp } from '@/src/services/restart-app';
import { FAKE_CENTRE } from '../fake/defect-records';
import { east, fillDefect, openForm, reports } from '../support/capture-steps';
import { killApp, openApp, rebuildScreens, tap, type, wait } from '../support/open-app';
import { camera, GOOD_PICTURE } from '../support/test-camera';
import { phone } from '../support/test-phone';

const isAndroid = Platform.OS === 'android';
const tiles = () => screen.queryAllByTestId('photo-tile').length;
const trouble = () => screen.queryByTestId('photo-trouble');

async function openCameraAndShoot() {
  camera.next = 'never';
  await tap('photo-camera');
  camera.shootUnanswered();
}

function changeAppState(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    act(() => listener(state as never));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  phone.gps.moveTo(FAKE_CENTRE);
});

test("A4: killed behind the camera, the app returns to the form and its pin, with Android's photo or a word", async () => {
  await openForm();
  await tap('new-defect-type-pothole');
  await tap('new-defect-severity-4');
  await type('new-defect-note', 'Outside the school');
  await openCameraAndShoot();
  killApp();
  jest.advanceTimersByTime(120_000);
  phone.gps.moveTo(east(900));

  const app = await openApp();
  await wait();

  expect(app.getPathname()).toBe('/defects/new');
  if (!isAndroid) return expect(trouble()).toHaveTextContent(/no photo came back/);
  await tap('new-defect-save');
  expect(reports()).toMatchObject([
    { note: 'Outside the school', severity: 4, ...FAKE_CENTRE, photos: { length: 1 } },
  ]);
});

test('a photo that was being prepared at a kill is finished, and one that cannot be is reported', async () => {
  async function killWhilePreparing() {
    camera.isDecodingStuck = true;
    await tap('photo-camera');
    killApp();
  }
  await openForm();
  await killWhilePreparing();
  camera.isDecodingStuck = false;
  await openApp();
  await wait();
  expect([tiles(), trouble()]).toEqual([1, null]);

  await killWhilePreparing();
  await openApp();
  await wait();
  killApp();
  await openApp();
  await wait();
  expect(tiles()).toBe(1);
  expect(trouble()).toHaveTextContent(/that photo is lost/);
  expect(screen.getByTestId('draft-resumed')).toHaveTextContent(/a photo is missing/);
});

test('a photo that there was no room for can be stored later, and a transparent one lies on white', async () => {
  await openForm();
  camera.isDiskFull = true;
  await fillDefect();
  camera.isDiskFull = false;
  await tap('photo-retry');
  expect([tiles(), trouble()]).toEqual([1, null]);

  camera.next = [{ ...GOOD_PICTURE, content: [0x89, 0x50], rgba: [0, 0, 0, 0] }];
  await tap('photo-library');
  const bitmap = camera.files.get(camera.kept()[1]!)!.content;
  expect([...bitmap.slice(54, 57)]).toEqual([255, 255, 255]);
  expect([...camera.files.keys()]).toEqual(camera.kept());
  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
    isAndroid ? [] : [['/container-1/documents/unsent-photos']],
  );
});

if (isAndroid) {
  test('an activity that is destroyed behind the camera loses no photo, and the stuck picker says so', async () => {
    await openForm();
    await openCameraAndShoot();
    const app = await rebuildScreens();
    await wait();
    expect([app.getPathname(), tiles(), phone.backend.sockets.size]).toEqual([
      '/defects/new',
      1,
      1,
    ]);

    await tap('photo-library');
    await tap('photo-restart');
    expect(restartApp).toHaveBeenCalled();
    killApp();
    await openApp();
    await tap('photo-camera');
    expect(tiles()).toBe(2);
  });

  test('back in front with no answer from the camera, the photo is taken from its file', async () => {
    await openForm();
    await openCameraAndShoot();
    // The permission check pauses and resumes the app just before the camera covers it.
    changeAppState('active');
    changeAppState('background');
    await wait(6000);
    expect(tiles()).toBe(0);
    changeAppState('active');
    await wait(6000);
    expect(tiles()).toBe(1);
  });

  test('launchers that a change of settings has killed offer a restart', async () => {
    await openForm();
    camera.areLaunchersDead = true;
    await tap('photo-camera');
    expect(screen.getByTestId('photo-restart')).toBeOnTheScreen();
  });
}
