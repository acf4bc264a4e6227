import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import type { Theme } from '@/src/theme';
import { mapPalette } from '../../map/layers/map-palette';
import { countLayers } from '../../map/layers/pin-layers';

const IS_SELECTED: Expression = ['==', ['get', 'isSelected'], true];
const IS_STOP: Expression = ['has', 'label'];

/** A pin's picture says whose order it is, and so does the name beside it where there is room. */
export function orderLayers(theme: Theme): MapLayer[] {
  const { label, labelHalo } = mapPalette(theme);
  return [
    {
      id: 'order-names',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-variable-anchor': ['top', 'left', 'right'],
        'text-radial-offset': ['case', IS_SELECTED, 2.4, 1.8],
        'text-padding': 1,
      },
      paint: { 'text-color': label, 'text-halo-color': labelHalo, 'text-halo-width': 2 },
    },
    {
      id: 'order-pins',
      type: 'symbol',
      layout: {
        'icon-image': ['get', 'icon'],
        'icon-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          9,
          ['case', IS_SELECTED, 1.2, 0.7],
          13,
          ['case', IS_SELECTED, 1.4, 1],
        ],
        'icon-allow-overlap': true,
        'icon-padding': 0,
        'symbol-sort-key': ['case', IS_SELECTED, 1, 0],
      },
    },
  ];
}

/** Numbered stops on a dashed line, since the line is not the way by road. */
export function runLayers(theme: Theme): MapLayer[] {
  return [
    {
      id: 'run-line',
      type: 'line',
      filter: ['!', IS_STOP],
      paint: { 'line-color': theme.tones.action, 'line-width': 2, 'line-dasharray': [2, 2] },
    },
    {
      id: 'run-stops',
      type: 'circle',
      filter: IS_STOP,
      paint: {
        'circle-radius': 12,
        'circle-color': theme.surface,
        'circle-stroke-color': [
          'case',
          ['==', ['get', 'isUrgent'], true],
          theme.tones.danger,
          theme.tones.action,
        ],
        'circle-stroke-width': 2,
      },
    },
    ...countLayers(theme, 'run-number', IS_STOP),
  ];
}
