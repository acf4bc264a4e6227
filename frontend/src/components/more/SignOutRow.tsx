import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppCore } from '@/src/context/app-core';
import { askToConfirm } from '@/src/context/overlays';
import { useUnsentCounts } from '@/src/hooks/outbox/use-field-work';
import { useIsOnPatrol } from '@/src/hooks/patrol/use-patrol';
import { LinkRow } from '../ui';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useAppCore();
  const unsent = useUnsentCounts().total + Number(useIsOnPatrol());

  async function signOut(): Promise<void> {
    const warning = unsent > 0 ? `${t('outbox.signOutWarning', { count: unsent })}\n\n` : '';
    const question = {
      title: t('more.signOutQuestion'),
      message: warning + t('more.signOutHint'),
      confirmLabel: t('more.signOut'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await sessions.signOut();
  }

  return (
    <LinkRow
      icon="log-out"
      tone="danger"
      title={t('more.signOut')}
      trailing={null}
      onPress={() => void signOut()}
      testID="more-sign-out"
    />
  );
}
