import { isProblem } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Unreachable } from '@/src/application/unreachable';
import { useErrorText } from '@/src/hooks/use-error-text';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useOnline } from '@/src/hooks/use-session';
import { space, useTheme, type Tone } from '@/src/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string | undefined;
  tone?: Tone;
  action?: { label: string; onPress: () => void } | undefined;
  testID?: string;
}

/** Shown in place of content, and says what to do next. */
export function EmptyNotice({
  icon,
  title,
  hint,
  tone,
  action,
  testID,
}: EmptyStateProps): ReactNode {
  return (
    <View testID={testID} style={styles.centre}>
      <IconDisc name={icon} tone={tone ?? 'secondary'} size={56} />
      <Column>
        <AppText variant="subheading" centred>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="small" tone="muted" centred>
            {hint}
          </AppText>
        ) : null}
      </Column>
      {action && <Button compact kind="tinted" tone="action" style={styles.action} {...action} />}
    </View>
  );
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="state-loading" style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} color={useTheme().tones.muted} />
    </View>
  );
}

export interface QueryProgress {
  error: unknown;
  refetch(): Promise<unknown>;
}

/** What to show while a query has no data: loading, offline, or its error with a way to retry. */
export function QueryFallback({ query }: { query: QueryProgress }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
  if (!online || query.error instanceof Unreachable) {
    return (
      <EmptyNotice
        icon="wifi-off"
        tone="warning"
        title={t('offline.nothingSaved')}
        hint={t('offline.nothingSavedHint')}
        action={retry}
        testID="state-offline"
      />
    );
  }
  if (!query.error) return <Spinner />;
  const isFinal = isProblem(query.error, 'not_found', 'forbidden', 'invalid_input');
  return (
    <EmptyNotice
      icon="alert-triangle"
      tone="danger"
      title={t('common.loadFailed')}
      hint={errorText(query.error)}
      action={isFinal ? undefined : retry}
      testID="state-error"
    />
  );
}

/** The age of what is shown, when it could not be refreshed. Nothing otherwise. */
export function DataAge({
  query,
}: {
  query: { dataUpdatedAt: number; error: unknown };
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  useNow();
  if (query.dataUpdatedAt === 0 || (online && !query.error)) return null;
  return (
    <Row gap={6} testID="data-age">
      <Icon name="clock" tone="warning" size={14} />
      <AppText variant="small" tone="warning">
        {/* The cache stamps its data by the phone's clock. */}
        {t('offline.updated', { ago: format.ago(query.dataUpdatedAt, Date.now()) })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.md,
  },
  action: { alignSelf: 'center' },
});
