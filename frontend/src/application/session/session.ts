import { isProblem, SECOND_MS, type Account, type Problem } from '@road-inspect/domain';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api, ApiLink } from '@/src/api/api';
import type { CacheFiles } from '@/src/services/file-folder';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { createQueryClient } from '../cache/query-client';
import { QueryStorage, withRoomFromCache } from '../cache/query-storage';
import { Thumbnails } from '../cache/thumbnails';
import type { Device } from '../device';
import { Connection } from '../live/connection';
import { LiveSync } from '../live/live-sync';
import { logged } from '../log';
import type { Stop } from '../stop-all';
import { ownerOf, type Profile, type StoredSession, type Tokens } from './stored-session';
import { TokenManager } from './token-manager';

/** A smaller difference is the delay of the reply, not an error of the phone's clock. */
const CLOCK_TOLERANCE_MS = 3 * SECOND_MS;

export interface SessionOptions {
  device: Device;
  stored: StoredSession;
  profile: Profile;
  tokens: Tokens;
  /** The server will no longer serve this user. */
  onRefused(refusal: Problem): void;
}

/** Everything that belongs to one signed-in user on one server. Nothing in it works after `end`. */
export class Session {
  readonly owner: string;
  readonly serverAddress: string;
  readonly account: StoreApi<Account>;
  readonly api: Api;
  readonly connection: Connection;
  readonly live: LiveSync;
  readonly queryClient: QueryClient;
  readonly thumbnails: Thumbnails;
  /** For the user's own work. Put `owner` in the keys. */
  readonly storage: KeyValueStore;
  readonly cacheFiles: CacheFiles;
  readonly tokens: TokenManager;
  private readonly queryStorage: QueryStorage;
  private readonly stops: (() => void)[] = [];
  private clockOffsetMs: number;
  private hasEnded = false;

  constructor(private readonly options: SessionOptions) {
    const { device, profile, stored, onRefused } = options;
    this.owner = ownerOf(profile);
    this.serverAddress = profile.serverAddress;
    this.clockOffsetMs = profile.clockOffsetMs;
    this.account = createStore(() => profile.account);
    this.storage = withRoomFromCache(device.storage);
    this.cacheFiles = device.cacheFiles;
    this.connection = new Connection(() => this.api.health());
    this.tokens = new TokenManager(options.tokens, {
      refresh: (refreshToken) => this.api.refresh({ refreshToken }),
      onGrant: ({ user, organization, ...tokens }) => {
        void stored.saveTokens(this.owner, tokens);
        this.account.setState({ user, organization });
      },
      onRefused,
    });
    const link: ApiLink = {
      accessToken: () => this.tokens.current().accessToken,
      renewToken: (rejected) => this.tokens.renew(rejected),
      onRefusal: (refusal) =>
        isProblem(refusal, 'account_suspended', 'access_ended') && onRefused(refusal),
      onCall: (reply) => this.connection.watch(reply),
      onServerError: (error) => this.connection.noteServerError(error),
      onReply: (serverTime) => this.noteReply(serverTime),
      onNoReply: () => void this.connection.check(),
    };
    this.api = device.connectApi(this.serverAddress, link);
    this.live = new LiveSync(this.api, link, this.connection);
    this.queryClient = createQueryClient(this.connection);
    this.queryStorage = new QueryStorage(this.queryClient, device.storage, this.owner);
    this.thumbnails = new Thumbnails(device.cacheFiles, this.api);
  }

  /** The server's time, right even when the phone's clock is not. */
  readonly now = (): number => Date.now() + this.clockOffsetMs;

  onEnd(...stops: Stop[]): void {
    this.stops.push(...stops);
  }

  async start(): Promise<void> {
    const { signals } = this.options.device;
    await this.queryStorage.start();
    const reconnect = (): void => {
      this.live.connect();
      void this.connection.check();
    };
    this.onEnd(
      this.live.on('stale', () => this.fetchAgain()),
      // Behind a proxy that blocks sockets, this is the only cue to catch up.
      this.connection.onReconnect(() => this.fetchAgain()),
      this.live.on('account', (events) =>
        events.forEach(({ record }) => this.account.setState(record)),
      ),
      this.account.subscribe((account, before) => this.accountChanged(account, before)),
      signals.onNetworkChange(reconnect),
      signals.onForeground(reconnect),
    );
    this.live.connect();
  }

  async end(): Promise<void> {
    this.hasEnded = true;
    this.live.stop();
    this.tokens.forget();
    for (const stop of this.stops.splice(0)) stop();
    await this.queryStorage.stop();
    this.queryClient.clear();
  }

  private fetchAgain(): void {
    void this.queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    this.api
      .getAccount()
      .then((account) => this.account.setState(account), logged('fetch the account'));
  }

  private accountChanged({ user }: Account, before: Account): void {
    this.saveProfile();
    // What the old role or team could see is no longer this user's to keep.
    if (user.role !== before.user.role || user.teamId !== before.user.teamId)
      void this.queryClient.resetQueries();
  }

  private noteReply(serverTime: number | null): void {
    if (serverTime !== null && Math.abs(serverTime - this.now()) > CLOCK_TOLERANCE_MS) {
      this.clockOffsetMs = serverTime - Date.now();
      this.saveProfile();
    }
    this.connection.noteReply();
  }

  private saveProfile(): void {
    if (this.hasEnded) return;
    const { serverAddress, clockOffsetMs } = this;
    void this.options.stored.saveProfile({
      serverAddress,
      clockOffsetMs,
      account: this.account.getState(),
    });
  }
}

/** One instance for each session, made on first use. Stop it with `session.onEnd`. */
export function perSession<Instance>(
  create: (session: Session) => Instance,
): (session: Session) => Instance {
  const instances = new WeakMap<Session, Instance>();
  return (session) => {
    const instance = instances.get(session) ?? create(session);
    instances.set(session, instance);
    return instance;
  };
}
