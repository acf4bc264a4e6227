import type { Asset } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResultTag } from '@/src/components/inspections/ResultTag';
import { UnsentInspectionBadge } from '@/src/components/outbox/UnsentInspectionBadge';
import { AppText, Button, Row } from '@/src/components/ui';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useMay } from '@/src/hooks/use-session';
import { placeBeside } from '@/src/i18n/place-text';
import { DueTag } from '../inspections/DueTag';
import { AssetIcon } from '../map/MapIcon';
import { PanelHeading } from '../map/PanelHeading';
import { useDistanceAway } from './use-distance-away';

export function AssetPanel({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const typeName = useAssetTypeName()(asset.type);
  const away = useDistanceAway(asset);
  const mayInspect = useMay('inspect_asset');
  const { id, name, lastResult, lastInspectedAt } = asset;
  return (
    <>
      <PanelHeading
        leading={<AssetIcon type={asset.type} size={48} />}
        title={name || typeName}
        lines={[
          placeBeside(t, asset.name, asset),
          [name && typeName, asset.externalId, away].filter(Boolean).join(' · '),
        ]}
      />
      <Row wrap>
        <UnsentInspectionBadge assetId={id} />
        {lastResult && <ResultTag result={lastResult} />}
        <DueTag asset={asset} />
        <AppText variant="small" tone="muted">
          {lastInspectedAt
            ? t('map.panel.inspected', { ago: format.ago(lastInspectedAt, now) })
            : t('map.panel.neverInspected')}
        </AppText>
      </Row>
      <Row wrap>
        <Button
          kind={mayInspect ? 'tinted' : 'main'}
          label={t('map.panel.details')}
          onPress={() => router.push(`/assets/${id}`)}
          style={styles.half}
          testID="map-panel-open"
        />
        {mayInspect && (
          <Button
            icon="clipboard"
            label={t('map.panel.inspect')}
            onPress={() => router.push({ pathname: '/inspections/new', params: { assetId: id } })}
            style={styles.half}
            testID="map-panel-inspect"
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
