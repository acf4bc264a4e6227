import {
  hasAccessEnded,
  problem,
  toTimestamp,
  type Account,
  type Problem,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import { sha256 } from '../../adapters/hash';
import type { Services } from '../services';
import { intervalsOf } from './intervals';

export interface Caller extends Account {
  orgId: string;
  sessionId: string;
}

export interface KeyHolder {
  orgId: string;
  /** Set for a key that can only move this vehicle. */
  vehicleId: string | null;
}

/** Each session's caller, or the reason that they may no longer call. An ended session is absent. */
export async function standingOfSessions(
  { database, now }: Services,
  sessionIds: string[],
): Promise<Map<string, { caller: Caller; refusal: Problem | null }>> {
  const standings = new Map<string, { caller: Caller; refusal: Problem | null }>();
  for (const ids of batchesOf(sessionIds)) {
    const rows = await database.read
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .innerJoin('teams', 'teams.id', 'users.teamId')
      .innerJoin('organizations', 'organizations.id', 'users.orgId')
      .select([
        'users.id',
        'users.orgId',
        'teamId',
        'displayName',
        'email',
        'role',
        'language',
        'suspended',
      ])
      .select([
        'sessions.id as sessionId',
        'teams.name as teamName',
        'organizations.name as orgName',
      ])
      .select(['accessEndsAt', 'timeZone', 'simulated', 'intervals'])
      .where('sessions.id', 'in', ids)
      .where('expiresAt', '>', now())
      .execute();
    for (const {
      sessionId,
      suspended,
      orgName,
      accessEndsAt,
      timeZone,
      simulated,
      intervals,
      ...user
    } of rows) {
      const organization = {
        id: user.orgId,
        name: orgName,
        accessEndsAt: toTimestamp(accessEndsAt),
        timeZone,
        simulated: simulated === 1,
        intervals: intervalsOf({ intervals }),
      };
      const refusal = refusalOf({ suspended, accessEndsAt }, now());
      standings.set(sessionId, {
        caller: { orgId: user.orgId, sessionId, user, organization },
        refusal,
      });
    }
  }
  return standings;
}

export function refusalOf(
  standing: { suspended: number; accessEndsAt: number | null },
  now: number,
): Problem | null {
  if (standing.suspended === 1) return problem('account_suspended');
  return hasAccessEnded(toTimestamp(standing.accessEndsAt), now) ? problem('access_ended') : null;
}

export async function callerOfSession(services: Services, sessionId: string): Promise<Caller> {
  const standing = (await standingOfSessions(services, [sessionId])).get(sessionId);
  if (!standing) throw problem('unauthenticated');
  if (standing.refusal) throw standing.refusal;
  return standing.caller;
}

export async function callerOfAccessToken(
  services: Services,
  accessToken: string,
): Promise<Caller> {
  return callerOfSession(services, await services.accessTokens.sessionIdOf(accessToken));
}

export async function holderOfApiKey({ database, now }: Services, key: string): Promise<KeyHolder> {
  const holder = await database.read
    .selectFrom('apiKeys')
    .innerJoin('organizations', 'organizations.id', 'apiKeys.orgId')
    .select(['orgId', 'vehicleId', 'accessEndsAt'])
    .where('keyHash', '=', sha256(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!holder) throw problem('invalid_api_key');
  if (hasAccessEnded(toTimestamp(holder.accessEndsAt), now())) throw problem('access_ended');
  return { orgId: holder.orgId, vehicleId: holder.vehicleId };
}
