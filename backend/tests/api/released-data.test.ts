import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { ROLES, type Role } from '@road-inspect/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createFirstSchema } from '../../src/adapters/database/migrations/1-first-schema';
import { openPostgres } from '../../src/adapters/database/postgres';
import { openSqlite } from '../../src/adapters/database/sqlite';
import { restore } from '../../src/application/administration/backup';
import { openServices, SQLITE_FILE_NAME } from '../../src/application/services';
import { undoAbandonedImports } from '../../src/import/journal';
import { clientOf } from '../support/client';
import { RELEASED, releasedInstall, serveReleased } from '../support/released';
import { scratchFolder } from '../support/scratch';
import { PASSWORD, type TestServer } from '../support/test-server';

// Every migration must keep these passing. One that changes stored values on purpose says so here.

async function signIn({ url, visitor }: TestServer, role: Role) {
  const grant = await visitor.call('login', { email: `${role}@roads.test`, password: PASSWORD });
  return clientOf(url, grant.accessToken);
}

/** Migrated, but without the new ratings of two defects that were seen to be worse. Those have a test of their own. */
async function withOldRatings() {
  const install = await releasedInstall();
  const { databaseUrl, dataFolder } = install;
  const database = databaseUrl
    ? openPostgres(databaseUrl)
    : openSqlite(join(dataFolder, SQLITE_FILE_NAME));
  await database.migrate();
  await database.write(({ db }) => db.deleteFrom('underratedDefects').execute());
  await database.close();
  return install;
}

