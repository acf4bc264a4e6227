import type { InspectionResult } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/src/theme';
import { Tag, type IconName } from '../ui';

export const RESULT_LOOKS: Record<InspectionResult, { tone: Tone; icon: IconName }> = {
  pass: { tone: 'live', icon: 'check-circle' },
  needs_repair: { tone: 'warning', icon: 'tool' },
  fail: { tone: 'danger', icon: 'x-octagon' },
};

export function ResultTag({ result }: { result: InspectionResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag
      {...RESULT_LOOKS[result]}
      label={t(`terms.inspectionResult.${result}`)}
      testID="result-tag"
    />
  );
}
