import { expect, test } from 'vitest';
import { openServices } from '../../src/application/services';
import { startTestServer } from '../support/test-server';

test('a database that a newer release has migrated is refused, and left as it was', async () => {
  const server = await startTestServer();
  const { engineer } = await server.organization();
  await server.services.database.write(({ db }) =>
    db.insertInto('migrations').values({ version: 99 }).execute(),
  );

  await expect(openServices(server)).rejects.toThrow(/Upgrade road-inspect/);
  expect(await engineer.call('getAccount')).toMatchObject({ user: { id: engineer.id } });
});
