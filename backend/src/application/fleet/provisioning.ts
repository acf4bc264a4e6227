import { randomUUID } from 'node:crypto';
import {
  foldForSearch,
  parseOrRefuse,
  problem,
  titleSchema,
  typedText,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Queries } from '../../adapters/database/database';
import type { DeviceRow, VehicleRow } from '../../adapters/database/tables/fleet';
import type { Services } from '../services';
import { findTeam } from '../work-orders/team';

const vehicleDetailsSchema = z.object({
  name: titleSchema,
  plate: typedText(20).default(''),
  deviceId: z.string().nullable().default(null),
  teamId: z.string().nullable().default(null),
});
export type VehicleDetails = z.input<typeof vehicleDetailsSchema>;

const deviceDetailsSchema = z.object({
  name: titleSchema,
  streamUrl: typedText(2000)
    .regex(/^(https?:\/\/|\/)[^\s/]\S*$/, 'Give the http or https address of an HLS playlist')
    .nullable()
    .default(null),
});
export type DeviceDetails = z.input<typeof deviceDetailsSchema>;

export function plateKeyOf(plate: string): string | null {
  return foldForSearch(plate).replace(/[^\p{L}\p{N}]/gu, '') || null;
}

/** Writers of one organization's vehicles, positions and devices take this lock. */
export function fleetLockOf(orgId: string): string {
  return `fleet ${orgId}`;
}

/** Phones hold the fleet as a whole, so they fetch it again after a change to who is in it. */
function changeFleet<Result>(
  { database }: Services,
  orgId: string,
  work: (db: Queries) => Promise<Result>,
): Promise<Result> {
  return database.write(async ({ db, lock, announce }) => {
    await lock(fleetLockOf(orgId));
    announce({ kind: 'bulk', orgId });
    return work(db);
  });
}

export function findVehicle(db: Queries, orgId: string, id: string): Promise<VehicleRow> {
  return db
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => problem('not_found', 'No such vehicle'));
}

function findDevice(db: Queries, orgId: string, id: string): Promise<DeviceRow> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => problem('not_found', 'No such device'));
}

/** A change leaves alone what it gives as undefined. */
function withChanges(current: object, changes: object): object {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...current, ...Object.fromEntries(given) };
}

async function saveVehicle(db: Queries, orgId: string, id: string, given: object): Promise<string> {
  const details = parseOrRefuse(vehicleDetailsSchema, given);
  const row = { ...details, plateKey: plateKeyOf(details.plate) };
  if (row.deviceId !== null) await findDevice(db, orgId, row.deviceId);
  if (row.teamId !== null) await findTeam(db, orgId, row.teamId);
  for (const [column, what] of [
    ['name', 'name'],
    ['plateKey', 'plate'],
    ['deviceId', 'device'],
  ] as const) {
    const holder = await db
      .selectFrom('vehicles')
      .select('name')
      .where('orgId', '=', orgId)
      .where(column, '=', row[column])
      .where('id', '!=', id)
      .executeTakeFirst();
    if (holder)
      throw problem('id_conflict', `The vehicle "${holder.name}" already has this ${what}`);
  }
  await db
    .insertInto('vehicles')
    .values({ id, orgId, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return id;
}

async function saveDevice(db: Queries, orgId: string, id: string, given: object): Promise<string> {
  const row = parseOrRefuse(deviceDetailsSchema, given);
  const holder = await db
    .selectFrom('devices')
    .select('id')
    .where('orgId', '=', orgId)
    .where('name', '=', row.name)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (holder) throw problem('id_conflict', `A device named "${row.name}" already exists`);
  await db
    .insertInto('devices')
    .values({ id, orgId, health: 'ok', ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return id;
}

export function addVehicle(
  services: Services,
  orgId: string,
  details: VehicleDetails,
): Promise<string> {
  return changeFleet(services, orgId, (db) => saveVehicle(db, orgId, randomUUID(), details));
}

export function addDevice(
  services: Services,
  orgId: string,
  details: DeviceDetails,
): Promise<string> {
  return changeFleet(services, orgId, (db) => saveDevice(db, orgId, randomUUID(), details));
}

export function updateVehicle(
  services: Services,
  orgId: string,
  id: string,
  changes: Partial<VehicleDetails>,
): Promise<string> {
  return changeFleet(services, orgId, async (db) =>
    saveVehicle(db, orgId, id, withChanges(await findVehicle(db, orgId, id), changes)),
  );
}

export function updateDevice(
  services: Services,
  orgId: string,
  id: string,
  changes: Partial<DeviceDetails>,
): Promise<string> {
  return changeFleet(services, orgId, async (db) =>
    saveDevice(db, orgId, id, withChanges(await findDevice(db, orgId, id), changes)),
  );
}

/** Its pings go with it. */
export function removeVehicle(services: Services, orgId: string, id: string): Promise<void> {
  return changeFleet(services, orgId, async (db) => {
    await findVehicle(db, orgId, id);
    await db.deleteFrom('pings').where('vehicleId', '=', id).execute();
    await db.deleteFrom('positions').where('vehicleId', '=', id).execute();
    await db.deleteFrom('vehicles').where('id', '=', id).execute();
  });
}

export function removeDevice(services: Services, orgId: string, id: string): Promise<void> {
  return changeFleet(services, orgId, async (db) => {
    await findDevice(db, orgId, id);
    await db.updateTable('vehicles').set({ deviceId: null }).where('deviceId', '=', id).execute();
    await db.deleteFrom('devices').where('id', '=', id).execute();
  });
}
