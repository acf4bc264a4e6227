import {
  HOUR_MS,
  MINUTE_MS,
  offsetByMetres,
  SECOND_MS,
  toTimestamp,
  type DeviceHealth,
} from '@road-inspect/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screenOffset } from '@/src/application/map/hit-test';
import { fitPlaces } from '@/src/components/fleet/fit-places';
import { seedDefect } from '../fake/defect-records';
import { addFakeDevice, addFakeVehicle, DEPOT, sendHeartbeat, sendPing } from '../fake/fleet';
import { drawn, layOutMaps, panMap, tapMap } from '../support/map-driver';
import { openApp, tap, type, wait } from '../support/open-app';
import { phone } from '../support/test-phone';
import { TestPlayer } from '../support/video-stand-ins';
import * as vehicleRow from '@/src/components/fleet/VehicleRow';
import * as listPage from '@/src/components/ui/ListPage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function addFleet() {
  const { backend } = phone;
  const [moving, idle, silent] = [
    addFakeVehicle(backend, 'Περίπολος', { plate: 'NKA-1234' }),
    addFakeVehicle(backend, 'Patcher'),
    addFakeVehicle(backend, 'Sweeper'),
  ];
  sendPing(backend, moving);
  sendPing(backend, idle, { eastM: 400, speedKmh: 0 });
  sendPing(backend, silent, { eastM: 800, ageMs: 3 * MINUTE_MS });
  return { backend, moving, idle, silent, unheard: addFakeVehicle(backend, 'Spare') };
}

function addCamera(name: string, ageMs = 0, health: DeviceHealth = 'ok') {
  const lastHeartbeatAt = toTimestamp(phone.backend.now() - ageMs);
  return addFakeDevice(phone.backend, name, {
    lastHeartbeatAt,
    health,
    batteryPct: 80,
    storagePct: 35,
    streamUrl: '/camera.m3u8',
  });
}

const pins = () =>
  drawn('vehicles').map(({ properties }) => `${properties?.name} ${properties?.status}`);
const rowIds = (kind: string) =>
  screen
    .queryAllByTestId(new RegExp(`^${kind}-row-`))
    .map(({ props }) => props.testID.split('-row-')[1]);

async function openFleetMap(as: 'inspector' | 'operations') {
  const app = await openApp({ as, url: '/map' });
  await layOutMaps();
  await panMap({ ...DEPOT, zoom: 15 });
  await tap('map-mode-fleet');
  await wait(300);
  return app;
}

test('check 8: the map shows each status, counts filter it, and an inspector gets only the summary', async () => {
  addFleet();
  await openFleetMap('inspector');
  expect(pins()).toEqual(['Περίπολος moving', 'Patcher idle', 'Sweeper offline']);
  expect(screen.getByTestId('fleet-count-offline')).toHaveTextContent(/2Offline/);
  await tap('fleet-count-idle');
  expect(pins()).toEqual(['Patcher idle']);
  await tap('fleet-count-idle');

  await tapMap(DEPOT);
  expect(screen.getByTestId('map-panel')).toHaveTextContent(/Περίπολος.*Moving.*Last update/);
  expect(screen.queryByTestId('vehicle-panel-open')).toBeNull();
  expect(screen.queryByText(/km\/h|NKA/)).toBeNull();
});

test('following lasts until the map is panned, and a lost link pauses the fleet without turning it offline', async () => {
  const { backend, moving } = addFleet();
  await openFleetMap('operations');
  await tapMap(DEPOT);
  await tap('vehicle-panel-follow');
  await wait(5 * SECOND_MS);
  sendPing(backend, moving, { eastM: 50 });
  await wait(300);
  expect(drawn('tail')).toHaveLength(1);
  expect(screen.getByTestId('vehicle-panel-follow')).toHaveTextContent(/Following$/);
  await panMap({ ...offsetByMetres(DEPOT, 900, 0), zoom: 15 });
  expect(screen.getByTestId('vehicle-panel-follow')).toHaveTextContent(/Follow$/);

  act(() => backend.goOffline());
  await wait(3 * MINUTE_MS);
  expect(screen.getByTestId('fleet-paused')).toHaveTextContent(/Live updates paused/);
  expect(pins()).toContain('Περίπολος moving');
});

test('D5: the list is searched by name or plate, and 200 pings a second render none of it again', async () => {
  const { backend, moving, idle, silent, unheard } = addFleet();
  const renders = [jest.spyOn(vehicleRow, 'VehicleRow'), jest.spyOn(listPage, 'ListPage')];
  await openApp({ as: 'operations', url: '/vehicles' });
  await wait(300);
  expect(rowIds('vehicle')).toEqual([moving.id, idle.id, silent.id, unheard.id]);
  expect(screen.getByTestId(`vehicle-row-${unheard.id}`)).toHaveTextContent(
    /Offline · Never reported/,
  );

  const countRenders = () => renders.map(({ mock }) => mock.calls.length);
  const before = countRenders();
  expect(before).not.toContain(0);
  for (let ping = 0; ping < 400; ping++) {
    await wait(5);
    sendPing(backend, moving, { eastM: ping / 20, speedKmh: 30 + (ping % 9) });
  }
  expect(countRenders()).toEqual(before);

  for (const search of ['περιπ', 'nka 12']) {
    await type('vehicles-search', search);
    await wait(300);
    expect(rowIds('vehicle')).toEqual([moving.id]);
  }
});

