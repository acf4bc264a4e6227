import { MapView, ShapeSource } from '@rnmapbox/maps';
import { toPosition, type Camera, type LatLng } from '@road-inspect/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { wait } from './open-app';

const layout = { x: 0, y: 0, width: 390, height: 844 };

/** The map that was opened last. */
export const mapView = () => screen.UNSAFE_getAllByType(MapView).at(-1)!;

/** Jest lays nothing out, and a map loads no tile until it has a size. Then its style loads, unless told not to. */
export async function layOutMaps({ loadsStyle = true } = {}) {
  await wait();
  for (const canvas of screen.getAllByTestId('map-canvas'))
    fireEvent(canvas, 'layout', { nativeEvent: { layout } });
  for (const map of screen.UNSAFE_queryAllByType(MapView))
    act(() => map.instance._onLayout({ nativeEvent: { layout } }));
  for (const map of loadsStyle ? screen.UNSAFE_queryAllByType(MapView) : [])
    act(() => map.props.onDidFinishLoadingStyle());
  await wait(200);
}

async function send(event: string, payload: object, settleMs = 10) {
  act(() => mapView().props[event](payload));
  await wait(settleMs);
}

const pressAt = (point: LatLng) => ({
  geometry: { type: 'Point', coordinates: toPosition(point) },
});
export const tapMap = (point: LatLng) => send('onPress', pressAt(point));
export const holdMap = (point: LatLng) => send('onLongPress', pressAt(point));

export const panMap = (camera: Camera) =>
  send(
    'onCameraChanged',
    {
      properties: { center: toPosition(camera), zoom: camera.zoom },
      gestures: { isGestureActive: true },
    },
    500,
  );

/** What Mapbox has been given to draw for a source. */
export function drawn(sourceId: string): Feature[] {
  const source = mapView()
    .findAllByType(ShapeSource)
    .find(({ props }) => props.id === sourceId);
  return source?.props.shape.features ?? [];
}
