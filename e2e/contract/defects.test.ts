import { randomUUID } from 'node:crypto';
import { NEARBY_RADIUS_M, offsetByMetres } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { seedDefect } from '../../frontend/tests/fake/defect-records';
import { describeContract, type ContractWorld } from '../support/contract';

const east = (metres: number) => offsetByMetres({ lat: 40.63, lng: 22.95 }, metres, 0);

async function withFindings(world: ContractWorld) {
  const [inspector, engineer] = [await world.signIn('inspector'), await world.signIn('engineer')];
  const photoKey = await inspector.api.uploadPhoto(await world.photo());
  const items = [
    [0, 2],
    [20, 5],
    [500, 3],
    [3, 2],
  ].map(([metres, severity], age) => ({
    id: randomUUID(),
    type: 'pothole',
    severity,
    confidence: 0.8,
    ...east(metres!),
    seenAt: `2026-06-0${age + 1}T10:00:00.000Z`,
    photoKey,
  }));
  const ids = items.map(({ id }) => id);
  if (world.real) {
    const { results } = await world.real.org.ingest.call('ingestDetections', {
      items: [...items, items[0], {}],
    });
    expect(results.map(({ outcome }) => outcome)).toEqual([
      'created',
      'created',
      'created',
      'updated',
      'duplicate',
      'refused',
    ]);
  } else {
    // The app never ingests, so the fake is given what the merge makes of these.
    const [first, worst, far, again] = items.map((item) => ({ ...item, photos: [] })) as never[];
    for (const sightings of [[again, first], [worst], [far]] as (typeof items)[]) {
      const { id, severity, lat, lng } = sightings.at(-1)!;
      seedDefect(world.fake, {
        id,
        severity,
        lat,
        lng,
        lastSeenAt: sightings[0]!.seenAt,
        sightingCount: sightings.length,
        sightings: sightings as never,
      });
    }
  }
  return { inspector, engineer, photoKey, ids };
}

describeContract('defects', (open) => {
  test('detections merge, and are listed by time, severity and distance, page by page', async () => {
    const world = await open();
    const { inspector, ids } = await withFindings(world);
    const { api } = inspector;
    const [seenTwice, worst, far] = ids as [string, string, string];
    const listed = async (query: object) =>
      (await api.listDefects(query)).items.map(({ id }) => id);
    expect(await listed({})).toEqual([seenTwice, far, worst]);
    expect(await listed({ sort: 'distance', ...east(600), radiusM: 590 })).toEqual([far, worst]);
    const first = await api.listDefects({ sort: 'severity', limit: 2 });
    expect(first).toMatchObject({
      total: 3,
      totalIsExact: true,
      items: [{ id: worst }, { id: far }],
    });
    expect(await listed({ sort: 'severity', cursor: first.nextCursor })).toEqual([seenTwice]);
    expect(await listed({ ...east(20), radiusM: NEARBY_RADIUS_M })).toEqual([seenTwice, worst]);
    if (world.real)
      expect((await api.listNearbyDefects({ id: worst })).items).toMatchObject([
        { id: seenTwice, sightingCount: 2 },
      ]);
    if (world.real)
      expect((await api.getToday(east(0))).findings?.waiting).toMatchObject({
        total: 3,
        radiusM: 2000,
      });
  });

  test('the first decision wins, can be undone by its author, and leaves a history', async () => {
    const { inspector, engineer, ids } = await withFindings(await open());
    const id = ids[0]!;
    await inspector.api.validateDefect({ id, severity: 4 });
    await expect(engineer.api.rejectDefect({ id, reason: 'duplicate' })).rejects.toMatchObject({
      code: 'already_decided',
      details: { status: 'validated', decidedByName: 'Test inspector' },
    });
    await expect(engineer.api.undoDecision({ id })).rejects.toMatchObject({ code: 'undo_expired' });
    await inspector.api.undoDecision({ id });
    await inspector.api.rejectDefect({ id, reason: 'duplicate' });
    expect(await engineer.api.reopenDefect({ id })).toMatchObject({
      status: 'pending',
      severity: 2,
    });
    const { history, sightings } = await engineer.api.getDefect({ id });
    expect(history.map(({ action }) => action)).toEqual([
      'detected',
      'validated',
      'undone',
      'rejected',
      'reopened',
    ]);
    expect(sightings.map((sighting) => sighting.id)).toEqual([ids[3], id]);
  });

  test('an update sent twice counts once, and a duplicate leaves the open lists until an engineer restores it', async () => {
    const { inspector, engineer, ids } = await withFindings(await open());
    const [kept, defectId] = ids as [string, string];
    const merge = {
      id: randomUUID(),
      defectId,
      kind: 'withdraw',
      reason: 'duplicate',
      duplicateOf: kept,
    } as const;
    await inspector.api.addDefectUpdate(merge);
    expect(await inspector.api.addDefectUpdate(merge)).toMatchObject({
      number: 2,
      withdrawn: { duplicateOfNumber: 1 },
    });
    expect((await inspector.api.listDefects({ q: 'D-1' })).items).toMatchObject([
      { sightingCount: 3 },
    ]);
    expect((await inspector.api.listDefects({ status: ['pending'] })).total).toBe(2);
    const restore = { id: randomUUID(), defectId, kind: 'restore' } as const;
    await expect(inspector.api.addDefectUpdate(restore)).rejects.toMatchObject({ status: 403 });
    expect((await engineer.api.addDefectUpdate(restore)).withdrawn).toBeNull();
  });

  test('a report sent twice is one validated defect, and other content under its id is refused', async () => {
    const { inspector, photoKey } = await withFindings(await open());
    const report = {
      id: randomUUID(),
      type: 'crack' as const,
      severity: 2,
      ...east(90),
      photoKeys: [photoKey],
    };
    const created = await inspector.api.createDefect(report);
    expect(created).toMatchObject({ source: 'manual', status: 'validated', note: '', version: 1 });
    expect(await inspector.api.createDefect(report)).toEqual(created);
    await expect(inspector.api.createDefect({ ...report, note: 'Other' })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });
});
