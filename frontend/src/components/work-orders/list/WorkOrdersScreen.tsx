import type { OrderScope, WorkOrder } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  groupOfOrder,
  orderListFilterSchema,
  toOrderFilter,
  type OrderGroup,
  type OrderListFilter,
} from '@/src/application/work-orders/order-list-filter';
import { totalValues } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useAccount, useMay } from '@/src/hooks/use-session';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { useOrderList } from '@/src/hooks/work-orders/use-work-order';
import { space } from '@/src/theme';
import {
  Button,
  Capitals,
  Column,
  EmptyState,
  FilterChips,
  IconButton,
  ListPage,
  Row,
  SearchField,
  Segmented,
} from '../../ui';
import { OrderCard } from '../OrderCard';
import { OrderFilterSheet } from './OrderFilterSheet';
import { useActiveOrderFilters } from './use-order-filters';

type ListEntry = OrderGroup | WorkOrder;

function withHeadings(orders: readonly WorkOrder[], today: string): ListEntry[] {
  let current: OrderGroup | undefined;
  return orders.flatMap((order) => {
    const previous = current;
    current = groupOfOrder(order, today);
    return current === previous ? [order] : [current, order];
  });
}

/** The whole organization is reached from the Dashboard, and shows as a filter. */
const SEGMENTS = [
  { value: 'mine', icon: 'user' },
  { value: 'team', icon: 'users' },
] as const;

// Rows change places as orders change, so the list holds its offset and not its first row.
const LIST_PROPS = {
  getItemType: (entry: ListEntry) => typeof entry,
  maintainVisibleContentPosition: { disabled: true },
};

export function WorkOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const mayPlan = useMay('manage_work_order');
  const today = useOrgDate();
  const { filter: linked, setFilter, change, search } = useUrlFilter(orderListFilterSchema);
  const filter: OrderListFilter = { scope: mayPlan ? 'team' : 'mine', ...linked };
  const { scope, q } = filter;
  const [isFiltering, setFiltering] = useState(false);
  const { query, items: orders, count } = useOrderList(toOrderFilter(filter, today));
  const active = useActiveOrderFilters(filter);
  const filterCount = active.filter(({ id }) => id !== 'scope').length;
  const openPlanning = { label: t('planning.open'), onPress: () => router.push('/planning') };

  function emptyList(): ReactElement {
    if (q !== undefined || filterCount > 0) {
      return (
        <EmptyState
          icon="search"
          title={t('orders.empty.noMatch')}
          hint={t('orders.empty.noMatchHint')}
          action={{ label: t('common.clearFilters'), onPress: () => setFilter({ scope }) }}
          testID="orders-no-match"
        />
      );
    }
    if (scope === 'mine')
      return (
        <EmptyState
          icon="check-circle"
          tone="live"
          title={t('orders.empty.mine')}
          action={{ label: t('orders.empty.showTeam'), onPress: () => change({ scope: 'team' }) }}
        />
      );
    return (
      <EmptyState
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
    ) : (
      <OrderCard order={entry} today={today} />
    );

  return (
    <ListPage
      testID="orders"
      heading={{
        eyebrow: user.teamName,
        title: t('common.tabs.work-orders'),
        subtitle: count ? t('orders.total', totalValues(format, count)) : '…',
        trailing: mayPlan && (
          <Button
            compact
            kind="tinted"
            tone="action"
            icon="layers"
            label={t('planning.short')}
            accessibilityLabel={openPlanning.label}
            onPress={openPlanning.onPress}
            testID="orders-planning"
          />
        ),
      }}
      query={query}
      items={orders && withHeadings(orders, today)}
      keyOf={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      renderItem={renderEntry}
      listProps={LIST_PROPS}
      empty={emptyList()}
      controls={
        <Column gap={10}>
          <Segmented<OrderScope>
            label={t('orders.scope.label')}
            choices={SEGMENTS.map((segment) => ({
              ...segment,
              label: t(`orders.scope.${segment.value}`),
            }))}
            value={scope ?? 'team'}
            onChange={(chosen) =>
              change({ scope: chosen, teamId: undefined, assigneeId: undefined })
            }
            testID="orders-scope"
          />
          <Row>
            <Column fill>
              <SearchField label={t('orders.search')} {...search} testID="orders-search" />
            </Column>
            <IconButton
              icon="sliders"
              label={t('common.filters')}
              count={filterCount}
              isActive={filterCount > 0}
              onPress={() => setFiltering(true)}
              testID="orders-filters"
            />
          </Row>
          <FilterChips active={active} onChange={setFilter} testID="orders-chip" />
        </Column>
      }
      overlay={
        isFiltering && (
          <OrderFilterSheet
            filter={filter}
            onChange={change}
            onClear={() => setFilter({ scope, q })}
            onClose={() => setFiltering(false)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.sm } });
