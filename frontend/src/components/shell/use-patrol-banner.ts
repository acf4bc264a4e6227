import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsOnPatrol } from '@/src/hooks/patrol/use-patrol';
import type { Banner } from './Banners';

/** So that nobody is recorded without knowing it. */
export function usePatrolBanner(): Banner | null {
  const { t } = useTranslation();
  const isOnPatrol = useIsOnPatrol();
  if (usePathname() === '/patrol' || !isOnPatrol) return null;
  return {
    testID: 'banner-patrol',
    icon: 'compass',
    tone: 'live',
    title: t('patrol.running'),
    link: { label: t('patrol.resume'), onPress: () => router.navigate('/patrol') },
  };
}
