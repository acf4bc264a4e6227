import { distanceM, type Asset, type LatLng } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useFormat } from '@/src/hooks/use-format';
import { AssetIcon } from '../map/MapIcon';
import { AppText, LinkRow, type LinkRowProps } from '../ui';

type Named = Pick<Asset, 'name' | 'type' | 'roadName'>;
type AssetRowProps = Pick<LinkRowProps, 'onPress' | 'trailing' | 'testID'> &
  ({ asset: Named; from?: undefined } | { asset: Named & LatLng; from: LatLng | null });

/** Many an asset is named after its road, which then needs no second mention. */
export function roadBeside({ name, roadName }: Named): string | null {
  return roadName && !name.includes(roadName) ? roadName : null;
}

/** With `from`, its distance takes the place of the chevron. */
export function AssetRow(props: AssetRowProps): ReactNode {
  const { asset, from: _from, ...row } = props;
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
      hint={[asset.name && typeName, roadBeside(asset)].filter(Boolean).join(' · ')}
      trailing={distance ?? undefined}
      {...row}
    />
  );
}
