import type { Inspection, InspectionQuery } from '../contract/inspections';

export type InspectionFilter = Pick<InspectionQuery, 'assetId' | 'createdBy'>;

export function inspectionMatcher({
  assetId,
  createdBy,
}: InspectionFilter): (item: Inspection) => boolean {
  return (item) =>
    (!assetId || item.assetId === assetId) && (!createdBy || item.createdBy === createdBy);
}

export function compareInspections(a: Inspection, b: Inspection): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}
