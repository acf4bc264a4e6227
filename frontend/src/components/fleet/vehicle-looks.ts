import type { VehicleStatus } from '@road-inspect/domain';
import type { StageKind } from '@/src/application/fleet/journey';
import type { Tone } from '@/src/theme';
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
