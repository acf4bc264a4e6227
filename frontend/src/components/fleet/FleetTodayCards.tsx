import { heartbeatBadgeOf, VEHICLE_STATUSES, type Today } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFleetToday } from '@/src/hooks/fleet/use-fleet-today';
import { useVehicles } from '@/src/hooks/fleet/use-live-list';
import { useFormat } from '@/src/hooks/use-format';
import { space } from '@/src/theme';
import { Column, FigureStrip, IconDisc, LinkRow, TaskCard } from '../ui';
import { BADGE_LOOKS } from './devices/device-looks';
import { LivePause } from './LivePause';
import { openDevice, openVehicle } from './vehicle-links';
import { STATUS_LOOKS } from './vehicle-looks';
import { VehicleRow } from './VehicleRow';

/** Vehicles that fell silent and devices that failed. Nothing when there are none. */
export function FleetTroubleCards({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fleet, now } = useFleetToday(today);
  if (!fleet) return null;
  const { silentVehicles, silentCount, faultyDevices, faultyCount } = fleet;
  return (
    <>
      {silentCount > 0 && (
        <TaskCard
          isPressing
          icon="wifi-off"
          tone="warning"
          eyebrow={t('fleet.vehicles')}
          title={t('fleet.today.silent', { count: silentCount })}
          action={
            silentCount > silentVehicles.length
              ? {
                  label: t('fleet.today.seeAll'),
                  onPress: () => router.push('/vehicles?status=offline'),
                }
              : undefined
          }
          testID="today-silent"
        >
          <Column gap={0} style={styles.rows}>
            {silentVehicles.map(({ id, name, lastPing }) => (
              <VehicleRow
                key={id}
                id={id}
                name={name}
                status="offline"
                details={[lastPing && format.ago(lastPing.recordedAt, now)]}
                onPress={() => openVehicle(id)}
              />
            ))}
          </Column>
        </TaskCard>
      )}
      {faultyCount > 0 && (
        <TaskCard
          isPressing
          icon="cpu"
          tone="danger"
          eyebrow={t('devices.title')}
          title={t('fleet.today.faulty', { count: faultyCount })}
          action={
            faultyCount > faultyDevices.length
              ? { label: t('fleet.today.seeAll'), onPress: () => router.push('/devices') }
              : undefined
          }
          testID="today-faulty"
        >
          <Column gap={0} style={styles.rows}>
            {faultyDevices.map((device) => {
              const { id, name, health, lastHeartbeatAt } = device;
              const silence = lastHeartbeatAt
                ? t('devices.heard', { ago: format.ago(lastHeartbeatAt, now) })
                : t('fleet.neverReported');
              const { icon, tone } = BADGE_LOOKS[heartbeatBadgeOf(device, now)];
              return (
                <LinkRow
                  key={id}
                  title={name}
                  hint={health === 'fault' ? t('devices.reportsFault') : silence}
                  leading={<IconDisc name={icon} tone={tone} />}
                  onPress={() => openDevice(id)}
                />
              );
            })}
          </Column>
        </TaskCard>
      )}
    </>
  );
}

/** The whole fleet in three figures. */
export function FleetPulseCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fleet } = useFleetToday(today);
  const vehicles = useVehicles(false);
  if (!fleet) return null;
  const { moving, idle, offline } = fleet.vehicles;
  const total = moving + idle + offline;
  if (total === 0) return null;
  return (
    <TaskCard
      icon="truck"
      tone="live"
      eyebrow={t('fleet.eyebrow')}
      title={t('fleet.today.reporting', { reporting: moving + idle, total })}
      action={{
        label: t('fleet.today.openMap'),
        onPress: () => router.navigate('/map?layer=fleet'),
      }}
      testID="today-fleet"
    >
      <FigureStrip
        figures={VEHICLE_STATUSES.map((status) => ({
          label: t(`terms.vehicleStatus.${status}`),
          value: format.number(fleet.vehicles[status]),
          tone: STATUS_LOOKS[status].tone,
          onPress: () => router.push({ pathname: '/vehicles', params: { status } }),
        }))}
      />
      {fleet.devices.total > 0 && (
        <Column style={styles.rows}>
          <LinkRow
            icon="cpu"
            title={t('devices.healthy', fleet.devices)}
            onPress={() => router.push('/devices')}
            testID="today-devices"
          />
        </Column>
      )}
      <LivePause list={vehicles} />
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.md, marginVertical: -space.sm },
});
