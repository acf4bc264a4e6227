import {
  cameraFitting,
  type Bounds,
  type Camera,
  type LatLng,
  type RoadTile,
  type ViewSize,
} from '@road-inspect/domain';
import debounce from 'lodash.debounce';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { featuresAt } from '@/src/application/map/hit-test';
import type { MapPress, MapSource, MapView } from '@/src/application/map/map-source';
import type { MapTiles } from '@/src/application/map/map-tiles';
import { ROAD_DRAWING, ROAD_NAME_DRAWING } from '@/src/application/map/network-drawings';
import type { TileCache } from '@/src/application/map/tile-cache';
import { useMapTiles, useTileFeed, type ViewStore } from '@/src/hooks/map/use-tile-feed';
import { durations, useTheme, type Theme } from '@/src/theme';
import { mapPalette } from './layers/map-palette';
import { roadLayers, roadNameLayers, type RoadPaint } from './layers/road-layers';
import { MapRenderer } from './MapRenderer';
import { ZOOM_RANGE, type RendererHandle, type RendererProps } from './renderer';

const WHOLE_WORLD: Camera = { lat: 30, lng: 0, zoom: ZOOM_RANGE.min };
/** While the map moves, tiles are asked for this often. */
const FOLLOW_EVERY_MS = 250;
const SETTLE_MS = 80;
const FIT_MARGIN = 64;

export interface MapHandle {
  /** What is left out of the camera stays as it is. */
  moveTo(camera: Partial<Camera>): void;
  fit(bounds: Bounds): void;
  /** Null until the map has a camera and a size. */
  view(): MapView | null;
}

/** A way of colouring the roads, and the tiles that carry what it needs. */
export interface RoadView {
  tilesOf(tiles: MapTiles): TileCache<RoadTile>;
  paintOf(theme: Theme): RoadPaint;
}

export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  label: string;
  /** May be null at first; the map then goes to the first one that it is given. */
  initialCamera: Camera | null;
  /** Drawn with the organization's roads, from first to last. */
  sources: MapSource[];
  gestures?: RendererProps['gestures'];
  showsRoadNames?: boolean;
  roadView?: RoadView | undefined;
  bottomInset?: number;
  /** Given by a parent whose own feeds follow the view. */
  viewStore?: ViewStore;
  onPress?(press: MapPress): void;
  onLongPress?(point: LatLng): void;
  onUserMove?(): void;
  onViewChange?(view: MapView): void;
  style?: StyleProp<ViewStyle>;
}

export function useViewStore(): ViewStore {
  return useState(() => createStore<MapView | null>(() => null))[0];
}

/** Every map in the app: the organization's roads by tile, and whatever is laid over them. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { initialCamera, showsRoadNames = true, roadView, onViewChange } = props;
  const theme = useTheme();
  const tiles = useMapTiles();
  const renderer = useRef<RendererHandle>(null);
  const camera = useRef<Camera | null>(null);
  const size = useRef<ViewSize | null>(null);
  const pendingFit = useRef<Bounds | null>(null);
  const ownView = useViewStore();
  const view = props.viewStore ?? ownView;
  const moveMs = useReducedMotion() ? 0 : durations.slow;

  const publish = useMemo(
    () =>
      debounce(
        () => {
          if (camera.current && size.current)
            view.setState({ camera: camera.current, size: size.current }, true);
        },
        SETTLE_MS,
        { maxWait: FOLLOW_EVERY_MS },
      ),
    [view],
  );
  const jumpTo = useMemo(
    () => (target: Camera) => {
      camera.current = target;
      renderer.current?.moveTo(target, 0);
      publish();
      publish.flush();
    },
    [publish],
  );
  useEffect(() => publish.cancel, [publish]);
  useEffect(
    () => view.subscribe((current) => current && onViewChange?.(current)),
    [view, onViewChange],
  );
  useEffect(() => {
    if (initialCamera && !camera.current) jumpTo(initialCamera);
  }, [initialCamera, jumpTo]);

  function moveTo(target: Partial<Camera>): void {
    const { lat, lng, zoom } = { ...(camera.current ?? WHOLE_WORLD), ...target };
    const next = { lat, lng, zoom: Math.min(ZOOM_RANGE.max, Math.max(ZOOM_RANGE.min, zoom)) };
    if (view.getState()) renderer.current?.moveTo(next, moveMs);
    else jumpTo(next);
  }
  function fit(bounds: Bounds): void {
    pendingFit.current = size.current ? null : bounds;
    if (size.current)
      moveTo(
        cameraFitting(bounds, {
          width: size.current.width - FIT_MARGIN,
          height: size.current.height - FIT_MARGIN,
        }),
      );
  }
  useImperativeHandle(props.ref, () => ({
    moveTo,
    fit,
    view: () => camera.current && size.current && { camera: camera.current, size: size.current },
  }));

  const roadTiles = roadView?.tilesOf(tiles) ?? tiles.roads;
  const roads = useTileFeed(ROAD_DRAWING, roadTiles, view);
  const names = useTileFeed(ROAD_NAME_DRAWING, showsRoadNames ? roadTiles : null, view);
  const network = useMemo(
    (): [MapSource, MapSource] => [
      {
        id: 'roads',
        features: roads.features,
        layers: roadLayers(theme, roadView?.paintOf(theme)),
        isPressable: true,
      },
      { id: 'road-names', features: names.features, layers: roadNameLayers(theme) },
    ],
    [roads, names, theme, roadView],
  );
  const sources = useMemo(() => {
    const under = props.sources.filter(({ isUnderNames }) => isUnderNames);
    const over = props.sources.filter(({ isUnderNames }) => !isUnderNames);
    return [network[0], ...under, network[1], ...over];
  }, [network, props.sources]);

  return (
    <View
      style={[styles.canvas, { backgroundColor: mapPalette(theme).ground }, props.style]}
      testID="map-canvas"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is out of sight has no size in a browser.
        if (layout.width <= FIT_MARGIN || layout.height <= FIT_MARGIN) return;
        size.current = { width: layout.width, height: layout.height };
        if (pendingFit.current) fit(pendingFit.current);
        publish();
        publish.flush();
      }}
    >
      <MapRenderer
        ref={renderer}
        initialCamera={initialCamera ?? WHOLE_WORLD}
        sources={sources}
        gestures={props.gestures ?? 'full'}
        label={props.label}
        bottomInset={props.bottomInset ?? 0}
        onCameraChange={(moved, isByUser) => {
          if (isByUser) props.onUserMove?.();
          else if (!camera.current) return;
          camera.current = moved;
          publish();
        }}
        onPress={(point) =>
          props.onPress?.({
            point,
            features: featuresAt(sources, point, (camera.current ?? WHOLE_WORLD).zoom),
          })
        }
        onLongPress={(point) => props.onLongPress?.(point)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, overflow: 'hidden' },
});
