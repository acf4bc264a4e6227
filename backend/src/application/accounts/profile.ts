import { problem, type Account, type Language, type ParsedInputOf } from '@road-inspect/domain';
import type { Services } from '../services';
import type { Caller } from './callers';
import { hashPassword, passwordMatches } from './passwords';
import { checkThrottled } from './throttle';

export async function saveLanguage(
  { database }: Services,
  { user, organization }: Caller,
  language: Language,
): Promise<Account> {
  await database.write(async ({ db, announce }) => {
    await db.updateTable('users').set({ language }).where('id', '=', user.id).execute();
    announce({ kind: 'accounts', orgId: user.orgId });
  });
  return { user: { ...user, language }, organization };
}

export async function changePassword(
  services: Services,
  { user, sessionId }: Caller,
  change: ParsedInputOf<'changePassword'>,
): Promise<void> {
  // Throttled too, or a phone left unlocked could be used to guess its owner's password.
  await checkThrottled(services, { email: user.email, address: sessionId }, async () => {
    const stored = await services.database.read
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();
    // After a lost reply the phone sends the same change again, and the new password is by then the current one.
    const isKnown =
      (await passwordMatches(stored.passwordHash, change.current)) ||
      (await passwordMatches(stored.passwordHash, change.new));
    if (!isKnown) throw problem('wrong_current_password');
  });

  const passwordHash = await hashPassword(change.new);
  await services.database.write(async ({ db, announce }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await db
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('id', '!=', sessionId)
      .execute();
    announce({ kind: 'accounts', orgId: user.orgId });
  });
}
