import type { PhotoError } from '../photos/take-photos';
import type { FirstPhoto, LastPick, StoredDraft, WaitingPhoto } from './stored-work';

export interface DraftState<Fields = unknown> {
  fields: Fields;
  photos: string[];
  waitingPhotos: WaitingPhoto[];
  /** Those that the phone had no room for. They can be tried again while the app runs. */
  unstoredPhotos: WaitingPhoto[];
  /** It outlives that photo's removal, until another takes its place. */
  firstPhoto: FirstPhoto | null;
  isPicking: boolean;
  lastPick: LastPick | null;
  photoError: PhotoError | null;
  /** By the server's clock: the time of the latest photo, or with none, of the last edit. */
  seenAt: number | null;
  /** A form that nobody has touched leaves no draft. */
  isTouched: boolean;
  /** False while the latest change is in memory alone, because storage refused it. */
  isStored: boolean;
  phase: 'editing' | 'saving' | 'saved' | 'discarded';
}

export function photoCountOf({ photos, waitingPhotos }: DraftState): number {
  return photos.length + waitingPhotos.length;
}

/** A draft of 1.0.0 says only when it was last stored, which stands in for its photo's time. */
function firstPhotoOf({ firstPhoto, localPhotoPaths, savedAt }: StoredDraft): FirstPhoto | null {
  if (firstPhoto !== undefined || localPhotoPaths.length === 0) return firstPhoto ?? null;
  return { source: 'camera', pickerOpenedAt: 0, pickedAt: savedAt, takenAt: savedAt, point: null };
}

export function openingState<Fields>(fields: Fields, stored?: StoredDraft): DraftState<Fields> {
  return {
    fields,
    photos: stored?.localPhotoPaths ?? [],
    waitingPhotos: stored?.waitingPhotos ?? [],
    unstoredPhotos: [],
    firstPhoto: stored ? firstPhotoOf(stored) : null,
    isPicking: stored?.isPicking ?? false,
    lastPick: stored?.lastPick ?? null,
    photoError: null,
    seenAt: stored?.seenAt ?? stored?.savedAt ?? null,
    isTouched: stored !== undefined,
    isStored: true,
    phase: 'editing',
  };
}
