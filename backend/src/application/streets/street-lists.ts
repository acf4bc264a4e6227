import {
  conditionOfWear,
  type Bounds,
  type NetworkQuery,
  type Page,
  type ParsedInputOf,
  type RoadCondition,
  type Street,
  type StreetDetail,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { readAmounts } from '../../adapters/database/read-amounts';
import type { Caller } from '../accounts/callers';
import { findPage, pageByOffset } from '../network/network-search';
import type { Services } from '../services';
import { loadStreetDetails } from './street-detail';
import { loadStreetIndex } from './street-index';
import { loadStreets } from './street-records';
import { WEAR } from './street-tallies';

export async function listStreets(
  services: Services,
  orgId: string,
  query: NetworkQuery,
): Promise<Page<Street>> {
  const { items, nextCursor } = findPage(
    await loadStreetIndex(services.database.read, orgId),
    query,
  );
  return { items: await loadStreets(services, orgId, items), nextCursor };
}

const CONDITION_RANK: Record<RoadCondition, number> = {
  unknown: 0,
  good: 0,
  fair: 1,
  poor: 2,
  bad: 3,
};

/**
 * `worst` goes by condition and then by wear, so that a long bad street leads a short one.
 * `worsening` goes by the wear that a street has gained.
 */
export async function rankStreets(
  services: Services,
  orgId: string,
  { by = 'worst', q, ...paging }: ParsedInputOf<'rankStreets'>,
): Promise<Page<Street>> {
  const db = services.database.read;
  const index = await loadStreetIndex(db, orgId);
  const amount = by === 'worst' ? WEAR : sql<number>`trend_wear`;
  const rows = db.selectFrom('streetTallies').where('orgId', '=', orgId).where(amount, '>', 0);
  const amounts = await readAmounts(rows, sql`street_id`, amount);
  const ranked = (q ? index.find(q, undefined, Infinity) : index.items)
    .flatMap(({ id, lengthM }) => {
      const wear = amounts.get(id);
      if (!wear) return [];
      return {
        id,
        wear,
        rank: by === 'worst' ? CONDITION_RANK[conditionOfWear(wear, lengthM, true)] : 0,
      };
    })
    .sort((a, b) => b.rank - a.rank || b.wear - a.wear);
  const { items, nextCursor } = pageByOffset(() => ranked, paging);
  return { items: await loadStreets(services, orgId, items), nextCursor };
}

export async function listStreetDetails(
  services: Services,
  reader: Pick<Caller, 'orgId' | 'organization'>,
  { bounds, ...paging }: ParsedInputOf<'listStreetDetails'>,
): Promise<Page<StreetDetail>> {
  const index = await loadStreetIndex(services.database.read, reader.orgId);
  const streets = bounds ? index.within(bounds as Bounds) : index.items;
  const { items, nextCursor } = pageByOffset(() => streets, paging);
  return { items: await loadStreetDetails(services, reader, items), nextCursor };
}
