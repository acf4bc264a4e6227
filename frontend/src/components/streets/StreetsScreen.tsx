import { STREET_RANKINGS, type Street } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { searchFilterSchema } from '@/src/application/url-filter';
import { useRankedStreets } from '@/src/hooks/streets/use-ranked-streets';
import { useFormat } from '@/src/hooks/use-format';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { streetText } from '@/src/i18n/place-text';
import {
  AppText,
  Card,
  Column,
  EmptyNotice,
  Icon,
  ListPage,
  Row,
  SearchField,
  Segmented,
} from '../ui';
import { streetSummary } from './street-words';
import { ChangeTag, ConditionTag, SeverityCounts } from './StreetFigures';

const filterSchema = searchFilterSchema.extend({ by: z.enum(STREET_RANKINGS).optional() });

function StreetCard({ street }: { street: Street }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      padding="row"
      onPress={() => router.push(`/streets/${street.id}`)}
      testID={`street-row-${street.id}`}
    >
      <Row>
        <Column fill gap={2}>
          <AppText variant="strong">{streetText(t, street)}</AppText>
          <AppText variant="small" tone="muted">
            {streetSummary(t, format, street)}
          </AppText>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <SeverityCounts counts={street.openBySeverity} />
      <Row wrap gap={6}>
        <ConditionTag condition={street.condition} />
        <ChangeTag change={street.openChange} />
      </Row>
    </Card>
  );
}

export function StreetsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    filter: { by = 'worst', q = '' },
    change,
    search,
  } = useUrlFilter(filterSchema);
  const query = useRankedStreets(by, q);
  // A street whose rank changed between two pages comes in both.
  const listed = query.data?.pages.flatMap(({ items }) => items);
  const streets = listed && [...new Map(listed.map((street) => [street.id, street])).values()];
  return (
    <ListPage
      testID="streets"
      heading={{ title: t('streets.title'), subtitle: t(`streets.explain.${by}`) }}
      query={query}
      items={streets}
      keyOf={({ id }) => id}
      renderItem={(street) => <StreetCard street={street} />}
      listProps={{ maintainVisibleContentPosition: { disabled: true } }}
      controls={
        <>
          <Segmented
            label={t('streets.rank.label')}
            choices={STREET_RANKINGS.map((value) => ({ value, label: t(`streets.rank.${value}`) }))}
            value={by}
            onChange={(next) => change({ by: next })}
            testID="streets-rank"
          />
          <SearchField label={t('streets.search')} {...search} testID="streets-search" />
        </>
      }
      empty={
        q ? (
          <EmptyNotice
            icon="search"
            title={t('streets.empty.search')}
            hint={t('streets.empty.searchHint')}
          />
        ) : (
          <EmptyNotice icon="check-circle" tone="live" title={t(`streets.empty.${by}`)} />
        )
      }
    />
  );
}
