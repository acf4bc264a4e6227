import { ROAD_CONDITIONS, TILE_ZOOMS, type RoadCondition, type RoadTile } from '../contract/map';
import { ROAD_CLASSES, type RoadClass } from '../contract/network';
import type { Bounds } from '../geo/distance';
import type { Position } from '../geo/geometry';
import { tileBounds, type Tile } from '../geo/tiles';
import { SURVEY_AGES, type SurveyAge } from '../rules/surveys';
import { TILE_POINTS } from './camera';

export interface TileableRoad {
  id: string;
  name: string;
  roadClass: RoadClass;
  lengthM: number;
  /** Longitudes and latitudes in turn, which takes a fifth of the memory of pairs. */
  lines: number[][];
  streetId: string | null;
  condition?: RoadCondition;
  surveyAge?: SurveyAge;
}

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

interface Cut {
  bounds: Bounds;
  scale: number;
  /** Points closer together than this many units are left out. */
  step: number;
}

function stretchTouches(line: number[], at: number, bounds: Bounds): boolean {
  const x1 = line[at] ?? 0;
  const y1 = line[at + 1] ?? 0;
  const x2 = line[at + 2] ?? 0;
  const y2 = line[at + 3] ?? 0;
  return (
    Math.max(x1, x2) >= bounds[0] &&
    Math.min(x1, x2) <= bounds[2] &&
    Math.max(y1, y2) >= bounds[1] &&
    Math.min(y1, y2) <= bounds[3]
  );
}

function appendRun(
  path: number[],
  line: number[],
  first: number,
  last: number,
  { scale, step }: Cut,
): void {
  const countAt = path.push(0) - 1;
  let lastX = 0;
  let lastY = 0;
  for (let at = first; at <= last; at += 2) {
    const x = Math.round((line[at] ?? 0) * scale);
    const y = Math.round((line[at + 1] ?? 0) * scale);
    const moved = Math.abs(x - lastX) + Math.abs(y - lastY);
    if (at > first && moved < (at === last ? 1 : step)) continue;
    path.push(x - lastX, y - lastY);
    lastX = x;
    lastY = y;
  }
  const count = (path.length - countAt - 1) / 2;
  if (count < 2) path.length = countAt;
  else path[countAt] = count;
}

/** Adds each run of the line that touches the tile. */
function appendLine(path: number[], line: number[], cut: Cut): void {
  for (let at = 0; at + 3 < line.length; at += 2) {
    const first = at;
    while (at + 3 < line.length && stretchTouches(line, at, cut.bounds)) at += 2;
    if (at > first) appendRun(path, line, first, at, cut);
  }
}

/** A road whose condition varies along it is given, and drawn, as several pieces with one id. */
export function cutRoadTile(roads: readonly TileableRoad[], tile: Tile): RoadTile {
  const isDetailed = tile.z === TILE_ZOOMS.roads.max;
  // Units of 11 cm in the tile that deeper views enlarge, and otherwise of a quarter of a point on screen.
  const scale = isDetailed ? 1e6 : (4 * TILE_POINTS * 2 ** tile.z) / 360;
  const cut = { bounds: tileBounds(tile), scale, step: isDetailed ? 1 : 6 };
  const drawn = new Map<string | number, RoadTile['roads'][number]>();
  for (const road of roads) {
    const { roadClass, condition, surveyAge } = road;
    const name = tile.z >= NAMED_FROM_ZOOM[roadClass] ? road.name : '';
    // In an overview a road is too thin to tap, so roads that look alike travel as one.
    const id = isDetailed ? road.id : null;
    const look =
      ROAD_CLASSES.indexOf(roadClass) * 64 +
      (condition ? ROAD_CONDITIONS.indexOf(condition) * 8 : 0) +
      (surveyAge ? SURVEY_AGES.indexOf(surveyAge) : 0);
    // Most have no name at this zoom, and a number is far quicker to look up than a new text.
    const key = id || name ? `${look} ${id ?? name}` : look;
    const streetId = (isDetailed && road.streetId) || undefined;
    let alike = drawn.get(key);
    if (!alike)
      drawn.set(key, (alike = { id, streetId, name, roadClass, condition, surveyAge, path: [] }));
    for (const line of road.lines) appendLine(alike.path, line, cut);
  }
  return { scale, roads: [...drawn.values()].filter(({ path }) => path.length > 0) };
}

export function decodeTilePath(path: readonly number[], scale: number): Position[][] {
  const lines: Position[][] = [];
  for (let at = 0; at < path.length;) {
    const line: Position[] = [];
    for (let left = path[at++] ?? 0, x = 0, y = 0; left > 0; left--) {
      x += path[at++] ?? 0;
      y += path[at++] ?? 0;
      // Six decimals, since these are written out as text for the renderer.
      line.push([Math.round((x / scale) * 1e6) / 1e6, Math.round((y / scale) * 1e6) / 1e6]);
    }
    lines.push(line);
  }
  return lines;
}
