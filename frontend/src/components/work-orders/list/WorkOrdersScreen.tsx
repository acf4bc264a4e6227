import type { OrderScope, WorkOrder } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  countOrderFilters,
  filterOfChoices,
  groupOfOrder,
  NO_ORDER_FILTERS,
  type OrderGroup,
} from '@/src/application/work-orders/list-choices';
import { useDebounced } from '@/src/hooks/use-debounced';
import { totalValues } from '@/src/hooks/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useAccount, useMay } from '@/src/hooks/use-session';
import { useListChoices } from '@/src/hooks/work-orders/use-list-choices';
import { useOrderList } from '@/src/hooks/work-orders/use-order-list';
import { useOrgDate } from '@/src/hooks/work-orders/use-org-date';
import { space } from '@/src/theme';
import {
  BlankSlate,
  Button,
  Capitals,
  Column,
  IconButton,
  ListPage,
  Row,
  SearchField,
  Segmented,
} from '../../ui';
import { OrderCard } from '../OrderCard';
import { OrderFilterChips } from './OrderFilterChips';
import { OrderFilterSheet } from './OrderFilterSheet';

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
  const { choices, choose, search, setSearch } = useListChoices();
  const [isFiltering, setFiltering] = useState(false);
  const filter = filterOfChoices(choices, useDebounced(search), today);
  const { query, orders, count } = useOrderList(filter);
  const filterCount = countOrderFilters(choices);
  const openPlanning = { label: t('planning.open'), onPress: () => router.push('/planning') };

  function emptyList(): ReactElement {
    if (filter.q !== undefined || filterCount > 0) {
      const clear = (): void => {
        choose(NO_ORDER_FILTERS);
        setSearch('');
      };
      return (
        <BlankSlate
          icon="search"
          title={t('orders.empty.noMatch')}
          hint={t('orders.empty.noMatchHint')}
          action={{ label: t('common.clearFilters'), onPress: clear }}
          testID="orders-no-match"
        />
      );
    }
    if (choices.scope === 'mine')
      return (
        <BlankSlate
          icon="check-circle"
          tone="live"
          title={t('orders.empty.mine')}
          action={{ label: t('orders.empty.showTeam'), onPress: () => choose({ scope: 'team' }) }}
        />
      );
    return (
      <BlankSlate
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
            value={choices.scope}
            onChange={(scope) => choose({ scope, assigneeId: null })}
            testID="orders-scope"
          />
          <Row>
            <Column fill>
              <SearchField
                label={t('orders.search')}
                value={search}
                onChangeText={setSearch}
                testID="orders-search"
              />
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
          {(filterCount > 0 || choices.scope === 'organization') && (
            <OrderFilterChips choices={choices} onChange={choose} />
          )}
        </Column>
      }
      overlay={
        <OrderFilterSheet
          isOpen={isFiltering}
          choices={choices}
          onChange={choose}
          onClose={() => setFiltering(false)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.sm } });
