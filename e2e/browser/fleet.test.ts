import { MINUTE_MS, offsetByMetres, toTimestamp } from '@road-inspect/domain';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import {
  addDevice,
  addVehicle,
  updateVehicle,
} from '../../backend/src/application/fleet/provisioning';
import { addCameraStream, STREAM_PATH } from '../../backend/src/demo/fleet/camera-stream';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { expectPage, startProduct } from '../support/browser';
import { mapOn } from '../support/map';

test('checks 2 and 8: Fleet replaces the defect pins, and a van last heard 3 minutes ago is offline', async () => {
  const { server, org, signedInPhone } = await startProduct();
  await org.seedDefects({});
  const [silent, busy] = [
    await addVehicle(server.services, org.id, { name: 'Silent van' }),
    await addVehicle(server.services, org.id, { name: 'Busy van' }),
  ];
  const send = (vehicleId: string, eastM: number, ageMs: number, speedKmh = 40) =>
    org.ingest.call('ingestPings', {
      items: [
        {
          vehicleId,
          ...offsetByMetres(TOWN_CENTRE, eastM, 0),
          speedKmh,
          heading: 90,
          recordedAt: toTimestamp(Date.now() - ageMs),
        },
      ],
    });
  await send(silent, -300, 4 * MINUTE_MS);
  await send(silent, -60, 3 * MINUTE_MS);
  const page = await signedInPhone(org.operations, {
    path: `/map?lat=${TOWN_CENTRE.lat}&lng=${TOWN_CENTRE.lng}`,
  });
  const { rendered } = mapOn(page);
  await expect.poll(() => rendered('defect-pins', 'icon')).toHaveLength(1);

  await send(busy, 40, 0);
  await page.getByTestId('map-mode-fleet').click();
  await expect.poll(() => rendered('vehicle-pins', 'status')).toEqual(['moving', 'offline']);
  await expect.poll(() => rendered('vehicle-names', 'name')).toEqual(['Busy van', 'Silent van']);
  await expect.poll(() => rendered('defect-pins', 'icon')).toEqual([]);
  expect(new URL(page.url()).pathname).toBe('/map');

  await send(busy, 45, 0, 0);
  await expect.poll(() => rendered('vehicle-pins', 'status')).toEqual(['idle', 'offline']);

  await page.getByTestId('map-search').click();
  await page.getByTestId('vehicles-search').fill('silent');
  await expectPage(page.getByTestId(`vehicle-row-${busy}`)).toBeHidden();
  await page.getByTestId(`vehicle-row-${silent}`).click();
  await expectPage(page.getByTestId('map-panel')).toContainText(
    /Silent van.*Offline.*[34] minutes ago/,
  );
  await page.getByTestId('vehicle-panel-open').click();
  await expectPage(page.getByTestId('trail-distance')).toContainText('240 m');
  await expect.poll(() => rendered('trail-drives', 'kind')).toEqual(['drive']);

  const tagSize = async () => {
    const { width, height } = (await page.getByTestId('vehicle-status').boundingBox())!;
    return [width, height].map(Math.round);
  };
  const usualSize = await tagSize();
  const name = 'Mercedes Sprinter patching van of the north depot';
  await updateVehicle(server.services, org.id, silent, { name });
  await page.reload();
  await expectPage(page.getByTestId('page-title')).toHaveText(name);
  expect(await tagSize()).toEqual(usualSize);
});

test('Live View loads its player only when opened, plays the stream, and recovers from its loss by itself', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const camera = Fastify({ forceCloseConnections: true });
  let isCameraUp = false;
  camera.addHook('onRequest', async (_request, reply) =>
    isCameraUp ? undefined : reply.code(404).send(),
  );
  await addCameraStream(camera);
  const streamUrl = (await camera.listen({ host: '127.0.0.1', port: 0 })) + STREAM_PATH;
  onTestFinished(() => camera.close());
  const deviceId = await addDevice(server.services, org.id, { name: 'Gate camera', streamUrl });
  await org.ingest.call('ingestHeartbeats', { items: [{ deviceId, health: 'ok' }] });

  const page = await signedInPhone(org.operations, { path: '/devices' });
  const hasPlayerCode = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('StreamPlayer')),
    );
  await expectPage(page.getByTestId(`device-green-${deviceId}`)).toBeVisible();
  expect(await hasPlayerCode()).toBe(false);
  await page.getByTestId(`device-row-${deviceId}`).click();
  await expectPage(page.getByText('Stream unavailable')).toBeVisible();
  expect(await hasPlayerCode()).toBe(true);

  isCameraUp = true;
  await expectPage(page.getByTestId('stream-live')).toBeVisible();
  const videoTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  const firstSeen = await videoTime();
  await expect.poll(videoTime).toBeGreaterThan(firstSeen + 2);

  await page.goBack();
  await expectPage(page.locator('video')).toHaveCount(0);
});
