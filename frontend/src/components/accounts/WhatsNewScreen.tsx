import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { Logo } from '../brand/Logo';
import { AppText, Card, Column, IconDisc, Page, Row } from '../ui';

const NEWS = [
  ['streets', 'map'],
  ['coverage', 'eye'],
  ['defects', 'edit-3'],
  ['run', 'navigation'],
  ['jobs', 'layers'],
  ['assets', 'box'],
] as const;

export function WhatsNewScreen(): ReactNode {
  const { t } = useTranslation();
  const heading = {
    eyebrow: t('common.appName'),
    title: t('account.news.title'),
    subtitle: t('account.news.version', { version: Constants.expoConfig?.version }),
  };
  return (
    <Page heading={heading} barTrailing={<Logo size={40} />} testID="whats-new">
      <Card>
        {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
        <Column role="list" tabIndex={0} gap={space.lg}>
          {NEWS.map(([item, icon]) => (
            <Row key={item} role="listitem" gap={space.md} style={styles.item}>
              <IconDisc name={icon} />
              <Column fill gap={2}>
                <AppText variant="strong">{t(`account.news.items.${item}.title`)}</AppText>
                <AppText variant="small" tone="muted">
                  {t(`account.news.items.${item}.text`)}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' } });
