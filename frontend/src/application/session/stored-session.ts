import { accountSchema, type Role } from '@road-inspect/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStore } from '@/src/services/key-value-store';
import type { SecretStore } from '@/src/services/secret-store';
import { logged } from '../log';
import { readStored } from '../stored-json';

const PROFILE_KEY = 'session';
const TOKENS_KEY = 'session-tokens';

const profileSchema = z.object({
  format: z.literal(1),
  serverAddress: z.string(),
  // A role from a newer server must not sign its holder out; it simply may do nothing.
  account: accountSchema.extend({
    user: accountSchema.shape.user.extend({
      role: z.custom<Role>((role) => typeof role === 'string'),
    }),
  }),
  clockOffsetMs: z.number(),
});
export type Profile = Omit<z.infer<typeof profileSchema>, 'format'>;

const tokensSchema = z.object({
  owner: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = Omit<z.infer<typeof tokensSchema>, 'owner'>;

/** Names one user on one server, in a form that is safe in storage keys and file names. */
export function ownerOf({
  serverAddress,
  account,
}: Pick<Profile, 'serverAddress' | 'account'>): string {
  return `${account.user.id}_${serverAddress.replace(/^https?:\/\//, '').replace(/[^\w.-]/g, '-')}`;
}

/** Tokens live in the keychain, which takes only small values; the rest lives beside the cache. */
export class StoredSession {
  private readonly limit = pLimit(1);

  constructor(
    private readonly storage: KeyValueStore,
    private readonly secrets: SecretStore,
  ) {}

  async read(): Promise<{ profile: Profile; tokens: Tokens } | null> {
    const [profile, tokens] = await Promise.all([
      readStored(this.storage.get(PROFILE_KEY), profileSchema),
      readStored(this.secrets.get(TOKENS_KEY), tokensSchema),
    ]);
    // The two are written apart, so a kill between them could pair one user's tokens with another's queue.
    return profile && tokens?.owner === ownerOf(profile) ? { profile, tokens } : null;
  }

  saveProfile(profile: Profile): Promise<unknown> {
    return this.inOrder(() =>
      this.storage.set(PROFILE_KEY, JSON.stringify({ ...profile, format: 1 })),
    );
  }

  saveTokens(owner: string, { accessToken, refreshToken }: Tokens): Promise<unknown> {
    return this.inOrder(() =>
      this.secrets.set(TOKENS_KEY, JSON.stringify({ owner, accessToken, refreshToken })),
    );
  }

  clear(): Promise<unknown> {
    return this.inOrder(() =>
      Promise.allSettled([this.storage.remove(PROFILE_KEY), this.secrets.remove(TOKENS_KEY)]),
    );
  }

  /** In order, so that a slow save cannot undo a sign-out. A failed one costs only a new sign-in. */
  private inOrder(write: () => Promise<unknown>): Promise<unknown> {
    return this.limit(write).catch(logged('store the session'));
  }
}
