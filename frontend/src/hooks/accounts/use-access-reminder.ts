import { accessReminderOf } from '@road-inspect/domain';
import { useState } from 'react';
import { useNow } from '../use-now';
import { useAccount } from '../use-session';

export interface AccessReminder {
  daysLeft: number;
  lastDay: string;
  dismiss(): void;
}

/** Null until the end of access is near. A dismissal is not stored, so every launch reminds again. */
export function useAccessReminder(): AccessReminder | null {
  const reminder = accessReminderOf(useAccount().organization, useNow());
  const [dismissedAt, setDismissedAt] = useState<number | null>(null);
  if (!reminder || reminder.daysLeft === dismissedAt) return null;
  return { ...reminder, dismiss: () => setDismissedAt(reminder.daysLeft) };
}
