import type { VehicleStatus } from '@road-inspect/domain';
import type { StageKind } from '@/src/application/fleet/journey';
import type { Theme, Tone } from '@/src/theme';
import type { IconName } from '../ui';

interface Look {
  tone: Tone;
  icon: IconName;
}

export const STATUS_LOOKS: Record<VehicleStatus, Look> = {
  moving: { tone: 'live', icon: 'navigation-2' },
  idle: { tone: 'warning', icon: 'pause' },
  offline: { tone: 'muted', icon: 'wifi-off' },
};

/** A stage of a trail looks like the status that the vehicle had during it. */
export const STAGE_STATUSES: Record<StageKind, VehicleStatus> = {
  drive: 'moving',
  stop: 'idle',
  gap: 'offline',
};

/** Daylight's text tones are so dark that, as thin lines, they would pass for roads. */
export function trailColours({ isDark, tones }: Theme): Record<StageKind, string> {
  return {
    drive: isDark ? tones.live : '#0E9450',
    stop: isDark ? tones.warning : '#C26A00',
    gap: tones.secondary,
  };
}
