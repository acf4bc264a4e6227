import { distanceM, RADIANS, type LatLng, type RoadClass } from '@road-inspect/domain';
import { SegmentGrid, type Segment } from './segment-grid';
import { forEachInSlices } from './time-slices';

/** A loose end this near another line was meant to meet it. */
const LOOSE_END_REACH_M = 6;
/** An edge ends once it has bent this far, so that a fix between the arms of a hairpin can be on either. */
const SHARPEST_BEND = 60 * RADIANS;

export interface MatchableRoad {
  id: string;
  roadClass: RoadClass;
  lengthM: number;
  /** Longitudes and latitudes in turn. */
  lines: number[][];
}

export interface Vertex extends LatLng {
  /** How many times the lines pass through or end here. */
  uses: number;
  exits: Arc[];
}

/** An edge, travelled one way. */
export interface Arc {
  /** Null for the link from a loose end to the line that it nearly meets. */
  road: MatchableRoad | null;
  /** How far along the road it starts. */
  startM: number;
  /** 1 in the direction that the road was drawn, or else -1. */
  sign: 1 | -1;
  lengthM: number;
  end: Vertex;
  /** In radians, as it starts and as it ends. */
  headingIn: number;
  headingOut: number;
  reverse: Arc;
}

export interface RouteGraph {
  /** Holds each edge as its arc in the direction that the road was drawn. */
  edges: SegmentGrid<Arc>;
  arcs: Arc[];
}

interface Stop {
  vertex: Vertex;
  alongM: number;
}

interface Line {
  road: MatchableRoad;
  stops: Stop[];
}

function headingOf(from: LatLng, to: LatLng): number {
  return Math.atan2((to.lng - from.lng) * Math.cos(from.lat * RADIANS), to.lat - from.lat);
}

/** From 0 for straight on to π for turning back. */
export function turnBetween(heading: number, next: number): number {
  const turn = Math.abs(next - heading) % (2 * Math.PI);
  return Math.min(turn, 2 * Math.PI - turn);
}

function segmentsOf<Owner>(owner: Owner, stops: Stop[], originM = 0): Segment<Owner>[] {
  return stops.slice(1).map((stop, index) => {
    const { vertex, alongM } = stops[index] ?? stop;
    const lengthM = stop.alongM - alongM;
    return { owner, from: vertex, to: stop.vertex, startM: alongM - originM, lengthM };
  });
}

/** A road's lines, measured from its start, with one vertex for all that meet at a point. */
function linesOf(road: MatchableRoad, vertices = new Map<string, Vertex>()): Line[] {
  let alongM = 0;
  return road.lines.map((line) => {
    const stops: Stop[] = [];
    for (let at = 0; at < line.length; at += 2) {
      const [lng, lat] = [line[at] ?? 0, line[at + 1] ?? 0];
      const key = `${Math.round(lng * 1e6)},${Math.round(lat * 1e6)}`;
      const vertex = vertices.get(key) ?? { lat, lng, uses: 0, exits: [] };
      const previous = stops.at(-1)?.vertex;
      if (vertex === previous) continue;
      if (vertex.uses++ === 0) vertices.set(key, vertex);
      if (previous) alongM += distanceM(previous, vertex);
      stops.push({ vertex, alongM });
    }
    return { road, stops };
  });
}

export function segmentsOfRoad(road: MatchableRoad): Segment<Line>[] {
  return linesOf(road).flatMap((line) => segmentsOf(line, line.stops));
}

/** The line's vertex at this distance, which is added if there is none. */
function vertexAt({ stops }: Line, alongM: number): Vertex | undefined {
  const index = stops.findIndex((stop) => stop.alongM > alongM - 0.5);
  const [before, after] = [stops[index - 1], stops[index]];
  if (!before || !after || after.alongM < alongM + 0.5) return after?.vertex;
  const share = (alongM - before.alongM) / (after.alongM - before.alongM);
  const lat = before.vertex.lat + (after.vertex.lat - before.vertex.lat) * share;
  const lng = before.vertex.lng + (after.vertex.lng - before.vertex.lng) * share;
  const vertex = { lat, lng, uses: 1, exits: [] };
  stops.splice(index, 0, { vertex, alongM });
  return vertex;
}

function addEdge(graph: RouteGraph, road: MatchableRoad | null, stops: Stop[]): void {
  const [first, second] = stops;
  const [lastButOne, last] = stops.slice(-2);
  if (!first || !second || !lastButOne || !last) return;
  const lengthM = last.alongM - first.alongM;
  const headingIn = headingOf(first.vertex, second.vertex);
  const headingOut = headingOf(lastButOne.vertex, last.vertex);
  const arc = (start: Stop, end: Stop, sign: 1 | -1, headingIn: number, headingOut: number): Arc =>
    ({ road, startM: start.alongM, sign, lengthM, end: end.vertex, headingIn, headingOut }) as Arc;
  const forward = arc(first, last, 1, headingIn, headingOut);
  const backward = arc(last, first, -1, headingOut + Math.PI, headingIn + Math.PI);
  forward.reverse = backward;
  backward.reverse = forward;
  first.vertex.exits.push(forward);
  last.vertex.exits.push(backward);
  graph.arcs.push(forward, backward);
  if (road)
    for (const segment of segmentsOf(forward, stops, first.alongM)) graph.edges.add(segment);
}

function addEdgesOf(graph: RouteGraph, { road, stops }: Line): void {
  let start = 0;
  let heading: number | undefined;
  for (const [index, { vertex }] of stops.entries()) {
    const next = stops[index + 1]?.vertex;
    const onward = next ? headingOf(vertex, next) : 0;
    heading ??= onward;
    if (next && vertex.uses === 1 && turnBetween(heading, onward) < SHARPEST_BEND) continue;
    addEdge(graph, road, stops.slice(start, index + 1));
    [start, heading] = [index, onward];
  }
}

async function joinLooseEnds(graph: RouteGraph, lines: Line[]): Promise<void> {
  const grid = new SegmentGrid<Line>();
  const looseEnds: [Line, Vertex][] = [];
  await forEachInSlices(lines, (line) => {
    for (const segment of segmentsOf(line, line.stops)) grid.add(segment);
    for (const end of [line.stops[0], line.stops.at(-1)])
      if (end?.vertex.uses === 1) looseEnds.push([line, end.vertex]);
  });
  await forEachInSlices(looseEnds, ([line, end]) => {
    for (const { owner, alongM, distanceM: gapM } of grid.near(end, LOOSE_END_REACH_M)) {
      const vertex = owner === line ? undefined : vertexAt(owner, alongM);
      if (!vertex || end.exits.some((link) => link.end === vertex)) continue;
      vertex.uses++;
      addEdge(graph, null, [
        { vertex: end, alongM: 0 },
        { vertex, alongM: gapM },
      ]);
    }
  });
}

/**
 * The network as something to drive on. Lines join where they share a vertex or nearly meet at an
 * end. Lines that merely cross do not, which keeps a bridge apart from the road below it.
 */
export async function buildRouteGraph(roads: readonly MatchableRoad[]): Promise<RouteGraph> {
  const graph: RouteGraph = { edges: new SegmentGrid(), arcs: [] };
  const vertices = new Map<string, Vertex>();
  const lines: Line[] = [];
  await forEachInSlices(roads, (road) => lines.push(...linesOf(road, vertices)));
  await joinLooseEnds(graph, lines);
  await forEachInSlices(lines, (line) => addEdgesOf(graph, line));
  return graph;
}
