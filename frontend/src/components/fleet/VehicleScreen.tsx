import { vehicleStatusOf, type Trail, type Vehicle } from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gapsOf } from '@/src/application/fleet/journey';
import {
  useDevices,
  useLiveItem,
  usePicked,
  useProgress,
  useVehicles,
  type Watched,
} from '@/src/hooks/fleet/use-live-list';
import { useTrail } from '@/src/hooks/fleet/use-trail';
import { useFormat } from '@/src/hooks/use-format';
import { space } from '@/src/theme';
import { SimulatedTag } from '../accounts/SimulatedTag';
import {
  AppText,
  Button,
  Card,
  Column,
  EmptyNotice,
  Fact,
  Notice,
  Page,
  PageHeading,
  QueryFallback,
  Row,
  Section,
} from '../ui';
import { LiveDeviceCard } from './devices/DeviceCard';
import { LivePause } from './LivePause';
import { TrailCard } from './TrailCard';
import { useFleetWords } from './use-fleet-words';
import { openDevice, showOnMap } from './vehicle-links';
import { VehicleFigures } from './VehicleFigures';
import { VehicleStatusTag } from './VehicleStatusTag';

/** The only part of the screen that each ping renders again. */
function LiveHeading({ vehicles, id }: { vehicles: Watched<Vehicle>; id: string }): ReactNode {
  const { t } = useTranslation();
  const { item: vehicle, now } = useLiveItem(vehicles, id);
  if (!vehicle) return null;
  const status = (
    // In a box of its own, so that a long name wraps and the tag does not.
    <Row>
      <VehicleStatusTag status={vehicleStatusOf(vehicle.lastPing, now)} testID="vehicle-status" />
    </Row>
  );
  return (
    <Column gap={space.md}>
      <PageHeading
        eyebrow={vehicle.plate || t('fleet.eyebrow')}
        title={vehicle.name}
        trailing={status}
      />
      <VehicleFigures lastPing={vehicle.lastPing} now={now} />
      <LivePause list={vehicles} />
    </Column>
  );
}

function TrailTotals({ trail }: { trail: Trail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFleetWords();
  const gaps = gapsOf(trail);
  const distance = format.distance(trail.distanceM + gaps.distanceM);
  return (
    <Card testID="trail-totals">
      <Fact
        label={t('fleet.trail.distance')}
        value={gaps.distanceM > 0 ? t('fleet.trail.atLeast', { distance }) : distance}
        testID="trail-distance"
      />
      <Fact label={t('fleet.trail.drivingTime')} value={words.length(trail.drivingMs)} />
      <Fact label={t('fleet.trail.topSpeed')} value={words.speed(trail.topSpeedKmh)} />
      <Fact
        label={t('fleet.trail.stops')}
        value={format.number(trail.stops.length)}
        testID="trail-stops"
      />
      <Fact label={t('fleet.trail.gaps')} value={format.number(gaps.count)} testID="trail-gaps" />
      {gaps.distanceM > 0 && (
        <AppText variant="small" tone="warning" testID="trail-gap-note">
          {t('fleet.trail.gapNote', {
            length: words.length(gaps.durationMs),
            distance: format.distance(gaps.distanceM),
          })}
        </AppText>
      )}
    </Card>
  );
}

export function VehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicles = useVehicles();
  const progress = useProgress(vehicles);
  const { isLoaded, isKnown, hasPin, deviceId } = usePicked(vehicles, ({ byId }) => {
    const vehicle = byId?.get(id);
    return {
      isLoaded: byId !== undefined,
      isKnown: vehicle !== undefined,
      hasPin: Boolean(vehicle?.lastPing),
      deviceId: vehicle?.deviceId,
    };
  });
  const devices = useDevices(Boolean(deviceId));
  const hasCamera = usePicked(devices, ({ byId }) =>
    Boolean(deviceId && byId?.get(deviceId)?.streamUrl),
  );
  const query = useTrail(hasPin ? id : null);
  const trail = query.data;

  if (!isKnown)
    return (
      <Page>
        {isLoaded ? (
          <EmptyNotice icon="truck" title={t('fleet.unknown')} testID="vehicle-unknown" />
        ) : (
          <QueryFallback query={progress} />
        )}
      </Page>
    );
  const footer = hasPin && (
    <Row wrap>
      {hasCamera && deviceId && (
        <Button
          kind="tinted"
          icon="video"
          label={t('devices.liveView')}
          onPress={() => openDevice(deviceId)}
          style={styles.action}
          testID="vehicle-live-view"
        />
      )}
      <Button
        icon="crosshair"
        label={t('fleet.follow')}
        onPress={() => showOnMap(id)}
        style={styles.action}
        testID="vehicle-follow"
      />
    </Row>
  );
  return (
    <Page
      barTrailing={<SimulatedTag />}
      footer={footer}
      onRefresh={() => Promise.all([vehicles.refetch(), hasPin && query.refetch()])}
      testID="vehicle"
    >
      <LiveHeading vehicles={vehicles} id={id} />
      {hasPin && (
        <Section title={t('fleet.trail.title')}>
          {!trail ? (
            <QueryFallback query={query} />
          ) : trail.items.length === 0 ? (
            <Notice icon="moon" message={t('fleet.trail.empty')} testID="trail-empty" />
          ) : (
            <>
              <TrailCard key={id} vehicles={vehicles} vehicleId={id} trail={trail} />
              <TrailTotals trail={trail} />
            </>
          )}
        </Section>
      )}
      {deviceId && (
        <Section title={t('devices.one')}>
          <LiveDeviceCard devices={devices} id={deviceId} />
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
