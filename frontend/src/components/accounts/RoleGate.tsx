import type { Action } from '@road-inspect/domain';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '@/src/hooks/use-session';
import { EmptyNotice, Page } from '../ui';

/** Guards a route against deep links and a change of role. The backend refuses the calls as well. */
export function onlyFor(action: Action, Screen: ComponentType): ComponentType {
  return function RoleGate() {
    const { t } = useTranslation();
    if (useMay(action)) return <Screen />;
    return (
      <Page>
        <EmptyNotice
          icon="lock"
          title={t('common.forbidden.title')}
          hint={t('common.forbidden.hint')}
          testID="state-forbidden"
        />
      </Page>
    );
  };
}
