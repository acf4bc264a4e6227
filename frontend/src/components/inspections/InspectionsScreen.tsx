import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInspections } from '@/src/hooks/use-inspections';
import { useAccount, useMay } from '@/src/hooks/use-session';
import { BlankSlate, Button, ListPage, Segmented } from '../ui';
import { InspectionCard } from './InspectionCard';

const SCOPES = ['mine', 'all'] as const;

/** Every inspection, those of free locations included, which no asset would show. */
export function InspectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const mayInspect = useMay('inspect_asset');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(
    user.role === 'inspector' ? 'mine' : 'all',
  );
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
      query={query}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(inspection) => <InspectionCard showsSubject inspection={inspection} />}
      controls={
        mayInspect && (
          <Segmented
            label={t('assets.scope.label')}
            choices={scopes}
            value={scope}
            onChange={setScope}
            testID="inspections-scope"
          />
        )
      }
      empty={
        <BlankSlate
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
