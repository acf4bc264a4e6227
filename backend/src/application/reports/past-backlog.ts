import type { DefectAction } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';

export const STANDING_COLUMNS = [
  'id',
  'status',
  'withdrawn',
  'withdrawnAt',
  'decidedAt',
  'resolvedAt',
  'updatedAt',
] as const;
type Standing = Pick<DefectRow, (typeof STANDING_COLUMNS)[number]>;

const CLOSINGS: DefectAction[] = ['rejected', 'resolved'];
const REOPENINGS: DefectAction[] = ['reopened', 'undone', 'order_reopened'];

/** A duplicate or a mistake never was a defect, so it is in no backlog, however late it was withdrawn. */
function isClosedBy(defect: Standing, instant: number): boolean {
  const { status, withdrawn, withdrawnAt, decidedAt, resolvedAt } = defect;
  if (withdrawn && (withdrawn !== 'gone' || (withdrawnAt ?? 0) < instant)) return true;
  if (status === 'rejected') return (decidedAt ?? 0) < instant;
  return status === 'resolved' && (resolvedAt ?? 0) < instant;
}

/** Which of these defects, all first seen before an instant, were open at that instant. */
export async function idsOpenAt(
  db: Queries,
  defects: readonly Standing[],
  instant: number,
): Promise<Set<string>> {
  const notClosed = defects.filter((defect) => !isClosedBy(defect, instant));
  const open = new Set(notClosed.map(({ id }) => id));
  const changedIds = notClosed.filter(({ updatedAt }) => updatedAt >= instant).map(({ id }) => id);
  if (changedIds.length === 0) return open;

  // Only its history tells of a defect that was closed then and has been reopened since.
  const moves = await db
    .selectFrom('defectHistory')
    .select(['defectId', 'action', 'at'])
    .where('defectId', 'in', changedIds)
    .where('action', 'in', [...CLOSINGS, ...REOPENINGS])
    .orderBy('defectId')
    .orderBy('version')
    .execute();
  moves.forEach(({ defectId, action, at }, index) => {
    const next = moves[index + 1];
    const isReopenedLater =
      next?.defectId === defectId && REOPENINGS.includes(next.action) && next.at >= instant;
    if (CLOSINGS.includes(action) && at < instant && isReopenedLater) open.delete(defectId);
  });
  return open;
}
