import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addTeam } from '../../backend/src/application/accounts/provisioning';
import { changeUser, findUser } from '../../backend/src/application/administration/users';
import { addVehicle } from '../../backend/src/application/fleet/provisioning';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { orderFor } from '../../backend/tests/support/work-orders';
import { expectPage, startProduct } from '../support/browser';

test("a dispatcher staffs another team's urgent order, follows a vehicle to its crew, and rescues stranded orders, in two taps each, and hands a job to another team in three", async () => {
  const { server, org, signedInPhone } = await startProduct();
  const { services } = server;
  const southId = await addTeam(services, org.id, 'South');
  const south = await org.member('inspector', { teamId: southId, email: 'south@roads.test' });
  const vehicleId = await addVehicle(services, org.id, { name: 'Patcher', teamId: southId });
  await org.ingest.call('ingestPings', {
    items: [{ vehicleId, ...TOWN_CENTRE, recordedAt: toTimestamp(Date.now()) }],
  });
  const issue = async (fields: Parameters<typeof orderFor>[1]) => {
    const [defectId] = await org.seedDefects({ status: 'validated' });
    return org.engineer.call('createWorkOrder', orderFor(defectId!, fields));
  };
  await issue({ priority: 'urgent', teamId: southId });
  const held = [];
  for (let count = 0; count < 3; count++) held.push(await issue({ assigneeId: org.inspector.id }));
  const southsNumbers = async () =>
    (await south.call('listWorkOrders', { scope: 'mine' })).items.map(({ number }) => number);

  const page = await signedInPhone(org.operations, { path: '/today' });
  const tap = async (...testIds: string[]) => {
    for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).click();
    await expectPage(page.getByTestId('assign-sheet')).toHaveCount(0);
    return testIds.length;
  };

  await expectPage(page.getByTestId('today-order-1')).toContainText('#1 · South');
  expect(await tap('today-assign-1', `assignee-${south.id}`)).toBe(2);
  await expectPage(page.getByTestId('today-urgent')).toContainText('1 urgent order is with a crew');
  await expectPage(page.getByTestId(`today-team-${southId}`)).toContainText('1 open');

  await page.goto(`/work-orders/${held[0]!.id}`);
  await expectPage(page.getByTestId('order-assignee')).toContainText('Test inspector');
  await changeUser(services, await findUser(services, org.inspector.email), { suspended: 1 });
  await expectPage(page.getByTestId('order-stranded')).toBeVisible();
  expect(await tap(`vehicle-assign-${vehicleId}`, `assignee-${south.id}`)).toBe(2);
  await expectPage(page.getByTestId('order-team')).toContainText('South');
  expect(await southsNumbers()).toEqual([1, 2]);

  await page.goto('/today');
  const stranded = `today-stranded-${org.inspector.id}`;
  await expectPage(page.getByTestId(stranded)).toContainText('still holds 2 open orders');
  expect(await tap(`${stranded}-action`, `assignee-${org.engineer.id}`)).toBe(2);
  await expectPage(page.getByTestId(stranded)).toHaveCount(0);
  await expectPage(page.getByTestId('today-unassigned')).toHaveCount(0);
  await expectPage(page.getByTestId(`today-load-${org.engineer.id}`)).toContainText('2 open');

  const orders = [org.engineer.id, null, null, null].map((assigneeId) =>
    orderFor(null, { assigneeId }),
  );
  await org.engineer.call('createJob', { id: randomUUID(), name: 'Resurface Egnatia', orders });
  await expectPage(page.getByTestId('today-unassigned').getByTestId(/^today-order-/)).toHaveText([
    /Resurface Egnatia/,
  ]);
  await tap('today-assign-6', `assign-team-${southId}`, `assignee-${south.id}`);
  expect(await southsNumbers()).toEqual([1, 2, 6, 7, 8]);
});
