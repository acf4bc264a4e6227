import { assetRecords } from '@/src/application/assets/asset-records';
import { defectRecords } from '@/src/application/defects/defect-records';
import { keepFleetLive } from '@/src/application/fleet/live-fleet';
import { inspectionRecords } from '@/src/application/inspections/inspection-records';
import { savedAreasOf } from '@/src/application/saved-areas/saved-areas';
import type { Session } from '@/src/application/session/session';
import { stopAll, type Stop } from '@/src/application/stop-all';
import { keepTodayLive } from '@/src/application/today/today';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { keepAssetsLive } from './asset-services';
import { keepSending, reopenInterruptedForm } from './field-work';
import { keepOrdersLive } from './order-services';

/** Made at once, so that they hear every event. They end with the session. */
const STORES = [defectRecords, orderRecords, inspectionRecords, assetRecords, savedAreasOf];

const SERVICES = [
  keepFleetLive,
  keepTodayLive,
  keepSending,
  keepOrdersLive,
  keepAssetsLive,
  reopenInterruptedForm,
];

/** Starts what runs for as long as someone is signed in, whichever screen is open. */
export function startSessionServices(session: Session): Stop {
  for (const open of STORES) open(session);
  return stopAll(...SERVICES.map((start) => start(session)));
}
