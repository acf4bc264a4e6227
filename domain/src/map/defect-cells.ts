import {
  OPEN_DEFECT_STATUSES,
  type Defect,
  type DefectFilter,
  type DefectTraits,
} from '../contract/defect';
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
/** No cell is smaller than a tile of this zoom. */
export const FINEST_CELL_ZOOM = 19;

export type CountedTraits = Omit<DefectTraits, 'withdrawn'> & { withdrawn?: boolean };

export function traitsOf({
  status,
  severity,
  type,
  source,
  withdrawn,
}: DefectTraits): CountedTraits {
  return { status, severity, type, source, ...(withdrawn && { withdrawn: true }) };
}

/** The map shows open defects until a filter says otherwise. */
export function asMapFilter(filter: DefectFilter): DefectFilter {
  return filter.status?.length ? filter : { ...filter, status: [...OPEN_DEFECT_STATUSES] };
}

export function pinOf(
  defect: Omit<DefectPin, 'hasOpenOrder' | 'worsenedTo'> &
    Pick<Defect, 'openWorkOrderId' | 'worsenedTo'>,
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
    ...(defect.worsenedTo && { worsenedTo: defect.worsenedTo }),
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

/** The `index` of the tile's cell that a point inside it falls in. */
export function cellIndexOf(tile: Tile, { x, y }: WorldPoint): number {
  const across = 2 ** Math.min(CELL_DEPTH, FINEST_CELL_ZOOM - tile.z);
  const side = across * 2 ** tile.z;
  return (Math.floor(y * side) % across) * across + (Math.floor(x * side) % across);
}

/** Gathers defects, singly or already counted, into the cells of one tile. */
export class CellGrid {
  private readonly sums = new Map<number, { counts: DefectCounts; x: number; y: number }>();

  constructor(private readonly tile: Tile) {}

  add(traits: DefectTraits, count: number, point: WorldPoint): void {
    const index = cellIndexOf(this.tile, point);
    let sum = this.sums.get(index);
    if (!sum) this.sums.set(index, (sum = { counts: noDefects(), x: 0, y: 0 }));
    addToCounts(sum.counts, traits, count);
    sum.x += point.x * count;
    sum.y += point.y * count;
  }

  cells(): DefectCell[] {
    return [...this.sums].map(([index, { counts, x, y }]) => {
      const { lat, lng } = fromWorld({ x: x / counts.total, y: y / counts.total });
      return { ...counts, index, lat: toMicrodegree(lat), lng: toMicrodegree(lng) };
    });
  }
}

export const SEVERE_FROM = 4;

export function sumOfCounts(bySeverity: readonly number[]): number {
  return bySeverity.reduce((sum, count) => sum + count, 0);
}

export function severeCount(bySeverity: readonly number[]): number {
  return sumOfCounts(bySeverity.slice(SEVERE_FROM - 1));
}
