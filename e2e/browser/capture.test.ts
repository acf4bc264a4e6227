import type { Page } from '@playwright/test';
import { DAY_MS, type Photo } from '@road-inspect/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { networkOf, point } from '../../backend/tests/support/network';
import { testJpeg } from '../../backend/tests/support/photos';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { expectPage, startProduct } from '../support/browser';
import { choosePhotos } from '../support/photos';

const WITH_GPS = {
  permissions: ['geolocation'],
  geolocation: { latitude: TOWN_CENTRE.lat, longitude: TOWN_CENTRE.lng, accuracy: 7 },
};

async function saveDefect(page: Page, type: string) {
  await page.getByTestId(`new-defect-type-${type}`).click();
  await page.getByTestId('new-defect-severity-4').click();
  await expectPage(page.getByTestId('place-status')).toContainText('GPS ±7 m');
  await page.getByTestId('new-defect-save').click();
  await page.waitForURL(/defects\/[0-9a-f-]{36}/);
}

const download = async (serverUrl: string, { url }: Photo) =>
  sharp(Buffer.from(await (await fetch(serverUrl + url)).arrayBuffer()));

test('check 4: a new defect with 2 photos and GPS is saved, and tops Findings under "last seen"', async () => {
  const { server, org, signedInPhone } = await startProduct();
  await org.seedDefects(
    { firstSeenAt: Date.now() - DAY_MS },
    { type: 'crack', firstSeenAt: Date.now() - 60_000 },
  );
  const page = await signedInPhone(org.inspector, WITH_GPS);

  await page.getByTestId('map-report').click();
  await choosePhotos(page, [await testJpeg(1, 1200, 2560), await testJpeg(2)]);
  await saveDefect(page, 'rutting');
  await page.getByTestId('page-back').last().click();
  await page.getByTestId('tab-findings').click();

  const rows = page.getByTestId('findings').getByTestId(/^defect-row-/);
  await expectPage(rows).toHaveCount(3);
  await expectPage(page.getByTestId('unsent-badge')).toHaveCount(0);
  const tops = await Promise.all(
    (await rows.all()).map(async (row) => ({
      y: (await row.boundingBox())!.y,
      text: await row.innerText(),
    })),
  );
  expect(tops.sort((a, b) => a.y - b.y)[0]!.text).toContain('Rutting');
  const [saved] = (await org.engineer.call('listDefects')).items;
  expect(saved).toMatchObject({
    type: 'rutting',
    status: 'validated',
    ...TOWN_CENTRE,
    accuracyM: 7,
    reportedBy: org.inspector.id,
  });
  const sizes = await Promise.all(
    saved!.photos.map(async (photo) => (await download(server.url, photo)).metadata()),
  );
  expect(sizes).toMatchObject([
    { width: 960, height: 2048 },
    { width: 320, height: 240 },
  ]);
});

test('check 5: an inspection with 3 photos queues with the network cut, and is uploaded on reconnecting', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const [assetId] = await networkOf(server, org).saveAssets({
    name: 'Stop sign 4',
    geometry: point(5, 0),
  });
  const page = await signedInPhone(org.inspector, { ...WITH_GPS, path: '/inspections/new' });
  await expectPage(page.getByText('Stop sign 4')).toBeVisible();

  await page.context().setOffline(true);
  await expectPage(page.getByTestId('banner-offline')).toBeVisible();
  await page.getByTestId('subject-nearest-0').click();
  await page.getByTestId('new-inspection-result-needs_repair').click();
  await choosePhotos(page, await Promise.all([1, 2, 3].map((seed) => testJpeg(seed))));
  await page.getByTestId('new-inspection-save').click();
  await page.getByTestId('unsent-notice-open').click();
  await expectPage(page.getByTestId('outbox-item')).toContainText('Photos sent: 0 of 3');
  expect((await org.engineer.call('listInspections')).items).toEqual([]);

  await page.context().setOffline(false);
  await expectPage(page.getByTestId('outbox-empty')).toBeVisible();
  expect((await org.engineer.call('listInspections')).items).toMatchObject([
    { assetId, result: 'needs_repair', photos: { length: 3 } },
  ]);
});

