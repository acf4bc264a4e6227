import type { Camera, LatLng, ViewSize } from '@road-inspect/domain';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Point } from 'geojson';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { StoreApi } from 'zustand/vanilla';

/** A layer of the style specification that Mapbox and MapLibre share. The renderer adds the source and the font. */
export type MapLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export interface MapSource {
  id: string;
  /** A store's changes reach the renderer without rendering the screen again. */
  features: FeatureCollection | StoreApi<FeatureCollection>;
  layers: MapLayer[];
  isPressable?: boolean;
  /** Drawn under the roads' names, and so gives way to them. */
  isUnderNames?: boolean;
  /** Holds only points, of which few change at a time. */
  hasLivePoints?: boolean;
  /** Holds points from all over, where other sources hold only the tiles in view. */
  reachesBeyondView?: boolean;
}

export interface MapView {
  camera: Camera;
  size: ViewSize;
}

export interface MapPress {
  point: LatLng;
  /** What is under the thumb: pins before lines, and the nearest first. */
  features: Feature[];
}

export function collectionOf(features: Feature<Geometry>[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const NO_FEATURES = collectionOf([]);

export function pointFeature(
  { lat, lng }: LatLng,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

export function currentFeatures({ features }: Pick<MapSource, 'features'>): FeatureCollection {
  return 'getState' in features ? features.getState() : features;
}

export function onFeaturesChange(
  { features }: Pick<MapSource, 'features'>,
  listener: () => void,
): () => void {
  return 'subscribe' in features ? features.subscribe(listener) : () => undefined;
}

export function hasText(layer: MapLayer): boolean {
  return layer.type === 'symbol' && layer.layout?.['text-field'] !== undefined;
}
