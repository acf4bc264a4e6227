/** Where the camera is, around a mesh of radius 1. Angles are in radians. */
export interface Orbit {
  yaw: number;
  pitch: number;
  distance: number;
}

export const FIRST_ORBIT: Orbit = { yaw: 0.35, pitch: 0.85, distance: 2.3 };

const RADIANS_PER_POINT = 0.009;
const SPIN_RADIANS_PER_SECOND = 0.3;
// From just under the road, where the hole's profile shows, to almost straight above.
const PITCH = { least: -0.3, most: 1.5 };
const DISTANCE = { least: 1, most: 5 };

function within({ least, most }: { least: number; most: number }, value: number): number {
  return Math.min(most, Math.max(least, value));
}

export function dragged(orbit: Orbit, right: number, down: number): Orbit {
  return {
    ...orbit,
    yaw: orbit.yaw - right * RADIANS_PER_POINT,
    pitch: within(PITCH, orbit.pitch + down * RADIANS_PER_POINT),
  };
}

export function zoomed(orbit: Orbit, factor: number): Orbit {
  return { ...orbit, distance: within(DISTANCE, orbit.distance / factor) };
}

export function spun(orbit: Orbit, seconds: number): Orbit {
  return { ...orbit, yaw: orbit.yaw + seconds * SPIN_RADIANS_PER_SECOND };
}
