import type { Asset, DefectPin } from '@road-inspect/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lookOf } from '@/src/application/map/defect-drawing';
import type { Pinned } from '@/src/application/map/selection';
import { Button, LinkRow } from '@/src/components/ui';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { placeBeside } from '@/src/i18n/place-text';
import { space } from '@/src/theme';
import { AssetIcon, MapIcon } from '../map/MapIcon';
import { PanelHeading } from '../map/PanelHeading';

const ROWS_AT_A_TIME = 25;

export function AssetRow({
  asset,
  away,
  onPress,
}: {
  asset: Asset;
  away?: string | null;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const typeName = useAssetTypeName()(asset.type);
  const hint = [
    [asset.name && typeName, asset.externalId, away].filter(Boolean).join(' · '),
    placeBeside(t, asset.name, asset),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <LinkRow
      leading={<AssetIcon type={asset.type} size={40} />}
      title={asset.name || typeName}
      hint={hint}
      onPress={onPress}
      testID={`map-asset-${asset.id}`}
    />
  );
}

/** Everything on one spot, so that each can be reached. */
export function SpotPanel({
  pins,
  assets,
  onChoose,
}: {
  pins: DefectPin[];
  assets: Asset[];
  onChoose(chosen: Pinned): void;
}): ReactElement {
  const { t } = useTranslation();
  const [rows, setRows] = useState(ROWS_AT_A_TIME);
  return (
    <>
      <PanelHeading title={t('map.panel.onThisSpot', { total: pins.length + assets.length })} />
      <View style={styles.rows}>
        {pins.slice(0, rows).map((pin) => (
          <LinkRow
            key={pin.id}
            leading={<MapIcon name={`${lookOf(pin)}-${pin.severity}`} />}
            title={t(`terms.defectType.${pin.type}`)}
            hint={`${t(`terms.defectStatus.${pin.status}`)} · ${t('common.severityOf', { severity: pin.severity })}`}
            onPress={() => onChoose({ kind: 'defect', id: pin.id, pin })}
            testID={`map-defect-${pin.id}`}
          />
        ))}
        {assets.map((asset) => (
          <AssetRow
            key={asset.id}
            asset={asset}
            onPress={() => onChoose({ kind: 'asset', id: asset.id, asset })}
          />
        ))}
      </View>
      {pins.length > rows && (
        <Button
          kind="tinted"
          label={t('map.panel.more')}
          onPress={() => setRows(rows + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });
