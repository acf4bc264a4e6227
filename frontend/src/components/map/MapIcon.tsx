import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { assetIconName } from '@/src/application/map/network-drawings';
import { useMapIcons } from './use-map-icons';

/** One of the map's own symbols, for a legend or a row. The text beside it says what it means. */
export function MapIcon({ name, height }: { name: string; height?: number }): ReactElement | null {
  const icon = useMapIcons()[name];
  if (!icon) return null;
  const scale = (height ?? icon.height) / icon.height;
  return (
    <Image
      source={{ uri: icon.uri }}
      style={{ width: icon.width * scale, height: icon.height * scale }}
      aria-hidden
    />
  );
}

export function AssetIcon({ type, size = 36 }: { type: string; size?: number }): ReactElement {
  return <MapIcon name={assetIconName(type)} height={size} />;
}
