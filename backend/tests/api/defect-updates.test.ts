import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addUpdate, east, startSurvey } from '../support/defect-updates';
import { networkOf } from '../support/network';
import { pagesOfPdf } from '../support/reports';
import { addMilestone } from '../support/work-orders';

test("a pending finding takes its highest severity; a person's stands, and shows the worsening until it is answered", async () => {
  const { see, defect, daysAgo, photos, inspector, engineer } = await startSurvey();
  const id = await see(40);
  await see(35, { severity: 4, photoKey: photos[1] });
  await see(38, { severity: 3 });
  expect(await defect(id)).toMatchObject({ severity: 4, worsenedTo: null });

  await inspector.call('validateDefect', { id, severity: 2 });
  await see(20, { severity: 4 });
  expect(await defect(id)).toMatchObject({ severity: 2, worsenedTo: null });
  await see(10, { severity: 5, photoKey: photos[2] });
  expect(await defect(id)).toMatchObject({
    severity: 2,
    worsenedTo: 5,
    worsening: {
      before: { photo: { key: photos[1] } },
      after: { photo: { key: photos[2] }, seenAt: daysAgo(10) },
    },
  });
  expect((await engineer.call('getToday', {})).findings?.worsened).toMatchObject({ total: 1 });

  expect(await addUpdate(inspector, id, { kind: 'correct', severity: 2 })).toMatchObject({
    severity: 2,
    worsenedTo: null,
  });
  await see(0, { severity: 5 });
  expect((await engineer.call('listDefects', { worsened: true })).total).toBe(0);
});

