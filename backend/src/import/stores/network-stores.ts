import { anchorOf, type Geometry } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import { markRevised } from '../../application/network/revisions';
import { saveAssets, saveRoads } from '../../application/network/save-network';
import { withExternalIds, type Entry } from '../entries';
import type { AssetContent, RoadContent } from '../network-rows';
import type { Store } from './store';

const NETWORK_RULES = {
  keyFor: (_orgId: string, keyInFile: string) => keyInFile,
  nameOf: ({ name }: { name: string }) => name,
  dateOf: () => 0,
  canMove: true,
  // The app edits neither roads nor assets, and an update keeps an asset's inspections.
  findDecided: () => Promise.resolve(new Set<string>()),
};

function saveRoadEntries(
  transaction: Transaction,
  orgId: string,
  entries: Entry<RoadContent>[],
): Promise<unknown> {
  return saveRoads(transaction, orgId, withExternalIds(entries));
}

function saveAssetEntries(
  transaction: Transaction,
  orgId: string,
  entries: Entry<AssetContent>[],
): Promise<unknown> {
  return saveAssets(transaction, orgId, withExternalIds(entries));
}

export const roadStore: Store<RoadContent> = {
  ...NETWORK_RULES,
  fingerprintOf: ({ name, roadClass, geometry }) =>
    [name, roadClass, JSON.stringify(geometry)].join('\t'),
  async find(db, orgId, keys) {
    const rows = await db
      .selectFrom('roads')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('externalId', 'in', keys)
      .execute();
    return rows.map(({ externalId, name, roadClass, geometry }) => ({
      key: externalId,
      at: anchorOf(JSON.parse(geometry) as Geometry),
      name,
      fingerprint: [name, roadClass, geometry].join('\t'),
    }));
  },
  add: saveRoadEntries,
  change: saveRoadEntries,
  async remove(transaction, orgId, keys) {
    await transaction.db
      .deleteFrom('roads')
      .where('orgId', '=', orgId)
      .where('externalId', 'in', keys)
      .execute();
    await markRevised(transaction, orgId, 'roads');
  },
};

export const assetStore: Store<AssetContent> = {
  ...NETWORK_RULES,
  fingerprintOf: ({ name, type, geometry }) => [name, type, JSON.stringify(geometry)].join('\t'),
  async find(db, orgId, keys) {
    const rows = await db
      .selectFrom('assets')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('externalId', 'in', keys)
      .execute();
    return rows.map(({ externalId, name, type, geometry, lat, lng }) => ({
      key: externalId,
      at: { lat, lng },
      name,
      fingerprint: [name, type, geometry].join('\t'),
    }));
  },
  add: saveAssetEntries,
  change: saveAssetEntries,
  async remove(transaction, orgId, keys) {
    await transaction.db
      .deleteFrom('assets')
      .where('orgId', '=', orgId)
      .where('externalId', 'in', keys)
      .where('lastInspectedAt', 'is', null)
      .execute();
    await markRevised(transaction, orgId, 'assets');
  },
};
