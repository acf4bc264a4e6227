import { DAY_MS, LIMITS } from '@road-inspect/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { requireOwnPhotos } from '../../src/application/media/photos';
import { testJpeg } from '../support/photos';
import { startTestServer } from '../support/test-server';

async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  const download = (key: string) => fetch(server.url + server.services.urls.urlFor(key));
  return { server, org, download };
}

test('a photo comes back by its signed URL, and uploading it again gives the same key', async () => {
  const { org, download } = await setUp();
  const photo = await testJpeg();
  const key = await org.inspector.upload(photo);
  expect(await org.ingest.upload(photo)).toBe(key);
  expect(Buffer.from(await (await download(key)).arrayBuffer())).toEqual(photo);
});

test('an oversized, sideways photo is stored upright within 2048 px', async () => {
  const { org, download } = await setUp();
  const sideways = await sharp(await testJpeg(0, 3000, 1500))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const stored = await (await download(await org.inspector.upload(sideways))).arrayBuffer();
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1024, height: 2048 });
});

test('what is not a whole JPEG within the limits is refused', async () => {
  const { server, org } = await setUp();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const photo = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'grey', noise },
  })
    .jpeg()
    .toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const content of [
    Buffer.alloc(0),
    photo.subarray(0, photo.length - 2000),
    svg,
    await sharp(photo).png().toBuffer(),
  ]) {
    await expect(org.inspector.upload(content)).rejects.toMatchObject({ code: 'invalid_photo' });
  }
  await expect(org.inspector.upload(Buffer.alloc(LIMITS.photoBytes + 1))).rejects.toMatchObject({
    code: 'too_large',
  });
  await expect(org.inspector.upload(await testJpeg(0, 8000, 6400))).rejects.toThrow(
    '50 megapixels',
  );
  await expect(server.visitor.upload(photo)).rejects.toMatchObject({ status: 401 });
});

test('an expired, altered or unsigned URL fails', async () => {
  const { server, org } = await setUp();
  const key = await org.inspector.upload(await testJpeg(1));
  const otherKey = await org.inspector.upload(await testJpeg(2));
  const url = server.url + server.services.urls.urlFor(key);
  for (const altered of [
    url.replace(key, otherKey),
    url.replace('expires=', 'expires=9'),
    `${url}x`,
    url.split('?')[0]!,
  ]) {
    expect((await fetch(altered)).status).toBe(403);
  }
  server.clock.offsetMs = DAY_MS;
  expect((await fetch(url)).status).toBe(403);
});

test("one organization cannot attach another's photo", async () => {
  const { server, org } = await setUp();
  const other = await server.organization('other.test');
  const key = await other.inspector.upload(await testJpeg());
  await expect(requireOwnPhotos(server.services, org.id, [key])).rejects.toMatchObject({
    code: 'unknown_media',
  });
});
