import type { VehiclePosition } from '../contract/fleet';
import { bearingDegrees, distanceM, type LatLng } from '../geo/distance';
import { HOUR_MS, toTimestamp } from '../time';

const FASTEST_VEHICLE_KMH = 250;
export const AGREEING_PINGS = 3;
/** A step this short is never a jump, however close in time its pings are. */
const GPS_ERROR_M = 30;
/** A step this short gives no speed or heading, since a parked receiver wanders as far. */
const GPS_WANDER_M = 5;

/** A position as a tracker sent it. Time is in epoch milliseconds. */
export interface RawPing extends LatLng {
  speedKmh: number | null;
  heading: number | null;
  recordedAt: number;
}

export interface AcceptedPing extends RawPing {
  speedKmh: number;
  heading: number;
}

export function toVehiclePosition(ping: AcceptedPing): VehiclePosition {
  const { lat, lng, speedKmh, heading } = ping;
  return { lat, lng, speedKmh, heading, recordedAt: toTimestamp(ping.recordedAt) };
}

function speedKmhOver(metres: number, from: RawPing, to: RawPing): number {
  return metres / 1000 / ((to.recordedAt - from.recordedAt) / HOUR_MS);
}

function isJump(from: RawPing, to: RawPing): boolean {
  const metres = distanceM(from, to);
  return metres > GPS_ERROR_M && speedKmhOver(metres, from, to) > FASTEST_VEHICLE_KMH;
}

function withSpeedAndHeading(ping: RawPing, before: AcceptedPing | null): AcceptedPing {
  let { speedKmh, heading } = ping;
  if (before && (speedKmh === null || heading === null)) {
    const metres = distanceM(before, ping);
    if (metres > GPS_WANDER_M) {
      speedKmh ??= Math.round(speedKmhOver(metres, before, ping));
      heading ??= Math.round(bearingDegrees(before, ping)) % 360;
    }
  }
  const { lat, lng, recordedAt } = ping;
  return {
    lat,
    lng,
    recordedAt,
    speedKmh: speedKmh ?? 0,
    heading: heading ?? before?.heading ?? 0,
  };
}

/**
 * Decides which of one vehicle's pings to accept, for the live pin and the trail alike. A ping that
 * no vehicle could have reached is held back as `doubted` until enough others agree with it.
 */
export class Tracker {
  constructor(
    public latest: AcceptedPing | null = null,
    public doubted: RawPing[] = [],
  ) {}

  /**
   * Returns the pings that are accepted because of this one: none, itself, or several when it confirms
   * that the vehicle is at a new place. A ping older than the latest changes nothing.
   */
  follow(ping: RawPing): AcceptedPing[] {
    if (this.latest && ping.recordedAt <= this.latest.recordedAt) return [];
    if (!this.latest || !isJump(this.latest, ping)) return this.accept([ping], this.latest);

    const lastJump = this.doubted.at(-1);
    if (lastJump && ping.recordedAt <= lastJump.recordedAt) return [];
    this.doubted = lastJump && !isJump(lastJump, ping) ? [...this.doubted, ping] : [ping];
    return this.doubted.length < AGREEING_PINGS ? [] : this.accept(this.doubted, null);
  }

  private accept(pings: RawPing[], before: AcceptedPing | null): AcceptedPing[] {
    this.latest = before;
    this.doubted = [];
    return pings.map((ping) => (this.latest = withSpeedAndHeading(ping, this.latest)));
  }
}
