import type { BacklogDefect, BacklogStreet } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchFilterSchema } from '@/src/application/url-filter';
import { useBacklogStreets } from '@/src/hooks/planning/use-backlog';
import { useBacklogSelection } from '@/src/hooks/planning/use-backlog-selection';
import { useFormat } from '@/src/hooks/use-format';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { AppText, Button, Card, EmptyNotice, FigureStrip, ListPage, Row, SearchField } from '../ui';
import { BacklogStreetCard } from './BacklogStreetCard';
import { IssueOrdersSheet } from './IssueOrdersSheet';

const keyOf = ({ streetId }: BacklogStreet): string => streetId ?? 'none';

/** Validated defects with no order, by whole street. */
export function StreetBacklog({ viewSwitch }: { viewSwitch: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { filter, setFilter, search } = useUrlFilter(searchFilterSchema);
  const wanted = filter.q ?? '';
  const query = useBacklogStreets(wanted);
  // A street whose counts change between two pages comes twice.
  const streets = query.data && [
    ...new Map(
      query.data.pages.flatMap(({ items }) => items).map((street) => [keyOf(street), street]),
    ).values(),
  ];
  const totals = query.data?.pages[0]?.totals;
  const [unfolded, setUnfolded] = useState<readonly string[]>([]);
  const { selected, onSelect } = useBacklogSelection();
  const [issuing, setIssuing] = useState<readonly BacklogDefect[] | null>(null);

  function fold(key: string): void {
    setUnfolded(
      unfolded.includes(key) ? unfolded.filter((other) => other !== key) : [...unfolded, key],
    );
  }

  const volumeL = selected.reduce((sum, defect) => sum + (defect.volumeL ?? 0), 0);
  const footer = selected.length > 0 && (
    <>
      <Row spread>
        <AppText variant="label" tone="secondary" role="status" testID="planning-selection">
          {[
            t('planning.selected', { count: selected.length }),
            ...(volumeL > 0 ? [t('planning.scanned', { litres: format.number(volumeL, 1) })] : []),
          ].join(' · ')}
        </AppText>
        <Button
          compact
          kind="bare"
          label={t('common.clear')}
          onPress={() => onSelect(selected, false)}
        />
      </Row>
      <Button
        icon="arrow-right"
        label={t('planning.assign')}
        status={issuing ? 'pending' : 'idle'}
        onPress={() => setIssuing(selected)}
        testID="planning-next"
      />
    </>
  );
  const figures = totals?.defectCount ? (
    <Card>
      <FigureStrip
        figures={[
          { label: t('planning.figures.defects'), value: format.number(totals.defectCount) },
          {
            label: t('planning.figures.severe'),
            value: format.number(totals.severeCount),
            tone: totals.severeCount > 0 ? 'danger' : 'text',
          },
          { label: t('planning.figures.streets'), value: format.number(totals.streetCount) },
        ]}
      />
    </Card>
  ) : null;

  return (
    <ListPage
      testID="planning"
      heading={{ title: t('planning.title'), subtitle: t('planning.subtitle') }}
      query={query}
      items={streets}
      keyOf={keyOf}
      controls={
        <>
          {viewSwitch}
          {figures}
          {(figures || search.value !== '') && (
            <SearchField label={t('planning.search')} {...search} testID="planning-search" />
          )}
        </>
      }
      renderItem={(street) => (
        <BacklogStreetCard
          street={street}
          isUnfolded={unfolded.includes(keyOf(street))}
          onFold={() => fold(keyOf(street))}
          selected={selected}
          onSelect={onSelect}
        />
      )}
      empty={
        wanted ? (
          <EmptyNotice
            icon="search"
            title={t('planning.noMatch')}
            action={{ label: t('common.clear'), onPress: () => setFilter({}) }}
            testID="planning-no-match"
          />
        ) : (
          <EmptyNotice
            icon="check-circle"
            tone="live"
            title={t('planning.empty')}
            hint={t('planning.emptyHint')}
            testID="planning-empty"
          />
        )
      }
      footer={footer}
      overlay={
        issuing && (
          <IssueOrdersSheet
            defects={issuing}
            onIssued={() => onSelect(issuing, false)}
            onClose={() => setIssuing(null)}
          />
        )
      }
    />
  );
}
