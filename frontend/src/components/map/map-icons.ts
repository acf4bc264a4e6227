import icons from '@/assets/map/icons.json';

export interface MapIconImage {
  uri: string;
  width: number;
  height: number;
  scale: number;
}

/** Bundled as data, so that pins draw with no request and no signal. scripts/tasks/map-icons.ts draws them. */
export const MAP_ICONS: Record<string, MapIconImage> = icons;
