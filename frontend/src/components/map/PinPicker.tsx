import { boundsInView, discAround, isWithinBounds, type LatLng } from '@road-inspect/domain';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { movedOnScreen, PIN_LIFT, screenOffset } from '@/src/application/map/hit-test';
import {
  collectionOf,
  pointFeature,
  type MapSource,
  type MapView,
} from '@/src/application/map/map-source';
import { Column, IconButton } from '@/src/components/ui';
import { useStartCamera } from '@/src/hooks/map/use-start-camera';
import { sizes, space, useTheme } from '@/src/theme';
import { positionLayers, teardropLayer } from './layers/pin-layers';
import { MapCanvas, useViewStore, type MapHandle } from './MapCanvas';
import { useMapFrameStyles } from './MiniMap';
import { ZoomButtons } from './ZoomButtons';

const KERB_ZOOM = 17.5;
const PIN_SIZE = 1.35;
const PIN_LAYERS = [teardropLayer('picked-pin', PIN_SIZE)];

interface PinPickerProps {
  /** Null draws no pin, and opens the map on the network. */
  value: LatLng | null;
  accuracyM?: number | null;
  /** Only for the user's own tap or drag. */
  onChange(point: LatLng): void;
  height?: number;
}

interface GripProps {
  pin: LatLng;
  view: MapView;
  onDrag(point: LatLng | null): void;
  onDrop(point: LatLng): void;
}

/** The map draws the pin, so that it never lags a pan. This unseen grip over it takes the drag. */
function PinGrip({ pin, view: { camera, size }, onDrag, onDrop }: GripProps): ReactElement {
  const { x, y } = screenOffset(pin, camera, camera.zoom);
  const pointAfter = ({
    translationX,
    translationY,
  }: {
    translationX: number;
    translationY: number;
  }): LatLng => movedOnScreen(pin, { x: translationX, y: translationY }, camera.zoom);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .withTestId('pin-drag')
    .onUpdate((event) => onDrag(pointAfter(event)))
    .onEnd((event, isComplete) => isComplete && onDrop(pointAfter(event)))
    .onFinalize(() => onDrag(null));
  const left = size.width / 2 + x - sizes.fieldTarget / 2;
  const top = size.height / 2 + y - PIN_LIFT * PIN_SIZE - sizes.fieldTarget / 2;
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.grip, { left, top }]} testID="pin-grip" />
    </GestureDetector>
  );
}

function isInView(point: LatLng, { camera, size }: MapView): boolean {
  return isWithinBounds(point, boundsInView(camera, size));
}

/** A small map on which the user places a pin, by a tap or by dragging it. */
export function PinPicker({
  value,
  accuracyM,
  onChange,
  height = 240,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const frame = useMapFrameStyles();
  const map = useRef<MapHandle>(null);
  const viewStore = useViewStore();
  const view = useStore(viewStore);
  const start = useStartCamera(value === null);
  const [dragged, setDragged] = useState<LatLng | null>(null);
  const placed = useRef<LatLng | null>(null);
  const lat = value?.lat;
  const lng = value?.lng;
  const pin = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng }),
    [lat, lng],
  );

  function place(point: LatLng): void {
    placed.current = point;
    onChange(point);
  }

  // The map follows a position that comes from the GPS or a draft, and stays still under the user's own.
  // A quick GPS answers before the map is laid out, so the move is also tried then.
  const hasView = view !== null;
  useEffect(() => {
    const current = map.current?.view();
    if (!pin || !current) return;
    const isOwn = pin.lat === placed.current?.lat && pin.lng === placed.current.lng;
    const isTooFar = current.camera.zoom < KERB_ZOOM - 2;
    if (isTooFar)
      map.current?.moveTo({
        ...pin,
        zoom: isOwn ? Math.min(KERB_ZOOM, current.camera.zoom + 3) : KERB_ZOOM,
      });
    else if (!isOwn || !isInView(pin, current)) map.current?.moveTo(pin);
  }, [pin, hasView]);

  const accuracyLayers = useMemo(() => positionLayers(theme), [theme]);
  const sources = useMemo((): MapSource[] => {
    const shown = dragged ?? pin;
    return [
      {
        id: 'accuracy',
        features: collectionOf(pin && accuracyM && !dragged ? [discAround(pin, accuracyM)] : []),
        layers: accuracyLayers,
      },
      {
        id: 'picked',
        features: collectionOf(shown ? [pointFeature(shown, { icon: 'place' })] : []),
        layers: PIN_LAYERS,
      },
    ];
  }, [pin, dragged, accuracyM, accuracyLayers]);

  return (
    <View style={[frame.frame, { height }]} testID="pin-picker">
      <MapCanvas
        ref={map}
        label={t('map.picker.label')}
        initialCamera={pin ? { ...pin, zoom: KERB_ZOOM } : start.camera}
        sources={sources}
        gestures="embedded"
        viewStore={viewStore}
        onPress={({ point }) => place(point)}
      />
      {pin && view && <PinGrip pin={pin} view={view} onDrag={setDragged} onDrop={place} />}
      <Column style={styles.buttons} pointerEvents="box-none">
        <ZoomButtons map={map} />
        {view && (
          <IconButton
            kind="floating"
            icon="map-pin"
            label={t('map.picker.placeAtCentre')}
            onPress={() => place({ lat: view.camera.lat, lng: view.camera.lng })}
            testID="pin-picker-centre"
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    width: sizes.fieldTarget,
    height: sizes.fieldTarget,
    cursor: 'pointer',
  },
  buttons: { position: 'absolute', top: space.sm, right: space.sm },
});
