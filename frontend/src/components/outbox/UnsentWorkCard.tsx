import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCounts } from '@/src/hooks/outbox/use-field-work';
import { TaskCard } from '../ui';

const MAX_PRESSING_FIRST = ['failed', 'waiting', 'drafts', 'unreadable'] as const;

/** Today's reminder of work that is only on this phone. It needs nothing from the server. */
export function UnsentWorkCard(): ReactNode {
  const { t } = useTranslation();
  const counts = useUnsentCounts();
  const [title, ...others] = MAX_PRESSING_FIRST.filter((name) => counts[name] > 0).map((name) =>
    t(`outbox.count.${name}`, { count: counts[name] }),
  );
  if (title === undefined) return null;
  return (
    <TaskCard
      icon="upload-cloud"
      tone={counts.failed > 0 ? 'danger' : 'warning'}
      isPressing={counts.failed + counts.waiting > 0}
      eyebrow={t('outbox.today.eyebrow')}
      title={title}
      hint={others.join('\n')}
      action={{ label: t('outbox.open'), onPress: () => router.push('/outbox') }}
      testID="today-unsent"
    />
  );
}