test('Vehicle Detail gives the day in figures, and the scrubber goes back through it', async () => {
  const { backend } = phone;
  const van = addFakeVehicle(backend, 'Survey 1', {
    plate: 'NKA-1234',
    deviceId: addCamera('Dashcam').id,
  });
  const log = [
    [45, 0, 30],
    [43, 1000, 0],
    [38, 1000, 0],
    [33, 1000, 0],
    [32, 1500, 30],
    [2, 5000, 30],
    [1, 5500, 30],
    [0, 6000, 42],
  ] as const;
  for (const [minutesAgo, eastM, speedKmh] of log)
    sendPing(backend, van, { ageMs: minutesAgo * MINUTE_MS, eastM, speedKmh });
  const app = await openApp({ as: 'operations', url: `/vehicles/${van.id}` });
  await wait(300);
  await layOutMaps();
  expect(screen.getByTestId('vehicle')).toHaveTextContent(
    /NKA-1234Survey 1.*Moving42 km\/hHeading east.*Dashcam/,
  );
  expect(screen.getByTestId('trail-totals')).toHaveTextContent(
    /At least 6.km.*5 min.*Stops1Gaps in the signal1No signal for 30 min.*3.5.km of straight lines/,
  );
  expect(drawn('trail').map(({ properties }) => properties?.kind)).toEqual([
    'drive',
    'stop',
    'drive',
    'gap',
    'drive',
  ]);

  await tap('trail-earlier');
  await tap('trail-earlier');
  expect(screen.getByTestId('trail-readout')).toHaveTextContent(/No signal for 30 min/);
  const scrubber = screen.getByTestId('trail-scrubber');
  fireEvent(scrubber, 'layout', { nativeEvent: { layout: { width: 450 } } });
  fireEvent(scrubber, 'responderGrant', { nativeEvent: { pageX: 170, locationX: 130 } });
  expect(screen.getByTestId('trail-readout')).toHaveTextContent(/Stopped for 10 min/);
  expect([drawn('vehicle'), drawn('past')]).toMatchObject([
    [],
    [{ properties: { status: 'idle' } }],
  ]);

  await tap('vehicle-follow');
  await wait(300);
  expect(app.getPathname()).toBe('/map');
  expect(screen.getByTestId('vehicle-panel-follow')).toHaveTextContent(/Following$/);
});

test('Today leads operations to the silent van and the faulty device, as they happen', async () => {
  const { backend, silent } = addFleet();
  const camera = addCamera('Gate camera');
  const app = await openApp({ as: 'operations', url: '/today' });
  await wait(300);
  expect(screen.getByText('1 vehicle has gone silent')).toBeOnTheScreen();
  expect(screen.queryByTestId('today-faulty')).toBeNull();

  sendHeartbeat(backend, camera, { health: 'fault' });
  await wait(300);
  expect(screen.getByTestId('today-faulty')).toHaveTextContent(/Gate cameraReports a fault/);
  await tap(`vehicle-row-${silent.id}`);
  expect(app.getPathname()).toBe(`/vehicles/${silent.id}`);
});

test.each(['operations', 'engineer'] as const)(
  'a work order shows the nearest vehicles to operations alone: %s',
  async (as) => {
    const { backend, moving, idle, silent } = addFleet();
    const defect = seedDefect(backend, { status: 'validated', ...offsetByMetres(DEPOT, 700, 0) });
    const order = backend.callAs(backend.users.engineer, 'createWorkOrder', {
      id: backend.newId(),
      title: 'Patch',
      priority: 'high',
      defectId: defect.id,
    });
    await openApp({ as, url: `/work-orders/${order.id}` });
    await screen.findByText('Patch');
    await wait();
    expect(rowIds('vehicle')).toEqual(as === 'operations' ? [idle.id, moving.id, silent.id] : []);
    expect(screen.queryAllByText('300 m')).toHaveLength(as === 'operations' ? 1 : 0);
  },
);

test('devices come worst first with their badges, and a heartbeat moves one up at once', async () => {
  const { backend } = phone;
  const [well, warning, late, silent] = [
    addCamera('Well'),
    addCamera('Warm', 0, 'warn'),
    addCamera('Late', 5 * MINUTE_MS),
    addCamera('Silent', HOUR_MS),
  ];
  await openApp({ as: 'operations', url: '/more' });
  await tap('more-devices');
  await wait(300);
  expect(rowIds('device')).toEqual([silent.id, late.id, warning.id, well.id]);
  for (const [badge, { id }] of [
    ['red', silent],
    ['amber', late],
    ['green', warning],
  ] as const)
    expect(screen.getByTestId(`device-${badge}-${id}`)).toBeOnTheScreen();
  expect(screen.getByTestId(`device-row-${warning.id}`)).toHaveTextContent(
    /Warning.*Battery80%Storage used35%/,
  );
  expect(screen.getByText('Healthy devices: 1 of 4')).toBeOnTheScreen();

  sendHeartbeat(backend, well, { health: 'fault' });
  await wait(300);
  expect(screen.getByTestId(`device-red-${well.id}`)).toBeOnTheScreen();
  await type('devices-search', 'LAT');
  await wait(300);
  expect(rowIds('device')).toEqual([late.id]);
});

