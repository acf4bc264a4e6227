import {
  DEFAULT_PAGE_ROWS,
  problem,
  type Asset,
  type NetworkQuery,
  type Page,
  type Road,
} from '@road-inspect/domain';
import { z } from 'zod';
import { loadAssetIndex } from '../assets/asset-index';
import { loadAssets } from '../assets/asset-records';
import { cutPage, decodeCursor } from '../cursor';
import type { Services } from '../services';
import { groupBy } from '../streets/grouping';
import type { Place, PlaceIndex } from './place-index';
import { loadRoadIndex } from './road-index';
import { loadRoads } from './road-records';

type RoadQuery = NetworkQuery & { onePerName?: boolean | undefined };

/** Asks for more and more until there are enough different names, or no more to ask for. */
function firstOfEachName<Item extends Place>(
  find: (count: number) => Item[],
  wanted: number,
): Item[] {
  for (let count = wanted * 16; ; count *= 16) {
    const items = find(count);
    const first = new Map<string, Item>();
    for (const item of items) if (!first.has(item.searchText)) first.set(item.searchText, item);
    if (first.size >= wanted || items.length < count) return [...first.values()];
  }
}

/** A page of ids from a list held in memory. `first` gives at least `count` of it, if it has so many. */
export function pageByOffset(
  first: (count: number) => readonly { id: string }[],
  { cursor, limit = DEFAULT_PAGE_ROWS }: Pick<NetworkQuery, 'cursor' | 'limit'>,
): Page<string> {
  const skipped = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const wanted = skipped + limit + 1;
  const ids = first(wanted)
    .slice(skipped, wanted)
    .map(({ id }) => id);
  return cutPage(ids, limit, () => skipped + limit);
}

export function findPage<Item extends Place>(
  index: PlaceIndex<Item>,
  { q = '', lat, lng, onePerName, ...paging }: RoadQuery,
): Page<string> {
  if ((lat === undefined) !== (lng === undefined))
    throw problem('invalid_input', 'lat, lng: give both or neither');
  const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const find = (count: number): Item[] => index.find(q, near, count);
  return pageByOffset(onePerName ? (count) => firstOfEachName(find, count) : find, paging);
}

export async function listRoads(
  services: Services,
  orgId: string,
  query: RoadQuery,
): Promise<Page<Road>> {
  const index = await loadRoadIndex(services.database.read, orgId);
  const { items, nextCursor } = findPage(index, query);
  return { items: await loadRoads(services, orgId, items), nextCursor };
}

export async function listAssets(
  services: Services,
  orgId: string,
  query: NetworkQuery,
): Promise<Page<Asset>> {
  const { items, nextCursor } = findPage(
    await loadAssetIndex(services.database.read, orgId),
    query,
  );
  return { items: await loadAssets(services, orgId, items), nextCursor };
}

export async function listAssetTypes(
  { database }: Services,
  orgId: string,
): Promise<{ items: string[] }> {
  const { items } = await loadAssetIndex(database.read, orgId);
  const byType = [...groupBy(items, ({ assetType = '' }) => assetType)];
  return { items: byType.sort((a, b) => b[1].length - a[1].length).map(([type]) => type) };
}
