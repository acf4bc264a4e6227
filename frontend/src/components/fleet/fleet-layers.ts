import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import type { Theme } from '@/src/theme';
import { mapPalette } from '../map/layers/map-palette';
import { ROUND_LINES } from '../map/layers/road-layers';

const STATUS: Expression = ['get', 'status'];
const IS_SELECTED: Expression = ['==', ['get', 'isSelected'], true];
const kindIs = (kind: string): Expression => ['==', ['get', 'kind'], kind];

/** For features with a `status` and a `heading`. Each status has its own shape as well as its colour. */
export function vehicleLayers(theme: Theme, prefix = 'vehicle'): MapLayer[] {
  const { label, labelHalo } = mapPalette(theme);
  return [
    {
      id: `${prefix}-ring`,
      type: 'circle',
      filter: IS_SELECTED,
      paint: {
        'circle-radius': 22,
        'circle-color': theme.gold,
        'circle-opacity': 0.2,
        'circle-stroke-color': theme.tones.action,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: `${prefix}-pins`,
      type: 'symbol',
      layout: {
        'icon-image': ['concat', 'vehicle-', STATUS],
        'icon-rotate': ['match', STATUS, 'moving', ['get', 'heading'], 0],
        'icon-size': ['interpolate', ['linear'], ['zoom'], 9, ['case', IS_SELECTED, 1, 0.5], 13, 1],
        'icon-allow-overlap': true,
        'icon-padding': 0,
        'symbol-sort-key': ['case', IS_SELECTED, 3, ['match', STATUS, 'moving', 2, 'idle', 1, 0]],
      },
    },
    {
      id: `${prefix}-names`,
      type: 'symbol',
      filter: ['has', 'name'],
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': ['case', IS_SELECTED, ['literal', [0, 2.1]], ['literal', [0, 1.6]]],
        'text-padding': 0,
        'symbol-sort-key': ['case', IS_SELECTED, 0, 1],
      },
      paint: {
        'text-color': ['case', IS_SELECTED, theme.tones.action, label],
        'text-halo-color': labelHalo,
        'text-halo-width': 2,
      },
    },
  ];
}

/** Drives as solid lines, gaps as dashed ones, and stops as rings. */
export function trailLayers(
  theme: Theme,
  prefix: string,
  look: 'usual' | 'faint' | 'picked' = 'usual',
): MapLayer[] {
  const { ground } = mapPalette(theme);
  const opacity = look === 'faint' ? 0.35 : 1;
  const width = look === 'picked' ? 4.5 : 3;
  return [
    {
      id: `${prefix}-gaps`,
      type: 'line',
      filter: kindIs('gap'),
      paint: {
        'line-color': theme.tones.secondary,
        'line-width': width - 1,
        'line-dasharray': [2, 2],
        'line-opacity': opacity,
      },
    },
    {
      id: `${prefix}-drives`,
      type: 'line',
      filter: kindIs('drive'),
      layout: ROUND_LINES,
      paint: { 'line-color': theme.tones.live, 'line-width': width, 'line-opacity': opacity },
    },
    {
      id: `${prefix}-stops`,
      type: 'circle',
      filter: kindIs('stop'),
      paint: {
        'circle-radius': 4,
        'circle-color': ground,
        'circle-stroke-color': theme.tones.warning,
        'circle-stroke-width': 2.5,
        'circle-stroke-opacity': opacity,
      },
    },
  ];
}
