import type { Correction, Defect } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const [type, setType] = useState(defect.type);
  const [severity, setSeverity] = useState(defect.severity);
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
          onPress={() => onValidate({ type, severity })}
          testID="correction-confirm"
        />
      }
    >
      <SelectField {...groups.type} value={type} onChange={setType} testID="correction-type" />
      <SeverityTiles value={severity} onChange={setSeverity} testID="correction-severity" />
    </Sheet>
  );
}
