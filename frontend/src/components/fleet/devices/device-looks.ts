import type { DeviceHealth, HeartbeatBadge } from '@road-inspect/domain';
import type { Tone } from '@/src/theme';
import type { IconName } from '../../ui';

export const BADGE_LOOKS: Record<HeartbeatBadge, { tone: Tone; icon: IconName }> = {
  green: { tone: 'live', icon: 'activity' },
  amber: { tone: 'warning', icon: 'clock' },
  red: { tone: 'danger', icon: 'alert-triangle' },
};

export const HEALTH_TONES: Record<DeviceHealth, Tone> = {
  ok: 'secondary',
  warn: 'warning',
  fault: 'danger',
};
