import { SECOND_MS } from '@road-inspect/domain';
import { sql } from 'kysely';
import pg from 'pg';
import { batchesOf } from '../database/batches';
import type { Queries } from '../database/database';
import type { Change } from './change';

const CHANNEL = 'road_inspect_changes';
/** A NOTIFY payload must stay under 8,000 bytes. */
const IDS_PER_NOTIFICATION = 190;
const RECOUNTS_PER_NOTIFICATION = 25;
/** Without it, the system probes a silent link only after two hours. */
const KEEP_ALIVE_MS = 10 * SECOND_MS;

function partsOf(change: Change): Change[] {
  if ('ids' in change)
    return batchesOf(change.ids, IDS_PER_NOTIFICATION).map((ids) => ({ ...change, ids }));
  if (change.kind !== 'recounts') return [change];
  return batchesOf(change.recounts, RECOUNTS_PER_NOTIFICATION).map((recounts) => ({
    ...change,
    recounts,
  }));
}

export async function notify(db: Queries, changes: Change[]): Promise<void> {
  const payloads = changes.flatMap(partsOf).map((change) => JSON.stringify(change));
  if (payloads.length === 0) return;
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    db,
  );
}

export async function listenForNotifications(
  url: string,
  listener: (change: Change | null) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    });
    client.on('notification', ({ payload = '' }) => listener(JSON.parse(payload) as Change));
    // A lost connection also ends the client, which is where it is handled.
    client.on('error', () => undefined);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (stopped) return;
    retry = setTimeout(() => void connect().then(() => listener(null), reconnectSoon), SECOND_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