test('two people who update one defect lose nothing, whoever gets through first', async () => {
  const survey = await startSurvey();
  const { validatedDefect, defect, daysAgo, photos, inspector, engineer } = survey;
  const [roadId] = await networkOf(survey.server, survey).saveRoads({});
  const id = await validatedDefect({ firstSeenAt: Date.parse(daysAgo(9)), lat: 40.631 });
  const early = {
    id: randomUUID(),
    kind: 'correct',
    type: 'crack',
    severity: 1,
    note: 'Shallow',
    capturedAt: daysAgo(3),
  } as const;
  await addUpdate(engineer, id, {
    kind: 'correct',
    severity: 5,
    ...east(4),
    capturedAt: daysAgo(2),
  });
  await Promise.all([
    addUpdate(inspector, id, early),
    addUpdate(inspector, id, early),
    addUpdate(engineer, id, { kind: 'confirm', photoKeys: [photos[1]!], capturedAt: daysAgo(1) }),
    addUpdate(inspector, id, { kind: 'confirm', photoKeys: [photos[2]!], capturedAt: daysAgo(4) }),
  ]);
  expect(await defect(id)).toMatchObject({
    type: 'crack',
    severity: 5,
    ...east(4),
    roadId,
    placedByHand: true,
    lastSeenAt: daysAgo(1),
    photoKeys: [photos[2], photos[1]],
    history: [
      { action: 'detected' },
      { action: 'confirmed', actorName: 'Test inspector', photos: [{ key: photos[2] }] },
      { action: 'corrected', note: 'Shallow', severity: 1, before: { type: 'pothole' } },
      {
        action: 'corrected',
        actorName: 'Test engineer',
        before: { severity: 3, position: { lat: 40.631 } },
      },
      { action: 'confirmed' },
    ],
  });
  await expect(addUpdate(inspector, id, { ...early, note: 'Other' })).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test("a corrected pin reaches the crew's order, and their queued Done still counts", async () => {
  const { issue, inspector, engineer } = await startSurvey(0);
  const order = await issue();
  const { events } = await inspector.listen();
  await addUpdate(engineer, order.defectId!, { kind: 'correct', ...east(40) });
  await expect
    .poll(() => events.find(({ type }) => type === 'work_order'))
    .toMatchObject({ record: { version: 2, defect: east(40) } });
  const done = await addMilestone(inspector, order, {
    status: 'done',
    basedOnStatus: 'open',
    basedOnVersion: order.version,
  });
  expect(done.workOrder.status).toBe('done');
});

test('a withdrawn defect stays in Findings alone, until an engineer restores it', async () => {
  const { see, defect, daysAgo, inspector, engineer, operations, issue } = await startSurvey();
  const id = await see(9);
  await addUpdate(inspector, id, { kind: 'withdraw', reason: 'gone', capturedAt: daysAgo(5) });
  await addUpdate(engineer, id, { kind: 'withdraw', reason: 'mistake', note: 'Also' });
  expect(await defect(id)).toMatchObject({
    status: 'pending',
    withdrawn: { reason: 'gone', byName: 'Test inspector', at: daysAgo(5) },
    history: [{}, { action: 'withdrawn' }, { superseded: true, note: 'Also' }],
  });
  expect((await engineer.call('listDefects', {})).total).toBe(1);
  expect((await engineer.call('listDefects', { status: ['pending'] })).total).toBe(0);
  await expect(inspector.call('validateDefect', { id })).rejects.toMatchObject({ status: 409 });
  expect(await see(6)).toBe(id);
  expect(await defect(await see(1))).toMatchObject({ number: 2, failedRepairOf: null });

  for (const client of [inspector, operations])
    await expect(addUpdate(client, id, { kind: 'restore' })).rejects.toMatchObject({ status: 403 });
  expect((await addUpdate(engineer, id, { kind: 'restore' })).withdrawn).toBeNull();
  const late = await addUpdate(inspector, id, {
    kind: 'withdraw',
    reason: 'gone',
    capturedAt: daysAgo(2),
  });
  expect(late.withdrawn).toBeNull();
  await inspector.call('validateDefect', { id });
  await issue({ defectId: id });
  await expect(
    addUpdate(inspector, id, { kind: 'withdraw', reason: 'gone' }),
  ).rejects.toMatchObject({ code: 'open_order_exists' });
});

test('the kept defect gains what its duplicates had, and gives it back when one is restored', async () => {
  const { see, defect, daysAgo, photos, inspector, engineer } = await startSurvey();
  const merge = (id: string, duplicateOf: string) =>
    addUpdate(inspector, id, { kind: 'withdraw', reason: 'duplicate', duplicateOf });
  const kept = await see(5);
  const twin = await see(20, { ...east(15), severity: 4, photoKey: photos[1] });
  const { id: report } = await inspector.call('createDefect', {
    id: randomUUID(),
    type: 'pothole',
    severity: 3,
    ...east(30),
    photoKeys: [photos[2]!],
    capturedAt: daysAgo(30),
  });
  await merge(report, twin);
  await merge(twin, kept);
  // Someone else had it the other way round.
  expect((await merge(kept, twin)).withdrawn).toBeNull();
  expect(await see(1, { ...east(30), photoKey: photos[3] })).toBe(kept);
  expect(await defect(kept)).toMatchObject({
    severity: 4,
    firstSeenAt: daysAgo(30),
    sightingCount: 4,
    photoKeys: [photos[2], photos[1], photos[0], photos[3]],
  });
  expect((await defect(report)).withdrawn).toMatchObject({
    duplicateOf: kept,
    duplicateOfNumber: 1,
  });

  for (const id of [twin, report]) await addUpdate(engineer, id, { kind: 'restore' });
  expect(await defect(kept)).toMatchObject({
    severity: 2,
    firstSeenAt: daysAgo(5),
    photoKeys: [photos[0], photos[3]],
  });
  expect(await defect(twin)).toMatchObject({
    sightingCount: 1,
    photoKeys: [photos[1]],
    withdrawn: null,
  });
});

test("an update that makes no sense, or names another organization's defect, is refused", async () => {
  const { see, server, inspector, defect } = await startSurvey(1);
  const id = await see(1);
  const [foreign] = await (await server.organization('other.test')).seedDefects({});
  for (const [update, status] of [
    [{ kind: 'correct' }, 400],
    [{ kind: 'correct', lat: 40 }, 400],
    [{ kind: 'confirm', severity: 4 }, 400],
    [{ kind: 'withdraw' }, 400],
    [{ kind: 'withdraw', reason: 'duplicate' }, 400],
    [{ kind: 'withdraw', reason: 'duplicate', duplicateOf: id }, 400],
    [{ kind: 'withdraw', reason: 'duplicate', duplicateOf: foreign }, 404],
  ] as const)
    await expect(addUpdate(inspector, id, update)).rejects.toMatchObject({ status });
  expect((await defect(id)).version).toBe(1);
});

test('the PDF record tells the whole story in order, with its photos and its neighbours', async () => {
  const { see, server, photos, inspector, engineer, oldOrder } = await startSurvey();
  const id = await see(30);
  await see(3, { ...east(20), type: 'crack' });
  await inspector.call('validateDefect', { id });
  await addUpdate(inspector, id, {
    kind: 'correct',
    severity: 4,
    note: `Βαθιά <b> ${'πολύ '.repeat(950)}τέλος`,
  });
  await addMilestone(inspector, await oldOrder(id), {
    status: 'done',
    note: 'Patched',
    photoKeys: [photos[1]!],
  });

  const { fileUrl, fileName } = await engineer.call('createDefectRecord', { id });
  const content = Buffer.from(await (await fetch(server.url + fileUrl)).arrayBuffer());
  expect(fileName).toBe('defect_D-1.pdf');
  expect(content.toString('latin1').match(/DCTDecode/g)).toHaveLength(2);
  expect((await pagesOfPdf(content)).join(' ')).toMatch(
    /Record of defect D-1 .*First seen .*Seen by the AI .*Validated · Test inspector .*Severity 2 → 4 Βαθιά <b> .*τέλος .*Work order #1 · Done .*Patched .*within 25 m .*D-2 · Crack .* 20 m/,
  );
});
