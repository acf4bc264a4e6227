import { randomUUID } from 'node:crypto';
import { DAY_MS, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { changeDefect } from '../../src/application/defects/revise-defect';
import { lockDefect } from '../../src/application/defects/defect-writes';
import { saveRoads } from '../../src/application/network/save-network';
import { testJpeg } from '../support/photos';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

async function withFinding() {
  const server = await startTestServer();
  const org = await server.organization();
  const [id] = await org.seedDefects({});
  return { server, org, id: id! };
}

test('check 3: a rejection needs a reason, and reaches a colleague at once', async () => {
  const { org, id } = await withFinding();
  const { events } = await org.engineer.listen();
  await expect(org.inspector.call('rejectDefect', { id, reason: ' \n ' })).rejects.toMatchObject({
    status: 400,
  });
  await org.inspector.call('rejectDefect', { id, reason: ' A shadow ' });
  await expect
    .poll(() => events.findLast(({ type }) => type === 'defect'))
    .toMatchObject({
      id,
      record: {
        status: 'rejected',
        rejectReason: 'A shadow',
        decidedByName: 'Test inspector',
        version: 2,
      },
    });
});

test('validating may correct the AI, whose values are kept and come back on undo', async () => {
  const { org, id } = await withFinding();
  expect(
    await org.inspector.call('validateDefect', { id, type: 'crack', severity: 5 }),
  ).toMatchObject({
    status: 'validated',
    type: 'crack',
    severity: 5,
    aiType: 'pothole',
    aiSeverity: 3,
  });
  expect(
    (await org.inspector.call('listDefects', { type: ['crack'], status: ['validated'] })).total,
  ).toBe(1);
  expect(await org.inspector.call('undoDecision', { id })).toMatchObject({
    status: 'pending',
    type: 'pothole',
    severity: 3,
    decidedBy: null,
  });
  expect((await org.operations.call('getDefect', { id })).history).toMatchObject([
    { action: 'detected', actorName: null },
    { action: 'validated', actorName: 'Test inspector', type: 'crack', severity: 5 },
    { action: 'undone', actorName: 'Test inspector' },
  ]);
});

test('of two decisions at once the first wins, and the loser is told who decided what', async () => {
  const { org, id } = await withFinding();
  const [validation, rejection] = await Promise.allSettled([
    org.inspector.call('validateDefect', { id }),
    org.engineer.call('rejectDefect', { id, reason: 'duplicate' }),
  ]);
  const { status, decidedByName, history } = await org.engineer.call('getDefect', { id });
  expect(history).toHaveLength(2);
  expect(status === 'validated' ? rejection : validation).toMatchObject({
    reason: {
      code: 'already_decided',
      message: `${decidedByName} has already ${status} this finding`,
      details: { status, decidedByName },
    },
  });
});

test('a decision sent again after a lost reply succeeds, and is recorded once', async () => {
  const { org, id } = await withFinding();
  const first = await org.inspector.call('validateDefect', { id, severity: 4 });
  expect(await org.inspector.call('validateDefect', { id, severity: 4 })).toEqual(first);
  await expect(org.inspector.call('validateDefect', { id, severity: 1 })).rejects.toMatchObject({
    code: 'already_decided',
  });
});

test("undo is for one's own decision, for 30 s, and not once an order was made", async () => {
  const { server, org, id } = await withFinding();
  const [ordered] = await org.seedDefects({});
  const refused = { code: 'undo_expired' };
  await org.inspector.call('validateDefect', { id: ordered! });
  await server.services.database.write(async (transaction) => {
    const row = await lockDefect(transaction, org.id, ordered!);
    await changeDefect(
      transaction,
      row!,
      {},
      { action: 'ordered', actorId: org.engineer.id },
      server.clock.now(),
    );
  });
  await expect(org.inspector.call('undoDecision', { id: ordered! })).rejects.toMatchObject(refused);

  await org.inspector.call('validateDefect', { id });
  await expect(org.engineer.call('undoDecision', { id })).rejects.toMatchObject(refused);
  server.clock.offsetMs = 30_000;
  await expect(org.inspector.call('undoDecision', { id })).rejects.toMatchObject(refused);
});

test('roles and organizations bound who may decide and reopen', async () => {
  const { server, org, id } = await withFinding();
  const other = await server.organization('other.test');
  await expect(org.operations.call('validateDefect', { id })).rejects.toMatchObject({
    status: 403,
  });
  await expect(other.engineer.call('validateDefect', { id })).rejects.toMatchObject({
    status: 404,
  });
  await expect(other.engineer.call('getDefect', { id })).rejects.toMatchObject({ status: 404 });
  await expect(org.engineer.call('reopenDefect', { id })).rejects.toMatchObject({
    code: 'not_allowed_now',
  });
  await org.inspector.call('rejectDefect', { id, reason: 'duplicate' });
  await expect(org.inspector.call('reopenDefect', { id })).rejects.toMatchObject({ status: 403 });
  expect(await org.engineer.call('reopenDefect', { id })).toMatchObject({
    status: 'pending',
    rejectReason: null,
  });
});

test('a report starts validated on its road, keeps how it was captured, and is made once', async () => {
  const { server, org } = await withFinding();
  const { lat, lng } = TOWN_CENTRE;
  await server.services.database.write((transaction) =>
    saveRoads(transaction, org.id, [
      {
        externalId: '1',
        name: 'Εγνατία',
        roadClass: 'primary',
        geometry: {
          type: 'LineString',
          coordinates: [
            [lng - 0.01, lat],
            [lng + 0.01, lat],
          ],
        },
      },
    ]),
  );
  const capturedAt = toTimestamp(Date.now() - 2 * DAY_MS);
  const photoKeys = [
    await org.inspector.upload(await testJpeg(1)),
    await org.inspector.upload(await testJpeg(2)),
  ];
  const report = {
    id: randomUUID(),
    type: 'crack' as const,
    severity: 2,
    lat,
    lng,
    accuracyM: 6,
    placedByHand: true,
    photoKeys,
    capturedAt,
  };
  const replies = await Promise.all(
    [1, 2, 3].map(() => org.inspector.call('createDefect', report)),
  );
  for (const reply of replies)
    expect(reply).toMatchObject({
      source: 'manual',
      status: 'validated',
      roadName: 'Εγνατία',
      lastSeenAt: capturedAt,
      accuracyM: 6,
      placedByHand: true,
      photoKeys,
      version: 1,
    });
  const { id } = report;
  expect((await org.engineer.call('getDefect', { id })).history).toMatchObject([
    { action: 'reported', actorName: 'Test inspector' },
  ]);
  await expect(
    org.inspector.call('createDefect', { ...report, severity: 3 }),
  ).rejects.toMatchObject({ code: 'id_conflict' });
  await expect(org.engineer.call('rejectDefect', { id, reason: 'no' })).rejects.toMatchObject({
    code: 'not_allowed_now',
  });

  const fromFastClock = await org.inspector.call('createDefect', {
    ...report,
    id: randomUUID(),
    capturedAt: toTimestamp(Date.now() + DAY_MS),
  });
  expect(Date.parse(fromFastClock.lastSeenAt)).toBeLessThanOrEqual(Date.now());
});

test('a bad report is refused with nothing saved', async () => {
  const { server, org } = await withFinding();
  const other = await server.organization('other.test');
  const own = await org.inspector.upload(await testJpeg());
  const report = {
    id: randomUUID(),
    type: 'crack' as const,
    severity: 2,
    ...TOWN_CENTRE,
    photoKeys: [own],
  };
  for (const fault of [
    { photoKeys: [] },
    { photoKeys: Array(11).fill(own) },
    { photoKeys: [own, await other.inspector.upload(await testJpeg())] },
    { severity: 6 },
    { lat: 0, lng: 0 },
    { note: 'x'.repeat(5001) },
  ])
    await expect(org.inspector.call('createDefect', { ...report, ...fault })).rejects.toMatchObject(
      { status: 400 },
    );
  await expect(org.operations.call('createDefect', report)).rejects.toMatchObject({ status: 403 });
  expect((await org.inspector.call('listDefects', { source: ['manual'] })).total).toBe(0);
});
