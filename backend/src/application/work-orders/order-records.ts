import { isStrandedWith, toTimestamp, type OrderSite, type WorkOrder } from '@road-inspect/domain';
import { loadDefects } from '../defects/defect-records';
import { firstOrNotFound, ownRowsInOrder } from '../own-records';
import type { Services } from '../services';
import { loadOrderSubjects } from './order-subjects';

async function loadSites(
  services: Services,
  orgId: string,
  defectIds: string[],
): Promise<Map<string | null, OrderSite>> {
  const defects = await loadDefects(services, orgId, defectIds);
  return new Map(
    defects.map(
      ({
        id,
        number,
        type,
        severity,
        lat,
        lng,
        roadName,
        streetId,
        nearName,
        note,
        photos,
        scanId,
      }) => [
        id,
        {
          id,
          number,
          type,
          severity,
          lat,
          lng,
          roadName,
          streetId,
          nearName,
          note,
          photos,
          scanId,
        },
      ],
    ),
  );
}

/** Work orders as the API shows them, in the order of `ids`. Unknown ids are left out. */
export async function loadWorkOrders(
  services: Services,
  orgId: string,
  ids: readonly string[],
): Promise<WorkOrder[]> {
  if (ids.length === 0) return [];
  const found = await services.database.read
    .selectFrom('workOrders')
    .innerJoin('teams', 'teams.id', 'workOrders.teamId')
    .innerJoin('users as author', 'author.id', 'workOrders.createdBy')
    .leftJoin('users as assignee', 'assignee.id', 'workOrders.assigneeId')
    .selectAll('workOrders')
    .select([
      'teams.name as teamName',
      'author.displayName as createdByName',
      'assignee.displayName as assigneeName',
      'assignee.teamId as assigneeTeamId',
      'assignee.suspended as assigneeSuspended',
    ])
    .where('workOrders.id', 'in', ids)
    .execute();
  const rows = ownRowsInOrder(found, orgId, ids);
  const sites = await loadSites(
    services,
    orgId,
    rows.flatMap(({ defectId }) => defectId ?? []),
  );
  const subjectsOf = await loadOrderSubjects(services, orgId, rows);
  return rows.map(
    ({
      searchText: _searchText,
      rank: _rank,
      requestHash: _requestHash,
      assigneeTeamId,
      assigneeSuspended,
      ...row
    }) => ({
      ...row,
      ...subjectsOf(row),
      isStranded:
        assigneeTeamId !== null &&
        isStrandedWith(row, { teamId: assigneeTeamId, isSuspended: assigneeSuspended === 1 }),
      defect: sites.get(row.defectId) ?? null,
      createdAt: toTimestamp(row.createdAt),
      updatedAt: toTimestamp(row.updatedAt),
      closedAt: toTimestamp(row.closedAt),
    }),
  );
}

export async function loadWorkOrder(
  services: Services,
  orgId: string,
  id: string,
): Promise<WorkOrder> {
  return firstOrNotFound(await loadWorkOrders(services, orgId, [id]));
}
