import {
  bearingDegrees,
  distanceM,
  toPosition,
  TRAIL_GAP_MS,
  type LatLng,
  type Trail,
  type TrailPoint,
} from '@road-inspect/domain';
import type { Feature, FeatureCollection } from 'geojson';
import { collectionOf, pointFeature } from '../map/map-source';

export type StageKind = 'drive' | 'stop' | 'gap';

/** A stretch of a trail: one drive, one stop, or one gap in the signal. Times are epoch milliseconds. */
export interface Stage {
  kind: StageKind;
  from: number;
  to: number;
  distanceM: number;
  points: [TrailPoint, ...TrailPoint[]];
}

export interface Moment extends LatLng {
  stage: Stage;
  heading: number;
  speedKmh: number;
}

const timeOf = (point: TrailPoint): number => Date.parse(point.recordedAt);

/** The trail as stages that follow one another without a break. */
export function stagesOf({ items, stops }: Trail): Stage[] {
  const arrivals = new Set(stops.map(({ from }) => from));
  const stages: Stage[] = [];
  items.forEach((point, index) => {
    const before = items[index - 1];
    if (!before) return;
    const kind =
      before.leg !== point.leg ? 'gap' : arrivals.has(before.recordedAt) ? 'stop' : 'drive';
    let stage = stages.at(-1);
    if (stage?.kind !== kind || kind === 'stop') {
      stage = { kind, from: timeOf(before), to: 0, distanceM: 0, points: [before] };
      stages.push(stage);
    }
    stage.to = timeOf(point);
    stage.distanceM += point.distanceM - before.distanceM;
    stage.points.push(point);
  });
  return stages;
}

/** Two fixes of a parked vehicle can differ by this much. */
const GPS_WANDER_M = 50;

/** How long a trail's gaps last, and the least that the vehicle must have driven in them. */
export function gapsOf({ items }: Trail): { count: number; durationMs: number; distanceM: number } {
  const gaps = { count: 0, durationMs: 0, distanceM: 0 };
  items.forEach((point, index) => {
    const before = items[index - 1];
    if (!before || before.leg === point.leg) return;
    const [silenceMs, movedM] = [timeOf(point) - timeOf(before), distanceM(before, point)];
    gaps.count += 1;
    gaps.durationMs += silenceMs;
    // A gap with no silence is a jump of the GPS, which nobody drove.
    if (silenceMs > TRAIL_GAP_MS && movedM > GPS_WANDER_M) gaps.distanceM += movedM;
  });
  return gaps;
}

/** Where the vehicle was. In a gap that is unknown, so it stays where it was last heard. */
export function momentAt(stages: readonly Stage[], time: number): Moment | null {
  const stage = stages.find(({ to }) => time < to) ?? stages.at(-1);
  if (!stage) return null;
  const { points } = stage;
  const next = points.findIndex((point) => timeOf(point) > time);
  const from = points.at(next === -1 ? -1 : Math.max(0, next - 1)) ?? points[0];
  const to = points[next];
  if (!to || to === from || stage.kind !== 'drive') return { ...from, stage };
  const share = (time - timeOf(from)) / (timeOf(to) - timeOf(from));
  const between = (field: 'lat' | 'lng' | 'speedKmh'): number =>
    from[field] + share * (to[field] - from[field]);
  return {
    stage,
    lat: between('lat'),
    lng: between('lng'),
    speedKmh: between('speedKmh'),
    heading: bearingDegrees(from, to),
  };
}

export function lineThrough(places: readonly LatLng[], kind: StageKind): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: places.map(toPosition) },
    properties: { kind },
  };
}

export function drawStages(stages: readonly Stage[]): FeatureCollection {
  return collectionOf(
    stages.map(({ kind, from, points }) =>
      kind === 'stop' ? pointFeature(points[0], { kind, from }) : lineThrough(points, kind),
    ),
  );
}
