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
import { View } from 'react-native';
import { movedOnScreen } from '@/src/application/map/hit-test';
import { radii, sizes, space, themedStyles } from '@/src/theme';
import { fitPlaces } from '../../fleet/fit-places';
import { MapCanvas, useViewStore, type MapHandle } from '../../map/MapCanvas';
import { Card, Column, IconButton, Notice, useBottomRoom } from '../../ui';
import { OrderBrief } from './OrderBrief';
import { orderIdOf, useOrderPins } from './use-order-pins';
import { usePositionDot } from './use-position-dot';

const NOTICE_HEIGHT = 56;

/** The list's orders as pins. It fits them again whenever `filterKey` changes. */
export function OrdersMap({
  orders,
  filterKey,
}: {
  orders: readonly WorkOrder[];
  filterKey: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomRoom();
  const map = useRef<MapHandle>(null);
  const view = useViewStore();
  const { dot } = usePositionDot();
  const { source, selected, select } = useOrderPins(orders);
  const sources = useMemo(() => [dot, source], [dot, source]);
  const places = orders.flatMap((order) => placeOfOrder(order) ?? []);
  const placeless = orders.length - places.length;

  const fit = (): void =>
    fitPlaces(map.current, places, {
      top: 0,
      bottom: bottom + (placeless > 0 ? NOTICE_HEIGHT : 0),
    });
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
      <Column pointerEvents="box-none" style={[styles.foot, { bottom: bottom + space.sm }]}>
        {selected ? (
          <Card testID="order-brief">
            <OrderBrief order={selected} />
          </Card>
        ) : (
          placeless > 0 && (
            <View style={styles.ground}>
              <Notice icon="list" message={t('crew.map.placeless', { count: placeless })} />
            </View>
          )
        )}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  fit: { position: 'absolute', top: space.sm, right: space.md },
  foot: { position: 'absolute', left: space.sm, right: space.sm, maxWidth: sizes.column },
  ground: { borderRadius: radii.md, backgroundColor: theme.surface },
}));
