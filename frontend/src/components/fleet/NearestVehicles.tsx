import { vehicleStatusOf, type LatLng } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNearestVehicles } from '@/src/hooks/fleet/use-nearest-vehicles';
import { useFormat } from '@/src/hooks/use-format';
import { useMay, useOnline } from '@/src/hooks/use-session';
import { space } from '@/src/theme';
import { AppText, Button, Card, Column, IconButton, Notice, Row, Section, Spinner } from '../ui';
import { openVehicle } from './vehicle-links';
import { VehicleRow } from './VehicleRow';

interface NearestVehiclesProps {
  place: LatLng;
  /** Offered beside each vehicle that belongs to a team. */
  onAssignTo(teamId: string): void;
}

/** Who could get to a place soonest. Only operations see it. */
export function NearestVehicles({ place, onAssignTo }: NearestVehiclesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const isAllowed = useMay('monitor_fleet');
  const { data, error, refetch } = useNearestVehicles(place);
  if (!isAllowed || data?.items.length === 0) return null;

  return (
    <Section title={t('fleet.nearest.title')}>
      {!online ? (
        <Notice tone="warning" icon="wifi-off" message={t('fleet.needsConnection')} />
      ) : error ? (
        <Notice tone="warning" icon="alert-triangle" message={t('common.loadFailed')}>
          <Button compact kind="tinted" label={t('common.retry')} onPress={() => void refetch()} />
        </Notice>
      ) : !data ? (
        <Spinner />
      ) : (
        <>
          <Card padding="none" testID="nearest-vehicles">
            {data.items.map(({ id, name, plate, lastPing, distanceM, teamId, teamName }) => {
              const status = vehicleStatusOf(lastPing, data.asOf);
              const silence =
                status === 'offline' && lastPing
                  ? format.ago(lastPing.recordedAt, data.asOf)
                  : null;
              return (
                <Row key={id} gap={0} style={teamId !== null && styles.withAction}>
                  <Column fill>
                    <VehicleRow
                      id={id}
                      name={name}
                      status={status}
                      details={[silence, teamName ?? plate]}
                      figure={format.distance(distanceM)}
                      onPress={() => openVehicle(id)}
                    />
                  </Column>
                  {teamId && (
                    <IconButton
                      icon="user-plus"
                      label={t('orders.assign.toTeam', { team: teamName })}
                      onPress={() => onAssignTo(teamId)}
                      testID={`vehicle-assign-${id}`}
                    />
                  )}
                </Row>
              );
            })}
          </Card>
          <AppText variant="caption" tone="muted">
            {t('fleet.nearest.hint')}
          </AppText>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ withAction: { paddingRight: space.sm } });
