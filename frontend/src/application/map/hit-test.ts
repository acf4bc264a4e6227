import {
  fromWorld,
  partsOf,
  TILE_POINTS,
  toLatLng,
  toWorld,
  type Geometry,
  type LatLng,
  type WorldPoint,
} from '@road-inspect/domain';
import type { Feature } from 'geojson';
import { currentFeatures, type MapSource } from './map-source';

/** Half of the smallest target for a thumb. */
const REACH_POINTS = 24;
/** A defect wins a tap unless an asset is nearer by this much. */
const ASSET_HANDICAP_POINTS = 8;
/** A teardrop's head is this far above the place that it marks. Such a feature has `lift` in its properties. */
export const PIN_LIFT = 20;

function distanceToStretch(from: WorldPoint, to: WorldPoint): number {
  const [alongX, alongY] = [to.x - from.x, to.y - from.y];
  const share = Math.min(
    1,
    Math.max(0, -(from.x * alongX + from.y * alongY) / (alongX ** 2 + alongY ** 2 || 1)),
  );
  return Math.hypot(from.x + alongX * share, from.y + alongY * share);
}

/** Where a place is on screen, in points from `origin`. */
export function screenOffset(place: LatLng, origin: LatLng, zoom: number): WorldPoint {
  const [from, to, scale] = [toWorld(origin), toWorld(place), TILE_POINTS * 2 ** zoom];
  return { x: (to.x - from.x) * scale, y: (to.y - from.y) * scale };
}

/** The place that is `offset` points on screen from `origin`. */
export function movedOnScreen(origin: LatLng, offset: WorldPoint, zoom: number): LatLng {
  const [{ x, y }, scale] = [toWorld(origin), TILE_POINTS * 2 ** zoom];
  return fromWorld({ x: x + offset.x / scale, y: y + offset.y / scale });
}

export function distanceOnScreen(
  geometry: Geometry,
  press: LatLng,
  zoom: number,
  lift = 0,
): number {
  let nearest = Infinity;
  for (const part of partsOf(geometry)) {
    let previous: WorldPoint | undefined;
    for (const position of part) {
      const point = screenOffset(toLatLng(position), press, zoom);
      point.y -= lift;
      nearest = Math.min(nearest, distanceToStretch(previous ?? point, point));
      previous = point;
    }
  }
  return nearest;
}

/** Worked out here, not by the renderers, so that a tap finds the same things on every platform. */
export function featuresAt(sources: readonly MapSource[], press: LatLng, zoom: number): Feature[] {
  const isLine = (feature: Feature): number => Number(feature.geometry.type !== 'Point');
  const handicapOf = ({ properties }: Feature): number =>
    properties?.kind === 'asset' ? ASSET_HANDICAP_POINTS : 0;
  return sources
    .filter(({ isPressable }) => isPressable)
    .reverse()
    .flatMap((source) => currentFeatures(source).features)
    .map((feature) => ({
      feature,
      distance: distanceOnScreen(
        feature.geometry as Geometry,
        press,
        zoom,
        Number(feature.properties?.lift ?? 0),
      ),
    }))
    .filter(({ distance }) => distance <= REACH_POINTS)
    .sort(
      (a, b) =>
        isLine(a.feature) - isLine(b.feature) ||
        a.distance + handicapOf(a.feature) - b.distance - handicapOf(b.feature),
    )
    .map(({ feature }) => feature);
}

/** The nearest of the things under a thumb or, when one of them is selected already, the next in turn. */
export function nextUnderThumb(
  nearestFirst: readonly string[],
  selectedId: string | null | undefined,
): string | undefined {
  if (!selectedId || !nearestFirst.includes(selectedId)) return nearestFirst[0];
  const inTurn = [...nearestFirst].sort();
  return inTurn[(inTurn.indexOf(selectedId) + 1) % inTurn.length];
}
