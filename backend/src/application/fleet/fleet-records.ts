import {
  fleetCountsOf,
  fleetTodayOf,
  may,
  toTimestamp,
  toVehiclePosition,
  type Device,
  type FleetCounts,
  type FleetToday,
  type Vehicle,
  type VehiclePosition,
} from '@road-inspect/domain';
import type { Caller } from '../accounts/callers';
import type { Services } from '../services';

const POSITION_COLUMNS = ['lat', 'lng', 'speedKmh', 'heading', 'recordedAt'] as const;

/** "Van 2" comes before "Van 10", and alike on both engines. */
const nameOrder = new Intl.Collator('en', { numeric: true });

function byName(one: { name: string }, other: { name: string }): number {
  return nameOrder.compare(one.name, other.name);
}

/** The whole fleet, by name. */
export async function loadVehicles({ database }: Services, orgId: string): Promise<Vehicle[]> {
  const rows = await database.read
    .selectFrom('vehicles')
    .leftJoin('positions', 'positions.vehicleId', 'vehicles.id')
    .leftJoin('teams', 'teams.id', 'vehicles.teamId')
    .select(['vehicles.id', 'vehicles.name', 'plate', 'deviceId', ...POSITION_COLUMNS])
    .select(['teamId', 'teams.name as teamName'])
    .where('vehicles.orgId', '=', orgId)
    .orderBy('vehicles.name')
    .execute();
  return rows
    .map(({ lat, lng, speedKmh, heading, recordedAt, ...vehicle }) => {
      const hasPinged =
        lat !== null &&
        lng !== null &&
        speedKmh !== null &&
        heading !== null &&
        recordedAt !== null;
      const lastPing = hasPinged
        ? toVehiclePosition({ lat, lng, speedKmh, heading, recordedAt })
        : null;
      return { ...vehicle, orgId, lastPing };
    })
    .sort(byName);
}

/** For live events, whose ids were scoped to the organization when they were announced. */
export async function loadPositions(
  { database }: Services,
  _orgId: string,
  vehicleIds: string[],
): Promise<(VehiclePosition & { id: string })[]> {
  const rows = await database.read
    .selectFrom('positions')
    .select(['vehicleId', ...POSITION_COLUMNS])
    .where('vehicleId', 'in', vehicleIds)
    .execute();
  return rows.map((row) => ({ id: row.vehicleId, ...toVehiclePosition(row) }));
}

/** The devices with these ids, or else all, by name. They hold stream addresses: operations only. */
export async function loadDevices(
  { database }: Services,
  orgId: string,
  ids?: string[],
): Promise<Device[]> {
  const query = database.read
    .selectFrom('devices')
    .leftJoin('vehicles', 'vehicles.deviceId', 'devices.id')
    .selectAll('devices')
    .select(['vehicles.id as vehicleId', 'vehicles.name as vehicleName'])
    .where('devices.orgId', '=', orgId)
    .orderBy('devices.name');
  const rows = await (ids ? query.where('devices.id', 'in', ids) : query).execute();
  return rows
    .map((row) => ({ ...row, lastHeartbeatAt: toTimestamp(row.lastHeartbeatAt) }))
    .sort(byName);
}

function loadFleet(services: Services, orgId: string): Promise<[Vehicle[], Device[]]> {
  return Promise.all([loadVehicles(services, orgId), loadDevices(services, orgId)]);
}

export async function countFleet(services: Services, orgId: string): Promise<FleetCounts> {
  return fleetCountsOf(...(await loadFleet(services, orgId)), services.now());
}

export async function loadFleetToday(
  services: Services,
  { orgId, user }: Caller,
): Promise<FleetToday | null> {
  if (!may(user.role, 'monitor_fleet')) return null;
  return fleetTodayOf(...(await loadFleet(services, orgId)), services.now());
}
