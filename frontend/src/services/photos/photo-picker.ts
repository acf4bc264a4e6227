import { SECOND_MS } from '@road-inspect/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { AppState, Platform } from 'react-native';
import { originOfExif } from '@/src/services/photos/exif-origin';
import type {
  PhotoPicker,
  PhotoSource,
  PickedPhoto,
  PickResult,
} from '@/src/application/photos/photo-ports';
import { launchPicker } from './launch-picker';

// When Android destroys the activity behind the picker, expo-modules-core drops the result: the launch
// never settles, and every later one answers "canceled" until the app restarts. After a kill of the
// whole process it has no pending result either. The photo is in the picker's folder all the same.

/** The camera's result follows the return to the app at once. The library's may need a download. */
const CAMERA_RESULT_MS = 5 * SECOND_MS;
/** Thrown by every launch once the activity has been made anew for a change of settings. */
const DEAD_LAUNCHER = 'unregistered ActivityResultLauncher';

function pickedOf({ uri, exif }: ImagePickerAsset): PickedPhoto {
  return { uri, ...originOfExif(exif) };
}

function leftBehind(source: PhotoSource, since: number): PickResult {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const photos = (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .map(({ uri, size, lastModified }) => ({ uri, size, writtenAt: lastModified ?? 0 }))
    // The camera's file is made empty when the camera opens.
    .filter(({ size, writtenAt }) => size > 0 && writtenAt >= since)
    .sort((a, b) => a.writtenAt - b.writtenAt)
    // A second file from the camera is the picker's copy of the first.
    .slice(0, source === 'camera' ? 1 : undefined)
    .map(({ uri, writtenAt }) => ({
      uri,
      takenAt: source === 'camera' ? writtenAt : null,
      point: null,
    }));
  return photos.length > 0 ? photos : 'interrupted';
}

/** Calls back once the app has been in front for a while. */
function whenBackInFront(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'active') timer = setTimeout(callback, CAMERA_RESULT_MS);
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

async function launch(source: PhotoSource, limit: number): Promise<PickResult> {
  try {
    const assets = await launchPicker(source, limit);
    return typeof assets === 'string' ? assets : assets.map(pickedOf);
  } catch (error) {
    if (String(error).includes(DEAD_LAUNCHER)) return 'picker_stuck';
    throw error;
  }
}

export class PhonePicker implements PhotoPicker {
  private readonly openPicks = new Set<() => void>();
  private deadLaunches = 0;

  async pick(source: PhotoSource, limit: number): Promise<PickResult> {
    if (Platform.OS !== 'android') return launch(source, limit);
    if (this.deadLaunches > 0) return 'picker_stuck';
    const since = Date.now();
    const launched = launch(source, limit);
    let giveUp = (): void => undefined;
    const givenUp = new Promise<null>((resolve) => (giveUp = () => resolve(null)));
    const stopWatching = source === 'camera' ? whenBackInFront(giveUp) : undefined;
    this.openPicks.add(giveUp);
    const result = await Promise.race([launched, givenUp]).finally(() => {
      this.openPicks.delete(giveUp);
      stopWatching?.();
    });
    if (result) return result;
    this.deadLaunches += 1;
    // It may only have been slow.
    void Promise.allSettled([launched]).then(() => (this.deadLaunches -= 1));
    return leftBehind(source, since);
  }

  async recover(source: PhotoSource, since: number): Promise<PickResult> {
    // A library's files are not copied into the folder until this asks for them.
    const pending = source === 'library' && (await getPendingResultAsync());
    if (pending && 'assets' in pending && pending.assets) return pending.assets.map(pickedOf);
    return leftBehind(source, since);
  }

  giveUp(): void {
    for (const giveUp of this.openPicks) giveUp();
  }
}

export const photoPicker: PhotoPicker = new PhonePicker();
