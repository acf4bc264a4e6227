import { isDeviceOffline } from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices, useLiveItem, useProgress } from '@/src/hooks/fleet/use-live-list';
import { LivePause } from '../LivePause';
import { openVehicle } from '../vehicle-links';
import { SimulatedTag } from '../../accounts/SimulatedTag';
import { EmptyNotice, Card, Fact, LinkRow, Notice, Page, QueryFallback } from '../../ui';
import { DeviceGauges, DeviceTags } from './DeviceCard';
import { StreamFrame } from './StreamFrame';

export function LiveViewScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const devices = useDevices();
  const progress = useProgress(devices);
  const { item: device, now } = useLiveItem(devices, id);
  if (!device)
    return (
      <Page>
        {device === null ? (
          <EmptyNotice icon="cpu" title={t('devices.unknown')} />
        ) : (
          <QueryFallback query={progress} />
        )}
      </Page>
    );

  const { name, streamUrl, vehicleId, vehicleName } = device;
  return (
    <Page
      heading={{ eyebrow: t(streamUrl ? 'devices.liveView' : 'devices.one'), title: name }}
      barTrailing={<SimulatedTag />}
      testID="live-view"
    >
      {streamUrl ? (
        <StreamFrame
          key={id}
          name={name}
          streamUrl={streamUrl}
          isOffline={isDeviceOffline(device, now)}
          onRetry={() => void devices.refetch()}
        />
      ) : (
        <Notice icon="video-off" message={t('devices.stream.noCamera')} />
      )}
      <LivePause list={devices} />
      <Card>
        <Fact label={t('devices.heartbeat')} value={<DeviceTags device={device} now={now} />} />
        <DeviceGauges device={device} />
      </Card>
      {vehicleId && vehicleName ? (
        <Card padding="none">
          <LinkRow
            icon="truck"
            title={vehicleName}
            hint={t('devices.vehicleHint')}
            onPress={() => openVehicle(vehicleId)}
            testID="device-vehicle"
          />
        </Card>
      ) : null}
    </Page>
  );
}
