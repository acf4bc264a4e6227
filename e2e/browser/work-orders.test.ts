import { test } from 'vitest';
import { testJpeg } from '../../backend/tests/support/photos';
import { addMilestone, orderFor } from '../../backend/tests/support/work-orders';
import { expectPage, startProduct } from '../support/browser';

test('checks 6, 7 and 9: a defect is ordered, found by number, repaired and resolved on both phones', async () => {
  const { org, signedInPhone } = await startProduct();
  const photos = JSON.stringify([{ key: await org.inspector.upload(await testJpeg(1)) }]);
  const [defectId] = await org.seedDefects({ status: 'validated', severity: 4, photos });
  await org.engineer.call(
    'createWorkOrder',
    orderFor(null, { title: 'Sweep lane 2', assigneeId: org.inspector.id }),
  );
  const path = `/defects/${defectId}`;
  const [engineer, inspector] = await Promise.all([
    signedInPhone(org.engineer, { path }),
    signedInPhone(org.inspector, { path }),
  ]);

  await expectPage(inspector.getByText('Validated').first()).toBeVisible();
  await expectPage(inspector.getByTestId('defect-create-order')).toHaveCount(0);

  await engineer.getByTestId('defect-create-order').click();
  await engineer.getByTestId(`assignee-${org.inspector.id}`).click();
  await engineer.getByTestId('order-save').click();
  await expectPage(engineer.getByTestId('order-issued')).toContainText(
    'Order #2 is issued to Test inspector',
  );
  await expectPage(engineer.getByTestId('order-defect')).toContainText('Pothole');
  await engineer.getByTestId('order-detail').getByTestId('page-back').click();
  await expectPage(engineer.getByTestId('defect-open-order')).toBeVisible();
  await expectPage(engineer.getByTestId('defect-create-order')).toHaveCount(0);

  const [order] = (await org.engineer.call('listWorkOrders', { defectId })).items;
  const photoKeys = [await org.operations.upload(await testJpeg(2))];
  await addMilestone(org.operations, order!, {
    status: 'in_progress',
    note: 'Edges cut',
    photoKeys,
  });
  await inspector.goto('/work-orders');
  await expectPage(inspector.getByTestId(/^order-card-/)).toHaveCount(2);
  await inspector.getByTestId('orders-search').fill('2');
  await expectPage(inspector.getByTestId(/^order-card-/)).toHaveCount(1);
  await inspector.getByTestId('order-card-2').click();
  const started = inspector.getByTestId('timeline-entry').filter({ hasText: 'Edges cut' });
  await expectPage(started.locator('img').first()).toHaveJSProperty('complete', true);

  await inspector.getByTestId('order-next-step').click();
  const choosing = inspector.waitForEvent('filechooser');
  await inspector.getByTestId('photo-library').click();
  await (
    await choosing
  ).setFiles({ name: 'after.jpg', mimeType: 'image/jpeg', buffer: await testJpeg(3) });
  await expectPage(inspector.getByTestId('photo-tile')).toHaveCount(1);
  await inspector.getByTestId('milestone-save').click();

  await expectPage(inspector.getByTestId('order-before').locator('img').first()).toBeVisible();
  await expectPage(inspector.getByTestId('order-after').locator('img').first()).toBeVisible();
  await expectPage(engineer.getByText('Resolved').first()).toBeVisible();
});
