import { sql } from 'kysely';
import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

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
