import type { RunStop } from '@road-inspect/domain';
import type { Feature } from 'geojson';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { lineThrough } from '@/src/application/fleet/journey';
import { screenOffset } from '@/src/application/map/hit-test';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { useTheme } from '@/src/theme';
import { fitPlaces } from '../../fleet/fit-places';
import { MapCanvas, useViewStore, type MapHandle } from '../../map/MapCanvas';
import { useMapFrameStyles } from '../../map/MiniMap';
import { runLayers } from '../map/order-layers';
import { orderIdOf } from '../map/use-order-pins';
import { usePositionDot } from '../map/use-position-dot';
import { openOrder } from '../OrderCard';

const MAP_HEIGHT = 260;
const PIN_WIDTH = 20;

/** A stop that would lie on an earlier one is left out until the map is zoomed in, so that each number can be read. */
function pinsOf(stops: readonly RunStop[], zoom: number): Feature[] {
  const drawn: RunStop[] = [];
  return stops.flatMap((stop, index) => {
    const offsets = drawn.map((earlier) => screenOffset(stop, earlier, zoom));
    if (offsets.some(({ x, y }) => Math.hypot(x, y) < PIN_WIDTH)) return [];
    drawn.push(stop);
    const { id, priority } = stop.order;
    return pointFeature(stop, {
      label: String(index + 1),
      orderId: id,
      isUrgent: priority === 'urgent',
    });
  });
}

export function RunMap({ stops }: { stops: readonly RunStop[] }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const frame = useMapFrameStyles();
  const map = useRef<MapHandle>(null);
  const { origin, dot } = usePositionDot();
  const view = useViewStore();
  const zoom = useStore(view, (shown) => Math.floor(2 * (shown?.camera.zoom ?? 0)) / 2);
  const sources = useMemo((): MapSource[] => {
    const way = [...(origin ? [origin] : []), ...stops];
    const line = way.length > 1 ? [lineThrough(way, 'gap')] : [];
    return [
      dot,
      {
        id: 'run',
        features: collectionOf([...line, ...pinsOf(stops, zoom)]),
        layers: runLayers(theme),
        isPressable: true,
      },
    ];
  }, [origin, stops, zoom, theme, dot]);
  const fit = useEffectEvent(() => fitPlaces(map.current, origin ? [...stops, origin] : stops));
  const hasOrigin = origin !== null;
  useEffect(() => fit(), [stops.length, hasOrigin]);

  return (
    <View style={[frame.frame, { height: MAP_HEIGHT }]} testID="run-map">
      <MapCanvas
        ref={map}
        label={t('crew.map.label')}
        initialCamera={null}
        sources={sources}
        viewStore={view}
        gestures="embedded"
        showsRoadNames={false}
        onPress={({ features }) => {
          const id = features.map(orderIdOf).find(Boolean);
          if (id) openOrder(id);
        }}
      />
    </View>
  );
}
