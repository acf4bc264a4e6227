import { anchorOf, type Geometry } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { NetworkPart } from '../../adapters/database/tables/network';
import { moveDefectsToRoads } from '../../application/defects/defect-writes';
import { markRevised } from '../../application/network/revisions';
import { saveAssets, saveRoads } from '../../application/network/save-network';
import { withExternalIds } from '../entries';
import type { AssetContent, RoadContent } from '../network-rows';
import type { Store } from './store';

type NetworkContent = RoadContent | AssetContent;

/** What roads and assets share. `kindOf` gives a road's class or an asset's type. */
function networkStore<Content extends NetworkContent>(
  table: NetworkPart,
  kindOf: (content: Content) => string,
  save: (
    transaction: Transaction,
    orgId: string,
    items: (Content & { externalId: string })[],
  ) => Promise<unknown>,
): Omit<Store<Content>, 'remove'> {
  const write: Store<Content>['add'] = (transaction, orgId, entries) =>
    save(transaction, orgId, withExternalIds(entries));
  return {
    keyFor: (_orgId, keyInFile) => keyInFile,
    nameOf: ({ name }) => name,
    fingerprintOf: (content) =>
      [content.name, kindOf(content), JSON.stringify(content.geometry)].join('\t'),
    canMove: true,
    // The app edits neither roads nor assets, and an update keeps an asset's inspections.
    findDecided: () => Promise.resolve(new Set()),
    add: write,
    change: write,
    async find(db, orgId, keys) {
      const rows = await db
        .selectFrom(table)
        .selectAll()
        .where('orgId', '=', orgId)
        .where('externalId', 'in', keys)
        .execute();
      return rows.map((row) => ({
        key: row.externalId,
        at: anchorOf(JSON.parse(row.geometry) as Geometry),
        name: row.name,
        fingerprint: [row.name, kindOf(row as unknown as Content), row.geometry].join('\t'),
      }));
    },
  };
}

export const roadStore: Store<RoadContent> = {
  ...networkStore<RoadContent>('roads', ({ roadClass }) => roadClass, saveRoads),
  async remove(transaction, orgId, keys) {
    const linked = await transaction.db
      .selectFrom('defects')
      .innerJoin('roads', 'roads.id', 'defects.roadId')
      .selectAll('defects')
      .where('roads.orgId', '=', orgId)
      .where('externalId', 'in', keys)
      .execute();
    // They are given their nearest remaining road when the import ends.
    await moveDefectsToRoads(transaction, orgId, linked, () => null);
    await transaction.db
      .deleteFrom('roads')
      .where('orgId', '=', orgId)
      .where('externalId', 'in', keys)
      .execute();
    await markRevised(transaction, orgId, 'roads');
  },
};

export const assetStore: Store<AssetContent> = {
  ...networkStore<AssetContent>('assets', ({ type }) => type, saveAssets),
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
