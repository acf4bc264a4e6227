import { defectNumberText, type Withdrawal } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../ui';

export function WithdrawnNotice({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const { reason, byName, duplicateOf, duplicateOfNumber } = withdrawal;
  const message = t('defects.withdrawn.because', {
    name: byName ?? t('defects.someone'),
    reason: t(`terms.withdrawReason.${reason}`),
  });
  const number = defectNumberText(duplicateOfNumber);
  return (
    <Notice tone="muted" icon="minus-circle" message={message} testID="defect-withdrawn">
      {duplicateOf !== null && (
        <Button
          compact
          kind="tinted"
          label={number ? t('defects.withdrawn.open', { number }) : t('defects.update.keep')}
          onPress={() => router.push(`/defects/${duplicateOf}`)}
          testID="defect-open-kept"
        />
      )}
    </Notice>
  );
}
