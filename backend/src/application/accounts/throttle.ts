import { MINUTE_MS, problem } from '@road-inspect/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Services } from '../services';

const WINDOW_MS = 15 * MINUTE_MS;
const TRIES_PER_ACCOUNT_AND_ADDRESS = 5;
const TRIES_PER_ACCOUNT = 50;
/** Past this, each account has one try from the address: a depot's right passwords still get in. */
const TRIES_PER_ADDRESS = 100;

export interface Attempt {
  email: string;
  address: string;
}

/** Counts the attempt before its password is checked, so that parallel guesses cannot slip past. */
async function admitAttempt(
  { database, now }: Services,
  { email, address }: Attempt,
): Promise<void> {
  await database.write(async ({ db, lock }) => {
    await lock('password attempts');
    await db
      .deleteFrom('passwordAttempts')
      .where('at', '<=', now() - WINDOW_MS)
      .execute();
    const attempts = db.selectFrom('passwordAttempts').select('address');
    const onAccount = await attempts.where('email', '=', email).execute();
    const fromAddress = await attempts
      .where('address', '=', address)
      .limit(TRIES_PER_ADDRESS)
      .execute();
    const allowedHere = fromAddress.length >= TRIES_PER_ADDRESS ? 1 : TRIES_PER_ACCOUNT_AND_ADDRESS;
    const madeHere = onAccount.filter((attempt) => attempt.address === address).length;
    if (madeHere >= allowedHere || onAccount.length >= TRIES_PER_ACCOUNT)
      throw problem('too_many_attempts');
    await db.insertInto('passwordAttempts').values({ email, address, at: now() }).execute();
  });
}

async function forgetAttempts({ database }: Services, { email, address }: Attempt): Promise<void> {
  await database.write(({ db }) =>
    db
      .deleteFrom('passwordAttempts')
      .where('email', '=', email)
      .where('address', '=', address)
      .execute(),
  );
}

const queuesByEmail = new Map<string, LimitFunction>();

/**
 * Runs `check`, which throws for a wrong password. An account's attempts take turns, since each counts
 * as wrong until it is checked, and several right ones at once would fill the limit.
 */
export async function checkThrottled<Result>(
  services: Services,
  attempt: Attempt,
  check: () => Promise<Result>,
): Promise<Result> {
  const queue = queuesByEmail.get(attempt.email) ?? pLimit(1);
  queuesByEmail.set(attempt.email, queue);
  return queue(async () => {
    try {
      await admitAttempt(services, attempt);
      const result = await check();
      await forgetAttempts(services, attempt);
      return result;
    } finally {
      if (queue.pendingCount === 0) queuesByEmail.delete(attempt.email);
    }
  });
}
