import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@road-inspect/domain';
import { repeatingJob } from '../repeating-job';
import type { Services } from '../services';

export const DEFAULT_PING_RETENTION_DAYS = 7;
const PINGS_PER_DELETE = 5000;

/** Deletes the pings past their time, in short writes, so that ingest never waits for long. */
export async function prunePings(
  { database, now, pingRetentionDays }: Services,
  signal?: AbortSignal,
): Promise<void> {
  const cutoff = now() - pingRetentionDays * DAY_MS;
  const vehicles = await database.read.selectFrom('positions').select('vehicleId').execute();
  for (const { vehicleId } of vehicles) {
    while (!signal?.aborted) {
      await nextTurn();
      const oldest = database.read
        .selectFrom('pings')
        .select('recordedAt')
        .where('vehicleId', '=', vehicleId)
        .where('recordedAt', '<', cutoff)
        .orderBy('recordedAt')
        .limit(PINGS_PER_DELETE);
      const { upTo } = await database.read
        .selectFrom(oldest.as('oldest'))
        .select(({ fn }) => fn.max<number | null>('recordedAt').as('upTo'))
        .executeTakeFirstOrThrow();
      if (upTo === null) break;
      await database.write(({ db }) =>
        db
          .deleteFrom('pings')
          .where('vehicleId', '=', vehicleId)
          .where('recordedAt', '<=', upTo)
          .execute(),
      );
    }
  }
}

export const pingPruning = repeatingJob(HOUR_MS, prunePings);
