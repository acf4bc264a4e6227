import { setImmediate as nextTurn } from 'node:timers/promises';
import { buildTrail, TRAIL_SPAN_MS, type RawPing, type Trail } from '@road-inspect/domain';
import type { Services } from '../services';
import { findVehicle } from './provisioning';

/** A day can hold 86,400 pings. It is read in parts, so that other requests are served between them. */
const PINGS_PER_READ = 5000;

export async function loadTrail(
  { database, now }: Services,
  orgId: string,
  vehicleId: string,
): Promise<Trail> {
  await findVehicle(database.read, orgId, vehicleId);
  const start = now() - TRAIL_SPAN_MS;
  const pings: RawPing[] = [];
  for (;;) {
    const part = await database.read
      .selectFrom('pings')
      .select(['lat', 'lng', 'speedKmh', 'heading', 'recordedAt'])
      .where('vehicleId', '=', vehicleId)
      .where('recordedAt', '>', pings.at(-1)?.recordedAt ?? start)
      .orderBy('recordedAt')
      .limit(PINGS_PER_READ)
      .execute();
    pings.push(...part);
    if (part.length < PINGS_PER_READ) return buildTrail(pings);
    await nextTurn();
  }
}
