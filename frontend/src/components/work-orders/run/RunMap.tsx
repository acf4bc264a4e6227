import type { RunStop } from '@road-inspect/domain';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lineThrough } from '@/src/application/fleet/journey';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { useTheme } from '@/src/theme';
import { fitPlaces } from '../../fleet/fit-places';
import { MapCanvas, type MapHandle } from '../../map/MapCanvas';
import { useMapFrameStyles } from '../../map/MiniMap';
import { runLayers } from '../map/order-layers';
import { orderIdOf } from '../map/use-order-pins';
import { usePositionDot } from '../map/use-position-dot';
import { openOrder } from '../OrderCard';

const MAP_HEIGHT = 260;

export function RunMap({ stops }: { stops: readonly RunStop[] }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const frame = useMapFrameStyles();
  const map = useRef<MapHandle>(null);
  const { origin, dot } = usePositionDot();
  const sources = useMemo((): MapSource[] => {
    const way = [...(origin ? [origin] : []), ...stops];
    const pins = stops.map((stop, index) =>
      pointFeature(stop, {
        label: String(index + 1),
        orderId: stop.order.id,
        isUrgent: stop.order.priority === 'urgent',
      }),
    );
    const line = way.length > 1 ? [lineThrough(way, 'gap')] : [];
    return [
      {
        id: 'run',
        features: collectionOf([...line, ...pins]),
        layers: runLayers(theme),
        isPressable: true,
      },
      dot,
    ];
  }, [origin, stops, theme, dot]);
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
