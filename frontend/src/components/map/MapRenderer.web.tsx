import { toPosition, type Camera, type LatLng } from '@road-inspect/domain';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { logged } from '@/src/application/log';
import type { MapSource } from '@/src/application/map/map-source';
import type { OpenMap } from './maplibre-map.web';
import { MapUnavailable } from './MapUnavailable';
import type { RendererProps } from './renderer';

// A quarter of all the code, and not needed to sign in.
const loadMapLibre = (): Promise<typeof import('./maplibre-map.web')> =>
  import('./maplibre-map.web');

export function warmUpRenderer(camera: Camera, sample: MapSource[]): void {
  loadMapLibre().then(
    ({ prepareSpareMap }) => prepareSpareMap(camera, sample),
    logged('load the map'),
  );
}

const LONG_PRESS_MS = 550;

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

export function MapRenderer(props: RendererProps): ReactElement {
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const opened = useRef<OpenMap>(null);
  const latest = useRef(props);
  const firstCamera = useRef(props.initialCamera);
  const [fault, setFault] = useState<'noWebGl' | 'notLoaded' | null>(null);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let isWanted = true;
    function open({ openMap }: Awaited<ReturnType<typeof loadMapLibre>>): void {
      if (!isWanted || !container.current) return;
      opened.current = openMap(container.current, firstCamera.current, latest.current.gestures);
      if (!opened.current) return setFault('noWebGl');
      const { map, sources } = opened.current;
      map.on('move', ({ originalEvent }) => {
        const { lat, lng } = map.getCenter().wrap();
        latest.current.onCameraChange(
          { lat, lng, zoom: map.getZoom() },
          originalEvent !== undefined,
        );
      });
      listenForPresses(map, latest);
      map.getCanvas().setAttribute('aria-label', latest.current.label);
      sources.apply(latest.current.sources);
      // Browser tests ask the map itself what it has drawn.
      Object.assign(container.current, { map });
    }
    loadMapLibre().then(open, () => setFault('notLoaded'));
    return () => {
      const map = opened.current?.map;
      isWanted = false;
      opened.current = null;
      map?.remove();
    };
  }, []);

  useEffect(() => opened.current?.sources.apply(props.sources), [props.sources]);
  useEffect(
    () => opened.current?.map.getCanvas().setAttribute('aria-label', props.label),
    [props.label],
  );

  useImperativeHandle(
    props.ref,
    () => ({
      moveTo(camera, duration) {
        firstCamera.current = camera;
        if (!opened.current) return latest.current.onCameraChange(camera, false);
        opened.current.map.easeTo({ center: toPosition(camera), zoom: camera.zoom, duration });
      },
    }),
    [],
  );

  if (fault) return <MapUnavailable message={t(`map.unavailable.${fault}`)} />;
  return (
    <div ref={container} data-testid="map-renderer" style={{ position: 'absolute', inset: 0 }} />
  );
}
