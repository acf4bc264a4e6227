import { planRun, type Run, type WorkOrder } from '@road-inspect/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MY_OPEN_ORDERS } from '@/src/application/work-orders/order-records';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useWholeOrderList } from '@/src/hooks/work-orders/use-whole-order-list';
import { space } from '@/src/theme';
import { PositionNotice } from '../../capture/PositionNotice';
import { AppText, Capitals, Card, Column, EmptyNotice, ListPage, Row } from '../../ui';
import { OrderBrief } from '../map/OrderBrief';
import { DueLine, openOrder, OrderCard } from '../OrderCard';
import { PriorityTag } from '../OrderTags';
import { RunMap } from './RunMap';

/** The stops are put in order again once the user has moved this far. */
const REPLAN_STEP_M = 100;
const LIST_PROPS = { maintainVisibleContentPosition: { disabled: true } };

type Entry = 'then' | 'aside' | { order: WorkOrder; stop?: { number: number; legM: number } };

function entriesOf({ stops, aside }: Run): Entry[] {
  const later = stops
    .slice(1)
    .map(({ order, legM }, index) => ({ order, stop: { number: index + 2, legM } }));
  return [
    ...(later.length > 0 ? (['then', ...later] as const) : []),
    ...(aside.length > 0 ? (['aside', ...aside.map((order) => ({ order }))] as const) : []),
  ];
}

function StopRow({
  order,
  number,
  legM,
}: {
  order: WorkOrder;
  number: number;
  legM: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useOrgDate();
  const isUrgent = order.priority === 'urgent';
  return (
    <Card
      padding="row"
      edge={isUrgent ? 'danger' : undefined}
      onPress={() => openOrder(order.id)}
      testID={`run-stop-${number}`}
    >
      <Row gap={12}>
        <Column gap={0} style={styles.number}>
          <AppText variant="heading" tabular aria-label={t('crew.run.stop', { number })}>
            {format.number(number)}
          </AppText>
          <AppText variant="caption" tone="muted" tabular>{`+${format.distance(legM)}`}</AppText>
        </Column>
        <Column fill gap={4}>
          <AppText variant="strong" numberOfLines={3}>
            {order.title}
          </AppText>
          <Row wrap gap={8}>
            <AppText variant="caption" tone="muted" tabular>{`#${order.number}`}</AppText>
            {isUrgent && <PriorityTag priority={order.priority} />}
            <DueLine order={order} today={today} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

/** The user's open orders as stops. It is worked out on the phone, from orders that are kept there. */
export function RunScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useOrgDate();
  const origin = useRoughPosition(REPLAN_STEP_M);
  const { query, items: orders } = useWholeOrderList(MY_OPEN_ORDERS);
  const run = useMemo(() => orders && planRun(orders, origin), [orders, origin]);
  const next = run?.stops[0];

  function renderEntry(entry: Entry): ReactElement {
    if (typeof entry === 'string')
      return (
        <Capitals role="heading" aria-level={2} style={styles.group}>
          {t(`crew.run.${entry}`)}
        </Capitals>
      );
    const { order, stop } = entry;
    return stop ? <StopRow order={order} {...stop} /> : <OrderCard order={order} today={today} />;
  }

  return (
    <ListPage
      testID="run"
      heading={{
        title: t('crew.run.title'),
        subtitle:
          next &&
          t('crew.run.summary', {
            count: run.stops.length,
            distance: format.distance(run.distanceM),
          }),
      }}
      query={query}
      items={run && entriesOf(run)}
      keyOf={(entry) => (typeof entry === 'string' ? entry : entry.order.id)}
      renderItem={renderEntry}
      listProps={LIST_PROPS}
      empty={
        next ? (
          <></>
        ) : (
          <EmptyNotice
            icon="check-circle"
            tone="live"
            title={t('crew.run.empty')}
            hint={t('crew.run.emptyHint')}
            testID="run-empty"
          />
        )
      }
      controls={
        next && (
          <>
            <PositionNotice />
            <Card edge="action" testID="run-stop-1">
              <Capitals tone="action">{`1 · ${t('crew.run.next')}`}</Capitals>
              <OrderBrief order={next.order} />
            </Card>
            <RunMap stops={run.stops} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 66, alignItems: 'center' },
  group: { paddingTop: space.sm },
});
