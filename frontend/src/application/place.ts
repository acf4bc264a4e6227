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

export const FRESH_FIX_MS = 30 * SECOND_MS;
/** How long a form waits for the GPS before it offers placing the pin by hand. */
export const GPS_PATIENCE_MS = 10 * SECOND_MS;
/** Beyond this a crew may not find the spot, so the form asks for a look at the pin. */
export const ROUGH_ACCURACY_M = 25;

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

function placeOfFix({ lat, lng, accuracyM, takenAt }: Fix): Place {
  return { lat, lng, accuracyM, placedByHand: false, fixedAt: takenAt };
}

/** A fix of the same spot with a smaller error, as opposed to a fix of where the user has walked on to. */
function refines(place: Place, fix: Fix): boolean {
  if (place.accuracyM === null || fix.accuracyM === null) return false;
  return fix.accuracyM < place.accuracyM && distanceM(place, fix) <= place.accuracyM;
}

/**
 * Where the pin belongs now. It follows the user until the first photo anchors it, since that is taken
 * at the spot. A pin placed by hand never moves. Returns `place` itself when nothing changes.
 */
export function followFix(
  place: Place | null,
  fix: Fix | null,
  { now, isAnchored }: { now: number; isAnchored: boolean },
): Place | null {
  if (place && place.fixedAt === null) return place;
  const isFresh = (at: number | null): boolean => at !== null && now - at <= FRESH_FIX_MS;
  const usable = fix && isFresh(fix.takenAt) && isRealPosition(fix) ? fix : null;
  if (place && isAnchored) return usable && refines(place, usable) ? placeOfFix(usable) : place;
  if (usable) return usable.takenAt === place?.fixedAt ? place : placeOfFix(usable);
  return place && isFresh(place.fixedAt) ? place : null;
}
