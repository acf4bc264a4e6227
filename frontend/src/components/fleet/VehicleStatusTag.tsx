import type { VehicleStatus } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui';
import { STATUS_LOOKS } from './vehicle-looks';

export function VehicleStatusTag({
  status,
  testID,
}: {
  status: VehicleStatus;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag {...STATUS_LOOKS[status]} label={t(`terms.vehicleStatus.${status}`)} testID={testID} />
  );
}
