import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { expect, test } from 'vitest';
import {
  acceptingOldIndexes,
  cachedUntilRevised,
  markRevised,
} from '../../src/application/network/revisions';
import { importFile } from '../../src/import/import-file';
import { fileWith } from '../support/import-files';
import { startTestServer } from '../support/test-server';

/** An index that is the number of its build, and whose builds wait while `hold` is on. */
async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  const { database } = server.services;
  const builds = { begun: 0, running: 0, mostAtOnce: 0 };
  let gate = Promise.resolve();
  const load = cachedUntilRevised(['assets'], async () => {
    const number = (builds.begun += 1);
    builds.mostAtOnce = Math.max(builds.mostAtOnce, (builds.running += 1));
    await gate;
    builds.running -= 1;
    return number;
  });
  return {
    server,
    org,
    builds,
    exact: () => load(database.read, org.id),
    shown: () => load(acceptingOldIndexes(server.services).database.read, org.id),
    revise: () => database.write((transaction) => markRevised(transaction, org.id, 'assets')),
    hold() {
      let release = () => {};
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}

test('revisions that come during a build start no second one beside it', async () => {
  const { builds, exact, revise, hold } = await setUp();
  const release = hold();
  const answers = [exact()];
  await expect.poll(() => builds.begun).toBe(1);
  for (let step = 0; step < 10; step += 1) {
    await revise();
    answers.push(exact());
  }
  release();

  expect(await Promise.all(answers)).toEqual([1, ...Array(10).fill(2)]);
  expect(builds.mostAtOnce).toBe(1);
});

test('while an import runs, readers keep the old index and writers get the new one', async () => {
  const { server, org, builds, shown, exact, revise } = await setUp();
  await shown();
  const run = {
    id: randomUUID(),
    orgId: org.id,
    host: hostname(),
    pid: process.pid,
    aliveAt: Date.now(),
  };
  await server.services.database.write(({ db }) =>
    db
      .insertInto('imports')
      .values({ ...run, kind: 'assets', abandoned: 0 })
      .execute(),
  );
  await revise();

  expect([await shown(), builds.begun]).toEqual([1, 1]);
  expect(await exact()).toBe(2);
});

test('a large network is shown as it was during its build, and then phones are told to ask again', async () => {
  const { server, org, shown, revise, hold } = await setUp();
  const rows = Array.from({ length: 5001 }, (_, index) => `${index},Sign,sign,40.63,22.95`);
  await importFile(server.services, {
    kind: 'assets',
    file: await fileWith(['id,name,type,lat,lng', ...rows].join('\n')),
    organization: { id: org.id, timeZone: 'UTC' },
  });
  await shown();
  const { events } = await org.engineer.listen();
  const release = hold();
  await revise();

  expect(await shown()).toBe(1);
  release();

  await expect.poll(() => events).toContainEqual({ type: 'stale' });
  expect(await shown()).toBe(2);
});
