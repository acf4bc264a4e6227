import {
  distanceM,
  isRealPosition,
  latSchema,
  lngSchema,
  SECOND_MS,
  type LatLng,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Fix } from '@/src/services/gps';

const FRESH_FIX_MS = 30 * SECOND_MS;
/** How long a form waits for the GPS before it offers placing the pin by hand. */
export const GPS_TIMEOUT_MS = 10 * SECOND_MS;
/** Beyond this a crew may not find the spot, so the form asks for a look at the pin. */
export const ROUGH_ACCURACY_M = 25;
/** Android pauses the GPS behind its camera, so the fix of where a photo was taken comes just after it. */
const AFTER_CAMERA_MS = 5 * SECOND_MS;

/** Where a report is pinned, and how the pin got there. */
export const placeSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  /** The time of the GPS fix. Null for a pin that did not come from one. */
  fixedAt: z.number().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export function placedByHand({ lat, lng }: LatLng): Place {
  return { lat, lng, accuracyM: null, placedByHand: true, fixedAt: null };
}

export function placeOfAsset({ lat, lng }: LatLng): Place {
  return { lat, lng, accuracyM: null, placedByHand: false, fixedAt: null };
}

/** The fields that a record takes from its pin. */
export function recordedPlace({ fixedAt: _fixedAt, ...recorded }: Place): Omit<Place, 'fixedAt'> {
  return recorded;
}

/** A fix of the same spot with a smaller error, as opposed to a fix of where the user has walked on to. */
function refines(place: Place, fix: Fix): boolean {
  if (place.accuracyM === null || fix.accuracyM === null) return false;
  return fix.accuracyM < place.accuracyM && distanceM(place, fix) <= place.accuracyM;
}

/** Null for a fix that is too old to say where the user is, or that is no position at all. */
export function placeOfFreshFix(fix: Fix | null, now: number): Place | null {
  if (!fix || now - fix.takenAt > FRESH_FIX_MS || !isRealPosition(fix)) return null;
  const { lat, lng, accuracyM, takenAt } = fix;
  return { lat, lng, accuracyM, placedByHand: false, fixedAt: takenAt };
}

/**
 * Where the pin belongs now. It follows the user until the first photo, which is taken at the spot, and
 * stays there. A pin that did not come from the GPS never moves. Gives `place` itself for no change.
 */
export function followFix(
  place: Place | null,
  fix: Fix | null,
  { now, photoAt }: { now: number; photoAt: number | null },
): Place | null {
  const here = placeOfFreshFix(fix, now);
  if (!place) return here;
  if (place.fixedAt === null) return place;
  if (!fix || !here) return photoAt === null && now - place.fixedAt > FRESH_FIX_MS ? null : place;
  if (fix.takenAt === place.fixedAt) return place;
  const isAtTheSpot = photoAt === null || fix.takenAt <= photoAt + AFTER_CAMERA_MS;
  return isAtTheSpot || refines(place, fix) ? here : place;
}
