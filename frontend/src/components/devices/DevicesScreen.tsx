import { fleetCountsOf, foldForSearch, worstDevicesFirst, type Device } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices, usePicked, useProgress, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useDebounced } from '@/src/hooks/use-debounced';
import { useFormat } from '@/src/hooks/use-format';
import { space } from '@/src/theme';
import { LivePause } from '../fleet/LivePause';
import { SimulatedTag } from '../shell/SimulatedTag';
import { AppText, BlankSlate, Card, Column, ListPage, ProgressRing, Row, SearchField } from '../ui';
import { LiveDeviceCard } from './DeviceCard';

function HealthyShare({ devices }: { devices: Watched<Device> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const counts = usePicked(
    devices,
    ({ byId, now }) => fleetCountsOf([], [...(byId?.values() ?? [])], now).devices,
  );
  if (counts.total === 0) return null;
  const share = counts.healthy / counts.total;
  return (
    <Card padding="row" testID="devices-healthy">
      <Row gap={space.md}>
        <ProgressRing fraction={share} label={t('devices.healthy', counts)} size={68}>
          <AppText variant="label" tabular maxFontSizeMultiplier={1.2}>
            {format.percent(share)}
          </AppText>
        </ProgressRing>
        <Column fill gap={2}>
          <AppText variant="strong">{t('devices.healthy', counts)}</AppText>
          <AppText variant="small" tone="muted">
            {t('devices.healthyHint')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldForSearch(useDebounced(search));
  const devices = useDevices();
  const matches = ({ name, vehicleName }: Device): boolean =>
    wanted === '' || foldForSearch(`${name} ${vehicleName ?? ''}`).includes(wanted);
  const ids = usePicked(
    devices,
    ({ byId, now }) =>
      byId && worstDevicesFirst([...byId.values()].filter(matches), now).map(({ id }) => id),
  );

  return (
    <ListPage
      heading={{
        eyebrow: t('fleet.eyebrow'),
        title: t('devices.title'),
        trailing: <SimulatedTag />,
      }}
      query={useProgress(devices)}
      items={ids}
      keyOf={(id) => id}
      renderItem={(id) => <LiveDeviceCard devices={devices} id={id} />}
      listProps={{ maintainVisibleContentPosition: { disabled: true } }}
      controls={
        <>
          <HealthyShare devices={devices} />
          <SearchField
            label={t('devices.search')}
            value={search}
            onChangeText={setSearch}
            testID="devices-search"
          />
          <LivePause list={devices} />
        </>
      }
      empty={
        wanted ? (
          <BlankSlate
            icon="search"
            title={t('devices.noMatch')}
            action={{ label: t('common.clear'), onPress: () => setSearch('') }}
          />
        ) : (
          <BlankSlate icon="cpu" title={t('devices.none')} hint={t('devices.noneHint')} />
        )
      }
      testID="devices"
    />
  );
}
