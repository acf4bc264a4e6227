import { decode, toRGBA8 } from 'upng-js';

const OPAQUE = 255;
const BMP_HEADER_BYTES = 54;

function pixelsOf(png: Uint8Array): { width: number; height: number; rgba: Uint8Array } {
  const image = decode(png.slice().buffer);
  return {
    width: image.width,
    height: image.height,
    rgba: new Uint8Array(toRGBA8(image)[0] ?? []),
  };
}

export function hasTransparency(png: Uint8Array): boolean {
  return pixelsOf(png).rgba.some((value, index) => index % 4 === 3 && value < OPAQUE);
}

/** The picture laid on white, as a BMP file: both phones decode that, and it needs no compressing. */
export function bmpOnWhite(png: Uint8Array): Uint8Array {
  const { width, height, rgba } = pixelsOf(png);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  bmp.set([0x42, 0x4d]);
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, BMP_HEADER_BYTES - 14, true);
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  // One plane, of 24 bits a pixel.
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);

  // Rows run from the bottom up, and a pixel is blue, green, red.
  for (let y = 0; y < height; y++) {
    let to = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let from = y * width * 4; from < (y + 1) * width * 4; from += 4) {
      const cover = (rgba[from + 3] ?? 0) / OPAQUE;
      for (let channel = 2; channel >= 0; channel--)
        bmp[to++] = OPAQUE - (OPAQUE - (rgba[from + channel] ?? 0)) * cover;
    }
  }
  return bmp;
}