test('stored findings take their highest severity, or show it as worse, and all are numbered by age', async () => {
  const engineer = await signIn(await serveReleased(await releasedInstall()), 'engineer');
  const { items } = await engineer.call('listDefects');
  const withId = (start: string) => items.find(({ id }) => id.startsWith(start));
  expect(withId('b16c4f19')).toMatchObject({ status: 'pending', severity: 4, worsenedTo: null });
  expect(withId('df73c28c')).toMatchObject({ status: 'validated', severity: 3, worsenedTo: 5 });
  expect(
    (await engineer.call('listDefects', { status: ['pending'], severity: [4] })).items,
  ).toContainEqual(withId('b16c4f19'));
  const dates = items
    .toSorted((a, b) => a.number! - b.number!)
    .map(({ firstSeenAt }) => firstSeenAt);
  expect(dates).toEqual(dates.toSorted());
  expect(items.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('every row that 1.0.0 stored is still there after the migrations', async () => {
  const install = await withOldRatings();
  const { database } = await openServices(install);
  onTestFinished(() => database.close());
  for (const [table, released] of Object.entries(install.rows)) {
    // Grouping the roads into streets replaces this cache token on purpose.
    if (table === 'network_revisions') continue;
    const { rows } = await sql`select * from ${sql.raw(table)}`.execute(
      database.read.withoutPlugins(),
    );
    expect(rows, table).toEqual(
      expect.arrayContaining(released.map((row) => expect.objectContaining(row))),
    );
  }
});

test("1.0.0's passwords, key and files work, and each reply holds all that it did then", async () => {
  const server = await serveReleased(await withOldRatings());
  const clients = Object.fromEntries(
    await Promise.all(ROLES.map(async (role) => [role, await signIn(server, role)])),
  );
  const urls = new Set<string>();
  for (const { role, name, input, reply } of RELEASED.replies) {
    const now = await clients[role].call(name, input);
    expect(now, name).toMatchObject(reply);
    for (const [, url] of JSON.stringify(now).matchAll(/"(\/api\/media\/[^"]+)"/g)) urls.add(url!);
  }
  const kinds = new Set([...urls].map((url) => /\.([a-z.]+)\?/.exec(url)![1]));
  expect([...kinds].sort()).toEqual(['glb', 'jpg', 'pdf', 'thumb.jpg']);
  for (const url of urls) expect((await fetch(server.url + url)).status, url).toBe(200);
  await clientOf(server.url, RELEASED.apiKey).call('ingestPings', { items: [] });
});

test("1.0.0's closed orders get their closing date, and its late milestones their cause", async () => {
  const server = await serveReleased(
    await releasedInstall(`
      update organizations set time_zone = 'Europe/Athens';
      update work_orders set closed_at = ${Date.parse('2026-12-31T22:30:00Z')} where status = 'done';
      update milestones set arrived_after_closing = 1 where status = 'done';
    `),
  );
  const engineer = await signIn(server, 'engineer');
  const [order] = (await engineer.call('listWorkOrders', { status: ['done'] })).items;
  expect(order!.closedOn).toBe('2027-01-01');
  const { items } = await engineer.call('listMilestones', { workOrderId: order!.id });
  expect(items.at(-1)).toMatchObject({ overtakenBy: 'closing', intendedStatus: null });
});

test("1.0.0's backup restores, and the first migration still builds its schema", async () => {
  const { backup, schema } = await releasedInstall();
  expect(await restore(backup, await scratchFolder())).toBe(6);

  const database = openSqlite(join(await scratchFolder(), 'new.sqlite'));
  onTestFinished(() => database.close());
  await database.write(({ db }) => createFirstSchema(db, 'sqlite'));
  const { rows } = await sql`select type, name, sql from sqlite_master order by name`.execute(
    database.read,
  );
  expect(rows).toEqual(
    schema.filter(({ name }) => name !== 'migrations').sort((a, b) => (a.name! < b.name! ? -1 : 1)),
  );
});

test('defects on a road that 1.0.0 deleted are kept, and counted as on no road', async () => {
  const server = await serveReleased(
    await releasedInstall("delete from roads where external_id = 'r1'"),
  );
  const engineer = await signIn(server, 'engineer');
  expect((await engineer.call('listDefects')).total).toBe(9);
  expect((await engineer.call('listBacklogRoads')).items).toMatchObject([
    { roadId: null, defectCount: 3 },
  ]);
});

test.each([
  'orgId',
  'roadId',
  'failedRepairOf',
  'decidedBy',
  'reportedBy',
  'scanId',
  'openWorkOrderId',
])("a defect's %s must name a row that exists", async (column) => {
  const { services } = await serveReleased(await releasedInstall());
  await expect(
    services.database.write(({ db }) =>
      db
        .updateTable('defects')
        .set({ [column]: randomUUID() })
        .execute(),
    ),
  ).rejects.toThrow(/foreign key/i);
});

test("1.0.0's roads are grouped into streets, which count its defects", async () => {
  const engineer = await signIn(await serveReleased(await releasedInstall()), 'engineer');
  expect((await engineer.call('listStreets')).items).toMatchObject([
    { name: '', nearName: 'Οδός Εγνατία' },
    { name: 'Ermou', openBySeverity: [0, 0, 1, 0, 0] },
    { name: 'Οδός Εγνατία', openBySeverity: [0, 0, 2, 2, 0], lengthM: expect.closeTo(400) },
  ]);
});

test("a defect that 1.0.0 filed from an asset's inspection gains that asset", async () => {
  const install = await releasedInstall(`
    update inspections set result = 'fail', created_at = 0,
      (lat, lng) = (select lat, lng from defects where reported_by is not null order by id limit 1)
    where asset_id is not null`);
  const engineer = await signIn(await serveReleased(install), 'engineer');
  const linked = (await engineer.call('listDefects')).items.filter(({ assetId }) => assetId);
  expect(linked).toMatchObject([{ source: 'manual' }]);
  expect(await engineer.call('getAsset', { id: linked[0]!.assetId! })).toMatchObject({
    properties: {},
    retiredAt: null,
    defects: [{ id: linked[0]!.id }],
  });
});

test('an import that was killed under 1.0.0 is taken back after the upgrade', async () => {
  const { services } = await serveReleased(
    await releasedInstall(`
      insert into imports select id, id, 'assets', 'elsewhere', 1, 0, 1 from organizations limit 1;
      insert into import_batches select id, 0, '["half-done"]' from imports;
      insert into assets select '${randomUUID()}', org_id, 'half-done', 'sign', '', '{"type":"Point","coordinates":[1,1]}',
        1, 1, null, null, null, 1 from imports`),
  );
  await undoAbandonedImports(services);
  const assets = await services.database.read.selectFrom('assets').select('externalId').execute();
  expect(assets).not.toEqual([]);
  expect(assets).not.toContainEqual({ externalId: 'half-done' });
});
