import { distanceM, type Asset, type LatLng } from '@road-inspect/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { placeText } from '@/src/i18n/place-text';
import { AssetIcon } from '../map/MapIcon';
import { AppText, LinkRow, type LinkRowProps } from '../ui';

type Named = Pick<Asset, 'name' | 'type' | 'roadName'> & Partial<Pick<Asset, 'nearName'>>;
type AssetRowProps = Pick<LinkRowProps, 'onPress' | 'trailing' | 'testID'> &
  ({ asset: Named; from?: undefined } | { asset: Named & LatLng; from: LatLng | null });

/** Many an asset is named after its road, which then needs no second mention. */
export function roadBeside(t: TFunction, asset: Omit<Named, 'type'>): string | null {
  const { name, roadName, nearName } = asset;
  if (!roadName || !name.includes(roadName)) return placeText(t, asset);
  return nearName && !name.includes(nearName) ? t('streets.near', { name: nearName }) : null;
}

/** With `from`, its distance takes the place of the chevron. */
export function AssetRow(props: AssetRowProps): ReactNode {
  const { asset, from: _from, ...row } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const typeName = useAssetTypeName()(asset.type);
  const distance = props.from && (
    <AppText variant="label" tone="secondary" tabular>
      {format.distance(distanceM(props.from, props.asset))}
    </AppText>
  );
  return (
    <LinkRow
      leading={<AssetIcon type={asset.type} size={40} />}
      title={asset.name || typeName}
      hint={[asset.name && typeName, roadBeside(t, asset)].filter(Boolean).join(' · ')}
      trailing={distance ?? undefined}
      {...row}
    />
  );
}
