import { expect, test } from 'vitest';
import {
  fleetTodayOf,
  heartbeatBadgeOf,
  HOUR_MS,
  isDeviceHealthy,
  MINUTE_MS,
  nearestVehicles,
  offsetByMetres,
  toTimestamp,
  vehicleStatusOf,
  worstDevicesFirst,
  type Device,
  type DeviceHealth,
  type Vehicle,
} from '../src';

const NOW = Date.parse('2027-03-01T10:00:00Z');
const PLACE = { lat: 40.63, lng: 22.95 };

function vehicle(name: string, ageMs: number | null, speedKmh = 0, eastM = 0): Vehicle {
  const lastPing =
    ageMs === null
      ? null
      : {
          ...offsetByMetres(PLACE, eastM, 0),
          speedKmh,
          heading: 0,
          recordedAt: toTimestamp(NOW - ageMs),
        };
  return { id: name, orgId: '', name, plate: '', deviceId: null, lastPing };
}

function device(name: string, ageMs: number | null, health: DeviceHealth = 'ok'): Device {
  const lastHeartbeatAt = ageMs === null ? null : toTimestamp(NOW - ageMs);
  const unknown = {
    batteryPct: null,
    storagePct: null,
    streamUrl: null,
    vehicleId: null,
    vehicleName: null,
  };
  return { id: name, orgId: '', name, health, lastHeartbeatAt, ...unknown };
}

const namesOf = (records: { name: string }[]) => records.map(({ name }) => name);

test.each([
  [0, 3.1, 'moving'],
  [0, 3, 'idle'],
  [2 * MINUTE_MS - 1, 50, 'moving'],
  [2 * MINUTE_MS, 50, 'offline'],
  [2 * MINUTE_MS, 0, 'offline'],
  [null, 0, 'offline'],
])('a vehicle heard %s ms ago at %s km/h is %s', (ageMs, speedKmh, status) => {
  expect(vehicleStatusOf(vehicle('', ageMs, speedKmh).lastPing, NOW)).toBe(status);
});

test.each([
  [5 * MINUTE_MS - 1, 'ok', 'green', true],
  [5 * MINUTE_MS, 'ok', 'amber', false],
  [30 * MINUTE_MS, 'ok', 'amber', false],
  [30 * MINUTE_MS + 1, 'ok', 'red', false],
  [0, 'warn', 'green', false],
  [0, 'fault', 'red', false],
  [null, 'ok', 'red', false],
] as const)('a device heard %s ms ago with health %s is %s', (ageMs, health, badge, isHealthy) => {
  expect(heartbeatBadgeOf(device('', ageMs, health), NOW)).toBe(badge);
  expect(isDeviceHealthy(device('', ageMs, health), NOW)).toBe(isHealthy);
});

test('devices sort worst first', () => {
  const devices = [
    device('well', 0),
    device('warning', 0, 'warn'),
    device('late', 10 * MINUTE_MS),
    device('silent', HOUR_MS),
    device('faulty', 0, 'fault'),
  ];
  expect(namesOf(worstDevicesFirst(devices, NOW))).toEqual([
    'faulty',
    'silent',
    'late',
    'warning',
    'well',
  ]);
});

test('the nearest vehicles are those that still report, then the offline, and never the unplaced', () => {
  const fleet = [
    vehicle('lost', HOUR_MS, 0, 10),
    vehicle('far', 0, 0, 900),
    vehicle('near', 0, 0, 200),
    vehicle('new', null),
  ];
  expect(
    nearestVehicles(fleet, PLACE, NOW).map(({ name, distanceM }) => [name, distanceM]),
  ).toEqual([
    ['near', 200],
    ['far', 900],
    ['lost', 10],
  ]);
});

test('Today names the vehicles that fell silent lately, the latest first', () => {
  const fleet = [
    vehicle('an hour', HOUR_MS),
    vehicle('just now', 3 * MINUTE_MS),
    vehicle('since yesterday', 16 * HOUR_MS),
    vehicle('never', null),
    vehicle('fine', 0, 40),
  ];
  const today = fleetTodayOf(fleet, [device('well', 0), device('faulty', 0, 'fault')], NOW);
  expect(namesOf(today.silentVehicles)).toEqual(['just now', 'an hour']);
  expect(today).toMatchObject({
    faultyDevices: [{ name: 'faulty' }],
    vehicles: { moving: 1, idle: 0, offline: 4 },
    devices: { healthy: 1, total: 2 },
  });
});
