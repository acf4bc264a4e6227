import sharp from 'sharp';
import { expect, test } from 'vitest';
import { isCutShort } from '@/src/services/photos/is-cut-short';

const picture = () =>
  sharp({
    create: {
      width: 96,
      height: 64,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

/** Cameras put a small, complete JPEG in the header. */
function withThumbnail(jpeg: Buffer, thumbnail: Buffer) {
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, thumbnail, jpeg.subarray(2)]);
}

test.each([false, true])(
  'A9: a JPEG cut anywhere is seen to be cut (progressive: %s)',
  async (progressive) => {
    const thumbnail = await picture().resize(16).jpeg().toBuffer();
    const jpeg = withThumbnail(await picture().jpeg({ progressive }).toBuffer(), thumbnail);
    const lengths = Array.from({ length: jpeg.length - 2 }, (_, index) => index + 2);

    expect(lengths.filter((length) => !isCutShort(jpeg.subarray(0, length)))).toEqual([]);
    expect(isCutShort(new Uint8Array())).toBe(true);
    expect(isCutShort(jpeg)).toBe(false);
  },
);

test('a motion photo, with a video after its end, and other formats are left to the decoder', async () => {
  expect(
    isCutShort(Buffer.concat([await picture().jpeg().toBuffer(), Buffer.alloc(5000, 7)])),
  ).toBe(false);
  expect(isCutShort(await picture().png().toBuffer())).toBe(false);
});
