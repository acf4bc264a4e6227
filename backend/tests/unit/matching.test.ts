import { lengthM, partsOf, type RoadClass, type RoadGeometry } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { accuracyOf } from '../../../bench/matching/accuracy';
import { DriveSimulator } from '../../../bench/matching/simulated-drives';
import { cleanTrack, type Fix } from '../../src/application/coverage/matching/clean-track';
import { matchRun } from '../../src/application/coverage/matching/match-run';
import { lengthOfExtents, passesOf } from '../../src/application/coverage/matching/passes-of';
import { buildRouteGraph } from '../../src/application/coverage/matching/route-graph';
import { Random } from '../../src/demo/random';
import { generateTown } from '../../src/demo/town/town';
import { at, line } from '../support/network';
import { TOWN_CENTRE } from '../support/test-server';
import { driveThrough } from '../support/tracks';

const roadOf = (id: string, geometry: RoadGeometry, roadClass: RoadClass = 'local') => ({
  id,
  roadClass,
  lengthM: lengthM(geometry),
  lines: partsOf(geometry).map((part) => part.flat()),
});

async function matcherOver(roads: ReturnType<typeof roadOf>[]) {
  const graph = await buildRouteGraph(roads);
  return (fixes: Fix[]) =>
    passesOf(
      cleanTrack(fixes)
        .flatMap((run) => matchRun(graph, run))
        .flatMap(({ spans }) => spans),
    );
}

/** The length passed of each road, to the nearest 50 m. */
async function passed(lines: Record<string, [number, number][]>, fixes: Fix[]) {
  const match = await matcherOver(
    Object.entries(lines).map(([id, points]) => roadOf(id, line(...points))),
  );
  return Object.fromEntries(
    match(fixes).map(({ roadId, extents }) => [
      roadId,
      Math.round(lengthOfExtents(extents) / 50) * 50,
    ]),
  );
}

const CROSSROADS: Record<string, [number, number][]> = {
  main: [
    [0, 0],
    [500, 0],
    [1000, 0],
  ],
  side: [
    [500, -300],
    [500, 0],
    [500, 300],
  ],
};
const ALONG_MAIN: [number, number][] = [
  [0, 0],
  [1000, 0],
];

test.each([1, 5, 25])(
  'a fix every %i s passes the road travelled, and not the one crossed',
  async (everyS) => {
    expect(await passed(CROSSROADS, driveThrough(ALONG_MAIN, { everyS, errorM: 5 }))).toEqual({
      main: 1000,
    });
    const turning = driveThrough(
      [
        [50, 0],
        [500, 0],
        [500, 300],
      ],
      { everyS },
    );
    expect(await passed(CROSSROADS, turning)).toEqual({ main: 450, side: 300 });
  },
);

test('a gap, a spike, a long stop at a junction and driving off the network add nothing', async () => {
  const drive = driveThrough(ALONG_MAIN);
  const delayed = (fixes: Fix[], ms: number) =>
    fixes.map((fix) => ({ ...fix, recordedAt: fix.recordedAt + ms }));
  expect(
    await passed(CROSSROADS, [...drive.slice(0, 31), ...delayed(drive.slice(70), 60_000)]),
  ).toEqual({ main: 600 });

  const sparse = driveThrough(ALONG_MAIN, { everyS: 10 });
  sparse[5] = { ...sparse[5]!, ...at(500, 280) };
  expect(await passed(CROSSROADS, sparse)).toEqual({ main: 1000 });

  const random = new Random('parked');
  let [east, north] = [0, 0];
  const parked = Array.from({ length: 1800 }, (_, second) => {
    [east, north] = [0.97 * east + random.around(1.6), 0.97 * north + random.around(1.6)];
    return { ...at(500 + east, north), recordedAt: 50_000 + second * 1000 };
  });
  expect(await passed(CROSSROADS, parked)).toEqual({});
  expect(
    await passed(CROSSROADS, [
      ...drive.slice(0, 50),
      ...parked,
      ...delayed(drive.slice(50), 1_800_000),
    ]),
  ).toEqual({ main: 1000 });

  for (const everyS of [1, 5, 25])
    expect(
      await passed(
        CROSSROADS,
        driveThrough(
          [
            [0, 22],
            [1000, 22],
          ],
          { everyS, errorM: 1 },
        ),
      ),
    ).toEqual({});
  const throughCarPark = driveThrough([
    [0, 0],
    [300, 0],
    [300, 100],
    [700, 100],
    [700, 0],
    [1000, 0],
  ]);
  expect(await passed(CROSSROADS, throughCarPark)).toEqual({ main: 600 });
});

test('one carriageway is told from the other, even by a track that has drifted past halfway', async () => {
  const roads: Record<string, [number, number][]> = {
    approach: [
      [-300, 0],
      [0, 0],
    ],
    north: [
      [0, 0],
      [20, 10],
      [180, 10],
      [200, 0],
    ],
    south: [
      [0, 0],
      [200, 0],
    ],
    onward: [
      [200, 0],
      [500, 0],
    ],
  };
  const drifted = driveThrough(
    [
      [-300, 6],
      [500, 6],
    ],
    { errorM: 0.5 },
  );
  expect(await passed(roads, drifted)).toEqual({ approach: 300, south: 200, onward: 300 });
});

test('a bridge does not join the road below it, but lines that nearly meet do join', async () => {
  const turning = driveThrough(
    [
      [50, 0],
      [500, 0],
      [500, 300],
    ],
    { everyS: 25 },
  );
  const bridge = await passed(
    {
      main: ALONG_MAIN,
      side: [
        [500, -300],
        [500, 300],
      ],
    },
    turning,
  );
  expect(bridge).toEqual({ main: 250, side: 250 });
  const nearlyMeeting = await passed(
    {
      main: ALONG_MAIN,
      side: [
        [500, 3],
        [500, 300],
      ],
    },
    turning,
  );
  expect(nearlyMeeting).toEqual({ main: 450, side: 300 });
});

test('drives over the generated town are matched to 98% of their length, and 95% when sparse', async () => {
  const roads = generateTown(TOWN_CENTRE).roads.map(({ externalId, geometry, roadClass }) =>
    roadOf(externalId, geometry, roadClass),
  );
  const [match, simulator, random] = [
    await matcherOver(roads),
    new DriveSimulator(roads),
    new Random('town'),
  ];
  const drives = Array.from({ length: 12 }, () => simulator.drive(random, 0));
  for (const [everyS, least] of [
    [1, 98],
    [5, 98],
    [30, 95],
  ] as const) {
    const { precision, recall } = accuracyOf(match, drives, everyS);
    expect(Math.min(precision, recall), `every ${everyS} s`).toBeGreaterThan(least);
  }
});
