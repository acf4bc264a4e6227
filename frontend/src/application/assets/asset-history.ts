import type { AssetChange, Defect, Inspection, WorkOrder } from '@road-inspect/domain';
import { newestById } from '../live/versions';

export type AssetEvent = { at: string } & (
  | { kind: 'inspection'; record: Inspection }
  | { kind: 'defect'; record: Defect }
  | { kind: 'order'; record: WorkOrder }
  | { kind: 'change'; record: AssetChange }
);

interface AssetRecords {
  inspections: readonly Inspection[];
  defects: readonly Defect[];
  orders: readonly WorkOrder[];
  changes: readonly AssetChange[];
}

/** All that has happened to an asset, newest first. It stops at the last inspection while older ones are still to load. */
export function historyOfAsset(
  { inspections, defects, orders, changes }: AssetRecords,
  hasOlderInspections: boolean,
): AssetEvent[] {
  const events: AssetEvent[] = [
    ...orders.map((record) => ({ kind: 'order' as const, record, at: record.createdAt })),
    ...[...newestById(defects).values()].map((record) => ({
      kind: 'defect' as const,
      record,
      at: record.firstSeenAt,
    })),
    ...inspections.map((record) => ({ kind: 'inspection' as const, record, at: record.createdAt })),
    ...changes.map((record) => ({ kind: 'change' as const, record, at: record.createdAt })),
  ];
  events.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return hasOlderInspections
    ? events.slice(0, events.findLastIndex(({ kind }) => kind === 'inspection') + 1)
    : events;
}
