import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/src/theme';
import { AppText, Capitals } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface PageHeadingProps {
  title: string;
  /** Small capitals above the title. */
  eyebrow?: string | undefined;
  /** One muted line below it. */
  subtitle?: string | undefined;
  /** Buttons or tags at the right. */
  trailing?: ReactNode;
}

/** A screen opened by a link has nothing behind it, so it goes to the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/map');
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-left"
      kind={isFloating ? 'floating' : 'outlined'}
      label={t('common.back')}
      onPress={goBack}
      testID="page-back"
    />
  );
}

export function PageHeading({ title, eyebrow, subtitle, trailing }: PageHeadingProps): ReactNode {
  return (
    <Column gap={6}>
      {eyebrow ? <Capitals>{eyebrow}</Capitals> : null}
      <Row spread gap={space.md}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5} testID="page-title">
          {title}
        </AppText>
        {trailing}
      </Row>
      {subtitle ? (
        <AppText variant="small" tone="muted">
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}
