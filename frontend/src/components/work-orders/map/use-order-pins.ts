import { needsAssignee, placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import type { Feature } from 'geojson';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nextUnderThumb } from '@/src/application/map/hit-test';
import { collectionOf, pointFeature, type MapSource } from '@/src/application/map/map-source';
import { useAccount } from '@/src/hooks/use-session';
import { useTheme } from '@/src/theme';
import { orderLayers } from './order-layers';

export const ORDER_HOLDERS = ['mine', 'colleague', 'unassigned'] as const;

function holderOf(order: WorkOrder, userId: string): (typeof ORDER_HOLDERS)[number] {
  if (needsAssignee(order)) return 'unassigned';
  return order.assigneeId === userId ? 'mine' : 'colleague';
}

export function orderIdOf({ properties }: Feature): string | undefined {
  return properties?.orderId as string | undefined;
}

export interface OrderPins {
  source: MapSource;
  selected: WorkOrder | undefined;
  /** Orders that lie under one thumb are taken in turn. A press on none clears the selection. */
  select(pressed: readonly Feature[]): void;
}

export function useOrderPins(orders: readonly WorkOrder[] | undefined): OrderPins {
  const { t } = useTranslation();
  const theme = useTheme();
  const userId = useAccount().user.id;
  const [selectedId, setSelectedId] = useState<string>();
  const layers = useMemo(() => orderLayers(theme), [theme]);
  const source = useMemo((): MapSource => {
    const pins = (orders ?? []).flatMap((order) => {
      const place = placeOfOrder(order);
      if (!place) return [];
      return pointFeature(place, {
        orderId: order.id,
        icon: `order-${holderOf(order, userId)}${order.priority === 'urgent' ? '-urgent' : ''}`,
        name: `#${order.number} ${order.assigneeName ?? t('orders.unassigned')}`,
        isSelected: order.id === selectedId,
      });
    });
    return { id: 'orders', features: collectionOf(pins), layers, isPressable: true };
  }, [orders, userId, selectedId, layers, t]);
  return {
    source,
    selected: orders?.find(({ id }) => id === selectedId),
    select(pressed) {
      const ids = pressed.flatMap((feature) => orderIdOf(feature) ?? []);
      setSelectedId(nextUnderThumb(ids, selectedId));
    },
  };
}
