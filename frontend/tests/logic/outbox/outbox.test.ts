import { problem } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { Unreachable } from '@/src/application/unreachable';
import {
  noFault,
  onNetwork,
  phoneWithoutSignal,
  phoneWithSignal,
  type SimulatedPhone,
} from './simulated-phone';

const callsTo = (phone: SimulatedPhone, operation: string) =>
  phone.calls
    .filter((call) => call.startsWith(operation))
    .map((call) => call.slice(operation.length + 1));

test('work is in storage before anything is sent, and leaves nothing behind once confirmed', async () => {
  const phone = await phoneWithSignal();

  await phone.save('inspection', 'lamp', 2);
  expect(callsTo(phone, 'upload')).toEqual([]);
  expect([...phone.disk.values()][0]).toContain('"stage":"queued"');

  await phone.settle();
  expect(phone.server.records).toMatchObject([{ photos: ['lamp photo 1', 'lamp photo 2'] }]);
  expect([phone.uploads.length, phone.disk.size, phone.files.size]).toEqual([0, 0, 0]);
});

test('A1: when photo 2 of 3 fails, no record is posted, all three stay, and only the missing go again', async () => {
  const phone = await phoneWithSignal();
  phone.fault = (_, subject) => (subject === 'hole photo 2' ? problem('internal') : undefined);
  await phone.save('defect', 'hole', 3);
  await phone.settle();

  expect(callsTo(phone, 'create')).toEqual([]);
  expect(phone.files.size).toBe(3);

  let filesAtCreate = 0;
  phone.fault = (operation) => void (operation === 'create' && (filesAtCreate = phone.files.size));
  phone.calls.length = 0;
  void phone.launch();
  await phone.settle();

  expect(callsTo(phone, 'upload')).toEqual(['hole photo 2', 'hole photo 3']);
  expect(phone.server.records[0]?.photos).toHaveLength(3);
  expect([filesAtCreate, phone.files.size]).toEqual([3, 0]);
});

test('A2: the server commits and the reply is lost: the retry makes no second record', async () => {
  const phone = await phoneWithSignal();
  let replies = 0;
  phone.fault = (operation) =>
    operation === 'create' && replies++ === 0 ? 'lost_reply' : undefined;

  await phone.save('defect', 'hole');
  await phone.wait(10);

  expect(callsTo(phone, 'create')).toHaveLength(2);
  expect(phone.server.notes).toEqual(['hole']);
  expect(phone.uploads).toEqual([]);
});

test('A3: killed at each step of the queue, every item arrives once with its photos', async () => {
  let killAt = 0;
  for (let wasBusy = true; wasBusy; killAt++) {
    const phone = await phoneWithoutSignal();
    await phone.save('defect', 'hole', 2);
    await phone.save('inspection', 'lamp', 2);
    await phone.settle();
    phone.fault = noFault;

    void phone.launch();
    for (let step = 0; step < killAt; step++) wasBusy = await phone.step();
    void phone.launch();
    await phone.settle();

    expect(phone.server.records.map(({ photos }) => photos)).toEqual([
      ['hole photo 1', 'hole photo 2'],
      ['lamp photo 1', 'lamp photo 2'],
    ]);
    expect([phone.uploads.length, phone.disk.size, phone.files.size]).toEqual([0, 0, 0]);
  }
  expect(killAt).toBeGreaterThan(40);
});

test('A3: the network flaps 20 times, and each item arrives once with no attempt used', async () => {
  const phone = await phoneWithoutSignal();
  const notes = Array.from({ length: 8 }, (_, index) => `report ${index}`);
  for (const note of notes) await phone.save('defect', note, 3);

  for (let flap = 0; flap < 20; flap++) {
    let callsLeft = 1;
    phone.fault = onNetwork(() =>
      callsLeft-- > 0 ? undefined : flap % 2 ? 'lost_reply' : new Unreachable(),
    );
    phone.work.outbox.wake();
    await phone.settle();
    expect(phone.uploads.map(({ attempts }) => attempts)).toEqual(phone.uploads.map(() => 0));
    expect(phone.uploads).not.toEqual([]);
  }
  phone.fault = noFault;
  await phone.wait(60);

  expect(phone.server.notes.sort()).toEqual(notes);
});

test('five server faults, further and further apart, fail an item; it is kept, and Retry sends it', async () => {
  const phone = await phoneWithSignal();
  const secondsOfAttempts: number[] = [];
  phone.fault = onNetwork(() => (secondsOfAttempts.push(phone.now / 1000), problem('busy')));
  const id = await phone.save('defect', 'hole');
  await phone.wait(3600);

  expect(secondsOfAttempts).toEqual([0, 3, 15, 63, 255]);
  phone.fault = noFault;
  void phone.launch();
  await phone.wait(3600);
  expect(phone.uploads).toMatchObject([
    { attempts: 5, failure: { reason: 'exhausted', problem: { code: 'busy' } } },
  ]);

  void phone.work.outbox.retry(id);
  await phone.settle();
  expect(phone.server.notes).toEqual(['hole']);
});

