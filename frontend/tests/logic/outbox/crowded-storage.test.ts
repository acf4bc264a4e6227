import { randomUUID } from 'node:crypto';
import { LIMITS } from '@road-inspect/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { defectRecords } from '@/src/application/defects/defect-records';
import { FieldWork } from '@/src/application/outbox/field-work';
import type { WorkPorts } from '@/src/application/outbox/work-ports';
import type { Session } from '@/src/application/session/session';
import { FAKE_CENTRE, seedDefect } from '../../fake/defect-records';
import { FakeBackend } from '../../fake/fake-backend';
import { memoryPhone } from '../../support/memory-device';

async function workOf({ owner, api, storage }: Session) {
  const photos = {
    names: async () => [],
    open: async () => ({ uri: 'file:///photo.jpg', sizeBytes: 1 }),
  };
  const clock = { now: Date.now, after: () => () => undefined };
  const work = new FieldWork({ owner, api, storage, photos, clock } as unknown as WorkPorts);
  await work.load();
  return work;
}

test("A6: within Android's limits, with 10,000 defects browsed and 100 full items queued, the queue is whole", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const backend = new FakeBackend();
  const phone = memoryPhone(backend.connectApi);
  const session = await phone.signIn('inspector');
  onTestFinished(phone.kill);
  const defect = seedDefect(backend, { note: 'Λακκούβα '.repeat(40) });
  backend.goOffline();
  const { outbox } = await workOf(session);
  const note = '路'.repeat(LIMITS.noteLength);
  const ids: string[] = [];

  for (let round = 0; round < 100; round++) {
    const items = Array.from({ length: 100 }, () => ({ ...defect, id: randomUUID() }));
    session.queryClient.setQueryData(
      defectRecords(session).kind.listKey({ roadId: randomUUID() }),
      {
        pages: [{ items, nextCursor: null }],
        pageParams: [null],
      },
    );
    await vi.advanceTimersByTimeAsync(1000);
    const id = randomUUID();
    const localPhotoPaths = Array.from(
      { length: LIMITS.defectPhotos },
      () => `${id}_${randomUUID()}.jpg`,
    );
    await outbox.add({
      id,
      kind: 'defect',
      payload: { id, type: 'crack', severity: 2, note, ...FAKE_CENTRE },
      localPhotoPaths,
    });
    ids.push(id);
  }

  expect([...phone.device.storage.values.keys()].some((key) => key.includes('"defects"'))).toBe(
    true,
  );
  const { uploads } = (await workOf((await phone.launch())!)).outbox.store.getState();
  expect(uploads).toMatchObject(
    ids.map((id) => ({ id, payload: { note }, localPhotoPaths: { length: 10 } })),
  );
});
