import { SECOND_MS, vehicleStatusOf, type VehiclePosition } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/src/hooks/use-now';
import { AppText, FigureStrip } from '../ui';
import { useFleetWords } from './use-fleet-words';

/** Speed and last update. An offline vehicle's speed is unknown, so none is shown. */
export function VehicleFigures({
  lastPing,
  now,
  showsSpeed = true,
}: {
  lastPing: VehiclePosition | null;
  now: number;
  showsSpeed?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const words = useFleetWords();
  // `now` stands still while updates are paused, and an age must not.
  const trueNow = useNow(SECOND_MS);
  if (!lastPing) return <AppText tone="secondary">{t('fleet.neverReportedHint')}</AppText>;
  const status = vehicleStatusOf(lastPing, now);
  const speedLabel =
    status === 'moving'
      ? t('fleet.heading', { direction: words.direction(lastPing.heading) })
      : t('fleet.speed');
  return (
    <FigureStrip
      figures={[
        ...(showsSpeed && status !== 'offline'
          ? [{ label: speedLabel, value: words.speed(lastPing.speedKmh), testID: 'vehicle-speed' }]
          : []),
        {
          label: t('fleet.lastUpdate'),
          value: words.age(lastPing.recordedAt, trueNow),
          testID: 'vehicle-age',
        },
      ]}
    />
  );
}
