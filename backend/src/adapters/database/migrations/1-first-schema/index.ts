import type { Engine, Queries } from '../../database';
import { createAccountTables } from './accounts';
import { createDefectTables } from './defects';
import { createFleetTables } from './fleet';
import { createImportTables } from './imports';
import { createInspectionTables } from './inspections';
import { createInstallationTables } from './installation';
import { createNetworkTables } from './network';
import { createRollupTables } from './rollups';
import { createScanTables } from './scans';
import { createWorkOrderTables } from './work-orders';
import { createBacklogTables } from './backlog';
import { createReportTables } from './reports';

export async function createFirstSchema(db: Queries, engine: Engine): Promise<void> {
  await createInstallationTables(db, engine);
  await createAccountTables(db, engine);
  await createFleetTables(db, engine);
  await createImportTables(db, engine);
  await createNetworkTables(db, engine);
  await createInspectionTables(db, engine);
  await createDefectTables(db, engine);
  await createRollupTables(db, engine);
  await createWorkOrderTables(db, engine);
  await createBacklogTables(db, engine);
  await createScanTables(db, engine);
  await createReportTables(db, engine);
}
