import { randomUUID } from 'node:crypto';
import { isOpenDefect, offsetByMetres, tileAt, type Defect } from '@road-inspect/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sha256, uuidOfHash } from '../../src/adapters/hash';
import { importFile } from '../../src/import/import-file';
import { addUpdate, east, startSurvey } from '../support/defect-updates';
import { fileWith } from '../support/import-files';
import { networkOf } from '../support/network';
import { TOWN_CENTRE } from '../support/test-server';
import { addMilestone } from '../support/work-orders';

const shuffled = <Item>(items: Item[]) => fc.shuffledSubarray(items, { minLength: items.length });

test(
  'the same sightings and repair of one spot end alike, in whatever order they arrive',
  { timeout: 120_000 },
  async () => {
    const survey = await startSurvey(14);
    const { see, photos, daysAgo, inspector, engineer } = survey;
    let spots = 0;

    type Event = { day: number; severity: number } | { day: number; ending: 'done' | 'gone' };
    async function deliver(events: Event[]) {
      const at = offsetByMetres(TOWN_CENTRE, 0, 100 * ++spots);
      const { id } = await inspector.call('createDefect', {
        id: randomUUID(),
        type: 'pothole',
        severity: 2,
        ...at,
        photoKeys: [photos[0]!],
        capturedAt: daysAgo(12.7),
      });
      for (const event of events) {
        const capturedAt = daysAgo(event.day);
        if ('severity' in event)
          await see(event.day, { ...at, severity: event.severity, photoKey: photos[event.day] });
        else if (event.ending === 'gone')
          await addUpdate(inspector, id, { kind: 'withdraw', reason: 'gone', capturedAt });
        else
          await addMilestone(inspector, await survey.oldOrder(id), { status: 'done', capturedAt });
      }
      const { items } = await engineer.call('listDefects', { ...at, radiusM: 25 });
      return items.map((defect) => {
        const { status, severity, worsenedTo, firstSeenAt, lastSeenAt, sightingCount, photoKeys } =
          defect;
        const flags = {
          isOpen: isOpenDefect(defect),
          isFailedRepair: defect.failedRepairOf === id,
        };
        return {
          ...flags,
          status,
          severity,
          worsenedTo,
          firstSeenAt,
          lastSeenAt,
          sightingCount,
          photoKeys,
        };
      });
    }

    const stories = fc
      .record({
        severities: fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 13, maxLength: 13 }),
        ending: fc.constantFrom('done', 'done', 'gone', null),
        endDay: fc.integer({ min: 0, max: 12 }),
      })
      .map(({ severities, ending, endDay }): Event[] =>
        [
          ...severities.map((severity, index) => ({ day: index + 1, severity })),
          ...(ending ? [{ day: endDay + 0.5, ending }] : []),
        ].sort((a, b) => b.day - a.day),
      )
      .chain((events) => fc.tuple(fc.constant(events), shuffled(events)));
    await fc.assert(
      fc.asyncProperty(stories, async ([inOrder, anyOrder]) => {
        const expected = await deliver(inOrder);
        expect(expected.reduce((sum, { sightingCount }) => sum + sightingCount, 0)).toBe(14);
        expect(await deliver(anyOrder)).toEqual(expected);
      }),
      { seed: 16, numRuns: 8, endOnFailure: true },
    );
  },
);

test('a late Done, or an imported closing, leaves what was seen since as a possible failed repair', async () => {
  const survey = await startSurvey();
  const { see, defect, daysAgo, photos, inspector, engineer } = survey;
  const load = async (status: string, closed: string) =>
    importFile(survey.server.services, {
      kind: 'defects',
      file: await fileWith(
        `id,type,status,lat,lng,reported,closed\n1,pothole,${status},40.64,22.95,${daysAgo(20)},${closed}\n`,
      ),
      organization: { id: survey.id, timeZone: 'UTC' },
    });
  await load('open', '');
  const imported = await see(2, { lat: 40.64, severity: 4, photoKey: photos[1] });
  await load('closed', daysAgo(5));

  const ordered = await see(20);
  await inspector.call('validateDefect', { id: ordered });
  const order = await survey.oldOrder(ordered);
  await see(2, { severity: 4, photoKey: photos[1] });
  await addMilestone(inspector, order, { status: 'done', capturedAt: daysAgo(5) });

  const { items } = await engineer.call('listDefects', { failedRepair: true });
  for (const id of [imported, ordered]) {
    const since = items.find(({ failedRepairOf }) => failedRepairOf === id);
    expect(since).toMatchObject({
      status: 'pending',
      severity: 4,
      firstSeenAt: daysAgo(2),
      photoKeys: [photos[1]],
    });
    const repaired = await defect(id);
    expect(repaired).toMatchObject({
      status: 'resolved',
      lastSeenAt: daysAgo(20),
      worsenedTo: null,
    });
    expect(repaired.history).toContainEqual(
      expect.objectContaining({ other: { id: since?.id, number: since?.number } }),
    );
  }
});