test.each([
  ['no signal', new Unreachable()],
  ['an expired session', problem('unauthenticated')],
  ['a suspension', problem('account_suspended')],
])('a day of %s uses no attempt, and the item then goes unprompted', async (_, error) => {
  const phone = await phoneWithSignal();
  phone.fault = onNetwork(() => error);
  await phone.save('defect', 'hole');
  await phone.wait(24 * 3600);
  expect(phone.uploads).toMatchObject([{ attempts: 0, failure: null }]);

  phone.fault = noFault;
  await phone.wait(60);
  expect(phone.server.notes).toEqual(['hole']);
});

test('a permanent refusal fails its item at once and blocks no other', async () => {
  const phone = await phoneWithSignal();
  phone.fault = (operation, note) =>
    operation === 'create' && note === 'first' ? problem('forbidden') : undefined;

  await phone.save('milestone', 'first');
  await phone.save('milestone', 'second');
  await phone.wait(3600);

  expect(callsTo(phone, 'create')).toEqual(['first', 'second']);
  expect(phone.uploads).toMatchObject([
    { failure: { reason: 'refused', problem: { status: 403 } } },
  ]);
  expect(phone.files.size).toBe(1);
});

test('an item that always times out holds up no other', async () => {
  const phone = await phoneWithSignal();
  phone.fault = (_, subject) => (subject === 'huge photo 1' ? new Unreachable() : undefined);

  await phone.save('defect', 'huge');
  await phone.save('defect', 'small');
  await phone.wait(10);

  expect(phone.server.notes).toEqual(['small']);
});

test("an order's milestones go in the order of saving, while other work overtakes them", async () => {
  const phone = await phoneWithSignal();
  phone.fault = (_, note) => (note === 'started' ? problem('internal') : undefined);
  await phone.save('milestone', 'started', 0);
  await phone.save('milestone', 'done', 0);
  await phone.save('defect', 'hole');
  await phone.settle();
  expect(phone.statuses).toEqual(['retrying', 'held']);

  phone.fault = noFault;
  await phone.wait(10);
  expect(phone.server.notes).toEqual(['hole', 'started', 'done']);
});

test('photos that a restored server has lost are uploaded again', async () => {
  const phone = await phoneWithSignal();
  phone.fault = (operation) => (operation === 'create' ? new Unreachable() : undefined);
  await phone.save('defect', 'hole', 2);
  await phone.settle();

  phone.server.media.clear();
  phone.fault = noFault;
  await phone.wait(60);

  expect(phone.server.records).toMatchObject([{ photos: ['hole photo 1', 'hole photo 2'] }]);
});

test('A9: a queued file that has gone fails that item alone, until it is left out or taken again', async () => {
  const phone = await phoneWithoutSignal();
  const two = await phone.save('defect', 'two', 2);
  const one = await phone.save('defect', 'one', 1);
  await phone.save('defect', 'whole', 1);
  await phone.settle();
  const [gone, alsoGone] = [
    phone.uploads[0]!.localPhotoPaths[1]!,
    phone.uploads[1]!.localPhotoPaths[0]!,
  ];
  phone.files.delete(gone);
  phone.files.delete(alsoGone);
  phone.fault = noFault;
  await phone.wait(60);

  expect(phone.server.notes).toEqual(['whole']);
  expect(phone.uploads.map(({ failure }) => failure)).toMatchObject([
    { reason: 'photo_missing', photo: gone },
    { reason: 'photo_missing', photo: alsoGone },
  ]);

  await phone.until(phone.work.outbox.replaceFaultyPhoto(two, []));
  phone.picks = ['taken again'];
  await phone.until(phone.work.retakePhoto(one, 'camera'));
  await phone.settle();
  expect(phone.server.records.slice(1)).toMatchObject([
    { photos: ['two photo 1'] },
    { photos: ['taken again'] },
  ]);
});

test("B1: one user's work is not seen or sent by the next, and goes as its author", async () => {
  const phone = await phoneWithoutSignal();
  await phone.save('defect', "Ana's report");
  await phone.settle();

  phone.fault = noFault;
  void phone.switchUser('bo');
  await phone.wait(3600);
  expect([phone.uploads, phone.server.records]).toEqual([[], []]);

  void phone.switchUser('ana');
  await phone.settle();
  expect(phone.server.records).toMatchObject([{ author: 'ana', photos: ["Ana's report photo 1"] }]);
});

test('B4: behind a captive portal nothing is marked sent, and Send now tries without waiting', async () => {
  const phone = await phoneWithoutSignal();
  const heard: string[] = [];
  phone.work.outbox.onSent(({ id }) => heard.push(id));
  const id = await phone.save('defect', 'hole');
  await phone.wait(600);
  expect([phone.statuses, heard]).toEqual([['waiting'], []]);

  phone.fault = noFault;
  phone.work.outbox.sendNow();
  await phone.settle();
  expect(heard).toEqual([id]);
});

test('B4: Send now gives up a request that hangs on a dead link, but not one that has just begun', async () => {
  const phone = await phoneWithSignal();
  const { api } = phone.work.ports;
  const { uploadPhoto } = api;
  api.uploadPhoto = () => new Promise(() => undefined);
  await phone.save('defect', 'hole');
  await phone.wait(5);
  api.uploadPhoto = uploadPhoto;

  phone.work.outbox.sendNow();
  await phone.wait(10);
  expect(phone.statuses).toEqual(['sending']);
  phone.work.outbox.sendNow();
  await phone.settle();
  expect(phone.server.notes).toEqual(['hole']);
});
