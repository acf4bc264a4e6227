const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

/** Steps over the header's segments, one of which may hold a whole thumbnail with its own end. */
function startOfPixels(jpeg: Uint8Array): number {
  let offset = 2;
  while (jpeg[offset] === MARKER && jpeg[offset + 1] !== START_OF_SCAN) {
    const isPadding = jpeg[offset + 1] === MARKER;
    offset += isPadding ? 1 : 2 + (jpeg[offset + 2] ?? 0) * 256 + (jpeg[offset + 3] ?? 0);
  }
  return offset;
}

export function isJpeg(file: Uint8Array): boolean {
  return file[0] === MARKER && file[1] === START_OF_IMAGE;
}

/**
 * True for an empty file, and for a JPEG that stops before its end. Decoders accept the latter and
 * paint the rest grey, which nobody notices until they have left the site.
 */
export function isCutShort(file: Uint8Array): boolean {
  if (file.length === 0) return true;
  if (!isJpeg(file)) return false;
  const start = startOfPixels(file);
  // The end need not be the last bytes: motion photos append a video.
  for (let offset = file.length - 2; offset > start; offset--) {
    if (file[offset] === MARKER && file[offset + 1] === END_OF_IMAGE) return false;
  }
  return true;
}
