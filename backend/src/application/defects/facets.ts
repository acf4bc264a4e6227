import {
  DEFECT_SOURCES,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  matchesDefectFilter,
  OPEN_DEFECT_STATUSES,
  SEVERITIES,
  type DefectSource,
  type DefectStatus,
  type DefectTraits,
  type DefectType,
  type TraitFilter,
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
 * The filterable traits as one number, so that one index serves every combination of filters. From the
 * lowest bit: 2 bits of source, 5 of type, 3 of severity, 4 of status and 1 for withdrawn. Bits 15 to 30 are free.
 */
export function facetOf({ status, severity, type, source, withdrawn }: DefectTraits): number {
  return (
    (withdrawn ? 1 << 14 : 0) |
    (STATUS_CODES[status] << 10) |
    (severity << 7) |
    (TYPE_CODES[type] << 2) |
    SOURCE_CODES[source]
  );
}

export function severityOfFacet(facet: number): number {
  return (facet >> 7) & 7;
}

// In SQL.
export const IS_OPEN_FACET = 'facet < 2048';
export const SEVERITY_OF_FACET = '((facet >> 7) & 7)';

/** Only an open defect can be withdrawn, and its status then stays as it is. */
const STATES = [
  ...DEFECT_STATUSES.map((status) => ({ status })),
  ...OPEN_DEFECT_STATUSES.map((status) => ({ status, withdrawn: true })),
];

const EVERY_COMBINATION: DefectTraits[] = STATES.flatMap((state) =>
  SEVERITIES.flatMap((severity) =>
    DEFECT_TYPES.flatMap((type) =>
      DEFECT_SOURCES.map((source) => ({ ...state, severity, type, source })),
    ),
  ),
);

export function traitsByFacet(filter: TraitFilter): Map<number, DefectTraits> {
  const matching = EVERY_COMBINATION.filter((traits) => matchesDefectFilter(traits, filter));
  return new Map(matching.map((traits) => [facetOf(traits), traits]));
}

export function facetsMatching(filter: TraitFilter): number[] {
  return [...traitsByFacet(filter).keys()];
}
