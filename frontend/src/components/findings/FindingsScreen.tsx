import { DEFECT_SORTS, type Defect } from '@road-inspect/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findingsFilterSchema,
  needsPosition,
  type FindingsFilter,
} from '@/src/application/findings/findings-filter';
import { totalValues } from '@/src/hooks/defects/use-defect-words';
import { useFindings } from '@/src/hooks/findings/use-findings';
import { useStreet } from '@/src/hooks/streets/use-street';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useAccount } from '@/src/hooks/use-session';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { streetText } from '@/src/i18n/place-text';
import { sizes } from '@/src/theme';
import { PositionNotice } from '../capture/PositionNotice';
import { DefectCard } from '../defects/DefectCard';
import { EmptyNotice, FilterChips, IconButton, ListPage, SearchField, Segmented } from '../ui';
import { activeFilters } from './active-filters';
import { FindingsFilterSheet } from './FindingsFilterSheet';
import { FindingsOverlay } from './FindingsOverlay';
import { PartialListNotice } from './PartialListNotice';
import { useListHold } from './use-list-hold';

const DISTANCE_STEP_M = 20;
/** FlashList would otherwise scroll a new first row out of sight; rows are kept in place here instead. */
const NO_ANCHORING = { disabled: true };

export function FindingsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { organization } = useAccount();
  const { filter, setFilter, search } = useUrlFilter(findingsFilterSchema);
  const hold = useListHold();
  const { query, rows, waiting, count, isPartial } = useFindings(filter, hold.isHeld);
  const origin = useRoughPosition(DISTANCE_STEP_M);
  const list = useRef<FlashListRef<Defect>>(null);
  const [isFiltering, setFiltering] = useState(false);
  const { street } = useStreet(filter.streetId ?? null);
  const active = activeFilters(
    t,
    format,
    filter,
    street ? streetText(t, street) : rows?.[0]?.roadName,
  );
  const isNarrowed = active.length > 0 || Boolean(filter.q);
  const result = count && t('findings.total', totalValues(format, count));

  function goToTop(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    hold.release();
  }

  function changeFilter(next: FindingsFilter): void {
    setFilter(next);
    goToTop();
  }

  const controls = (
    <>
      <SearchField label={t('findings.search')} {...search} testID="findings-search" />
      <Segmented
        label={t('findings.sortBy')}
        choices={DEFECT_SORTS.map((value) => ({ value, label: t(`findings.sort.${value}`) }))}
        value={filter.sort ?? 'last_seen'}
        onChange={(sort) => changeFilter({ ...filter, sort })}
        testID="findings-sort"
      />
      <FilterChips active={active} onChange={changeFilter} testID="findings-chip" />
      {needsPosition(filter) && <PositionNotice />}
      {isPartial && <PartialListNotice filter={filter} onChange={changeFilter} />}
    </>
  );

  return (
    <View style={styles.fill} {...hold.touchHandlers} testID="findings-touch-area">
      <ListPage
        testID="findings"
        heading={{
          eyebrow: organization.name,
          title: t('common.tabs.findings'),
          subtitle: result ?? '…',
          trailing: (
            <IconButton
              icon="sliders"
              label={t('common.filters')}
              isActive={active.length > 0}
              count={active.length}
              onPress={() => setFiltering(true)}
              testID="findings-filters"
            />
          ),
        }}
        query={{ ...query, refetch: () => query.refetch().finally(hold.release) }}
        items={rows}
        keyOf={({ id }) => id}
        renderItem={(defect) => <DefectCard defect={defect} origin={origin} />}
        controls={controls}
        empty={
          <EmptyNotice
            icon="search"
            title={t('findings.empty')}
            hint={!isNarrowed && !isPartial ? t('findings.emptyHint') : undefined}
            action={
              isNarrowed
                ? {
                    label: t('common.clearFilters'),
                    onPress: () => changeFilter({ sort: filter.sort }),
                  }
                : undefined
            }
            testID="findings-empty"
          />
        }
        overlay={
          <FindingsOverlay
            filter={filter}
            hasRows={Boolean(rows?.length)}
            waiting={waiting}
            onShowWaiting={goToTop}
          />
        }
        overlayRoom={sizes.fieldTarget}
        listRef={list}
        listProps={{
          testID: 'findings-list',
          onScroll: hold.onScroll,
          maintainVisibleContentPosition: NO_ANCHORING,
        }}
      />
      {isFiltering && (
        <FindingsFilterSheet
          filter={filter}
          result={count && t('findings.show', totalValues(format, count))}
          onChange={changeFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
