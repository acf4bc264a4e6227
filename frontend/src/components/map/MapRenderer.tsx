import Mapbox, { Camera as MapboxCamera, Images, MapView } from '@rnmapbox/maps';
import { toLatLng, toPosition, type Camera, type Position } from '@road-inspect/domain';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { drawnAreaOf, type DrawnArea } from '@/src/application/map/drawn-area';
import { hasText } from '@/src/application/map/map-source';
import { mapboxToken } from '@/src/services/mapbox-token';
import { MAP_ICONS } from './map-icons';
import { MapboxSource } from './MapboxSource';
import { MapUnavailable } from './MapUnavailable';
import { ZOOM_RANGE, type RendererProps } from './renderer';
import { useMapboxStyle } from './use-mapbox-style';

const MARGIN = 8;
const LOGO_WIDTH = 88;

let setUp: Promise<unknown> | undefined;

function setUpMapbox(token: string): Promise<unknown> {
  setUp ??= Promise.resolve(Mapbox.setAccessToken(token)).then(() =>
    Mapbox.setTelemetryEnabled(false),
  );
  return setUp;
}

/** Mapbox starts off the JavaScript thread, so it needs no sample to draw. */
export function warmUpRenderer(_camera: Camera, _sample: RendererProps['sources']): void {
  const token = mapboxToken();
  if (token) void setUpMapbox(token);
}

/** Mapbox must have its token before the first map is made, or the app crashes. */
function useMapboxReady(token: string): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (token) void setUpMapbox(token).then(() => setReady(true));
  }, [token]);
  return isReady;
}

interface CameraLink {
  native: ComponentRef<typeof MapboxCamera> | null;
  /** The native camera may drop a move until a style has loaded, so till then the last one waits here. */
  waiting: Camera | null;
}

const stopAt = (camera: Camera): { centerCoordinate: Position; zoomLevel: number } => ({
  centerCoordinate: toPosition(camera),
  zoomLevel: camera.zoom,
});

function move({ native }: CameraLink, camera: Camera, animationDuration: number): void {
  native?.setCamera({
    ...stopAt(camera),
    animationDuration,
    animationMode: animationDuration > 0 ? 'easeTo' : 'none',
  });
}

/** iOS measures these from the safe area, and Android from the map's own edges. */
function useOrnamentMargins({
  gestures,
  bottomInset,
}: Pick<RendererProps, 'gestures' | 'bottomInset'>): { left: number; bottom: number } {
  const insets = useSafeAreaInsets();
  // Only a map that fills the window reaches under the system's bars.
  const under = gestures === 'full' ? insets : { left: 0, bottom: 0 };
  const clear = Math.max(bottomInset, under.bottom);
  return Platform.OS === 'ios'
    ? { left: MARGIN, bottom: MARGIN + clear - under.bottom }
    : { left: MARGIN + under.left, bottom: MARGIN + clear };
}

function MapboxMap({
  link,
  area,
  ...props
}: Omit<RendererProps, 'ref'> & { link: RefObject<CameraLink>; area: DrawnArea }): ReactElement {
  const { gestures } = props;
  const { left, bottom } = useOrnamentMargins(props);
  const style = useMapboxStyle();
  const [start] = useState(() => stopAt(link.current.waiting ?? props.initialCamera));

  function styleLoaded(): void {
    const { waiting } = link.current;
    link.current.waiting = null;
    if (waiting) move(link.current, waiting, 0);
    style.settle(true);
  }

  return (
    <MapView
      testID="map-renderer"
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      {...style.props}
      projection="mercator"
      scrollEnabled={gestures !== 'none'}
      zoomEnabled={gestures !== 'none'}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      attributionEnabled
      // On Android a surface ignores rounded corners, and a scrolling page takes the map's drags.
      surfaceView={gestures === 'full'}
      requestDisallowInterceptTouchEvent={gestures === 'embedded'}
      logoPosition={{ left, bottom }}
      attributionPosition={{ left: left + LOGO_WIDTH, bottom }}
      onDidFinishLoadingStyle={styleLoaded}
      onMapLoadingError={() => style.settle(false)}
      onCameraChanged={({ properties: { center, zoom }, gestures: { isGestureActive } }) => {
        if (isGestureActive) link.current.waiting = null;
        if (!link.current.waiting)
          props.onCameraChange({ ...toLatLng(center as Position), zoom }, isGestureActive);
      }}
      onPress={({ geometry }) => props.onPress(toLatLng(geometry.coordinates as Position))}
      onLongPress={({ geometry }) => props.onLongPress(toLatLng(geometry.coordinates as Position))}
    >
      <MapboxCamera
        ref={(native) => void (link.current.native = native)}
        defaultSettings={start}
        minZoomLevel={ZOOM_RANGE.min}
        maxZoomLevel={ZOOM_RANGE.max}
      />
      <Images images={MAP_ICONS} />
      {props.sources.map((source) => (
        <MapboxSource
          key={source.id}
          {...source}
          cropTo={source.reachesBeyondView ? area.bounds : undefined}
          hidesText={source.layers
            .filter(hasText)
            .every(({ minzoom = 0 }) => minzoom >= area.wholeZoom + 1)}
        />
      ))}
    </MapView>
  );
}

export function MapRenderer({ ref, ...props }: RendererProps): ReactElement | null {
  const { t } = useTranslation();
  const token = mapboxToken();
  const isReady = useMapboxReady(token);
  const link = useRef<CameraLink>({ native: null, waiting: props.initialCamera });
  const size = useWindowDimensions();
  const [area, setArea] = useState(() => drawnAreaOf({ camera: props.initialCamera, size }));

  function cameraChanged(camera: Camera, isByUser: boolean): void {
    const next = drawnAreaOf({ camera, size }, area);
    if (next !== area) setArea(next);
    props.onCameraChange(camera, isByUser);
  }
  useImperativeHandle(ref, () => ({
    moveTo(camera, durationMs) {
      move(link.current, camera, link.current.waiting ? 0 : durationMs);
      if (!link.current.waiting) return;
      link.current.waiting = camera;
      // Mapbox will not report this move, since it may already be there when it starts.
      cameraChanged(camera, false);
    },
  }));
  if (!token) return <MapUnavailable message={t('map.unavailable.noToken')} />;
  return isReady ? (
    <MapboxMap {...props} link={link} area={area} onCameraChange={cameraChanged} />
  ) : null;
}
