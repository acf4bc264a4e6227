import sharp from 'sharp';

/** A small JPEG. Each seed gives other bytes, and so another media key. */
export function testJpeg(seed = 0, width = 320, height = 240) {
  const background = { r: (seed * 53) % 256, g: (90 + seed * 17) % 256, b: 110 };
  return sharp({ create: { width, height, channels: 3, background } })
    .withExif({ IFD0: { ImageDescription: `seed ${seed}` } })
    .jpeg()
    .toBuffer();
}
