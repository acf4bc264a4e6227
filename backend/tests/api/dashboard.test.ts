import { MINUTE_MS, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addDevice, addVehicle } from '../../src/application/fleet/provisioning';
import { TOWN_CENTRE } from '../support/test-server';
import { addMilestone, startDepot } from '../support/work-orders';

test('the dashboard counts the organization, and follows its work and the clock', async () => {
  const { server, id, engineer, operations, ingest, seedDefects, issue, inDays } =
    await startDepot();
  await (await server.organization('other.test')).seedDefects({ severity: 5 });
  await seedDefects(
    { severity: 5 },
    { severity: 5, status: 'validated' },
    { severity: 1 },
    { severity: 4, status: 'rejected' },
    { severity: 4, status: 'resolved' },
  );
  const late = await issue({ dueDate: inDays(-1) });
  await issue({ dueDate: inDays(1) });
  const vehicleId = await addVehicle(server.services, id, { name: 'Survey 1' });
  await addVehicle(server.services, id, { name: 'Never heard from' });
  await addDevice(server.services, id, { name: 'Camera 1' });
  const recordedAt = toTimestamp(server.clock.now());
  await ingest.call('ingestPings', {
    items: [{ vehicleId, ...TOWN_CENTRE, speedKmh: 40, heading: 90, recordedAt }],
  });

  expect(await operations.call('getDashboard')).toMatchObject({
    openDefects: { total: 5, bySeverity: [1, 0, 2, 0, 2] },
    workOrders: { open: 2, overdue: 1 },
    vehicles: { moving: 1, idle: 0, offline: 1 },
    devices: { healthy: 0, total: 1 },
  });

  await addMilestone(engineer, late, { status: 'done' });
  server.clock.offsetMs = 3 * MINUTE_MS;
  expect(await engineer.call('getDashboard')).toMatchObject({
    openDefects: { total: 4, bySeverity: [1, 0, 1, 0, 2] },
    workOrders: { open: 1, overdue: 0 },
    vehicles: { moving: 0, idle: 0, offline: 2 },
  });
});

test('an inspector is refused the dashboard', async () => {
  const { inspector } = await startDepot();
  await expect(inspector.call('getDashboard')).rejects.toMatchObject({ status: 403 });
});
