import {
  boundsAround,
  boundsOf,
  centreOf,
  distanceM,
  partsOf,
  toLatLng,
  type Geometry,
} from '@road-inspect/domain';
import Flatbush from 'flatbush';
import { apart, nearestOn, Plane } from '../../application/streets/plane';

/** Saving a file with fewer decimals, or through another projection, moves its points this far at most. */
const TOLERANCE_M = 1;

/** How far any point of `from` lies from `to`. It gives up once that is over the tolerance. */
function farthestM(plane: Plane, from: Geometry, to: Geometry): number {
  // A lone point is a segment of no length.
  const segments = plane.segments(
    partsOf(to).map((part) => (part.length > 1 ? part : [...part, ...part]).flat()),
  );
  let farthest = 0;
  for (const position of partsOf(from).flat()) {
    const point = plane.point(position);
    const nearest = segments.reduce(
      (least, segment) => Math.min(least, apart(point, nearestOn(segment, point))),
      Infinity,
    );
    farthest = Math.max(farthest, nearest);
    if (farthest > TOLERANCE_M) break;
  }
  return farthest;
}

function gapM(first: Geometry, second: Geometry): number {
  const plane = new Plane(boundsOf(first));
  return Math.max(farthestM(plane, first, second), farthestM(plane, second, first));
}

/** Whichever way it is drawn, and with whatever points between its bends. */
export function isSameShape(first: Geometry, second: Geometry): boolean {
  return gapM(first, second) <= TOLERANCE_M;
}

export function startsAlike(first: Geometry, second: Geometry): boolean {
  const [a, b] = [first, second].map((geometry) => toLatLng(partsOf(geometry)[0]?.[0] ?? [0, 0]));
  return a !== undefined && b !== undefined && distanceM(a, b) <= TOLERANCE_M;
}

/** Finds the items that have a given shape, the closest first. */
export function shapeFinder<Item>(
  items: Item[],
  shapeOf: (item: Item) => Geometry,
): (shape: Geometry) => Item[] {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { lng, lat } = centreOf(boundsOf(shapeOf(item)));
    tree.add(lng, lat, lng, lat);
  }
  tree.finish();
  return (shape) =>
    tree
      .search(...boundsAround(centreOf(boundsOf(shape)), TOLERANCE_M))
      .flatMap((index) => items[index] ?? [])
      .map((item) => ({ item, gap: gapM(shape, shapeOf(item)) }))
      .filter(({ gap }) => gap <= TOLERANCE_M)
      .sort((a, b) => a.gap - b.gap)
      .map(({ item }) => item);
}
