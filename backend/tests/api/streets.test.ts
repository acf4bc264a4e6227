import { randomUUID } from 'node:crypto';
import {
  dateInZone,
  DAY_MS,
  decodeTilePath,
  lengthM,
  startOfDateInZone,
  tileAt,
} from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { lockDefect, updateDefect } from '../../src/application/defects/defect-writes';
import { relinkToRoads } from '../../src/application/network/relink';
import { markRevised } from '../../src/application/network/revisions';
import { advanceTrends } from '../../src/application/streets/recount';
import { at, line, networkOf, point } from '../support/network';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  const { services } = server;
  const streets = async (q = '') => (await org.inspector.call('listStreets', { q })).items;
  return { server, services, org, streets, ...networkOf(server, org) };
}

const eastwards = (fromM: number, toM: number, pieces: number, northM = 0) =>
  Array.from({ length: pieces }, (_, index) => {
    const stepM = (toM - fromM) / pieces;
    return {
      geometry: line([fromM + index * stepM, northM], [fromM + (index + 1) * stepM, northM]),
    };
  });
const crossing = (name: string, eastM: number) => ({
  name,
  geometry: line([eastM, -80], [eastM, 80]),
});

test('roads of one name are one street across small gaps, and a cross street tells namesakes apart', async () => {
  const { org, streets, saveRoads, saveAssets } = await setUp();
  const [west, , , , east] = await saveRoads(
    ...eastwards(0, 400, 4).map((road) => ({ ...road, name: 'Εγνατία' })),
    { name: 'ΕΓΝΑΤΙΑ', geometry: line([690, 0], [790, 0]) },
    { name: 'Εγνατία', geometry: line([1100, 0], [1200, 0]) },
    crossing('Ermou', 10),
    crossing('Olympou', 390),
    crossing('Kassandrou', 1150),
    { name: 'Alongside', geometry: line([0, 12], [200, 12]) },
    ...eastwards(0, 200, 2, 900).map((road) => ({ ...road, name: '' })),
  );
  const ids = await org.seedDefects(
    { ...at(90, 0), roadId: west, severity: 5 },
    { ...at(700, 0), roadId: east, severity: 2, status: 'validated' },
    { ...at(700, 0), roadId: east, status: 'rejected' },
  );
  const [assetId] = await saveAssets({ geometry: point(330, -5) });

  const [long, short] = (await streets('εγνατια')).sort((a, b) => b.lengthM - a.lengthM);
  expect(long).toMatchObject({
    name: 'Εγνατία',
    nearName: 'Olympou',
    openBySeverity: [0, 1, 0, 0, 1],
  });
  expect(long!.lengthM).toBeCloseTo(500, 0);
  expect(short).toMatchObject({ nearName: 'Kassandrou', condition: 'unknown' });
  expect(await streets('ermou')).toMatchObject([{ nearName: null }]);
  expect((await streets()).filter(({ name }) => name === '')).toHaveLength(2);

  const streetId = long!.id;
  expect((await org.inspector.call('listDefects', { streetId })).total).toBe(3);
  expect((await org.inspector.call('listDefects', { streetId: short!.id })).total).toBe(0);
  expect(await org.inspector.call('getDefect', { id: ids[0]! })).toMatchObject({
    streetId,
    nearName: 'Ermou',
  });
  expect(await org.inspector.call('getAsset', { id: assetId! })).toMatchObject({
    streetId,
    nearName: 'Olympou',
  });
  const { items } = await org.inspector.call('listStreetDetails', {
    bounds: [at(650, -5).lng, at(650, -5).lat, at(750, 5).lng, at(750, 5).lat],
  });
  expect(items).toMatchObject([
    { id: streetId, pendingCount: 1, backlogCount: 1, assetsByType: [{ type: 'sign', count: 1 }] },
  ]);
});

test('namesakes never share a cross street, even when the nearest ones are namesakes too', async () => {
  const { streets, saveRoads } = await setUp();
  await saveRoads(
    ...[0, 1000, 5000].flatMap((eastM) => [
      { name: 'Beco 1', geometry: line([eastM - 50, 0], [eastM + 50, 0]) },
      crossing('Beco 2', eastM),
    ]),
    crossing('Ermou', 200),
    crossing('Olympou', 1200),
  );
  expect((await streets('beco 1')).map(({ nearName }) => nearName).sort()).toEqual([
    'Beco 2',
    'Ermou',
    'Olympou',
  ]);
});

test('a street imported again as fifty lines keeps its id, and is rated as it was in one', async () => {
  const { services, org, streets, saveRoads } = await setUp();
  const [roadId] = await saveRoads(...eastwards(-500, 500, 1));
  await org.seedDefects(
    ...[-450, -440, -330, 250].map((eastM) => ({ ...at(eastM, 4), roadId, severity: 5 })),
  );
  async function look() {
    const [street, ...others] = await streets();
    const { sections } = await org.inspector.call('getStreet', { id: street!.id });
    const { roads, scale } = await org.inspector.call('getRoadTile', {
      ...tileAt(TOWN_CENTRE, 11),
      condition: true,
    });
    const drawnM = roads.map(({ condition, path }) => [
      condition,
      Math.round(
        lengthM({ type: 'MultiLineString', coordinates: decodeTilePath(path, scale) }) / 100,
      ) * 100,
    ]);
    return {
      id: street!.id,
      others,
      sections: sections.map(({ geometry: _lines, ...figures }) => figures),
      drawnM: Object.fromEntries(drawnM),
    };
  }

  const whole = await look();
  expect(whole.sections.map(({ condition }) => condition)).toEqual([
    'bad',
    'unknown',
    'unknown',
    'fair',
    'unknown',
  ]);
  expect(whole.drawnM).toEqual({ bad: 200, fair: 200, unknown: 600 });

  await services.database.write(async (transaction) => {
    await transaction.db.updateTable('roads').set({ retiredAt: services.now() }).execute();
    await markRevised(transaction, org.id, 'roads');
  });
  await relinkToRoads(services, org.id);
  expect(await streets()).toEqual([]);
  await saveRoads(...eastwards(-500, 500, 50).reverse());
  await relinkToRoads(services, org.id);
  expect(await look()).toEqual(whole);
});

