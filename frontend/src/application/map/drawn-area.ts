import {
  boundsInView,
  isWithinBounds,
  toLatLng,
  type Bounds,
  type Position,
} from '@road-inspect/domain';
import type { FeatureCollection } from 'geojson';
import { collectionOf, NO_FEATURES, type MapView } from './map-source';

/** What is in view, and half a screen to each side, so that a short pan changes nothing. */
export interface DrawnArea {
  bounds: Bounds;
  wholeZoom: number;
}

/** Gives `held` itself for as long as it covers the view at the same whole zoom. */
export function drawnAreaOf({ camera, size }: MapView, held?: DrawnArea): DrawnArea {
  const [west, south, east, north] = boundsInView(camera, size);
  const wholeZoom = Math.floor(camera.zoom);
  const corners = [
    { lng: west, lat: south },
    { lng: east, lat: north },
  ];
  if (
    held?.wholeZoom === wholeZoom &&
    corners.every((corner) => isWithinBounds(corner, held.bounds))
  )
    return held;
  return {
    bounds: boundsInView(camera, { width: size.width * 2, height: size.height * 2 }),
    wholeZoom,
  };
}

/** Keeps the points within bounds. Its result stays the same object until one of those changes. */
export function pointCropper(): (all: FeatureCollection, bounds: Bounds) => FeatureCollection {
  let last = NO_FEATURES;
  return (all, bounds) => {
    const kept = all.features.filter(
      ({ geometry }) =>
        geometry.type !== 'Point' ||
        isWithinBounds(toLatLng(geometry.coordinates as Position), bounds),
    );
    if (
      kept.length !== last.features.length ||
      kept.some((point, index) => point !== last.features[index])
    )
      last = collectionOf(kept);
    return last;
  };
}
