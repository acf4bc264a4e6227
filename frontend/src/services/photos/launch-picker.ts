import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { PhotoSource } from '@/src/application/photos/photo-ports';

// Full quality hands over the file as it is, so that it is compressed only once.
const PHOTOS_ONLY: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export async function launchPicker(
  source: PhotoSource,
  limit: number,
): Promise<ImagePickerAsset[] | 'camera_denied'> {
  if (source === 'library') {
    // The system's own picker needs no permission.
    const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return (await launchImageLibraryAsync({ ...PHOTOS_ONLY, ...several, exif: true })).assets ?? [];
  }
  if (!(await requestCameraPermissionsAsync()).granted) return 'camera_denied';
  return (await launchCameraAsync(PHOTOS_ONLY)).assets ?? [];
}
