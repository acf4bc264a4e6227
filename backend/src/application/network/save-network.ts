import { randomUUID } from 'node:crypto';
import {
  anchorOf,
  lengthM,
  type Geometry,
  type RoadClass,
  type RoadGeometry,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Transaction } from '../../adapters/database/database';
import { markRevised } from './revisions';
import { loadRoadLocator } from './road-locator';

export interface NewRoad {
  /** Not empty. Saving the same one again updates the road in place. */
  externalId: string;
  name: string;
  roadClass: RoadClass;
  geometry: RoadGeometry;
}

export interface NewAsset {
  externalId: string;
  type: string;
  name: string;
  geometry: Geometry;
}

/** What is in neither count was stored already, exactly so. */
export interface SaveCounts {
  imported: number;
  updated: number;
}

/** PostgreSQL refuses a statement that writes one row twice. */
function lastOfEach<Item extends { externalId: string }>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [item.externalId, item])).values()];
}

/** An updated row keeps its old id, which tells it from a new one. */
function addTo(counts: SaveCounts, offered: { id: string }[], written: { id: string }[]): void {
  const newIds = new Set(offered.map(({ id }) => id));
  for (const { id } of written) counts[newIds.has(id) ? 'imported' : 'updated']++;
}

export async function saveRoads(
  transaction: Transaction,
  orgId: string,
  roads: readonly NewRoad[],
): Promise<SaveCounts> {
  await transaction.lock(orgId);
  const counts = { imported: 0, updated: 0 };
  for (const batch of batchesOf(lastOfEach(roads))) {
    const rows = batch.map(({ externalId, name, roadClass, geometry }) => ({
      id: randomUUID(),
      orgId,
      externalId,
      name,
      roadClass,
      lengthM: lengthM(geometry),
      geometry: JSON.stringify(geometry),
    }));
    const written = await transaction.db
      .insertInto('roads')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'externalId'])
          .doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            roadClass: ref('excluded.roadClass'),
            lengthM: ref('excluded.lengthM'),
            geometry: ref('excluded.geometry'),
          }))
          .where(({ eb, or, ref }) =>
            or(
              (['name', 'roadClass', 'geometry'] as const).map((column) =>
                eb(`roads.${column}`, '<>', ref(`excluded.${column}`)),
              ),
            ),
          ),
      )
      .returning('id')
      .execute();
    addTo(counts, rows, written);
  }
  if (counts.imported + counts.updated > 0) await markRevised(transaction, orgId, 'roads');
  return counts;
}

/** Each asset is given its nearest road. An update keeps the asset's inspections. */
export async function saveAssets(
  transaction: Transaction,
  orgId: string,
  assets: readonly NewAsset[],
): Promise<SaveCounts> {
  await transaction.lock(orgId);
  const locator = await loadRoadLocator(transaction.db, orgId);
  const counts = { imported: 0, updated: 0 };
  for (const batch of batchesOf(lastOfEach(assets))) {
    const rows = batch.map(({ externalId, type, name, geometry }) => {
      const anchor = anchorOf(geometry);
      return {
        id: randomUUID(),
        orgId,
        externalId,
        type,
        name,
        geometry: JSON.stringify(geometry),
        ...anchor,
        roadId: locator.roadIdAt(anchor),
        version: 1,
      };
    });
    const written = await transaction.db
      .insertInto('assets')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'externalId'])
          .doUpdateSet(({ eb, ref }) => ({
            type: ref('excluded.type'),
            name: ref('excluded.name'),
            geometry: ref('excluded.geometry'),
            lat: ref('excluded.lat'),
            lng: ref('excluded.lng'),
            roadId: ref('excluded.roadId'),
            version: eb('assets.version', '+', 1),
          }))
          .where(({ eb, or, ref }) =>
            or(
              (['type', 'name', 'geometry'] as const).map((column) =>
                eb(`assets.${column}`, '<>', ref(`excluded.${column}`)),
              ),
            ),
          ),
      )
      .returning('id')
      .execute();
    addTo(counts, rows, written);
  }
  if (counts.imported + counts.updated > 0) await markRevised(transaction, orgId, 'assets');
  return counts;
}
