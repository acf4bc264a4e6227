import { OPEN_DEFECT_STATUSES, type Defect } from '@road-inspect/domain';
import { defectRecords } from '@/src/application/defects/defect-records';
import { useUnsent } from '../outbox/use-field-work';
import { useRecordList, type RecordList } from '../use-records';

/** The other open defects around one, nearest first, less those that this phone has just withdrawn. */
export function useOpenNeighbours(defect: Defect, radiusM: number): RecordList<Defect> {
  const { lat, lng } = defect;
  const list = useRecordList(defectRecords, {
    lat,
    lng,
    radiusM,
    status: [...OPEN_DEFECT_STATUSES],
    sort: 'distance',
  });
  const leaving = useUnsent('defect_update').flatMap(({ payload }) =>
    payload.kind === 'withdraw' ? payload.defectId : [],
  );
  return {
    ...list,
    items: list.items?.filter(({ id }) => id !== defect.id && !leaving.includes(id)),
  };
}
