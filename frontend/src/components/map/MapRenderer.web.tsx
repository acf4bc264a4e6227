import 'maplibre-gl/dist/maplibre-gl.css';
import { toPosition, type Camera, type LatLng } from '@road-inspect/domain';
import {
  Map as MapLibreMap,
  prewarm,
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

function moveMap(map: MapLibreMap, camera: Camera, duration: number): void {
  map.easeTo({ center: toPosition(camera), zoom: camera.zoom, duration });
}

export function MapRenderer(props: RendererProps): ReactElement {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibreMap>(null);
  const latest = useRef(props);
  const earlyMove = useRef<Camera>(null);
  const [isDue, setDue] = useState(false);
  const [sync, setSync] = useState<SourceSync | 'unsupported' | null>(null);

  useEffect(() => {
    latest.current = props;
  });

  // Starting WebGL holds up the page, so the screen's first requests get a turn to leave before it.
  useEffect(() => {
    const timer = setTimeout(() => setDue(true));
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isDue || !container.current) return;
    let created: MapLibreMap;
    try {
      created = createMap(container.current, latest);
    } catch {
      return setSync('unsupported');
    }
    const sources = new SourceSync(created);
    map.current = created;
    if (earlyMove.current) moveMap(created, earlyMove.current, 0);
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
  }, [isDue]);

  useEffect(() => {
    if (sync instanceof SourceSync) sync.apply(props.sources);
  }, [sync, props.sources]);

  useImperativeHandle(
    props.ref,
    () => ({
      moveTo(camera, duration) {
        if (map.current) moveMap(map.current, camera, duration);
        else earlyMove.current = camera;
      },
    }),
    [],
  );

  if (sync === 'unsupported') return <MapUnavailable message={t('map.unavailable.noWebGl')} />;
  return (
    <div ref={container} data-testid="map-renderer" style={{ position: 'absolute', inset: 0 }} />
  );
}
