import type { LatLng } from '@road-inspect/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defectForm, inspectionForm } from '@/src/application/capture/capture-forms';
import { Segmented } from '../ui';

const FORMS = { defect: defectForm, inspection: inspectionForm };
type FormName = keyof typeof FORMS;

/** The map's "+" opens the commoner form at once, and this leads to the other. A long-pressed point goes along. */
export function FormSwitch({
  current,
  point,
}: {
  current: FormName;
  point: LatLng | undefined;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented<FormName>
      label={t('capture.switch.label')}
      choices={[
        { value: 'defect', label: t('capture.switch.defect') },
        { value: 'inspection', label: t('capture.switch.inspection') },
      ]}
      value={current}
      onChange={(name) => name !== current && router.replace(FORMS[name]({ point }).href as Href)}
      style={{ minWidth: 220, flexShrink: 1 }}
      testID="form-switch"
    />
  );
}
