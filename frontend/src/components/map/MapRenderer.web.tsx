import 'maplibre-gl/dist/maplibre-gl.css';
import { toPosition, type LatLng } from '@road-inspect/domain';
import {
  Map as MapLibreMap,
  prewarm,
  setWorkerCount,
  setWorkerUrl,
  type MapMouseEvent,
  type MapTouchEvent,
} from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { emptyStyle, loadIcons, SourceSync } from './maplibre-style.web';
import { MapUnavailable } from './MapUnavailable';
import { ZOOM_RANGE, type RendererProps } from './renderer';

const LONG_PRESS_MS = 550;

// The worker cannot be bundled, so the build copies it beside the page.
setWorkerUrl('/maplibre-gl-worker.mjs');
// One source is then laid out while another is, so that the pins do not wait for the roads.
setWorkerCount(2);

/** Does what it can of the first map's work before that map is wanted. */
export function warmUpRenderer(): void {
  prewarm();
  void loadIcons();
}

const pointOf = ({ lngLat }: MapMouseEvent | MapTouchEvent): LatLng => ({
  lat: lngLat.lat,
  lng: lngLat.wrap().lng,
});

/** MapLibre has no long press. A right click counts as one. */
function listenForPresses(map: MapLibreMap, props: RefObject<RendererProps>): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLong = false;
  const cancel = (): void => clearTimeout(timer);
  const pressLong = (event: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    if (!wasLong) props.current.onLongPress(pointOf(event));
    wasLong = true;
  };
  const start = (event: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    wasLong = false;
    if (!('points' in event) || event.points.length === 1)
      timer = setTimeout(() => pressLong(event), LONG_PRESS_MS);
  };
  map.on('mousedown', start);
  map.on('touchstart', start);
  for (const type of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'movestart',
    'remove',
  ] as const)
    map.on(type, cancel);
  map.on('contextmenu', pressLong);
  map.on('click', (event) => {
    if (!wasLong) props.current.onPress(pointOf(event));
  });
}

function createMap(container: HTMLElement, props: RefObject<RendererProps>): MapLibreMap {
  const { initialCamera, gestures, label } = props.current;
  const map = new MapLibreMap({
    container,
    style: emptyStyle(),
    center: toPosition(initialCamera),
    zoom: initialCamera.zoom,
    minZoom: ZOOM_RANGE.min,
    maxZoom: ZOOM_RANGE.max,
    maxPitch: 0,
    interactive: gestures !== 'none',
    scrollZoom: gestures === 'full',
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
    fadeDuration: 0,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('move', ({ originalEvent }) => {
    const { lat, lng } = map.getCenter().wrap();
    props.current.onCameraChange({ lat, lng, zoom: map.getZoom() }, originalEvent !== undefined);
  });
  listenForPresses(map, props);
  return map;
}

export function MapRenderer(props: RendererProps): ReactElement {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibreMap>(null);
  const latest = useRef(props);
  const [sync, setSync] = useState<SourceSync | 'unsupported' | null>(null);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (!container.current) return;
    let created: MapLibreMap;
    try {
      created = createMap(container.current, latest);
    } catch {
      return setSync('unsupported');
    }
    const sources = new SourceSync(created);
    map.current = created;
    // Browser tests ask the map itself what it has drawn.
    Object.assign(container.current, { map: created });
    void Promise.all([loadIcons(), created.once('style.load')]).then(([icons]) => {
      if (map.current !== created) return;
      for (const [name, image, pixelRatio] of icons) created.addImage(name, image, { pixelRatio });
      setSync(sources);
    });
    return () => {
      map.current = null;
      sources.stop();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (sync instanceof SourceSync) sync.apply(props.sources);
  }, [sync, props.sources]);

  useImperativeHandle(
    props.ref,
    () => ({
      moveTo: (camera, duration) =>
        void map.current?.easeTo({ center: toPosition(camera), zoom: camera.zoom, duration }),
    }),
    [],
  );

  if (sync === 'unsupported') return <MapUnavailable message={t('map.unavailable.noWebGl')} />;
  return (
    <div ref={container} data-testid="map-renderer" style={{ position: 'absolute', inset: 0 }} />
  );
}