test('Live View plays, gives up after a 10-second stall, tries again by itself, and stops when hidden', async () => {
  const camera = addCamera('Dashcam');
  addFakeVehicle(phone.backend, 'Survey 1', { deviceId: camera.id });
  await openApp({ as: 'operations', url: `/devices/${camera.id}` });
  await screen.findByTestId('stream-player');
  const [player] = TestPlayer.open;
  expect(player).toMatchObject({
    playing: true,
    source: { uri: 'https://roads.test/camera.m3u8' },
  });
  // With segments of one second, Android's time within the live window stands still as it plays.
  const tick = async (isPlaying: boolean, currentTime: number, thenWaitMs: number) => {
    player!.playing = isPlaying;
    act(() => player!.emit('timeUpdate', { currentTime }));
    await wait(thenWaitMs);
  };
  await tick(true, 3, 9 * SECOND_MS);
  await tick(true, 3, 9 * SECOND_MS);
  expect(screen.getByTestId('stream-live')).toBeOnTheScreen();
  await tick(false, 2, SECOND_MS);
  expect(TestPlayer.open.size).toBe(0);

  fireEvent.press(within(screen.getByTestId('stream-unavailable')).getByText('Try again'));
  await wait();
  expect(TestPlayer.open.size).toBe(1);

  act(() => [...TestPlayer.open][0]!.emit('statusChange', { status: 'error' }));
  await wait(5 * SECOND_MS);
  expect(TestPlayer.open.size).toBe(1);

  act(() => phone.backend.goOffline('hanging'));
  await wait(10 * SECOND_MS);
  for (let step = 0; step < 4; step++) await wait(5 * SECOND_MS);
  expect(screen.getByTestId('stream-unavailable')).toHaveTextContent(/This phone is offline/);
  phone.backend.goOnline();
  for (let step = 0; step < 12 && TestPlayer.open.size === 0; step++) await wait(5 * SECOND_MS);
  expect(TestPlayer.open.size).toBe(1);
  await tap('device-vehicle');
  expect(TestPlayer.open.size).toBe(0);
});

test('an offline device has no stream to try', async () => {
  await openApp({ as: 'operations', url: `/devices/${addCamera('Underpass', HOUR_MS).id}` });
  expect(await screen.findByTestId('stream-unavailable')).toHaveTextContent(
    /Stream unavailable.*offline/,
  );
  expect(TestPlayer.open.size).toBe(0);
});

test.each(['/devices', '/devices/any', '/vehicles/any'])(
  '%s is closed to an engineer',
  async (url) => {
    await openApp({ as: 'engineer', url });
    expect(screen.getByTestId('state-forbidden')).toBeOnTheScreen();
  },
);

test('with no connection the fleet says so', async () => {
  phone.backend.goOffline();
  await openFleetMap('operations');
  expect(screen.getByTestId('fleet-offline')).toHaveTextContent(/The fleet needs a connection/);
  await tap('map-search');
  expect(await screen.findByTestId('state-offline')).toBeOnTheScreen();
});

test('a vehicle opened again while the server is slow shows its true age', async () => {
  const { backend, moving } = addFleet();
  await openApp({ as: 'operations', url: '/more' });
  const open = () => act(() => router.push(`/vehicles/${moving.id}`));
  open();
  await wait(300);
  await tap('page-back');
  backend.clockOffsetMs = 10 * MINUTE_MS;
  act(() => backend.send({ type: 'ready', serverTime: backend.now() }));
  await wait();
  const release = backend.script.holdNextReply('listVehicles');
  sendPing(backend, moving, { eastM: 300 });
  await wait();
  open();
  await wait(1200);
  expect(screen.getByTestId('vehicle-age')).toHaveTextContent(/10 minutes ago/);
  expect(screen.getByTestId('fleet-paused')).toBeOnTheScreen();
  release();
  await wait(300);
  expect(screen.getByTestId('vehicle-age')).toHaveTextContent(/Just now/);
  expect(screen.queryByTestId('fleet-paused')).toBeNull();
});

test('"Fit the fleet" leaves every pin clear of the counts and the tab bar', async () => {
  const places = [DEPOT, offsetByMetres(DEPOT, 200, 9000)];
  const moveTo = jest.fn();
  const view = () => ({ camera: { ...DEPOT, zoom: 15 }, size: { width: 390, height: 844 } });
  fitPlaces({ moveTo, view, fit: jest.fn() }, places, { top: 300, bottom: 100 });
  const [camera] = moveTo.mock.lastCall;
  const [south, north] = places.map((place) => 422 + screenOffset(place, camera, camera.zoom).y);
  expect(north).toBeGreaterThan(300 + 20);
  expect(south).toBeLessThan(844 - 100 - 20);
  expect(south! - north!).toBeGreaterThan(300);
});
