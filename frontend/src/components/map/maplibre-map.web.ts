import 'maplibre-gl/dist/maplibre-gl.css';
import { toPosition, type Camera } from '@road-inspect/domain';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { logError } from '@/src/application/log';
import type { MapSource } from '@/src/application/map/map-source';
import { SourceSync } from './maplibre-sources.web';
import { emptyStyle, loadIcons } from './maplibre-style.web';
import { ZOOM_RANGE, type RendererProps } from './renderer';

export { MAP_ICONS } from './map-icons';

// The worker cannot be bundled, so the build copies it beside the page.
setWorkerUrl('/maplibre-gl-worker.mjs');

export interface OpenMap {
  map: MapLibreMap;
  sources: SourceSync;
}

/** Null without WebGL. The map has an element of its own, so that it can move to another parent. */
function createMap(
  parent: HTMLElement,
  camera: Camera,
  gestures: RendererProps['gestures'],
): OpenMap | null {
  const container = parent.appendChild(document.createElement('div'));
  container.style.cssText = 'position: absolute; inset: 0';
  let map: MapLibreMap;
  try {
    map = new MapLibreMap({
      container,
      style: emptyStyle(),
      center: toPosition(camera),
      zoom: camera.zoom,
      minZoom: ZOOM_RANGE.min,
      maxZoom: ZOOM_RANGE.max,
      maxPitch: 0,
      interactive: gestures !== 'none',
      scrollZoom: gestures === 'full',
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      fadeDuration: 0,
    });
  } catch (error) {
    logError('start WebGL', error);
    container.remove();
    return null;
  }
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const sources = new SourceSync(map);
  let isRemoved = false;
  map.on('remove', () => {
    isRemoved = true;
    sources.stop();
    container.remove();
  });
  void Promise.all([loadIcons(), map.once('style.load')]).then(([icons]) => {
    if (isRemoved) return;
    for (const [name, image, pixelRatio] of icons) map.addImage(name, image, { pixelRatio });
    sources.resume();
  });
  return { map, sources };
}

let spare: OpenMap | null = null;

/** Starts WebGL and compiles the sample's shaders out of sight, for the next full-size map to take over. */
export function prepareSpareMap(camera: Camera, sample: MapSource[]): void {
  spare ??= createMap(document.body, camera, 'full');
  if (!spare) return;
  Object.assign(spare.map.getContainer(), { inert: true }).style.zIndex = '-1';
  spare.sources.apply(sample);
}

export function openMap(
  parent: HTMLElement,
  camera: Camera,
  gestures: RendererProps['gestures'],
): OpenMap | null {
  if (!spare || gestures !== 'full') return createMap(parent, camera, gestures);
  const taken = spare;
  spare = null;
  taken.sources.apply([]);
  Object.assign(parent.appendChild(taken.map.getContainer()), { inert: false }).style.zIndex = '';
  taken.map.jumpTo({ center: toPosition(camera), zoom: camera.zoom });
  return taken;
}
