import { useEffect, useState } from 'react';
import { logged } from '@/src/application/log';
import type { MapIconImage } from './map-icons';

/** Empty at first: the pictures are a tenth of the download, and not needed to sign in. */
export function useMapIcons(): Record<string, MapIconImage> {
  const [icons, setIcons] = useState({});
  useEffect(() => {
    import('./map-icons').then(
      ({ MAP_ICONS }) => setIcons(MAP_ICONS),
      logged('load the map icons'),
    );
  }, []);
  return icons;
}
