import { SECOND_MS } from '@road-inspect/domain';
import { assetKey, assetRecords } from '@/src/application/assets/asset-records';
import { defectRecords } from '@/src/application/defects/defect-records';
import { inspectionRecords } from '@/src/application/inspections/inspection-records';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { failedAssetsKey } from '@/src/application/planning/backlog-keys';
import type { Session } from '@/src/application/session/session';
import { stopAll, type Stop } from '@/src/application/stop-all';
import { orderRecords } from '@/src/application/work-orders/order-records';

/** An asset's page and the list of failed assets follow its defects, orders and inspections too. */
export function keepAssetsLive(session: Session): Stop {
  const { queryClient } = session;
  function refetchAssetsOf(records: readonly { assetId: string | null }[]): void {
    const ids = new Set(records.flatMap(({ assetId }) => assetId ?? []));
    for (const id of ids) void queryClient.invalidateQueries({ queryKey: assetKey(id) });
  }
  return stopAll(
    refetchOnEvents(
      session,
      ['asset', 'defect', 'inspection', 'work_order'],
      failedAssetsKey.all,
      3 * SECOND_MS,
    ),
    defectRecords(session).onChange(refetchAssetsOf),
    orderRecords(session).onChange(refetchAssetsOf),
    inspectionRecords(session).onChange(refetchAssetsOf),
    assetRecords(session).onChange((changed) =>
      refetchAssetsOf(changed.map(({ id }) => ({ assetId: id }))),
    ),
  );
}
