import { test } from 'vitest';
import { networkOf } from '../../backend/tests/support/network';
import { testJpeg } from '../../backend/tests/support/photos';
import { expectPage, startProduct } from '../support/browser';

test('with the network cut, a reload opens on what was last seen, with its age, and catches up afterwards', async () => {
  const { org, signedInPhone } = await startProduct();
  await org.seedDefects({ type: 'rutting' });
  const page = await signedInPhone(org.inspector, { serviceWorkers: 'allow' });
  // A page that loads just as the worker takes over can be left without it.
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.goto('/findings');
  await expectPage(page.getByText('Rutting')).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('rutting'));

  await page.context().setOffline(true);
  await expectPage(page.getByTestId('banner-offline')).toContainText('Offline');
  await page.reload();
  await expectPage(page.getByTestId('banner-offline')).toBeVisible();
  await expectPage(page.getByText('Rutting')).toBeVisible();
  await expectPage(page.getByTestId('data-age')).toContainText('Last updated');

  await org.seedDefects({ type: 'sign_damage' });
  await page.context().setOffline(false);
  await expectPage(page.getByTestId('banner-offline')).toBeHidden();
  await expectPage(page.getByText('Sign damage')).toBeVisible();
});

test('an area saved from the map answers a new filter, with thumbnails, after an offline reload', async () => {
  const { server, org, signedInPhone } = await startProduct();
  await networkOf(server, org).saveRoads({});
  const photos = JSON.stringify([{ key: await org.inspector.upload(await testJpeg()) }]);
  await org.seedDefects({ type: 'rutting', photos });
  const page = await signedInPhone(org.inspector, { serviceWorkers: 'allow' });
  await expectPage(page.locator('canvas')).toBeVisible();
  await page.getByTestId('map-layers').click();
  await page.getByTestId('map-save-area').click();
  await page.getByTestId('area-save').click();
  await expectPage(page.getByTestId('saved-area')).toContainText('Around Egnatia');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await page.context().setOffline(true);
  await page.goto('/findings?type=rutting');
  await expectPage(page.locator('img[src^="blob:"]')).toBeVisible();

  await page.goto('/saved-areas');
  await page.getByTestId('area-remove').click();
  await page.getByTestId('confirm-yes').click();
  await expectPage(page.getByTestId('saved-areas-none')).toBeVisible();
});
