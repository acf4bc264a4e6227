import { expect, test } from 'vitest';
import { z } from 'zod';
import { formOf, noFault, noSignal, phoneWithSignal, type SimulatedPhone } from './simulated-phone';

const FORM = formOf('defect');
const REPORT = { type: 'crack', severity: 2, lat: 40.63, lng: 22.95 } as const;

async function draftWithAPhoto() {
  const phone = await phoneWithSignal();
  const draft = phone.work.openDraft(FORM);
  draft.edit({ note: 'By the bus stop' });
  phone.picks = ['first'];
  await phone.until(draft.addPhotos('camera'));
  return { phone, draft };
}

async function reopened(phone: SimulatedPhone) {
  await phone.until(phone.launch());
  const draft = phone.work.openDraft(FORM);
  await phone.settle();
  const { fields, photos } = draft.store.getState();
  return { ...fields, photos: photos.map((name) => phone.files.get(name)) };
}

test('A4: killed while the camera is open, the draft comes back and the pending photo attaches once', async () => {
  const { phone, draft } = await draftWithAPhoto();
  phone.calls.length = 0;
  void draft.addPhotos('camera');
  while (!phone.calls.includes('pick camera')) await phone.step();
  phone.heldByAndroid = ['second'];

  const whole = { note: 'By the bus stop', photos: ['first', 'second'] };
  expect(await reopened(phone)).toEqual(whole);
  phone.heldByAndroid = ['meant for another form'];
  expect(await reopened(phone)).toEqual(whole);
});

test('A2: five quick saves queue one record', async () => {
  const { phone, draft } = await draftWithAPhoto();

  for (let tap = 0; tap < 5; tap++) void draft.submit({ id: draft.id, ...REPORT });
  await phone.settle();
  await draft.submit({ id: draft.id, ...REPORT });
  await phone.settle();

  expect(phone.calls.filter((call) => call.startsWith('create'))).toHaveLength(1);
  expect(await reopened(phone)).toEqual({ note: '', photos: [] });
});

test('killed at each step of saving, the work is a draft or a record, never both or neither', async () => {
  for (let killAt = 0; killAt < 8; killAt++) {
    const { phone, draft } = await draftWithAPhoto();
    draft.edit({ note: 'One last word' });
    void draft.submit({ id: draft.id, ...REPORT });
    for (let step = 0; step < killAt; step++) await phone.step();

    const { photos } = await reopened(phone);

    expect([...photos, ...phone.server.records.flatMap((record) => record.photos)]).toEqual([
      'first',
    ]);
  }
});

test('A6: a save that storage refuses is reported, sends nothing, and can be made again', async () => {
  const { phone, draft } = await draftWithAPhoto();
  phone.fault = (operation) => (operation === 'write' ? new Error('disk is full') : undefined);
  draft.edit({ note: 'More' });

  await expect(phone.until(draft.submit({ id: draft.id, ...REPORT }))).rejects.toThrow(
    'disk is full',
  );
  expect(draft.store.getState()).toMatchObject({
    phase: 'editing',
    isStored: false,
    fields: { note: 'More' },
  });
  expect(phone.uploads).toEqual([]);

  phone.fault = noFault;
  void draft.submit({ id: draft.id, ...REPORT });
  await phone.settle();
  expect(phone.server.records).toMatchObject([{ photos: ['first'] }]);
});

test('a form that is only looked at, or whose camera is cancelled, leaves no draft', async () => {
  const phone = await phoneWithSignal();
  const draft = phone.work.openDraft(FORM);

  draft.autofill({ note: 'from the phone' });
  await phone.until(draft.addPhotos('camera'));

  expect([phone.disk.size, phone.work.store.getState().drafts]).toEqual([0, []]);
});

test('a bad file, one photo too many and a denied camera are each reported, and good photos stay', async () => {
  const phone = await phoneWithSignal();
  const draft = phone.work.openDraft({ ...FORM, maxPhotos: 3 });
  const pick = async (picks: SimulatedPhone['picks']) => {
    phone.picks = picks;
    await phone.until(draft.addPhotos('library'));
    const { photos, photoError } = draft.store.getState();
    return [photos.length, photoError];
  };

  expect(await pick('camera_denied')).toEqual([0, 'camera_denied']);
  expect(await pick(['a', ''])).toEqual([1, 'unusable']);
  expect(await pick(['b', 'c', 'd'])).toEqual([3, 'too_many']);
});

test('removing a photo or discarding a draft deletes its files', async () => {
  const { phone, draft } = await draftWithAPhoto();
  phone.picks = ['second'];
  await phone.until(draft.addPhotos('camera'));

  await phone.until(draft.removePhoto(draft.store.getState().photos[0]!));
  expect([...phone.files.values()]).toEqual(['second']);
  await phone.until(draft.discard());
  expect([phone.disk.size, phone.files.size]).toEqual([0, 0]);
});

test("B1: a draft is its author's alone", async () => {
  const { phone } = await draftWithAPhoto();

  await phone.until(phone.switchUser('bo'));
  expect(await reopened(phone)).toEqual({ note: '', photos: [] });
  await phone.until(phone.switchUser('ana'));
  expect(await reopened(phone)).toEqual({ note: 'By the bus stop', photos: ['first'] });
});

test('a draft whose fields no longer fit its form is set aside, not overwritten', async () => {
  const { phone, draft } = await draftWithAPhoto();
  await phone.until(phone.launch());

  const fresh = phone.work.openDraft({
    ...FORM,
    schema: z.object({ depth: z.number() }),
    initial: { depth: 0 },
  });
  fresh.edit({ depth: 4 });
  await phone.settle();

  expect(phone.work.store.getState().unreadable).toMatchObject([
    { id: draft.id, text: expect.stringContaining('By the bus stop') },
  ]);
  expect([phone.disk.size, phone.files.size]).toEqual([2, 1]);
});

test('killed at each step of adding a photo that the camera has handed over, the draft gets it once', async () => {
  for (let killAt = 0; killAt < 6; killAt++) {
    const { phone, draft } = await draftWithAPhoto();
    phone.picks = ['second'];
    phone.heldByAndroid = ['second'];
    void draft.addPhotos('camera');
    while (draft.store.getState().waitingPhotos.length === 0) await phone.step();
    for (let step = 0; step < killAt; step++) await phone.step();

    expect((await reopened(phone)).photos).toEqual(['first', 'second']);
  }
});

test('work whose reply was lost is known to be perhaps on the server, also after a restart', async () => {
  const phone = await phoneWithSignal();
  phone.fault = (operation) => (operation === 'create' ? 'lost_reply' : undefined);
  const unconfirmed = await phone.save('defect', 'Arrived');
  await phone.settle();
  phone.fault = noSignal;
  const unsent = await phone.save('defect', 'Never left');
  await phone.until(phone.launch());

  expect([unconfirmed, unsent].map((id) => phone.work.outbox.whereaboutsOf(id))).toEqual([
    'maybe_sent',
    'unsent',
  ]);
});
