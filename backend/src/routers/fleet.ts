import {
  nearestVehicles,
  vehicleAsSeenBy,
  worstDevicesFirst,
  type fleetEndpoints,
} from '@road-inspect/domain';
import { loadDevices, loadVehicles } from '../application/fleet/fleet-records';
import { ingestHeartbeats } from '../application/fleet/ingest-heartbeats';
import { ingestPings } from '../application/fleet/ingest-pings';
import { loadTrail } from '../application/fleet/trail';
import type { Handlers } from './handler';

export const fleetHandlers: Handlers<typeof fleetEndpoints> = {
  listVehicles: async (services, { orgId, user }) => ({
    items: (await loadVehicles(services, orgId)).map((vehicle) =>
      vehicleAsSeenBy(user.role, vehicle),
    ),
    nextCursor: null,
  }),
  listNearestVehicles: async (services, { orgId }, place) => ({
    items: nearestVehicles(await loadVehicles(services, orgId), place, services.now()),
    nextCursor: null,
  }),
  getTrail: (services, { orgId }, { id }) => loadTrail(services, orgId, id),
  listDevices: async (services, { orgId }) => ({
    items: worstDevicesFirst(await loadDevices(services, orgId), services.now()),
    nextCursor: null,
  }),
  ingestPings: (services, { orgId, vehicleId }, { items }) =>
    ingestPings(services, orgId, items, vehicleId),
  ingestHeartbeats: (services, { orgId }, { items }) => ingestHeartbeats(services, orgId, items),
};
