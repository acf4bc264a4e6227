import {
  DEFECT_STATUSES,
  SEVERE_FROM,
  severeCount,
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
  severe: number;
  worst: number;
  /** Fewer than `total` where the server sent counts in place of pins. */
  pins: DefectPin[];
  /** For a cell that counts one defect, which is then drawn as a pin. */
  loneStatus?: DefectPin['status'];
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
    severe: pin.severity >= SEVERE_FROM ? 1 : 0,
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
    severe: severeCount(bySeverity),
    worst: worstSeverity(bySeverity),
    pins: [],
    loneStatus: total === 1 ? DEFECT_STATUSES.find((status) => byStatus[status] === 1) : undefined,
  };
}

/** The least distance on screen, in points, between marks of which none, one or both are clusters. */
function spacingsAt(zoom: number): [number, number, number] {
  if (zoom >= STREET_ZOOM + 1) return [12, 24, 40];
  return zoom >= STREET_ZOOM - 1 ? [18, 30, 46] : [28, 42, 58];
}

/** The widest of those distances, on the Mercator square. */
export function reachAt(zoom: number): number {
  return spacingsAt(zoom)[2] / (TILE_POINTS * 2 ** zoom);
}

export const largestFirst = (a: Mark, b: Mark): number => b.total - a.total;

/** `first` as it was given, until another joins it and it becomes a copy. */
interface Cluster {
  first: Mark;
  mark: Mark;
}

function join(gathering: Cluster, other: Mark): void {
  if (gathering.mark === gathering.first)
    gathering.mark = { ...gathering.first, pins: gathering.first.pins.slice() };
  const { mark } = gathering;
  mark.total += other.total;
  mark.pending += other.pending;
  mark.severe += other.severe;
  mark.worst = Math.max(mark.worst, other.worst);
  for (const pin of other.pins) mark.pins.push(pin);
}

/** Each mark joins the nearest earlier one that it would crowd, which stays where it is. */
export function mergeCrowded(marks: readonly Mark[], zoom: number): Mark[] {
  const spacings = spacingsAt(zoom).map((points) => (points / (TILE_POINTS * 2 ** zoom)) ** 2);
  // Squares twice the reach: all that can crowd a mark is in the four around its nearest corner.
  const squares = 1 / (2 * reachAt(zoom));
  // Keys need only differ between neighbours, and small ones are the quickest to look up.
  const keyOf = (column: number, row: number): number => ((column & 0x3fff) << 14) | (row & 0x3fff);
  const grid = new Map<number, Cluster[]>();
  const clustersFound: Cluster[] = [];
  for (const mark of marks) {
    const { x, y } = mark;
    const column = Math.round(x * squares);
    const row = Math.round(y * squares);
    let nearest: Cluster | undefined;
    let least = Infinity;
    for (let corner = 0; corner < 4; corner++) {
      const neighbours = grid.get(keyOf(column - (corner & 1), row - (corner >> 1)));
      if (!neighbours) continue;
      for (const neighbour of neighbours) {
        const other = neighbour.mark;
        const distance = (other.x - x) * (other.x - x) + (other.y - y) * (other.y - y);
        const clusters = (other.total > 1 ? 1 : 0) + (mark.total > 1 ? 1 : 0);
        if (distance >= least || distance >= (spacings[clusters] ?? 0)) continue;
        nearest = neighbour;
        least = distance;
      }
    }
    if (nearest) {
      join(nearest, mark);
      continue;
    }
    const gathering = { first: mark, mark };
    const key = keyOf(Math.floor(x * squares), Math.floor(y * squares));
    if (!grid.get(key)?.push(gathering)) grid.set(key, [gathering]);
    clustersFound.push(gathering);
  }
  return clustersFound.map(({ mark }) => mark);
}
