import { LIMITS, problem } from '@road-inspect/domain';
import pLimit from 'p-limit';
import sharp, { type JpegOptions } from 'sharp';
import { withoutMetadata } from './jpeg-metadata';

const THUMBNAIL_EDGE = 320;
const THUMBNAIL_JPEG = { quality: 72 };
/** Optimised coding holds the whole picture, and each worker thread then keeps that memory. */
const PHOTO_JPEG = { quality: 85, optimiseCoding: false };

// Decoding shares Node's four worker threads with tokens, files and gzip, so it leaves one free.
// A large progressive file takes 300 MB, and a phone's photo should not queue behind it.
const decodeLarge = pLimit(1);
const decodeSmall = pLimit(2);
// No photo is decoded twice, and the cache would keep those 300 MB.
sharp.cache(false);

export interface PreparedJpeg {
  photo: Uint8Array;
  thumbnail: Uint8Array;
}

function uprightWithin(content: Uint8Array, edge: number, options: JpegOptions): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg(options)
    .toBuffer();
}

function refuse(): never {
  throw problem('invalid_photo');
}

/** An upright photo within the size limit, and its thumbnail. Making that decodes the file to its end. */
export async function prepareJpeg(content: Uint8Array): Promise<PreparedJpeg> {
  if (content.length > LIMITS.photoBytes)
    throw problem('too_large', 'A photo may be at most 15 MB');
  if (content.length === 0) refuse();
  const {
    format,
    width,
    height,
    orientation = 1,
  } = await sharp(content, { limitInputPixels: false }).metadata().catch(refuse);
  if (format !== 'jpeg') refuse();
  if (width * height > LIMITS.photoPixels)
    throw problem('too_large', 'A photo may have at most 50 megapixels');

  const isSmall = Math.max(width, height) <= LIMITS.photoLongEdge;
  return (isSmall ? decodeSmall : decodeLarge)(async () => {
    const upright =
      isSmall && orientation === 1
        ? Buffer.from(content)
        : await uprightWithin(content, LIMITS.photoLongEdge, PHOTO_JPEG);
    const thumbnail = await uprightWithin(upright, THUMBNAIL_EDGE, THUMBNAIL_JPEG);
    return { photo: withoutMetadata(upright), thumbnail };
  }).catch(refuse);
}
