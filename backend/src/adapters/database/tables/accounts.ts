import type { Language, Role } from '@road-inspect/domain';
import type { Generated } from 'kysely';
import type { Flag } from '../database';

export interface AccountTables {
  migrations: { version: number };
  settings: { name: string; value: string };
  changeLog: { id: Generated<number>; changes: string };
  organizations: {
    id: string;
    name: string;
    accessEndsAt: number | null;
    timeZone: string;
    simulated: Flag;
    /** JSON of `Intervals`. */
    intervals: string;
  };
  teams: { id: string; orgId: string; name: string };
  users: {
    id: string;
    orgId: string;
    teamId: string;
    displayName: string;
    email: string;
    role: Role;
    language: Language | null;
    passwordHash: string;
    suspended: Flag;
  };
  sessions: { id: string; userId: string; refreshTokenHash: string; expiresAt: number };
  passwordAttempts: { email: string; address: string; at: number };
  apiKeys: {
    id: string;
    orgId: string;
    name: string;
    keyHash: string;
    createdAt: number;
    revokedAt: number | null;
    /** With one, the key can only move that vehicle. */
    vehicleId: string | null;
  };
}
