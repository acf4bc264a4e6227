import type { Defect, DefectStatus } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/src/theme';
import { UnsentBadge } from '../outbox/UnsentBadge';
import { Tag, type IconName } from '../ui';

export const STATUS_LOOKS: Record<DefectStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'eye' },
  validated: { tone: 'info', icon: 'check' },
  rejected: { tone: 'muted', icon: 'x' },
  resolved: { tone: 'live', icon: 'check-circle' },
};

/** A defect's status or, until the server has it, its upload status. */
export function DefectStatusTag({
  defect,
  testID,
}: {
  defect: Pick<Defect, 'id' | 'status' | 'version'> & Partial<Pick<Defect, 'withdrawn'>>;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation();
  if (defect.version === 0) return <UnsentBadge id={defect.id} />;
  if (defect.withdrawn)
    return (
      <Tag
        tone="muted"
        icon="minus-circle"
        label={t('terms.defectAction.withdrawn')}
        testID={testID}
      />
    );
  return (
    <Tag
      {...STATUS_LOOKS[defect.status]}
      label={t(`terms.defectStatus.${defect.status}`)}
      testID={testID}
    />
  );
}

export function WorseTag({
  defect: { severity, worsenedTo },
}: {
  defect: { severity: number; worsenedTo?: number | null | undefined };
}): ReactNode {
  const { t } = useTranslation();
  if (!worsenedTo) return null;
  return (
    <Tag
      tone="danger"
      icon="trending-up"
      label={t('defects.worse.label', { from: severity, to: worsenedTo })}
      testID="worse-tag"
    />
  );
}
