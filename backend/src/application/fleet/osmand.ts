import {
  idSchema,
  parseOrRefuse,
  problem,
  toTimestamp,
  type IngestReply,
  type PingRow,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Services } from '../services';
import { ingestPings } from './ingest-pings';
import { plateKeyOf } from './provisioning';

// The OsmAnd protocol, as Traccar describes it at https://www.traccar.org/osmand/.

const KMH_PER_UNIT = { kn: 1.852, mps: 3.6, kmh: 1 };
/** As seconds this is in the year 5138, and as milliseconds in 1973. */
const MIN_EPOCH_MS = 1e11;

export interface TrackerReport {
  /** A vehicle's id or its plate. */
  sender: string;
  hasFix: boolean;
  ping: Omit<PingRow, 'vehicleId'>;
}

/** Seconds or milliseconds since the epoch, ISO 8601, or "yyyy-MM-dd HH:mm:ss", which is read as UTC. */
function epochMsOf(text: string): number {
  if (/^\d+(\.\d+)?$/.test(text)) return Number(text) * (Number(text) < MIN_EPOCH_MS ? 1000 : 1);
  // An unescaped plus before the offset arrives as a space.
  const [, date, time, zone = 'Z'] =
    /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(Z|[-+ ]\d\d:?\d\d)?$/.exec(text) ?? [];
  return Date.parse(`${date}T${time}${zone.replace(' ', '+')}`);
}

const timeSchema = z
  .string()
  .transform((text) => new Date(epochMsOf(text)))
  .pipe(z.date('Not a time that the protocol allows'));

const formSchema = z.object({
  id: z.string(),
  valid: z.stringbool().default(true),
  timestamp: timeSchema.optional(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  speed: z.coerce.number().optional(),
  speedUnit: z.enum(['kn', 'mps', 'kmh']).default('kn'),
  bearing: z.coerce.number().optional(),
});

const jsonSchema = z.object({
  device_id: z.union([z.string(), z.number()]),
  location: z.object({
    timestamp: timeSchema,
    coords: z.object({
      latitude: z.number(),
      longitude: z.number(),
      speed: z.number().nullish(),
      heading: z.number().nullish(),
    }),
  }),
});

/** Phones send -1 for a speed or heading that they do not know. */
function known(value: number | null = null, factor = 1): number | null {
  return value === null || value < 0 ? null : value * factor;
}

/** Query or form parameters. Speed is in knots, unless `speedUnit` says otherwise. */
export function reportOfParameters(parameters: URLSearchParams, now: number): TrackerReport {
  const given = Object.fromEntries([...parameters].filter(([, value]) => value !== ''));
  // A report with no place at all, such as a bare battery level, counts as one with no fix.
  const [lat, lon] = given.location?.split(',') ?? (given.lat || given.lon ? [] : [0, 0]);
  const aliases = { id: given.deviceid, bearing: given.heading, lat, lon };
  const form = parseOrRefuse(formSchema, { ...aliases, ...given });
  return {
    sender: form.id,
    hasFix: form.valid,
    ping: {
      lat: form.lat,
      lng: form.lon,
      speedKmh: known(form.speed, KMH_PER_UNIT[form.speedUnit]),
      heading: known(form.bearing),
      recordedAt: toTimestamp(form.timestamp?.getTime() ?? now),
    },
  };
}

/** The JSON form of Traccar Client 9 and later. Speed is in metres a second. */
export function reportOfJson(body: unknown): TrackerReport {
  const { device_id: sender, location } = parseOrRefuse(jsonSchema, body);
  return {
    sender: String(sender),
    hasFix: true,
    ping: {
      lat: location.coords.latitude,
      lng: location.coords.longitude,
      speedKmh: known(location.coords.speed, KMH_PER_UNIT.mps),
      heading: known(location.coords.heading),
      recordedAt: location.timestamp.toISOString(),
    },
  };
}

/** A useless fix is answered as a refused row, not as an error, or the app would resend it for ever. */
export async function ingestTrackerReport(
  services: Services,
  orgId: string,
  { sender, hasFix, ping }: TrackerReport,
): Promise<IngestReply> {
  const { data: id } = idSchema.safeParse(sender);
  const vehicle = await services.database.read
    .selectFrom('vehicles')
    .select('id')
    .where('orgId', '=', orgId)
    .where(id ? 'id' : 'plateKey', '=', id ?? plateKeyOf(sender))
    .executeTakeFirstOrThrow(() => problem('invalid_input', 'id: no vehicle has this id or plate'));
  if (!hasFix)
    return { results: [{ outcome: 'refused', reason: 'valid: the tracker has no fix' }] };
  return ingestPings(services, orgId, [{ ...ping, vehicleId: vehicle.id }]);
}
