import {
  anchorOf,
  partsOf,
  type Bounds,
  type Geometry,
  type LatLng,
  type Position,
} from '@road-inspect/domain';
import type { Projection } from './crs';
import { readEach, refusal, RowFault } from './faults';
import type { SourceRow } from './formats/source-table';
import { findGeometrySource } from './geometry-source';
import type { Reading } from './reading';

export interface PlacedRow extends SourceRow {
  at: LatLng;
  /** Left out for a point, which `at` holds in less memory. */
  shape: Geometry | undefined;
}

export function geometryOfRow({ at, shape }: PlacedRow): Geometry {
  return shape ?? { type: 'Point', coordinates: [at.lng, at.lat] };
}

/** About 20 km around the roads still counts as the organization's area. */
const AREA_MARGIN_DEGREES = 0.2;
const AT_ZERO = new RowFault('is at 0,0, which stands for an unknown position');

function isOnEarth([lng, lat]: Position): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
}

function isInArea([lng, lat]: Position, [west, south, east, north]: Bounds): boolean {
  const margin = AREA_MARGIN_DEGREES;
  return (
    lng >= west - margin && lng <= east + margin && lat >= south - margin && lat <= north + margin
  );
}

/** To a centimetre, so that one place saved in two formats is the same place. */
function rounded(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

function convertToDegrees(
  vertices: Position[],
  swap: boolean,
  project: Projection | undefined,
): void {
  for (const vertex of vertices) {
    if (vertex[0] === 0 && vertex[1] === 0) throw AT_ZERO;
    if (swap) vertex.reverse();
    const [lng, lat] = project ? project(...vertex) : vertex;
    vertex[0] = rounded(lng);
    vertex[1] = rounded(lat);
  }
}

type Doubt = 'offEarth' | 'swapped' | 'far';

function doubtAbout(vertices: Position[], area: Bounds | undefined): Doubt | undefined {
  const [[lng, lat] = [0, 0]] = vertices;
  if (!vertices.every(isOnEarth))
    return !isOnEarth([lng, lat]) && isOnEarth([lat, lng]) && (!area || isInArea([lat, lng], area))
      ? 'swapped'
      : 'offEarth';
  if (!area || isInArea([lng, lat], area)) return undefined;
  return isInArea([lat, lng], area) ? 'swapped' : 'far';
}

function describe(position: Position | undefined): string {
  return `latitude ${position?.[1]}, longitude ${position?.[0]}`;
}

/** Gives each row its geometry in WGS 84 degrees. Refuses a file whose positions are mostly implausible. */
export function placeRows(reading: Reading, needsLines: boolean): PlacedRow[] {
  const { table, finder, options, project, area, skipped, notices } = reading;
  const geometryIn = findGeometrySource(table, finder, {
    needsLines,
    isProjected: project !== undefined,
  });
  const doubted: Record<Doubt, { count: number; example?: string }> = {
    offEarth: { count: 0 },
    swapped: { count: 0 },
    far: { count: 0 },
  };
  let withPosition = 0;

  const placed = readEach(table.rows, skipped, (source): PlacedRow => {
    if (source.fault) throw new RowFault(source.fault);
    const geometry = geometryIn(source);
    const vertices = geometry.type === 'Point' ? [geometry.coordinates] : partsOf(geometry).flat();
    convertToDegrees(vertices, options.swap === true, project);
    withPosition++;

    const doubt = doubtAbout(vertices, area);
    if (doubt) {
      doubted[doubt].count++;
      doubted[doubt].example ??= `row ${source.row} has ${describe(vertices[0])}`;
      const stray = vertices.find((vertex) => !isOnEarth(vertex));
      if (stray) throw new RowFault(`has ${describe(stray)}, which is not on Earth`);
      if (doubt === 'swapped' && options.swap !== false)
        throw new RowFault(`has ${describe(vertices[0])}, which look swapped`);
    }
    const [lng, lat] = vertices[0] ?? [0, 0];
    return {
      row: source.row,
      cells: source.cells,
      shape: geometry.type === 'Point' ? undefined : geometry,
      at: vertices.length === 1 ? { lat, lng } : anchorOf(geometry),
    };
  });

  const { offEarth, swapped, far } = doubted;
  if (offEarth.count > withPosition / 2) {
    throw refusal(
      `The positions are not degrees (${offEarth.example}). If they are projected, name their coordinate system with --crs, such as --crs EPSG:2100.`,
    );
  }
  if (swapped.count > withPosition / 2 && options.swap !== false) {
    throw refusal(
      `Latitude and longitude look swapped: ${swapped.example}, which is ${area ? "far from the organization's roads" : 'not on Earth'}. ${options.swap ? 'Leave out --swap.' : 'Give --swap to exchange them, or --no-swap if they are right.'}`,
    );
  }
  if (far.count > 0)
    notices.push(`Far from the organization's roads: ${far.count} of the rows (${far.example}).`);
  const [first] = placed;
  if (!area && first) {
    notices.push(
      `There are no roads yet to check positions against. Row ${first.row} is at ${describe([rounded(first.at.lng), rounded(first.at.lat)])}.`,
    );
  }
  return placed;
}
