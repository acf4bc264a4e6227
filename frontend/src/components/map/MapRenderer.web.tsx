import { toPosition, type LatLng } from '@road-inspect/domain';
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
import { openMap, type OpenMap } from './maplibre-map.web';
import { MapUnavailable } from './MapUnavailable';
import type { RendererProps } from './renderer';

export { prepareSpareMap as warmUpRenderer } from './maplibre-map.web';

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
  const [isUnsupported, setUnsupported] = useState(false);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    if (!container.current) return;
    opened.current = openMap(
      container.current,
      latest.current.initialCamera,
      latest.current.gestures,
    );
    if (!opened.current) return setUnsupported(true);
    const { map } = opened.current;
    map.on('move', ({ originalEvent }) => {
      const { lat, lng } = map.getCenter().wrap();
      latest.current.onCameraChange({ lat, lng, zoom: map.getZoom() }, originalEvent !== undefined);
    });
    listenForPresses(map, latest);
    // Browser tests ask the map itself what it has drawn.
    Object.assign(container.current, { map });
    return () => {
      opened.current = null;
      map.remove();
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
      moveTo: (camera, duration) =>
        opened.current?.map.easeTo({ center: toPosition(camera), zoom: camera.zoom, duration }),
    }),
    [],
  );

  if (isUnsupported) return <MapUnavailable message={t('map.unavailable.noWebGl')} />;
  return (
    <div ref={container} data-testid="map-renderer" style={{ position: 'absolute', inset: 0 }} />
  );
}
