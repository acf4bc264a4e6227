import type { NewReport } from '@road-inspect/domain';
import type { Caller } from '../accounts/callers';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';

const FRESHLY_QUEUED = { status: 'queued', attempts: 0, claimedUntil: 0 } as const;

export function requestReport(
  { database, now }: Services,
  { orgId, user }: Caller,
  request: NewReport,
): Promise<void> {
  const requestHash = requestHashOf(user.id, request);
  return database.write(async ({ db, lock }) => {
    await lock(`report ${request.id}`);
    if (await isRepeatedCreate(db, 'reports', request.id, requestHash)) return;
    await db
      .insertInto('reports')
      .values({
        ...request,
        ...FRESHLY_QUEUED,
        orgId,
        language: request.language ?? user.language ?? 'en',
        requestedBy: user.id,
        requestHash,
        createdAt: now(),
      })
      .execute();
  });
}

export async function retryReport(
  { database }: Services,
  orgId: string,
  id: string,
): Promise<void> {
  await database.write(({ db }) =>
    db
      .updateTable('reports')
      .set(FRESHLY_QUEUED)
      .where('id', '=', id)
      .where('orgId', '=', orgId)
      .where('status', '=', 'failed')
      .execute(),
  );
}
