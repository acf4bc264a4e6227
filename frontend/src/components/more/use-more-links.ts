import type { Action } from '@road-inspect/domain';
import { useTranslation } from 'react-i18next';
import { useUnsentCounts } from '@/src/hooks/outbox/use-field-work';
import type { IconName } from '../ui';

export const MORE_SECTIONS = ['tools', 'phone', 'account'] as const;

export interface MoreLink {
  /** It opens `/<name>`, and its row's `testID` is `more-<name>`. */
  name: string;
  section: (typeof MORE_SECTIONS)[number];
  icon: IconName;
  title: string;
  hint?: string;
  count?: number;
  /** Hidden from roles that may not do this. */
  action?: Action;
}

export function useMoreLinks(): MoreLink[] {
  const { t } = useTranslation();
  const unsent = useUnsentCounts().total;
  return [
    {
      name: 'outbox',
      section: 'phone',
      icon: 'upload-cloud',
      title: t('outbox.title'),
      hint: t('outbox.hint'),
      count: unsent,
    },
    {
      name: 'saved-areas',
      section: 'phone',
      icon: 'download-cloud',
      title: t('offline.areas.title'),
      hint: t('offline.areas.hint'),
    },
    {
      name: 'patrol',
      section: 'tools',
      icon: 'compass',
      title: t('patrol.title'),
      hint: t('patrol.hint'),
      action: 'patrol',
    },
    {
      name: 'inspections',
      section: 'tools',
      icon: 'clipboard',
      title: t('assets.inspections'),
      hint: t('assets.inspectionsHint'),
    },
    {
      name: 'streets',
      section: 'tools',
      icon: 'map',
      title: t('streets.title'),
      hint: t('streets.hint'),
      action: 'view_dashboard',
    },
    {
      name: 'planning',
      section: 'tools',
      icon: 'layers',
      title: t('planning.title'),
      hint: t('planning.hint'),
      action: 'manage_work_order',
    },
    {
      name: 'vehicles',
      section: 'tools',
      icon: 'truck',
      title: t('fleet.vehicles'),
      hint: t('fleet.vehiclesHint'),
      action: 'monitor_fleet',
    },
    {
      name: 'devices',
      section: 'tools',
      icon: 'video',
      title: t('devices.title'),
      hint: t('devices.hint'),
      action: 'monitor_fleet',
    },
    {
      name: 'dashboard',
      section: 'tools',
      icon: 'bar-chart-2',
      title: t('dashboard.title'),
      hint: t('dashboard.hint'),
      action: 'view_dashboard',
    },
    {
      name: 'reports',
      section: 'tools',
      icon: 'file-text',
      title: t('reports.title'),
      hint: t('reports.hint'),
      action: 'use_reports',
    },
    {
      name: 'profile',
      section: 'account',
      icon: 'user',
      title: t('account.profile.title'),
    },
    {
      name: 'change-password',
      section: 'account',
      icon: 'key',
      title: t('account.password.title'),
    },
    {
      name: 'whats-new',
      section: 'account',
      icon: 'star',
      title: t('account.news.title'),
    },
  ];
}
