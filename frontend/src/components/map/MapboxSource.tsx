import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Bounds } from '@road-inspect/domain';
import {
  memo,
  useCallback,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
} from 'react';
import { pointCropper } from '@/src/application/map/drawn-area';
import {
  currentFeatures,
  hasText,
  NO_FEATURES,
  onFeaturesChange,
  type MapLayer,
  type MapSource,
} from '@/src/application/map/map-source';

const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

interface LayerProps {
  id: string;
  sourceID: string;
  minZoomLevel?: number;
  maxZoomLevel?: number;
  filter?: unknown;
  style: Record<string, unknown>;
}

// Mapbox types each property on its own; ours were checked against the style specification already.
const LAYER_COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
} as unknown as Record<MapLayer['type'], ComponentType<LayerProps>>;

function styleOf(layer: MapLayer): Record<string, unknown> {
  const properties = {
    ...layer.layout,
    ...layer.paint,
    ...(hasText(layer) && { 'text-font': LABEL_FONT }),
  };
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

const MapboxLayer = memo(function MapboxLayer({
  layer,
  sourceID,
}: {
  layer: MapLayer;
  sourceID: string;
}) {
  const Layer = LAYER_COMPONENTS[layer.type];
  return (
    <Layer
      id={layer.id}
      sourceID={sourceID}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      filter={layer.filter}
      style={styleOf(layer)}
    />
  );
});

export const MapboxSource = memo(function MapboxSource({
  id,
  features,
  layers,
  cropTo,
  hidesText,
}: MapSource & {
  /** Mapbox takes a whole source as one string on every change, so a large one is sent only in part. */
  cropTo: Bounds | undefined;
  hidesText: boolean;
}): ReactElement {
  const [crop] = useState(pointCropper);
  const shape = useSyncExternalStore(
    useCallback((listener: () => void) => onFeaturesChange({ features }, listener), [features]),
    () => (cropTo ? crop(currentFeatures({ features }), cropTo) : currentFeatures({ features })),
  );
  // A source waits for its glyphs before it draws anything, and they need a network. So text has its own.
  const parts = [
    { sourceID: id, sent: shape, own: layers.filter((layer) => !hasText(layer)) },
    { sourceID: `${id}-text`, sent: hidesText ? NO_FEATURES : shape, own: layers.filter(hasText) },
  ].filter(({ own }) => own.length > 0);
  if (layers[0] && hasText(layers[0])) parts.reverse();
  return (
    <>
      {parts.map(({ sourceID, sent, own }) => (
        <ShapeSource key={sourceID} id={sourceID} shape={sent}>
          {own.map((layer) => (
            <MapboxLayer key={layer.id} layer={layer} sourceID={sourceID} />
          ))}
        </ShapeSource>
      ))}
    </>
  );
});
