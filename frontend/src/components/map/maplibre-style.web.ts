import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Asset } from 'expo-asset';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { hasText, type MapLayer } from '@/src/application/map/map-source';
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
      // An Image would send each one through the page's resource loader.
      const png = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (byte) =>
        byte.charCodeAt(0),
      );
      const image = await createImageBitmap(new Blob([png]));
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

export function toSpecification(layer: MapLayer, source: string): LayerSpecification {
  const font = hasText(layer) && { layout: { ...layer.layout, 'text-font': [LABEL_FONT] } };
  return { ...layer, ...font, source } as LayerSpecification;
}
