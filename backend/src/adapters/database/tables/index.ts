import type { AccountTables } from './accounts';
import type { AssetTables } from './assets';
import type { CountTables } from './counts';
import type { CoverageTables } from './coverage';
import type { DefectTables } from './defects';
import type { FleetTables } from './fleet';
import type { ImportTables } from './imports';
import type { InspectionTables } from './inspections';
import type { NetworkTables } from './network';
import type { ReportTables } from './reports';
import type { StreetTables } from './streets';
import type { WorkOrderTables } from './work-orders';

// prettier-ignore
export type Tables =
  & AccountTables
  & AssetTables
  & ReportTables
  & FleetTables
  & ImportTables
  & WorkOrderTables
  & CountTables
  & CoverageTables
  & NetworkTables
  & StreetTables
  & InspectionTables
  & DefectTables;
