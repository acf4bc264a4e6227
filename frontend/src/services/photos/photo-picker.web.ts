import type { ImagePickerAsset } from 'expo-image-picker';
import { logged } from '@/src/application/log';
import { originOfExif } from '@/src/services/photos/exif-origin';
import type { PhotoPicker, PickedPhoto } from '@/src/application/photos/photo-ports';
import { launchPicker } from './launch-picker';

/** The picker reads no EXIF data in a browser. */
async function readTags(uri: string): Promise<object> {
  const { parse } = await import('exifr');
  const tags = await parse(await (await fetch(uri)).arrayBuffer(), { reviveValues: false });
  return { ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude };
}

async function fromLibrary({ uri }: ImagePickerAsset): Promise<PickedPhoto> {
  return { uri, ...originOfExif(await readTags(uri).catch(logged('read EXIF data', null))) };
}

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    const assets = await launchPicker(source, limit);
    if (typeof assets === 'string') return assets;
    if (source === 'library') return Promise.all(assets.map(fromLibrary));
    return assets.map(({ uri }) => ({ uri, takenAt: null, point: null }));
  },
  recover: async () => 'interrupted',
  // A browser never takes a picker away from a page that lives on.
  giveUp: () => undefined,
};
