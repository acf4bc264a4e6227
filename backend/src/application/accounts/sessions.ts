import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, problem, type Credentials, type Grant } from '@road-inspect/domain';
import { sha256 } from '../../adapters/hash';
import type { Services } from '../services';
import { callerOfSession, refusalOf } from './callers';
import { passwordMatches } from './passwords';
import { checkThrottled } from './throttle';

const SESSION_IDLE_LIFE_MS = 60 * DAY_MS;

async function grantFor(
  services: Services,
  sessionId: string,
  refreshToken: string,
): Promise<Grant> {
  const { user, organization } = await callerOfSession(services, sessionId);
  const accessToken = await services.accessTokens.issue(sessionId);
  return { accessToken, refreshToken, user, organization, accessEndsAt: organization.accessEndsAt };
}

export async function openSession(services: Services, userId: string): Promise<Grant> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  const now = services.now();
  await services.database.write(async ({ db }) => {
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('expiresAt', '<=', now)
      .execute();
    await db
      .insertInto('sessions')
      .values({
        id,
        userId,
        refreshTokenHash: sha256(refreshToken),
        expiresAt: now + SESSION_IDLE_LIFE_MS,
      })
      .execute();
  });
  return grantFor(services, id, refreshToken);
}

export async function logIn(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<Grant> {
  const user = await checkThrottled(services, { email, address }, async () => {
    const found = await services.database.read
      .selectFrom('users')
      .innerJoin('organizations', 'organizations.id', 'users.orgId')
      .select(['users.id', 'passwordHash', 'suspended', 'accessEndsAt'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (!(await passwordMatches(found?.passwordHash, password)) || !found)
      throw problem('wrong_credentials');
    return found;
  });

  const refusal = refusalOf(user, services.now());
  if (refusal) throw refusal;
  return openSession(services, user.id);
}

/** The refresh token is not rotated: on a weak signal, a lost reply would sign its owner out. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Grant> {
  const now = services.now();
  const session = await services.database.write(({ db }) =>
    db
      .updateTable('sessions')
      .set({ expiresAt: now + SESSION_IDLE_LIFE_MS })
      .where('refreshTokenHash', '=', sha256(refreshToken))
      .where('expiresAt', '>', now)
      .returning('id')
      .executeTakeFirst(),
  );
  if (!session) throw problem('unauthenticated');
  return grantFor(services, session.id, refreshToken);
}

export async function logOut({ database }: Services, refreshToken: string): Promise<void> {
  await database.write(async ({ db, announce }) => {
    const session = await db
      .deleteFrom('sessions')
      .where('refreshTokenHash', '=', sha256(refreshToken))
      .returning('userId')
      .executeTakeFirst();
    if (!session) return;
    const { orgId } = await db
      .selectFrom('users')
      .select('orgId')
      .where('id', '=', session.userId)
      .executeTakeFirstOrThrow();
    announce({ kind: 'accounts', orgId });
  });
}
