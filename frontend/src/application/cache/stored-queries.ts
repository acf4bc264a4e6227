/**
 * The queries that are kept on the phone, by the first part of their key. When room runs out, the
 * oldest `recent` ones go first, and `essential` ones only after them.
 */
export const STORED_QUERIES: Record<string, 'recent' | 'essential'> = {
  today: 'essential',
  asset: 'recent',
  inspections: 'recent',
  dashboard: 'recent',
  reports: 'recent',
  scan: 'recent',
  defects: 'essential',
  defectsAround: 'recent',
  defect: 'recent',
  nearbyDefects: 'recent',
  'my-orders': 'essential',
  'my-timelines': 'essential',
  'work-orders': 'recent',
  'work-order': 'recent',
  milestones: 'recent',
  team: 'recent',
};
