import {
  distanceM,
  isRealPosition,
  latSchema,
  lngSchema,
  MINUTE_MS,
  SECOND_MS,
  type LatLng,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Fix } from '@/src/services/gps';
import type { FirstPhoto } from '../outbox/stored-work';

const FRESH_FIX_MS = 30 * SECOND_MS;
/** How long a form waits for the GPS before it offers placing the pin by hand. */
export const GPS_TIMEOUT_MS = 10 * SECOND_MS;
/** Beyond this a crew may not find the spot, so the form asks for a look at the pin. */
export const ROUGH_ACCURACY_M = 25;
/** No one walks or drives away from a photo faster than this. */
const TOP_SPEED_M_PER_MS = 30 / SECOND_MS;
/** Someone who picks a photo this soon after taking it is still at the spot. */
const JUST_TAKEN_MS = 2 * MINUTE_MS;
/** Further than a pin is from someone who is looking at the thing. */
const FAR_M = 100;

/** Where a report is pinned, and how the pin got there. */
export const placeSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  /** The time of the GPS fix. Null for a pin that the GPS may not move. */
  fixedAt: z.number().nullable(),
  isFromPhoto: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export function placedByHand({ lat, lng }: LatLng): Place {
  return { lat, lng, accuracyM: null, placedByHand: true, fixedAt: null };
}

export function placeOfAsset({ lat, lng }: LatLng): Place {
  return { lat, lng, accuracyM: null, placedByHand: false, fixedAt: null };
}

export function placeOfPhoto(point: LatLng): Place {
  return { ...placeOfAsset(point), isFromPhoto: true };
}

/** The fields that a record takes from its pin. */
export function recordedPlace({
  lat,
  lng,
  accuracyM,
  placedByHand,
}: Place): Omit<Place, 'fixedAt' | 'isFromPhoto'> {
  return { lat, lng, accuracyM, placedByHand };
}

/** A fix of the same spot with a smaller error, as opposed to a fix of where the user has walked on to. */
function refines(place: Place, fix: Place): boolean {
  if (place.accuracyM === null || fix.accuracyM === null) return false;
  return fix.accuracyM < place.accuracyM && distanceM(place, fix) <= place.accuracyM;
}

/** Null for a fix that is too old to say where the user is, or that is no position at all. */
export function placeOfFreshFix(fix: Fix | null, now: number): Place | null {
  if (!fix || now - fix.takenAt > FRESH_FIX_MS || !isRealPosition(fix)) return null;
  const { lat, lng, accuracyM, takenAt } = fix;
  return { lat, lng, accuracyM, placedByHand: false, fixedAt: takenAt };
}

/** How far apart two places are, if that is more than their errors and a short walk explain. */
export function farApartM(one: Place, other: Place | null): number | null {
  if (!other) return null;
  const apartM = distanceM(one, other);
  return apartM > FAR_M + (one.accuracyM ?? 0) + (other.accuracyM ?? 0) ? apartM : null;
}

/** A library photo from earlier that does not say where it was taken. The GPS cannot know either. */
export function isFromElsewhere({ source, point, takenAt, pickedAt }: FirstPhoto): boolean {
  return source === 'library' && !point && takenAt !== null && pickedAt - takenAt > JUST_TAKEN_MS;
}

function beforePhoto(place: Place | null, here: Place | null, now: number): Place | null {
  if (here) return here.fixedAt === place?.fixedAt ? place : here;
  return place && now - (place.fixedAt ?? 0) <= FRESH_FIX_MS ? place : null;
}

/** The fix that is nearest in time to the photo, or a more accurate one of the same spot. */
function afterPhoto(place: Place | null, here: Place | null, photo: FirstPhoto): Place | null {
  const photoAt = photo.source === 'camera' ? (photo.takenAt ?? photo.pickedAt) : photo.pickedAt;
  const fixedAt = place?.fixedAt ?? -Infinity;
  const held = fixedAt >= photo.pickerOpenedAt - FRESH_FIX_MS ? place : null;
  if (!here || here.fixedAt === null || here.fixedAt === held?.fixedAt) return held;
  const lateMs = here.fixedAt - photoAt;
  if (lateMs <= 0 || (held && refines(held, here))) return here;
  if (lateMs > FRESH_FIX_MS) return held;
  if (!held) return here;
  // Android pauses the GPS behind its camera, so the fix of a photo's spot often comes just after it.
  const isInReach = distanceM(held, here) <= (here.fixedAt - fixedAt) * TOP_SPEED_M_PER_MS;
  return isInReach && lateMs < photoAt - fixedAt ? here : held;
}

/**
 * Where the pin belongs now. It follows the user until the first photo, and then stays where that was
 * taken. A pin that someone chose never moves. Gives `place` itself for no change.
 */
export function followFix(
  place: Place | null,
  fix: Fix | null,
  { now, photo, isPicking }: { now: number; photo: FirstPhoto | null; isPicking: boolean },
): Place | null {
  if (place && place.fixedAt === null && !place.isFromPhoto) return place;
  // Until the photo comes back, there is no telling which fix belongs to it.
  if (isPicking) return place;
  const here = placeOfFreshFix(fix, now);
  if (!photo) return beforePhoto(place, here, now);
  if (photo.point)
    return place?.isFromPhoto && distanceM(place, photo.point) === 0
      ? place
      : placeOfPhoto(photo.point);
  return isFromElsewhere(photo) ? null : afterPhoto(place, here, photo);
}

/** Whether it is too late for the GPS to say where the photo was taken. */
export function isPastPhoto(photo: FirstPhoto | null, now: number): boolean {
  return photo !== null && now - (photo.takenAt ?? photo.pickedAt) > FRESH_FIX_MS;
}