test('B4: behind a captive portal nothing is marked sent, and the item outlives a reload', async () => {
  const { org, signedInPhone } = await startProduct();
  const page = await signedInPhone(org.inspector, { ...WITH_GPS, path: '/defects/new' });
  await choosePhotos(page, [await testJpeg()]);
  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>' }),
  );

  await saveDefect(page, 'crack');
  await page.goto('/outbox');
  await expectPage(page.getByTestId('outbox-stalled')).toBeVisible();
  await expectPage(page.getByTestId('outbox-item')).toContainText('Photos sent: 0 of 1');

  await page.unroute('**/api/**');
  await expectPage(page.getByTestId('outbox-empty')).toBeVisible();
  expect((await org.engineer.call('listDefects')).items).toMatchObject([
    { type: 'crack', photos: { length: 1 } },
  ]);
});

/** A wide picture with a white top left quarter, stored turned so that `orientation` sets it upright. */
async function turnedPicture(orientation: number) {
  const corner = { create: { width: 60, height: 40, channels: 3, background: 'white' } } as const;
  const upright = await sharp({
    create: { width: 120, height: 80, channels: 3, background: { r: orientation * 8, g: 0, b: 0 } },
  })
    .composite([{ input: corner, top: 0, left: 0 }])
    .png()
    .toBuffer();
  // Each orientation undoes itself, but for the two quarter turns, which undo each other.
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const turned = await sharp(
    await sharp(upright).withMetadata({ orientation: inverse }).jpeg().toBuffer(),
  )
    .autoOrient()
    .toBuffer();
  return sharp(turned).withMetadata({ orientation }).jpeg().toBuffer();
}

test('A8, A9: all eight EXIF orientations arrive upright and no larger; an empty and a cut file are refused', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const page = await signedInPhone(org.inspector, { ...WITH_GPS, path: '/defects/new' });
  const pictures = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(turnedPicture));
  const cut = (await testJpeg(0, 800, 600)).subarray(0, -200);

  await choosePhotos(page, [Buffer.alloc(0), cut, ...pictures], 8);
  await expectPage(page.getByTestId('photo-trouble')).toContainText('empty or damaged');
  await saveDefect(page, 'other');

  await expect
    .poll(async () => (await org.engineer.call('listDefects')).items[0]?.photos.length)
    .toBe(8);
  for (const photo of (await org.engineer.call('listDefects')).items[0]!.photos) {
    const stored = await download(server.url, photo);
    expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 120, height: 80 });
    const quarters = await stored.resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
    expect([...quarters].map((shade) => shade > 128)).toEqual([true, false, false, false]);
  }
});

test('a library photo is filed at its own place and time, a transparent one on white; a bad link says so', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const page = await signedInPhone(org.inspector, { ...WITH_GPS, path: '/defects/not-an-id' });
  await expectPage(page.getByTestId('state-error')).toContainText(
    'This link is incomplete or mistyped',
  );

  const fromSaoPaulo = await sharp(await testJpeg())
    .withExif({
      IFD2: { DateTimeOriginal: '2024:05:06 07:08:09', OffsetTimeOriginal: '-03:00' },
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '23/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '46/1 45/1 0/1',
      },
    })
    .toBuffer();
  const clear = { width: 8, height: 8, channels: 4, background: '#00000000' } as const;
  await page.goto('/defects/new?type=crack');
  await choosePhotos(page, [fromSaoPaulo, await sharp({ create: clear }).png().toBuffer()]);
  await expectPage(page.getByTestId('place-question')).toContainText('where the photo was taken');
  await page.getByTestId('new-defect-severity-2').click();
  await page.getByTestId('new-defect-save').click();

  const saved = async () => (await org.engineer.call('listDefects')).items[0];
  await expect
    .poll(saved)
    .toMatchObject({ lat: -23.5, lng: -46.75, firstSeenAt: '2024-05-06T10:08:09.000Z' });
  const pixels = await (await download(server.url, (await saved())!.photos[1]!)).raw().toBuffer();
  expect(Math.min(...pixels)).toBeGreaterThan(250);
});
