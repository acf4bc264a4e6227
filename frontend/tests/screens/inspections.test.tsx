import { toPosition } from '@road-inspect/domain';
import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FAKE_CENTRE } from '../fake/defect-records';
import { inspectionsOf } from '../fake/inspections';
import { addAsset } from '../fake/network';
import { east, openForm, reports } from '../support/capture-steps';
import { drawn, layOutMaps, panMap } from '../support/map-driver';
import { killApp, openApp, tap, type, wait } from '../support/open-app';
import { camera } from '../support/test-camera';
import { phone } from '../support/test-phone';

function addAssetAt(metres: number, name: string, type = 'sign') {
  return addAsset(phone.backend, {
    name,
    type,
    geometry: { type: 'Point', coordinates: toPosition(east(metres)) },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.gps.moveTo(FAKE_CENTRE);
});

test('six taps from the map inspect the nearest asset, which then shows the result and photo', async () => {
  addAssetAt(80, 'Far sign');
  const near = addAssetAt(6, 'Near sign');
  await openForm('/map');
  for (const control of [
    'map-report',
    'form-switch-inspection',
    'subject-nearest-0',
    'new-inspection-result-pass',
    'photo-camera',
    'new-inspection-save',
  ])
    await tap(control);

  expect(screen.getByText('Inspection saved')).toBeOnTheScreen();
  expect(screen.getByTestId('inspection-sent')).toBeOnTheScreen();
  expect(screen.queryByTestId('inspection-report-defect')).toBeNull();
  expect(inspectionsOf(phone.backend)).toMatchObject([
    { assetId: near.id, result: 'pass', lng: near.lng },
  ]);

  act(() => router.replace(`/assets/${near.id}`));
  await wait();
  expect(screen.getByTestId('asset-latest')).toHaveTextContent(/Pass.*Inspected/);
  expect(
    within(screen.getByTestId('inspection-card')).getByTestId('photo-strip-0'),
  ).toBeOnTheScreen();
});

test('a failed inspection from an asset offers a defect with its place, notes and photos', async () => {
  const sign = addAssetAt(200, 'Stop sign 4');
  await openForm(`/assets/${sign.id}`);
  await tap('asset-inspect');
  await tap('new-inspection-result-fail');
  await tap('photo-camera');
  await tap('photo-camera');
  await type('new-inspection-notes', 'Bent double');
  await tap('new-inspection-save');
  await tap('inspection-report-defect');
  await tap('new-defect-severity-5');
  await tap('new-defect-save');

  expect(reports()).toMatchObject([
    {
      type: 'sign_damage',
      note: 'Stop sign 4: Bent double',
      lng: sign.lng,
      photos: { length: 2 },
    },
  ]);
  act(() => router.back());
  await wait();
  expect(screen.getByTestId('inspection-card')).toHaveTextContent(/Fail.*Bent double/);
  expect(camera.kept()).toEqual([]);
});

test('a free location takes the GPS, is listed under Inspections, and a declined defect leaves nothing', async () => {
  await openForm('/inspections');
  await tap('inspections-new');
  await tap('new-inspection-save');
  expect(screen.getByText('Still needed: Asset, Result, Photos')).toBeOnTheScreen();
  for (const control of [
    'subject-free',
    'new-inspection-result-needs_repair',
    'photo-camera',
    'new-inspection-save',
    'inspection-done',
  ])
    await tap(control);

  expect(inspectionsOf(phone.backend)).toMatchObject([
    { assetId: null, ...FAKE_CENTRE, accuracyM: 5 },
  ]);
  expect(screen.getByTestId('inspection-card')).toHaveTextContent(/Free location.*Needs repair/);
  expect(camera.kept()).toEqual([]);

  await tap('inspection-place');
  await layOutMaps();
  expect(drawn('selected-pin')).toMatchObject([
    { geometry: { coordinates: toPosition(FAKE_CENTRE) } },
  ]);
});

test("the picker finds a type by its name in the user's language", async () => {
  phone.languageTag = 'es-ES';
  addAssetAt(10, 'S-1');
  addAssetAt(70, 'B-2', 'bridge');
  await openForm('/inspections/new');
  await tap('subject-search');
  await type('asset-search', 'puente');
  await wait(300);
  await wait();
  await tap('asset-option');

  expect(screen.getByTestId('subject-change')).toHaveTextContent(/B-2.*Puente/);
});

test('with no signal after a restart, the picker searches the assets that the map has shown', async () => {
  addAssetAt(90, 'Στάση Καμάρα', 'bus_stop');
  const lamp = addAssetAt(40, 'Lamp 7', 'street_lamp');
  await openForm('/map');
  await layOutMaps();
  await panMap({ ...FAKE_CENTRE, zoom: 17 });
  killApp();
  phone.backend.goOffline();

  await openApp({ url: '/inspections/new' });
  await tap('subject-search');
  expect(screen.getByTestId('asset-picker-partial')).toBeOnTheScreen();
  expect(screen.getAllByTestId('asset-option')[0]).toHaveTextContent(/Lamp 7.*40 m/);
  await type('asset-search', 'καμαρα');
  await wait(300);
  await wait();
  expect(screen.getByTestId('asset-option')).toHaveTextContent(/Στάση Καμάρα/);

  act(() => router.replace(`/assets/${lamp.id}`));
  await wait();
  for (const control of [
    'asset-inspect',
    'new-inspection-result-pass',
    'photo-camera',
    'new-inspection-save',
    'inspection-done',
  ])
    await tap(control);
  expect(screen.getByTestId('inspection-card')).toHaveTextContent(/Pass.*Waiting to send/);
  act(() => router.dismissTo('/map'));
  await layOutMaps();
  expect(drawn('waiting-inspections')).toMatchObject([{ geometry: lamp.geometry }]);
});
