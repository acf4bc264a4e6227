import type { Endpoints } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import { dashboardHandlers } from './dashboard';
import { fleetHandlers } from './fleet';
import { defectHandlers } from './defects';
import type { FakeHandlers } from './handler';
import { inspectionHandlers } from './inspections';
import { mapHandlers } from './map';
import { networkHandlers } from './network';
import { reportHandlers } from './reports';
import { scanHandlers } from './scans';
import { todayHandlers } from './today';
import { planningHandlers } from './planning';
import { workOrderHandlers } from './work-orders';

export const FAKE_HANDLERS: FakeHandlers<Endpoints> = {
  ...accountHandlers,
  ...defectHandlers,
  ...networkHandlers,
  ...mapHandlers,
  ...inspectionHandlers,
  ...fleetHandlers,
  ...dashboardHandlers,
  ...reportHandlers,
  ...scanHandlers,
  ...todayHandlers,
  ...workOrderHandlers,
  ...planningHandlers,
};
