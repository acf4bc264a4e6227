import type { Trail, TrailStop } from '../contract/fleet';
import { distanceM } from '../geo/distance';
import { simplifyTrack } from '../geo/simplify-track';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../time';
import { IDLE_SPEED_KMH } from './fleet-status';
import {
  AGREEING_PINGS,
  toVehiclePosition,
  Tracker,
  type AcceptedPing,
  type RawPing,
} from './tracking';

export const TRAIL_SPAN_MS = DAY_MS;
export const MAX_TRAIL_POINTS = 2000;
export const TRAIL_GAP_MS = 5 * MINUTE_MS;
const SHORTEST_STOP_MS = 3 * MINUTE_MS;
const STOP_RADIUS_M = 50;
const TOLERANCE_M = 5;

interface Waypoint extends AcceptedPing {
  leg: number;
  distanceM: number;
  isAnchor: boolean;
}

/** Runs of plausible pings, parted by silences and by moves that no vehicle could have driven. */
function legsOf(pings: Iterable<RawPing>): AcceptedPing[][] {
  const tracker = new Tracker();
  const legs: AcceptedPing[][] = [];
  for (const ping of pings) {
    const accepted = tracker.follow(ping);
    const leg = legs.at(-1) ?? [];
    const last = leg.at(-1);
    if (accepted.length > 1) {
      // The leg before was the jump after all, as when a tracker's first fix is far out.
      if (leg.length < AGREEING_PINGS) legs.pop();
      legs.push(accepted);
    } else if (last && ping.recordedAt - last.recordedAt <= TRAIL_GAP_MS) leg.push(...accepted);
    else if (accepted.length > 0) legs.push(accepted);
  }
  return legs;
}

/** The last ping of the stop that begins with `arrival`, if one does. */
function departureFrom(
  leg: readonly AcceptedPing[],
  arrival: AcceptedPing,
  arrivalIndex: number,
): AcceptedPing | null {
  if (arrival.speedKmh > IDLE_SPEED_KMH) return null;
  let departure = arrival;
  for (let index = arrivalIndex + 1; ; index++) {
    const ping = leg[index];
    if (!ping || distanceM(arrival, ping) > STOP_RADIUS_M) break;
    if (ping.speedKmh <= IDLE_SPEED_KMH) departure = ping;
  }
  return departure.recordedAt - arrival.recordedAt >= SHORTEST_STOP_MS ? departure : null;
}

/** The trail of pings that are sorted by time. Neither a gap nor the wander of a stop adds distance. */
export function buildTrail(pings: readonly RawPing[]): Trail {
  const waypoints: Waypoint[] = [];
  const stops: TrailStop[] = [];
  let [drivenM, drivingMs, topSpeedKmh] = [0, 0, 0];

  legsOf(pings).forEach((legPings, leg) => {
    let before: AcceptedPing | null = null;
    let departure: AcceptedPing | null = null;
    for (const [index, ping] of legPings.entries()) {
      if (departure && ping !== departure) continue;
      const endsStop: boolean = departure !== null;
      if (before && !endsStop) {
        drivenM += distanceM(before, ping);
        drivingMs += ping.recordedAt - before.recordedAt;
      }
      const { lat, lng, speedKmh, heading, recordedAt } = ping;
      departure = endsStop ? null : departureFrom(legPings, ping, index);
      if (departure)
        stops.push({
          lat,
          lng,
          from: toTimestamp(recordedAt),
          to: toTimestamp(departure.recordedAt),
        });
      const isAnchor = !before || endsStop || departure !== null || index === legPings.length - 1;
      waypoints.push({
        lat,
        lng,
        speedKmh,
        heading,
        recordedAt,
        leg,
        distanceM: drivenM,
        isAnchor,
      });
      topSpeedKmh = Math.max(topSpeedKmh, speedKmh);
      before = ping;
    }
  });

  const kept = simplifyTrack(waypoints, (point) => point.isAnchor, TOLERANCE_M, MAX_TRAIL_POINTS);
  return {
    items: kept.map((point) => ({
      ...toVehiclePosition(point),
      leg: point.leg,
      distanceM: Math.round(point.distanceM),
    })),
    nextCursor: null,
    stops,
    distanceM: Math.round(drivenM),
    drivingMs,
    topSpeedKmh,
    pingCount: pings.length,
  };
}
