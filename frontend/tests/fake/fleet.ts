import {
  buildTrail,
  nearestVehicles,
  offsetByMetres,
  pingRowSchema,
  heartbeatRowSchema,
  problem,
  toTimestamp,
  toVehiclePosition,
  Tracker,
  TRAIL_SPAN_MS,
  worstDevicesFirst,
  type Device,
  type fleetEndpoints,
  type IngestResult,
  type PingRow,
  type RawPing,
  type Vehicle,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';

export const DEPOT = { lat: 40.63, lng: 22.95 };

const createFleet = () => ({
  vehicles: [] as Vehicle[],
  devices: [] as Device[],
  tracks: new Map<string, { vehicle: Vehicle; tracker: Tracker; pings: Map<number, RawPing> }>(),
});

export function fleetOf(backend: FakeBackend) {
  return backend.table(createFleet);
}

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
    lastPing: null,
    ...details,
  };
  const { vehicles, devices, tracks } = fleetOf(backend);
  vehicles.push(vehicle);
  tracks.set(vehicle.id, { vehicle, tracker: new Tracker(), pings: new Map() });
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
  const unknown = {
    lastHeartbeatAt: null,
    batteryPct: null,
    storagePct: null,
    streamUrl: null,
    vehicleId: null,
    vehicleName: null,
  };
  const device: Device = {
    id: backend.newId(),
    orgId: backend.organization.id,
    name,
    health: 'ok',
    ...unknown,
    ...details,
  };
  fleetOf(backend).devices.push(device);
  return device;
}

/** A ping from so many metres east of the depot, as the vehicle's tracker would send it. */
export function sendPing(
  backend: FakeBackend,
  { id }: Vehicle,
  { eastM = 0, ageMs = 0, speedKmh = 36 } = {},
) {
  const ping: PingRow = {
    vehicleId: id,
    ...offsetByMetres(DEPOT, eastM, 0),
    speedKmh,
    heading: 90,
    recordedAt: toTimestamp(backend.now() - ageMs),
  };
  backend.callAs(backend.users.operations, 'ingestPings', { items: [ping] });
}

function ingestPing(backend: FakeBackend, item: unknown): IngestResult {
  const { vehicleId, speedKmh = null, heading = null, ...row } = pingRowSchema.parse(item);
  const track = fleetOf(backend).tracks.get(vehicleId);
  const ping = { ...row, speedKmh, heading, recordedAt: Date.parse(row.recordedAt) };
  if (!track) return { outcome: 'refused', reason: 'vehicleId: no such vehicle' };
  if (track.pings.has(ping.recordedAt)) return { outcome: 'duplicate' };
  track.pings.set(ping.recordedAt, ping);
  const believed = track.tracker.follow(ping).at(-1);
  if (believed) {
    track.vehicle.lastPing = toVehiclePosition(believed);
    backend.emit({ type: 'position', id: vehicleId, record: track.vehicle.lastPing });
  }
  return { outcome: 'created' };
}

function ingestHeartbeat(backend: FakeBackend, item: unknown): IngestResult {
  const {
    deviceId,
    recordedAt = toTimestamp(backend.now()),
    health,
    batteryPct = null,
    storagePct = null,
  } = heartbeatRowSchema.parse(item);
  const device = fleetOf(backend).devices.find(({ id }) => id === deviceId);
  if (!device) return { outcome: 'refused', reason: 'deviceId: no such device' };
  Object.assign(device, { lastHeartbeatAt: recordedAt, health, batteryPct, storagePct });
  backend.emit({ type: 'device', id: deviceId, record: device });
  return { outcome: 'updated' };
}

export const fleetHandlers: FakeHandlers<typeof fleetEndpoints> = {
  listVehicles: (backend) => ({ items: fleetOf(backend).vehicles, nextCursor: null }),
  listNearestVehicles: (backend, _user, place) => ({
    items: nearestVehicles(fleetOf(backend).vehicles, place, backend.now()),
    nextCursor: null,
  }),
  getTrail(backend, _user, { id }) {
    const track = fleetOf(backend).tracks.get(id);
    if (!track) throw problem('not_found');
    const recent = [...track.pings.values()].filter(
      ({ recordedAt }) => recordedAt > backend.now() - TRAIL_SPAN_MS,
    );
    return buildTrail(recent.sort((one, other) => one.recordedAt - other.recordedAt));
  },
  listDevices: (backend) => ({
    items: worstDevicesFirst(fleetOf(backend).devices, backend.now()),
    nextCursor: null,
  }),
  ingestPings: (backend, _user, { items }) => ({
    results: items.map((item) => ingestPing(backend, item)),
  }),
  ingestHeartbeats: (backend, _user, { items }) => ({
    results: items.map((item) => ingestHeartbeat(backend, item)),
  }),
};
