import { placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { movedOnScreen } from '@/src/application/map/hit-test';
import { radii, sizes, space } from '@/src/theme';
import { fitPlaces } from '../../fleet/fit-places';
import { MapCanvas, useViewStore, type MapHandle } from '../../map/MapCanvas';
import { Card, Column, IconButton, useBottomRoom } from '../../ui';
import { OrderBrief } from './OrderBrief';
import { orderIdOf, useOrderPins } from './use-order-pins';
import { usePositionDot } from './use-position-dot';

/** The list's orders as pins. It fits them again whenever `filterKey` changes. */
export function OrdersMap({
  orders,
  filterKey,
}: {
  orders: readonly WorkOrder[];
  filterKey: string;
}): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomRoom();
  const map = useRef<MapHandle>(null);
  const view = useViewStore();
  const { dot } = usePositionDot();
  const { source, selected, select } = useOrderPins(orders);
  const sources = useMemo(() => [dot, source], [dot, source]);
  const places = orders.flatMap((order) => placeOfOrder(order) ?? []);

  const fit = (): void => fitPlaces(map.current, places, { top: 0, bottom });
  const fitOnce = useEffectEvent(fit);
  const [isLaidOut, setLaidOut] = useState(false);
  const hasPlaces = places.length > 0;
  useEffect(() => fitOnce(), [filterKey, hasPlaces, isLaidOut]);
  const noteView = useCallback(() => setLaidOut(true), []);

  return (
    <View style={styles.frame} testID="orders-map">
      <MapCanvas
        ref={map}
        label={t('crew.map.label')}
        initialCamera={null}
        sources={sources}
        viewStore={view}
        bottomInset={bottom - space.sm}
        onViewChange={noteView}
        onPress={({ features, point }) => {
          select(features);
          const shown = view.getState();
          if (shown && features.some(orderIdOf))
            map.current?.moveTo(
              movedOnScreen(point, { x: 0, y: shown.size.height / 3 }, shown.camera.zoom),
            );
        }}
      />
      <IconButton
        kind="floating"
        icon="maximize"
        label={t('crew.map.fit')}
        onPress={fit}
        style={styles.fit}
        testID="orders-map-fit"
      />
      {selected && (
        <Column style={[styles.foot, { bottom: bottom + space.sm }]}>
          <Card testID="order-brief">
            <OrderBrief order={selected} />
          </Card>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  fit: { position: 'absolute', top: space.sm, right: space.md },
  foot: { position: 'absolute', left: space.sm, right: space.sm, maxWidth: sizes.column },
});
