import { randomUUID } from 'node:crypto';
import { DAY_MS, offsetByMetres, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { testJpeg } from '../support/photos';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

const east = (metres: number) => offsetByMetres(TOWN_CENTRE, metres, 0);
const daysAgo = (days: number) => Date.parse('2026-06-01T12:00:00Z') - days * DAY_MS;

async function withCamera() {
  const server = await startTestServer();
  const org = await server.organization();
  const photoKey = await org.ingest.upload(await testJpeg());
  const detection = (fields: object = {}) => ({
    id: randomUUID(),
    type: 'pothole',
    severity: 3,
    confidence: 0.8,
    ...TOWN_CENTRE,
    photoKey,
    ...fields,
  });
  const send = async (...items: unknown[]) =>
    (await org.ingest.call('ingestDetections', { items })).results;
  const defect = (id: string | undefined) => org.engineer.call('getDefect', { id: id! });
  return { server, org, detection, send, defect };
}

test('a detection becomes a pending finding with its photo and box, by key or inline', async () => {
  const { server, org, detection, send, defect } = await withCamera();
  const { events } = await org.inspector.listen();
  const box = { x: 0.1, y: 0.5, width: 0.3, height: 0.2 };
  const photo = (await testJpeg(1)).toString('base64');
  const [byKey, inline] = await send(
    detection({ box }),
    detection({ ...east(50), photoKey: undefined, photo }),
  );
  expect(await defect(byKey?.id)).toMatchObject({
    source: 'ai',
    status: 'pending',
    confidence: 0.8,
    aiType: 'pothole',
    photos: [{ box }],
    sightings: [{ photos: [{ box }] }],
  });
  const [stored] = (await defect(inline?.id)).photos;
  expect((await fetch(server.url + stored?.thumbnailUrl)).status).toBe(200);
  await expect.poll(() => events.filter(({ type }) => type === 'defect')).toHaveLength(2);
});

test('each bad row is refused with its reason, and the others are kept', async () => {
  const { server, detection, send } = await withCamera();
  const foreignKey = await (
    await server.organization('other.test')
  ).ingest.upload(await testJpeg(3));
  const faults: [unknown, RegExp][] = [
    [null, /expected object/],
    [detection({ confidence: 1.2 }), /^confidence/],
    [detection({ lat: 0, lng: 0 }), /0,0/],
    [detection({ photoKey: undefined }), /photo or photoKey/],
    [detection({ photoKey: foreignKey }), /not uploaded by this organization/],
    [detection({ photoKey: undefined, photo: 'AAAA' }), /JPEG/],
    [detection({ box: { x: 0.9, y: 0, width: 0.5, height: 1 } }), /^box/],
    [detection({ seenAt: toTimestamp(Date.now() + DAY_MS) }), /future/],
  ];
  expect(await send(...faults.map(([row]) => row), detection())).toMatchObject([
    ...faults.map(([, reason]) => ({ outcome: 'refused', reason: expect.stringMatching(reason) })),
    { outcome: 'created' },
  ]);
});

test('a batch is safe to send again, with ids or without, even at the same time', async () => {
  const { org, detection, send, defect } = await withCamera();
  const rows = [detection(), detection({ id: undefined, ...east(3) }), detection(east(40))];
  const replies = await Promise.all([send(...rows), send(...rows), send(...rows)]);
  const outcomes = replies.map((results) => results.map(({ outcome }) => outcome).join()).sort();
  expect(outcomes).toEqual([
    'created,updated,created',
    'duplicate,duplicate,duplicate',
    'duplicate,duplicate,duplicate',
  ]);
  expect((await org.engineer.call('listDefects', {})).total).toBe(2);
  expect((await defect(rows[0]?.id)).sightingCount).toBe(2);
  expect(await send({ ...rows[0], severity: 5 })).toMatchObject([
    { outcome: 'refused', reason: expect.stringMatching(/other content/) },
  ]);
});

test('within 8 m and of the same type, as corrected or as first given, it is a sighting', async () => {
  const { org, detection, send, defect } = await withCamera();
  const seen = (days: number, fields: object) =>
    detection({ seenAt: toTimestamp(daysAgo(days)), ...fields });
  const [first] = await send(seen(5, {}));
  const id = first!.id!;
  await org.inspector.call('validateDefect', { id, type: 'rutting' });
  expect(
    await send(
      seen(1, east(7.9)),
      seen(3, { type: 'rutting' }),
      seen(0, east(-8.2)),
      seen(0, { type: 'crack' }),
    ),
  ).toMatchObject([
    { outcome: 'updated', id },
    { outcome: 'updated', id },
    { outcome: 'created' },
    { outcome: 'created' },
  ]);
  expect(await defect(id)).toMatchObject({
    status: 'validated',
    sightingCount: 3,
    lastSeenAt: toTimestamp(daysAgo(1)),
  });
});

test('a rejected finding stays rejected, unless it is seen to be worse', async () => {
  const { org, detection, send, defect } = await withCamera();
  const [id] = await org.seedDefects({ status: 'rejected', severity: 3 });
  const [same, worse, again] = await send(
    detection(),
    detection({ severity: 4 }),
    detection({ severity: 5 }),
  );
  expect([same, worse, again]).toMatchObject([
    { outcome: 'updated', id },
    { outcome: 'created' },
    { outcome: 'updated', id: worse?.id },
  ]);
  expect((await defect(id)).status).toBe('rejected');
});

test('after a repair it is a possible failed repair; footage from before the repair is not', async () => {
  const { org, detection, send, defect } = await withCamera();
  const [id] = await org.seedDefects({
    status: 'resolved',
    firstSeenAt: daysAgo(9),
    resolvedAt: daysAgo(2),
  });
  const [before, after] = await send(
    detection({ seenAt: toTimestamp(daysAgo(3)) }),
    detection({ seenAt: toTimestamp(daysAgo(1)) }),
  );
  expect(before).toEqual({ outcome: 'updated', id });
  expect((await defect(id)).status).toBe('resolved');
  expect(await defect(after?.id)).toMatchObject({ status: 'pending', failedRepairOf: id });
});

test("a much seen defect keeps its first photo and its latest, and another organization's is not touched", async () => {
  const { server, org, detection, send, defect } = await withCamera();
  const other = await server.organization('other.test');
  const [foreign] = await other.seedDefects({});
  const keys = await Promise.all(
    Array.from({ length: 12 }, async (_, seed) => org.ingest.upload(await testJpeg(seed))),
  );
  const [first] = await send(
    ...keys.map((photoKey, index) =>
      detection({ photoKey, seenAt: toTimestamp(daysAgo(12 - index)) }),
    ),
  );
  expect((await defect(first?.id)).photoKeys).toEqual([keys[0], ...keys.slice(3)]);
  expect(await send(detection({ id: foreign }))).toMatchObject([{ outcome: 'refused' }]);
  expect((await other.engineer.call('getDefect', { id: foreign! })).version).toBe(1);
});
