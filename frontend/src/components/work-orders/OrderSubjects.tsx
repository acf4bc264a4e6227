import { placeOfOrder, type OrderAsset, type OrderJob, type WorkOrder } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useInspections } from '@/src/hooks/inspections/use-inspections';
import { placeText } from '@/src/i18n/place-text';
import { space } from '@/src/theme';
import { AssetIcon } from '../map/MapIcon';
import { MiniMap } from '../map/MiniMap';
import { PhotoStrip } from '../photos/PhotoStrip';
import { Card, Column, LinkRow } from '../ui';

export function OrderAssetRow({ asset }: { asset: OrderAsset }): ReactNode {
  const { t } = useTranslation();
  const typeName = useAssetTypeName()(asset.type);
  return (
    <LinkRow
      leading={<AssetIcon type={asset.type} size={40} />}
      title={asset.name || typeName}
      hint={[asset.name && typeName, placeText(t, asset), asset.externalId]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => router.push(`/assets/${asset.id}`)}
      testID="order-asset"
    />
  );
}

export function OrderStreetRow({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="git-commit"
      title={name || t('common.unnamedRoad')}
      hint={t('assets.wholeStreet')}
      onPress={() => router.push(`/streets/${id}`)}
      testID="order-street"
    />
  );
}

export function OrderJobCard({ job }: { job: OrderJob }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding="none">
      <LinkRow
        icon="layers"
        tone="info"
        title={job.name}
        hint={t('jobs.partOf', { count: job.orderCount })}
        onPress={() => router.navigate(`/jobs/${job.id}`)}
        testID="order-job"
      />
    </Card>
  );
}

/** The photos of the inspection that an asset's order answers. */
function FaultPhotos({ assetId, issuedAt }: { assetId: string; issuedAt: string }): ReactNode {
  const latest = useInspections({ assetId }).items?.find(({ createdAt }) => createdAt <= issuedAt);
  if (!latest || latest.result === 'pass') return null;
  return (
    <Column style={styles.inset}>
      <PhotoStrip photos={latest.photos} size={96} testID="order-fault-photos" />
    </Column>
  );
}

/** The asset or street that an order is for. With a defect, the defect's card has the photos and the map. */
export function OrderSubjectCard({ order }: { order: WorkOrder }): ReactNode {
  const { defect, asset, street } = order;
  const place = placeOfOrder(order);
  if (!place || !(asset ?? street)) return null;
  const { lat, lng } = place;
  return (
    <Column>
      <Card padding="none">
        {asset && <OrderAssetRow asset={asset} />}
        {asset && !defect && <FaultPhotos assetId={asset.id} issuedAt={order.createdAt} />}
        {street && <OrderStreetRow {...street} />}
      </Card>
      {!defect && (
        <MiniMap
          point={place}
          onPress={() =>
            router.dismissTo({
              pathname: '/map',
              params: { lat, lng, ...(asset && { assetId: asset.id }) },
            })
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md, paddingBottom: space.md },
});
