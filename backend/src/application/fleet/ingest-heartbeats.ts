import { clockFault, heartbeatRowSchema, type IngestReply } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import type { DeviceRow } from '../../adapters/database/tables/fleet';
import { noteCameraHealth } from '../coverage/ping-queue';
import { refuse, screenRows } from '../ingest/screening';
import type { Services } from '../services';
import { fleetLockOf } from './provisioning';

function wholePercent(value: number | null = null): number | null {
  return value === null ? null : Math.round(value);
}

async function loadDeviceRows(
  db: Queries,
  orgId: string,
  ids: string[],
): Promise<Map<string, DeviceRow>> {
  const devices = new Map<string, DeviceRow>();
  for (const batch of batchesOf([...new Set(ids)])) {
    const rows = await db.selectFrom('devices').selectAll().where('id', 'in', batch).execute();
    for (const row of rows) if (row.orgId === orgId) devices.set(row.id, row);
  }
  return devices;
}

async function saveVitals(db: Queries, devices: DeviceRow[]): Promise<void> {
  for (const batch of batchesOf(devices)) {
    await db
      .insertInto('devices')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          lastHeartbeatAt: ref('excluded.lastHeartbeatAt'),
          health: ref('excluded.health'),
          batteryPct: ref('excluded.batteryPct'),
          storagePct: ref('excluded.storagePct'),
        })),
      )
      .execute();
  }
}

/** A device keeps only its newest heartbeat, so an older one counts as a duplicate. */
export async function ingestHeartbeats(
  services: Services,
  orgId: string,
  items: readonly unknown[],
): Promise<IngestReply> {
  const arrivedAt = services.now();
  const { results, accepted } = screenRows(items, heartbeatRowSchema, (row) => {
    const lastHeartbeatAt = row.recordedAt ? Date.parse(row.recordedAt) : arrivedAt;
    return (
      clockFault('recordedAt', lastHeartbeatAt, arrivedAt) ?? {
        id: row.deviceId,
        lastHeartbeatAt,
        health: row.health,
        batteryPct: wholePercent(row.batteryPct),
        storagePct: wholePercent(row.storagePct),
      }
    );
  });

  await services.database.write(async ({ db, lock, announce }) => {
    await lock(fleetLockOf(orgId));
    const devices = await loadDeviceRows(
      db,
      orgId,
      accepted.map(({ row }) => row.id),
    );
    const changed = new Set<DeviceRow>();
    for (const { row, result } of accepted) {
      const device = devices.get(row.id);
      if (!device) {
        refuse(result, 'deviceId: no such device');
        continue;
      }
      await noteCameraHealth(db, device, row, services);
      if (row.lastHeartbeatAt >= (device.lastHeartbeatAt ?? 0)) {
        changed.add(Object.assign(device, row));
        result.outcome = 'updated';
      }
    }
    await saveVitals(db, [...changed]);
    if (changed.size > 0)
      announce({ kind: 'device', orgId, ids: [...changed].map(({ id }) => id) });
  });
  return { results };
}
