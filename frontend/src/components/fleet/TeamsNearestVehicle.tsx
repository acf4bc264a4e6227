import { vehicleStatusOf, type LatLng } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearestVehicles } from '@/src/hooks/fleet/use-nearest-vehicles';
import { useFormat } from '@/src/hooks/use-format';
import { AppText, Column, Icon, Row } from '../ui';

/** One line, when a team has a live vehicle among those nearest to a place. */
export function TeamsNearestVehicle({
  place,
  teamId,
}: {
  place: LatLng;
  teamId: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useNearestVehicles(place);
  const vehicle = data?.items.find(
    (near) => near.teamId === teamId && vehicleStatusOf(near.lastPing, data.asOf) !== 'offline',
  );
  if (!vehicle) return null;
  return (
    <Row testID="team-nearest-vehicle">
      <Icon name="truck" tone="live" size={16} />
      <Column fill>
        <AppText variant="small" tone="secondary">
          {t('orders.assign.vehicleNear', {
            name: vehicle.name,
            distance: format.distance(vehicle.distanceM),
          })}
        </AppText>
      </Column>
    </Row>
  );
}
