import {
  buildTrail,
  nearestVehicles,
  offsetByMetres,
  toTimestamp,
  toVehiclePosition,
  vehicleAsSeenBy,
  worstDevicesFirst,
  type Device,
  type RawPing,
  type Vehicle,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';

export const DEPOT = { lat: 40.63, lng: 22.95 };

const createFleet = () => ({
  vehicles: [] as Vehicle[],
  devices: [] as Device[],
  pings: [] as (RawPing & { vehicleId: string })[],
});

export const fleetOf = (backend: FakeBackend) => backend.table(createFleet);

export function addFakeVehicle(
  backend: FakeBackend,
  name: string,
  details: Partial<Vehicle> = {},
): Vehicle {
  const vehicle = {
    id: backend.newId(),
    orgId: backend.organization.id,
    name,
    plate: '',
    deviceId: null,
    teamId: null,
    teamName: null,
    lastPing: null,
    ...details,
  };
  const { vehicles, devices } = fleetOf(backend);
  vehicles.push(vehicle);
  Object.assign(devices.find(({ id }) => id === vehicle.deviceId) ?? {}, {
    vehicleId: vehicle.id,
    vehicleName: name,
  });
  return vehicle;
}

export function addFakeDevice(
  backend: FakeBackend,
  name: string,
  details: Partial<Device> = {},
): Device {
  const device: Device = {
    id: backend.newId(),
    orgId: backend.organization.id,
    name,
    health: 'ok',
    lastHeartbeatAt: null,
    batteryPct: null,
    storagePct: null,
    streamUrl: null,
    vehicleId: null,
    vehicleName: null,
    ...details,
  };
  fleetOf(backend).devices.push(device);
  return device;
}

/** The vehicle's newest position, so many metres east of the depot. */
export function sendPing(
  backend: FakeBackend,
  vehicle: Vehicle,
  { eastM = 0, ageMs = 0, speedKmh = 36 } = {},
) {
  const ping = {
    ...offsetByMetres(DEPOT, eastM, 0),
    speedKmh,
    heading: 90,
    recordedAt: backend.now() - ageMs,
  };
  fleetOf(backend).pings.push({ ...ping, vehicleId: vehicle.id });
  vehicle.lastPing = toVehiclePosition(ping);
  backend.emit({ type: 'position', id: vehicle.id, record: vehicle.lastPing });
}

export function sendHeartbeat(backend: FakeBackend, device: Device, vitals: Partial<Device>) {
  Object.assign(device, { lastHeartbeatAt: toTimestamp(backend.now()), ...vitals });
  backend.emit({ type: 'device', id: device.id, record: device });
}

export const fleetHandlers: FakeHandlers = {
  listVehicles: (backend, { role }) => ({
    items: fleetOf(backend).vehicles.map((vehicle) => vehicleAsSeenBy(role, vehicle)),
    nextCursor: null,
  }),
  listNearestVehicles: (backend, _user, place) =>
    pageFrom(nearestVehicles(fleetOf(backend).vehicles, place, backend.now())),
  getTrail(backend, _user, { id }) {
    const { vehicles, pings } = fleetOf(backend);
    found(vehicles.find((vehicle) => vehicle.id === id));
    return buildTrail(pings.filter(({ vehicleId }) => vehicleId === id));
  },
  listDevices: (backend) => pageFrom(worstDevicesFirst(fleetOf(backend).devices, backend.now())),
};
