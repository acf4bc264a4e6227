import { isOpenOrderStatus, placeOfOrder, type LatLng, type WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { directionText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { AppText } from '../ui';

/** Such as "120 m north-east". Nothing without a position, or for an order that is closed or has no place. */
export function OrderDistance({
  order,
  origin,
}: {
  order: WorkOrder;
  origin: LatLng | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const place = placeOfOrder(order);
  if (!origin || !place || !isOpenOrderStatus(order.status)) return null;
  return (
    <AppText variant="caption" tone="secondary" tabular>
      {directionText(t, format, origin, place)}
    </AppText>
  );
}
