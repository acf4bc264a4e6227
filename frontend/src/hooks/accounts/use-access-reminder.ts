import { accessReminderDays } from '@road-inspect/domain';
import { useState } from 'react';
import { useNow } from '../use-now';
import { useAccount } from '../use-session';

export interface AccessReminder {
  daysLeft: number;
  endsAt: string;
  dismiss(): void;
}

/** Null until the end of access is near. A dismissal is not stored, so every launch reminds again. */
export function useAccessReminder(): AccessReminder | null {
  const endsAt = useAccount().organization.accessEndsAt;
  const daysLeft = accessReminderDays(endsAt, useNow());
  const [dismissedAt, setDismissedAt] = useState<number | null>(null);
  if (endsAt === null || daysLeft === null || daysLeft === dismissedAt) return null;
  return { daysLeft, endsAt, dismiss: () => setDismissedAt(daysLeft) };
}