test('one instant counts once however it is spelt, also where 1.0.0 stored it', async () => {
  const { send, server, id: orgId, photos } = await startSurvey(1);
  const spellings = [
    '2026-05-01T10:00:00Z',
    '2026-05-01T10:00:00.000Z',
    '2026-05-01T13:00:00+03:00',
  ];
  const outcomes = async () =>
    (await send(...spellings.map((seenAt) => ({ seenAt })))).map(({ outcome }) => outcome);
  expect(await outcomes()).toEqual(['created', 'duplicate', 'duplicate']);

  const seenAt = '2026-05-02T10:00:00Z';
  const sent = {
    type: 'pothole',
    severity: 2,
    confidence: 0.8,
    ...TOWN_CENTRE,
    seenAt,
    key: photos[0],
    box: null,
  };
  const requestHash = sha256(JSON.stringify([orgId, sent]));
  await server.services.database.write(({ db }) =>
    db
      .updateTable('sightings')
      .set({ id: uuidOfHash(requestHash), requestHash })
      .execute(),
  );
  expect(await send({ seenAt }, { seenAt: '2026-05-02T10:00:00.000Z' })).toMatchObject([
    { outcome: 'duplicate' },
    { outcome: 'duplicate' },
  ]);
});

test(
  'after a random mix of sightings, decisions, updates and repairs, every count equals a direct one',
  { timeout: 120_000 },
  async () => {
    const survey = await startSurvey();
    const { see, daysAgo, engineer, server } = survey;
    const [roadId] = await networkOf(server, survey).saveRoads({});
    const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed: 5, numRuns: 3000 });
    const roll = (sides: number) => dice.pop()! % sides;
    const everything = async () => (await engineer.call('listDefects', { limit: 200 })).items;
    const somewhere = () => offsetByMetres(east(roll(12) * 7), 0, roll(2) * 60);
    const sight = () =>
      see(roll(30), { ...somewhere(), severity: 1 + roll(5), type: ['pothole', 'crack'][roll(2)] });
    const steps: ((one: Defect, other: Defect) => Promise<unknown>)[] = [
      sight,
      sight,
      ({ id }) => engineer.call('validateDefect', { id }),
      ({ id }) => engineer.call('validateDefect', { id, severity: 1 }),
      ({ id }) => engineer.call('rejectDefect', { id, reason: 'duplicate' }),
      ({ id }) => addUpdate(engineer, id, { kind: 'confirm', capturedAt: daysAgo(roll(30)) }),
      ({ id }) =>
        addUpdate(engineer, id, { kind: 'correct', severity: 1 + roll(5), ...somewhere() }),
      ({ id }) =>
        addUpdate(engineer, id, {
          kind: 'withdraw',
          reason: 'gone',
          capturedAt: daysAgo(roll(30)),
        }),
      ({ id }, other) =>
        addUpdate(engineer, id, { kind: 'withdraw', reason: 'duplicate', duplicateOf: other.id }),
      ({ id }) => addUpdate(engineer, id, { kind: 'restore' }),
      async ({ id }) =>
        addMilestone(engineer, await survey.oldOrder(id), {
          status: 'done',
          capturedAt: daysAgo(roll(30)),
        }),
    ];
    for (let step = 0; step < 20; step++) await sight();
    let known = await everything();
    for (let step = 0; step < 140; step++) {
      if (step % 20 === 0) known = await everything();
      await steps[roll(steps.length)]!(
        known[roll(known.length)]!,
        known[roll(known.length)]!,
      ).catch((refusal) => expect([400, 409], refusal.message).toContain(refusal.status));
    }

    const all = await everything();
    const open = all.filter(isOpenDefect);
    const backlog = open.filter(
      ({ status, openWorkOrderId }) => status === 'validated' && !openWorkOrderId,
    );
    const bySeverity = (defects: Defect[]) =>
      [1, 2, 3, 4, 5].map((level) => defects.filter(({ severity }) => severity === level).length);
    expect([
      open.length,
      backlog.length,
      all.filter(({ withdrawn }) => withdrawn).length,
    ]).not.toContain(0);
    expect((await engineer.call('getDashboard')).openDefects.bySeverity).toEqual(bySeverity(open));
    expect((await engineer.call('listDefects', { status: ['pending', 'validated'] })).total).toBe(
      open.length,
    );
    const { pins } = await engineer.call('getDefectTile', tileAt(TOWN_CENTRE, 8));
    expect(pins.map(({ id }) => id)).toEqual(open.map(({ id }) => id).sort());

    const db = server.services.database.read;
    const sum = (rows: object[], prefix: string) =>
      [1, 2, 3, 4, 5].map((level) =>
        rows.reduce((total, row) => total + row[(prefix + level) as never], 0),
      );
    const tallies = (table: 'roadTallies' | 'streetTallies' | 'streetBacklogTallies') =>
      db.selectFrom(table).selectAll().execute();
    const onRoad = bySeverity(open.filter((defect) => defect.roadId === roadId));
    expect(sum(await tallies('roadTallies'), 'open')).toEqual(onRoad);
    expect(sum(await tallies('streetTallies'), 'open')).toEqual(onRoad);
    expect(sum(await tallies('streetBacklogTallies'), 'count')).toEqual(bySeverity(backlog));
  },
);
