import type { Page } from '@playwright/test';
import type { LatLng } from '@road-inspect/domain';
import type { Map as MapLibreMap } from 'maplibre-gl';

type MapElement = { map: MapLibreMap };

/** The map that is in sight. */
export function mapOn(page: Page) {
  const element = page.getByTestId('map-renderer').filter({ visible: true }).last();
  const pointOf = (place: LatLng) =>
    element.evaluate((node, { lat, lng }) => {
      const { x, y } = (node as unknown as MapElement).map.project([lng, lat]);
      return { x, y };
    }, place);
  return {
    element,
    /** One property of each feature that MapLibre has really drawn in a layer. */
    rendered: (layer: string, property: string) =>
      element.evaluate(
        (node, [layerId, name]) => {
          const { map } = node as unknown as MapElement;
          const features = map.getLayer(layerId!)
            ? map.queryRenderedFeatures({ layers: [layerId!] })
            : [];
          return [...new Set(features.map(({ properties }) => String(properties[name!])))].sort();
        },
        [layer, property],
      ),
    zoom: () => element.evaluate((node) => (node as unknown as MapElement).map.getZoom()),
    /** Taps `liftPoints` above a place, where the head of its pin is. */
    async tap(place: LatLng, { liftPoints = 0, delay = 0 } = {}) {
      const { x, y } = await pointOf(place);
      await element.click({ position: { x, y: y - liftPoints }, delay });
    },
  };
}
