import { randomInt } from 'node:crypto';
import {
  emailSchema,
  parseOrRefuse,
  passwordFault,
  problem,
  type Role,
} from '@road-inspect/domain';
import type { AccountTables } from '../../adapters/database/tables/accounts';
import { hashPassword } from '../accounts/passwords';
import type { Services } from '../services';
import { needingAssignee } from '../work-orders/team';

export type UserRow = AccountTables['users'];
export type UserChanges = Partial<
  Pick<UserRow, 'displayName' | 'email' | 'role' | 'teamId' | 'suspended'>
>;

export interface UserListing {
  id: string;
  email: string;
  name: string;
  role: Role;
  team: string;
  suspended: boolean;
}

/** Easy to read out and to type on a phone: lower case, and none of 0, o, 1, l and i. */
const PASSWORD_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

export function generatePassword(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () =>
      PASSWORD_CHARACTERS.charAt(randomInt(PASSWORD_CHARACTERS.length)),
    ).join('');
  const password = Array.from({ length: 4 }, group).join('-');
  return passwordFault(password) === null ? password : generatePassword();
}

export async function listUsers({ database }: Services, orgId: string): Promise<UserListing[]> {
  const rows = await database.read
    .selectFrom('users')
    .innerJoin('teams', 'teams.id', 'users.teamId')
    .select(['users.id', 'email', 'displayName as name', 'role', 'teams.name as team', 'suspended'])
    .where('users.orgId', '=', orgId)
    .orderBy('email')
    .execute();
  return rows.map((row) => ({ ...row, suspended: row.suspended === 1 }));
}

export function findUser({ database }: Services, email: string): Promise<UserRow> {
  return database.read
    .selectFrom('users')
    .selectAll()
    .where('email', '=', parseOrRefuse(emailSchema, email))
    .executeTakeFirstOrThrow(() => problem('not_found', `No user has the email ${email}`));
}

/** How many open orders the user holds and cannot work on, being suspended or in another team. */
export async function countStrandedOrders({ database }: Services, userId: string): Promise<number> {
  const { count } = await database.read
    .selectFrom('workOrders')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('assigneeId', '=', userId)
    .where(needingAssignee)
    .executeTakeFirstOrThrow();
  return count;
}

/** Takes effect at once, also for a user who is signed in. */
export async function changeUser(
  { database }: Services,
  user: UserRow,
  changes: UserChanges,
): Promise<void> {
  await database.write(async ({ db, announce }) => {
    const holder = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', changes.email ?? user.email)
      .executeTakeFirst();
    if (holder && holder.id !== user.id)
      throw problem('id_conflict', `A user with the email ${changes.email} already exists`);
    await db.updateTable('users').set(changes).where('id', '=', user.id).execute();
    announce({ kind: 'accounts', orgId: user.orgId });
    // Teams and orders show the user's name and standing, so phones fetch them again.
    announce({ kind: 'bulk', orgId: user.orgId });
  });
}

/** Also signs the user out everywhere, and lifts a lock from failed sign-ins. */
export async function resetPassword(
  { database }: Services,
  user: UserRow,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.write(async ({ db, announce }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await db.deleteFrom('passwordAttempts').where('email', '=', user.email).execute();
    announce({ kind: 'accounts', orgId: user.orgId });
  });
}
