import type { OrderSite } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
      <Thumbnail photo={site.photos[0]} size={48} />
      <Column fill gap={2}>
        <AppText variant="strong">{site.roadName ? `${type} · ${site.roadName}` : type}</AppText>
        {hint ? (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <SeverityBadge severity={site.severity} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexShrink: 1 } });
