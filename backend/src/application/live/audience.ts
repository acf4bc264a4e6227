import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  may,
  problem,
  type LiveEvent,
  type LiveKind,
  type Problem,
  type SocketMessage,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import { standingOfSessions, type Caller } from '../accounts/callers';
import type { Services } from '../services';
import type { LiveSource } from './live-source';
import { LIVE_SOURCES } from './live-sources';

/** Past this, fetching again costs a phone less than applying each event. */
const MOST_UNBATCHED_EVENTS = 300;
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

  recordsChanged(kind: LiveKind, ids: string[]): void {
    const waiting = this.waitingIds.get(kind);
    if (waiting) {
      for (const id of ids) waiting.add(id);
      return;
    }
    const gathered = new Set(ids);
    this.waitingIds.set(kind, gathered);
    setTimeout(() => {
      this.waitingIds.delete(kind);
      this.sendRecords(kind, [...gathered]).catch((error: unknown) => {
        this.onError(error);
        this.tellStale();
      });
    }, LIVE_SOURCES[kind].batchMs ?? 0).unref();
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

  private async sendRecords<Kind extends LiveKind>(kind: Kind, ids: string[]): Promise<void> {
    const source: LiveSource<Kind> = LIVE_SOURCES[kind];
    const isDue = ({ caller, wantsPositions }: Listener): boolean =>
      may(caller.user.role, source.access ?? 'view') && (kind !== 'position' || wantsPositions);
    if (![...this.listeners].some(isDue)) return;
    if (source.batchMs === undefined && ids.length > MOST_UNBATCHED_EVENTS) return this.tellStale();
    const loaded = await Promise.all(
      batchesOf(ids).map((batch) => source.load(this.services, this.orgId, batch)),
    );
    const records = loaded.flat();

    if (records.length === 0) return;
    const events = records.map(
      (record) =>
        ({ type: kind, id: record.id, record: source.compact?.(record) ?? record }) as LiveEvent,
    );
    const message = encodeMessage({ type: 'events', events });
    let bytesThisTurn = 0;
    for (const listener of this.listeners) {
      if (!isDue(listener)) continue;

      listener.send(message);
      bytesThisTurn += message.length;
      if (source.batchMs === undefined || bytesThisTurn < BYTES_PER_TURN) continue;
      bytesThisTurn = 0;
      await nextTurn();
    }
  }
}
