import { toPosition } from '@road-inspect/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { east, fillDefect, openForm, placeStatus, reports, walkTo } from '../support/capture-steps';
import { drawn, holdMap, layOutMaps, panMap, tapMap } from '../support/map-driver';
import { killApp, openApp, tap, taps, type, wait } from '../support/open-app';
import { camera, GOOD_PICTURE } from '../support/test-camera';
import { phone } from '../support/test-phone';

beforeEach(() => {
  jest.useFakeTimers();
  phone.gps.moveTo(FAKE_CENTRE);
});

test('five taps from the map, the camera among them, save a defect with its position', async () => {
  const app = await openForm('/map');
  await tap('map-report');
  expect(placeStatus()).toHaveTextContent(/GPS ±5 m/);
  await fillDefect();
  await tap('new-defect-save');

  expect(taps()).toBe(5);
  expect(reports()).toMatchObject([
    { type: 'pothole', severity: 4, ...FAKE_CENTRE, accuracyM: 5, placedByHand: false },
  ]);
  expect(app.getPathname()).toBe(`/defects/${reports()[0]!.id}`);
  expect(camera.kept()).toEqual([]);
});

test('a long press on the map starts a report pinned there', async () => {
  await openForm('/map');
  await layOutMaps();
  await holdMap(east(300));
  await fillDefect();
  await tap('new-defect-save');

  expect(reports()).toMatchObject([
    { lng: expect.closeTo(east(300).lng, 5), placedByHand: true, accuracyM: null },
  ]);
});

