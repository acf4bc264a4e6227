import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type DeviceHealth } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { DeviceRow } from '../../adapters/database/tables/fleet';
import type { Services } from '../services';
import { windowsReading } from './track-windows';

/** A fault that is reported late, behind newer heartbeats, is taken to have lasted this long. */
const LATE_FAULT_MS = 5 * MINUTE_MS;

/** The windows in which something changed for each vehicle. */
export type PingWindows = Record<string, number[]>;

/** One row however many pings there are, so that ingest is hardly slowed. */
export async function queueForMatching(
  db: Queries,
  periods: Iterable<{ vehicleId: string; recordedAt: number; until?: number }>,
): Promise<void> {
  const windows: PingWindows = {};
  for (const { vehicleId, recordedAt, until } of periods) {
    const starts = (windows[vehicleId] ??= []);
    for (const start of windowsReading(recordedAt, until))
      if (!starts.includes(start)) starts.push(start);
  }
  if (Object.keys(windows).length === 0) return;
  await db
    .insertInto('unmatchedPings')
    .values({ id: randomUUID(), windows: JSON.stringify(windows) })
    .execute();
}

/** Keeps the periods in which a camera was faulty. `device` is as it was before this heartbeat. */
export async function noteCameraHealth(
  db: Queries,
  device: DeviceRow,
  { health, lastHeartbeatAt: at }: { health: DeviceHealth; lastHeartbeatAt: number },
  { now, pingRetentionDays }: Services,
): Promise<void> {
  const isLate = at < (device.lastHeartbeatAt ?? 0);
  const isFault = health === 'fault';
  if (isLate ? !isFault : isFault === (device.health === 'fault')) return;
  const toAt = isLate ? at + LATE_FAULT_MS : null;
  if (isFault) {
    await db
      .insertInto('cameraFaults')
      .values({ deviceId: device.id, fromAt: at, toAt })
      .onConflict((conflict) =>
        isLate
          ? conflict.doNothing()
          : conflict.columns(['deviceId', 'fromAt']).doUpdateSet({ toAt }),
      )
      .execute();
  } else {
    await db
      .updateTable('cameraFaults')
      .set({ toAt: at })
      .where('deviceId', '=', device.id)
      .where('toAt', 'is', null)
      .execute();
  }
  const vehicles = await db
    .selectFrom('vehicles')
    .select('id')
    .where('deviceId', '=', device.id)
    .execute();
  const recordedAt = Math.max(at, now() - pingRetentionDays * DAY_MS);
  await queueForMatching(
    db,
    vehicles.map(({ id }) => ({ vehicleId: id, recordedAt, until: toAt ?? now() })),
  );
}
