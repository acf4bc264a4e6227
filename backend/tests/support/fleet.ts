import { offsetByMetres, toTimestamp } from '@road-inspect/domain';
import { addVehicle } from '../../src/application/fleet/provisioning';
import { startTestServer, TOWN_CENTRE } from './test-server';

/** A server whose organization has one van. */
export async function startWithVan(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const org = await server.organization();
  const vehicleId = await addVehicle(server.services, org.id, { name: 'Van 1', plate: 'ΝΚΑ-1234' });
  const startedAt = server.clock.now();
  return {
    server,
    org,
    vehicleId,
    /** A ping so many seconds before the test began, so many metres east of the town centre. */
    ping: (secondsAgo: number, eastM = 0, fields: object = {}) => ({
      vehicleId,
      ...offsetByMetres(TOWN_CENTRE, eastM, 0),
      speedKmh: 36,
      heading: 90,
      recordedAt: toTimestamp(startedAt - secondsAgo * 1000),
      ...fields,
    }),
    send: async (...items: unknown[]) => (await org.ingest.call('ingestPings', { items })).results,
    lastPing: async () =>
      (await org.inspector.call('listVehicles')).items.find(({ id }) => id === vehicleId)!.lastPing,
    trail: () => org.operations.call('getTrail', { id: vehicleId }),
  };
}
