import type { Defect, DefectFilter } from '../contract/defect';

export function admits<Value>(allowed: readonly Value[] | undefined, value: Value): boolean {
  return allowed === undefined || allowed.length === 0 || allowed.includes(value);
}

export function matchesDefectFilter(
  defect: Pick<Defect, keyof DefectFilter>,
  filter: DefectFilter,
): boolean {
  return (
    admits(filter.status, defect.status) &&
    admits(filter.type, defect.type) &&
    admits(filter.source, defect.source) &&
    admits(filter.severity, defect.severity)
  );
}
