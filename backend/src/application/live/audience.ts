import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  may,
  problem,
  type LiveEvent,
  type LiveKind,
  type Problem,
  type Recount,
  type SocketMessage,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import { MAX_UNBATCHED_EVENTS } from '../../adapters/events/change';
import { standingOfSessions, type Caller } from '../accounts/callers';
import type { Services } from '../services';
import type { LiveSource } from './live-source';
import { LIVE_SOURCES } from './live-sources';

/**
 * A burst of a gathered kind goes out a share at a time, so that no decision waits behind all of it
 * on a phone's link. A message takes an eighth of what waits, or this many if that is more.
 */
const SHARE = { parts: 8, least: 200 };
/** A large batch goes out over several turns of the event loop, so that a decision can pass it. */
const BYTES_PER_TURN = 1024 * 1024;

export interface Listener {
  caller: Caller;
  wantsPositions: boolean;
  send(message: Buffer): void;
  refuse(reason: Problem): void;
}

export function encodeMessage(message: SocketMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** The sockets of one organization in this process. */
export class Audience {
  readonly listeners = new Set<Listener>();
  private readonly waitingIds = new Map<LiveKind, Set<string>>();
  private readonly waitingRecounts: LiveEvent[] = [];

  constructor(
    private readonly services: Services,
    private readonly orgId: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  tellAll(message: SocketMessage): void {
    const encoded = encodeMessage(message);
    for (const listener of this.listeners) listener.send(encoded);
  }

  tellStale(): void {
    this.tellAll({ type: 'events', events: [{ type: 'stale' }] });
  }

  recounted(recounts: Recount[]): void {
    for (const recount of recounts) this.waitingRecounts.push({ type: 'recount', ...recount });
    // PostgreSQL drops a repeated notification, so the defect's id may not follow.
    this.recordsChanged('defect', []);
  }

  recordsChanged(kind: LiveKind, ids: string[]): void {
    const waiting = this.waitingIds.get(kind);
    if (waiting) {
      for (const id of ids) waiting.add(id);
      return;
    }
    this.waitingIds.set(kind, new Set(ids));
    setTimeout(() => this.sendWaiting(kind), LIVE_SOURCES[kind].batchMs ?? 0).unref();
  }

  /** Applies suspension, a role change, a revoked session and the end of access to open sockets. */
  async checkStanding(): Promise<void> {
    const listeners = [...this.listeners];
    const standings = await standingOfSessions(
      this.services,
      listeners.map(({ caller }) => caller.sessionId),
    );
    for (const listener of listeners) {
      const standing = standings.get(listener.caller.sessionId);
      if (!standing || standing.refusal) {
        this.listeners.delete(listener);
        listener.refuse(standing?.refusal ?? problem('unauthenticated'));
      } else if (JSON.stringify(standing.caller) !== JSON.stringify(listener.caller)) {
        listener.caller = standing.caller;
        const { user, organization } = standing.caller;
        const event: LiveEvent = { type: 'account', id: user.id, record: { user, organization } };
        listener.send(encodeMessage({ type: 'events', events: [event] }));
      }
    }
  }

  private sendWaiting(kind: LiveKind): void {
    const ids = [...(this.waitingIds.get(kind) ?? [])];
    this.waitingIds.delete(kind);
    if (LIVE_SOURCES[kind].batchMs !== undefined && ids.length > SHARE.least)
      this.recordsChanged(kind, ids.splice(Math.max(SHARE.least, ids.length / SHARE.parts)));
    this.sendRecords(kind, ids).catch((error: unknown) => {
      this.onError(error);
      this.tellStale();
    });
  }

  private async eventsOf<Kind extends LiveKind>(kind: Kind, ids: string[]): Promise<LiveEvent[]> {
    const source: LiveSource<Kind> = LIVE_SOURCES[kind];
    if (source.batchMs === undefined && ids.length > MAX_UNBATCHED_EVENTS)
      return [{ type: 'stale' }];
    const loaded = await Promise.all(
      batchesOf(ids).map((batch) => source.load(this.services, this.orgId, batch)),
    );
    return loaded
      .flat()
      .map(
        (record) =>
          ({ type: kind, id: record.id, record: source.compact?.(record) ?? record }) as LiveEvent,
      );
  }

  private async sendRecords(kind: LiveKind, ids: string[]): Promise<void> {
    const { access = 'view', batchMs } = LIVE_SOURCES[kind];
    const isDue = ({ caller, wantsPositions }: Listener): boolean =>
      may(caller.user.role, access) && (kind !== 'position' || wantsPositions);
    const events = [...this.listeners].some(isDue) ? await this.eventsOf(kind, ids) : [];
    // Read only now, since loads can finish out of order and recounts must stay in order.
    const recounts = kind === 'defect' ? this.waitingRecounts.splice(0) : [];
    if (events[0]?.type !== 'stale') events.push(...recounts);
    if (events.length === 0) return;

    const message = encodeMessage({ type: 'events', events });
    let bytesThisTurn = 0;
    for (const listener of this.listeners) {
      if (!isDue(listener)) continue;
      listener.send(message);
      bytesThisTurn += message.length;
      if (batchMs === undefined || bytesThisTurn < BYTES_PER_TURN) continue;
      bytesThisTurn = 0;
      await nextTurn();
    }
  }
}
