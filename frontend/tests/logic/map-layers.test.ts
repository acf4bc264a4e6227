import { validate as validateForMapbox } from '@mapbox/mapbox-gl-style-spec';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import {
  DEFECT_STATUSES,
  INSPECTION_RESULTS,
  KNOWN_ASSET_TYPES,
  SEVERITIES,
} from '@road-inspect/domain';
import { expect, it, vi } from 'vitest';
import { countLabel } from '@/src/application/map/defect-drawing';
import { assetIconName } from '@/src/application/map/network-drawings';
import { trailLayers, vehicleLayers } from '@/src/components/fleet/fleet-layers';
import { assetLayers } from '@/src/components/map/layers/asset-layers';
import {
  conditionPaint,
  roadLayers,
  roadNameLayers,
  streetLayers,
} from '@/src/components/map/layers/road-layers';
import { MAP_ICONS } from '@/src/components/map/map-icons';
import { orderLayers, runLayers } from '@/src/components/work-orders/map/order-layers';
import { coveragePaint } from '@/src/components/coverage/coverage-paint';
import { THEMES } from '@/src/theme/themes';
import * as pins from '@/src/components/map/layers/pin-layers';

vi.mock('@/src/theme', () => import('@/src/theme/themes'));

it.each(Object.entries(THEMES))(
  'the layers are valid for MapLibre and for Mapbox in the %s theme',
  (_name, theme) => {
    for (const paint of [undefined, conditionPaint(theme), coveragePaint(theme)]) {
      const layers = [
        ...roadLayers(theme, paint),
        ...roadNameLayers(theme),
        ...streetLayers(theme, paint !== undefined),
        ...[assetLayers, pins.defectLayers, pins.selectedPinLayers, pins.positionLayers].flatMap(
          (build) => build(theme),
        ),
        ...vehicleLayers(theme),
        ...vehicleLayers(theme, { prefix: 'crowd', isCrowded: true }),
        ...trailLayers(theme, 'trail'),
        ...orderLayers(theme),
        ...runLayers(theme),
      ].map((layer) => ({ ...layer, source: 'any' }));
      const sources = { any: { type: 'geojson', data: 'any.json' } };
      expect(validateStyleMin({ version: 8, sources, layers } as never)).toEqual([]);
      const glyphs = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';
      expect(validateForMapbox({ version: 8, glyphs, sources, layers } as never)).toEqual([]);
    }
  },
);

it('roads, pins, clusters and assets need no font, and every image that they name is bundled', () => {
  expect(
    JSON.stringify([
      roadLayers(THEMES.dark, conditionPaint(THEMES.dark)),
      pins.defectLayers(THEMES.dark),
      assetLayers(THEMES.dark),
    ]),
  ).not.toContain('text-field');
  const labels = [7, 9999, 10_000, 999_999, 1_234_567_890].map(countLabel);
  expect(labels.slice(0, 4)).toEqual(['7', '9999', '10k', '999k']);

  const named = [
    ...SEVERITIES.flatMap((severity) =>
      [...DEFECT_STATUSES, 'ordered', 'waiting'].map((look) => `${look}-${severity}`),
    ),
    ...[...KNOWN_ASSET_TYPES, 'Street lamp', 'weighbridge'].map(assetIconName),
    ...['mine', 'colleague', 'unassigned'].flatMap((whose) => [
      `order-${whose}`,
      `order-${whose}-urgent`,
    ]),
    ...INSPECTION_RESULTS.map((result) => `result-${result}`),
    ...KNOWN_ASSET_TYPES.map((type) => `asset-${type}-due`),
    ...INSPECTION_RESULTS.flatMap((result) =>
      KNOWN_ASSET_TYPES.map((type) => `asset-${type}-result-${result}`),
    ),
    ...[1, 2, 3, 4].map((length) => `severe-${length}`),
    ...Object.keys(THEMES).flatMap((theme) =>
      [...labels.join(''), ...'0123456789'].map((character) => `${theme}-${character}`),
    ),
  ];
  expect(named.filter((name) => !(name in MAP_ICONS))).toEqual([]);
});
