import { problem, type NewWorkOrder, type WorkOrder } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import type { WorkOrderRow } from '../../adapters/database/tables/work-orders';
import { loadAssets, requireAsset } from '../assets/asset-records';
import type { Services } from '../services';

type SubjectIds = Pick<WorkOrderRow, 'assetId' | 'streetId' | 'jobId'>;
type Subjects = Pick<WorkOrder, 'asset' | 'street' | 'job'>;

/** Reads the assets, streets and jobs of some orders at once, and gives each order its own. */
export async function loadOrderSubjects(
  services: Services,
  orgId: string,
  orders: readonly SubjectIds[],
): Promise<(order: SubjectIds) => Subjects> {
  const idsOf = (column: keyof SubjectIds) => [
    ...new Set(orders.flatMap((order) => order[column] ?? [])),
  ];
  const assets = (await loadAssets(services, orgId, idsOf('assetId'))).map(
    ({ id, type, name, externalId, lat, lng, roadName, streetId, nearName }) => ({
      id,
      type,
      name,
      externalId,
      lat,
      lng,
      roadName,
      streetId,
      nearName,
    }),
  );
  const jobIds = idsOf('jobId');
  const jobs =
    jobIds.length === 0
      ? []
      : await services.database.read
          .selectFrom('jobs')
          .select(['id', 'name', 'orderCount'])
          .where('id', 'in', jobIds)
          .execute();
  const streetIds = idsOf('streetId');
  const streets =
    streetIds.length === 0
      ? []
      : await services.database.read
          .selectFrom('streets')
          .select(['id', 'name', 'lat', 'lng'])
          .where('id', 'in', streetIds)
          .execute();
  return ({ assetId, streetId, jobId }) => ({
    asset: assets.find(({ id }) => id === assetId) ?? null,
    street: streets.find(({ id }) => id === streetId) ?? null,
    job: jobs.find(({ id }) => id === jobId) ?? null,
  });
}

/** The asset and street that a new order is for, or throws why it cannot be. */
export async function subjectOfNewOrder(
  db: Queries,
  orgId: string,
  { assetId = null, streetId = null }: NewWorkOrder,
  defect: Pick<DefectRow, 'assetId'> | null,
): Promise<Omit<SubjectIds, 'jobId'>> {
  if (assetId !== null) await requireAsset(db, orgId, assetId);
  if (streetId !== null)
    await db
      .selectFrom('streets')
      .select('id')
      .where('id', '=', streetId)
      .where('orgId', '=', orgId)
      .executeTakeFirstOrThrow(() => problem('not_found', 'The street was not found'));
  return { assetId: assetId ?? defect?.assetId ?? null, streetId };
}
