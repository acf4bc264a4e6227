import type { Action } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '@/src/hooks/use-session';
import { BlankSlate, Page } from '../ui';

/** Guards a route against deep links and a change of role. The backend refuses the calls as well. */
export function RoleGate({ action, children }: { action: Action; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useMay(action)) return children;
  return (
    <Page>
      <BlankSlate
        icon="lock"
        title={t('common.forbidden.title')}
        hint={t('common.forbidden.hint')}
        testID="state-forbidden"
      />
    </Page>
  );
}
