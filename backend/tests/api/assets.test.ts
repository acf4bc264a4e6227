import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  isInspectionDue,
  toTimestamp,
  type InspectionResult,
} from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { at, line, networkOf, point } from '../support/network';
import { testJpeg } from '../support/photos';
import { startTestServer } from '../support/test-server';
import { addMilestone, orderFor } from '../support/work-orders';

async function town() {
  const server = await startTestServer();
  const org = await server.organization('roads.test', {
    intervals: { inspectionDays: { street_lamp: 30, drain: 10 } },
  });
  const network = networkOf(server, org);
  await network.saveRoads({ name: 'Egnatia' });
  const photoKeys = [await org.inspector.upload(await testJpeg())];
  function inspect(assetId: string, result: InspectionResult, agoMs = 0) {
    const capturedAt = toTimestamp(server.clock.now() - agoMs);
    return org.inspector.call('createInspection', {
      id: randomUUID(),
      assetId,
      ...at(0, 0),
      result,
      notes: 'Live wires',
      photoKeys,
      capturedAt,
    });
  }
  return { ...org, ...network, server, photoKeys, inspect };
}

test('a failed asset awaits action until an order or a defect follows, or it passes', async () => {
  const { engineer, inspector, saveAssets, inspect, photoKeys } = await town();
  const [lamp, sign] = (await saveAssets({ type: 'street_lamp' }, {})) as [string, string];
  const awaiting = async () =>
    (await engineer.call('getToday')).assets.failed!.items.map(({ id }) => id);
  await inspect(lamp, 'fail', HOUR_MS);
  await inspect(sign, 'needs_repair');
  const first = await engineer.call('listFailedAssets', { limit: 1 });
  expect(first).toMatchObject({
    total: 2,
    items: [{ id: lamp, inspection: { notes: 'Live wires' } }],
  });
  expect(
    (await engineer.call('listFailedAssets', { cursor: first.nextCursor! })).items,
  ).toMatchObject([{ id: sign }]);
  expect((await inspector.call('getToday')).assets.failed).toBeNull();

  const order = await engineer.call('createWorkOrder', orderFor(null, { assetId: lamp }));
  expect(order.asset).toMatchObject({ id: lamp, roadName: 'Egnatia' });
  expect(await awaiting()).toEqual([sign]);
  await addMilestone(engineer, order, { status: 'cancelled', note: 'Wrong lamp' });
  expect(await awaiting()).toEqual([lamp, sign]);
  await inspect(lamp, 'pass');
  expect(await awaiting()).toEqual([sign]);

  const defect = await inspector.call('createDefect', {
    id: randomUUID(),
    assetId: sign,
    type: 'sign_damage',
    severity: 3,
    ...at(0, 0),
    photoKeys,
  });
  expect(await awaiting()).toEqual([]);
  const repair = await engineer.call('createWorkOrder', orderFor(defect.id));
  await addMilestone(inspector, repair, { status: 'done' });
  expect(await inspector.call('getAsset', { id: sign })).toMatchObject({
    awaitsAction: false,
    defects: [{ id: defect.id, status: 'resolved' }],
  });
  expect((await inspector.call('listWorkOrders', { assetId: sign })).items).toMatchObject([
    { id: repair.id },
  ]);
});

test('work from before a failure is no answer to it, and a retired asset awaits nothing', async () => {
  const { engineer, saveAssets, inspect, server } = await town();
  const [id] = (await saveAssets({})) as [string];
  const awaits = async () => (await engineer.call('getAsset', { id })).awaitsAction;
  const repaint = await engineer.call('createWorkOrder', orderFor(null, { assetId: id }));
  server.clock.offsetMs += 1000;
  await inspect(id, 'fail');
  expect(await awaits()).toBe(true);
  await engineer.call('updateWorkOrder', { id: repaint.id, priority: 'urgent' });
  expect(await awaits()).toBe(false);
  server.clock.offsetMs += 1000;
  await inspect(id, 'fail');

  await engineer.call('retireAsset', { id, note: 'Taken down' });
  await engineer.call('retireAsset', { id });
  expect(await awaits()).toBe(false);
  expect((await engineer.call('listAssets')).items).toEqual([]);
  server.clock.offsetMs += 1000;
  await engineer.call('restoreAsset', { id });
  expect(await engineer.call('getAsset', { id })).toMatchObject({
    awaitsAction: true,
    retiredAt: null,
    changes: [{ action: 'restored' }, { action: 'retired', note: 'Taken down' }],
  });
});

