import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { DATASETS } from '../../src/export/datasets';
import { FORMATS } from '../../src/export/formats';
import { featureCollection } from '../support/import-files';
import { counts, startImporting } from '../support/importing';

/** The nth stretch of 85 m, going east. */
const stretch = (n: number) => [n, n + 1].map((end) => [22.94 + end / 1000, 40.63]);
const roadFile = (...roads: [id: unknown, line: number[][], properties?: object][]) =>
  featureCollection(
    ...roads.map(([id, coordinates, properties]): [object, object] => [
      { id, name: 'Egnatia', ...properties },
      { type: 'LineString', coordinates },
    ]),
  );
const FIRST = roadFile(
  [1, stretch(0)],
  [2, stretch(1)],
  [3, stretch(2)],
  [4, stretch(9), { name: null, ref: 'E75' }],
);

async function withRoads() {
  const depot = await startImporting();
  const { services } = depot.server;
  const exported = (format: keyof typeof FORMATS = 'geojson') =>
    text(FORMATS[format](DATASETS.roads.columns, DATASETS.roads.pages(services, depot.id)));
  /** From west to east. */
  const roads = async () =>
    JSON.parse(await exported())
      .features.map(({ properties, geometry }) => ({ ...properties, line: geometry.coordinates }))
      .sort((a, b) => a.line[0][0] - b.line[0][0]);
  await depot.load('roads', FIRST);
  return { ...depot, exported, roads };
}

test('the same line is the same road, whatever its id, direction or decimals', async () => {
  const { load, roads, exported, server } = await withRoads();
  await server.services.database.write(({ db }) =>
    db.updateTable('roads').set({ lastSurveyedAt: 0 }).execute(),
  );
  const before = await roads();
  expect(before).toMatchObject([
    ...['1', '2', '3'].map((externalId) => ({
      externalId,
      street: 'Egnatia',
      streetId: before[0].streetId,
    })),
    { ref: 'E75', street: 'E75', lastSurveyedAt: '1970-01-01T00:00:00.000Z' },
  ]);
  for (const format of ['geojson', 'csv'] as const)
    expect(await load('roads', await exported(format))).toEqual(counts(0, 0, 4));

  const [west, east] = stretch(2) as [number[], number[]];
  const renumbered = roadFile(
    ['a', stretch(0)],
    [1, stretch(1).reverse()],
    [2, [west, [22.9425, 40.630004], east]],
    [4, [...stretch(9), [22.96, 40.63]], { name: null, ref: 'E75' }],
  );
  expect(await load('roads', renumbered)).toEqual(counts(0, 4, 0));
  expect(await load('roads', renumbered)).toEqual(counts(0, 0, 4));

  const after = await roads();
  expect(after.map(({ id, streetId }) => [id, streetId])).toEqual(
    before.map(({ id, streetId }) => [id, streetId]),
  );
  expect(after.map(({ externalId }) => externalId)).toEqual(['a', '1', '2', '4']);
  expect(after[1].line).toEqual(before[1].line);
  expect(after.map(({ lastSurveyedAt }) => lastSurveyedAt !== null)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('--replace retires what the file has lost and keeps its work, and undo or a later file brings it back', async () => {
  const { load, undo, roads, defects, issue, engineer } = await withRoads();
  await load('defects', 'lat,lng\n40.63,22.9495');
  const order = await issue({ defectId: (await defects())[0]!.id });
  const before = await roads();
  // Each id moves up by one, so that the lost road's goes to another.
  const newer = roadFile([2, stretch(0)], [3, stretch(1)], [4, stretch(2)], [5, stretch(3)]);
  const labels: string[] = [];
  const onUnmentioned = (records: { label: string }[]) =>
    labels.push(...records.map(({ label }) => label));

  expect(await load('roads', newer, { dryRun: true })).toEqual({
    ...counts(1, 3, 0),
    notMentioned: 1,
  });
  const said = await load('roads', newer, { dryRun: true, replace: true, onUnmentioned });
  expect(labels).toEqual(['E75 (4)']);
  expect(await roads()).toEqual(before);
  expect(await load('roads', newer, { replace: true })).toEqual(said);

  expect(said).toEqual({ ...counts(1, 3, 0), retired: 1 });
  expect((await roads()).map(({ externalId }) => externalId)).toEqual(['2', '3', '4', '5']);
  expect(await defects()).toMatchObject([{ roadId: null, openWorkOrderId: order.id }]);
  expect((await engineer.call('listStreets', { q: 'E75' })).items).toEqual([]);

  await undo();
  expect(await roads()).toEqual(before);
  expect(await defects()).toMatchObject([{ roadId: before[3].id }]);
  await load('roads', newer, { replace: true });
  expect(await load('roads', FIRST, { replace: true })).toEqual({ ...counts(0, 4, 0), retired: 1 });
  expect(await roads()).toEqual(before);
});

test('--replace retires no road for a row that could not be read', async () => {
  const { load, roads } = await withRoads();
  const broken = roadFile([1, stretch(0)], [2, [[22.941, 40.63]]]);
  expect(await load('roads', broken, { replace: true })).toMatchObject({
    retired: 2,
    skipped: [{ row: 2 }],
  });
  await expect(load('roads', 'id,wkt\n1,POINT (22.9 40.6)', { replace: true })).rejects.toThrow(
    'whole file',
  );
  expect(await roads()).toHaveLength(2);
});

test("an asset file keeps its columns, and undoes neither field work nor another file's assets", async () => {
  const { load, assets, server } = await startImporting();
  const { database } = server.services;
  const rows = [
    '1,sign,40.631',
    '2,sign,40.632',
    '3,sign,40.633',
    '4,sign,40.634',
    '5,bench,40.635',
  ];
  const fileOf = (some: string[], owner = 'City') =>
    ['id,type,lat,lng,Owner,Empty', ...some.map((row) => `${row},22.95,${owner},`)].join('\n');
  await load('assets', fileOf(rows));
  await load('assets', 'type,lat,lng\nlamp,40.631,22.95');
  const edit = (externalId: string, columns: object) =>
    database.write(({ db }) =>
      db
        .updateTable('assets')
        .set({ editedAt: 1, ...columns })
        .where('externalId', '=', externalId)
        .execute(),
    );
  await edit('2', { type: 'bollard' });
  await edit('3', { retiredAt: 1 });
  await edit('4', {});

  expect(
    await load('assets', fileOf([`A${rows[0]}`, ...rows.slice(1, 3)], 'County'), { replace: true }),
  ).toEqual({
    ...counts(0, 1, 0),
    skipped: [
      { row: 3, reason: expect.stringContaining('corrected in the app') },
      { row: 4, reason: expect.stringContaining('retired in the app') },
    ],
    retired: 1,
    notMentioned: 1,
  });

  const left = (await assets()).map(({ externalId, type }) => `${type} ${externalId}`);
  expect(left.sort()).toEqual(['bollard 2', 'sign 4', 'sign A1', 'street_lamp null']);
  expect(
    await database.read
      .selectFrom('assets')
      .select('properties')
      .where('externalId', '=', 'A1')
      .execute(),
  ).toEqual([{ properties: '{"Owner":"County"}' }]);
});
