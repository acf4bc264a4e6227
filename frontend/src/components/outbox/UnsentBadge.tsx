import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadStatus } from '@/src/application/outbox/outbox-state';
import { useUploadStatus } from '@/src/hooks/outbox/use-field-work';
import type { Tone } from '@/src/theme';
import { Tag, type IconName } from '../ui';

export const UPLOAD_LOOKS: Record<
  UploadStatus,
  { tone: Tone; icon: IconName; word: 'waiting' | 'sending' | 'failed' }
> = {
  waiting: { tone: 'warning', icon: 'clock', word: 'waiting' },
  held: { tone: 'warning', icon: 'clock', word: 'waiting' },
  retrying: { tone: 'warning', icon: 'rotate-cw', word: 'waiting' },
  sending: { tone: 'info', icon: 'upload-cloud', word: 'sending' },
  failed: { tone: 'danger', icon: 'alert-triangle', word: 'failed' },
};

/** Marks a record that is still in the outbox. Nothing for any other. */
export function UnsentBadge({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const status = useUploadStatus(id);
  if (!status) return null;
  const { tone, icon, word } = UPLOAD_LOOKS[status];
  return <Tag tone={tone} icon={icon} label={t(`outbox.status.${word}`)} testID="unsent-badge" />;
}
