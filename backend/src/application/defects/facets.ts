import {
  DEFECT_SOURCES,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  matchesDefectFilter,
  SEVERITIES,
  type DefectFilter,
  type DefectSource,
  type DefectStatus,
  type DefectTraits,
  type DefectType,
} from '@road-inspect/domain';

// These codes are stored. Give a new value the next free code, and never change or reuse one.
const STATUS_CODES: Record<DefectStatus, number> = {
  pending: 0,
  validated: 1,
  rejected: 2,
  resolved: 3,
};
const SOURCE_CODES: Record<DefectSource, number> = { ai: 0, manual: 1 };
const TYPE_CODES: Record<DefectType, number> = {
  pothole: 0,
  crack: 1,
  rutting: 2,
  sign_damage: 3,
  marking_wear: 4,
  other: 5,
};

/**
 * The filterable traits as one number, so that one index serves every combination of filters.
 * From the lowest bit: 2 bits of source, 5 of type, 3 of severity and 4 of status. Bits 14 to 30 are free.
 */
export function facetOf({ status, severity, type, source }: DefectTraits): number {
  return (
    (STATUS_CODES[status] << 10) | (severity << 7) | (TYPE_CODES[type] << 2) | SOURCE_CODES[source]
  );
}

const EVERY_COMBINATION: DefectTraits[] = DEFECT_STATUSES.flatMap((status) =>
  SEVERITIES.flatMap((severity) =>
    DEFECT_TYPES.flatMap((type) =>
      DEFECT_SOURCES.map((source) => ({ status, severity, type, source })),
    ),
  ),
);

export function traitsByFacet(filter: DefectFilter): Map<number, DefectTraits> {
  const matching = EVERY_COMBINATION.filter((traits) => matchesDefectFilter(traits, filter));
  return new Map(matching.map((traits) => [facetOf(traits), traits]));
}

export function facetsMatching(filter: DefectFilter): number[] {
  return [...traitsByFacet(filter).keys()];
}
