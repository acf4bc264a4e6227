import type { VehicleStatus } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, IconDisc, LinkRow } from '../ui';
import { STATUS_LOOKS } from './vehicle-looks';

interface VehicleRowProps {
  id: string;
  name: string;
  status: VehicleStatus;
  /** Follow the status on the second line. Empty ones are left out. */
  details: (string | null)[];
  /** A figure in place of the chevron. */
  figure?: string;
  onPress(): void;
}

export function VehicleRow({
  id,
  name,
  status,
  details,
  figure,
  onPress,
}: VehicleRowProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <LinkRow
      title={name}
      hint={[t(`terms.vehicleStatus.${status}`), ...details].filter(Boolean).join(' · ')}
      leading={<IconDisc name={icon} tone={tone} />}
      trailing={
        figure && (
          <Column>
            <AppText variant="strong" tabular>
              {figure}
            </AppText>
          </Column>
        )
      }
      onPress={onPress}
      testID={`vehicle-row-${id}`}
    />
  );
}
