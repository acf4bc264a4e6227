import { distanceM, type Asset, type LatLng } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '@/src/hooks/assets/use-asset';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useInspections } from '@/src/hooks/inspections/use-inspections';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useRoughPosition } from '@/src/hooks/use-position';
import { useMay } from '@/src/hooks/use-session';
import { roadBeside } from '../inspections/AssetRow';
import { InspectionCard } from '../inspections/InspectionCard';
import { ResultTag } from '../inspections/ResultTag';
import { AssetIcon } from '../map/MapIcon';
import { MiniMap } from '../map/MiniMap';
import { AppText, Button, Capitals, EmptyState, ListPage, Row, WaitingPage } from '../ui';

function AssetDetail({ asset, position }: { asset: Asset; position: LatLng | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const mayInspect = useMay('inspect_asset');
  const typeName = useAssetTypeName()(asset.type);
  const { id, name, lat, lng, geometry } = asset;
  const { query, items } = useInspections({ assetId: id });
  // The list also knows of an inspection that has not been sent.
  const latest = items?.[0] ?? { result: asset.lastResult, createdAt: asset.lastInspectedAt };
  const away =
    position && t('assets.away', { distance: format.distance(distanceM(position, asset)) });

  return (
    <ListPage
      testID="asset"
      heading={{
        eyebrow: name ? typeName : t('capture.inspection.subject'),
        title: name || typeName,
        subtitle: [roadBeside(asset), away].filter(Boolean).join(' · '),
        trailing: <AssetIcon type={asset.type} size={48} />,
      }}
      query={query}
      items={items}
      keyOf={(inspection) => inspection.id}
      renderItem={(inspection) => <InspectionCard inspection={inspection} />}
      controls={
        <>
          <Row wrap testID="asset-latest">
            {latest.result && <ResultTag result={latest.result} />}
            <AppText variant="small" tone="secondary">
              {latest.createdAt
                ? t('assets.inspectedAgo', { ago: format.ago(latest.createdAt, now) })
                : t('assets.neverInspected')}
            </AppText>
          </Row>
          <MiniMap
            point={asset}
            geometry={geometry}
            height={160}
            onPress={() =>
              router.dismissTo({ pathname: '/map', params: { lat, lng, assetId: id } })
            }
          />
          <Capitals role="heading" aria-level={2} style={{ paddingTop: 8 }}>
            {t('assets.inspections')}
          </Capitals>
        </>
      }
      empty={
        <EmptyState
          icon="clipboard"
          title={t('assets.noInspections')}
          hint={t('assets.noInspectionsHint')}
        />
      }
      footer={
        mayInspect && (
          <Button
            icon="clipboard"
            label={t('assets.inspect')}
            onPress={() => router.push({ pathname: '/inspections/new', params: { assetId: id } })}
            testID="asset-inspect"
          />
        )
      }
    />
  );
}

export function AssetScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const position = useRoughPosition(10);
  const query = useAsset(id, position);
  if (query.data) return <AssetDetail asset={query.data} position={position} />;
  return <WaitingPage query={query} />;
}
