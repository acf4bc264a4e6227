import { LIMITS, type BacklogDefect, type BacklogRoad } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchFilterSchema } from '@/src/application/url-filter';
import { showToast } from '@/src/context/overlays';
import { useBacklogRoads } from '@/src/hooks/planning/use-backlog';
import { useFormat } from '@/src/hooks/use-format';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { AppText, Button, Card, EmptyState, FigureStrip, ListPage, Row, SearchField } from '../ui';
import { BacklogRoadCard } from './BacklogRoadCard';
import { IssueOrdersSheet } from './IssueOrdersSheet';

const keyOf = ({ roadId }: BacklogRoad): string => roadId ?? 'none';

export function PlanningScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { filter, setFilter, search } = useUrlFilter(searchFilterSchema);
  const wanted = filter.q ?? '';
  const query = useBacklogRoads(wanted);
  // A road whose counts change between two pages comes twice.
  const roads = query.data && [
    ...new Map(
      query.data.pages.flatMap(({ items }) => items).map((road) => [keyOf(road), road]),
    ).values(),
  ];
  const totals = query.data?.pages[0]?.totals;
  const [unfolded, setUnfolded] = useState<readonly string[]>([]);
  const [selected, setSelected] = useState<readonly BacklogDefect[]>([]);
  const [issuing, setIssuing] = useState<readonly BacklogDefect[] | null>(null);

  function select(defects: readonly BacklogDefect[], isOn: boolean): void {
    const others = selected.filter(({ id }) => !defects.some((defect) => defect.id === id));
    const next = isOn ? [...others, ...defects] : others;
    if (next.length > LIMITS.ordersAtOnce)
      showToast({ tone: 'warning', message: t('planning.tooMany', { most: LIMITS.ordersAtOnce }) });
    else setSelected(next);
  }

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
        <Button compact kind="bare" label={t('common.clear')} onPress={() => setSelected([])} />
      </Row>
      <Button
        icon="arrow-right"
        label={t('planning.assign')}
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
          { label: t('planning.figures.roads'), value: format.number(totals.roadCount) },
        ]}
      />
    </Card>
  ) : null;

  return (
    <ListPage
      testID="planning"
      heading={{ title: t('planning.title'), subtitle: t('planning.subtitle') }}
      query={query}
      items={roads}
      keyOf={keyOf}
      controls={
        <>
          {figures}
          {(figures || search.value !== '') && (
            <SearchField label={t('planning.search')} {...search} testID="planning-search" />
          )}
        </>
      }
      renderItem={(road) => (
        <BacklogRoadCard
          road={road}
          isUnfolded={unfolded.includes(keyOf(road))}
          onFold={() => fold(keyOf(road))}
          selected={selected}
          onSelect={select}
        />
      )}
      empty={
        wanted ? (
          <EmptyState
            icon="search"
            title={t('planning.noMatch')}
            action={{ label: t('common.clear'), onPress: () => setFilter({}) }}
            testID="planning-no-match"
          />
        ) : (
          <EmptyState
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
            onIssued={() => setSelected([])}
            onClose={() => setIssuing(null)}
          />
        )
      }
    />
  );
}
