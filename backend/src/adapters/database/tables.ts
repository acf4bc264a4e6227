import type { AccountTables } from './schema/accounts';
import type { DefectTables } from './schema/defects';
import type { InspectionTables } from './schema/inspections';
import type { InstallationTables } from './schema/installation';
import type { NetworkTables } from './schema/network';

// prettier-ignore
export type Tables =
  & InstallationTables
  & AccountTables
  & NetworkTables
  & InspectionTables
  & DefectTables;
