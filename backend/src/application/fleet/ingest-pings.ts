import {
  clockFault,
  DAY_MS,
  pingRowSchema,
  Tracker,
  type IngestReply,
  type PingRow,
  type RawPing,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { PositionRow, StoredPing } from '../../adapters/database/tables/fleet';
import { queueForMatching } from '../coverage/ping-queue';
import { refuse, screenRows, type Screened } from '../ingest/screening';
import type { Services } from '../services';
import { fleetLockOf } from './provisioning';

/** Six decimals of a degree are 11 cm. More would only lengthen every event. */
const DEGREE_STEPS = 1e6;

type Accepted = Screened<StoredPing>['accepted'];

function rounded(value: number, steps: number): number {
  return Math.round(value * steps) / steps;
}

function toStoredPing(row: PingRow, now: number, retentionDays: number): StoredPing | string {
  const { vehicleId, speedKmh = null, heading = null } = row;
  const [lat, lng] = [rounded(row.lat, DEGREE_STEPS), rounded(row.lng, DEGREE_STEPS)];
  const recordedAt = Date.parse(row.recordedAt);
  if (lat === 0 && lng === 0) return 'lat, lng: 0,0 is what a receiver sends when it has no fix';
  if (recordedAt < now - retentionDays * DAY_MS)
    return `recordedAt: older than the ${retentionDays} days that pings are kept`;
  return (
    clockFault('recordedAt', recordedAt, now) ?? {
      vehicleId,
      recordedAt,
      lat,
      lng,
      speedKmh: speedKmh === null ? null : rounded(speedKmh, 100),
      heading: heading === null ? null : Math.round(heading) % 360,
    }
  );
}

/** A tracker for each of these vehicles that belongs to the organization, and which of them carry a camera. */
async function loadTrackers(
  db: Queries,
  orgId: string,
  ids: string[],
): Promise<{ trackers: Map<string, Tracker>; withCamera: Set<string> }> {
  const withCamera = new Set<string>();
  const trackers = new Map<string, Tracker>();
  for (const batch of batchesOf(ids)) {
    const vehicles = await db
      .selectFrom('vehicles')
      .select(['id', 'orgId', 'deviceId'])
      .where('id', 'in', batch)
      .execute();
    for (const vehicle of vehicles) {
      if (vehicle.orgId === orgId) trackers.set(vehicle.id, new Tracker());
      if (vehicle.deviceId) withCamera.add(vehicle.id);
    }
    const positions = await db
      .selectFrom('positions')
      .selectAll()
      .where('vehicleId', 'in', batch)
      .execute();
    for (const position of positions) {
      if (!trackers.has(position.vehicleId)) continue;
      trackers.set(
        position.vehicleId,
        new Tracker(position, JSON.parse(position.doubted) as RawPing[]),
      );
    }
  }
  return { trackers, withCamera };
}

/** Stores the pings that are not stored yet, marks their results, and returns them. */
async function storeNewPings(db: Queries, accepted: Accepted): Promise<StoredPing[]> {
  const keyOf = (ping: { vehicleId: string; recordedAt: number }): string =>
    ping.vehicleId + ping.recordedAt;
  const inserted = await insertMany(
    db,
    'pings',
    accepted.map(({ row }) => row),
    (insert) =>
      insert.onConflict((conflict) => conflict.doNothing()).returning(['vehicleId', 'recordedAt']),
  );
  const insertedKeys = new Set(inserted.map(keyOf));
  const stored: StoredPing[] = [];
  for (const { row, result } of accepted) {
    if (!insertedKeys.delete(keyOf(row))) continue;
    result.outcome = 'created';
    stored.push(row);
  }
  return stored;
}

async function savePositions(db: Queries, positions: PositionRow[]): Promise<void> {
  await insertMany(db, 'positions', positions, (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('vehicleId').doUpdateSet(({ ref }) => ({
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
        speedKmh: ref('excluded.speedKmh'),
        heading: ref('excluded.heading'),
        recordedAt: ref('excluded.recordedAt'),
        doubted: ref('excluded.doubted'),
      })),
    ),
  );
}

/** Every good ping joins the history. Only the newest plausible one moves its vehicle's pin. */
export async function ingestPings(
  { database, now, pingRetentionDays }: Services,
  orgId: string,
  items: readonly unknown[],
  onlyVehicleId: string | null = null,
): Promise<IngestReply> {
  const arrivedAt = now();
  const { results, accepted } = screenRows(items, pingRowSchema, (row) =>
    onlyVehicleId !== null && row.vehicleId !== onlyVehicleId
      ? 'vehicleId: this key belongs to another vehicle'
      : toStoredPing(row, arrivedAt, pingRetentionDays),
  );
  if (accepted.length === 0) return { results };
  accepted.sort((one, other) => one.row.recordedAt - other.row.recordedAt);

  await database.write(async ({ db, lock, announce }) => {
    await lock(fleetLockOf(orgId));
    const { trackers, withCamera } = await loadTrackers(db, orgId, [
      ...new Set(accepted.map(({ row }) => row.vehicleId)),
    ]);
    const ownPings = accepted.filter(({ row, result }) => {
      if (!trackers.has(row.vehicleId)) refuse(result, 'vehicleId: no such vehicle');
      return result.outcome !== 'refused';
    });

    const moved = new Set<string>();
    const stored = await storeNewPings(db, ownPings);
    await queueForMatching(
      db,
      stored.filter(({ vehicleId }) => withCamera.has(vehicleId)),
    );
    for (const ping of stored) {
      if (trackers.get(ping.vehicleId)?.follow(ping).length) moved.add(ping.vehicleId);
    }
    const positions = [...trackers].flatMap(([vehicleId, { latest, doubted }]) =>
      latest && (moved.has(vehicleId) || doubted.length > 0)
        ? { ...latest, vehicleId, doubted: JSON.stringify(doubted) }
        : [],
    );
    await savePositions(db, positions);
    if (moved.size > 0) announce({ kind: 'position', orgId, ids: [...moved] });
  });
  return { results };
}
