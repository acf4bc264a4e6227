import { buildTrail, distanceM, offsetByMetres } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { drawStages, gapsOf, momentAt, stagesOf } from '@/src/application/fleet/journey';
import { TimeAxis } from '@/src/application/fleet/time-axis';
import { DEPOT } from '../fake/fleet';

const START = Date.parse('2027-03-01T10:00:00Z');
const at = (minute: number) => START + minute * 60_000;

// Two minutes' drive, a ten-minute stop, a minute's drive, half an hour of silence, and a last drive.
const LOG = [
  [0, 0, 30],
  [1, 500, 30],
  [2, 1000, 0],
  [7, 1000, 0],
  [12, 1000, 0],
  [13, 1500, 30],
  [43, 5000, 30],
  [44, 5500, 30],
  [45, 6000, 30],
] as const;
const stages = stagesOf(
  buildTrail(
    LOG.map(([minute, eastM, speedKmh]) => ({
      ...offsetByMetres(DEPOT, eastM, 0),
      speedKmh,
      heading: 90,
      recordedAt: at(minute),
    })),
  ),
);

test('D4: a day reads as drives, stops and gaps, and a gap is drawn apart and adds no distance', () => {
  expect(
    stages.map(({ kind, from, to, distanceM }) => [kind, (to - from) / 60_000, distanceM]),
  ).toEqual([
    ['drive', 2, 1000],
    ['stop', 10, 0],
    ['drive', 1, 500],
    ['gap', 30, 0],
    ['drive', 2, 1000],
  ]);
  expect(
    drawStages(stages).features.map(
      ({ geometry, properties }) => `${properties?.kind} ${geometry.type}`,
    ),
  ).toEqual([
    'drive LineString',
    'stop Point',
    'drive LineString',
    'gap LineString',
    'drive LineString',
  ]);
});

test.each([
  [0, 'drive', 0],
  [0.5, 'drive', 250],
  [5, 'stop', 1000],
  [30, 'gap', 1500],
  [45, 'drive', 6000],
])('at minute %s the scrubber finds a %s, %i m out', (minute, kind, metres) => {
  const moment = momentAt(stages, at(minute))!;
  expect([moment.stage.kind, Math.round(distanceM(DEPOT, moment))]).toEqual([kind, metres]);
});

test('the scrubber gives five minutes of driving as much room as forty of waiting', () => {
  const axis = new TimeAxis(stages);
  const drives = axis.stretches.filter(({ stage }) => stage.kind === 'drive');
  expect(drives.reduce((sum, { width }) => sum + width, 0)).toBeCloseTo(0.5, 1);
  for (const minute of [0, 1.5, 7, 30, 44])
    expect(axis.timeAt(axis.shareAt(at(minute)))).toBeCloseTo(at(minute), 0);
  expect([axis.timeAt(-1), axis.timeAt(1), axis.shareAt(null)]).toEqual([at(0), null, 1]);
});

test('a tracker that reports every six minutes has gaps that cover its whole way, and a parked one none', () => {
  const gapsAt = (stepM: number) =>
    gapsOf(
      buildTrail(
        [0, 1, 2, 3].map((index) => ({
          ...offsetByMetres(DEPOT, index * stepM, 0),
          speedKmh: 30,
          heading: 90,
          recordedAt: at(6 * index),
        })),
      ),
    );
  expect(gapsAt(3000)).toEqual({
    count: 3,
    durationMs: 18 * 60_000,
    distanceM: expect.closeTo(9000, -2),
  });
  expect(gapsAt(10).distanceM).toBe(0);
});
