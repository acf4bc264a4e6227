import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailedAssets } from '@/src/hooks/planning/use-backlog';
import { useFormat } from '@/src/hooks/use-format';
import { CreateOrderButton } from '../inspections/CreateOrderButton';
import { InspectionCard } from '../inspections/InspectionCard';
import { ReportDefectButton } from '../inspections/ReportDefectButton';
import { EmptyNotice, ListPage, Segmented } from '../ui';
import { StreetBacklog } from './StreetBacklog';

export function PlanningScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useLocalSearchParams().view === 'assets' ? 'assets' : 'defects';
  const failed = useFailedAssets();
  const pages = failed.data?.pages;
  const first = pages?.[0];
  const failedCount = first ? first.total + first.places.count : 0;
  const viewSwitch = (failedCount > 0 || view === 'assets') && (
    <Segmented
      label={t('planning.view.label')}
      choices={[
        { value: 'defects', label: t('planning.view.defects') },
        { value: 'assets', label: `${t('planning.view.assets')} · ${format.number(failedCount)}` },
      ]}
      value={view}
      onChange={(chosen) => router.setParams({ view: chosen })}
      testID="planning-view"
    />
  );
  if (view === 'defects') return <StreetBacklog viewSwitch={viewSwitch} />;
  return (
    <ListPage
      testID="planning-assets"
      heading={{ title: t('planning.title'), subtitle: t('planning.assetsSubtitle') }}
      query={failed}
      items={
        pages && [
          ...(first?.places.items ?? []),
          ...pages.flatMap(({ items }) => items.map(({ inspection }) => inspection)),
        ]
      }
      keyOf={({ id }) => id}
      controls={viewSwitch}
      renderItem={(inspection) => (
        <InspectionCard showsSubject inspection={inspection}>
          {inspection.assetId === null ? (
            <ReportDefectButton inspection={inspection} />
          ) : (
            <CreateOrderButton assetId={inspection.assetId} kind="tinted" />
          )}
        </InspectionCard>
      )}
      empty={
        <EmptyNotice
          icon="check-circle"
          tone="live"
          title={t('planning.empty')}
          hint={t('planning.assetsEmptyHint')}
          testID="planning-empty"
        />
      }
    />
  );
}
