import type { AccountTables } from './schema/accounts';
import type { DefectTables } from './schema/defects';
import type { FleetTables } from './schema/fleet';
import type { ImportTables } from './schema/imports';
import type { InspectionTables } from './schema/inspections';
import type { InstallationTables } from './schema/installation';
import type { NetworkTables } from './schema/network';
import type { RollupTables } from './schema/rollups';
import type { ScanTables } from './schema/scans';
import type { WorkOrderTables } from './schema/work-orders';
import type { BacklogTables } from './schema/backlog';
import type { ReportTables } from './schema/reports';

// prettier-ignore
export type Tables =
  & InstallationTables
  & AccountTables
  & ReportTables
  & FleetTables
  & ImportTables
  & WorkOrderTables
  & BacklogTables
  & ScanTables
  & NetworkTables
  & RollupTables
  & InspectionTables
  & DefectTables;
