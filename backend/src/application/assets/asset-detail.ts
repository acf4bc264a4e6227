import { toTimestamp, type AssetChange, type AssetDetail } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { loadDefects } from '../defects/defect-records';
import type { Services } from '../services';
import { loadAsset, requireAsset } from './asset-records';
import type { ChangeDetails } from './asset-writes';
import { assetsAwaitingAction } from './failed-assets';

const MAX_HISTORY_ROWS = 50;

async function changesOf(db: Queries, assetId: string): Promise<AssetChange[]> {
  const rows = await db
    .selectFrom('assetChanges')
    .innerJoin('users', 'users.id', 'assetChanges.authorId')
    .select([
      'assetChanges.id',
      'action',
      'details',
      'note',
      'assetChanges.createdAt',
      'users.displayName as authorName',
    ])
    .where('assetId', '=', assetId)
    .orderBy('assetChanges.createdAt', 'desc')
    .limit(MAX_HISTORY_ROWS)
    .execute();
  return rows.map(({ details, ...row }) => ({
    ...row,
    ...(JSON.parse(details) as ChangeDetails),
    createdAt: toTimestamp(row.createdAt),
  }));
}

export async function loadAssetDetail(
  services: Services,
  orgId: string,
  id: string,
): Promise<AssetDetail> {
  const db = services.database.read;
  const { properties } = await requireAsset(db, orgId, id);
  const defects = await db
    .selectFrom('defects')
    .select('id')
    .where('assetId', '=', id)
    .orderBy('firstSeenAt', 'desc')
    .limit(MAX_HISTORY_ROWS)
    .execute();
  const awaiting = await assetsAwaitingAction(db, orgId)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return {
    ...(await loadAsset(services, orgId, id)),
    properties: JSON.parse(properties) as AssetDetail['properties'],
    awaitsAction: awaiting !== undefined,
    defects: await loadDefects(
      services,
      orgId,
      defects.map((defect) => defect.id),
    ),
    changes: await changesOf(db, id),
  };
}
