import { applyReviewStep, problem, type Defect, type ReviewStep } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { Caller } from '../accounts/callers';
import type { Services } from '../services';
import { changeDefect } from './defect-history';
import { loadDefect } from './defect-records';
import { lockDefect } from './defect-writes';

async function nameOf(db: Queries, userId: string | null): Promise<string | null> {
  if (userId === null) return null;
  const user = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.displayName ?? null;
}

/** Also true of an order since cancelled, which the defect's row no longer names. */
async function wasEverOrdered(db: Queries, defectId: string): Promise<boolean> {
  const entry = await db
    .selectFrom('defectHistory')
    .select('at')
    .where('defectId', '=', defectId)
    .where('action', '=', 'ordered')
    .executeTakeFirst();
  return entry !== undefined;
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
    if (step.action === 'undone' && (await wasEverOrdered(db, id))) throw problem('undo_expired');
    const now = services.now();
    const decidedByName = await nameOf(db, row.decidedBy);
    const outcome = applyReviewStep({ ...row, decidedByName }, step, user.id, now);
    if (outcome)
      await changeDefect(
        transaction,
        row,
        outcome.patch,
        { ...outcome.entry, actorId: user.id },
        now,
      );
  });
  return loadDefect(services, orgId, id);
}
