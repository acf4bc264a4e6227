import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import type { Theme } from '@/src/theme';
import { mapPalette } from './map-palette';

const byResult = <Value extends string | number>(
  fail: Value,
  needsRepair: Value,
  due: Value,
  otherwise: Value,
): Expression => [
  'match',
  ['to-string', ['get', 'badge']],
  'result-fail',
  fail,
  'result-needs_repair',
  needsRepair,
  'due',
  due,
  otherwise,
];

/** Every asset is a dot. Its icon is drawn only where it hides no pin, name or other icon, the failed ones first. */
export function assetLayers(theme: Theme): MapLayer[] {
  const { asset: colour, ground } = mapPalette(theme);
  return [
    {
      id: 'asset-areas',
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': colour, 'fill-opacity': 0.16 },
    },
    {
      id: 'asset-lines',
      type: 'line',
      filter: ['!=', ['geometry-type'], 'Point'],
      paint: { 'line-color': colour, 'line-width': 2.5, 'line-dasharray': [2, 1] },
    },
    {
      id: 'asset-dots',
      type: 'circle',
      filter: ['has', 'icon'],
      paint: {
        'circle-radius': [
          'interpolate',
          ['linear'],
          ['zoom'],
          16,
          byResult(4, 4, 3.5, 2),
          18,
          byResult(5, 5, 4.5, 3.5),
        ],
        'circle-color': byResult(theme.tones.danger, theme.tones.warning, theme.tones.info, colour),
        'circle-stroke-color': ground,
        'circle-stroke-width': 1,
      },
    },
    {
      id: 'asset-icons',
      type: 'symbol',
      filter: ['has', 'icon'],
      layout: {
        'icon-image': [
          'case',
          ['has', 'badge'],
          ['concat', ['get', 'icon'], '-', ['get', 'badge']],
          ['get', 'icon'],
        ],
        'icon-size': ['interpolate', ['linear'], ['zoom'], 16, 0.85, 18, 1.1],
        'icon-padding': ['step', ['zoom'], 16, 17, 7, 18, 1],
        'symbol-sort-key': byResult(0, 1, 2, 3),
      },
    },
  ];
}
