import { compareInspections, type Inspection, type InspectionFilter } from '@road-inspect/domain';
import { inspectionRecords } from '@/src/application/inspections/inspection-records';
import { unsentInspection } from '@/src/application/outbox/unsent-records';
import { useUnsentRecords } from '../outbox/use-field-work';
import { useRecordList, type RecordList } from '../use-records';

/** Newest first, with the user's unsent ones among them. */
export function useInspections(
  filter: InspectionFilter,
): Pick<RecordList<Inspection>, 'query' | 'items'> {
  const unsent = useUnsentRecords('inspection', unsentInspection);
  const { query, items, isPartial } = useRecordList(inspectionRecords, filter, { unsent });
  return {
    query,
    items: isPartial && items?.length === 0 ? undefined : items?.slice().sort(compareInspections),
  };
}
