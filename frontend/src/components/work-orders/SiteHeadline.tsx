import type { OrderSite } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { placeText } from '@/src/i18n/place-text';
import { AppText, Column, Row, SeverityBadge, Thumbnail } from '../ui';

/** What is to be repaired, and on which road. */
export function SiteHeadline({
  site,
  hint,
}: {
  site: OrderSite;
  hint?: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const type = t(`terms.defectType.${site.type}`);
  return (
    <Row gap={12} style={styles.row}>
      <Thumbnail photo={site.photos[0]} size={56}>
        <View style={styles.severity}>
          <SeverityBadge severity={site.severity} size={24} />
        </View>
      </Thumbnail>
      <Column fill gap={2}>
        <AppText variant="strong">{[type, placeText(t, site)].filter(Boolean).join(' · ')}</AppText>
        {hint ? (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  severity: { position: 'absolute', top: 3, left: 3 },
});
