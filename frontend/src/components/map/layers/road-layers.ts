import type { RoadCondition } from '@road-inspect/domain';
import type { ExpressionSpecification as Expression } from 'maplibre-gl';
import type { MapLayer } from '@/src/application/map/map-source';
import type { Theme } from '@/src/theme';
import { mapPalette, type ByRoadClass } from './map-palette';

const WIDTHS: [zoom: number, ByRoadClass<number>][] = [
  [8, [1.4, 1.1, 0.8, 0.6, 0.4, 0.3]],
  [12, [2.6, 2, 1.4, 1, 0.6, 0.4]],
  [14, [5.5, 4.5, 3.6, 2.8, 1.7, 0.9]],
  [16, [17, 15, 13, 11, 8.5, 4.5]],
  [20, [170, 150, 130, 110, 90, 48]],
];

/** A worse road is also drawn wider, so that colour is not the only sign. */
export const CONDITION_WIDENING: Record<RoadCondition, number> = {
  good: 0,
  fair: 0.5,
  poor: 1,
  bad: 1.7,
  unknown: 0,
};

function byClass<Value extends string | number>([
  a,
  b,
  c,
  d,
  e,
  f,
]: ByRoadClass<Value>): Expression {
  return ['match', ['get', 'rank'], 0, a, 1, b, 2, c, 3, d, 4, e, f];
}

function byCondition<Value extends string | number>(
  values: Record<RoadCondition, Value>,
  otherwise: Expression | Value,
): Expression {
  return [
    'match',
    ['get', 'condition'],
    'good',
    values.good,
    'fair',
    values.fair,
    'poor',
    values.poor,
    'bad',
    values.bad,
    'unknown',
    values.unknown,
    otherwise,
  ];
}

/** A road's width at every zoom, with `extra` points added. */
export function roadWidth(extra: Expression | number = 0): Expression {
  const stops = WIDTHS.flatMap(([zoom, widths]): [number, Expression] => [
    zoom,
    ['max', 0, ['+', byClass(widths), extra]],
  ]);
  return ['interpolate', ['exponential', 1.6], ['zoom'], ...stops];
}

const fadeIn = (from: number, to: number, opacity = 1): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  from,
  0,
  to,
  opacity,
];

export const ROUND_LINES = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** How a view paints the roads, in place of the colours of their classes. */
export interface RoadPaint {
  colour: Expression;
  /** Points added to each road's width. */
  widening: Expression | number;
}

export function conditionPaint(theme: Theme): RoadPaint {
  const { condition, roadLines } = mapPalette(theme);
  return {
    colour: byCondition(condition, byClass(roadLines)),
    widening: byCondition(CONDITION_WIDENING, 0),
  };
}

export function roadLayers(theme: Theme, paint?: RoadPaint): MapLayer[] {
  const palette = mapPalette(theme);
  const layout = { ...ROUND_LINES, 'line-sort-key': ['-', 0, ['get', 'rank']] as Expression };
  return [
    {
      id: 'road-districts',
      type: 'line',
      maxzoom: 14,
      layout: ROUND_LINES,
      paint: {
        'line-color': palette.district,
        'line-width': ['interpolate', ['exponential', 1.8], ['zoom'], 10, 5, 14, 44],
        'line-blur': ['interpolate', ['exponential', 1.8], ['zoom'], 10, 2, 14, 14],
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 12.8, 1, 14, 0],
      },
    },
    {
      id: 'road-lines',
      type: 'line',
      layout,
      paint: {
        'line-color': paint?.colour ?? byClass(palette.roadLines),
        'line-width': roadWidth(paint?.widening),
      },
    },
    {
      id: 'road-fills',
      type: 'line',
      minzoom: 14.2,
      layout,
      paint: {
        'line-color': byClass(palette.roadFills),
        'line-width': roadWidth(-2),
        'line-opacity': fadeIn(14.2, 15.2, paint ? 0 : 1),
      },
    },
  ];
}

export function roadNameLayers(theme: Theme): MapLayer[] {
  const palette = mapPalette(theme);
  return [
    {
      id: 'road-names',
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'symbol-sort-key': ['get', 'rank'],
        'symbol-spacing': 170,
        'text-field': ['get', 'name'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 15, 12, 18, 14],
        'text-max-angle': 32,
        'text-padding': 6,
      },
      paint: {
        'text-color': palette.label,
        'text-halo-color': palette.labelHalo,
        'text-halo-width': 1.4,
      },
    },
  ];
}

/** One street lifted out of the network, in the colours of its sections or in one, with a halo on a chosen stretch. */
export function streetLayers(theme: Theme, isRated: boolean): MapLayer[] {
  const { condition, selection } = mapPalette(theme);
  return [
    {
      id: 'street-stretch',
      type: 'line',
      filter: ['==', ['get', 'isChosen'], true],
      layout: ROUND_LINES,
      paint: { 'line-color': selection, 'line-opacity': 0.55, 'line-width': roadWidth(24) },
    },
    {
      id: 'street-edge',
      type: 'line',
      layout: ROUND_LINES,
      paint: { 'line-color': theme.tones.text, 'line-width': roadWidth(5.5) },
    },
    {
      id: 'street-sections',
      type: 'line',
      layout: ROUND_LINES,
      paint: {
        'line-color': isRated ? byCondition(condition, condition.unknown) : selection,
        'line-width': roadWidth(2.5),
      },
    },
  ];
}
