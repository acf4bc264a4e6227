import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Queries } from '../../adapters/database/database';
import type { TrackRow } from '../../adapters/database/tables/coverage';
import type { VehicleRow } from '../../adapters/database/tables/fleet';
import { sha256, uuidOfHash } from '../../adapters/hash';
import { cleanTrack, goesSomewhere } from './matching/clean-track';
import { forEachInSlices } from './matching/time-slices';
import type { PingWindows } from './ping-queue';
import { decodeRuns, encodeRuns, MARGIN_MS, WINDOW_MS } from './track-windows';

const ROWS_PER_READ = 100;

export interface QueuedPings {
  rowIds: string[];
  windowsByVehicle: Map<string, Set<number>>;
}

export async function readPingQueue(db: Queries): Promise<QueuedPings> {
  const queued: QueuedPings = { rowIds: [], windowsByVehicle: new Map() };
  for (;;) {
    const after = queued.rowIds.at(-1);
    const rows = await db
      .selectFrom('unmatchedPings')
      .selectAll()
      .$if(after !== undefined, (query) => query.where('id', '>', after ?? ''))
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
    await forEachInSlices(rows, ({ id, windows }) => {
      queued.rowIds.push(id);
      for (const [vehicleId, starts] of Object.entries(JSON.parse(windows) as PingWindows)) {
        const known = queued.windowsByVehicle.get(vehicleId) ?? new Set();
        for (const start of starts) known.add(start);
        queued.windowsByVehicle.set(vehicleId, known);
      }
    });
    if (rows.length < ROWS_PER_READ) return queued;
    await yieldToRequests();
  }
}

/** The travel in one window of a vehicle's pings while its camera worked. Null if nothing is to change. */
export async function trackOfPings(
  db: Queries,
  vehicle: VehicleRow & { deviceId: string },
  startAt: number,
): Promise<TrackRow | null> {
  const { id: vehicleId, orgId, name, deviceId } = vehicle;
  const id = uuidOfHash(sha256(`${vehicleId} ${startAt}`));
  const [from, to, readAt] = [startAt - MARGIN_MS, startAt + WINDOW_MS + MARGIN_MS, Date.now()];
  const pings = await db
    .selectFrom('pings')
    .select(['lat', 'lng', 'recordedAt'])
    .where('vehicleId', '=', vehicleId)
    .where('recordedAt', '>=', from)
    .where('recordedAt', '<', to)
    .orderBy('recordedAt')
    .execute();
  const [first] = pings;
  if (!first) return null;
  const faults = await db
    .selectFrom('cameraFaults')
    .select(['fromAt', 'toAt'])
    .where('deviceId', '=', deviceId)
    .where('fromAt', '<', to)
    .where(({ eb, or }) => or([eb('toAt', 'is', null), eb('toAt', '>', from)]))
    .orderBy('fromAt')
    .execute();
  const stored = await db
    .selectFrom('tracks')
    .select('runs')
    .where('id', '=', id)
    .executeTakeFirst();

  // What is stored from before the first ping came from pings that have since been pruned.
  const runs = decodeRuns(stored?.runs ?? '[]')
    .map((run) => run.filter(({ recordedAt }) => recordedAt < first.recordedAt))
    .filter(goesSomewhere);
  let workingFrom = from;
  for (const { fromAt, toAt } of [...faults, { fromAt: to, toAt: null }]) {
    runs.push(
      ...cleanTrack(pings.filter(({ recordedAt: at }) => at >= workingFrom && at < fromAt)),
    );
    workingFrom = Math.max(workingFrom, toAt ?? to);
  }
  if (runs.length === 0 && !stored) return null;
  return {
    id,
    orgId,
    vehicleId,
    userId: null,
    name,
    startAt,
    readAt,
    runs: encodeRuns(runs),
    passedM: 0,
    isDue: 0,
  };
}
