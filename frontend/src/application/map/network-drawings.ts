import {
  admits,
  decodeTilePath,
  KNOWN_ASSET_TYPES,
  ROAD_CLASSES,
  type Asset,
  type AssetTile,
  type KnownAssetType,
  type Position,
  type RoadTile,
} from '@road-inspect/domain';
import type { Feature } from 'geojson';
import { memoize } from '../memoize';
import { joinLines } from './join-lines';
import { pointFeature } from './map-source';
import type { Drawing } from './tile-feed';

/** Street zoom: from here the assets show. */
export const ASSETS_FROM_ZOOM = 16;
const ROAD_NAMES_FROM_ZOOM = 11;

/** Local roads are drawn to recede behind the others, which would leave a network of nothing else faint. */
const UNCLASSIFIED_RANK = ROAD_CLASSES.indexOf('secondary');

const roadFeatures = memoize((content: RoadTile) =>
  content.roads.map(({ id, streetId, name, roadClass, condition, surveyAge, path }): Feature => ({
    type: 'Feature',
    geometry: {
      type: 'MultiLineString',
      coordinates: decodeTilePath(path, content.scale),
    },
    properties: {
      kind: 'road',
      id,
      streetId,
      name,
      rank: content.isUnclassified ? UNCLASSIFIED_RANK : ROAD_CLASSES.indexOf(roadClass),
      condition,
      surveyAge,
    },
  })),
);

export const ROAD_DRAWING: Drawing<RoadTile> = {
  refetchEveryMs: 15_000,
  isBackdrop: true,
  levelAt: () => 0,
  draw: (tiles) => [...new Set(tiles.map(({ held }) => held.content))].flatMap(roadFeatures),
};

/** One for each name in a tile, however many roads bear it. */
const nameFeatures = memoize((content: RoadTile): Feature[] => {
  const byName = new Map<string, { rank: number; lines: Position[][] }>();
  for (const { geometry, properties } of roadFeatures(content)) {
    const { name, rank } = properties as { name: string; rank: number };
    if (!name || geometry.type !== 'MultiLineString') continue;
    const named = byName.get(name) ?? { rank, lines: [] };
    named.rank = Math.min(named.rank, rank);
    named.lines.push(...(geometry.coordinates as Position[][]));
    byName.set(name, named);
  }
  return [...byName].map(([name, { rank, lines }]) => ({
    type: 'Feature',
    geometry: { type: 'MultiLineString', coordinates: joinLines(lines) },
    properties: { name, rank },
  }));
});

/** A source of their own, since a renderer draws nothing of a source until it has the font for its text. */
export const ROAD_NAME_DRAWING: Drawing<RoadTile> = {
  ...ROAD_DRAWING,
  levelAt: (zoom) => (zoom >= ROAD_NAMES_FROM_ZOOM ? 0 : null),
  draw: (tiles) => [...new Set(tiles.map(({ held }) => held.content))].flatMap(nameFeatures),
};

/** "Street lamp" and "street-lamp" are the known type `street_lamp`. */
export function knownAssetType(type: string): KnownAssetType | undefined {
  const plain = type
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return KNOWN_ASSET_TYPES.find((known) => known === plain);
}

export function assetIconName(type: string): `asset-${KnownAssetType | 'other'}` {
  return `asset-${knownAssetType(type) ?? 'other'}`;
}

const assetsOfFeatures = new WeakMap<Feature, Asset>();

export function assetOf(feature: Feature): Asset | undefined {
  return assetsOfFeatures.get(feature);
}

/** An icon for every asset, and its outline too if it is more than a point. */
function assetFeatures(asset: Asset, isDue: boolean): Feature[] {
  const { id, type, geometry, lastResult } = asset;
  const properties = { kind: 'asset', id };
  // A fault matters more than a date.
  const badge =
    isDue && (lastResult ?? 'pass') === 'pass' ? 'due' : lastResult && `result-${lastResult}`;
  const pin = pointFeature(asset, {
    ...properties,
    icon: assetIconName(type),
    ...(badge && { badge }),
  });
  const features: Feature[] =
    geometry.type === 'Point' ? [pin] : [{ type: 'Feature', geometry, properties }, pin];
  for (const feature of features) assetsOfFeatures.set(feature, asset);
  return features;
}

/** With no types, it draws every asset. */
export function assetDrawing(
  types: readonly string[],
  isDue: (asset: Asset) => boolean,
): Drawing<AssetTile> {
  return {
    refetchEveryMs: 3000,
    levelAt: (zoom) => (zoom >= ASSETS_FROM_ZOOM ? 0 : null),
    draw(tiles) {
      const assets = new Map(
        tiles.flatMap(({ held }) => held.content.assets).map((asset) => [asset.id, asset]),
      );
      return [...assets.values()]
        .filter(({ type }) => admits(types, type))
        .flatMap((asset) => assetFeatures(asset, isDue(asset)));
    },
  };
}
