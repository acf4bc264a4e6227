import {
  OPEN_DEFECT_STATUSES,
  type Defect,
  type DefectFilter,
  type DefectTraits,
  type Withdrawable,
} from '../contract/defect';

export function admits<Value>(allowed: readonly Value[] | undefined, value: Value): boolean {
  return allowed === undefined || allowed.length === 0 || allowed.includes(value);
}

export function isOpenDefect({
  status,
  withdrawn,
}: Pick<Defect, 'status'> & Withdrawable): boolean {
  return OPEN_DEFECT_STATUSES.includes(status) && !withdrawn;
}

export type TraitFilter = DefectFilter & { withdrawn?: boolean | undefined };

/** Asking for a status leaves withdrawn defects out, unless `withdrawn` asks for them. */
export function matchesDefectFilter(defect: DefectTraits, filter: TraitFilter): boolean {
  const withdrawn = filter.withdrawn ?? (filter.status?.length ? false : undefined);
  return (
    (withdrawn === undefined || withdrawn === Boolean(defect.withdrawn)) &&
    admits(filter.status, defect.status) &&
    admits(filter.type, defect.type) &&
    admits(filter.source, defect.source) &&
    admits(filter.severity, defect.severity)
  );
}
