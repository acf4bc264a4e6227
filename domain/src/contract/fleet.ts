import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { byIdSchema, idSchema, latSchema, lngSchema, pageOf, timestampSchema } from './fields';
import { ingestBatchOf, ingestReplySchema } from './ingest';

export const VEHICLE_STATUSES = ['moving', 'idle', 'offline'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

const DEVICE_HEALTHS = ['ok', 'warn', 'fault'] as const;
export type DeviceHealth = (typeof DEVICE_HEALTHS)[number];

/** `recordedAt` only moves forward, so it also serves as the record's version. */
export const positionSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  speedKmh: z.number(),
  heading: z.int(),
  recordedAt: timestampSchema,
});
export type VehiclePosition = z.infer<typeof positionSchema>;

const vehicleSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  /** Empty for a role without Vehicle Detail. */
  plate: z.string(),
  deviceId: idSchema.nullable(),
  teamId: idSchema.nullable(),
  teamName: z.string().nullable(),
  lastPing: positionSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const nearVehicleSchema = vehicleSchema.extend({ distanceM: z.number() });
export type NearVehicle = z.infer<typeof nearVehicleSchema>;

const deviceSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  lastHeartbeatAt: timestampSchema.nullable(),
  health: z.enum(DEVICE_HEALTHS),
  batteryPct: z.int().nullable(),
  storagePct: z.int().nullable(),
  /** An HLS playlist, or null for a device with no camera. A path is relative to this server. */
  streamUrl: z.string().nullable(),
  vehicleId: idSchema.nullable(),
  vehicleName: z.string().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

const trailPointSchema = positionSchema.extend({
  /** Points of one leg are joined. Between two legs lies a gap, where the route is unknown. */
  leg: z.int(),
  /** Driven since the trail began. */
  distanceM: z.number(),
});
export type TrailPoint = z.infer<typeof trailPointSchema>;

const trailStopSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  from: timestampSchema,
  to: timestampSchema,
});
export type TrailStop = z.infer<typeof trailStopSchema>;

const trailSchema = pageOf(trailPointSchema).extend({
  stops: z.array(trailStopSchema),
  distanceM: z.number(),
  drivingMs: z.number(),
  topSpeedKmh: z.number(),
  /** How many pings the points stand for. */
  pingCount: z.int(),
});
export type Trail = z.infer<typeof trailSchema>;

export const fleetCountsSchema = z.object({
  vehicles: z.record(z.enum(VEHICLE_STATUSES), z.int()),
  devices: z.object({ healthy: z.int(), total: z.int() }),
});
export type FleetCounts = z.infer<typeof fleetCountsSchema>;

/** Each list holds its first few; the count beside it is of all. */
export const fleetTodaySchema = fleetCountsSchema.extend({
  silentVehicles: z.array(vehicleSchema),
  silentCount: z.int(),
  faultyDevices: z.array(deviceSchema),
  faultyCount: z.int(),
});
export type FleetToday = z.infer<typeof fleetTodaySchema>;

export const pingRowSchema = z.object({
  vehicleId: idSchema,
  lat: latSchema,
  lng: lngSchema,
  /** Worked out from the ping before, when absent. So is the heading. */
  speedKmh: z.number().min(0).max(1000).nullish(),
  heading: z.number().min(0).max(360).nullish(),
  recordedAt: timestampSchema,
});
export type PingRow = z.input<typeof pingRowSchema>;

const percentSchema = z.number().min(0).max(100).nullish();

export const heartbeatRowSchema = z.object({
  deviceId: idSchema,
  health: z.enum(DEVICE_HEALTHS),
  batteryPct: percentSchema,
  /** How much of the storage is used. */
  storagePct: percentSchema,
  /** The time of arrival, when absent. */
  recordedAt: timestampSchema.optional(),
});
export type HeartbeatRow = z.input<typeof heartbeatRowSchema>;

export const fleetEndpoints = {
  listVehicles: {
    method: 'GET',
    path: '/vehicles',
    summary: 'The whole fleet in one page, each vehicle with its latest position',
    access: 'view',
    response: pageOf(vehicleSchema),
  },
  listNearestVehicles: {
    method: 'GET',
    path: '/vehicles/nearest',
    summary: 'The vehicles nearest to a place by straight line, offline ones last',
    access: 'monitor_fleet',
    query: z.object({ lat: latSchema, lng: lngSchema }),
    response: pageOf(nearVehicleSchema),
  },
  getTrail: {
    method: 'GET',
    path: '/vehicles/:id/pings',
    summary: "A vehicle's last 24 hours, sorted and simplified, with its stops and distance",
    access: 'monitor_fleet',
    params: byIdSchema,
    response: trailSchema,
  },
  listDevices: {
    method: 'GET',
    path: '/devices',
    summary: 'Every device in one page, worst first',
    access: 'monitor_fleet',
    response: pageOf(deviceSchema),
  },
  ingestPings: {
    method: 'POST',
    path: '/ingest/pings',
    summary: 'Store vehicle positions, in any order',
    access: 'api_key',
    body: ingestBatchOf(pingRowSchema),
    response: ingestReplySchema,
  },
  ingestHeartbeats: {
    method: 'POST',
    path: '/ingest/heartbeats',
    summary: "Record devices' health, battery and storage",
    access: 'api_key',
    body: ingestBatchOf(heartbeatRowSchema),
    response: ingestReplySchema,
  },
} as const satisfies EndpointTable;
