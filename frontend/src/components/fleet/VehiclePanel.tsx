import { vehicleStatusOf, type Vehicle } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveItem, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useMay } from '@/src/hooks/use-session';
import { PanelHeading } from '../map/PanelHeading';
import { Button, IconDisc, Row } from '../ui';
import { openVehicle } from './vehicle-links';
import { STATUS_LOOKS } from './vehicle-looks';
import { VehicleFigures } from './VehicleFigures';

interface VehiclePanelProps {
  vehicles: Watched<Vehicle>;
  id: string;
  isFollowing: boolean;
  onFollowChange(isFollowing: boolean): void;
}

/** Roles without Vehicle Detail get the name, the status and the last update. */
export function VehiclePanel({
  vehicles,
  id,
  isFollowing,
  onFollowChange,
}: VehiclePanelProps): ReactNode {
  const { t } = useTranslation();
  const mayMonitor = useMay('monitor_fleet');
  const { item: vehicle, now } = useLiveItem(vehicles, id);
  if (!vehicle)
    return <PanelHeading title={t(vehicle === null ? 'fleet.unknown' : 'common.loading')} />;
  const { name, plate, lastPing } = vehicle;
  const status = vehicleStatusOf(lastPing, now);
  const { icon, tone } = STATUS_LOOKS[status];
  return (
    <>
      <PanelHeading
        leading={<IconDisc name={icon} tone={tone} size={48} />}
        title={name}
        lines={[
          [t(`terms.vehicleStatus.${status}`), mayMonitor && plate].filter(Boolean).join(' · '),
        ]}
      />
      <VehicleFigures lastPing={lastPing} now={now} showsSpeed={mayMonitor} />
      <Row wrap>
        {lastPing && (
          <Button
            kind="tinted"
            tone={isFollowing ? 'live' : 'secondary'}
            icon={isFollowing ? 'check' : 'crosshair'}
            label={t(isFollowing ? 'fleet.following' : 'fleet.follow')}
            onPress={() => onFollowChange(!isFollowing)}
            style={styles.action}
            testID="vehicle-panel-follow"
          />
        )}
        {mayMonitor && (
          <Button
            icon="arrow-right"
            label={t('fleet.details')}
            onPress={() => openVehicle(id)}
            style={styles.action}
            testID="vehicle-panel-open"
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
