import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { countDefects } from '../../src/application/map/defect-counts';
import { MAIN_STREET, manyReports } from '../support/import-files';
import { counts, startImporting } from '../support/importing';
import { testJpeg } from '../support/photos';
import { TOWN_CENTRE } from '../support/test-server';

const OPEN = `id,type,lat,lng,note,reported,closed
SR-1,pothole,40.63,22.945,a,2026-03-01,
SR-2,pothole,40.63,22.95,b,2026-03-01,
SR-3,pothole,40.63,22.955,c,2026-03-01,
`;
const CLOSED = OPEN.replaceAll('01,\n', '01,2026-04-01\n');

test('undo takes imports back one at a time, and lists what has been worked on since', async () => {
  const { load, undo, defects, issue, server, engineer } = await startImporting();
  await load('roads', MAIN_STREET);
  await load('defects', OPEN);
  const first = await defects();
  expect(first.map(({ reference }) => reference)).toEqual(['SR-1', 'SR-2', 'SR-3']);
  const newer = `${OPEN.replace(',a,', ',a2,').replace('b,2026-03-01,', 'b,2026-03-01,2026-04-01')}SR-4,crack,40.63,22.957,d,,\nSR-5,crack,40.63,22.958,e,,`;
  expect(await load('defects', newer)).toEqual(counts(2, 2, 1));
  expect(await load('defects', newer)).toEqual(counts(0, 0, 5));
  const [a, , , d] = await defects();
  expect((await engineer.call('listDefects', { q: 'a2' })).items).toMatchObject([{ id: a!.id }]);
  for (const { id } of [a!, d!]) await issue({ defectId: id });
  const other = await server.organization('other.test');
  await load('defects', OPEN, { organization: { id: other.id, timeZone: 'UTC' } });

  const said = await undo({ dryRun: true });
  expect(await defects()).toHaveLength(5);
  expect(await undo()).toEqual(said);

  expect(said).toMatchObject({ kind: 'defects', file: 'data.csv', removed: 1, restored: 1 });
  expect(said.kept.map(({ label }) => label).sort()).toEqual([
    `D-${a!.number} (SR-1)`,
    `D-${d!.number} (SR-4)`,
  ]);
  expect(await defects()).toMatchObject([
    { note: 'a2' },
    { ...first[1], version: 3 },
    first[2]!,
    { note: 'd' },
  ]);
  expect(await undo()).toMatchObject({ removed: 2, kept: [{ id: a!.id }] });
  expect(await undo()).toMatchObject({ kind: 'roads', removed: 1 });
  expect(await defects()).toMatchObject([{ roadId: null }, { roadId: null }]);
  expect((await engineer.call('listRoads')).items).toEqual([]);
  await expect(undo()).rejects.toThrow('no import to undo');
  expect((await other.engineer.call('listDefects')).total).toBe(3);
});

test('closings are written in several transactions, and all go back when the import fails', async () => {
  const { load, server, id, engineer } = await startImporting();
  await load('roads', MAIN_STREET);
  const open = manyReports(2100);
  const closed = open.replace('id,', 'status,id,').replaceAll('\n', '\nclosed,');
  await load('defects', open);
  const shown = async () => [
    (await countDefects(server.services.database.read, id, { status: ['validated'] })).total,
    (await engineer.call('listDefects', { status: ['validated'] })).total,
    await engineer.call('listRoads'),
  ];
  const before = await shown();
  const progress: number[] = [];
  const onProgress = (written: number) => {
    progress.push(written);
    if (written === 2100) throw new Error('The disk is full');
  };

  await expect(load('defects', closed, { onProgress })).rejects.toThrow('The disk is full');

  expect(progress.length).toBeGreaterThan(1);
  expect(await shown()).toEqual(before);
  expect(await load('defects', closed)).toEqual(counts(0, 2100, 0));
  expect(await shown()).toMatchObject([0, 0, {}]);
});

test('a defect seen since its imported closing stays on the map as a new finding, until undo', async () => {
  const { load, undo, defects, ingest } = await startImporting();
  await load('defects', OPEN);
  const photoKey = await ingest.upload(await testJpeg());
  const seen = (lng: number, date: string) => ({
    ...{ id: randomUUID(), type: 'pothole', severity: 3, confidence: 0.9, photoKey },
    ...{ lat: 40.63, lng, seenAt: toTimestamp(Date.parse(date)) },
  });
  await ingest.call('ingestDetections', {
    items: [seen(22.945, '2026-05-01'), seen(22.95, '2026-03-15')],
  });
  const before = await defects();

  expect(await load('defects', CLOSED)).toEqual(counts(0, 3, 0));

  expect(await defects()).toMatchObject([
    { status: 'pending', failedRepairOf: before[0]!.id, firstSeenAt: '2026-05-01T00:00:00.000Z' },
    { status: 'resolved', sightingCount: 1 },
    { status: 'resolved', sightingCount: 2 },
    { status: 'resolved' },
  ]);
  expect(await undo()).toMatchObject({ restored: 3, kept: [] });
  expect(await defects()).toEqual(
    before.map((defect) => ({ ...defect, version: expect.any(Number) })),
  );
});

test('a file with no ids, whose dates were missed before, corrects its defects and doubles none', async () => {
  const { load, defects } = await startImporting();
  const content = 'lat,lng,Legend,ENTERED_TS\n40.63,22.95,Potholes,2024-05-17 08:12';
  await load('defects', content, { map: { type: '', reported: '' } });

  expect(await load('defects', content)).toEqual(counts(0, 1, 0));
  expect(await load('defects', content)).toEqual(counts(0, 0, 1));
  expect(await defects()).toMatchObject([
    { type: 'pothole', firstSeenAt: '2024-05-17T05:12:00.000Z' },
  ]);
});

test('undo keeps an asset that was inspected', async () => {
  const { load, undo, assets, inspector } = await startImporting();
  await load('assets', 'id,type,lat,lng\nS1,sign,40.63,22.95\nS2,sign,40.64,22.95');
  const { id: assetId } = (await assets()).find(({ externalId }) => externalId === 'S1')!;
  const photoKeys = [await inspector.upload(await testJpeg())];
  await inspector.call('createInspection', {
    id: randomUUID(),
    assetId,
    ...TOWN_CENTRE,
    result: 'pass',
    photoKeys,
  });

  expect(await undo()).toMatchObject({ removed: 1, kept: [{ id: assetId, label: 'sign (S1)' }] });
  expect(await assets()).toMatchObject([{ id: assetId }]);
});
