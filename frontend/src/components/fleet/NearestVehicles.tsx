import {
  SECOND_MS,
  vehicleStatusOf,
  type LatLng,
  type NearVehicle,
  type Page,
} from '@road-inspect/domain';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defineKey } from '@/src/application/cache/query-keys';
import { useFormat } from '@/src/hooks/use-format';
import { useMay, useOnline, useSession } from '@/src/hooks/use-session';
import { AppText, Button, Card, Notice, Section, Spinner } from '../ui';
import { openVehicle } from './vehicle-links';
import { VehicleRow } from './VehicleRow';

const nearestKey = defineKey<Page<NearVehicle> & { asOf: number }, [LatLng]>('nearest-vehicles');

const REFRESH_MS = 10 * SECOND_MS;

/** Who could get to a place soonest. Only operations see it. */
export function NearestVehicles({ place: { lat, lng } }: { place: LatLng }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { api, now } = useSession();
  const online = useOnline();
  const isAllowed = useMay('monitor_fleet');
  const { data, error, refetch } = useQuery({
    queryKey: nearestKey({ lat, lng }),
    queryFn: async ({ signal }) => ({
      ...(await api.listNearestVehicles({ lat, lng }, { signal })),
      asOf: now(),
    }),
    enabled: isAllowed,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_MS,
    staleTime: 0,
    gcTime: REFRESH_MS,
  });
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
            {data.items.map(({ id, name, plate, lastPing, distanceM }) => {
              const status = vehicleStatusOf(lastPing, data.asOf);
              const detail =
                status === 'offline' && lastPing
                  ? format.ago(lastPing.recordedAt, data.asOf)
                  : plate;
              return (
                <VehicleRow
                  key={id}
                  id={id}
                  name={name}
                  status={status}
                  details={[detail]}
                  figure={format.distance(distanceM)}
                  onPress={() => openVehicle(id)}
                />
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
