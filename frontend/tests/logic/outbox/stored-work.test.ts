import { expect, test } from 'vitest';
import { noFault, noSignal, phoneWithoutSignal, phoneWithSignal } from './simulated-phone';

test('an item discarded while it is being sent is not posted and does not come back', async () => {
  const phone = await phoneWithSignal();
  const id = await phone.save('defect', 'hole', 3);
  while (!phone.calls.includes('upload hole photo 2')) await phone.step();

  void phone.work.outbox.discard(id);
  await phone.wait(600);

  expect([phone.server.records.length, phone.disk.size, phone.files.size]).toEqual([0, 0, 0]);
});

test('a discard that storage refuses is reported, and keeps the item whole', async () => {
  const phone = await phoneWithoutSignal();
  const id = await phone.save('defect', 'hole');
  phone.fault = (operation) => (operation === 'erase' ? new Error('disk') : noSignal(operation));

  await expect(phone.until(phone.work.outbox.discard(id))).rejects.toThrow('disk');

  expect([phone.uploads.length, phone.files.size]).toEqual([1, 1]);
});

test('entries that cannot be read are set aside with their photos, and the rest is sent', async () => {
  const phone = await phoneWithoutSignal();
  const ids = [];
  for (const note of ['cut', 'newer', 'odd', 'good']) ids.push(await phone.save('defect', note));
  await phone.settle();
  const [cut, newer, odd] = [...phone.disk];
  expect(JSON.parse(cut![1]).format).toBe(1);
  phone.disk.set(cut![0], cut![1].slice(0, 90));
  phone.disk.set(newer![0], newer![1].replace('"format":1', '"format":2'));
  phone.disk.set(odd![0], odd![1].replace('pothole', 'volcano'));
  const damaged = [...phone.disk].slice(0, 3);

  phone.fault = noFault;
  for (let start = 0; start < 2; start++) {
    void phone.launch();
    await phone.settle();
  }

  expect(phone.server.notes).toEqual(['good']);
  expect(phone.work.store.getState().unreadable.map(({ id }) => id)).toEqual(ids.slice(0, 3));
  expect([...phone.disk]).toEqual(damaged);
  expect(phone.files.size).toBe(3);
});

test('storage that cannot be listed says so and loses nothing', async () => {
  const phone = await phoneWithoutSignal();
  await phone.save('defect', 'hole');
  phone.fault = (operation) => (operation === 'read' ? new Error('locked') : undefined);
  await phone.until(phone.launch());
  expect(phone.work.store.getState().status).toBe('unavailable');

  phone.fault = noFault;
  void phone.work.load();
  await phone.settle();
  expect(phone.server.records).toMatchObject([{ photos: ['hole photo 1'] }]);
});
