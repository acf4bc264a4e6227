import type { Engine, Queries } from './database';
import { createFirstSchema } from './migrations/1-first-schema/index';
import { addVehicleKeys } from './migrations/10-vehicle-keys';
import { addDefectForeignKeys } from './migrations/2-defect-foreign-keys';
import { addOrganizationIntervals } from './migrations/3-organization-intervals';
import { addStreets } from './migrations/4-streets';
import { addDefectUpdates } from './migrations/5-defect-updates';
import { addOrderTeams } from './migrations/6-order-teams';
import { addJobsAndAssets } from './migrations/7-jobs-and-assets';
import { addCoverage } from './migrations/8-coverage';
import { addImportHistory } from './migrations/9-import-history';

/** Append only. A released migration never changes, so it imports nothing that may. */
const MIGRATIONS: ((db: Queries, engine: Engine) => Promise<void>)[] = [
  createFirstSchema,
  addDefectForeignKeys,
  addOrganizationIntervals,
  addStreets,
  addDefectUpdates,
  addOrderTeams,
  addJobsAndAssets,
  addCoverage,
  addImportHistory,
  addVehicleKeys,
];

/** Runs in one exclusive transaction, so two processes that start together migrate once. True if any ran. */
export async function migrateToLatest(db: Queries, engine: Engine): Promise<boolean> {
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('version', 'integer', (column) => column.primaryKey())
    .execute();
  const applied = (await db.selectFrom('migrations').select('version').execute()).length;
  if (applied > MIGRATIONS.length) {
    throw new Error(
      `The database has format ${applied}, but this release knows only up to ${MIGRATIONS.length}. Upgrade road-inspect.`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await migration(db, engine);
    await db
      .insertInto('migrations')
      .values({ version: index + 1 })
      .execute();
  }
  return applied < MIGRATIONS.length;
}
