import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/adapters/database/postgres';
import { openDemoServices } from '../../src/demo/storage';
import { scratchDatabaseUrl, scratchFolder } from '../support/scratch';

test("the demo refuses another program's database, and adds and drops nothing there", async () => {
  const stores = { dataFolder: await scratchFolder(), databaseUrl: (await scratchDatabaseUrl())! };
  const { read, close } = openPostgres(stores.databaseUrl);
  onTestFinished(close);
  await sql`create table invoices (total integer)`.execute(read);

  await expect(openDemoServices(stores)).rejects.toThrow(/will not touch it/);
  expect(await read.introspection.getTables()).toMatchObject([{ name: 'invoices' }]);

  await sql`drop table invoices`.execute(read);
  await (await openDemoServices(stores)).database.close();
  const reopened = await openDemoServices(stores);
  await reopened.database.close();
});
