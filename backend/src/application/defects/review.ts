import { applyReviewStep, problem, type Defect, type ReviewStep } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import type { Caller } from '../accounts/callers';
import type { Services } from '../services';
import { historyOf, type StoredHistoryEntry } from './defect-history';
import { loadDefect } from './defect-records';
import { lockDefect, type DefectPatch } from './defect-writes';
import { changeDefect } from './revise-defect';

async function nameOf(db: Queries, userId: string | null): Promise<string | null> {
  if (userId === null) return null;
  const user = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.displayName ?? null;
}

/** A decision takes in all that had been seen. Taking it back leaves what people had corrected besides. */
function ratingAfter(step: ReviewStep, row: DefectRow, history: StoredHistoryEntry[]): DefectPatch {
  if (step.action === 'validated' || step.action === 'rejected')
    return { ratedAt: Math.max(row.ratedAt ?? 0, row.lastSeenAt) };
  const patch: DefectPatch = { ratedAt: null };
  for (const { before, type, severity, at } of history) {
    if (before?.type && type) patch.type = type;
    if (before?.severity && severity) [patch.severity, patch.ratedAt] = [severity, at];
  }
  return patch;
}

/** Validates, rejects, reopens or undoes. The lock makes the first of two decisions the one that counts. */
export async function reviewDefect(
  services: Services,
  { orgId, user }: Caller,
  id: string,
  step: ReviewStep,
): Promise<Defect> {
  await services.database.write(async (transaction) => {
    const { db } = transaction;
    const row = await lockDefect(transaction, orgId, id);
    if (!row) throw problem('not_found');
    const history = await historyOf(db, id);
    // Also true of an order since cancelled, which the defect's row no longer names.
    const wasOrdered = history.some(({ action }) => action === 'ordered');
    if (step.action === 'undone' && wasOrdered) throw problem('undo_expired');
    const now = services.now();
    const decidedByName = await nameOf(db, row.decidedBy);
    const outcome = applyReviewStep({ ...row, decidedByName }, step, user.id, now);
    if (outcome)
      await changeDefect(
        transaction,
        row,
        { ...outcome.patch, ...ratingAfter(step, row, history) },
        { ...outcome.entry, actorId: user.id },
        now,
      );
  });
  return loadDefect(services, orgId, id);
}
