import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  anchorOf,
  boundsInView,
  cameraFitting,
  conditionOfWear,
  lastSurveyOfRoads,
  wearOf,
  cutRoadTile,
  decodeTilePath,
  extentWithoutStrays,
  tileAt,
  tileBounds,
  type Bounds,
} from '../src';

it('a fitted camera shows all of its bounds', () => {
  const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      degrees(-170, 170),
      degrees(-70, 70),
      degrees(0, 5),
      degrees(0, 5),
      (west, south, wide, high) => {
        const size = { width: 390, height: 844 };
        const shown = boundsInView(
          cameraFitting([west, south, west + wide, south + high], size),
          size,
        );
        return (
          shown[0] <= west &&
          shown[1] <= south &&
          shown[2] >= west + wide &&
          shown[3] >= south + high
        );
      },
    ),
  );
});

it('the extent leaves out far-off strays, and keeps a second town', () => {
  const town = (lng: number, count: number) =>
    Array.from({ length: count }, (_, index): Bounds => [
      lng + index / 1000,
      40,
      lng + index / 1000,
      40.1,
    ]);
  expect(extentWithoutStrays([...town(22, 20), [0, 0, 0, 0], [40, 22, 40, 22]])).toEqual([
    22, 40, 22.019, 40.1,
  ]);
  expect(extentWithoutStrays([...town(22, 12), ...town(23, 8)])).toEqual([22, 40, 23.007, 40.1]);
  expect(extentWithoutStrays(town(22, 1))).toEqual([22, 40, 22, 40.1]);
  const roadOutOfTown: Bounds = [22.05, 40, 22.2, 40.1];
  expect(extentWithoutStrays([...town(22, 100), roadOutOfTown])?.[2]).toBe(22.099);
  expect(extentWithoutStrays([])).toBeNull();
});

it('a road tile keeps only the runs of a long road that touch it', () => {
  const tile = tileAt({ lat: 40.63, lng: 22.95 }, 14);
  const [west, south, east, north] = tileBounds(tile);
  const [low, high] = [south + 0.002, north - 0.002];
  const outAndBack = [
    west - 1,
    low,
    west - 0.5,
    low,
    east + 0.5,
    low,
    east + 1,
    low,
    east + 1,
    high,
    west - 1,
    high,
  ];
  const { roads, scale } = cutRoadTile(
    [{ id: 'a', name: '', roadClass: 'local', lengthM: 1, lines: [outAndBack] }],
    tile,
  );

  const runs = decodeTilePath(roads[0]!.path, scale);
  expect(runs.map((run) => run.length)).toEqual([2, 2]);
  expect(runs[0]![0]![0]).toBeCloseTo(west - 0.5, 5);
  expect(runs[1]![1]![1]).toBeCloseTo(high, 5);
});

it('condition weighs severity and length, and does not condemn a slip road for one crack', () => {
  const conditionOf = (open: number[], lengthM: number) =>
    conditionOfWear(wearOf(open), lengthM, true);
  expect(conditionOf([9, 0, 0, 0, 0], 1000)).toBe('good');
  expect(conditionOf([0, 0, 0, 0, 9], 1000)).toBe('poor');
  expect(conditionOf([0, 0, 0, 0, 9], 500)).toBe('bad');
  expect(conditionOf([1, 0, 0, 0, 0], 15)).toBe('good');
});

it('a street is good only with a survey of 80% of its length, and poor with or without', () => {
  expect([9, 45].map((wear) => conditionOfWear(wear, 1000, false))).toEqual(['unknown', 'poor']);
  const surveys = (...times: (number | null)[]) =>
    lastSurveyOfRoads(times.map((lastSurveyedAt) => ({ lengthM: 100, lastSurveyedAt })));
  expect(surveys(5, null, 9, 7, 8)).toBe(5);
  expect(surveys(5, null, 9, null, 8)).toBeNull();
});

it("a bent line's pin goes on the line", () => {
  const { lat, lng } = anchorOf({
    type: 'LineString',
    coordinates: [
      [0, 0],
      [0.03, 0],
      [0.03, 0.01],
    ],
  });
  expect([lat, lng]).toEqual([0, expect.closeTo(0.02, 6)]);
});
