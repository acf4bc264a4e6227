import type { BelievedPing, DeviceHealth, RawPing } from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required } from './columns';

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
}

export interface PositionRow extends BelievedPing {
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

export async function createFleetTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('devices')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .addColumn('lastHeartbeatAt', 'bigint')
    .addColumn('health', 'text', required)
    .addColumn('batteryPct', 'integer')
    .addColumn('storagePct', 'integer')
    .addColumn('streamUrl', 'text')
    .addUniqueConstraint('deviceNames', ['orgId', 'name'])
    .execute();
  await schema
    .createTable('vehicles')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .addColumn('plate', 'text', required)
    .addColumn('plateKey', 'text')
    .addColumn('deviceId', id, (column) => column.unique().references('devices.id'))
    .addUniqueConstraint('vehicleNames', ['orgId', 'name'])
    .addUniqueConstraint('vehiclePlates', ['orgId', 'plateKey'])
    .execute();
  await schema
    .createTable('positions')
    .addColumn('vehicleId', id, (column) => belongsTo('vehicles')(column).primaryKey())
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('speedKmh', 'double precision', required)
    .addColumn('heading', 'integer', required)
    .addColumn('recordedAt', 'bigint', required)
    .addColumn('doubted', 'text', required)
    .execute();
  // One b-tree and no foreign key, since this table takes more rows than all the others together.
  await schema
    .createTable('pings')
    .addColumn('vehicleId', id, required)
    .addColumn('recordedAt', 'bigint', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('speedKmh', 'double precision')
    .addColumn('heading', 'integer')
    .addPrimaryKeyConstraint('pingsByVehicle', ['vehicleId', 'recordedAt'])
    .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
    .execute();
}
