import { LIMITS } from '@road-inspect/domain';
import { logged } from '@/src/application/log';
import { isCutShort } from './is-cut-short';
import { JPEG_QUALITY } from './jpeg-quality';

/** An upright JPEG within the size limit, on white. Null if the file is no whole picture. */
export async function toCanvasJpeg(picked: Blob): Promise<Blob | null> {
  if (isCutShort(new Uint8Array(await picked.arrayBuffer()))) return null;
  const image = await createImageBitmap(picked).catch(logged('decode a photo', null));
  if (!image) return null;
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(image.width, image.height));
  const fitted = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(fitted(image.width), fitted(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
