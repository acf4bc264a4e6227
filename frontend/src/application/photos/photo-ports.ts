import type { LatLng } from '@road-inspect/domain';
import type { LocalPhoto } from '@/src/api/api';

/**
 * The phone's own copies of photos that are not on the server yet. They go by name alone, since iOS
 * moves the documents folder when the app is updated.
 */
export interface PhotoFiles {
  /**
   * Stores an upright JPEG copy within the size limit. Rejects if the phone has no room for it, and
   * may then be called again. `lost`: the picked file is gone.
   */
  keep(pickedUri: string, name: string): Promise<'kept' | 'unusable' | 'lost'>;
  copy(name: string, copyName: string): Promise<void>;
  /** Null when the file is gone or empty. */
  open(name: string): Promise<LocalPhoto | null>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** When, by the phone's own clock, and where a photo was taken, as far as its file says. */
export interface PhotoOrigin {
  takenAt: number | null;
  point: LatLng | null;
}

export interface PickedPhoto extends PhotoOrigin {
  uri: string;
}

/** `interrupted`: the system took the picker away. `picker_stuck`: it needs the app restarted. */
export type PickResult = PickedPhoto[] | 'camera_denied' | 'interrupted' | 'picker_stuck';

export interface PhotoPicker {
  /** No photos when the user backs out. */
  pick(source: PhotoSource, limit: number): Promise<PickResult>;
  /** What a pick that began at `since` left behind when the app was killed. */
  recover(source: PhotoSource, since: number): Promise<PickResult>;
  /** Ends each pick that can no longer get its answer, with whatever it left behind. */
  giveUp(): void;
}
