import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { newsOf } from '@/src/application/news/news';
import { useAccessReminder } from '@/src/hooks/accounts/use-access-reminder';
import { useFormat } from '@/src/hooks/use-format';
import { useOnline, useSession } from '@/src/hooks/use-session';
import { space, toneFill, useTheme, type Tone } from '@/src/theme';
import { AppText, Button, Icon, IconButton, Row, WindowInsetsContext, type IconName } from '../ui';
import { NewsStrip } from './NewsStrip';
import { usePatrolBanner } from './use-patrol-banner';

export interface Banner {
  testID: string;
  icon: IconName;
  tone: Tone;
  title: string;
  hint?: string;
  onDismiss?: () => void;
  link?: { label: string; onPress: () => void };
}

function useOfflineBanner(): Banner | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return {
    testID: 'banner-offline',
    icon: 'wifi-off',
    tone: 'warning',
    title: t('offline.banner'),
    hint: t('offline.bannerHint'),
  };
}

function useAccessBanner(): Banner | null {
  const { t } = useTranslation();
  const format = useFormat();
  const reminder = useAccessReminder();
  if (!reminder) return null;
  return {
    testID: 'banner-access',
    icon: 'clock',
    tone: 'warning',
    title:
      reminder.daysLeft === 0
        ? t('account.access.endsToday')
        : t('account.access.endsIn', { count: reminder.daysLeft }),
    hint: t('account.access.hint', { date: format.calendarDate(reminder.lastDay) }),
    onDismiss: reminder.dismiss,
  };
}

function BannerStrip({ banner, topInset }: { banner: Banner; topInset: number }): ReactNode {
  const { t } = useTranslation();
  const { backgroundColor } = toneFill(useTheme(), banner.tone);
  return (
    <Row
      role="status"
      testID={banner.testID}
      style={[styles.strip, { backgroundColor, paddingTop: topInset }]}
    >
      <Icon name={banner.icon} tone={banner.tone} size={16} />
      <Row fill wrap style={styles.words}>
        <AppText variant="label" tone={banner.tone}>
          {banner.title}
        </AppText>
        {banner.hint ? (
          <AppText variant="caption" tone="secondary">
            {banner.hint}
          </AppText>
        ) : null}
      </Row>
      {banner.link && (
        <Button
          kind="bare"
          compact
          tone={banner.tone}
          {...banner.link}
          testID={`${banner.testID}-open`}
        />
      )}
      {banner.onDismiss && (
        <IconButton
          kind="bare"
          icon="x"
          label={t('common.close')}
          onPress={banner.onDismiss}
          testID={`${banner.testID}-close`}
        />
      )}
    </Row>
  );
}

/** Strips above every signed-in screen. They take the status bar's inset, so the screens below need none. */
export function Banners({ children }: { children: ReactNode }): ReactNode {
  const banners = [useAccessBanner(), useOfflineBanner(), usePatrolBanner()].filter(
    (banner) => banner !== null,
  );
  const insets = useSafeAreaInsets();
  const { unread } = useStore(newsOf(useSession()).store);
  const [news] = unread;
  const hasBanner = banners.length > 0 || news !== undefined;
  const insetsBelow = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  return (
    <View style={styles.fill}>
      {banners.map((banner, index) => (
        <BannerStrip key={banner.testID} banner={banner} topInset={index === 0 ? insets.top : 0} />
      ))}
      {news && (
        <NewsStrip
          key={news.id}
          item={news}
          unreadCount={unread.length}
          topInset={banners.length === 0 ? insets.top : 0}
        />
      )}
      <WindowInsetsContext value={insets}>
        <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { paddingLeft: space.lg, paddingRight: space.sm },
  words: { paddingVertical: space.sm, rowGap: 0 },
});
