import { expect, it } from 'vitest';
import { recordAssetResult } from '../../src/application/assets/asset-records';
import { relinkToRoads } from '../../src/application/network/relink';
import { loadRoadLocator } from '../../src/application/network/road-locator';
import { saveRoads, type NewRoad } from '../../src/application/network/save-network';
import { at, line, networkOf, point } from '../support/network';
import { startTestServer } from '../support/test-server';

async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  return { server, org, database: server.services.database, ...networkOf(server, org) };
}

it('saves a road once however often it is imported, and keeps its id when it changes', async () => {
  const { org, database } = await setUp();
  const road: NewRoad = {
    externalId: 'way/1',
    name: 'Egnatia',
    roadClass: 'primary',
    geometry: line([0, 0], [300, 400]),
  };
  const save = (...roads: NewRoad[]) =>
    database.write((transaction) => saveRoads(transaction, org.id, roads));

  expect(await save(road, road)).toEqual({ imported: 1, updated: 0 });
  const [first] = (await org.inspector.call('listRoads')).items;
  expect(first!.lengthM).toBeCloseTo(500, 0);
  expect(await save(road)).toEqual({ imported: 0, updated: 0 });
  expect(await save({ ...road, name: 'Via Egnatia' })).toEqual({ imported: 0, updated: 1 });
  expect((await org.inspector.call('listRoads', { q: 'via' })).items).toMatchObject([
    { id: first!.id, name: 'Via Egnatia' },
  ]);
});

it('gives a place the nearest road within 30 m, if any', async () => {
  const { org, database, saveRoads } = await setUp();
  const [south, north] = await saveRoads(
    { geometry: line([-500, 0], [500, 0]) },
    { geometry: line([-500, 40], [500, 40]) },
  );
  const { roadIdAt } = await loadRoadLocator(database.read, org.id);

  expect(
    [at(0, 19), at(0, 21), at(0, -29), at(0, -31), at(529, 0), at(525, -25)].map(roadIdAt),
  ).toEqual([south, north, south, null, south, null]);
});

it('links defects and assets to roads that are imported after them', async () => {
  const { server, org, saveRoads, saveAssets } = await setUp();
  const [assetId] = await saveAssets({});
  await org.seedDefects({ severity: 2 }, { ...at(50, 5), severity: 4 }, { ...at(0, 300) });
  const [roadId] = await saveRoads({ name: 'Egnatia' });
  await relinkToRoads(server.services, org.id);

  expect((await org.inspector.call('getRoad', { id: roadId! })).openBySeverity).toEqual([
    0, 1, 0, 1, 0,
  ]);
  expect(await org.inspector.call('getAsset', { id: assetId! })).toMatchObject({
    roadId,
    roadName: 'Egnatia',
  });
  expect((await org.inspector.call('listAssets', { q: 'egnatia' })).items).toHaveLength(1);
});

it('E6: finds names whatever their case and accents, and takes % and _ as plain characters', async () => {
  const { org, saveRoads } = await setUp();
  await saveRoads(
    ...['Οδός Εγνατία', 'ΟΔΟΣ ΤΣΙΜΙΣΚΗ', 'Via della Città', 'Ramp 10%'].map((name) => ({ name })),
  );
  const namesFor = async (q: string) =>
    (await org.inspector.call('listRoads', { q })).items.map(({ name }) => name);

  expect(await namesFor('οδος')).toEqual(['Οδός Εγνατία', 'ΟΔΟΣ ΤΣΙΜΙΣΚΗ']);
  expect(await namesFor('citta via')).toEqual(['Via della Città']);
  expect(await namesFor('%')).toEqual(['Ramp 10%']);
  expect(await namesFor('_')).toEqual([]);
});

it('offers the nearest stretch of each street', async () => {
  const { org, saveRoads } = await setUp();
  const ids = await saveRoads(
    ...[900, 100, 500].map((north) => ({ geometry: line([0, north], [50, north]) })),
  );

  const { items } = await org.inspector.call('listRoads', {
    q: 'egn',
    onePerName: true,
    ...at(0, 0),
  });
  expect(items).toMatchObject([{ id: ids[1] }]);
});

it('pages assets nearest first, within their own organization', async () => {
  const { server, org, saveAssets } = await setUp();
  const [far, near, middle] = await saveAssets(
    { geometry: point(0, 300) },
    { geometry: point(20, 0) },
    { geometry: point(-250, 0) },
  );

  const first = await org.inspector.call('listAssets', { ...at(0, 0), limit: 2 });
  const second = await org.inspector.call('listAssets', {
    ...at(0, 0),
    limit: 2,
    cursor: first.nextCursor!,
  });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([near, middle, far]);
  expect(second.nextCursor).toBeNull();
  await expect(org.inspector.call('listAssets', { lat: 40 })).rejects.toMatchObject({
    status: 400,
  });

  const other = await server.organization('other.test');
  expect((await other.inspector.call('listAssets')).items).toEqual([]);
  await expect(other.inspector.call('getAsset', { id: near! })).rejects.toMatchObject({
    status: 404,
  });
});

it("keeps an asset's newest result when an older inspection arrives late, and tells the phones", async () => {
  const { org, database, saveAssets } = await setUp();
  const [id] = await saveAssets({});
  const { events } = await org.engineer.listen();
  await database.write((transaction) => recordAssetResult(transaction, org.id, id!, 'fail', 2000));
  await database.write((transaction) => recordAssetResult(transaction, org.id, id!, 'pass', 1000));

  expect((await org.inspector.call('getAsset', { id: id! })).lastResult).toBe('fail');
  await expect
    .poll(() => events[0])
    .toMatchObject({ type: 'asset', id, record: { lastResult: 'fail' } });
});
