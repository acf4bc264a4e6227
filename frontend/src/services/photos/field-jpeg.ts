import { LIMITS } from '@road-inspect/domain';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { logged } from '@/src/application/log';
import { isCutShort } from './is-cut-short';

const JPEG_QUALITY = 0.8;

async function render(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The address of a temporary, upright JPEG within the size limit. Null if the file is no whole picture. */
export async function toFieldJpeg(pickedUri: string, content: Uint8Array): Promise<string | null> {
  if (isCutShort(content)) return null;
  // Measured after decoding, which turns it upright: the picker's own figures may be sideways.
  const upright = await render(pickedUri).catch(logged('decode a photo', null));
  if (!upright) return null;
  const edge = LIMITS.photoLongEdge;
  let fitted = upright;
  try {
    const { width, height } = upright;
    if (Math.max(width, height) > edge)
      fitted = await render(upright, width >= height ? { width: edge } : { height: edge });
    return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const image of new Set([upright, fitted])) image.release();
  }
}
