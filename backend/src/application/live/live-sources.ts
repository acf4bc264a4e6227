import type { LiveKind } from '@road-inspect/domain';
import { loadDefects } from '../defects/defect-records';
import { loadInspections } from '../inspections/inspection-records';
import { loadDevices, loadPositions } from '../fleet/fleet-records';
import { loadAssets } from '../assets/asset-records';
import { loadWorkOrders } from '../work-orders/order-records';
import type { LiveSource } from './live-source';

const FLEET_BATCH_MS = 250;

export const LIVE_SOURCES: { [Kind in LiveKind]: LiveSource<Kind> } = {
  asset: { load: loadAssets },
  defect: { load: loadDefects },
  inspection: { load: loadInspections },
  device: { load: loadDevices, access: 'monitor_fleet', batchMs: FLEET_BATCH_MS },
  position: {
    load: loadPositions,
    compact: ({ id: _id, ...position }) => position,
    batchMs: FLEET_BATCH_MS,
  },
  work_order: { load: loadWorkOrders },
};
