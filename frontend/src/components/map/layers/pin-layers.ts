import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import { severityColour, type Theme } from '@/src/theme';
import { mapPalette } from './map-palette';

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

const SEVERE_TEXT: Expression = ['to-string', ['get', 'severe']];
const SEVERE_LENGTH: Expression = ['length', SEVERE_TEXT];
const SEVERE_SIZE = 0.92;
const SEVERE_CHARACTER_WIDTH = 8;

/** The tag sits on a cluster's upper right. `eastOfCentre` places a part of it, for each length of its count. */
function severeOffset(size: number, eastOfCentre: (length: number) => number): Expression {
  return byLabelLength((_, radius) => {
    const at = (length: number): Expression => [
      'literal',
      [(radius * 0.6 + eastOfCentre(length)) / size, (-radius - 1) / size],
    ];
    return ['match', SEVERE_LENGTH, 1, at(1), 2, at(2), 3, at(3), at(4)];
  });
}

/** How many of a cluster's defects are severe, in dark characters on a red tag. */
function severeLayers(): MapLayer[] {
  const characters = [0, 1, 2, 3].map((index): MapLayer => ({
    id: `cluster-severe-${index}`,
    type: 'symbol',
    filter: ['all', IS_CLUSTER, ['>', SEVERE_LENGTH, index]],
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': ['concat', 'daylight-', ['slice', SEVERE_TEXT, index, index + 1]],
      'icon-size': SEVERE_SIZE,
      'icon-offset': severeOffset(
        SEVERE_SIZE,
        (length) => 5.5 + (index - (length - 1) / 2) * SEVERE_CHARACTER_WIDTH,
      ),
    },
  }));
  const tag: MapLayer = {
    id: 'cluster-severe',
    type: 'symbol',
    filter: ['all', IS_CLUSTER, ['>', SEVERE_LENGTH, 0]],
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': ['concat', 'severe-', ['to-string', SEVERE_LENGTH]],
      'icon-offset': severeOffset(1, () => 0),
    },
  };
  return [tag, ...characters];
}

function worseTagLayer(id: string): MapLayer {
  return {
    id,
    type: 'symbol',
    filter: ['has', 'worse'],
    layout: {
      ...ALWAYS_SHOWN,
      'icon-image': ['get', 'worse'],
      'icon-offset': [-17, -39],
    },
  };
}

export function defectLayers(theme: Theme): MapLayer[] {
  // The ring warms with the share that is severe, so that the worst districts stand out.
  const ringColour: Expression = [
    'step',
    ['get', 'severeShare'],
    mapPalette(theme).cluster,
    0.25,
    severityColour(4),
    0.4,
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
            'circle-color': ringColour,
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
        'circle-stroke-color': ringColour,
        'circle-stroke-width': theme.isDark ? 2 : 3.2,
      },
    },
    ...countLayers(theme, 'cluster-count', IS_CLUSTER),
    ...severeLayers(),
    teardropLayer('defect-pins'),
    worseTagLayer('defect-worse-tags'),
  ];
}

/** A ring where the selected thing is, with its pin or icon enlarged. */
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
    worseTagLayer('selected-worse-tag'),
    {
      id: 'selected-asset',
      type: 'symbol',
      filter: ['has', 'assetIcon'],
      layout: { ...ALWAYS_SHOWN, 'icon-image': ['get', 'assetIcon'], 'icon-size': 1.15 },
    },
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
