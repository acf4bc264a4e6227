import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import type { Theme } from '@/src/theme';
import { mapPalette } from '../map/layers/map-palette';
import { ROUND_LINES } from '../map/layers/road-layers';
import { trailColours } from './vehicle-looks';

const STATUS: Expression = ['get', 'status'];
const IS_SELECTED: Expression = ['==', ['get', 'isSelected'], true];
const kindIs = (kind: string): Expression => ['==', ['get', 'kind'], kind];

/**
 * For features with a `status` and a `heading`. Each status has its own shape as well as its colour.
 * A crowded fleet shrinks to nameless dots from afar, and idle and offline vehicles lie on top.
 */
export function vehicleLayers(
  theme: Theme,
  { prefix = 'vehicle', isCrowded = false } = {},
): MapLayer[] {
  const fullSizeZoom = isCrowded ? 15 : 13;
  const namesFromZoom = isCrowded ? 14 : 0;
  const { label, labelHalo } = mapPalette(theme);
  return [
    {
      id: `${prefix}-names`,
      type: 'symbol',
      minzoom: namesFromZoom,
      filter: ['has', 'name'],
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': ['case', IS_SELECTED, 2.3, 1.5],
        'text-padding': 1,
        'symbol-sort-key': ['case', IS_SELECTED, 0, 1],
      },
      paint: {
        'text-color': ['case', IS_SELECTED, theme.tones.action, label],
        'text-halo-color': labelHalo,
        'text-halo-width': 2,
      },
    },
    // Keeps names off the pins. A pin's own box grows as it turns, and would push its name away.
    {
      id: `${prefix}-room`,
      type: 'symbol',
      minzoom: namesFromZoom,
      layout: {
        'icon-image': 'vehicle-idle',
        'icon-size': 0.75,
        'icon-allow-overlap': true,
        'icon-padding': 0,
      },
      paint: { 'icon-opacity': 0 },
    },
    {
      id: `${prefix}-pins`,
      type: 'symbol',
      layout: {
        'icon-image': ['concat', 'vehicle-', STATUS],
        'icon-rotate': ['match', STATUS, 'moving', ['get', 'heading'], 0],
        'icon-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          fullSizeZoom - 4,
          ['case', IS_SELECTED, 1, isCrowded ? 0.2 : 0.5],
          fullSizeZoom,
          1,
        ],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
        'symbol-sort-key': ['case', IS_SELECTED, 3, ['match', STATUS, 'offline', 2, 'idle', 1, 0]],
      },
    },
    {
      id: `${prefix}-ring`,
      type: 'circle',
      filter: IS_SELECTED,
      paint: {
        'circle-radius': 22,
        'circle-color': theme.gold,
        'circle-opacity': 0.12,
        'circle-stroke-color': theme.tones.action,
        'circle-stroke-width': 2.5,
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
  const colours = trailColours(theme);
  const opacity = look === 'faint' ? 0.35 : 1;
  const width = look === 'picked' ? 4.5 : 3;
  return [
    {
      id: `${prefix}-gaps`,
      type: 'line',
      filter: kindIs('gap'),
      paint: {
        'line-color': colours.gap,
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
      paint: { 'line-color': colours.drive, 'line-width': width, 'line-opacity': opacity },
    },
    {
      id: `${prefix}-stops`,
      type: 'circle',
      filter: kindIs('stop'),
      paint: {
        'circle-radius': 4,
        'circle-color': ground,
        'circle-stroke-color': colours.stop,
        'circle-stroke-width': 2.5,
        'circle-stroke-opacity': opacity,
      },
    },
  ];
}
