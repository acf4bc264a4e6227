import { sql } from 'kysely';
import { expect, test } from 'vitest';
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
