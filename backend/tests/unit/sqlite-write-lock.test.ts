import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../../src/adapters/database/sqlite';
import { scratchFolder } from '../support/scratch';

async function twoWriters() {
  const folder = await scratchFolder();
  const file = join(folder, 'test.sqlite');
  const [first, second] = [openSqlite(file), openSqlite(file)];
  onTestFinished(async () => void (await Promise.all([first.close(), second.close()])));
  return { folder, file, first, second };
}

test('a bulk writer goes on until another waits, which leaves no sign behind', async () => {
  const { folder, first, second } = await twoWriters();
  let waiting: Promise<string> | undefined;

  await first.write(async ({ shouldBatchMore }) => {
    expect(shouldBatchMore()).toBe(true);
    waiting = second.write(async () => 'written');
    await expect.poll(shouldBatchMore).toBe(false);
  });

  expect(await waiting).toBe('written');
  expect(await readdir(folder)).not.toContain('test.sqlite-waiting');
});

test('the sign of a waiter that was killed counts once', async () => {
  const { file, first } = await twoWriters();
  await writeFile(`${file}-waiting`, '');
  expect(
    await first.write(async ({ shouldBatchMore }) => [shouldBatchMore(), shouldBatchMore()]),
  ).toEqual([false, true]);
});
