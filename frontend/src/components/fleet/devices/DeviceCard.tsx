import { heartbeatBadgeOf, isDeviceOffline, type Device } from '@road-inspect/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveItem, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { space } from '@/src/theme';
import { AppText, Card, Column, Icon, IconDisc, ProgressBar, Row, Tag } from '../../ui';
import { useFleetWords } from '../use-fleet-words';
import { openDevice } from '../vehicle-links';
import { BADGE_LOOKS, HEALTH_TONES } from './device-looks';

const LOW_BATTERY_PCT = 20;
const FULL_STORAGE_PCT = 90;

function Gauge({
  label,
  percent,
  isWorrying,
}: {
  label: string;
  percent: number;
  isWorrying: boolean;
}): ReactNode {
  const tone = isWorrying ? 'warning' : 'secondary';
  return (
    <Column gap={6} style={styles.gauge}>
      <Row spread>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <AppText variant="caption" tone={tone} tabular>
          {useFormat().percent(percent / 100)}
        </AppText>
      </Row>
      <ProgressBar fraction={percent / 100} label={label} tone={isWorrying ? 'warning' : 'muted'} />
    </Column>
  );
}

export function DeviceGauges({
  device: { batteryPct, storagePct },
}: {
  device: Device;
}): ReactNode {
  const { t } = useTranslation();
  if (batteryPct === null && storagePct === null) return null;
  return (
    <Row wrap gap={space.md}>
      {batteryPct !== null && (
        <Gauge
          label={t('devices.battery')}
          percent={batteryPct}
          isWorrying={batteryPct <= LOW_BATTERY_PCT}
        />
      )}
      {storagePct !== null && (
        <Gauge
          label={t('devices.storage')}
          percent={storagePct}
          isWorrying={storagePct >= FULL_STORAGE_PCT}
        />
      )}
    </Row>
  );
}

/** The heartbeat's age in its badge's colour, and beside it the health that the device last reported. */
export function DeviceTags({ device, now }: { device: Device; now: number }): ReactNode {
  const { t } = useTranslation();
  const words = useFleetWords();
  const trueNow = useNow();
  const { id, lastHeartbeatAt, health } = device;
  const isOffline = isDeviceOffline(device, now);
  const badge = heartbeatBadgeOf(device, now);
  return (
    <Row wrap gap={6}>
      <Tag
        {...BADGE_LOOKS[badge]}
        label={lastHeartbeatAt ? words.age(lastHeartbeatAt, trueNow) : t('fleet.neverReported')}
        testID={`device-${badge}-${id}`}
      />
      {isOffline && lastHeartbeatAt && <Tag label={t('terms.vehicleStatus.offline')} />}
      {/* An "OK" from hours ago says nothing about now. */}
      {(!isOffline || health !== 'ok') && (
        <Tag tone={HEALTH_TONES[health]} label={t(`terms.deviceHealth.${health}`)} />
      )}
    </Row>
  );
}

export const LiveDeviceCard = memo(function LiveDeviceCard({
  devices,
  id,
}: {
  devices: Watched<Device>;
  id: string;
}): ReactNode {
  const { item: device, now } = useLiveItem(devices, id);
  if (!device) return null;
  const badge = heartbeatBadgeOf(device, now);
  return (
    <Card
      padding="row"
      edge={badge === 'red' ? 'danger' : undefined}
      onPress={() => openDevice(id)}
      style={styles.card}
      testID={`device-row-${id}`}
    >
      <Row gap={14}>
        <IconDisc name={device.streamUrl ? 'video' : 'cpu'} tone={BADGE_LOOKS[badge].tone} />
        <Column fill gap={6}>
          <AppText variant="strong">{device.name}</AppText>
          <DeviceTags device={device} now={now} />
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <DeviceGauges device={device} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 14, padding: space.md },
  gauge: { flexGrow: 1, flexBasis: 120 },
});
