import dayjs from 'dayjs';
import type {
  Device,
  FleetCounts,
  FleetToday,
  NearVehicle,
  Vehicle,
  VehiclePosition,
  VehicleStatus,
} from '../contract/fleet';
import { distanceM, type LatLng } from '../geo/distance';
import { HOUR_MS, MINUTE_MS } from '../time';
import { may, type Role } from './permissions';

const VEHICLE_OFFLINE_MS = 2 * MINUTE_MS;
export const IDLE_SPEED_KMH = 3;
const HEARTBEAT_LATE_MS = 5 * MINUTE_MS;
const DEVICE_OFFLINE_MS = 30 * MINUTE_MS;
const NEWLY_SILENT_MS = 2 * HOUR_MS;
const NEAREST_VEHICLES = 3;
const TODAY_ROWS = 3;

const BADGES_WORST_FIRST = ['red', 'amber', 'green'] as const;
export type HeartbeatBadge = (typeof BADGES_WORST_FIRST)[number];
const HEALTHS_WORST_FIRST = ['fault', 'warn', 'ok'] as const;

type Vitals = Pick<Device, 'lastHeartbeatAt' | 'health'>;

function ageOf(timestamp: string | null | undefined, now: number): number {
  return timestamp ? dayjs(now).diff(timestamp) : Infinity;
}

export function vehicleStatusOf(lastPing: VehiclePosition | null, now: number): VehicleStatus {
  if (!lastPing || ageOf(lastPing.recordedAt, now) >= VEHICLE_OFFLINE_MS) return 'offline';
  return lastPing.speedKmh > IDLE_SPEED_KMH ? 'moving' : 'idle';
}

export function countByStatus(vehicles: Iterable<Vehicle>, now: number): FleetCounts['vehicles'] {
  const counts = { moving: 0, idle: 0, offline: 0 };
  for (const { lastPing } of vehicles) counts[vehicleStatusOf(lastPing, now)]++;
  return counts;
}

export function isDeviceOffline({ lastHeartbeatAt }: Vitals, now: number): boolean {
  return ageOf(lastHeartbeatAt, now) > DEVICE_OFFLINE_MS;
}

export function heartbeatBadgeOf(device: Vitals, now: number): HeartbeatBadge {
  if (device.health === 'fault' || isDeviceOffline(device, now)) return 'red';
  return ageOf(device.lastHeartbeatAt, now) >= HEARTBEAT_LATE_MS ? 'amber' : 'green';
}

export function isDeviceHealthy(device: Vitals, now: number): boolean {
  return device.health === 'ok' && heartbeatBadgeOf(device, now) === 'green';
}

/** By badge, then by health. Devices that tie keep their order. */
export function worstDevicesFirst(devices: readonly Device[], now: number): Device[] {
  const rankOf = (device: Device): number =>
    BADGES_WORST_FIRST.indexOf(heartbeatBadgeOf(device, now)) * HEALTHS_WORST_FIRST.length +
    HEALTHS_WORST_FIRST.indexOf(device.health);
  return devices
    .map((device) => ({ device, rank: rankOf(device) }))
    .sort((one, other) => one.rank - other.rank)
    .map(({ device }) => device);
}

/** An offline vehicle may be anywhere by now, so it comes after every one that still reports. */
export function nearestVehicles(
  vehicles: readonly Vehicle[],
  place: LatLng,
  now: number,
): NearVehicle[] {
  return vehicles
    .flatMap((vehicle) => {
      if (!vehicle.lastPing) return [];
      const offline = Number(vehicleStatusOf(vehicle.lastPing, now) === 'offline');
      return { vehicle, offline, metres: distanceM(place, vehicle.lastPing) };
    })
    .sort((one, other) => one.offline - other.offline || one.metres - other.metres)
    .slice(0, NEAREST_VEHICLES)
    .map(({ vehicle, metres }) => ({ ...vehicle, distanceM: Math.round(metres) }));
}

export function fleetCountsOf(
  vehicles: readonly Vehicle[],
  devices: readonly Device[],
  now: number,
): FleetCounts {
  const healthy = devices.filter((device) => isDeviceHealthy(device, now)).length;
  return { vehicles: countByStatus(vehicles, now), devices: { healthy, total: devices.length } };
}

/** What operations should look into: vehicles that fell silent lately, and devices with a red badge. */
export function fleetTodayOf(
  vehicles: readonly Vehicle[],
  devices: readonly Device[],
  now: number,
): FleetToday {
  const silent = vehicles
    .map((vehicle) => ({ vehicle, age: ageOf(vehicle.lastPing?.recordedAt, now) }))
    .filter(({ age }) => age >= VEHICLE_OFFLINE_MS && age < NEWLY_SILENT_MS)
    .sort((one, other) => one.age - other.age);
  const faulty = devices.filter((device) => heartbeatBadgeOf(device, now) === 'red');
  return {
    ...fleetCountsOf(vehicles, devices, now),
    silentVehicles: silent.slice(0, TODAY_ROWS).map(({ vehicle }) => vehicle),
    silentCount: silent.length,
    faultyDevices: worstDevicesFirst(faulty, now).slice(0, TODAY_ROWS),
    faultyCount: faulty.length,
  };
}

/** A role without Vehicle Detail is never given a plate. */
export function vehicleAsSeenBy(role: Role, vehicle: Vehicle): Vehicle {
  return may(role, 'monitor_fleet') ? vehicle : { ...vehicle, plate: '' };
}
