import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from 'vitest';
import { addTeam } from '../../backend/src/application/accounts/provisioning';
import { at, line, networkOf } from '../../backend/tests/support/network';
import { testJpeg } from '../../backend/tests/support/photos';
import { expectPage, startProduct } from '../support/browser';

/** Taps by test id, and counts. */
function thumbOn(page: Page) {
  const thumb = {
    taps: 0,
    find: (testId: string | RegExp) => page.getByTestId(testId).filter({ visible: true }),
    async tap(...testIds: (string | RegExp)[]) {
      for (const testId of testIds) await thumb.find(testId).click();
      thumb.taps += testIds.length;
    },
    async takePhoto() {
      const choosing = page.waitForEvent('filechooser');
      await thumb.tap('photo-camera');
      await (
        await choosing
      ).setFiles({ name: 'after.jpg', mimeType: 'image/jpeg', buffer: await testJpeg(3) });
      await expectPage(thumb.find('photo-tile')).toHaveCount(1);
    },
  };
  return thumb;
}

test("an engineer sends a street and a failed lamp to another team, whose crew closes the street's 30 defects offline", async () => {
  const { server, org, signedInPhone } = await startProduct();
  const network = networkOf(server, org);
  const roadIds = await network.saveRoads(
    { name: 'Ermou', geometry: line([0, 0], [300, 0]) },
    { name: 'Ermou', geometry: line([300, 0], [600, 0]) },
  );
  await org.seedDefects(
    ...Array.from({ length: 30 }, (_, index) => ({
      status: 'validated' as const,
      severity: index < 2 ? 5 : 2,
      roadId: roadIds[index < 15 ? 0 : 1],
      ...at(index * 20, 0),
    })),
  );
  const [assetId] = await network.saveAssets({ type: 'street_lamp', name: 'Lamp 12' });
  const photoKeys = [await org.inspector.upload(await testJpeg(1))];
  await org.inspector.call('createInspection', {
    id: randomUUID(),
    assetId,
    ...at(0, 0),
    result: 'fail',
    notes: 'Live wires',
    photoKeys,
  });
  const south = await addTeam(server.services, org.id, 'South');
  const paver = await org.member('inspector', { teamId: south, email: 'paver@roads.test' });
  const [office, site] = await Promise.all([
    signedInPhone(org.engineer, { path: '/planning' }),
    signedInPhone(paver),
  ]);
  const [engineer, crew] = [thumbOn(office), thumbOn(site)];

  await expectPage(engineer.find(/^planning-street-/)).toContainText('Ermou30 defects');
  await engineer.tap(/^planning-job-/, `assign-team-${south}`, `assignee-${paver.id}`, 'job-issue');
  await expectPage(engineer.find('job-issued')).toContainText('30 orders');
  expect(engineer.taps).toBeLessThanOrEqual(5);
  const { items: orders } = await paver.call('listWorkOrders', { scope: 'mine' });
  expect(orders.filter(({ dueDate }) => dueDate === orders[0]!.dueDate)).toHaveLength(2);

  await crew.tap('tab-work-orders');
  await expectPage(crew.find(/^job-card-/)).toContainText('0 of 30 done');
  await expectPage(crew.find(/^order-card-/)).toHaveCount(0);
  await site.context().setOffline(true);
  await crew.tap(/^job-card-/, 'job-done');
  await crew.takePhoto();
  await crew.tap('job-step-save');
  await expectPage(crew.find('job').getByTestId('job-progress')).toHaveText('30 of 30 done');
  expect(crew.taps).toBeLessThanOrEqual(6);
  await expectPage(engineer.find('job-progress')).toHaveText('0 of 30 done');
  await site.context().setOffline(false);
  await expectPage(engineer.find('job-progress')).toHaveText('30 of 30 done');
  await expectPage(engineer.find('order-after').locator('img').first()).toBeVisible();
  expect((await paver.call('listDefects', { status: ['resolved'] })).total).toBe(30);

  await office.goto('/today');
  await expectPage(engineer.find('today-failed-assets')).toContainText('Live wires');
  await engineer.tap(
    `today-failed-${assetId}`,
    `asset-order-${assetId}`,
    `assign-team-${south}`,
    `assignee-${paver.id}`,
    'order-save',
  );
  await expectPage(engineer.find('order-asset')).toContainText('Lamp 12');
  expect((await paver.call('listWorkOrders', { assetId })).items).toMatchObject([
    { priority: 'urgent', description: 'Live wires', assigneeId: paver.id },
  ]);
  await engineer.tap('page-back');
  await expectPage(engineer.find('order-card-31')).toBeVisible();
  await expectPage(engineer.find('asset-awaits')).toHaveCount(0);
  await engineer.tap('page-back');
  await expectPage(engineer.find('today-failed-assets')).toHaveCount(0);

  await site.goto(`/assets/${assetId}`);
  await crew.tap('inspection-card-defect', 'new-defect-severity-4');
  await expectPage(crew.find('photo-tile')).toHaveCount(1);
  await crew.tap('new-defect-save');
  await expect
    .poll(async () => (await paver.call('getAsset', { id: assetId! })).defects, { timeout: 45_000 })
    .toMatchObject([{ note: 'Lamp 12: Live wires', photos: [{}] }]);
});
