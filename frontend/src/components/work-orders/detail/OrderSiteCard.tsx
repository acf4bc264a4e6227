import type { OrderSite } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defectTitle } from '@/src/hooks/defects/use-defect-words';
import { useScan } from '@/src/hooks/scans/use-scan';
import { placeText } from '@/src/i18n/place-text';
import { space } from '@/src/theme';
import { MiniMap } from '../../map/MiniMap';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { ScanReadout } from '../../scans/ScanReadout';
import { Card, LinkRow, Section, SeverityBadge } from '../../ui';

/** How much to fill, for loading the truck. Left out while it cannot be had. */
function SiteScan({ scanId }: { scanId: string }): ReactNode {
  const scan = useScan(scanId).data;
  if (!scan) return null;
  return (
    <View style={styles.inset} testID="order-scan">
      <ScanReadout scan={scan} />
    </View>
  );
}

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
          title={defectTitle(t, site)}
          hint={placeText(t, site) ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          onPress={() => router.push(`/defects/${id}`)}
          testID="order-defect"
        />
        {site.photos.length > 0 && (
          <View style={styles.inset}>
            <PhotoStrip photos={site.photos} size={96} testID="order-defect-photos" />
          </View>
        )}
        {site.scanId && <SiteScan scanId={site.scanId} />}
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
  inset: { paddingHorizontal: space.md, paddingBottom: space.md },
});
