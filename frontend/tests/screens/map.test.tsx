import Mapbox, { Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { offsetByMetres, problem, toPosition } from '@road-inspect/domain';
import { act, screen } from '@testing-library/react-native';
import { mapboxToken } from '@/src/services/mapbox-token';
import { changeDefect, FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { drawn, holdMap, layOutMaps, mapView, panMap, tapMap } from '../support/map-driver';
import {
  at,
  headOfPin,
  icons,
  lastCameraStop,
  openMap,
  seedStreet,
  STREET,
} from '../support/map-steps';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

it('check 1: opens on the network with its roads and pins in Mapbox, telemetry off', async () => {
  const telemetry = jest.spyOn(Mapbox, 'setTelemetryEnabled');
  seedStreet();
  await openMap();

  expect(drawn('roads')).toHaveLength(1);
  expect(icons()).toEqual(['pending-5', 'validated-2']);
  expect(screen.getByText('In view: 2')).toBeOnTheScreen();
  expect(mapView().props).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/dark-v11',
    attributionEnabled: true,
    logoEnabled: true,
  });
  expect(Object.keys(screen.UNSAFE_getByType(Images).props.images)).toEqual(
    expect.arrayContaining(icons()),
  );
  expect(telemetry).toHaveBeenCalledWith(false);
  // Text waits for glyphs from the network, so no pin or road may share a source with it.
  for (const source of screen.UNSAFE_getAllByType(ShapeSource)) {
    const hasText = source.findAllByType(SymbolLayer).some(({ props }) => props.style.textField);
    expect(hasText).toBe(source.props.id.endsWith('-text'));
  }
});

