import { placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  groupOfOrder,
  oneOrderPerJob,
  orderListFilterSchema,
  toOrderFilter,
  type OrderGroup,
  type OrderListFilter,
} from '@/src/application/work-orders/order-list-filter';
import { totalValues } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useMay } from '@/src/hooks/use-session';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { useListedOrders } from '@/src/hooks/work-orders/use-listed-orders';
import { MOST_ORDERS_AT_ONCE } from '@/src/hooks/work-orders/use-whole-order-list';
import { space } from '@/src/theme';
import {
  Button,
  Capitals,
  Column,
  DataAge,
  EmptyNotice,
  ListPage,
  Notice,
  PageFrame,
  PageHeading,
  QueryFallback,
  useColumn,
} from '../../ui';
import { JobCard } from '../jobs/JobCard';
import { OrdersMap } from '../map/OrdersMap';
import { OrderCard } from '../OrderCard';
import { OrderDistance } from '../OrderDistance';
import { OrderFilterSheet } from './OrderFilterSheet';
import { OrderListControls } from './OrderListControls';
import { useActiveOrderFilters, useListedTeamsName } from './use-order-filters';

type ListEntry = OrderGroup | WorkOrder;

function withHeadings(orders: readonly WorkOrder[], today: string): ListEntry[] {
  let current: OrderGroup | undefined;
  return orders.flatMap((order) => {
    const previous = current;
    current = groupOfOrder(order, today);
    return current === previous ? [order] : [current, order];
  });
}

const DISTANCE_STEP_M = 20;

// Rows change places as orders change, so the list holds its offset and not its first row.
const LIST_PROPS = {
  getItemType: (entry: ListEntry) => typeof entry,
  maintainVisibleContentPosition: { disabled: true },
};

export function WorkOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const mayPlan = useMay('manage_work_order');
  const today = useOrgDate();
  const { filter: linked, setFilter, change, search } = useUrlFilter(orderListFilterSchema);
  const filter: OrderListFilter = { scope: mayPlan ? 'team' : 'mine', ...linked };
  const { scope, q, view, sort } = filter;
  const origin = useRoughPosition(DISTANCE_STEP_M);
  const column = useColumn();
  const [isFiltering, setFiltering] = useState(false);
  const { query, items: orders, count, isCutShort, isByDistance } = useListedOrders(filter, today);
  // A search is for the orders themselves.
  const listedTeams = useListedTeamsName(filter);
  const foldsJobs = q === undefined && !filter.jobId;
  const rows = foldsJobs ? orders && oneOrderPerJob(orders) : orders;
  const active = useActiveOrderFilters(filter);
  const filterCount = active.filter(({ id }) => id !== 'scope').length;
  const openPlanning = { label: t('planning.open'), onPress: () => router.push('/planning') };

  function emptyList(): ReactElement {
    if (q !== undefined || filterCount > 0) {
      return (
        <EmptyNotice
          icon="search"
          title={t('orders.empty.noMatch')}
          hint={t('orders.empty.noMatchHint')}
          action={{
            label: t('common.clearFilters'),
            onPress: () => setFilter({ scope, view, sort }),
          }}
          testID="orders-no-match"
        />
      );
    }
    if (scope === 'mine')
      return (
        <EmptyNotice
          icon="check-circle"
          tone="live"
          title={t('orders.empty.mine')}
          action={{ label: t('orders.empty.showTeam'), onPress: () => change({ scope: 'team' }) }}
        />
      );
    return (
      <EmptyNotice
        icon="clipboard"
        title={t('orders.empty.team')}
        hint={t('orders.empty.teamHint')}
        action={mayPlan ? openPlanning : undefined}
      />
    );
  }

  const renderEntry = (entry: ListEntry): ReactElement =>
    typeof entry === 'string' ? (
      <Capitals
        role="heading"
        aria-level={2}
        tone={entry === 'overdue' ? 'danger' : 'muted'}
        style={styles.group}
      >
        {t(`orders.group.${entry}`)}
      </Capitals>
    ) : foldsJobs && entry.job ? (
      <JobCard job={entry.job} today={today}>
        <OrderDistance order={entry} origin={origin} />
      </JobCard>
    ) : (
      <OrderCard order={entry} today={today} origin={origin} />
    );

  const shortcut =
    mayPlan && scope !== 'mine'
      ? {
          ...openPlanning,
          icon: 'layers' as const,
          label: t('planning.short'),
          accessibilityLabel: openPlanning.label,
          testID: 'orders-planning',
        }
      : {
          icon: 'navigation' as const,
          label: t('crew.run.short'),
          onPress: () => router.push('/run'),
          testID: 'orders-run',
        };
  // The map, Nearest and the due filters leave out closed orders, so the total says which it counts.
  const isOpenOnly = !filter.status && toOrderFilter(filter, today).status !== undefined;
  const placeless = view === 'map' ? orders?.filter((order) => !placeOfOrder(order)).length : 0;
  const totals = [
    count ? t(isOpenOnly ? 'orders.openTotal' : 'orders.total', totalValues(format, count)) : '…',
    placeless && t('crew.map.placeless', { total: format.number(placeless) }),
  ];
  const heading = {
    eyebrow: listedTeams,
    title: t('common.tabs.work-orders'),
    subtitle: totals.filter(Boolean).join(' · '),
    trailing: <Button compact kind="tinted" tone="action" {...shortcut} />,
  };
  const controls = (
    <>
      <OrderListControls
        {...{ filter, setFilter, change, search, active, filterCount }}
        onOpenFilters={() => setFiltering(true)}
      />
      {isCutShort && (
        <Notice
          tone="warning"
          icon="filter"
          message={t('crew.cutShort', { total: format.number(MOST_ORDERS_AT_ONCE) })}
        />
      )}
    </>
  );
  const sheet = isFiltering && (
    <OrderFilterSheet
      filter={filter}
      onChange={change}
      onClear={() => setFilter({ scope, q, view, sort })}
      onClose={() => setFiltering(false)}
    />
  );

  if (view === 'map')
    return (
      <PageFrame testID="orders">
        <Column gap={space.md} style={[styles.mapHeader, column]}>
          <PageHeading {...heading} />
          {controls}
          <DataAge query={query} />
          {!orders ? <QueryFallback query={query} /> : orders.length === 0 && emptyList()}
        </Column>
        {orders && orders.length > 0 && (
          <OrdersMap orders={orders} filterKey={JSON.stringify([filter, query.isSuccess])} />
        )}
        {sheet}
      </PageFrame>
    );
  return (
    <ListPage
      testID="orders"
      heading={heading}
      query={query}
      items={rows && (isByDistance ? rows : withHeadings(rows, today))}
      keyOf={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      renderItem={renderEntry}
      listProps={LIST_PROPS}
      empty={emptyList()}
      controls={controls}
      overlay={sheet}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: space.sm },
  mapHeader: { paddingTop: 12, paddingBottom: space.md, paddingHorizontal: space.lg },
});
