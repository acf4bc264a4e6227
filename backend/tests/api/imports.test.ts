import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countDefects } from '../../src/application/map/defect-counts';
import {
  beginImport,
  finishImport,
  importStep,
  undoAbandonedImports,
  undoImport,
} from '../../src/import/journal';
import { MAIN_STREET, manyReports } from '../support/import-files';
import { counts, startImporting } from '../support/importing';
import { attachScan } from '../support/meshes';
import { testJpeg } from '../support/photos';
import { TOWN_CENTRE } from '../support/test-server';
import { addMilestone } from '../support/work-orders';

const REPORTS = `id,type,status,lat,lng,note
1,pothole,open,40.63,22.945,a
2,crack,open,40.63,22.95,b
3,crack,closed,40.63,22.955,c
`;

test('a running server shows an import, and roads that come later name what was there', async () => {
  const { load, defects, assets, inspector, server } = await startImporting();
  const { events } = await inspector.listen();

  expect(await load('defects', REPORTS, { dryRun: true })).toEqual(counts(3, 0, 0));
  expect(await defects()).toEqual([]);
  await load('defects', REPORTS);
  await load('assets', 'type,name,lat,lng\nTraffic lights,North,40.63,22.95');
  await load('roads', MAIN_STREET);

  const onStreet = { source: 'manual', severity: 3, roadName: 'Οδός Εγνατία' };
  expect(await defects()).toMatchObject(
    ['validated', 'validated', 'resolved'].map((status) => ({ ...onStreet, status })),
  );
  expect(await assets()).toMatchObject([{ type: 'traffic_signal', roadName: 'Οδός Εγνατία' }]);
  await expect.poll(() => events.map(({ type }) => type)).toContain('stale');
  expect(events.filter(({ type }) => type === 'defect')).toEqual([]);
  const other = await server.organization('other.test');
  expect((await other.engineer.call('listDefects')).items).toEqual([]);
  expect(
    await load('defects', REPORTS, { organization: { id: other.id, timeZone: 'UTC' } }),
  ).toEqual(counts(3, 0, 0));
});

test('importing twice adds nothing, with ids or without, and in any order', async () => {
  const { load } = await startImporting();
  const rows = ['sign,Stop,40.63,22.95', 'sign,Stop,40.63,22.95', 'sign,Yield,40.63,22.95'];
  for (const [kind, content, again, count] of [
    ['roads', MAIN_STREET, MAIN_STREET, 1],
    ['defects', REPORTS, REPORTS.replaceAll(',', ';'), 3],
    [
      'assets',
      `type,name,lat,lng\n${rows.join('\n')}`,
      `type,name,lat,lng\n${[...rows].reverse().join('\n')}`,
      3,
    ],
  ] as const) {
    expect(await load(kind, content)).toEqual(counts(count, 0, 0));
    expect(await load(kind, again)).toEqual(counts(0, 0, count));
  }
});

test('importing again with another --type corrects assets that have no ids', async () => {
  const { load, assets } = await startImporting();
  const content = 'name,lat,lng\nStop,40.63,22.95';
  await load('assets', content);
  expect(await load('assets', content, { type: 'sign' })).toEqual(counts(0, 1, 0));
  expect(await assets()).toMatchObject([{ type: 'sign' }]);
});

test('a newer file updates its records, but overwrites no decision made in the app', async () => {
  const { load, defects, issue, engineer } = await startImporting();
  await load('defects', REPORTS);
  const [repaired] = await defects();
  await addMilestone(engineer, await issue({ defectId: repaired!.id }), { status: 'done' });

  expect(await load('defects', REPORTS)).toEqual(counts(0, 0, 3));
  const newer = REPORTS.replace('1,pothole', '1,rutting').replace('2,crack,open', '2,crack,closed');
  expect(await load('defects', newer)).toEqual({
    ...counts(0, 1, 1),
    skipped: [{ row: 2, reason: expect.stringContaining('decided in the app') }],
  });
  expect(await defects()).toMatchObject([
    { type: 'pothole', status: 'resolved' },
    { status: 'resolved' },
    { status: 'resolved' },
  ]);
});

