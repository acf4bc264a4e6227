import type { OrderSite } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { MiniMap } from '../../map/MiniMap';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { Card, LinkRow, Section, SeverityBadge } from '../../ui';

/** The linked defect: what it is, its photos, and where. */
export function OrderSiteCard({
  site,
  isRepaired,
}: {
  site: OrderSite;
  isRepaired: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, lat, lng, severity } = site;
  return (
    <Section title={t('orders.linkedDefect')}>
      <Card padding="none">
        <LinkRow
          leading={<SeverityBadge severity={severity} size={36} />}
          title={t(`terms.defectType.${site.type}`)}
          hint={site.roadName ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          onPress={() => router.push(`/defects/${id}`)}
          testID="order-defect"
        />
        {site.photos.length > 0 && (
          <View style={styles.photos}>
            <PhotoStrip photos={site.photos} size={96} testID="order-defect-photos" />
          </View>
        )}
      </Card>
      <MiniMap
        point={site}
        defect={{ severity, status: isRepaired ? 'resolved' : 'validated' }}
        onPress={() => router.dismissTo(`/map?lat=${lat}&lng=${lng}&defectId=${id}`)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: { paddingHorizontal: space.md, paddingBottom: space.md },
});
