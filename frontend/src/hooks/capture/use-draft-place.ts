import { distanceM, SECOND_MS, type LatLng } from '@road-inspect/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  farApartM,
  followFix,
  GPS_TIMEOUT_MS,
  isFromElsewhere,
  isPastPhoto,
  placedByHand,
  placeOfFreshFix,
  placeOfPhoto,
  type Place,
} from '@/src/application/capture/place';
import type { DraftHandle } from '@/src/application/outbox/draft';
import { useNow } from '../use-now';
import { usePosition } from '../use-position';

const SAME_SPOT_M = 10;

export interface PlacedDraft extends DraftHandle<{ place: Place | null }> {
  edit(patch: { place: Place | null }): void;
  autofill(patch: { place: Place | null }): void;
}

export interface DraftPlace {
  place: Place | null;
  /** Where the user stands, while the GPS knows. */
  here: Place | null;
  /** Why there is no pin. `late`: no fix came in time for the photo. `elsewhere`: the photo is an old one. */
  wait: 'searching' | 'slow' | 'denied' | 'late' | 'elsewhere';
  placeAt(point: LatLng): void;
  /** Null while there is no fresh fix, or the pin is already on it. */
  moveToMe: (() => void) | null;
  /** Null unless the photo says where it was taken, and the pin is far from there. */
  moveToPhoto: (() => void) | null;
}

/** Keeps a draft's pin in step with the GPS and its first photo. Fixes are timed by the phone's own clock. */
export function useDraftPlace(draft: PlacedDraft): DraftPlace {
  const { status, fix } = usePosition({ ask: true });
  const {
    fields: { place },
    firstPhoto: photo,
    isTouched,
  } = useStore(draft.store);
  const [openedAt] = useState(Date.now);
  // With no photo to say where the thing is, a draft that is taken up again is about where it was left.
  const [staysPut] = useState(draft.form.maxPhotos === 0 && isTouched && place !== null);
  // Fixes grow old, and timeout runs out, with no event.
  useNow(SECOND_MS);

  useEffect(() => {
    if (staysPut) return;
    const { fields, firstPhoto, isPicking } = draft.store.getState();
    const next = followFix(fields.place, fix, { now: Date.now(), photo: firstPhoto, isPicking });
    if (next !== fields.place) draft.autofill({ place: next });
  });

  const now = Date.now();
  function wait(): DraftPlace['wait'] {
    if (photo && isFromElsewhere(photo)) return 'elsewhere';
    if (status === 'denied') return 'denied';
    if (here && isPastPhoto(photo, now)) return 'late';
    return now - openedAt < GPS_TIMEOUT_MS ? 'searching' : 'slow';
  }
  const here = placeOfFreshFix(fix, now);
  const isElsewhere =
    here && (!place || place.placedByHand || distanceM(place, here) > SAME_SPOT_M);
  const photoPlace = photo?.point ? placeOfPhoto(photo.point) : null;
  return {
    place,
    here,
    wait: wait(),
    placeAt: (point) => draft.edit({ place: placedByHand(point) }),
    // Chosen after the photo, it is the user's word, and no longer the GPS's to move.
    moveToMe: isElsewhere
      ? () => draft.edit({ place: photo ? { ...here, fixedAt: null } : here })
      : null,
    moveToPhoto:
      place && farApartM(place, photoPlace) ? () => draft.edit({ place: photoPlace }) : null,
  };
}
