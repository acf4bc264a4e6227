import type { Endpoints } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import { dashboardHandlers } from './dashboard';
import { fleetHandlers } from './fleet';
import { defectHandlers } from './defects';
import type { Handlers } from './handler';
import { inspectionHandlers } from './inspections';
import { scanHandlers } from './scans';
import { mapHandlers } from './map';
import { networkHandlers } from './network';
import { reportHandlers } from './reports';
import { streetHandlers } from './streets';
import { todayHandlers } from './today';
import { workOrderHandlers } from './work-orders';

export const HANDLERS: Handlers<Endpoints> = {
  ...accountHandlers,
  ...inspectionHandlers,
  ...networkHandlers,
  ...streetHandlers,
  ...mapHandlers,
  ...fleetHandlers,
  ...scanHandlers,
  ...defectHandlers,
  ...reportHandlers,
  ...dashboardHandlers,
  ...todayHandlers,
  ...workOrderHandlers,
};
