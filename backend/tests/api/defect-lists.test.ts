import {
  DAY_MS,
  defectComparator,
  defectMatcher,
  defectScopeOf,
  intervalsSchema,
  offsetByMetres,
  toTimestamp,
  type Defect,
  type DefectQuery,
} from '@road-inspect/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { batchesOf } from '../../src/adapters/database/batches';
import { loadDefects } from '../../src/application/defects/defect-records';
import { matches, rowsOf } from '../../src/application/defects/search/planner';
import { totalOf } from '../../src/application/defects/search/total';
import type { TestClient } from '../support/client';
import { networkOf } from '../support/network';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

const NOON = Date.parse('2026-08-27T09:00:00Z');
const intervals = intervalsSchema.parse({
  responseDays: { 5: 1, 3: Math.floor((Date.now() - NOON) / DAY_MS) + 30 },
});
const organization = { timeZone: 'Europe/Athens', intervals };
const NOTES = ['Deep hole by the kerb', 'Λακκούβα στη στάση', ''];
const at = (eastM: number, northM: number) => offsetByMetres(TOWN_CENTRE, eastM, northM);

async function idsOf(client: TestClient, query: DefectQuery, pages = 1, limit = 50) {
  const ids: string[] = [];
  let cursor: string | undefined;
  for (let page = 0; page < pages; page++) {
    const { items, nextCursor } = await client.call('listDefects', { ...query, cursor, limit });
    ids.push(...items.map(({ id }) => id));
    if (!nextCursor) break;
    cursor = nextCursor;
  }
  return ids;
}

test(
  'every filter and sort pages exactly as the shared rules say, on each route through the indexes',
  { timeout: 180_000 },
  async () => {
    const server = await startTestServer();
    const org = await server.organization('roads.test', { intervals });
    // Enough rows that broad queries take the routes made for a large organization.
    const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed: 7, numRuns: 16_000 * 7 });
    const roll = (sides: number) => dice.pop()! % sides;
    const [roadId] = await networkOf(server, org).saveRoads({ name: 'Kerb Lane 77' });
    const [repairId] = await org.seedDefects({ lat: -33.9, lng: 151.2 });
    const ids = await org.seedDefects(
      ...Array.from({ length: 16_000 }, (_, index) => ({
        ...(index % 500 === 0 ? at(0, 0) : at(roll(8000) - 4000, roll(6000) - 3000)),
        status: (['pending', 'pending', 'validated', 'rejected', 'resolved'] as const)[roll(5)],
        type: (['pothole', 'crack', 'other'] as const)[roll(3)],
        severity: 1 + roll(5),
        source: index % 9 === 0 ? ('manual' as const) : ('ai' as const),
        // Whole days, so that hundreds share each time and the id must break the tie.
        firstSeenAt: NOON - roll(60) * DAY_MS,
        roadId: index % 100 === 0 ? roadId : null,
        failedRepairOf: index % 70 === 0 ? repairId : null,
        worsenedTo: index % 90 === 0 ? 5 : null,
        note: index % 40 === 0 ? 'Cyclist fell, deep rut' : NOTES[index % 3],
        reference: index % 50 === 0 ? `SR-${index / 50}` : null,
        ...(index % 61 === 0 && { status: 'validated' as const, withdrawn: 'gone' as const }),
      })),
    );
    ids.push(repairId!);
    const everything: Defect[] = [];
    for (const batch of batchesOf(ids))
      everything.push(...(await loadDefects(server.services, org.id, batch)));

    const [southWest, northEast] = [at(-3900, -2950), at(3950, 2950)];
    const filters: DefectQuery[] = [
      {},
      { status: ['pending', 'validated'], severity: [2, 5] },
      { type: ['sign_damage'] },
      { type: ['crack'], source: ['manual'], from: '2026-08-01', to: '2026-08-20' },
      { radiusM: 80 },
      { radiusM: 300 },
      // Just short of the most that is counted exactly, so a square too many would show.
      { radiusM: 3050 },
      { bounds: [southWest.lng, southWest.lat, at(950, 0).lng, northEast.lat] },
      { radiusM: 4500, from: '2026-08-10' },
      { radiusM: 4500 },
      { radiusM: 4500, status: ['rejected'] },
      { bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat] },
      { bounds: [0, 0, 1, 1], radiusM: 100 },
      { roadId },
      { failedRepair: true, status: ['pending'] },
      { worsened: true, type: ['crack'] },
      { withdrawn: true },
      { pastResponse: true },
      { pastResponse: true, severity: [1, 3], radiusM: 2000 },
      { q: 'D-77' },
      { q: '77' },
      { q: 'deep CYCL', status: ['pending'] },
      { q: 'lane' },
      { q: 'kerb', severity: [2, 4] },
      { q: 'λακκουβα', radiusM: 1500 },
      { q: 'deep στάση' },
      { q: '%', roadId },
    ];
    const far = [
      { lat: 37.98, lng: 23.72 },
      { lat: -45, lng: -160 },
    ];
    const queries: DefectQuery[] = [
      ...filters.flatMap((filter) =>
        (['last_seen', 'severity', 'distance'] as const).map((sort) => ({
          ...filter,
          ...at(5, 5),
          sort,
        })),
      ),
      ...far.map((origin) => ({ ...origin, sort: 'distance' as const, radiusM: 20_000_000 })),
      ...far.map((origin) => ({ ...origin, sort: 'distance' as const })),
    ];

    for (const query of queries) {
      const expected = everything
        .filter(defectMatcher(query, organization, Date.now))
        .sort(defectComparator(query));
      const label = JSON.stringify(query);
      expect(await idsOf(org.inspector, query, 3, 40), label).toEqual(
        expected.slice(0, 120).map(({ id }) => id),
      );
      const most = ['kerb', 'λακκουβα'].includes(query.q!) ? 100 : 10_000;
      expect(await org.inspector.call('listDefects', { ...query, limit: 1 }), label).toMatchObject({
        total: Math.min(expected.length, most),
        totalIsExact: expected.length <= most,
      });
    }

    // Only a far larger organization's dates would lead to this route.
    const dated = { ...at(5, 5), radiusM: 4500, from: '2026-08-10' };
    const { read: db, engine } = server.services.database;
    const search = {
      db,
      engine,
      orgId: org.id,
      query: dated,
      limits: [],
      text: null,
      lateBefore: null,
      ...defectScopeOf(dated, 'Europe/Athens'),
    };
    const count = everything.filter(defectMatcher(dated, organization, Date.now)).length;
    expect(await totalOf(search, 'place')).toBe(count);
    expect(await rowsOf(search, matches(search, 'place'))).toHaveLength(count);
  },
);

