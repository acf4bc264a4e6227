import { toLatLng, toPosition, type Position } from '@road-inspect/domain';
import Mapbox, { Camera, Images, MapView } from '@rnmapbox/maps';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mapboxToken } from '@/src/services/mapbox-token';
import { useTheme } from '@/src/theme';
import { mapPalette } from './layers/map-palette';
import { MAP_ICONS } from './map-icons';
import { MapboxSource } from './MapboxSource';
import { MapUnavailable } from './MapUnavailable';
import { ZOOM_RANGE, type RendererProps } from './renderer';

const BASE_STYLES = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  daylight: 'mapbox://styles/mapbox/light-v11',
};
/** On a weak signal the base style may neither load nor fail, and nothing of ours draws until a style has. */
const STYLE_PATIENCE_MS = 4000;

function plainStyle(ground: string): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': ground } }],
  });
}

let setUp: Promise<unknown> | undefined;

/** Mapbox must have its token before the first map is made, or the app crashes. */
function useMapboxReady(token: string): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    setUp ??= Promise.resolve(Mapbox.setAccessToken(token)).then(() =>
      Mapbox.setTelemetryEnabled(false),
    );
    void setUp.then(() => setReady(true));
  }, [token]);
  return isReady;
}

function MapboxMap({
  ref,
  initialCamera,
  sources,
  gestures,
  label,
  bottomInset,
  onCameraChange,
  onPress,
  onLongPress,
}: RendererProps): ReactElement {
  const theme = useTheme();
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const [start] = useState({
    centerCoordinate: toPosition(initialCamera),
    zoomLevel: initialCamera.zoom,
  });
  const baseStyle = BASE_STYLES[theme.isDark ? 'dark' : 'daylight'];
  const [outcome, setOutcome] = useState<{ style: string; isLoaded: boolean } | null>(null);
  const isSettled = outcome?.style === baseStyle;
  const isPlain = isSettled && !outcome.isLoaded;
  // Only the first outcome counts: once a style has loaded, errors are those of single tiles.
  const settle = (isLoaded: boolean): void =>
    setOutcome((held) => (held?.style === baseStyle ? held : { style: baseStyle, isLoaded }));

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(
      () => setOutcome({ style: baseStyle, isLoaded: false }),
      STYLE_PATIENCE_MS,
    );
    return () => clearTimeout(timer);
  }, [baseStyle, isSettled]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: (target, durationMs) =>
        camera.current?.setCamera({
          centerCoordinate: toPosition(target),
          zoomLevel: target.zoom,
          animationDuration: durationMs,
          animationMode: durationMs > 0 ? 'easeTo' : 'none',
        }),
    }),
    [],
  );

  return (
    <MapView
      testID="map-renderer"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      {...(isPlain ? { styleJSON: plainStyle(mapPalette(theme).ground) } : { styleURL: baseStyle })}
      projection="mercator"
      scrollEnabled={gestures !== 'none'}
      zoomEnabled={gestures !== 'none'}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // On Android a surface ignores rounded corners, and a scrolling page takes the map's drags.
      surfaceView={gestures === 'full'}
      requestDisallowInterceptTouchEvent={gestures === 'embedded'}
      logoPosition={{ left: 8, bottom: bottomInset + 8 }}
      attributionPosition={{ left: 96, bottom: bottomInset + 8 }}
      onDidFinishLoadingStyle={() => settle(true)}
      onMapLoadingError={() => settle(false)}
      onCameraChanged={({ properties, gestures: { isGestureActive } }) =>
        onCameraChange(
          { ...toLatLng(properties.center as Position), zoom: properties.zoom },
          isGestureActive,
        )
      }
      onPress={({ geometry }) => onPress(toLatLng(geometry.coordinates as Position))}
      onLongPress={({ geometry }) => onLongPress(toLatLng(geometry.coordinates as Position))}
    >
      <Camera
        ref={camera}
        defaultSettings={start}
        minZoomLevel={ZOOM_RANGE.min}
        maxZoomLevel={ZOOM_RANGE.max}
      />
      <Images images={MAP_ICONS} />
      {sources.map((source) => (
        <MapboxSource key={source.id} {...source} />
      ))}
    </MapView>
  );
}

function MapboxMapOnceReady({
  token,
  ...props
}: RendererProps & { token: string }): ReactElement | null {
  return useMapboxReady(token) ? <MapboxMap {...props} /> : null;
}

export function MapRenderer(props: RendererProps): ReactElement {
  const { t } = useTranslation();
  const token = mapboxToken();
  return token ? (
    <MapboxMapOnceReady {...props} token={token} />
  ) : (
    <MapUnavailable message={t('map.unavailable.noToken')} />
  );
}
