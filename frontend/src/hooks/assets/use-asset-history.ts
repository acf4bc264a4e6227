import { LIMITS, type AssetDetail } from '@road-inspect/domain';
import { historyOfAsset, type AssetEvent } from '@/src/application/assets/asset-history';
import { assetRecords } from '@/src/application/assets/asset-records';
import { unsentDefect } from '@/src/application/outbox/unsent-records';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { useInspections } from '../inspections/use-inspections';
import { useUnsentRecords } from '../outbox/use-field-work';
import { useRecord, useRecordList } from '../use-records';

export interface AssetHistory {
  /** It pages through the inspections. */
  query: ReturnType<typeof useInspections>['query'];
  events: AssetEvent[] | undefined;
  /** Undefined until the server has been asked once. */
  detail: AssetDetail | undefined;
}

export function useAssetHistory(assetId: string): AssetHistory {
  const detail = useRecord(assetRecords, assetId).query.data;
  const { query, items: inspections } = useInspections({ assetId });
  const orders = useRecordList(orderRecords, { assetId, limit: LIMITS.pageRows }).items ?? [];
  const unsentDefects = useUnsentRecords('defect', unsentDefect).filter(
    (defect) => defect.assetId === assetId,
  );
  // A page that 1.0.0 stored has neither defects nor changes.
  const records = {
    inspections: inspections ?? [],
    orders,
    defects: [...unsentDefects, ...(detail?.defects ?? [])],
    changes: detail?.changes ?? [],
  };
  const events = historyOfAsset(records, query.hasNextPage);
  return { query, detail, events: inspections || events.length > 0 ? events : undefined };
}
