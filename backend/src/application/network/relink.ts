import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Transaction } from '../../adapters/database/database';
import { rematchTracks } from '../coverage/rematch';
import { COUNTED_COLUMNS } from '../defects/counts';
import { moveDefectsToRoads } from '../defects/defect-writes';
import type { Services } from '../services';
import { regroupStreets } from '../streets/regroup';
import { inExternalIdOrder, markRevised, ROWS_PER_READ } from './revisions';
import { loadRoadLocator } from './road-locator';

/** Returns the Morton code at which the next batch starts, if there is one. */
async function relinkDefectBatch(
  transaction: Transaction,
  orgId: string,
  from: number,
): Promise<number | undefined> {
  await transaction.lock(orgId);
  const locator = await loadRoadLocator(transaction.db, orgId);
  const rest = transaction.db
    .selectFrom('defects')
    .where('orgId', '=', orgId)
    .where('morton', '>=', from);
  const last = await rest
    .select('morton')
    .orderBy('morton')
    .limit(1)
    .offset(ROWS_PER_READ)
    .executeTakeFirst();
  const defects = await rest
    .select(['id', ...COUNTED_COLUMNS])
    .where('morton', '<=', last?.morton ?? Number.MAX_SAFE_INTEGER)
    .execute();
  await moveDefectsToRoads(transaction, orgId, defects, locator.roadIdAt);
  return last && last.morton + 1;
}

async function relinkAssets({ database }: Services, orgId: string): Promise<void> {
  const locator = await loadRoadLocator(database.read, orgId);
  const pages = inExternalIdOrder((after) =>
    database.read
      .selectFrom('assets')
      .select(['id', 'externalId', 'lat', 'lng', 'roadId'])
      .where('orgId', '=', orgId)
      .where('externalId', '>', after)
      .orderBy('externalId')
      .limit(ROWS_PER_READ)
      .execute(),
  );
  for await (const assets of pages) {
    const moved = assets.filter((asset) => locator.roadIdAt(asset) !== asset.roadId);
    if (moved.length === 0) continue;
    await database.write(async (transaction) => {
      for (const asset of moved) {
        await transaction.db
          .updateTable('assets')
          .set((eb) => ({ roadId: locator.roadIdAt(asset), version: eb('version', '+', 1) }))
          .where('id', '=', asset.id)
          .execute();
      }
      await markRevised(transaction, orgId, 'assets');
    });
  }
}

/** After roads have changed, regroups the streets and gives each asset and defect its nearest road. It announces nothing. */
export async function relinkToRoads(services: Services, orgId: string): Promise<void> {
  await services.database.write((transaction) =>
    regroupStreets(transaction, orgId, services.now()),
  );
  await relinkAssets(services, orgId);
  let next: number | undefined = 0;
  while (next !== undefined) {
    const from: number = next;
    next = await services.database.write((transaction) =>
      relinkDefectBatch(transaction, orgId, from),
    );
    await yieldToRequests();
  }
  await rematchTracks(services, orgId);
}
