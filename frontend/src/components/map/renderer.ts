import type { Camera, LatLng } from '@road-inspect/domain';
import type { Ref } from 'react';
import type { MapSource } from '@/src/application/map/map-source';

export const ZOOM_RANGE = { min: 1, max: 20 } as const;

export interface RendererHandle {
  moveTo(camera: Camera, durationMs: number): void;
}

/** All that Mapbox on a phone and MapLibre in a browser are asked to do. */
export interface RendererProps {
  ref: Ref<RendererHandle>;
  initialCamera: Camera;
  /** Drawn from first to last. On a phone, one that is added later goes on top. */
  sources: MapSource[];
  /** `embedded` is for a map inside a page that scrolls. */
  gestures: 'full' | 'embedded' | 'none';
  label: string;
  /** Keeps the base map's attribution clear of what floats over the bottom edge. */
  bottomInset: number;
  onCameraChange(camera: Camera, isByUser: boolean): void;
  onPress(point: LatLng): void;
  onLongPress(point: LatLng): void;
}
