import { compassPointOf, HOUR_MS, MINUTE_MS, SECOND_MS } from '@road-inspect/domain';
import { useTranslation } from 'react-i18next';
import type { Stage } from '@/src/application/fleet/journey';
import { useFormat } from '@/src/hooks/use-format';
import { useSession } from '@/src/hooks/use-session';

const JUST_NOW_MS = 5 * SECOND_MS;

export interface FleetWords {
  speed(speedKmh: number): string;
  direction(heading: number): string;
  /** To the second for the first minute, and never rounded up past a status's threshold. */
  age(timestamp: string, now: number): string;
  /** To the minute. */
  length(milliseconds: number): string;
  /** A time of the last 24 hours. */
  clock(time: number): string;
  stage(stage: Stage): string;
}

export function useFleetWords(): FleetWords {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const length = (milliseconds: number): string => {
    const rounded = Math.round(milliseconds / MINUTE_MS) * MINUTE_MS;
    const [hours, minutes] = [Math.floor(rounded / HOUR_MS), (rounded % HOUR_MS) / MINUTE_MS];
    return t(hours > 0 ? 'fleet.hoursAndMinutes' : 'fleet.minutes', { hours, minutes });
  };
  return {
    length,
    speed: (speedKmh) => t('fleet.kmh', { value: format.number(speedKmh) }),
    direction: (heading) => t(`fleet.compass.${compassPointOf(heading)}`),
    age(timestamp, now) {
      const ageMs = Math.max(0, now - Date.parse(timestamp));
      if (ageMs < JUST_NOW_MS) return t('fleet.justNow');
      return ageMs < MINUTE_MS
        ? t('fleet.secondsAgo', { seconds: Math.floor(ageMs / SECOND_MS) })
        : format.ago(now - ageMs + (ageMs % MINUTE_MS), now);
    },
    clock: (time) =>
      format.date(time) === format.date(session.now())
        ? format.time(time)
        : t('fleet.yesterday', { time: format.time(time) }),
    stage: ({ kind, from, to, distanceM }) =>
      t(`fleet.trail.${kind}`, { length: length(to - from), distance: format.distance(distanceM) }),
  };
}
