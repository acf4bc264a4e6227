import { problem } from '@road-inspect/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { UploadKind } from '@/src/application/outbox/kinds';
import { Unreachable } from '@/src/application/unreachable';
import { noFault, SimulatedPhone, type Fault, type Operation } from './simulated-phone';

const SCHEDULES = Number(process.env.OUTBOX_SCHEDULES ?? 200);
const SEED = Number(process.env.OUTBOX_SEED ?? 2027);
const USERS = ['ana', 'bo'];

const NETWORK_FAULTS = {
  none: () => undefined,
  no_signal: () => new Unreachable(),
  lost_reply: () => 'lost_reply',
  server_fault: () => problem('internal'),
  expired_session: () => problem('unauthenticated'),
  refusal: () => problem('forbidden'),
} satisfies Record<string, () => Fault>;
type NetworkFault = keyof typeof NETWORK_FAULTS;

const action = <Type extends string, Shape extends object>(
  type: Type,
  weight: number,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) => ({ weight, arbitrary: fc.record(shape).map((fields) => ({ ...fields, type })) });

const actions = fc.oneof(
  action('fill', 5, {
    kind: fc.constantFrom<UploadKind>('defect', 'defect_update', 'inspection', 'milestone'),
    photos: fc.integer({ min: 1, max: 3 }),
  }),
  action('run', 9, { choices: fc.array(fc.nat(3), { minLength: 1, maxLength: 60, size: 'max' }) }),
  action('kill', 2, {}),
  action('switch', 1, { user: fc.constantFrom(...USERS) }),
  action('network', 3, {
    pattern: fc.array(fc.constantFrom(...(Object.keys(NETWORK_FAULTS) as NetworkFault[])), {
      minLength: 1,
      maxLength: 4,
    }),
  }),
  action('disk', 1, { failingWrites: fc.integer({ min: 1, max: 4 }) }),
  action('wait', 2, { seconds: fc.integer({ min: 1, max: 600 }) }),
  action('sendNow', 1, {}),
);
type Action = typeof actions extends fc.Arbitrary<infer Value> ? Value : never;

const tally = {
  saved: 0,
  failed: 0,
  kill: 0,
  switch: 0,
  lost_reply: 0,
  server_fault: 0,
  expired_session: 0,
};
const count = (name: string) => name in tally && tally[name as keyof typeof tally]++;

async function live(phone: SimulatedPhone, schedule: Action[]) {
  const saved: { id: string; author: string; photos: (string | undefined)[] }[] = [];
  /** What each user was in the middle of. They take it up again, from its draft, when they are back. */
  const unfinished = new Map<string, { kind: UploadKind; note: string; photos: number }>();
  let filings = 0;
  let calls = 0;
  let pattern: NetworkFault[] = ['none'];
  let failingWrites = 0;
  let isFilling = false;

  phone.fault = (operation: Operation) => {
    if (operation === 'write' || operation === 'erase')
      return failingWrites-- > 0 ? new Error('disk') : undefined;
    if (operation !== 'upload' && operation !== 'create') return undefined;
    const fault = pattern[calls++ % pattern.length]!;
    count(fault);
    return NETWORK_FAULTS[fault]();
  };

  function fill(kind: UploadKind, photos: number) {
    const { work, user: author } = phone;
    if (isFilling || work.store.getState().status !== 'ready') return;
    const earlier = unfinished.get(author);
    const hasDraft = work.store.getState().drafts.some(({ href }) => href === `/${earlier?.note}`);
    const filing = earlier && hasDraft ? earlier : { kind, photos, note: `filing ${++filings}` };
    unfinished.set(author, filing);
    isFilling = true;
    void phone
      .fill(filing.kind, filing.note, filing.photos)
      .then((result) => saved.push({ ...result, author }), noFault)
      .finally(() => phone.work === work && (isFilling = false));
  }

  await phone.until(phone.launch());
  for (const next of schedule) {
    if (next.type === 'fill') fill(next.kind, next.photos);
    if (next.type === 'run')
      for (const choice of next.choices) if (!(await phone.step(choice))) break;
    if (next.type === 'network') pattern = next.pattern;
    if (next.type === 'disk') failingWrites = next.failingWrites;
    if (next.type === 'wait') phone.advance(next.seconds * 1000);
    if (next.type === 'sendNow') phone.work.outbox.sendNow();
    // Signing out takes a person several taps, by which time a form's writes have landed.
    if (next.type === 'switch') while (isFilling && (await phone.step()));
    if (next.type === 'kill' || next.type === 'switch') {
      count(next.type);
      isFilling = false;
      void (next.type === 'kill' ? phone.launch() : phone.switchUser(next.user));
    }
  }
  await phone.wait(600);
  return saved;
}

async function checkSchedule(schedule: Action[]) {
  const phone = new SimulatedPhone();
  const saved = await live(phone, schedule);
  const { records } = phone.server;
  phone.fault = noFault;
  tally.saved += saved.length;

  for (const user of USERS) {
    void phone.launch(user);
    await phone.settle();
    const own = saved.filter(({ author }) => author === user);
    for (const { id, photos } of own.filter(
      ({ id }) => !records.some((record) => record.id === id),
    )) {
      const upload = phone.uploads.find((item) => item.id === id);
      expect(upload?.localPhotoPaths.map((name) => phone.files.get(name))).toEqual(photos);
      tally.failed++;
    }
    // Whatever is left is shown as failed, or as held behind a failed item of its order or defect.
    expect(phone.statuses.filter((status) => status !== 'failed' && status !== 'held')).toEqual([]);

    for (const { id } of phone.uploads) void phone.work.outbox.retry(id);
    await phone.settle();
    expect(phone.uploads).toEqual([]);
    for (const { id, photos } of own)
      expect(records.filter((record) => record.id === id)).toMatchObject([
        { author: user, photos },
      ]);
  }
  expect(new Set(phone.server.notes).size).toBe(records.length);
}

test(
  `${SCHEDULES} random schedules of kills, lost replies, 5xx, 401s and user switches lose and double nothing`,
  { timeout: 120_000 + SCHEDULES * 200 },
  async () => {
    const schedules = fc.array(actions, { minLength: 10, maxLength: 80, size: 'max' });
    await fc.assert(fc.asyncProperty(schedules, checkSchedule), { numRuns: SCHEDULES, seed: SEED });

    if (process.env.OUTBOX_SCHEDULES)
      console.log(JSON.stringify({ schedules: SCHEDULES, ...tally }));
    // Schedules in which nothing happened would prove nothing.
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(SCHEDULES / 10);
  },
);