test('pages run across severities to the end, with no row twice', async () => {
  const org = await (await startTestServer()).organization();
  const ids = await org.seedDefects(
    ...[5, 5, 5, 3, 3, 1, 1].map((severity, age) => ({ severity, firstSeenAt: NOON - age })),
  );
  expect(await idsOf(org.operations, { sort: 'severity' }, 10, 2)).toEqual(ids);
});

test("C6: a date is a whole day in the organization's time zone", async () => {
  const org = await (await startTestServer()).organization();
  const times = [
    '2026-08-26T23:59:00+03:00',
    '2026-08-27T00:15:00+03:00',
    '2026-08-27T23:59:59+03:00',
    '2026-08-28T00:00:00+03:00',
  ];
  const ids = await org.seedDefects(...times.map((time) => ({ firstSeenAt: Date.parse(time) })));
  expect(await idsOf(org.inspector, { from: '2026-08-27', to: '2026-08-27' })).toEqual([
    ids[2],
    ids[1],
  ]);
  expect(await idsOf(org.inspector, { from: toTimestamp(Date.parse(times[3]!)) })).toEqual([
    ids[3],
  ]);
});

test('nearby history is the other defects within 25 m, of any status, newest first', async () => {
  const server = await startTestServer();
  const [org, other] = [await server.organization(), await server.organization('other.test')];
  await other.seedDefects({});
  const [id, older, newer] = await org.seedDefects(
    {},
    { ...at(24, 0), status: 'resolved', firstSeenAt: NOON },
    { ...at(0, -10), status: 'rejected', type: 'crack', firstSeenAt: NOON + 1 },
    at(18, 18.5),
  );
  const { items } = await org.operations.call('listNearbyDefects', { id: id! });
  expect(items.map((defect) => defect.id)).toEqual([newer, older]);
  await expect(other.engineer.call('listNearbyDefects', { id: id! })).rejects.toMatchObject({
    status: 404,
  });
  expect((await other.engineer.call('listDefects', {})).total).toBe(1);
});

test('a query that makes no sense is refused with the reason', async () => {
  const org = await (await startTestServer()).organization();
  for (const [query, message] of [
    [{ sort: 'distance' }, /lat, lng/],
    [{ radiusM: 100, lat: 40 }, /lat, lng/],
    [{ bounds: [23, 41, 22, 40] }, /bounds/],
    [{ cursor: 'nonsense' }, /cursor/],
    [{ to: '9999-12-31' }, /year/],
    [{ limit: 201 }, /limit/],
  ] as const)
    await expect(org.inspector.call('listDefects', query as DefectQuery)).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(message),
    });
});

test('Today gives an inspector what waits nearby, and an engineer what is severe or has come back', async () => {
  const org = await (await startTestServer()).organization();
  const [repairId] = await org.seedDefects({ status: 'resolved' });
  const [near, severe, again, decided, undone] = await org.seedDefects(
    at(100, 0),
    { ...at(1500, 0), severity: 5 },
    { ...at(9000, 0), failedRepairOf: repairId },
    {},
    { ...at(0, 5000) },
  );
  await org.inspector.call('validateDefect', { id: decided! });
  await org.inspector.call('rejectDefect', { id: undone!, reason: 'duplicate' });
  await org.inspector.call('undoDecision', { id: undone! });

  expect((await org.inspector.call('getToday', TOWN_CENTRE)).findings).toMatchObject({
    waiting: { total: 2, radiusM: 2000, items: [{ id: near }, { id: severe }] },
    severe: null,
    done: { validated: 1, rejected: 0, reported: 0, inspected: 0 },
  });
  const { findings: fromAfar } = await org.inspector.call('getToday', at(50_000, 0));
  expect(fromAfar?.waiting).toMatchObject({ total: 4, radiusM: null });
  expect(fromAfar?.waiting?.items[0]?.id).toBe(again);
  expect((await org.engineer.call('getToday', {})).findings).toMatchObject({
    severe: { total: 1, items: [{ id: severe }] },
    failedRepairs: { total: 1, items: [{ id: again }] },
    done: { validated: 0 },
  });
  expect((await org.operations.call('getToday', {})).findings).toBeNull();
});
