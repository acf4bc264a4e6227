import { toPosition, type Camera } from '@road-inspect/domain';
import { pinFeature } from '@/src/application/map/defect-drawing';
import { collectionOf, pointFeature } from '@/src/application/map/map-source';
import type { Theme } from '@/src/theme';
import { defectLayers } from './layers/pin-layers';
import { roadLayers } from './layers/road-layers';
import { warmUpRenderer } from './MapRenderer';

const PLACE: Camera = { lat: 0.1, lng: 0.1, zoom: 12 };

/** Does what it can of the first map's work during the launch and the sign-in, on a sample of what it will draw. */
export function warmUpMap(theme: Theme): void {
  const road = { type: 'LineString' as const, coordinates: [[0, 0], toPosition(PLACE)] };
  const defects = [
    pinFeature({ ...PLACE, id: '', severity: 1 }, 'pending'),
    pointFeature(PLACE, { kind: 'cluster', label: '1000', severe: '1000', severeShare: 1 }),
  ];
  warmUpRenderer(PLACE, [
    {
      id: 'roads',
      features: collectionOf([{ type: 'Feature', geometry: road, properties: { rank: 0 } }]),
      layers: roadLayers(theme),
    },
    { id: 'defects', features: collectionOf(defects), layers: defectLayers(theme) },
  ]);
}