test('an asset that is moved keeps its inspection, and an unrelated file with the same ids overwrites nothing', async () => {
  const { load, assets, inspector } = await startImporting();
  const signs = 'id,type,name,lat,lng\n1,sign,Stop,40.63,22.95\n2,sign,Yield,40.64,22.95';
  const lamps = 'id,type,name,lat,lng\n1,lamp,L1,40.65,22.96\n2,lamp,L2,40.66,22.96';
  await load('assets', signs);
  const stop = (await assets()).find(({ name }) => name === 'Stop')!;
  const photoKeys = [await inspector.upload(await testJpeg())];
  await inspector.call('createInspection', {
    id: randomUUID(),
    assetId: stop.id,
    ...TOWN_CENTRE,
    result: 'fail',
    photoKeys,
  });

  expect(await load('assets', lamps)).toEqual(counts(2, 0, 0));
  expect(await load('assets', lamps)).toEqual(counts(0, 0, 2));
  expect(await load('assets', signs.replace('40.63', '40.635'))).toEqual(counts(0, 1, 1));
  expect(await assets()).toHaveLength(4);
  expect(await inspector.call('getAsset', { id: stop.id })).toMatchObject({
    lat: 40.635,
    lastResult: 'fail',
  });
});

test.each(['defects', 'assets'] as const)(
  'an import of %s that fails half-way leaves nothing behind',
  async (kind) => {
    const { load, defects, assets, engineer } = await startImporting();
    await load('roads', MAIN_STREET);
    await load(kind, manyReports(2));
    // A phone may have seen the change, so taking it back is a newer version.
    const shown = async () => [
      [...(await defects()), ...(await assets())].map((record) => ({ ...record, version: 0 })),
      await engineer.call('listRoads'),
      await engineer.call('listBacklogRoads'),
    ];
    const before = await shown();
    const changedAndLonger = manyReports(5100).replace('0,pothole', '0,crack');
    const onProgress = (written: number) => {
      if (written > 1) throw new Error('The disk is full');
    };

    await expect(load(kind, changedAndLonger, { onProgress })).rejects.toThrow('The disk is full');

    expect(await shown()).toEqual(before);
    expect(await load(kind, manyReports(3))).toEqual(counts(1, 0, 2));
  },
);

test('an import of several steps counts each row once, also when it is stopped and run again', async () => {
  const { load, server, id } = await startImporting();
  const counted = async () => (await countDefects(server.services.database.read, id, {})).total;
  const content = manyReports(21_000);
  const stopping = new AbortController();
  const stopHalfWay = (written: number) =>
    written >= 10_000 && stopping.abort(new Error('Stopped'));

  await expect(
    load('defects', content, { signal: stopping.signal, onProgress: stopHalfWay }),
  ).rejects.toThrow('Stopped');
  expect(await counted()).toBe(0);

  const progress: number[] = [];
  expect(
    await load('defects', content, { onProgress: (written) => progress.push(written) }),
  ).toEqual(counts(21_000, 0, 0));
  expect(progress.at(-1)).toBe(21_000);
  expect(await counted()).toBe(21_000);
});

test('an import that is taken back keeps a defect that was scanned meanwhile', async () => {
  const depot = await startImporting();
  const { services } = depot.server;
  const ids = await depot.seedDefects({ note: 'scanned' }, { note: 'untouched' });
  const run = await beginImport(services, depot.id, 'defects');
  await importStep(services, run, async () => [
    { number: 0, written: { added: ids, former: [], at: 0 } },
  ]);
  await attachScan(depot.server, depot, ids[0]!, { depthMm: 40, areaCm2: 900, volumeL: 2 });

  await undoImport(services, run);

  expect(await depot.defects()).toMatchObject([{ note: 'scanned' }]);
  expect(await depot.load('defects', REPORTS)).toEqual(counts(3, 0, 0));
});

test('one import runs at a time, and one that has gone silent is given up', async () => {
  const { load, server, id } = await startImporting();
  const stalled = await beginImport(server.services, id, 'assets');
  await undoAbandonedImports(server.services);
  await expect(load('defects', REPORTS)).rejects.toThrow(/Another import/);

  server.clock.offsetMs = 6 * 60_000;
  await undoAbandonedImports(server.services);

  await expect(importStep(server.services, stalled, async () => [])).rejects.toThrow(/undone/);
  await expect(finishImport(server.services, stalled, 'late.csv')).rejects.toThrow(/undone/);
  expect(await load('defects', REPORTS)).toEqual(counts(3, 0, 0));
});