test('an asset is added once and corrected, and a late correction undoes no newer one', async () => {
  const { inspector, engineer, saveAssets, server } = await town();
  const added = { id: randomUUID(), type: 'drain', ...at(10, 5) };
  const [rail] = await saveAssets({ geometry: line([0, 0], [50, 0]) });
  await inspector.call('createAsset', added);
  expect(await inspector.call('createAsset', added)).toMatchObject({
    roadName: 'Egnatia',
    externalId: null,
    version: 1,
  });
  await expect(inspector.call('createAsset', { ...added, id: rail! })).rejects.toMatchObject({
    code: 'id_conflict',
  });

  const correction = () => ({ id: randomUUID(), assetId: added.id });
  await engineer.call('correctAsset', { ...correction(), type: 'manhole' });
  const late = {
    ...correction(),
    type: 'hydrant',
    position: at(0, 500),
    capturedAt: toTimestamp(server.clock.now() - HOUR_MS),
  };
  await inspector.call('correctAsset', late);
  expect(await inspector.call('correctAsset', late)).toMatchObject({
    type: 'manhole',
    ...at(0, 500),
    roadName: null,
    version: 3,
  });
  expect((await inspector.call('listAssets', { ...at(0, 500), q: 'manhole' })).items).toMatchObject(
    [{ geometry: point(0, 500) }],
  );
  await expect(
    inspector.call('correctAsset', { ...correction(), assetId: rail!, position: at(1, 1) }),
  ).rejects.toMatchObject({ status: 400 });
});

test("the inspector's Today lists the assets that are due, nearest first, as the map's rule does", async () => {
  const { inspector, saveAssets, inspect, server } = await town();
  const [never, fresh, stale, drain] = (await saveAssets(
    { type: 'street_lamp', geometry: point(300, 0) },
    { type: 'street_lamp', geometry: point(1, 0) },
    { type: 'street_lamp', geometry: point(0, 100) },
    { type: 'drain', geometry: point(90, 0) },
    { type: 'constructor' },
  )) as [string, string, string, string];
  await inspect(fresh, 'pass', 29 * DAY_MS);
  await inspect(stale, 'pass', 31 * DAY_MS);
  await inspect(drain, 'pass', 11 * DAY_MS);
  const dueFrom = async (position: object) =>
    (await inspector.call('getToday', position)).assets.due!.items.map(({ id }) => id);

  expect(await dueFrom(at(0, 0))).toEqual([drain, stale, never]);
  expect(await dueFrom({})).toEqual([never, stale, drain]);
  const { items } = await inspector.call('listAssets', at(0, 0));
  const { intervals } = inspector.grant.organization;
  expect(
    items
      .filter((asset) => isInspectionDue(asset, intervals, server.clock.now()))
      .map(({ id }) => id),
  ).toEqual([drain, stale, never]);
});

test('a fault at a free location waits until a defect is filed from it, or the spot passes', async () => {
  const { inspector, engineer, photoKeys, server } = await town();
  const inspect = (eastM: number, result: InspectionResult) => {
    server.clock.offsetMs += 1000;
    return inspector.call('createInspection', {
      id: randomUUID(),
      ...at(eastM, 0),
      result,
      photoKeys,
    });
  };
  const [wall, verge] = [await inspect(0, 'fail'), await inspect(500, 'needs_repair')];
  await inspect(40, 'pass');
  expect((await engineer.call('getToday')).assets.failedPlaces).toMatchObject({
    count: 2,
    items: [{ id: verge.id }, { id: wall.id }],
  });

  await inspect(20, 'pass');
  await inspector.call('createDefect', {
    id: randomUUID(),
    inspectionId: verge.id,
    type: 'other',
    severity: 2,
    ...at(510, 0),
    photoKeys,
  });
  expect((await engineer.call('listFailedAssets')).places).toEqual({ count: 0, items: [] });
});
