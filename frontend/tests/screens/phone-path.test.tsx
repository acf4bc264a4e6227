import { offsetByMetres, SECOND_MS } from '@road-inspect/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet } from 'react-native';
import { baseStyleAnswers } from '@/src/services/base-style';
import { seedDefect } from '../fake/defect-records';
import { addFakeVehicle, DEPOT, sendPing } from '../fake/fleet';
import { drawn, layOutMaps, mapView, panMap } from '../support/map-driver';
import { openApp, tap, wait } from '../support/open-app';
import { phone } from '../support/test-phone';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function giveInsets() {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  const [provider] = screen.UNSAFE_getAllByType('RNCSafeAreaProvider' as never);
  fireEvent(provider!, 'insetsChange', { nativeEvent: { insets: INSETS, frame } });
}

beforeEach(() => jest.useFakeTimers());

test("a base map that was slow once is asked after until it answers, and Mapbox's logo counts the home bar once", async () => {
  await openApp({ as: 'engineer' });
  await layOutMaps({ loadsStyle: false });
  await wait(5 * SECOND_MS);
  await wait(10 * SECOND_MS);
  expect(mapView().props.styleJSON).toBeDefined();
  jest.mocked(baseStyleAnswers).mockResolvedValueOnce(true);
  await wait(20 * SECOND_MS);
  await wait(10 * SECOND_MS);
  expect(mapView().props.styleURL).toMatch(/^mapbox:/);

  // The logo must rise by as much as the Review chip above it does, and iOS adds the home bar itself.
  const placeOfChip = () =>
    StyleSheet.flatten(screen.getByTestId('map-bottom-controls').props.style).bottom;
  const gapToLogo = (addedByIos: number) =>
    placeOfChip() - mapView().props.logoPosition.bottom - (Platform.OS === 'ios' ? addedByIos : 0);
  const gap = gapToLogo(0);
  giveInsets();
  expect(gapToLogo(INSETS.bottom)).toBe(gap);
});

test('Mapbox is sent the vehicles in view, and their names only at a zoom that shows them', async () => {
  const { backend } = phone;
  const fleet = Array.from({ length: 160 }, (_, index) => addFakeVehicle(backend, `Van ${index}`));
  fleet.forEach((vehicle, index) => sendPing(backend, vehicle, { eastM: index * 20_000 }));
  await openApp({ as: 'operations', url: '/map' });
  await layOutMaps();
  await panMap({ ...DEPOT, zoom: 13 });
  await tap('map-mode-fleet');
  await wait(300);
  const sent = drawn('vehicles');
  expect([sent.length, drawn('vehicles-text').length]).toEqual([1, 0]);

  act(() => void sendPing(backend, fleet[9]!, { eastM: 180_100 }));
  await wait(2 * SECOND_MS);
  expect(drawn('vehicles')).toBe(sent);

  await panMap({ ...offsetByMetres(DEPOT, 40_000, 0), zoom: 15 });
  for (const source of ['vehicles', 'vehicles-text'])
    expect(drawn(source)).toMatchObject([{ properties: { name: 'Van 2' } }]);
});

test("under a banner, the photo viewer's Close is still clear of the status bar, and it turns with the phone", async () => {
  const { backend } = phone;
  const { id } = seedDefect(backend, backend.presentPhotos([backend.storePhoto()]));
  await openApp({ as: 'inspector', url: `/defects/${id}` });
  giveInsets();
  act(() => backend.goOffline());
  await wait(5 * SECOND_MS);
  await tap('photo-open-0');

  expect(screen.getByTestId('banner-offline', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(StyleSheet.flatten(screen.getByTestId('viewer-top-bar').props.style).top).toBeGreaterThan(
    INSETS.top,
  );
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
