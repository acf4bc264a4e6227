import type { ReactNode } from 'react';
import type { MapPress, MapSource } from '@/src/application/map/map-source';

/** What Defects and Fleet each put on the Map tab. Only the active one is shown. */
export interface MapModeParts {
  sources: MapSource[];
  /** Under the Defects / Fleet switch. */
  header: ReactNode;
  /** The bottom panel's content, or null while nothing is selected. */
  panel: ReactNode;
  /** In the sheet of layers. */
  legend: ReactNode;
  onPress(press: MapPress): void;
  onUserMove?(): void;
  onClosePanel(): void;
  onSearch(): void;
}
