import { OPEN_DEFECT_STATUSES, type Defect, type DefectFilter } from '../contract/defect';
import {
  MAX_TILE_PINS,
  TILE_ZOOMS,
  type DefectCell,
  type DefectCounts,
  type DefectPin,
} from '../contract/map';
import { fromWorld, type Tile, type WorldPoint } from '../geo/tiles';

/** A tile's cells are the tiles this many zooms deeper: eight by eight. */
export const CELL_DEPTH = 3;

export type DefectTraits = Pick<Defect, keyof DefectFilter>;

/** The map shows open defects until a filter says otherwise. */
export function asMapFilter(filter: DefectFilter): DefectFilter {
  return filter.status?.length ? filter : { ...filter, status: [...OPEN_DEFECT_STATUSES] };
}

export function pinOf(
  defect: Omit<DefectPin, 'hasOpenOrder'> & Pick<Defect, 'openWorkOrderId'>,
): DefectPin {
  const { id, lat, lng, type, severity, status, source, version, openWorkOrderId } = defect;
  return {
    id,
    lat,
    lng,
    type,
    severity,
    status,
    source,
    version,
    hasOpenOrder: openWorkOrderId !== null,
  };
}

export function showsPins(tile: Tile, defectCount: number): boolean {
  return defectCount <= MAX_TILE_PINS || tile.z === TILE_ZOOMS.defects.max;
}

export function noDefects(): DefectCounts {
  return {
    total: 0,
    bySeverity: [0, 0, 0, 0, 0],
    byStatus: { pending: 0, validated: 0, rejected: 0, resolved: 0 },
  };
}

export function addToCounts(
  counts: DefectCounts,
  { severity, status }: DefectTraits,
  count: number,
): void {
  counts.total += count;
  counts.bySeverity[severity - 1] = (counts.bySeverity[severity - 1] ?? 0) + count;
  counts.byStatus[status] += count;
}

/** Zero when there are none. */
export function worstSeverity(bySeverity: readonly number[]): number {
  let worst = bySeverity.length;
  while (worst > 0 && !bySeverity[worst - 1]) worst--;
  return worst;
}

const toMicrodegree = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/** Gathers defects, singly or already counted, into the cells of one tile. */
export class CellGrid {
  private readonly side: number;
  private readonly sums = new Map<number, { counts: DefectCounts; x: number; y: number }>();

  constructor(tile: Tile) {
    this.side = 2 ** (tile.z + CELL_DEPTH);
  }

  add(traits: DefectTraits, count: number, { x, y }: WorldPoint): void {
    const key = Math.floor(y * this.side) * this.side + Math.floor(x * this.side);
    let sum = this.sums.get(key);
    if (!sum) this.sums.set(key, (sum = { counts: noDefects(), x: 0, y: 0 }));
    addToCounts(sum.counts, traits, count);
    sum.x += x * count;
    sum.y += y * count;
  }

  cells(): DefectCell[] {
    return [...this.sums.values()].map(({ counts, x, y }) => {
      const { lat, lng } = fromWorld({ x: x / counts.total, y: y / counts.total });
      return { ...counts, lat: toMicrodegree(lat), lng: toMicrodegree(lng) };
    });
  }
}
