import { createHash } from 'node:crypto';
import {
  ENDPOINTS,
  hasAccessEnded,
  intervalsSchema,
  may,
  parseOrRefuse,
  problem,
  ROLES,
  type DemoLogin,
  type Endpoint,
  type EndpointName,
  type InputOf,
  type LiveEvent,
  type Organization,
  type OutputOf,
  type Photo,
  type Role,
  type SocketMessage,
  type User,
} from '@road-inspect/domain';
import type { ConnectApi, SocketListener } from '@/src/api/api';
import { fakeApi } from './fake-api';
import { FAKE_HANDLERS } from './handlers';
import { Script } from './script';

export const FAKE_PASSWORD = 'test-roads-2027';
export const FAKE_ADDRESS = 'https://roads.test';

/** For `test.each`: no connection, calls that never end, and a 500 for every call. */
export const OUTAGES = ['cut', 'hanging', 'failing'] as const;
export type Outage = (typeof OUTAGES)[number];

export interface Member {
  user: User;
  password: string;
  suspended: boolean;
}

export interface FakeSocket extends SocketListener {
  user: User;
  received: object[];
}

function copyOf<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

/** The API in memory: one organization, with a user of each role as `<role>@roads.test`. */
export class FakeBackend {
  private lastId = 0;
  private readonly tables = new Map<() => unknown, unknown>();
  private readonly requests = new Map<string, string>();
  private readonly accessTokens = new Map<string, string>();
  readonly organization: Organization = {
    id: this.newId(),
    name: 'roads.test',
    accessEndsAt: null,
    timeZone: 'Europe/Athens',
    simulated: false,
    intervals: intervalsSchema.parse({}),
  };
  readonly teamId = this.newId();
  readonly members: Member[] = [];
  readonly users = Object.fromEntries(ROLES.map((role) => [role, this.addUser(role)])) as Record<
    Role,
    User
  >;
  /** By refresh token. */
  readonly sessions = new Map<string, Member>();
  readonly sockets = new Set<FakeSocket>();
  /** The local URI that each media key was uploaded from. */
  readonly uploads = new Map<string, string>();
  readonly script = new Script();
  /** Laid over a handler's reply. A function is given the call's input. */
  readonly canned: {
    [Name in EndpointName]?:
      Partial<OutputOf<Name>> | ((input: InputOf<Name>) => Partial<OutputOf<Name>>);
  } = {};
  demoLogins: DemoLogin[] = [];
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  outage: Outage | null = null;

  readonly connectApi: ConnectApi = (_serverAddress, link) => fakeApi(this, link);

  now() {
    return Date.now() + this.clockOffsetMs;
  }

  newId() {
    return `00000000-0000-4000-8000-${String(++this.lastId).padStart(12, '0')}`;
  }

  /** A feature's own state, made on first use and found again by the function that makes it. */
  table<State>(create: () => State): State {
    if (!this.tables.has(create)) this.tables.set(create, create());
    return this.tables.get(create) as State;
  }

  addUser(role: Role, details: Partial<User> = {}): User {
    const user = {
      id: this.newId(),
      orgId: this.organization.id,
      teamId: this.teamId,
      teamName: 'North',
      displayName: `Test ${role}`,
      email: `${role}@roads.test`,
      role,
      language: null,
      ...details,
    };
    this.members.push({ user, password: FAKE_PASSWORD, suspended: false });
    return user;
  }

  storePhoto(uri = `file:///${this.newId()}.jpg`): string {
    const key = `${this.organization.id}/${createHash('sha256').update(uri).digest('hex')}.jpg`;
    this.uploads.set(key, uri);
    return key;
  }

  /** A record's photo fields. Refuses a key that was never uploaded. */
  presentPhotos(photoKeys: string[]): { photoKeys: string[]; photos: Photo[] } {
    if (photoKeys.some((key) => !this.uploads.has(key))) throw problem('unknown_media');
    return {
      photoKeys,
      photos: photoKeys.map((key) => ({
        key,
        url: `/api/media/${key}`,
        thumbnailUrl: `/api/media/${key}?small`,
        box: null,
      })),
    };
  }

  /** Runs a create, unless the same one has run before. */
  once(user: User, request: { id: string }, create: () => unknown) {
    const content = JSON.stringify([user.id, request]);
    if (!this.requests.has(request.id)) create();
    else if (this.requests.get(request.id) !== content) throw problem('id_conflict');
    this.requests.set(request.id, content);
  }

  /** Calls an endpoint at once, as a colleague on another phone would. */
  callAs<Name extends EndpointName>(user: User, name: Name, input?: InputOf<Name>): OutputOf<Name> {
    const { access, params, query, body, response }: Endpoint = ENDPOINTS[name];
    if (access !== 'public' && access !== 'api_key' && !may(user.role, access))
      throw problem('forbidden');
    const handler = FAKE_HANDLERS[name] as
      ((backend: FakeBackend, user: User, input: object) => object) | undefined;
    if (!handler) throw new Error(`The fake has no handler for ${name}`);
    const { ...given } = copyOf(input ?? {}) as Record<string, unknown>;
    const inUrl = [params, query].map((schema) => schema && parseOrRefuse(schema, given));
    const rest = Object.fromEntries(
      Object.entries(given).filter(([field]) => !(field in { ...params?.shape, ...query?.shape })),
    );
    const parsed = Object.assign({}, body && parseOrRefuse(body, rest), ...inUrl);
    const canned: unknown = this.canned[name];
    const reply = {
      ...handler(this, user, parsed),
      ...(typeof canned === 'function' ? canned(parsed) : canned),
    };
    return copyOf(response.parse(reply)) as OutputOf<Name>;
  }

  emit(...events: LiveEvent[]) {
    this.send({ type: 'events', events });
  }

  send(message: SocketMessage) {
    const sent = copyOf(message);
    for (const socket of this.sockets)
      void Promise.resolve().then(() => this.sockets.has(socket) && socket.onMessage(sent));
  }

  dropSockets() {
    for (const socket of [...this.sockets]) {
      this.sockets.delete(socket);
      socket.onClose();
    }
  }

  get isReachable() {
    return this.outage === null;
  }

  /** A server that hangs leaves its sockets open and silent. */
  goOffline(outage: Outage = 'cut') {
    this.outage = outage;
    if (outage === 'hanging') this.sockets.clear();
    else this.dropSockets();
  }

  goOnline() {
    this.outage = null;
  }

  /** The next call of each phone gets a 401, which a refresh mends. */
  expireAccessTokens() {
    this.accessTokens.clear();
  }

  issueAccessToken(refreshToken: string) {
    const accessToken = `access-${this.newId()}`;
    this.accessTokens.set(accessToken, refreshToken);
    return accessToken;
  }

  userOfAccessToken(accessToken: string): User {
    return this.userOfSession(this.accessTokens.get(accessToken) ?? '');
  }

  userOfSession(refreshToken: string): User {
    const member = this.sessions.get(refreshToken);
    if (!member) throw problem('unauthenticated');
    if (member.suspended) throw problem('account_suspended');
    if (hasAccessEnded(this.organization.accessEndsAt, this.now())) throw problem('access_ended');
    return member.user;
  }
}
