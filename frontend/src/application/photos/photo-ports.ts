import type { LocalPhoto } from '@/src/api/api';

/**
 * The phone's own copies of photos that are not on the server yet. They go by name alone, since iOS
 * moves the documents folder when the app is updated.
 */
export interface PhotoFiles {
  /** Stores an upright JPEG copy within the size limit. Rejects if the phone has no room for it. */
  keep(pickedUri: string, name: string): Promise<'kept' | 'unusable'>;
  copy(name: string, copyName: string): Promise<void>;
  /** Null when the file is gone or empty. */
  open(name: string): Promise<LocalPhoto | null>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** The addresses of the chosen files; none when the user backs out. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'camera_denied'>;
  /** What was chosen while Android had killed the app. A second call gives nothing. */
  recover(): Promise<string[]>;
}
