import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { newsOf, type NewsItem } from '@/src/application/news/news';
import { useSession } from '@/src/hooks/use-session';
import { space, toneFill, useTheme } from '@/src/theme';
import { AppText, Button, Column, Icon, Row } from '../ui';

interface NewsStripProps {
  /** The oldest unread item. */
  item: NewsItem;
  unreadCount: number;
  topInset: number;
}

/** Stays above every screen until the user answers it. */
export function NewsStrip({ item, unreadCount, topInset }: NewsStripProps): ReactNode {
  const { t } = useTranslation();
  const news = newsOf(useSession());
  const { backgroundColor } = toneFill(useTheme(), 'warning');
  const { id, message, href } = item;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function view(): void {
    news.markRead(id);
    router.navigate(href as Href);
  }

  return (
    <Column
      role="alert"
      gap={0}
      testID="news"
      style={[styles.strip, { backgroundColor, paddingTop: topInset + 12 }]}
    >
      <Row gap={12} style={styles.words}>
        <Icon name="bell" tone="warning" size={18} />
        <Column fill>
          <AppText variant="small">{message}</AppText>
        </Column>
      </Row>
      <Row wrap gap={0}>
        <Column fill>
          {unreadCount > 1 && (
            <AppText variant="caption" tone="secondary">
              {t('common.news.more', { count: unreadCount - 1 })}
            </AppText>
          )}
        </Column>
        {href && (
          <Button
            compact
            kind="bare"
            label={t('common.news.view')}
            onPress={view}
            testID="news-view"
          />
        )}
        <Button
          compact
          kind="bare"
          tone="warning"
          label={t('common.news.read')}
          onPress={() => news.markRead(id)}
          testID="news-read"
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg, paddingRight: space.sm },
  words: { alignItems: 'flex-start', paddingRight: space.md },
});
