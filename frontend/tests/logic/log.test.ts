import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { logError, openLog, readLog } from '@/src/application/log';
import { Unreachable } from '@/src/application/unreachable';
import { memoryStore } from '../support/memory-device';

test('the log keeps the newest faults across restarts, without secrets or being offline', async () => {
  const storage = memoryStore();
  await storage.set('log', JSON.stringify(['from the last run']));
  await openLog(storage);
  const secrets = [
    randomBytes(32).toString('base64url'),
    'eyJhbGciOi.eyJzdWIi.c2ln',
    'signature=abc',
  ];
  logError('offline', new Unreachable());
  logError(
    'download',
    new Error(`${secrets[0]} ${secrets[1]} https://roads.test/api/media/1.jpg?${secrets[2]}`),
  );

  expect(readLog()).toMatch(
    /^from the last run\n\S+ download: Error: \[hidden\] \[hidden\] https:/,
  );
  for (const secret of secrets) expect(readLog()).not.toContain(secret);

  for (let count = 0; count < 500; count++) logError(`task ${count}`, 'long '.repeat(1000));
  const stored = (await storage.get('log'))!;
  expect(stored.length).toBeLessThan(210_000);
  expect([stored.includes('task 499:'), stored.includes('task 1:')]).toEqual([true, false]);
});
