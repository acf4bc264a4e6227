import {
  compareInspections,
  inspectionMatcher,
  type Inspection,
  type InspectionFilter,
} from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { defineRecords } from '../live/live-records';

export const inspectionRecords = defineRecords<Inspection, InspectionFilter>({
  event: 'inspection',
  listKey: defineKey('inspections', 'recent'),
  list: (api, query, options) => api.listInspections({ limit: 20, ...query }, options),
  rules: (filter) => ({ matches: inspectionMatcher(filter), compare: compareInspections }),
});