test('an empty form says what it lacks, and a link with nonsense in it fills in nothing', async () => {
  phone.gps.last = null;
  await openForm('/defects/new?lat=&lng=abc&type=volcano');
  await tap('new-defect-save');

  expect(screen.getByText('Still needed: Photos, Type, Severity, Location')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
  expect(phone.backend.script.callsTo('createDefect')).toEqual([]);
});

test('operations staff cannot open either form', async () => {
  await openApp({ as: 'operations', url: '/defects/new' });
  expect(screen.getByTestId('state-forbidden')).toBeOnTheScreen();
  act(() => router.replace('/inspections/new'));
  await wait();
  expect(screen.getByTestId('state-forbidden')).toBeOnTheScreen();
});

test('A2: five quick taps on Save make one record', async () => {
  await openForm();
  await fillDefect();
  const save = screen.getByTestId('new-defect-save');
  act(() => [1, 2, 3, 4, 5].forEach(() => fireEvent.press(save)));
  await wait(1000);

  expect(phone.backend.script.callsTo('createDefect')).toHaveLength(1);
});

test('A6: when storage refuses the write, nothing says saved and the form keeps its content', async () => {
  const app = await openForm();
  await fillDefect();
  const refusal = jest.spyOn(phone.storage, 'set').mockRejectedValue(new Error('disk is full'));
  await tap('new-defect-save');

  expect(screen.getByTestId('save-failed')).toBeOnTheScreen();
  expect([app.getPathname(), reports()]).toEqual(['/defects/new', []]);
  refusal.mockRestore();
  await tap('new-defect-save');
  expect(reports()).toHaveLength(1);
});

test('A8, A9: photos are fitted to 2048 px and never enlarged; an empty or cut one is refused', async () => {
  await openForm();
  camera.next = [
    { ...GOOD_PICTURE, width: 3000, height: 4000 },
    { ...GOOD_PICTURE, content: [] },
    { ...GOOD_PICTURE, content: GOOD_PICTURE.content.slice(0, -2) },
    { ...GOOD_PICTURE, width: 640, height: 480 },
    { ...GOOD_PICTURE, width: 16384, height: 12288 },
  ];
  await tap('photo-library');

  expect(camera.kept().map((uri) => camera.files.get(uri))).toMatchObject([
    { width: 1536, height: 2048 },
    { width: 640, height: 480 },
    { width: 2048, height: 1536 },
  ]);
  expect(screen.getByText(/empty or damaged/)).toBeOnTheScreen();
});

test('with the camera denied the library still works, up to ten photos, and one can be removed', async () => {
  camera.isAllowed = false;
  await openForm();
  await tap('photo-camera');
  expect(screen.getByText(/camera is not allowed/)).toBeOnTheScreen();

  camera.next = Array(12).fill(GOOD_PICTURE);
  await tap('photo-library');
  expect(screen.getByText('Photos · 10 of 10')).toBeOnTheScreen();
  expect(screen.queryByTestId('photo-library')).toBeNull();

  await tap('photo-remove-3');
  await tap('confirm-yes');
  expect([screen.getAllByTestId('photo-tile').length, camera.kept().length]).toEqual([9, 9]);
});

test('C1: the next report waits for a fresh fix, and so gets its own position', async () => {
  await openForm();
  await fillDefect();
  await tap('new-defect-save');
  await wait(31_000);

  act(() => router.push('/defects/new'));
  await fillDefect();
  await tap('new-defect-save');
  expect(screen.getByText('Still needed: Location')).toBeOnTheScreen();
  await walkTo(east(30), { accuracyM: 40 });
  expect(placeStatus()).toHaveTextContent(/GPS ±40 m/);
  expect(screen.getByTestId('place-rough')).toBeOnTheScreen();
  await tap('new-defect-save');

  expect(reports()).toMatchObject([FAKE_CENTRE, east(30)]);
});

test('C2: a GPS that never answers leaves the form usable, and after 10 s the pin is offered', async () => {
  phone.gps.last = null;
  await openForm();
  await fillDefect();
  await wait(8000);
  expect(screen.queryByTestId('place-slow')).toBeNull();

  await wait(3000);
  expect(screen.getByText(/Tap the map to place the pin yourself/)).toBeOnTheScreen();
  await layOutMaps();
  await tapMap(east(12));
  await tap('new-defect-save');
  expect(reports()).toMatchObject([{ lng: expect.closeTo(east(12).lng, 5), placedByHand: true }]);
});

test('C3: a dragged pin stays put through a better fix, and when its draft is reopened 5 km away', async () => {
  await openForm();
  await layOutMaps();
  act(() =>
    fireGestureHandler(getByGestureTestId('pin-drag'), [
      { translationX: 0, translationY: 0 },
      { translationX: 60, translationY: 0 },
    ]),
  );
  await wait();
  const dragged = drawn('picked')[0]!.geometry;
  expect(placeStatus()).toHaveTextContent(/Placed by hand/);
  await walkTo(FAKE_CENTRE, { accuracyM: 1 });
  await fillDefect();

  killApp();
  phone.gps.moveTo(east(5000));
  await openApp({ url: '/defects/new' });
  expect(screen.getByTestId('draft-resumed')).toBeOnTheScreen();
  await tap('new-defect-save');

  const { lat, lng } = reports()[0]!;
  expect(dragged).toEqual({ type: 'Point', coordinates: toPosition({ lat, lng }) });
  expect(lng).toBeGreaterThan(east(10).lng);
});

test('a reopened draft can be moved to where the user is, or started over', async () => {
  await openForm();
  await fillDefect();
  killApp();
  jest.advanceTimersByTime(10_000);
  phone.gps.moveTo(east(5000));
  await openApp({ url: '/defects/new' });
  await layOutMaps();
  await tap('place-use-mine');
  expect(drawn('picked')[0]!.geometry).toMatchObject({ coordinates: toPosition(east(5000)) });

  await tap('draft-start-over');
  await tap('confirm-yes');
  expect([
    screen.queryByTestId('photo-tile'),
    screen.queryByTestId('draft-resumed'),
    camera.kept(),
  ]).toEqual([null, null, []]);
});

test('location is asked for only while it is not yet allowed', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockClear();
  await openForm();
  expect(placeStatus()).toHaveTextContent(/GPS ±5 m/);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  killApp();

  phone.gps.permission = 'undetermined';
  await openApp({ url: '/defects/new' });
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('C4: with location denied, Save waits until the user has placed the pin', async () => {
  phone.gps.permission = 'denied';
  await openForm();
  await layOutMaps();
  await fillDefect();
  await panMap({ ...east(50), zoom: 16 });
  await tap('new-defect-save');

  expect(screen.getByTestId('place-denied')).toBeOnTheScreen();
  expect(screen.getByText('Place the pin on the map')).toBeOnTheScreen();
  expect([drawn('picked'), reports()]).toEqual([[], []]);
  await tapMap(east(55));
  await tap('new-defect-save');
  expect(reports()).toMatchObject([{ lng: expect.closeTo(east(55).lng, 5), placedByHand: true }]);
});

test.each(['online', 'offline'])(
  'E4, %s: an open defect of the same type within 25 m is shown, and "File anyway" files the draft',
  async (link) => {
    const { backend } = phone;
    const twin = seedDefect(backend, east(20));
    seedDefect(backend, { ...east(28), type: 'crack' });
    seedDefect(backend, { ...east(2), type: 'crack', status: 'resolved' });
    const app = await openForm(link === 'online' ? '/map' : '/findings');
    await wait(1000);
    if (link === 'offline') act(() => backend.goOffline());
    act(() => router.push('/defects/new'));
    await fillDefect();
    await type('new-defect-note', 'Deeper than before');

    expect(screen.getByTestId('duplicate-warning')).toHaveTextContent(/Pothole · 20 m/);
    expect(
      JSON.stringify(
        within(screen.getByTestId('duplicate-photo')).UNSAFE_getAllByProps({
          contentFit: 'cover',
        })[0]!.props.source,
      ),
    ).toContain(twin.photoKeys[0]!.slice(-20));
    await tap('new-defect-type-crack');
    expect(screen.queryByTestId('duplicate-warning')).toBeNull();
    await tap('new-defect-type-pothole');
    await tap('duplicate-warning');
    expect(app.getPathname()).toBe(`/defects/${twin.id}`);

    act(() => router.back());
    await wait();
    fireEvent.press(screen.getByText('File anyway'));
    backend.goOnline();
    await wait(30_000);
    expect(reports()).toMatchObject([{ note: 'Deeper than before', photos: { length: 1 } }]);
  },
);
