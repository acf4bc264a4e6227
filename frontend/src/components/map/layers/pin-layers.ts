import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import { severityColour, type Theme } from '@/src/theme';
import { mapPalette } from './map-palette';
import { roadWidth, ROUND_LINES } from './road-layers';

const CHARACTER_WIDTH = 8.4;
/** For a count of one, two, three and four characters. */
const CLUSTER_RADII = [15, 16, 19, 22] as const;

const IS_CLUSTER: Expression = ['==', ['get', 'kind'], 'cluster'];
const IS_POINT: Expression = ['==', ['geometry-type'], 'Point'];
const LABEL_LENGTH: Expression = ['length', ['to-string', ['get', 'label']]];
// Pins may overlap one another, and hide road names.
const ALWAYS_SHOWN = { 'icon-allow-overlap': true, 'icon-padding': 0 } as const;

function byLabelLength(
  valueFor: (length: number, radius: number) => Expression | number,
): Expression {
  const [one, two, three, four] = CLUSTER_RADII;
  return [
    'match',
    LABEL_LENGTH,
    1,
    valueFor(1, one),
    2,
    valueFor(2, two),
    3,
    valueFor(3, three),
    valueFor(4, four),
  ];
}

/** Teardrops named by each feature's `icon`, standing on their place. */
export function teardropLayer(id: string, size = 1): MapLayer {
  return {
    id,
    type: 'symbol',
    filter: ['has', 'icon'],
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': ['get', 'icon'],
      'icon-anchor': 'bottom',
      'icon-size': size,
    },
  };
}

/** Spells each feature's `label` from images, which need no font. */
export function countLayers(theme: Theme, prefix: string, filter: Expression): MapLayer[] {
  return [0, 1, 2, 3].map((index) => ({
    id: `${prefix}-${index}`,
    type: 'symbol',
    filter: ['all', filter, ['>', LABEL_LENGTH, index]],
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': [
        'concat',
        theme.isDark ? 'dark-' : 'daylight-',
        ['slice', ['to-string', ['get', 'label']], index, index + 1],
      ],
      'icon-offset': byLabelLength((length) => [
        'literal',
        [(index - (length - 1) / 2) * CHARACTER_WIDTH, 0],
      ]),
    },
  }));
}

export function defectLayers(theme: Theme): MapLayer[] {
  const worstColour: Expression = [
    'match',
    ['get', 'worst'],
    1,
    severityColour(1),
    2,
    severityColour(2),
    3,
    severityColour(3),
    4,
    severityColour(4),
    severityColour(5),
  ];
  return [
    {
      id: 'cluster-halos',
      type: 'circle',
      filter: IS_CLUSTER,
      // In the sun a pale ring needs a dark edge; at night it glows.
      paint: theme.isDark
        ? {
            'circle-radius': byLabelLength((_, radius) => radius + 6),
            'circle-color': worstColour,
            'circle-opacity': 0.16,
          }
        : {
            'circle-radius': byLabelLength((_, radius) => radius + 3.5),
            'circle-color': theme.tones.text,
          },
    },
    {
      id: 'clusters',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        'circle-radius': byLabelLength((_, radius) => radius - 1),
        'circle-color': theme.surface,
        'circle-stroke-color': worstColour,
        'circle-stroke-width': theme.isDark ? 2 : 3.2,
      },
    },
    ...countLayers(theme, 'cluster-count', IS_CLUSTER),
    {
      id: 'cluster-severities',
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        ...ALWAYS_SHOWN,
        'icon-image': ['concat', 'severity-', ['to-string', ['get', 'worst']]],
        'icon-offset': byLabelLength((_, radius) => ['literal', [radius * 0.8, radius * -0.85]]),
      },
    },
    teardropLayer('defect-pins'),
  ];
}

export function assetLayers(theme: Theme): MapLayer[] {
  const colour = mapPalette(theme).asset;
  const size: Expression = ['interpolate', ['linear'], ['zoom'], 16, 0.9, 18, 1.15];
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
      filter: ['!', IS_POINT],
      paint: { 'line-color': colour, 'line-width': 2.5, 'line-dasharray': [2, 1] },
    },
    {
      id: 'asset-icons',
      type: 'symbol',
      filter: ['has', 'icon'],
      layout: { ...ALWAYS_SHOWN, 'icon-image': ['get', 'icon'], 'icon-size': size },
    },
    {
      id: 'asset-results',
      type: 'symbol',
      filter: ['has', 'badge'],
      layout: {
        ...ALWAYS_SHOWN,
        'icon-image': ['get', 'badge'],
        'icon-size': size,
        'icon-offset': [11, -11],
      },
    },
  ];
}

/** An outline, and not in gold, which the Condition view would take for a rating. */
export function selectedRoadLayers(theme: Theme): MapLayer[] {
  return [
    {
      id: 'selected-road',
      type: 'line',
      layout: ROUND_LINES,
      paint: { 'line-color': theme.tones.text, 'line-gap-width': roadWidth(), 'line-width': 2.5 },
    },
  ];
}

/** A ring where the selected thing is, and a selected defect's pin enlarged. */
export function selectedPinLayers(theme: Theme): MapLayer[] {
  return [
    {
      id: 'selected-ring',
      type: 'circle',
      paint: {
        'circle-radius': ['case', ['has', 'icon'], 9, 21],
        'circle-color': theme.gold,
        'circle-opacity': 0.2,
        'circle-stroke-color': theme.tones.action,
        'circle-stroke-width': 2.5,
      },
    },
    teardropLayer('selected-pin', 1.35),
  ];
}

/** For `discAround` polygons, and for the user's own dot. */
export function positionLayers(theme: Theme): MapLayer[] {
  const colour = theme.isDark ? '#5892E8' : '#1F66D1';
  return [
    {
      id: 'position-accuracy',
      type: 'fill',
      filter: ['!', IS_POINT],
      paint: { 'fill-color': colour, 'fill-opacity': 0.16, 'fill-outline-color': colour },
    },
    {
      id: 'position-dot',
      type: 'circle',
      filter: IS_POINT,
      paint: {
        'circle-radius': 7,
        'circle-color': colour,
        'circle-stroke-color': '#FFFFFF',
        'circle-stroke-width': 3,
      },
    },
  ];
}
