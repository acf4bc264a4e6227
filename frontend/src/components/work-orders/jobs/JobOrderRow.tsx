import { isOpenOrderStatus, type WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '@/src/theme';
import { Card, Column, IconButton, Row } from '../../ui';
import { DueLine, openOrder, OrderHeadline } from '../OrderCard';
import { OrderStatusTag } from '../OrderTags';
import { SiteHeadline } from '../SiteHeadline';
import { TickRow } from '../TickRow';

interface JobOrderRowProps {
  order: WorkOrder;
  today: string;
  isPicked: boolean;
  onPick: (isPicked: boolean) => void;
}

/** A job's orders share a street, so each is told apart by its number and cross street. */
export function JobOrderRow({ order, today, isPicked, onPick }: JobOrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, number, defect, status } = order;
  const near = defect?.nearName && `${t('terms.place.near')} ${defect.nearName}`;
  return (
    <Card padding="none" edge={isPicked ? 'action' : undefined} style={styles.card}>
      <Row gap={0}>
        <TickRow isOn={isPicked} onChange={onPick} testID={`job-order-${number}`}>
          <Column fill gap={6} style={styles.text}>
            {defect ? (
              <SiteHeadline
                site={{ ...defect, roadName: null, nearName: null }}
                hint={[`#${number}`, near].filter(Boolean).join(' · ')}
              />
            ) : (
              <OrderHeadline order={order} />
            )}
            <Row wrap>
              <OrderStatusTag status={status} />
              {isOpenOrderStatus(status) && <DueLine order={order} today={today} />}
            </Row>
          </Column>
        </TickRow>
        <IconButton
          kind="bare"
          icon="chevron-right"
          label={t('orders.numbered', { number })}
          onPress={() => openOrder(id)}
          testID={`job-open-${number}`}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md },
  text: { paddingVertical: 4 },
});
