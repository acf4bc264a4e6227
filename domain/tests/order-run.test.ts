import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  distanceM,
  nearestOrdersFirst,
  offsetByMetres,
  planRun,
  type LatLng,
  type WorkOrder,
} from '../src';

const START = { lat: 40.63, lng: 22.95 };
let lastNumber = 0;

function orderAt(eastM: number, northM = 0, fields: Partial<WorkOrder> = {}) {
  const usual = { status: 'open', priority: 'medium', dueDate: null, closedAt: null };
  return {
    ...usual,
    number: ++lastNumber,
    defect: offsetByMetres(START, eastM, northM),
    ...fields,
  } as WorkOrder;
}

/** Tries every order of the places, giving up on one only once it is longer than the best. */
function bruteForce(places: LatLng[]) {
  const points = [START, ...places];
  const metres = points.map((from) => points.map((to) => distanceM(from, to)));
  let best = Infinity;
  (function visit(from: number, left: number[], soFar: number) {
    if (soFar >= best) return;
    if (left.length === 0) best = soFar;
    for (const to of left)
      visit(
        to,
        left.filter((other) => other !== to),
        soFar + metres[from]![to]!,
      );
  })(
    0,
    places.map((_, index) => index + 1),
    0,
  );
  return best;
}

const across = fc.noBias(fc.integer({ min: -5000, max: 5000 }));

test.each([1, 2, 5, 8, 10])(
  'a run of %i stops is as short as the best order that brute force finds',
  (count) => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(across, across), { minLength: count, maxLength: count }),
        (offsets) => {
          const orders = offsets.map(([eastM, northM]) => orderAt(eastM, northM));
          const { stops, distanceM: runM } = planRun(orders, START);
          expect(new Set(stops.map(({ order }) => order))).toEqual(new Set(orders));
          expect(runM).toBeCloseTo(bruteForce(orders.map(({ defect }) => defect!)), 3);
        },
      ),
      { numRuns: 10 },
    );
  },
);

test('a long run visits each stop once, and does not leave a near one behind for the end', () => {
  const orders = [
    orderAt(-150),
    ...Array.from({ length: 149 }, (_, index) => orderAt(100 + ((index * 37) % 149) * 100)),
  ];
  const run = planRun(orders, START);
  expect(new Set(run.stops.map(({ order }) => order)).size).toBe(150);
  expect(run.distanceM).toBeCloseTo(15_200, -2);
});

test('urgent stops come first, the rest go on from the last of them, and nobody is sent to a hold', () => {
  const [near, beyond, urgent] = [
    orderAt(100),
    orderAt(4800),
    orderAt(5000, 0, { priority: 'urgent' }),
  ];
  const [held, placeless] = [
    orderAt(10, 0, { status: 'on_hold' }),
    orderAt(0, 0, { defect: null }),
  ];
  const orders = [
    near,
    held,
    beyond,
    placeless,
    urgent,
    orderAt(5, 0, { status: 'done' }),
    orderAt(7, 0, { isStranded: true }),
  ];
  const { stops, aside } = planRun(orders, START);
  expect(stops.map(({ order, legM }) => [order, Math.round(legM / 100)])).toEqual([
    [urgent, 50],
    [beyond, 2],
    [near, 47],
  ]);
  expect(aside).toEqual([held, placeless]);
  expect(planRun(orders, null).stops[0]).toMatchObject({ order: urgent, legM: 0 });
  expect(nearestOrdersFirst([placeless, beyond, near], START)).toEqual([near, beyond, placeless]);
});
