import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Asset } from 'expo-asset';
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';
import {
  currentFeatures,
  hasText,
  onFeaturesChange,
  type MapLayer,
  type MapSource,
} from '@/src/application/map/map-source';
import { MAP_ICONS } from './map-icons';

const LABEL_FONT = 'Inter Medium';

/** No tiles, glyphs or sprites: the browser build draws only what our own server gives it. */
export function emptyStyle(): StyleSpecification {
  const fontUrl = new URL(Asset.fromModule(Inter_500Medium).uri, location.href).href;
  return { version: 8, 'font-faces': { [LABEL_FONT]: fontUrl }, sources: {}, layers: [] };
}

let decodedIcons: Promise<[string, ImageData, number][]> | undefined;

/** As pixels, which each map then only copies. Given an image, it would make a canvas for every icon. */
export function loadIcons(): Promise<[string, ImageData, number][]> {
  decodedIcons ??= Promise.all(
    Object.entries(MAP_ICONS).map(async ([name, { uri, scale }]) => {
      const image = new Image();
      image.src = uri;
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      context?.drawImage(image, 0, 0);
      return [
        name,
        context?.getImageData(0, 0, width, height) ?? new ImageData(width, height),
        scale,
      ];
    }),
  );
  return decodedIcons;
}

function toSpecification(layer: MapLayer, source: string): LayerSpecification {
  const font = hasText(layer) && { layout: { ...layer.layout, 'text-font': [LABEL_FONT] } };
  return { ...layer, ...font, source } as LayerSpecification;
}

interface Drawn {
  source: MapSource;
  stopFollowing(): void;
}

/** Brings a map in line with a list of sources, touching only what has changed. */
export class SourceSync {
  private readonly drawn = new Map<string, Drawn>();

  constructor(private readonly map: MapLibreMap) {}

  apply(sources: readonly MapSource[]): void {
    for (const [id, { source, stopFollowing }] of this.drawn) {
      const next = sources.find((candidate) => candidate.id === id);
      if (next?.layers !== source.layers)
        for (const layer of source.layers) this.map.removeLayer(layer.id);
      if (next) continue;
      stopFollowing();
      this.map.removeSource(id);
      this.drawn.delete(id);
    }
    let layerAbove: string | undefined;
    for (const source of [...sources].reverse()) {
      const before = this.drawn.get(source.id);
      this.drawn.set(source.id, { source, stopFollowing: this.follow(source, before) });
      // The map's own addLayer would write out the whole style again to check each layer. A test checks them.
      if (before?.source.layers !== source.layers)
        for (const layer of source.layers)
          this.map.style.addLayer(toSpecification(layer, source.id), layerAbove, {
            validate: false,
          });
      layerAbove = source.layers[0]?.id ?? layerAbove;
    }
  }

  stop(): void {
    for (const { stopFollowing } of this.drawn.values()) stopFollowing();
  }

  private follow(source: MapSource, before: Drawn | undefined): () => void {
    if (before?.source.features === source.features) return before.stopFollowing;
    const redraw = (): void =>
      void this.map.getSource<GeoJSONSource>(source.id)?.setData(currentFeatures(source));
    before?.stopFollowing();
    if (before) redraw();
    else this.map.addSource(source.id, { type: 'geojson', data: currentFeatures(source) });
    return onFeaturesChange(source, redraw);
  }
}
