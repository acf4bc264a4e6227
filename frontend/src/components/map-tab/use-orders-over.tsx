import { OPEN_ORDER_STATUSES } from '@road-inspect/domain';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapSource } from '@/src/application/map/map-source';
import { cameraAbovePanel, isBehindPanel } from '@/src/application/map/selection';
import { MY_OPEN_ORDERS } from '@/src/application/work-orders/order-records';
import { useChangeMapSettings, useMapSetting } from '@/src/hooks/map/use-map-settings';
import { useWholeOrderList } from '@/src/hooks/work-orders/use-whole-order-list';
import { LegendEntry } from '../map/LegendEntry';
import type { MapHandle } from '../map/MapCanvas';
import { MapIcon } from '../map/MapIcon';
import { Row, Section, SingleChoice } from '../ui';
import { OrderBrief } from '../work-orders/map/OrderBrief';
import { ORDER_HOLDERS, orderIdOf, useOrderPins } from '../work-orders/map/use-order-pins';
import type { MapModeParts } from './map-mode';

function OrdersLayerChoice(): ReactNode {
  const { t } = useTranslation();
  const shown = useMapSetting('orders');
  const changeSettings = useChangeMapSettings();
  return (
    <Section title={t('crew.map.layer')}>
      <SingleChoice
        label={t('crew.map.layer')}
        choices={[
          { value: 'none', label: t('crew.map.none') },
          { value: 'mine', label: t('orders.scope.mine') },
          { value: 'team', label: t('orders.scope.team') },
        ]}
        value={shown}
        onChange={(orders) => changeSettings({ orders })}
        testID="map-orders"
      />
      {shown === 'team' && (
        <Row wrap gap={0}>
          {ORDER_HOLDERS.map((holder) => (
            <LegendEntry
              key={holder}
              symbol={<MapIcon name={`order-${holder}`} />}
              label={t(holder === 'unassigned' ? 'orders.unassigned' : `crew.map.whose.${holder}`)}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}

/** Lays the user's or the team's open orders over either mode of the map. */
export function useOrdersOver(
  mode: MapModeParts,
  map: RefObject<MapHandle | null>,
): MapModeParts & { source: MapSource } {
  const shown = useMapSetting('orders');
  const { items } = useWholeOrderList(
    shown === 'team' ? { scope: 'team', status: [...OPEN_ORDER_STATUSES] } : MY_OPEN_ORDERS,
    shown !== 'none',
  );
  const { source, selected, select } = useOrderPins(items);
  return {
    ...mode,
    source,
    panel: mode.panel || (selected && <OrderBrief besideClose order={selected} />),
    legend: (
      <>
        <OrdersLayerChoice />
        {mode.legend}
      </>
    ),
    onPress({ point, features }) {
      const isOnOrder = features.slice(0, 1).some(orderIdOf);
      select(isOnOrder ? features : []);
      if (!isOnOrder)
        return mode.onPress({ point, features: features.filter((feature) => !orderIdOf(feature)) });
      mode.onClosePanel();
      const view = map.current?.view();
      if (view && isBehindPanel(point, view))
        map.current?.moveTo(cameraAbovePanel(point, view.camera.zoom, view.size.height));
    },
    onClosePanel() {
      select([]);
      mode.onClosePanel();
    },
  };
}
