import { readFile, writeFile } from 'node:fs/promises';
import { DAY_MS, LIMITS } from '@road-inspect/domain';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { prepareJpeg } from '../../src/adapters/media/jpeg';
import { requireOwnPhotos } from '../../src/application/media/photos';
import { testJpeg } from '../support/photos';
import { startTestServer } from '../support/test-server';

const pixelsOf = (jpeg: Buffer | ArrayBuffer) => sharp(jpeg).raw().toBuffer();

function noisyPicture() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'grey', noise } });
}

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
  expect(await pixelsOf(await (await download(key)).arrayBuffer())).toEqual(await pixelsOf(photo));
});

test.each([false, true])(
  'a photo loses its author, comments and trailing bytes, but no pixel or colour (progressive: %s)',
  async (progressive) => {
    const { server, org, download } = await setUp();
    const tagged = await noisyPicture()
      .withExif({ IFD0: { Artist: 'secret author' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">secret place</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg({ progressive })
      .toBuffer();
    const comment = Buffer.from('\xff\xfe\x00\x08secret', 'latin1');
    const photo = Buffer.concat([
      tagged.subarray(0, -2),
      comment,
      tagged.subarray(-2),
      Buffer.from('secret tail'),
    ]);

    const key = await org.inspector.upload(photo);
    const path = server.services.media.pathOf(key);
    const stored = await readFile(path);
    expect(stored.includes('secret')).toBe(false);
    expect((await pixelsOf(stored)).equals(await pixelsOf(tagged))).toBe(true);

    // As release 1.0.0 stored it.
    await writeFile(path, photo);
    expect(Buffer.from(await (await download(key)).arrayBuffer()).equals(stored)).toBe(true);
  },
);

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
  const photo = await noisyPicture().jpeg().toBuffer();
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

test('large photos are decoded one at a time, however many arrive together', async () => {
  const photos = await Promise.all([1, 2, 3, 4, 5, 6].map((seed) => testJpeg(seed, 3840, 2160)));
  let [decoding, mostDecoding] = [0, 0];
  const toBuffer = sharp.prototype.toBuffer;
  const spy = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function (this: unknown) {
    mostDecoding = Math.max(mostDecoding, (decoding += 1));
    return toBuffer.call(this).finally(() => (decoding -= 1));
  });

  await Promise.all(photos.map(prepareJpeg)).finally(() => spy.mockRestore());

  expect(mostDecoding).toBe(1);
});
