import { correctionSchema, type Correction, type Defect } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/src/hooks/use-form';
import { SeverityTiles } from '../capture/SeverityTiles';
import { Button, SelectField, Sheet } from '../ui';
import { defectFilterGroups } from './DefectFilterFields';

interface CorrectionSheetProps {
  isOpen: boolean;
  defect: Defect;
  onValidate: (correction: Correction) => void;
  onClose: () => void;
}

export function CorrectionSheet({
  isOpen,
  defect,
  onValidate,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const groups = defectFilterGroups(t);
  const form = useForm(
    { type: defect.type, severity: defect.severity },
    { schema: correctionSchema },
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t('defects.correctTitle')}
      onClose={onClose}
      testID="correction-sheet"
      footer={
        <Button
          kind="tinted"
          tone="live"
          icon="check"
          label={t('defects.validate')}
          onPress={() => form.submit(onValidate)}
          testID="correction-confirm"
        />
      }
    >
      <SelectField {...groups.type} {...form.field('type')} testID="correction-type" />
      <SeverityTiles {...form.field('severity')} testID="correction-severity" />
    </Sheet>
  );
}
