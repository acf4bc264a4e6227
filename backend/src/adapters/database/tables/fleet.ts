import type { AcceptedPing, DeviceHealth, RawPing } from '@road-inspect/domain';

export interface DeviceRow {
  id: string;
  orgId: string;
  name: string;
  lastHeartbeatAt: number | null;
  health: DeviceHealth;
  batteryPct: number | null;
  storagePct: number | null;
  streamUrl: string | null;
}

export interface VehicleRow {
  id: string;
  orgId: string;
  name: string;
  plate: string;
  /** The plate as a tracker may give it: no case, spaces or dashes. Null without a plate. */
  plateKey: string | null;
  deviceId: string | null;
  teamId: string | null;
}

export interface PositionRow extends AcceptedPing {
  vehicleId: string;
  /** JSON of the `RawPing[]` that jumped and wait for others to agree. */
  doubted: string;
}

export interface StoredPing extends RawPing {
  vehicleId: string;
}

export interface FleetTables {
  devices: DeviceRow;
  vehicles: VehicleRow;
  /** Each vehicle's live pin. It outlasts the pings that are pruned. */
  positions: PositionRow;
  pings: StoredPing;
}
