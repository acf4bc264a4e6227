// A JPEG is a row of segments, each opened by 0xFF and a marker (ITU-T T.81, annex B).

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
const [JFIF, COLOUR_PROFILE, ADOBE, LAST_APPLICATION] = [0xe0, 0xe2, 0xee, 0xef];

/** Passes over picture data, in which 0xFF comes only before a zero, a restart marker or more 0xFF. */
function nextSegment(jpeg: Buffer, from: number): number {
  for (let at = from; at + 1 < jpeg.length; at += 1) {
    if (jpeg[at] !== 0xff) continue;
    const marker = jpeg[at + 1] ?? 0;
    if (marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd8)) return at;
  }
  return jpeg.length;
}

/** Of the application segments, only those that say how to read the colours. */
function isPartOfPicture(jpeg: Buffer, at: number, length: number): boolean {
  const marker = jpeg[at + 1] ?? 0;
  if (marker === JFIF) return length === 16;
  if (marker === ADOBE) return length === 14;
  if (marker === COLOUR_PROFILE) return jpeg.toString('latin1', at + 4, at + 15) === 'ICC_PROFILE';
  return marker !== COMMENT && (marker < JFIF || marker > LAST_APPLICATION);
}

/** The same pixels without EXIF, XMP, comments or trailing bytes. Encoding again would blur the evidence. */
export function withoutMetadata(jpeg: Buffer): Buffer {
  const kept = Buffer.alloc(jpeg.length + 2);
  let size = jpeg.copy(kept, 0, 0, 2);
  let at = nextSegment(jpeg, 2);
  while (at + 4 <= jpeg.length && jpeg[at + 1] !== END_OF_IMAGE) {
    const length = jpeg.readUInt16BE(at + 2);
    const end = at + 2 + length;
    const next = nextSegment(jpeg, end);
    if (isPartOfPicture(jpeg, at, length))
      size += jpeg.copy(kept, size, at, jpeg[at + 1] === START_OF_SCAN ? next : end);
    at = next;
  }
  kept.set([0xff, END_OF_IMAGE], size);
  return kept.subarray(0, size + 2);
}
