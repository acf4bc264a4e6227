import { isRealPosition } from '@road-inspect/domain';
import { z } from 'zod';
import type { PhotoOrigin } from '../../application/photos/photo-ports';

const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;

const timeSchema = z.object({
  DateTimeOriginal: z.string().regex(EXIF_TIME),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(''),
});

/** Android gives signed degrees, and iOS unsigned ones. Both give the hemisphere. */
const pointSchema = z
  .object({
    GPSLatitude: z.number().min(-90).max(90),
    GPSLongitude: z.number().min(-180).max(180),
    GPSLatitudeRef: z.string().catch(''),
    GPSLongitudeRef: z.string().catch(''),
  })
  .transform(({ GPSLatitude: lat, GPSLongitude: lng, GPSLatitudeRef, GPSLongitudeRef }) => ({
    lat: GPSLatitudeRef === 'S' ? -Math.abs(lat) : lat,
    lng: GPSLongitudeRef === 'W' ? -Math.abs(lng) : lng,
  }))
  // Android's picker hides a position by writing zeros over it.
  .refine(isRealPosition);

/** A time with no offset is taken to be in the phone's zone. */
function timeOf(tags: unknown): number | null {
  const { data } = timeSchema.safeParse(tags);
  const [, year, month, day, time] = data?.DateTimeOriginal.match(EXIF_TIME) ?? [];
  return Date.parse(`${year}-${month}-${day}T${time}${data?.OffsetTimeOriginal}`) || null;
}

export function originOfExif(tags: unknown): PhotoOrigin {
  return { takenAt: timeOf(tags), point: pointSchema.safeParse(tags).data ?? null };
}
