import { useEffect, useState } from 'react';
import { logged } from '@/src/application/log';
import type { MapIconImage } from './map-icons';

/** Empty at first: the pictures come with the map's code, since signing in needs neither. */
export function useMapIcons(): Record<string, MapIconImage> {
  const [icons, setIcons] = useState({});
  useEffect(() => {
    import('./maplibre-map.web').then(
      ({ MAP_ICONS }) => setIcons(MAP_ICONS),
      logged('load the map icons'),
    );
  }, []);
  return icons;
}
