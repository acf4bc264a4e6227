import { randomUUID } from 'node:crypto';
import { DAY_MS, offsetByMetres, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { saveAssets, saveRoads } from '../../src/application/network/save-network';
import { testJpeg } from '../support/photos';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

async function townWithALamp() {
  const server = await startTestServer();
  const org = await server.organization();
  const { lat, lng } = TOWN_CENTRE;
  await server.services.database.write(async (transaction) => {
    const coordinates: [number, number][] = [
      [lng - 0.001, lat],
      [lng + 0.001, lat],
    ];
    await saveRoads(transaction, org.id, [
      {
        externalId: 'r1',
        name: 'Harbour Street',
        roadClass: 'local',
        geometry: { type: 'LineString', coordinates },
      },
    ]);
    await saveAssets(transaction, org.id, [
      {
        externalId: 'a1',
        type: 'street_lamp',
        name: 'Lamp 12',
        geometry: { type: 'Point', coordinates: [lng, lat] },
      },
    ]);
  });
  const lamp = (await org.inspector.call('listAssets')).items[0]!;
  const key = await org.inspector.upload(await testJpeg(1));
  const request = (changes = {}) => ({
    id: randomUUID(),
    assetId: lamp.id,
    ...TOWN_CENTRE,
    result: 'pass' as const,
    photoKeys: [key],
    ...changes,
  });
  return { server, org, lamp, key, request };
}

test("an inspection joins its asset's history, sets its result, and reaches colleagues live", async () => {
  const { server, org, lamp, key, request } = await townWithALamp();
  const colleague = await org.operations.listen();

  const filed = await org.inspector.call(
    'createInspection',
    request({ result: 'needs_repair', notes: '  Door hangs open ' }),
  );

  expect(filed).toMatchObject({
    assetName: 'Lamp 12',
    assetType: 'street_lamp',
    roadName: 'Harbour Street',
    notes: 'Door hangs open',
    photoKeys: [key],
    createdBy: org.inspector.id,
    createdByName: 'Test inspector',
  });
  expect((await fetch(server.url + filed.photos[0]!.thumbnailUrl)).status).toBe(200);
  const history = await org.operations.call('listInspections', { assetId: lamp.id });
  expect(history.items.map(({ id }) => id)).toEqual([filed.id]);
  expect(await org.engineer.call('getAsset', { id: lamp.id })).toMatchObject({
    lastResult: 'needs_repair',
    lastInspectedAt: filed.createdAt,
  });
  await expect
    .poll(() => colleague.events.map(({ type }) => type).sort())
    .toEqual(['asset', 'inspection']);
});

test('a free location keeps its accuracy and takes the name of a road within 30 m', async () => {
  const { org, request } = await townWithALamp();
  const at = (northM: number) =>
    org.inspector.call(
      'createInspection',
      request({ assetId: null, accuracyM: 6, ...offsetByMetres(TOWN_CENTRE, 0, northM) }),
    );

  expect(await at(20)).toMatchObject({ assetId: null, accuracyM: 6, roadName: 'Harbour Street' });
  expect(await at(60)).toMatchObject({ roadName: null });
});

test('A2: the same request, even five at once, is one inspection; other content is a 409', async () => {
  const { org, request } = await townWithALamp();
  const first = request();

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => org.inspector.call('createInspection', first)),
  );

  expect(new Set(replies.map(({ createdAt }) => createdAt)).size).toBe(1);
  expect((await org.inspector.call('listInspections')).items).toHaveLength(1);
  const conflict = { status: 409, code: 'id_conflict' };
  await expect(
    org.inspector.call('createInspection', { ...first, result: 'fail' }),
  ).rejects.toMatchObject(conflict);
  await expect(org.engineer.call('createInspection', first)).rejects.toMatchObject(conflict);
});

test('work sent late keeps its capture time and replaces no newer result; none is dated ahead', async () => {
  const { server, org, lamp, request } = await townWithALamp();
  const file = (result: string, days: number) =>
    org.inspector.call(
      'createInspection',
      request({ result, capturedAt: toTimestamp(Date.now() + days * DAY_MS) }),
    );

  const ahead = await file('pass', 30);
  const late = await file('fail', -3);

  expect(Date.parse(ahead.createdAt)).toBeLessThanOrEqual(server.clock.now());
  expect(Date.parse(late.createdAt)).toBeLessThan(Date.now() - 2 * DAY_MS);
  expect((await org.inspector.call('getAsset', { id: lamp.id })).lastResult).toBe('pass');
});

test('pages run newest first with no gap or repeat, also by author', async () => {
  const { org, lamp, request } = await townWithALamp();
  const capturedAt = toTimestamp(Date.now() - DAY_MS);
  for (let count = 0; count < 4; count++)
    await org.inspector.call('createInspection', request({ capturedAt }));
  const newest = await org.engineer.call('createInspection', request());

  const seen: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await org.operations.call('listInspections', { limit: 2, cursor });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(seen[0]).toBe(newest.id);
  expect([seen.length, new Set(seen).size]).toEqual([5, 5]);
  for (const assetId of [undefined, lamp.id]) {
    const mine = await org.engineer.call('listInspections', {
      assetId,
      createdBy: org.engineer.id,
    });
    expect(mine.items.map(({ id }) => id)).toEqual([newest.id]);
  }
});

test('bad input, the wrong role and another organization are refused, with nothing half-saved', async () => {
  const { server, org, lamp, key, request } = await townWithALamp();
  const other = await server.organization('other.test');
  const foreignKey = await other.inspector.upload(await testJpeg(2));
  const refusalOf = (changes: object, client = org.inspector) =>
    client.call('createInspection', request(changes)).catch((error) => error.code);

  for (const changes of [
    { photoKeys: [] },
    { photoKeys: Array(21).fill(key) },
    { result: 'fine' },
    { lat: 91 },
    { lat: 0, lng: 0 },
    { notes: 'x'.repeat(5001) },
    { notes: 'a\0b' },
    { capturedAt: 'yesterday' },
  ])
    expect(await refusalOf(changes)).toBe('invalid_input');
  expect(await refusalOf({ photoKeys: [key, foreignKey] })).toBe('unknown_media');
  expect(await refusalOf({}, org.operations)).toBe('forbidden');
  expect(await refusalOf({ photoKeys: [foreignKey] }, other.inspector)).toBe('not_found');
  await expect(org.inspector.call('listInspections', { cursor: 'x' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect((await org.inspector.call('listInspections')).items).toEqual([]);
  expect((await org.inspector.call('getAsset', { id: lamp.id })).lastResult).toBeNull();

  await org.inspector.call('createInspection', request());
  expect((await other.engineer.call('listInspections', { assetId: lamp.id })).items).toEqual([]);
});
