import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker } from '@/src/application/photos/photo-ports';

// Full quality hands over the file as it is, so that it is compressed only once.
const PHOTOS_ONLY: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function urisOf({ assets }: ImagePickerResult): string[] {
  return (assets ?? []).map(({ uri }) => uri);
}

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    if (source === 'library') {
      // The system's own picker needs no permission.
      const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
      return urisOf(await launchImageLibraryAsync({ ...PHOTOS_ONLY, ...several }));
    }
    if (!(await requestCameraPermissionsAsync()).granted) return 'camera_denied';
    return urisOf(await launchCameraAsync(PHOTOS_ONLY));
  },
  async recover() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? urisOf(pending) : [];
  },
};
