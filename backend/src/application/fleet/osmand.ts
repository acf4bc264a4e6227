import {
  idSchema,
  parseOrRefuse,
  pingRowSchema,
  problem,
  toTimestamp,
  type IngestReply,
  type PingRow,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Queries } from '../../adapters/database/database';
import type { Services } from '../services';
import { ingestPings } from './ingest-pings';
import { plateKeyOf } from './provisioning';

// The OsmAnd protocol, as Traccar describes it at https://www.traccar.org/osmand/.

const KMH_PER_UNIT = { kn: 1.852, mps: 3.6, kmh: 1 };
const ABSENT = ['', 'null'];
/** As seconds this is in the year 5138, and as milliseconds in 1973. */
const MIN_EPOCH_MS = 1e11;

export interface TrackerReport {
  /** A vehicle's id or its plate. */
  sender: string;
  hasFix: boolean;
  recordedAt: number;
  /** Null for the heartbeat of a parked phone. */
  fix: Pick<PingRow, 'lat' | 'lng' | 'speedKmh' | 'heading'> | null;
}

/** Seconds or milliseconds since the epoch, ISO 8601, or "yyyy-MM-dd HH:mm:ss", which is read as UTC. */
function epochMsOf(text: string): number {
  if (/^\d+(\.\d+)?$/.test(text)) return Number(text) * (Number(text) < MIN_EPOCH_MS ? 1000 : 1);
  // An unescaped plus before the offset arrives as a space.
  const [, date, time, zone = 'Z'] =
    /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(Z|[-+ ]\d\d:?\d\d)?$/.exec(text) ?? [];
  return Date.parse(`${date}T${time}${zone.replace(' ', '+')}`);
}

/** These apps resend a failed report for ever, so an unreadable optional value counts as absent. */
function ifReadable<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

const timeSchema = z
  .string()
  .transform((text) => new Date(epochMsOf(text)))
  .pipe(z.date());

const formSchema = z.object({
  id: z.string(),
  valid: ifReadable(z.stringbool()),
  timestamp: ifReadable(timeSchema),
  speed: ifReadable(z.coerce.number()),
  speedUnit: ifReadable(z.enum(['kn', 'mps', 'kmh']).default('kn')),
  bearing: ifReadable(z.coerce.number()),
});

const placeSchema = z.object({ lat: z.coerce.number(), lon: z.coerce.number() });

const jsonSchema = z.object({
  device_id: z.union([z.string(), z.number()]),
  location: z.object({
    timestamp: ifReadable(timeSchema),
    coords: z
      .object({
        latitude: z.number(),
        longitude: z.number(),
        speed: ifReadable(z.number()),
        heading: ifReadable(z.number()),
      })
      .nullish(),
  }),
});

/** Phones send -1 for a speed or heading that they do not know. A ping leaves out such a value. */
function motionOf(speedKmh = -1, heading = -1): Pick<PingRow, 'speedKmh' | 'heading'> {
  const known = (field: 'speedKmh' | 'heading', value: number): number | null =>
    value >= 0 && pingRowSchema.shape[field].safeParse(value).success ? value : null;
  return { speedKmh: known('speedKmh', speedKmh), heading: known('heading', heading) };
}

/** Query or form parameters. Speed is in knots, unless `speedUnit` says otherwise. */
export function reportOfParameters(parameters: URLSearchParams, now: number): TrackerReport {
  const given = Object.fromEntries([...parameters].filter(([, value]) => !ABSENT.includes(value)));
  const [lat, lon] = given.location?.split(',') ?? [given.lat, given.lon];
  const form = parseOrRefuse(formSchema, { id: given.deviceid, bearing: given.heading, ...given });
  const place = lat || lon ? parseOrRefuse(placeSchema, { lat, lon }) : null;
  const speedKmh = form.speedUnit && form.speed && form.speed * KMH_PER_UNIT[form.speedUnit];
  return {
    sender: form.id,
    hasFix: form.valid ?? true,
    recordedAt: form.timestamp?.getTime() ?? now,
    fix: place && { lat: place.lat, lng: place.lon, ...motionOf(speedKmh, form.bearing) },
  };
}

/** The JSON form of Traccar Client 9. Speed is in metres a second. */
export function reportOfJson(body: unknown, now: number): TrackerReport {
  const { device_id: sender, location } = parseOrRefuse(jsonSchema, body);
  const { coords, timestamp } = location;
  return {
    sender: String(sender),
    hasFix: true,
    recordedAt: timestamp?.getTime() ?? now,
    fix: coords
      ? {
          lat: coords.latitude,
          lng: coords.longitude,
          ...motionOf(coords.speed && coords.speed * KMH_PER_UNIT.mps, coords.heading),
        }
      : null,
  };
}

/** Where the vehicle last was, standing still. A heartbeat from before then says nothing new. */
async function restingFix(
  db: Queries,
  vehicleId: string,
  recordedAt: number,
): Promise<TrackerReport['fix']> {
  const last = await db
    .selectFrom('positions')
    .select(['lat', 'lng', 'heading'])
    .where('vehicleId', '=', vehicleId)
    .where('recordedAt', '<=', recordedAt)
    .executeTakeFirst();
  return last ? { ...last, speedKmh: 0 } : null;
}

/** A useless fix is answered as a refused row, not as an error, or the app would resend it for ever. */
export async function ingestTrackerReport(
  services: Services,
  { orgId, vehicleId }: { orgId: string; vehicleId: string },
  { sender, hasFix, recordedAt, fix }: TrackerReport,
): Promise<IngestReply> {
  const db = services.database.read;
  const { data: id } = idSchema.safeParse(sender);
  const named = await db
    .selectFrom('vehicles')
    .select('id')
    .where('orgId', '=', orgId)
    .where(id ? 'id' : 'plateKey', '=', id ?? plateKeyOf(sender))
    .executeTakeFirstOrThrow(() => problem('invalid_input', 'id: no vehicle has this id or plate'));
  if (named.id !== vehicleId) throw problem('forbidden', 'id: this key belongs to another vehicle');

  const refused = (reason: string): IngestReply => ({ results: [{ outcome: 'refused', reason }] });
  if (fix && !hasFix) return refused('valid: the tracker has no fix');
  const place = fix ?? (await restingFix(db, vehicleId, recordedAt));
  if (!place) return refused('lat, lon: absent, and the vehicle has no earlier position');
  return ingestPings(services, orgId, [
    { ...place, vehicleId, recordedAt: toTimestamp(recordedAt) },
  ]);
}
