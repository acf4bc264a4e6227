import type { OrderScope } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderListFilter } from '@/src/application/work-orders/order-list-filter';
import type { UrlFilter } from '@/src/hooks/use-url-filter';
import { PositionNotice } from '../../capture/PositionNotice';
import {
  AppText,
  Chip,
  Column,
  FilterChips,
  IconButton,
  Row,
  SearchField,
  Segmented,
  type ActiveFilter,
} from '../../ui';

/** The whole organization is reached from the Dashboard, and shows as a filter. */
const SCOPES = ['mine', 'team'] as const;
const VIEWS = ['list', 'map'] as const;

interface OrderListControlsProps extends UrlFilter<OrderListFilter> {
  active: ActiveFilter<OrderListFilter>[];
  filterCount: number;
  onOpenFilters(): void;
}

export function OrderListControls({
  filter,
  setFilter,
  change,
  search,
  active,
  filterCount,
  onOpenFilters,
}: OrderListControlsProps): ReactNode {
  const { t } = useTranslation();
  const isMap = filter.view === 'map';
  const isNearest = filter.sort === 'nearest';
  return (
    <Column gap={10}>
      <Row wrap>
        <Segmented<OrderScope>
          label={t('orders.scope.label')}
          choices={SCOPES.map((value) => ({ value, label: t(`orders.scope.${value}`) }))}
          value={filter.scope ?? 'team'}
          onChange={(scope) => change({ scope, teamId: undefined, assigneeId: undefined })}
          style={styles.grows}
          testID="orders-scope"
        />
        <Segmented
          label={t('crew.view.label')}
          choices={VIEWS.map((value) => ({ value, label: t(`crew.view.${value}`) }))}
          value={filter.view ?? 'list'}
          onChange={(view) => change({ view })}
          style={styles.grows}
          testID="orders-view"
        />
      </Row>
      <Row>
        <Column fill>
          <SearchField label={t('orders.search')} {...search} testID="orders-search" />
        </Column>
        <IconButton
          icon="sliders"
          label={t('common.filters')}
          count={filterCount}
          isActive={filterCount > 0}
          onPress={onOpenFilters}
          testID="orders-filters"
        />
      </Row>
      <FilterChips active={active} onChange={setFilter} testID="orders-chip" />
      {!isMap && (
        <Row gap={12}>
          <Chip
            role="checkbox"
            aria-checked={isNearest}
            isOn={isNearest}
            icon={isNearest ? 'check' : 'map-pin'}
            label={t('crew.sort.nearest')}
            onPress={() => change({ sort: isNearest ? undefined : 'nearest' })}
            testID="orders-nearest"
          />
          <Column fill>
            <AppText variant="caption" tone="muted">
              {t('crew.straightLines')}
            </AppText>
          </Column>
        </Row>
      )}
      {isNearest && !isMap && <PositionNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
