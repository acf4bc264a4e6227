import { LIMITS } from '@road-inspect/domain';
import { File } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { logged } from '@/src/application/log';
import { isCutShort, isJpeg } from './is-cut-short';
import { JPEG_QUALITY } from './jpeg-quality';
import { bmpOnWhite, hasTransparency } from './on-white';

const EDGE = { maxWidth: LIMITS.photoLongEdge, maxHeight: LIMITS.photoLongEdge };
/** Enough to tell whether a picture has transparent parts, and quick to decode in JavaScript. */
const SAMPLE_SIZE = { width: 128, height: 128 };

async function save(
  source: ImageRef | string,
  format: SaveFormat,
  size?: typeof SAMPLE_SIZE,
): Promise<File> {
  const context = ImageManipulator.manipulate(source);
  const image = await (size ? context.resize(size) : context)
    .renderAsync()
    .finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return new File(uri);
}

async function pngOf(image: ImageRef, size?: typeof SAMPLE_SIZE): Promise<Uint8Array> {
  const file = await save(image, SaveFormat.PNG, size);
  return file.bytes().finally(() => file.delete());
}

/** A JPEG has no transparency, and Android's encoder paints such parts black. */
async function saveOnWhite(image: ImageRef, pickedUri: string): Promise<File> {
  const flattened = new File(`${pickedUri}.bmp`);
  flattened.write(bmpOnWhite(await pngOf(image)));
  return save(flattened.uri, SaveFormat.JPEG).finally(() => flattened.delete());
}

/** A temporary, upright JPEG within the size limit. Null if the file is no whole picture. */
export async function toFieldJpeg(picked: File): Promise<File | null> {
  const content = await picked.bytes();
  if (isCutShort(content)) return null;
  // This shrinks as it decodes. The manipulator would first decode it whole: 800 MB at 200 megapixels.
  const image = await Image.loadAsync(picked.uri, EDGE).catch(logged('decode a photo', null));
  if (!image) return null;
  try {
    const isOpaque = isJpeg(content) || !hasTransparency(await pngOf(image, SAMPLE_SIZE));
    return await (isOpaque ? save(image, SaveFormat.JPEG) : saveOnWhite(image, picked.uri));
  } finally {
    image.release();
  }
}
