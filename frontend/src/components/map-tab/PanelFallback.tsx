import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, ErrorNotice, type QueryProgress } from '@/src/components/ui';
import { sizes, space, useTheme } from '@/src/theme';

/** In a panel whose record has not come: a spinner, or why not and a way to try again. */
export function PanelFallback({ query }: { query: QueryProgress }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (!query.error)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={tones.muted}
        style={styles.spinner}
      />
    );
  return (
    <>
      <View style={styles.clearOfClose}>
        <ErrorNotice error={query.error} />
      </View>
      <Button
        kind="tinted"
        icon="rotate-cw"
        label={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { height: 2 * sizes.fieldTarget },
  clearOfClose: { paddingRight: sizes.target - space.md },
});
