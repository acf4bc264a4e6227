import type { Action } from '@road-inspect/domain';
import type { Href } from 'expo-router';
import type { IconName } from '../ui';

export const MORE_SECTIONS = ['tools', 'phone', 'account'] as const;

export interface MoreLink {
  /** Its row's `testID` is `more-<name>`. */
  name: string;
  section: (typeof MORE_SECTIONS)[number];
  icon: IconName;
  title: string;
  hint?: string;
  count?: number;
  href: Href;
  /** Hidden from roles that may not do this. */
  action?: Action;
}

export function useMoreLinks(): MoreLink[] {
  return [];
}
