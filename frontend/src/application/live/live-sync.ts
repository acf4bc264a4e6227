import {
  Problem,
  SECOND_MS,
  SOCKET_HEARTBEAT_MS,
  type LiveEvent,
  type SocketMessage,
} from '@road-inspect/domain';
import type { Api, ApiLink, EventSocket } from '@/src/api/api';
import { logged } from '../log';
import type { Connection } from './connection';

const SILENCE_LIMIT_MS = 2.5 * SOCKET_HEARTBEAT_MS;
const GREETING_LIMIT_MS = 15 * SECOND_MS;
const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 20 * SECOND_MS;

export type EventOf<Type extends LiveEvent['type']> = Extract<LiveEvent, { type: Type }>;
type BatchListener = (events: LiveEvent[]) => void;

/** The session's one event socket: it reconnects with backoff and says when events may have been missed. */
export class LiveSync {
  private readonly listeners = new Set<BatchListener>();
  private readonly readyListeners = new Set<() => void>();
  private socket: EventSocket | null = null;
  /** Waits for the next message while a socket is open, and for the next try while none is. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly api: Api,
    private readonly link: ApiLink,
    private readonly connection: Connection,
  ) {
    connection.store.subscribe(({ online, live }, before) => {
      if (before.online && !online && this.socket) this.retryLater();
      if (!before.online && online && live === 'paused' && !this.socket) this.connect();
    });
  }

  /** Listens for the events of one type, in the batches that they arrive in. `stale` also follows each reconnect. */
  on<Type extends LiveEvent['type']>(
    type: Type,
    listener: (events: EventOf<Type>[]) => void,
  ): () => void {
    const filtered: BatchListener = (events) => {
      const matching = events.filter((event): event is EventOf<Type> => event.type === type);
      if (matching.length > 0) listener(matching);
    };
    this.listeners.add(filtered);
    return () => void this.listeners.delete(filtered);
  }

  /** Runs each time a new socket is ready, which knows nothing of what the last one was sent. */
  onReady(listener: () => void): () => void {
    this.readyListeners.add(listener);
    return () => void this.readyListeners.delete(listener);
  }

  /** Dropped while no socket is ready. */
  send(message: object): void {
    if (this.connection.store.getState().live === 'live') this.socket?.send(message);
  }

  /** Opens a new socket now, in place of any that may have died unnoticed. */
  connect(): void {
    if (this.stopped) return;
    this.close();
    if (!this.connection.online) return this.connectOnceInReach();
    if (this.connection.store.getState().live === 'live')
      this.connection.store.setState({ live: 'connecting' });
    const token = this.link.accessToken();
    this.socket = this.api.openEvents(token, {
      onMessage: (message) => this.receive(message, token),
      onClose: () => this.lose(),
    });
    this.expectMessageWithin(GREETING_LIMIT_MS);
  }

  stop(): void {
    this.stopped = true;
    this.close();
  }

  /** A reply to the check puts the phone back online, which opens the socket. */
  private connectOnceInReach(): void {
    void this.connection.check().then((online) => online || this.retryLater());
  }

  private receive(message: SocketMessage, token: string): void {
    this.expectMessageWithin(SILENCE_LIMIT_MS);
    if (message.type === 'events') return this.deliver(message.events);
    if (message.type === 'refused')
      return this.answerRefusal(new Problem(message.status, message.problem), token);
    this.link.onReply(message.serverTime);
    if (message.type !== 'ready') return;
    this.failures = 0;
    this.connection.store.setState({ live: 'live' });
    for (const listener of this.readyListeners) listener();
    this.deliver([{ type: 'stale' }]);
  }

  private deliver(events: LiveEvent[]): void {
    for (const listener of this.listeners) listener(events);
  }

  private answerRefusal(refusal: Problem, token: string): void {
    const isFirstFailure = this.failures === 0;
    this.retryLater(refusal.status === 401 && isFirstFailure ? 'connecting' : 'paused');
    if (refusal.status !== 401) return this.link.onRefusal(refusal);
    this.link.renewToken(token).then(
      () => isFirstFailure && !this.socket && this.connect(),
      // The retry is already waiting, unless the failure ended the session.
      logged('renew the token'),
    );
  }

  private lose(): void {
    this.retryLater();
    void this.connection.check();
  }

  private retryLater(live: 'connecting' | 'paused' = 'paused'): void {
    this.close();
    if (this.stopped) return;
    // Jitter keeps a thousand phones from returning at the same instant after a restart.
    const delay =
      Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures) * (0.5 + Math.random() / 2);
    this.failures += 1;
    this.timer = setTimeout(() => this.connect(), delay);
    this.connection.store.setState({ live });
  }

  private expectMessageWithin(limitMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.lose(), limitMs);
  }

  private close(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }
}
