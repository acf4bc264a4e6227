import { TILE_ZOOMS, type RoadCondition, type RoadTile } from '../contract/map';
import { ROAD_CLASSES, type RoadClass } from '../contract/network';
import type { Bounds } from '../geo/distance';
import type { Position } from '../geo/geometry';
import { tileBounds, type Tile } from '../geo/tiles';
import { TILE_POINTS } from './camera';

export interface TileableRoad {
  id: string;
  name: string;
  roadClass: RoadClass;
  lengthM: number;
  /** Longitudes and latitudes in turn, which takes a fifth of the memory of pairs. */
  lines: number[][];
}

/** Below this zoom a road is too thin to tap, so roads that look alike travel as one. */
const SEPARATE_ROADS_ZOOM = 14;
const NAMED_FROM_ZOOM: Record<RoadClass, number> = {
  motorway: 11,
  primary: 12,
  secondary: 13,
  tertiary: 13,
  local: 14,
  service: 14,
};
const SERVICE_ROADS_ZOOM = 13;
const MAX_TILE_ROADS = 9000;

/** The most important roads, and the longest among equals, when a tile cannot hold them all. */
export function roadsWorthDrawing<Road extends TileableRoad>(roads: Road[], tile: Tile): Road[] {
  const drawn =
    tile.z < SERVICE_ROADS_ZOOM ? roads.filter((road) => road.roadClass !== 'service') : roads;
  if (drawn.length <= MAX_TILE_ROADS) return drawn;
  const rank = ({ roadClass }: Road): number => ROAD_CLASSES.indexOf(roadClass);
  return [...drawn]
    .sort((a, b) => rank(a) - rank(b) || b.lengthM - a.lengthM)
    .slice(0, MAX_TILE_ROADS);
}

/** The runs of a line that touch the bounds, without the points closer together than `step` units. */
function encodeRuns(
  line: number[],
  [west, south, east, north]: Bounds,
  scale: number,
  step: number,
): number[][] {
  const runs: number[][] = [];
  let run: number[] = [];
  let [lastX, lastY] = [0, 0];
  function visit(at: number, leastStep: number): void {
    const x = Math.round((line[at] ?? 0) * scale);
    const y = Math.round((line[at + 1] ?? 0) * scale);
    if (run.length === 0) run.push(x, y);
    else if (Math.abs(x - lastX) + Math.abs(y - lastY) >= leastStep) run.push(x - lastX, y - lastY);
    else return;
    lastX = x;
    lastY = y;
  }
  function endRun(at: number): void {
    if (run.length === 0) return;
    visit(at, 1);
    if (run.length > 2) runs.push(run);
    run = [];
  }
  for (let at = 0; at + 3 < line.length; at += 2) {
    const [x1, y1, x2, y2] = [
      line[at] ?? 0,
      line[at + 1] ?? 0,
      line[at + 2] ?? 0,
      line[at + 3] ?? 0,
    ];
    const touches =
      Math.max(x1, x2) >= west &&
      Math.min(x1, x2) <= east &&
      Math.max(y1, y2) >= south &&
      Math.min(y1, y2) <= north;
    if (touches) visit(at, step);
    else endRun(at);
  }
  endRun(line.length - 2);
  return runs;
}

export function cutRoadTile<Road extends TileableRoad>(
  roads: readonly Road[],
  tile: Tile,
  conditionOf?: (road: Road) => RoadCondition,
): RoadTile {
  const bounds = tileBounds(tile);
  const isDeepest = tile.z === TILE_ZOOMS.roads.max;
  // Units of a quarter of a point on screen; of 11 cm in the tile that deeper views enlarge.
  const scale = isDeepest ? 1e6 : (4 * TILE_POINTS * 2 ** tile.z) / 360;
  const step = isDeepest ? 1 : 6;
  const separate = tile.z >= SEPARATE_ROADS_ZOOM;
  const drawn = new Map<string, RoadTile['roads'][number]>();
  for (const road of roads) {
    const lines = road.lines.flatMap((line) => encodeRuns(line, bounds, scale, step));
    if (lines.length === 0) continue;
    const { roadClass } = road;
    const name = tile.z >= NAMED_FROM_ZOOM[roadClass] ? road.name : '';
    const condition = conditionOf?.(road);
    const key = separate ? road.id : `${roadClass} ${condition} ${name}`;
    const alike = drawn.get(key);
    if (alike) alike.lines.push(...lines);
    else drawn.set(key, { id: separate ? road.id : null, name, roadClass, condition, lines });
  }
  return { scale, roads: [...drawn.values()] };
}

export function decodeTileLine(line: readonly number[], scale: number): Position[] {
  const positions: Position[] = [];
  for (let at = 0, x = 0, y = 0; at < line.length; at += 2) {
    x += line[at] ?? 0;
    y += line[at + 1] ?? 0;
    // Six decimals, since these are written out as text for the renderer.
    positions.push([Math.round((x / scale) * 1e6) / 1e6, Math.round((y / scale) * 1e6) / 1e6]);
  }
  return positions;
}
