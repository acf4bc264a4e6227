import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bearingDegrees,
  boundsAround,
  distanceM,
  mortonOf,
  mortonRangeOfTile,
  mortonRangesCovering,
  offsetByMetres,
  tileAt,
} from '../src';

const point = fc.record({
  lat: fc.double({ min: -70, max: 70, noNaN: true }),
  lng: fc.double({ min: -170, max: 170, noNaN: true }),
});

test('distance and bearing agree with a degree along the equator', () => {
  expect(distanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(111_195, 0);
  expect(bearingDegrees({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(90);
});

test("a point's code lies in the range of its tile at every zoom", () => {
  const property = fc.property(point, fc.integer({ min: 0, max: 26 }), (at, zoom) => {
    const [start, end] = mortonRangeOfTile(tileAt(at, zoom));
    expect(mortonOf(at) >= start && mortonOf(at) < end).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

test('at most nine ranges cover every point within a radius', () => {
  const share = fc.double({ min: -0.999, max: 0.999, noNaN: true });
  const property = fc.property(
    point,
    fc.integer({ min: 1, max: 50_000 }),
    share,
    share,
    (centre, radius, east, north) => {
      const ranges = mortonRangesCovering(boundsAround(centre, radius));
      const code = mortonOf(offsetByMetres(centre, east * radius, north * radius));
      expect(ranges.length).toBeLessThanOrEqual(9);
      expect(ranges.some(([start, end]) => code >= start && code < end)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
