import { offsetByMetres, toPosition, type Camera as MapCamera } from '@road-inspect/domain';
import { NativeModules } from 'react-native';
import { movedOnScreen, PIN_LIFT } from '@/src/application/map/hit-test';
import { FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { addAsset, addRoad } from '../fake/network';
import { drawn, layOutMaps } from './map-driver';
import { openApp } from './open-app';
import { phone } from './test-phone';

export const at = (eastM: number, northM: number) => offsetByMetres(FAKE_CENTRE, eastM, northM);
export const STREET: MapCamera = { ...FAKE_CENTRE, zoom: 17 };
export const headOfPin = (place: { lat: number; lng: number }) =>
  movedOnScreen(place, { x: 0, y: -PIN_LIFT }, STREET.zoom);
export const icons = (sourceId = 'defects') =>
  drawn(sourceId)
    .map(({ properties }) => properties!.icon ?? properties!.label)
    .sort();

export function seedStreet() {
  const { backend } = phone;
  const road = addRoad(backend, {
    geometry: { type: 'LineString', coordinates: [at(-400, 0), at(400, 0)].map(toPosition) },
    openBySeverity: [0, 1, 0, 0, 1],
  });
  const onRoad = { roadId: road.id, roadName: road.name, streetId: road.streetId };
  return {
    road,
    pothole: seedDefect(backend, {
      ...at(-40, 0),
      ...onRoad,
      type: 'pothole',
      severity: 5,
      confidence: 0.91,
    }),
    crack: seedDefect(backend, {
      ...at(40, 0),
      ...onRoad,
      type: 'crack',
      severity: 2,
      status: 'validated',
    }),
    stop: addAsset(backend, {
      type: 'bus_stop',
      name: 'Kamara',
      geometry: { type: 'Point', coordinates: toPosition(at(0, 60)) },
      lastResult: 'fail',
    }),
  };
}

export async function openMap(options: Parameters<typeof openApp>[0] = { as: 'inspector' }) {
  const app = await openApp(options);
  await layOutMaps();
  return app;
}

/** The last place that Mapbox's native camera was sent to. */
export function lastCameraStop() {
  const stop = jest.mocked(NativeModules.RNMBXCameraModule.updateCameraStop).mock.calls.at(-1)![1];
  const [lng, lat] = JSON.parse(stop.centerCoordinate).geometry.coordinates;
  return { lat, lng, zoom: stop.zoom };
}
