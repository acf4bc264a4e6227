import { randomBytes, randomUUID } from 'node:crypto';
import { emailSchema, problem, type Intervals, type Role } from '@road-inspect/domain';
import { sha256 } from '../../adapters/hash';
import type { Services } from '../services';
import { hashPassword } from './passwords';

export interface NewOrganization {
  name: string;
  timeZone?: string;
  accessEndsAt?: number | null;
  simulated?: boolean;
  intervals?: Partial<Intervals>;
}

export interface NewUser {
  orgId: string;
  teamId: string;
  displayName: string;
  email: string;
  role: Role;
  password: string;
  suspended?: boolean;
}

function idOrRefusal(inserted: { id: string } | undefined, message: string): string {
  if (!inserted) throw problem('id_conflict', message);
  return inserted.id;
}

export async function addOrganization(
  { database }: Services,
  {
    name,
    timeZone = 'UTC',
    accessEndsAt = null,
    simulated = false,
    intervals = {},
  }: NewOrganization,
): Promise<string> {
  const inserted = await database.write(({ db }) =>
    db
      .insertInto('organizations')
      .values({
        id: randomUUID(),
        name,
        timeZone,
        accessEndsAt,
        simulated: simulated ? 1 : 0,
        intervals: JSON.stringify(intervals),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
  return idOrRefusal(inserted, `An organization named "${name}" already exists`);
}

export async function addTeam(
  { database }: Services,
  orgId: string,
  name: string,
): Promise<string> {
  const inserted = await database.write(({ db }) =>
    db
      .insertInto('teams')
      .values({ id: randomUUID(), orgId, name })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
  return idOrRefusal(inserted, `A team named "${name}" already exists`);
}

export async function addUser(
  { database }: Services,
  { password, suspended = false, ...user }: NewUser,
): Promise<string> {
  const email = emailSchema.parse(user.email);
  const passwordHash = await hashPassword(password);
  const inserted = await database.write(({ db }) =>
    db
      .insertInto('users')
      .values({ ...user, id: randomUUID(), email, passwordHash, suspended: suspended ? 1 : 0 })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
  return idOrRefusal(inserted, `A user with the email ${email} already exists`);
}

/** Only the key's hash is stored, so this is the one time that it can be shown. */
export async function addApiKey(
  { database, now }: Services,
  orgId: string,
  name: string,
  vehicleId: string | null = null,
): Promise<{ id: string; key: string }> {
  const id = randomUUID();
  const key = `rik_${randomBytes(24).toString('base64url')}`;
  await database.write(({ db }) =>
    db
      .insertInto('apiKeys')
      .values({ id, orgId, name, vehicleId, keyHash: sha256(key), createdAt: now() })
      .execute(),
  );
  return { id, key };
}
