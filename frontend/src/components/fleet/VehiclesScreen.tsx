import {
  foldForSearch,
  VEHICLE_STATUSES,
  vehicleStatusOf,
  type Vehicle,
} from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { searchFilterSchema } from '@/src/application/url-filter';
import { usePicked, useProgress, useVehicles, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useFormat } from '@/src/hooks/use-format';
import { useMay } from '@/src/hooks/use-session';
import { useUrlFilter } from '@/src/hooks/use-url-filter';
import { radii } from '@/src/theme';
import { SimulatedTag } from '../accounts/SimulatedTag';
import { Card, EmptyNotice, ListPage, SearchField } from '../ui';
import { LivePause } from './LivePause';
import { StatusFilter } from './StatusFilter';
import { openVehicle, showOnMap } from './vehicle-links';
import { VehicleRow } from './VehicleRow';

const filterSchema = searchFilterSchema.extend({ status: z.enum(VEHICLE_STATUSES).optional() });

/** "nka1234" finds the plate NKA-1234. */
function squeeze(text: string): string {
  return foldForSearch(text).replace(/[\s-]/g, '');
}

/** Memoized for each vehicle, since it runs again on every ping. */
function matcherFor(search: string): (vehicle: Vehicle) => boolean {
  const wanted = squeeze(search);
  const answers = new Map<string, boolean>();
  return ({ name, plate }) => {
    if (wanted === '') return true;
    const text = `${name}/${plate}`;
    const answer = answers.get(text) ?? squeeze(text).includes(wanted);
    answers.set(text, answer);
    return answer;
  };
}

/** Shows nothing that a ping changes but the status, so that a moving fleet renders no row again. */
const LiveVehicleRow = memo(function LiveVehicleRow({
  vehicles,
  id,
  onOpen,
}: {
  vehicles: Watched<Vehicle>;
  id: string;
  onOpen(id: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const row = usePicked(vehicles, ({ byId, now }) => {
    const vehicle = byId?.get(id);
    if (!vehicle) return null;
    const { name, plate, lastPing } = vehicle;
    const status = vehicleStatusOf(lastPing, now);
    const silence =
      status !== 'offline'
        ? null
        : lastPing
          ? format.ago(lastPing.recordedAt, now)
          : t('fleet.neverReported');
    return { name, plate, status, silence };
  });
  return (
    row && (
      <Card padding="none" style={styles.row}>
        <VehicleRow
          id={id}
          name={row.name}
          status={row.status}
          details={[row.silence, row.plate]}
          onPress={() => onOpen(id)}
        />
      </Card>
    )
  );
});

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ opens?: string }>();
  const { filter, setFilter, change, search } = useUrlFilter(filterSchema);
  const { status, q = '' } = filter;
  const mayMonitor = useMay('monitor_fleet');
  const matches = useMemo(() => matcherFor(q), [q]);
  const vehicles = useVehicles();
  const ids = usePicked(
    vehicles,
    ({ byId, now }) =>
      byId &&
      [...byId.values()]
        .filter(
          (vehicle) =>
            (!status || vehicleStatusOf(vehicle.lastPing, now) === status) && matches(vehicle),
        )
        .map(({ id }) => id),
  );
  const onOpen = useMay('monitor_fleet') && params.opens !== 'map' ? openVehicle : showOnMap;

  return (
    <ListPage
      heading={{
        eyebrow: t('fleet.eyebrow'),
        title: t('fleet.vehicles'),
        trailing: <SimulatedTag />,
      }}
      query={useProgress(vehicles)}
      items={ids}
      keyOf={(id) => id}
      renderItem={(id) => <LiveVehicleRow vehicles={vehicles} id={id} onOpen={onOpen} />}
      controls={
        <>
          <SearchField
            label={t(mayMonitor ? 'fleet.search' : 'fleet.searchByName')}
            {...search}
            testID="vehicles-search"
          />
          <StatusFilter
            vehicles={vehicles}
            value={status}
            onChange={(chosen) => change({ status: chosen })}
          />
          <LivePause list={vehicles} />
        </>
      }
      empty={
        status || q ? (
          <EmptyNotice
            icon="search"
            title={t('fleet.noMatch')}
            action={{ label: t('common.clearFilters'), onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyNotice icon="truck" title={t('fleet.none')} hint={t('fleet.noneHint')} />
        )
      }
      testID="vehicles"
    />
  );
}

const styles = StyleSheet.create({ row: { borderRadius: radii.md } });
