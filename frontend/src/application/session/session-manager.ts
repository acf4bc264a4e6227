import { problem, type Credentials, type Problem } from '@road-inspect/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/src/api/api';
import { clearCachedValues, withRoomFromCache } from '../cache/query-storage';
import type { Device } from '../device';
import { logged } from '../log';
import { Session } from './session';
import { ownerOf, StoredSession, type Profile, type Tokens } from './stored-session';

export interface SignInState {
  isRestoring: boolean;
  /** Known before the session has opened. */
  hasStoredSession: boolean;
  session: Session | null;
  /** Why the server ended the last session, if it did. */
  refusal: Problem | null;
}

/** Who is signed in, and the ways in and out. */
export class SessionManager {
  readonly store: StoreApi<SignInState> = createStore<SignInState>(() => ({
    isRestoring: true,
    hasStoredSession: false,
    session: null,
    refusal: null,
  }));
  private readonly stored: StoredSession;
  private leaving: Promise<unknown> = Promise.resolve();

  /** `prepare` runs for each session before any screen is given it. */
  constructor(
    private readonly device: Device,
    private readonly prepare?: (session: Session) => Promise<void>,
  ) {
    this.stored = new StoredSession(withRoomFromCache(device.storage), device.secrets);
  }

  /** Opens the stored session, if there is one, without waiting for the server. */
  async restore(): Promise<void> {
    const found = await this.stored.read();
    this.store.setState({ hasStoredSession: Boolean(found) });
    if (found) await this.open(found.profile, found.tokens);
    else this.store.setState({ isRestoring: false });
  }

  /** For the calls that need no account. */
  visit(
    serverAddress: string,
    onReply: (serverTime: number | null) => void = () => undefined,
  ): Api {
    const refuse = (): never => {
      throw problem('unauthenticated');
    };
    const ignore = (): void => undefined;
    return this.device.connectApi(serverAddress, {
      accessToken: refuse,
      renewToken: refuse,
      onRefusal: ignore,
      onCall: ignore,
      onServerError: (error) => error,
      onNoReply: ignore,
      onReply,
    });
  }

  async signIn(serverAddress: string, credentials: Credentials): Promise<void> {
    let clockOffsetMs = 0;
    const visitor = this.visit(
      serverAddress,
      (serverTime) => (clockOffsetMs = (serverTime ?? Date.now()) - Date.now()),
    );
    const { user, organization, ...tokens } = await visitor.login(credentials);
    const profile = { serverAddress, account: { user, organization }, clockOffsetMs };
    await this.leaving;
    // A session that was lost without a sign-out may have left another user's copies behind.
    await this.clearCaches();
    await Promise.all([
      this.stored.saveTokens(ownerOf(profile), tokens),
      this.stored.saveProfile(profile),
    ]);
    await this.open(profile, tokens);
  }

  /** Clears the cache and the tokens. Unsent work and drafts stay, for their author. */
  async signOut(): Promise<void> {
    const { session } = this.store.getState();
    if (!session) return;
    // With no signal the token cannot be revoked, but it leaves the phone all the same.
    session.api
      .logout({ refreshToken: session.tokens.current().refreshToken })
      .catch(logged('revoke the session'));
    await this.close(session, null);
  }

  private async open(profile: Profile, tokens: Tokens): Promise<void> {
    const session: Session = new Session({
      device: this.device,
      stored: this.stored,
      profile,
      tokens,
      onRefused: (refusal) => void this.close(session, refusal),
    });
    await session.start();
    await this.prepare?.(session);
    this.store.setState({ isRestoring: false, session, refusal: null });
  }

  private close(session: Session, refusal: Problem | null): Promise<unknown> {
    if (this.store.getState().session !== session) return this.leaving;
    this.leaving = Promise.all([session.end().then(() => this.clearCaches()), this.stored.clear()]);
    this.store.setState({ session: null, refusal });
    return this.leaving;
  }

  private clearCaches(): Promise<unknown> {
    return Promise.allSettled([
      clearCachedValues(this.device.storage),
      this.device.cacheFiles.clear(),
    ]);
  }
}
