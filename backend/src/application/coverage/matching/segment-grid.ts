import { METRES_PER_DEGREE, RADIANS, type LatLng } from '@road-inspect/domain';

/** About 55 m from south to north. */
const CELL_DEGREES = 0.0005;
const ROWS = 360 / CELL_DEGREES;

/** A straight piece of a line, which starts `startM` along its owner. */
export interface Segment<Owner> {
  owner: Owner;
  from: LatLng;
  to: LatLng;
  startM: number;
  lengthM: number;
}

/** The point of a line that is nearest to a place. */
export interface Projection<Owner> {
  owner: Owner;
  alongM: number;
  distanceM: number;
  /** The unit vector square to the line there, and how far the place lies that way. */
  normalEast: number;
  normalNorth: number;
  acrossM: number;
}

export function projectOnto<Owner>(segment: Segment<Owner>, place: LatLng): Projection<Owner> {
  const { owner, from, to, startM, lengthM } = segment;
  const eastScale = METRES_PER_DEGREE * Math.cos(place.lat * RADIANS);
  const x = (place.lng - from.lng) * eastScale;
  const y = (place.lat - from.lat) * METRES_PER_DEGREE;
  const runX = (to.lng - from.lng) * eastScale;
  const runY = (to.lat - from.lat) * METRES_PER_DEGREE;
  const runM = Math.sqrt(runX ** 2 + runY ** 2) || 1;
  const share = Math.min(1, Math.max(0, (x * runX + y * runY) / runM ** 2));
  return {
    owner,
    alongM: startM + lengthM * share,
    distanceM: Math.sqrt((x - runX * share) ** 2 + (y - runY * share) ** 2),
    normalEast: runY / runM,
    normalNorth: -runX / runM,
    acrossM: (x * runY - y * runX) / runM,
  };
}

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);

/** Finds the lines near a place. Unlike a packed tree, it can be filled between requests, a little at a time. */
export class SegmentGrid<Owner> {
  private readonly cells = new Map<number, Segment<Owner>[]>();

  add(segment: Segment<Owner>): void {
    const { from, to } = segment;
    const [runLng, runLat] = [to.lng - from.lng, to.lat - from.lat];
    // In steps, so that a long diagonal fills only the cells on its way.
    const steps = Math.ceil(Math.max(Math.abs(runLng), Math.abs(runLat)) / CELL_DEGREES) || 1;
    for (let step = 0; step < steps; step++) {
      const west = from.lng + (runLng * (runLng < 0 ? step + 1 : step)) / steps;
      const south = from.lat + (runLat * (runLat < 0 ? step + 1 : step)) / steps;
      for (let x = cellOf(west); x <= cellOf(west + Math.abs(runLng) / steps); x++) {
        for (let y = cellOf(south); y <= cellOf(south + Math.abs(runLat) / steps); y++) {
          const cell = this.cells.get(x * ROWS + y);
          if (!cell) this.cells.set(x * ROWS + y, [segment]);
          else if (cell.at(-1) !== segment) cell.push(segment);
        }
      }
    }
  }

  /** The nearest point of each owner that comes within `radiusM`. */
  near(place: LatLng, radiusM: number): Projection<Owner>[] {
    const reachLat = radiusM / METRES_PER_DEGREE;
    const reachLng = reachLat / Math.max(0.05, Math.cos(place.lat * RADIANS));
    const found: Projection<Owner>[] = [];
    for (let x = cellOf(place.lng - reachLng); x <= cellOf(place.lng + reachLng); x++) {
      for (let y = cellOf(place.lat - reachLat); y <= cellOf(place.lat + reachLat); y++) {
        for (const segment of this.cells.get(x * ROWS + y) ?? []) {
          const point = projectOnto(segment, place);
          if (point.distanceM > radiusM) continue;
          const earlier = found.find(({ owner }) => owner === point.owner);
          if (!earlier) found.push(point);
          else if (point.distanceM < earlier.distanceM) Object.assign(earlier, point);
        }
      }
    }
    return found;
  }
}
