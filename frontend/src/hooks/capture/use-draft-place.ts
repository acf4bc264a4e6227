import { distanceM, SECOND_MS, type LatLng } from '@road-inspect/domain';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import {
  followFix,
  GPS_TIMEOUT_MS,
  placedByHand,
  placeOfFreshFix,
  type Place,
} from '@/src/application/capture/place';
import { useNow } from '../use-now';
import { usePosition } from '../use-position';

const SAME_SPOT_M = 10;

export interface PlacedDraft extends DraftHandle<{ place: Place | null }> {
  edit(patch: { place: Place | null }): void;
  autofill(patch: { place: Place | null }): void;
}

export interface DraftPlace {
  place: Place | null;
  /** Why there is no pin yet. `idle`: the form is not taking one from the GPS. */
  wait: 'searching' | 'slow' | 'denied' | 'idle';
  placeAt(point: LatLng): void;
  /** Null while there is no fresh fix, or the pin is already on it. */
  moveToMe: (() => void) | null;
}

/** Keeps a draft's pin in step with the GPS. Fixes are timed by the phone's own clock. */
export function useDraftPlace(
  draft: PlacedDraft,
  { isResumed }: { isResumed: boolean },
): DraftPlace {
  const { status, fix } = usePosition({ ask: true });
  const place = useStore(draft.store, ({ fields }) => fields.place);
  const hasPhoto = useStore(draft.store, ({ photos }) => photos.length > 0);
  const isAtCamera = useStore(
    draft.store,
    ({ isPicking, preparing }) => isPicking || preparing > 0,
  );
  const [openedAt] = useState(Date.now);
  const firstPhotoAt = useRef<number | null>(null);
  // Fixes grow old, and timeout runs out, with no event.
  useNow(SECOND_MS);

  useEffect(() => {
    // A draft that is taken up again is about where it was begun, not where the user is now.
    if (isResumed) return;
    const now = Date.now();
    firstPhotoAt.current = hasPhoto ? (firstPhotoAt.current ?? now) : null;
    const held = draft.store.getState().fields.place;
    const next = followFix(held, fix, {
      now,
      photoAt: firstPhotoAt.current ?? (isAtCamera ? now : null),
    });
    if (next !== held) draft.autofill({ place: next });
  });

  const here = placeOfFreshFix(fix, Date.now());
  const isElsewhere =
    here !== null && (!place || place.placedByHand || distanceM(place, here) > SAME_SPOT_M);
  const searching = Date.now() - openedAt < GPS_TIMEOUT_MS ? 'searching' : 'slow';
  return {
    place,
    wait: status === 'denied' ? 'denied' : isResumed ? 'idle' : searching,
    placeAt: (point) => draft.edit({ place: placedByHand(point) }),
    moveToMe: isElsewhere ? () => draft.edit({ place: here }) : null,
  };
}
