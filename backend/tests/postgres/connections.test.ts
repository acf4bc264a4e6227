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
