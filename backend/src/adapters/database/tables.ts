import type { AccountTables } from './schema/accounts';
import type { DefectTables } from './schema/defects';
import type { FleetTables } from './schema/fleet';
import type { InspectionTables } from './schema/inspections';
import type { InstallationTables } from './schema/installation';
import type { NetworkTables } from './schema/network';
import type { ScanTables } from './schema/scans';

// prettier-ignore
export type Tables =
  & InstallationTables
  & AccountTables
  & FleetTables
  & ScanTables
  & NetworkTables
  & InspectionTables
  & DefectTables;
