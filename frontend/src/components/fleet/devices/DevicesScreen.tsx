import { fleetCountsOf, foldForSearch, worstDevicesFirst, type Device } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchFilterSchema } from '@/src/application/url-filter';
import { useDevices, usePicked, useProgress, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useFormat } from '@/src/hooks/use-format';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { space } from '@/src/theme';
import { SimulatedTag } from '../../accounts/SimulatedTag';
import {
  AppText,
  Card,
  Column,
  EmptyNotice,
  ListPage,
  ProgressRing,
  Row,
  SearchField,
} from '../../ui';
import { LivePause } from '../LivePause';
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
  const { filter, setFilter, search } = useUrlFilter(searchFilterSchema);
  const wanted = foldForSearch(filter.q ?? '');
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
          <SearchField label={t('devices.search')} {...search} testID="devices-search" />
          <LivePause list={devices} />
        </>
      }
      empty={
        wanted ? (
          <EmptyNotice
            icon="search"
            title={t('devices.noMatch')}
            action={{ label: t('common.clear'), onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyNotice icon="cpu" title={t('devices.none')} hint={t('devices.noneHint')} />
        )
      }
      testID="devices"
    />
  );
}
