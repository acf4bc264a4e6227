import { randomUUID } from 'node:crypto';
import { DAY_MS, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addAsset } from '@/tests/fake/network';
import { networkOf, point } from '../../backend/tests/support/network';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { describeContract, type ContractWorld } from '../support/contract';

async function addLamp({ fake, real }: ContractWorld) {
  const lamp = { name: 'Lamp 12', type: 'street_lamp', geometry: point(0, 0) };
  return fake
    ? addAsset(fake, lamp).id
    : (await networkOf(real.server, real.org).saveAssets(lamp))[0]!;
}

describeContract('inspections', (open) => {
  test("are filed once, listed newest first, and give their asset the latest one's result", async () => {
    const world = await open();
    const assetId = await addLamp(world);
    const { api } = await world.signIn('inspector');
    const common = {
      assetId,
      ...TOWN_CENTRE,
      photoKeys: [await api.uploadPhoto(await world.photo())],
    };
    const today = { ...common, id: randomUUID(), result: 'fail' as const };
    const late = {
      ...common,
      id: randomUUID(),
      result: 'pass' as const,
      capturedAt: toTimestamp(Date.now() - DAY_MS),
    };

    for (const inspection of [today, today, late]) await api.createInspection(inspection);

    const first = await api.listInspections({ assetId, limit: 1 });
    expect(first.items).toMatchObject([
      { id: today.id, assetName: 'Lamp 12', notes: '', createdByName: 'Test inspector' },
    ]);
    expect(
      await api.listInspections({ assetId, limit: 1, cursor: first.nextCursor! }),
    ).toMatchObject({
      items: [{ id: late.id, createdAt: late.capturedAt }],
      nextCursor: null,
    });
    expect((await api.getAsset({ id: assetId })).lastResult).toBe('fail');

    const codeOf = (changes: object) =>
      api.createInspection({ ...today, ...changes }).catch((error) => error.code);
    expect(await codeOf({ notes: 'Other words' })).toBe('id_conflict');
    expect(await codeOf({ id: randomUUID(), assetId: randomUUID() })).toBe('not_found');
    expect(await codeOf({ id: randomUUID(), photoKeys: [] })).toBe('invalid_input');
  });
});
