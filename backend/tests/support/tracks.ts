import { Random } from '../../src/demo/random';
import { at } from './network';

type Point = [eastM: number, northM: number];

/** A drive at 10 m/s through points given in metres from the town centre, with a drifting error. */
export function driveThrough(
  points: Point[],
  { startAt = 0, everyS = 1, errorM = 2, seed = 'drive' } = {},
) {
  const random = new Random(seed);
  const fixes: { lat: number; lng: number; recordedAt: number }[] = [];
  let [east, north, aheadM] = [0, 0, 0];
  for (const [index, [x, y]] of points.slice(0, -1).entries()) {
    const [runX, runY] = [points[index + 1]![0] - x, points[index + 1]![1] - y];
    const lengthM = Math.hypot(runX, runY);
    for (; aheadM <= lengthM; aheadM += 10) {
      east = 0.95 * east + random.around(0.31 * errorM);
      north = 0.95 * north + random.around(0.31 * errorM);
      const place = at(x + (runX * aheadM) / lengthM + east, y + (runY * aheadM) / lengthM + north);
      fixes.push({ ...place, recordedAt: startAt + fixes.length * 1000 });
    }
    aheadM -= lengthM;
  }
  return fixes.filter((_, second) => second % everyS === 0);
}
