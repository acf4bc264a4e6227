import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useInspections } from '@/src/hooks/inspections/use-inspections';
import { useAccount, useMay } from '@/src/hooks/use-session';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { Button, EmptyNotice, ListPage, Segmented } from '../ui';
import { InspectionCard } from './InspectionCard';
import { ReportDefectButton } from './ReportDefectButton';

const SCOPES = ['mine', 'all'] as const;
const filterSchema = z.object({ scope: z.enum(SCOPES).optional() });

/** Every inspection, those of free locations included, which no asset would show. */
export function InspectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const mayInspect = useMay('inspect_asset');
  const { filter, change } = useUrlFilter(filterSchema);
  const { scope = user.role === 'inspector' ? 'mine' : 'all' } = filter;
  const { query, items } = useInspections(scope === 'mine' ? { createdBy: user.id } : {});
  const scopes = SCOPES.map((value) => ({ value, label: t(`assets.scope.${value}`) }));

  return (
    <ListPage
      testID="inspections"
      heading={{
        eyebrow: t('assets.eyebrow'),
        title: t('assets.inspections'),
        subtitle: t('assets.inspectionsHint'),
      }}
      barTrailing={
        mayInspect && (
          <Button
            compact
            kind="tinted"
            icon="plus"
            label={t('assets.form.add')}
            onPress={() => router.push('/assets/new')}
            testID="inspections-add-asset"
          />
        )
      }
      query={query}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(inspection) => (
        <InspectionCard showsSubject inspection={inspection}>
          <ReportDefectButton inspection={inspection} />
        </InspectionCard>
      )}
      controls={
        mayInspect && (
          <Segmented
            label={t('assets.scope.label')}
            choices={scopes}
            value={scope}
            onChange={(chosen) => change({ scope: chosen })}
            testID="inspections-scope"
          />
        )
      }
      empty={
        <EmptyNotice
          icon="clipboard"
          title={t('assets.noInspections')}
          hint={t('assets.noInspectionsHint')}
        />
      }
      footer={
        mayInspect && (
          <Button
            icon="plus"
            label={t('capture.inspection.title')}
            onPress={() => router.push('/inspections/new')}
            testID="inspections-new"
          />
        )
      }
    />
  );
}