it('an inspector taps a pin, sees it change live, and goes on to its detail', async () => {
  const { pothole } = seedStreet();
  phone.gps.moveTo(at(-40, 120));
  const app = await openMap();
  await panMap(STREET);
  expect(drawn('position').map(({ geometry }) => geometry.type)).toEqual(['Polygon', 'Point']);

  await tapMap(headOfPin(pothole));
  for (const text of [
    'Pothole',
    /^D-\d+ · Egnatia$/,
    'Critical',
    'AI 91%',
    'Pending',
    '120 m away',
    /^Last seen/,
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();

  act(
    () =>
      void changeDefect(phone.backend, pothole.id, {
        status: 'validated',
        openWorkOrderId: phone.backend.newId(),
      }),
  );
  await wait(500);
  expect(icons()).toEqual(['ordered-5', 'validated-2']);
  expect(screen.getByText('Has a work order')).toBeOnTheScreen();

  await tap('map-panel-open');
  expect(app.getPathname()).toBe(`/defects/${pothole.id}`);
});

it('a cluster zooms in, and pins on one spot can each be reached', async () => {
  const { pothole } = seedStreet();
  const twin = seedDefect(phone.backend, {
    lat: pothole.lat,
    lng: pothole.lng,
    type: 'rutting',
    severity: 1,
  });
  await openMap();
  await panMap({ ...FAKE_CENTRE, zoom: 12 });
  expect(drawn('defects')).toMatchObject([{ properties: { label: '3', severe: '1' } }]);
  await tapMap(FAKE_CENTRE);
  expect(lastCameraStop().zoom).toBe(15);

  await panMap(STREET);
  await tapMap(pothole);
  expect(screen.getByText('On this spot: 2')).toBeOnTheScreen();
  await tap(`map-defect-${twin.id}`);
  expect(icons('selected-pin')).toEqual(['pending-1']);
});

it('assets show from street zoom with their latest result, and search leads to one', async () => {
  const { stop } = seedStreet();
  const app = await openMap();
  expect(drawn('assets')).toEqual([]);

  await tap('map-search');
  await type('map-search-field', 'kamára');
  await wait(400);
  await tap(`map-asset-${stop.id}`);
  await panMap(lastCameraStop());
  expect(drawn('assets')).toMatchObject([
    { properties: { icon: 'asset-bus_stop', badge: 'result-fail' } },
  ]);

  act(() =>
    phone.backend.emit({
      type: 'asset',
      id: stop.id,
      record: { ...stop, lastResult: 'pass', version: 2 },
    }),
  );
  await wait();
  expect(drawn('assets')[0]!.properties!.badge).toBe('result-pass');
  await tap('map-panel-inspect');
  expect(app.getPathnameWithParams()).toBe(`/inspections/new?assetId=${stop.id}`);
});

it('D6: reopened offline, with no base style, it keeps its camera, filter, roads and pins, and a pin can be placed', async () => {
  seedStreet();
  await openMap();
  await panMap(STREET);
  await tap('map-filters');
  await tap('filter-type-crack');
  await tap('map-filters-done');
  await wait(1000);
  killApp();

  phone.backend.goOffline();
  const app = await openApp();
  await layOutMaps({ loadsStyle: false });
  act(() => mapView().props.onMapLoadingError());
  await wait(500);
  expect(JSON.parse(mapView().props.styleJSON)).toMatchObject({
    sources: {},
    layers: [{ type: 'background' }],
  });
  act(() => mapView().props.onDidFinishLoadingStyle());
  expect(lastCameraStop()).toEqual(STREET);
  expect(drawn('roads')).not.toEqual([]);
  expect(icons()).toEqual(['validated-2']);
  expect(screen.getByTestId('map-status')).toHaveTextContent(/Last updated/);

  await tap('map-search');
  await type('map-search-field', 'EGN');
  await wait(400);
  expect(screen.getByText('Egnatia')).toBeOnTheScreen();
  expect(screen.getByText(/only what is on the phone/)).toBeOnTheScreen();
  await tap('sheet-close');

  await holdMap(at(10, 0));
  expect(app.getPathname()).toBe('/defects/new');
  expect(Number(app.getSearchParams().lng)).toBeCloseTo(at(10, 0).lng, 5);
  await layOutMaps();
  await tapMap(at(14, 3));
  expect(drawn('picked')).toMatchObject([{ geometry: { coordinates: toPosition(at(14, 3)) } }]);
});

it('falls back to the plain style when the base style hangs, but not for an error after it has loaded', async () => {
  await openMap({ as: 'engineer' });
  act(() => mapView().props.onMapLoadingError());
  await wait(5000);
  expect(mapView().props.styleJSON).toBeUndefined();
  killApp();

  await openApp();
  await layOutMaps({ loadsStyle: false });
  await wait(5000);
  expect(mapView().props.styleJSON).toBeDefined();
});

it('tries the base style again when the signal returns', async () => {
  await openApp({ as: 'engineer' });
  await layOutMaps({ loadsStyle: false });
  act(() => phone.backend.goOffline());
  await wait(5000);
  expect(mapView().props.styleJSON).toBeDefined();

  phone.backend.goOnline();
  for (let turn = 0; turn < 60 && screen.queryByTestId('banner-offline'); turn++) await wait(500);
  expect(mapView().props.styleURL).toMatch(/^mapbox:/);
});

it('a first view that arrives before Mapbox is ready is not lost', async () => {
  seedStreet();
  await openApp({ as: 'inspector' });
  await layOutMaps({ loadsStyle: false });
  const world = { properties: { center: [0, 30], zoom: 1 }, gestures: { isGestureActive: false } };
  act(() => mapView().props.onCameraChanged(world));
  act(() => mapView().props.onDidFinishLoadingStyle());
  await wait(500);

  expect(lastCameraStop().lng).toBeCloseTo(FAKE_CENTRE.lng, 4);
  expect(icons()).toEqual(['pending-5', 'validated-2']);
});

it('works with location denied; Review opens on the view and its filters, and only for those who may', async () => {
  seedStreet();
  phone.gps.permission = 'denied';
  const app = await openMap();
  await tap('map-recenter');
  expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
  expect(drawn('position')).toEqual([]);
  await tap('map-filters');
  await tap('filter-type-pothole');
  await tap('filter-severity-5');
  await tap('map-filters-done');
  await wait(500);
  await tap('map-review');
  expect(app.getSearchParams()).toMatchObject({ type: 'pothole', severity: '5' });
  expect(app.getPathname()).toBe('/review');
  expect(String(app.getSearchParams().bounds).split(',')).toHaveLength(4);
  killApp();

  const operations = await openMap({ as: 'operations' });
  await holdMap(FAKE_CENTRE);
  expect(operations.getPathname()).toBe('/map');
  expect(screen.queryByTestId('map-report')).toBeNull();
  expect(screen.queryByTestId('map-review')).toBeNull();
});

it('a link opens a defect in its place', async () => {
  const { crack } = seedStreet();
  await openMap({
    as: 'engineer',
    url: `/map?lat=${crack.lat}&lng=${crack.lng}&defectId=${crack.id}`,
  });
  expect(screen.getByText('Crack')).toBeOnTheScreen();
  expect(icons('selected-pin')).toEqual(['validated-2']);
  expect(drawn('assets')).toHaveLength(1);
});

it('asks for its first view once, and for a remembered one before the map has a size', async () => {
  const { script } = phone.backend;
  seedStreet();
  await openMap();
  await panMap(STREET);
  await wait(1000);
  killApp();
  const tilesBefore = script.callsTo('getDefectTile').length;

  await openApp();
  expect(script.callsTo('getDefectTile').length).toBeGreaterThan(tilesBefore);
  expect(script.callsTo('getMapStart')).toHaveLength(1);
});

it('says why the map is empty: a failed load, no roads yet, or no Mapbox token', async () => {
  // Once as the session opens, and once more as the screen does.
  for (const _try of [1, 2]) phone.backend.script.failNext('getMapStart', problem('forbidden'));
  await openMap();
  await tap('map-retry');
  expect(screen.getByText(/No roads yet/)).toBeOnTheScreen();
  killApp();

  jest.mocked(mapboxToken).mockReturnValue('');
  await openApp();
  expect(screen.getByTestId('map-unavailable')).toHaveTextContent(/no Mapbox token/);
  jest.mocked(mapboxToken).mockReturnValue('pk.test');
});

it("a report's map goes to a GPS fix that came before the map was laid out", async () => {
  await openMap();
  await panMap({ ...STREET, zoom: 12 });
  await tap('map-report');
  const here = offsetByMetres(FAKE_CENTRE, 3000, 0);
  act(() => phone.gps.moveTo(here));
  await layOutMaps();
  expect(lastCameraStop()).toEqual({ ...here, zoom: 17.5 });
});
