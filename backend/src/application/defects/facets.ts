import {
  DEFECT_SOURCES,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  matchesDefectFilter,
  SEVERITIES,
  type DefectFilter,
  type DefectTraits,
} from '@road-inspect/domain';

/**
 * The four filterable traits as one number, so that one index serves every combination of filters.
 * It is stored, so a new status, type or source goes at the end of its list.
 */
export function facetOf({ status, severity, type, source }: DefectTraits): number {
  return (
    (DEFECT_STATUSES.indexOf(status) << 10) |
    (severity << 7) |
    (DEFECT_TYPES.indexOf(type) << 2) |
    DEFECT_SOURCES.indexOf(source)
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
