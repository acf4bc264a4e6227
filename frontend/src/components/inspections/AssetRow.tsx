import { distanceM, type Asset, type LatLng } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { placeBeside } from '@/src/i18n/place-text';
import { AssetIcon } from '../map/MapIcon';
import { AppText, LinkRow, type LinkRowProps } from '../ui';

type Named = Pick<Asset, 'name' | 'type' | 'roadName'> & Partial<Pick<Asset, 'nearName'>>;
type AssetRowProps = Pick<LinkRowProps, 'onPress' | 'trailing' | 'testID'> &
  ({ asset: Named; from?: undefined } | { asset: Named & LatLng; from: LatLng | null });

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
      hint={[asset.name && typeName, placeBeside(t, asset.name, asset)].filter(Boolean).join(' · ')}
      trailing={distance ?? undefined}
      {...row}
    />
  );
}
