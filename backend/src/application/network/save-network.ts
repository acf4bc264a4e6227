import { randomUUID } from 'node:crypto';
import {
  anchorOf,
  lengthM,
  type Geometry,
  type RoadClass,
  type RoadGeometry,
} from '@road-inspect/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { batchesOf } from '../../adapters/database/batches';
import type { Transaction } from '../../adapters/database/database';
import type { AssetRow, NetworkPart, RoadRow } from '../../adapters/database/tables/network';
import { markRevised } from './revisions';
import { loadRoadLocator } from './road-locator';

export interface NewRoad {
  /** Not empty. Saving the same one again updates the road in place. */
  externalId: string;
  name: string;
  /** A route number. */
  ref?: string | null;
  roadClass: RoadClass;
  geometry: RoadGeometry;
}

export interface NewAsset {
  externalId: string;
  type: string;
  name: string;
  geometry: Geometry;
  /** The file's other columns, by name. */
  properties?: Record<string, string>;
}

/** What is in neither count was stored already, exactly so. */
export interface SaveCounts {
  imported: number;
  updated: number;
}

type NewRow = Omit<RoadRow | AssetRow, 'id' | 'orgId' | 'retiredAt'>;

/** Inserts rows, or updates those with the same external id in which a `compared` column differs. */
async function upsert(
  transaction: Transaction,
  orgId: string,
  table: NetworkPart,
  given: NewRow[],
  compared: string[],
): Promise<SaveCounts> {
  const counts = { imported: 0, updated: 0 };
  const column = (owner: string, name: string): RawBuilder<unknown> => sql.ref(`${owner}.${name}`);
  const updates = Object.keys(given[0] ?? {}).map((name) => [
    name,
    name === 'version' ? sql`${column(table, name)} + 1` : column('excluded', name),
  ]);
  const differences = compared.map(
    (name) => sql`${column(table, name)} <> ${column('excluded', name)}`,
  );
  // PostgreSQL refuses a statement that writes one row twice.
  for (const batch of batchesOf([...new Map(given.map((row) => [row.externalId, row])).values()])) {
    const rows = batch.map((row) => ({ ...row, id: randomUUID() as string, orgId }));
    const written = await transaction.db
      .insertInto(table)
      .values(rows as RoadRow[] & AssetRow[])
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'externalId'])
          .doUpdateSet(Object.fromEntries(updates))
          .where(sql<SqlBool>`${sql.join(differences, sql` or `)}`),
      )
      .returning('id')
      .execute();
    // An updated row keeps its old id, which tells it from a new one.
    const newIds = new Set(rows.map(({ id }) => id));
    for (const { id } of written) counts[newIds.has(id) ? 'imported' : 'updated']++;
  }
  if (counts.imported + counts.updated > 0) await markRevised(transaction, orgId, table);
  return counts;
}

type Described<Item> = Omit<Item, 'externalId'>;

export function roadColumns({
  name,
  ref = null,
  roadClass,
  geometry,
}: Described<NewRoad>): Pick<RoadRow, 'name' | 'ref' | 'roadClass' | 'lengthM' | 'geometry'> {
  return { name, ref, roadClass, lengthM: lengthM(geometry), geometry: JSON.stringify(geometry) };
}

export function assetColumns({
  type,
  name,
  geometry,
  properties = {},
}: Described<NewAsset>): Pick<
  AssetRow,
  'type' | 'name' | 'lat' | 'lng' | 'geometry' | 'properties'
> {
  return {
    type,
    name,
    ...anchorOf(geometry),
    geometry: JSON.stringify(geometry),
    properties: JSON.stringify(properties),
  };
}

export async function saveRoads(
  transaction: Transaction,
  orgId: string,
  roads: readonly NewRoad[],
): Promise<SaveCounts> {
  await transaction.lock(orgId);
  const rows = roads.map((road) => ({ externalId: road.externalId, ...roadColumns(road) }));
  return upsert(transaction, orgId, 'roads', rows, ['name', 'roadClass', 'geometry']);
}

/** Each asset is given its nearest road. An update keeps the asset's inspections. */
export async function saveAssets(
  transaction: Transaction,
  orgId: string,
  assets: readonly NewAsset[],
): Promise<SaveCounts> {
  await transaction.lock(orgId);
  const { roadIdAt } = await loadRoadLocator(transaction.db, orgId);
  const rows = assets.map((asset) => {
    const columns = assetColumns(asset);
    return { externalId: asset.externalId, ...columns, roadId: roadIdAt(columns), version: 1 };
  });
  return upsert(transaction, orgId, 'assets', rows, ['type', 'name', 'geometry']);
}
