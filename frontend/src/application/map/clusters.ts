import {
  TILE_POINTS,
  toWorld,
  worstSeverity,
  type DefectCell,
  type DefectPin,
  type LatLng,
} from '@road-inspect/domain';

/** Close enough to tell one side of a street from the other. */
export const STREET_ZOOM = 17;

/** One pin, or a cluster of them. */
export interface Mark extends LatLng {
  /** On the Mercator square. */
  x: number;
  y: number;
  total: number;
  pending: number;
  worst: number;
  /** Fewer than `total` where the server sent counts in place of pins. */
  pins: DefectPin[];
}

export function markOfPin(pin: DefectPin): Mark {
  const { x, y } = toWorld(pin);
  return {
    lat: pin.lat,
    lng: pin.lng,
    x,
    y,
    total: 1,
    pending: pin.status === 'pending' ? 1 : 0,
    worst: pin.severity,
    pins: [pin],
  };
}

export function markOfCell(cell: DefectCell): Mark {
  const { lat, lng, total, byStatus, bySeverity } = cell;
  return {
    lat,
    lng,
    ...toWorld(cell),
    total,
    pending: byStatus.pending,
    worst: worstSeverity(bySeverity),
    pins: [],
  };
}

/** The least distance on screen, in points, between marks of which none, one or both are clusters. */
function spacingsAt(zoom: number): [number, number, number] {
  if (zoom >= STREET_ZOOM + 1) return [12, 24, 40];
  return zoom >= STREET_ZOOM - 1 ? [18, 30, 46] : [28, 42, 58];
}

/** Each mark joins the nearest earlier one that it would crowd, which stays where it is. */
export function mergeCrowded(marks: readonly Mark[], zoom: number): Mark[] {
  const scale = TILE_POINTS * 2 ** zoom;
  const spacings = spacingsAt(zoom).map((points) => (points / scale) ** 2);
  // Squares twice the widest spacing: all that can crowd a mark is in the four around its nearest corner.
  const squares = scale / (2 * spacingsAt(zoom)[2]);
  const grid = new Map<number, Mark[]>();
  const merged: Mark[] = [];
  for (const mark of marks) {
    const [column, row] = [Math.round(mark.x * squares), Math.round(mark.y * squares)];
    let nearest: Mark | undefined;
    let least = Infinity;
    for (let corner = 0; corner < 4; corner++) {
      const neighbours = grid.get((column - (corner & 1)) * 2 ** 26 + row - (corner >> 1));
      if (!neighbours) continue;
      for (const other of neighbours) {
        const distance = (other.x - mark.x) ** 2 + (other.y - mark.y) ** 2;
        if (
          distance >= least ||
          distance >= (spacings[Number(other.total > 1) + Number(mark.total > 1)] ?? 0)
        )
          continue;
        nearest = other;
        least = distance;
      }
    }
    if (nearest) {
      nearest.total += mark.total;
      nearest.pending += mark.pending;
      nearest.worst = Math.max(nearest.worst, mark.worst);
      nearest.pins.push(...mark.pins);
    } else {
      const kept = { ...mark, pins: mark.pins.slice() };
      const key = Math.floor(mark.x * squares) * 2 ** 26 + Math.floor(mark.y * squares);
      grid.set(key, [...(grid.get(key) ?? []), kept]);
      merged.push(kept);
    }
  }
  return merged;
}
