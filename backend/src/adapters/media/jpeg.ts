import { LIMITS, problem } from '@road-inspect/domain';
import sharp from 'sharp';

const THUMBNAIL_EDGE = 320;

export interface PreparedJpeg {
  photo: Uint8Array;
  thumbnail: Uint8Array;
}

function uprightWithin(content: Uint8Array, edge: number, quality: number): Promise<Buffer> {
  return sharp(content)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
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

  const isFinished = orientation === 1 && Math.max(width, height) <= LIMITS.photoLongEdge;
  const photo = isFinished
    ? content
    : await uprightWithin(content, LIMITS.photoLongEdge, 85).catch(refuse);
  return { photo, thumbnail: await uprightWithin(photo, THUMBNAIL_EDGE, 72).catch(refuse) };
}
