import { DAY_MS, type Account, type AssetsToday, type LatLng } from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';
import { loadAssets } from '../assets/asset-records';
import { listFailedAssets } from '../assets/failed-assets';
import type { Services } from '../services';

const FAILED_ON_A_CARD = 3;
const DUE_ON_A_CARD = 4;

/** It orders places as their distance does, over the span of a road network. */
function squaredDegreesFrom({ lat, lng }: LatLng): RawBuilder<number> {
  const narrowing = Math.cos((lat * Math.PI) / 180) ** 2;
  return sql`(lat - ${lat}) * (lat - ${lat}) + (lng - ${lng}) * (lng - ${lng}) * ${narrowing}`;
}

/** `isInspectionDue` in SQL, type by type, which is how assets are indexed. */
async function dueAssets(
  services: Services,
  { organization }: Account,
  near: LatLng | null,
): Promise<AssetsToday['due']> {
  const turn = near ? squaredDegreesFrom(near) : sql<number>`coalesce(last_inspected_at, 0)`;
  let count = 0;
  const firsts: { id: string; turn: number }[] = [];
  for (const [type, days] of Object.entries(organization.intervals.inspectionDays)) {
    const due = services.database.read
      .selectFrom('assets')
      .where('orgId', '=', organization.id)
      .where('type', '=', type)
      .where('retiredAt', 'is', null)
      .where(sql<number>`coalesce(last_inspected_at, 0)`, '<=', services.now() - days * DAY_MS);
    count += (
      await due.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()
    ).count;
    firsts.push(
      ...(await due
        .select(['id', turn.as('turn')])
        .orderBy('turn')
        .limit(DUE_ON_A_CARD)
        .execute()),
    );
  }
  const ids = firsts.sort((a, b) => a.turn - b.turn).map(({ id }) => id);
  return { count, items: await loadAssets(services, organization.id, ids.slice(0, DUE_ON_A_CARD)) };
}

export async function assetsToday(
  services: Services,
  account: Account,
  { lat, lng }: Partial<LatLng>,
): Promise<AssetsToday> {
  const { role, orgId } = account.user;
  const near = lat === undefined || lng === undefined ? null : { lat, lng };
  const failed =
    role === 'engineer'
      ? await listFailedAssets(services, orgId, { limit: FAILED_ON_A_CARD })
      : null;
  return {
    failed: failed && { count: failed.total, items: failed.items },
    failedPlaces: failed?.places ?? null,
    due: role === 'inspector' ? await dueAssets(services, account, near) : null,
  };
}
