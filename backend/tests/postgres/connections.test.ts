import { Socket } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPostgres } from '../../src/adapters/database/postgres';
import { startTestServer } from '../support/test-server';

test('a connection that is cut during a write fails that write alone', async () => {
  const server = await startTestServer();
  const { engineer, seedDefects } = await server.organization();

  const cut = server.services.database.write(({ db }) =>
    sql`select pg_terminate_backend(pg_backend_pid())`.execute(db),
  );
  await expect(cut).rejects.toThrow();

  const [id] = await seedDefects({});
  expect(await engineer.call('validateDefect', { id: id! })).toMatchObject({ status: 'validated' });
});

test('reads are answered while any number of writers wait for a lock', async () => {
  const server = await startTestServer();
  const org = await server.organization();
  let waiting: Promise<unknown>[] = [];

  await server.services.database.write(async ({ lock }) => {
    await lock(org.id);
    waiting = Array.from({ length: 40 }, () => org.seedDefects({}));
    expect(await org.engineer.call('listDefects')).toMatchObject({ total: 0 });
  });
  await Promise.all(waiting);

  expect(await org.engineer.call('listDefects')).toMatchObject({ total: 40 });
});

test('when the connection that hears changes is lost, phones are told to fetch again, and events resume', async () => {
  const server = await startTestServer();
  const org = await server.organization();
  const { events } = await org.engineer.listen();

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(
    server.services.database.read,
  );

  await expect.poll(() => events).toContainEqual({ type: 'stale' });
  const [id] = await org.seedDefects({});
  await expect.poll(() => events.at(-2)).toMatchObject({ type: 'defect', id });
});

test('a write that waits too long for a lock is told to try again', async () => {
  const { services, databaseUrl } = await startTestServer();
  const impatient = openPostgres(databaseUrl!, { lock: 50, idleInTransaction: 0 });
  onTestFinished(() => impatient.close());

  await services.database.write(async ({ lock }) => {
    await lock('roads');
    await expect(impatient.write((other) => other.lock('roads'))).rejects.toMatchObject({
      code: 'busy',
    });
  });
});

test('a process that is paused in a transaction loses its locks', async () => {
  const { services, databaseUrl } = await startTestServer();
  const paused = openPostgres(databaseUrl!, { lock: 0, idleInTransaction: 500 });
  onTestFinished(() => paused.close());
  let wasPassed = false;

  const pausedWrite = paused.write(async ({ lock }) => {
    await lock('roads');
    await services.database.write((other) => other.lock('roads'));
    wasPassed = true;
  });

  await expect(pausedWrite).rejects.toThrow();
  expect(wasPassed).toBe(true);
});

test('the connection that hears changes is probed after 10 s of silence', async () => {
  const setKeepAlive = vi.spyOn(Socket.prototype, 'setKeepAlive');
  onTestFinished(() => setKeepAlive.mockRestore());
  await startTestServer();
  expect(setKeepAlive).toHaveBeenCalledWith(true, 10_000);
});