test('both sides of a dual carriageway share its sections, and a ring is rated all the way round', async () => {
  const { org, streets, saveRoads } = await setUp();
  const ring = Array.from({ length: 37 }, (_, step): [number, number] => [
    500 * Math.cos((step * Math.PI) / 18),
    3000 + 500 * Math.sin((step * Math.PI) / 18),
  ]);
  await saveRoads(...eastwards(0, 1000, 3), ...eastwards(1000, 0, 7, 16), {
    name: 'Ring',
    geometry: line(...ring),
  });
  const lengthsOf = async (q: string) =>
    (await org.inspector.call('getStreet', { id: (await streets(q))[0]!.id })).sections.map(
      (section) => section.lengthM,
    );

  expect((await lengthsOf('egnatia')).map((metres) => Math.round(metres / 10) * 10)).toEqual([
    400, 400, 400, 400, 400,
  ]);
  const around = await lengthsOf('ring');
  expect(around.reduce((sum, metres) => sum + metres) / 10).toBeCloseTo(314, 0);
  expect(around.filter((metres) => metres < 100 || metres > 320)).toEqual([]);
});

test('streets are ranked by condition, and by what has changed in 90 days', async () => {
  const { services, org, saveRoads } = await setUp();
  const [old, fresh, long] = await saveRoads(
    { name: 'Old' },
    { name: 'Fresh', geometry: line([-100, 500], [100, 500]) },
    { name: 'Long', geometry: line([-2000, 900], [2000, 900]) },
    { name: 'Clear', geometry: line([-100, 1500], [100, 1500]) },
  );
  const found = (count: number, roadId: string | undefined, daysAgo: number) =>
    Array.from({ length: count }, () => ({
      roadId,
      severity: 5,
      firstSeenAt: services.now() - daysAgo * DAY_MS,
    }));
  const [repaired] = await org.seedDefects(
    ...found(4, old, 200),
    ...found(2, fresh, 5),
    ...found(5, long, 80),
  );
  await services.database.write(async (transaction) => {
    const before = await lockDefect(transaction, org.id, repaired!);
    await updateDefect(
      transaction,
      before!,
      { status: 'resolved', resolvedAt: services.now() },
      services.now(),
    );
  });
  const ranked = async (by: 'worst' | 'worsening') =>
    (await org.engineer.call('rankStreets', { by })).items;

  const worst = await ranked('worst');
  expect(worst.map(({ name, openChange }) => [name, openChange])).toEqual([
    ['Old', -1],
    ['Fresh', 2],
    ['Long', 5],
  ]);
  expect(await ranked('worsening')).toMatchObject([{ name: 'Long' }, { name: 'Fresh' }]);
  const { months } = await org.inspector.call('getStreet', { id: worst[0]!.id });
  expect(months).toHaveLength(12);
  expect(months.filter((month) => month.found + month.repaired)).toMatchObject([
    { found: 4 },
    { repaired: 1 },
  ]);

  await advanceTrends({ ...services, now: () => services.now() + 20 * DAY_MS });
  expect(await ranked('worsening')).toMatchObject([{ name: 'Fresh' }]);
});

test("a month turns at midnight in the organization's zone, and the page lists the street's open orders", async () => {
  const { services, org, streets, saveRoads, saveAssets } = await setUp();
  const timeZone = 'Asia/Kathmandu';
  await services.database.write(({ db }) =>
    db.updateTable('organizations').set({ timeZone }).execute(),
  );
  const [roadId] = await saveRoads({});
  const [assetId] = await saveAssets({});
  const turn = startOfDateInZone(
    `${dateInZone(services.now(), timeZone).slice(0, 7)}-01`,
    timeZone,
  );
  const [defectId] = await org.seedDefects(
    ...[turn - 1, turn - 10 * DAY_MS, turn].map((firstSeenAt) => ({
      roadId,
      firstSeenAt,
      status: 'validated' as const,
    })),
    { roadId, firstSeenAt: turn, status: 'rejected' },
  );
  const streetId = (await streets())[0]!.id;
  for (const subject of [{ defectId }, { assetId }, { streetId }, {}])
    await org.engineer.call('createWorkOrder', {
      id: randomUUID(),
      title: 'Mend',
      priority: 'low',
      ...subject,
    });

  const street = await org.inspector.call('getStreet', { id: streetId });
  expect(street.months.slice(-2)).toMatchObject([{ found: 2 }, { found: 1 }]);
  expect(street).toMatchObject({ openOrderCount: 3, backlogCount: 2, openByType: [{ count: 3 }] });
});
