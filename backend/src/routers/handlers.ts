import type { Endpoints } from '@road-inspect/domain';
import { accountHandlers } from './accounts';
import { assetHandlers } from './assets';
import { coverageHandlers } from './coverage';
import { dashboardHandlers } from './dashboard';
import { defectHandlers } from './defects';
import { fleetHandlers } from './fleet';
import type { Handlers } from './handler';
import { inspectionHandlers } from './inspections';
import { jobHandlers } from './jobs';
import { mapHandlers } from './map';
import { networkHandlers } from './network';
import { reportHandlers } from './reports';
import { scanHandlers } from './scans';
import { streetHandlers } from './streets';
import { todayHandlers } from './today';
import { workOrderHandlers } from './work-orders';

export const HANDLERS: Handlers<Endpoints> = {
  ...accountHandlers,
  ...inspectionHandlers,
  ...networkHandlers,
  ...assetHandlers,
  ...streetHandlers,
  ...mapHandlers,
  ...fleetHandlers,
  ...scanHandlers,
  ...defectHandlers,
  ...reportHandlers,
  ...coverageHandlers,
  ...dashboardHandlers,
  ...todayHandlers,
  ...workOrderHandlers,
  ...jobHandlers,
};
