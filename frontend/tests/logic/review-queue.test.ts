import { problem, TODAY_QUERIES } from '@road-inspect/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ReviewQueue } from '@/src/application/review/review-queue';
import { sendReviewStep } from '@/src/application/review/send-review-step';
import { Unreachable } from '@/src/application/unreachable';
import { defectOf, defectsOf, seedDefect } from '../fake/defect-records';
import { FakeBackend } from '../fake/fake-backend';
import { memoryPhone } from '../support/memory-device';

const VALIDATE = { action: 'validated' } as const;

async function startReview(count: number) {
  const backend = new FakeBackend();
  for (let index = 0; index < count; index++) seedDefect(backend, { severity: 1 + (index % 5) });
  const phone = memoryPhone(backend.connectApi);
  const session = await phone.signIn('inspector');
  await expect.poll(() => session.connection.store.getState().live).toBe('live');
  const onFailure = vi.fn();
  const queue = new ReviewQueue(session, TODAY_QUERIES.pending, onFailure);
  const stop = queue.start();
  onTestFinished(() => {
    stop();
    return phone.kill();
  });
  const state = () => queue.store.getState();
  await expect.poll(() => state().unloaded).not.toBeNull();
  const settled = () => expect.poll(() => state().sending, { interval: 1 }).toBe(0);
  return {
    backend,
    session,
    queue,
    state,
    settled,
    onFailure,
    current: () => state().upcoming[0]!.id,
  };
}

test('a hundred findings come worst first, each once, with the next always at hand', async () => {
  const { backend, queue, state, settled, current } = await startReview(100);
  const severities: number[] = [];
  for (let left = 100; left > 0; left--) {
    expect(state().upcoming.length + state().unloaded!).toBe(left);
    severities.push(state().upcoming[0]!.severity);
    queue.decide(current(), VALIDATE);
    expect(state().upcoming.length).toBeGreaterThanOrEqual(Math.min(left - 1, 5));
    await settled();
  }
  expect(severities).toEqual([...severities].sort().reverse());
  expect(state()).toMatchObject({ validated: 100, upcoming: [], hasMore: false });
  expect([...defectsOf(backend).values()].every(({ version }) => version === 2)).toBe(true);
});

test('a second tap meant for the same finding decides nothing more', async () => {
  const { queue, state, current } = await startReview(3);
  const id = current();
  expect([queue.decide(id, VALIDATE), queue.decide(id, VALIDATE)]).toEqual([true, false]);
  expect(state().upcoming).toHaveLength(2);
});

test('undo waits for a slow decision, then brings the finding back', async () => {
  const { backend, queue, state, current } = await startReview(3);
  const id = current();
  const release = backend.script.holdNextReply('rejectDefect');
  queue.decide(id, { action: 'rejected', reason: 'duplicate' });
  const undoing = queue.undo();
  await expect.poll(() => defectOf(backend, id).status).toBe('rejected');
  expect(backend.script.callsTo('undoDecision')).toEqual([]);
  release();
  await undoing;
  expect([current(), defectOf(backend, id).status, state().rejected]).toEqual([id, 'pending', 0]);
});

test('a decision that never arrived comes back once, even when Undo was tapped meanwhile', async () => {
  const { backend, queue, state, current, onFailure } = await startReview(3);
  const id = current();
  backend.script.failNext('validateDefect', new Unreachable());
  queue.decide(id, VALIDATE);
  await queue.undo();
  expect(state()).toMatchObject({
    validated: 0,
    news: { kind: 'failed', decision: { verdict: VALIDATE } },
  });
  expect([current(), state().upcoming.length]).toEqual([id, 3]);
  expect(onFailure).toHaveBeenCalledOnce();
});

test('a decision whose reply was lost, but whose event came, counts and does not come back', async () => {
  const { backend, queue, state, settled, current, onFailure } = await startReview(3);
  const id = current();
  backend.script.loseNextReply('validateDefect');
  queue.decide(id, VALIDATE);
  await settled();
  expect(current()).not.toBe(id);
  expect(state().validated).toBe(1);
  expect(onFailure).not.toHaveBeenCalled();
});

test("colleagues' decisions are passed over, and a tap on its way does not land on the next photo", async () => {
  const { backend, queue, state, current } = await startReview(4);
  const [first, second, third] = state().upcoming;
  for (const { id } of [second!, first!])
    backend.callAs(backend.users.engineer, 'validateDefect', { id });
  await expect.poll(current, { interval: 1 }).toBe(third!.id);
  expect(state().news).toMatchObject({
    kind: 'passedOver',
    defect: { decidedByName: 'Test engineer' },
  });
  expect(queue.decide(third!.id, VALIDATE)).toBe(false);
});

test('with the socket down, the loser of a race is told, and the queue goes on', async () => {
  const { backend, queue, state, settled, current } = await startReview(2);
  const id = current();
  backend.sockets.clear();
  backend.callAs(backend.users.engineer, 'rejectDefect', { id, reason: 'duplicate' });
  queue.decide(id, VALIDATE);
  await settled();
  expect(state()).toMatchObject({ validated: 0, news: { error: { code: 'already_decided' } } });
  expect(current()).not.toBe(id);
});

test('a finding that was decided and undone elsewhere comes back, and never in place of the photo for a colleague', async () => {
  const { backend, session, queue, state, settled, current } = await startReview(4);
  const [first, second] = state().upcoming.map(({ id }) => id) as [string, string];
  queue.decide(first, VALIDATE);
  await settled();
  await sendReviewStep(session, first, { action: 'undone' });
  expect([current(), state().validated, state().undoable]).toEqual([first, 0, null]);

  await sendReviewStep(session, first, VALIDATE);
  expect(current()).toBe(second);
  await sendReviewStep(session, first, { action: 'undone' });
  expect(current()).toBe(first);

  backend.callAs(backend.users.engineer, 'validateDefect', { id: first });
  await expect.poll(current, { interval: 1 }).toBe(second);
  backend.callAs(backend.users.engineer, 'undoDecision', { id: first });
  await expect.poll(() => state().upcoming.length, { interval: 1 }).toBe(4);
  expect(
    state()
      .upcoming.slice(0, 2)
      .map(({ id }) => id),
  ).toEqual([second, first]);
});

test("Undo outlasts a 503 and a colleague's decision", async () => {
  const { backend, queue, state, settled, current } = await startReview(4);
  const id = current();
  queue.decide(id, VALIDATE);
  await settled();
  backend.script.failNext('undoDecision', problem('busy'));
  await queue.undo();
  expect(state()).toMatchObject({ news: { kind: 'failed' }, undoable: { defect: { id } } });

  backend.callAs(backend.users.engineer, 'validateDefect', { id: current() });
  await expect.poll(() => state().news?.kind, { interval: 1 }).toBe('passedOver');
  await queue.undo();
  expect([current(), defectOf(backend, id).status, state().validated]).toEqual([id, 'pending', 0]);
});
