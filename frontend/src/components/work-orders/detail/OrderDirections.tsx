import { placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { directionText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';
import { placeText } from '@/src/i18n/place-text';
import { PlaceActions } from '../../map/PlaceActions';
import { AppText, Capitals, Card, Column } from '../../ui';

const DISTANCE_STEP_M = 10;

/** What a crew needs before it sets off: how far, the way there, and what the reporter wrote. */
export function OrderDirections({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const origin = useRoughPosition(DISTANCE_STEP_M);
  const place = placeOfOrder(order);
  if (!place) return null;
  const note = order.defect?.note;
  const whereabouts = [placeText(t, place), origin && directionText(t, format, origin, place)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap={12} testID="order-directions">
      {whereabouts ? <AppText tone="secondary">{whereabouts}</AppText> : null}
      <PlaceActions
        place={place}
        title={`${t('orders.numbered', { number: order.number })} · ${order.title}`}
      />
      {note ? (
        <Card padding="row" testID="order-reporter-note">
          <Capitals>{t('crew.reporterNote')}</Capitals>
          <AppText selectable>{note}</AppText>
        </Card>
      ) : null}
    </Column>
  );
}
