import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildTrail,
  distanceM,
  MINUTE_MS,
  MAX_TRAIL_POINTS,
  offsetByMetres,
  type RawPing,
} from '../src';

const START = Date.parse('2027-03-01T10:00:00Z');
const DEPOT = { lat: 40.63, lng: 22.95 };

function ping(second: number, eastM: number, northM = 0, speedKmh: number | null = 36): RawPing {
  return {
    ...offsetByMetres(DEPOT, eastM, northM),
    speedKmh,
    heading: null,
    recordedAt: START + second * 1000,
  };
}

/** East at 10 m/s, with a ping every 10 s. */
function driving(fromSecond: number, fromEastM: number, count: number): RawPing[] {
  return Array.from({ length: count }, (_, index) =>
    ping(fromSecond + index * 10, fromEastM + index * 100),
  );
}

const legCount = ({ items }: ReturnType<typeof buildTrail>) =>
  new Set(items.map(({ leg }) => leg)).size;

test('no pings make an empty trail, and one ping a single point', () => {
  expect(buildTrail([])).toMatchObject({ items: [], stops: [], distanceM: 0 });
  expect(buildTrail([ping(0, 0)]).items).toHaveLength(1);
});

test.each([
  ['in the middle', [...driving(0, 0, 5), ping(45, 0, 9000), ...driving(50, 500, 6)]],
  [
    'twice running',
    [...driving(0, 0, 5), ping(43, 0, 9000), ping(46, 0, 9010), ...driving(50, 500, 6)],
  ],
  ['as the first fix', [ping(-10, 0, 9000), ...driving(0, 0, 11)]],
  ['as the last fix', [...driving(0, 0, 11), ping(110, 0, 9000)]],
])('D1: a jump %s stays out of the trail', (_where, pings) => {
  const trail = buildTrail(pings);
  expect(trail.distanceM).toBe(1000);
  expect(trail.items.every(({ lat }) => lat === DEPOT.lat)).toBe(true);
  expect(legCount(trail)).toBe(1);
});

test('D1: a wild first fix after a night of silence stays out too', () => {
  const trail = buildTrail([
    ...driving(0, 0, 6),
    ping(36_000, 0, 90_000),
    ...driving(36_010, 500, 6),
  ]);
  expect(trail.items.every(({ lat }) => lat === DEPOT.lat)).toBe(true);
  expect(trail.distanceM).toBe(1000);
});

test('D1: three agreeing pings at a new place are believed, and the leap adds no distance', () => {
  const trail = buildTrail([...driving(0, 0, 6), ...driving(60, 50_000, 3)]);
  expect(trail.distanceM).toBe(700);
  expect(legCount(trail)).toBe(2);
});

test('D4: a 30-minute silence is a gap and adds no distance', () => {
  const trail = buildTrail([...driving(0, 0, 6), ...driving(1850, 4000, 6)]);
  expect(trail).toMatchObject({ distanceM: 1000, drivingMs: 100_000, stops: [] });
  expect(legCount(trail)).toBe(2);
});

test('a stop is listed, its GPS wander adds no distance, and a red light is no stop', () => {
  const parked = Array.from({ length: 61 }, (_, index) =>
    ping(60 + index * 10, 600, (index % 2) * 12, 0),
  );
  const redLight = [ping(730, 1300, 0, 0), ping(790, 1300, 0, 0)];
  const trail = buildTrail([...driving(0, 0, 6), ...parked, ...driving(670, 700, 6), ...redLight]);
  expect(trail.distanceM).toBe(1300);
  expect(trail.stops.map(({ from, to }) => Date.parse(to) - Date.parse(from))).toEqual([
    10 * MINUTE_MS,
  ]);
});

test('speed and heading are worked out for a tracker that sends neither', () => {
  const { items } = buildTrail([ping(0, 0, 0, null), ping(10, 100, 0, null)]);
  expect(items.at(-1)).toMatchObject({ speedKmh: 36, heading: 90 });
});

test('simplifying keeps corners and changes of pace, and drops steady travel', () => {
  const north = Array.from({ length: 10 }, (_, index) =>
    ping(110 + index * 10, 1000, 100 + index * 100),
  );
  const slowly = Array.from({ length: 10 }, (_, index) =>
    ping(210 + index * 10, 1000, 1030 + index * 30),
  );
  const { items } = buildTrail([...driving(0, 0, 11), ...north, ...slowly]);
  expect(items.map((point) => point.distanceM)).toEqual([0, 1000, 2000, 2300]);
});

test('a day at one ping a second shrinks to the limit and keeps its full distance', () => {
  const circling = Array.from({ length: 86_400 }, (_, second) =>
    ping(second, 1000 * Math.cos(second / 100), 1000 * Math.sin(second / 100)),
  );
  const trail = buildTrail(circling);
  expect(trail.items).toHaveLength(MAX_TRAIL_POINTS);
  expect(trail.distanceM / 864_000).toBeCloseTo(1, 2);
  expect(Date.parse(trail.items.at(-1)!.recordedAt)).toBe(circling.at(-1)!.recordedAt);
});

test('whatever the pings, time and distance only grow, and no leg is drawn faster than a vehicle drives', () => {
  const step = fc.tuple(
    fc.integer({ min: 1, max: 600 }),
    fc.constantFrom(0, 40, 900, 60_000),
    fc.constantFrom(0, 50, null),
  );
  const property = fc.property(fc.array(step, { maxLength: 80 }), (steps) => {
    let second = 0;
    const { items } = buildTrail(
      steps.map(([wait, eastM, speed]) => ping((second += wait), eastM, 0, speed)),
    );
    items.slice(1).forEach((point, index) => {
      const before = items[index]!;
      const seconds = (Date.parse(point.recordedAt) - Date.parse(before.recordedAt)) / 1000;
      expect(seconds).toBeGreaterThan(0);
      expect(point.distanceM).toBeGreaterThanOrEqual(before.distanceM);
      if (point.leg === before.leg) expect(distanceM(before, point) / seconds).toBeLessThan(70);
    });
  });
  fc.assert(property, { seed: 6 });
});
