import { SECOND_MS, type Problem } from '@road-inspect/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isNoAnswer, Unreachable } from '../unreachable';

/** After this long, a call makes the phone ask whether the server is there at all. */
export const SLOW_CALL_MS = 4 * SECOND_MS;

export interface ConnectionState {
  /** Decided by the server's real replies, never by the phone's connectivity flag. */
  online: boolean;
  /** The state of the event socket. */
  live: 'connecting' | 'live' | 'paused';
}

export class Connection {
  readonly store: StoreApi<ConnectionState> = createStore<ConnectionState>(() => ({
    online: true,
    live: 'connecting',
  }));
  private checking: Promise<boolean> | null = null;
  private replies = 0;

  constructor(private readonly callHealth: () => Promise<unknown>) {}

  get online(): boolean {
    return this.store.getState().online;
  }

  noteReply(): void {
    this.replies += 1;
    if (!this.online) this.store.setState({ online: true });
  }

  /** A server that hangs is found out well before the call's own timeout. */
  watch(call: Promise<unknown>): void {
    const timer = setTimeout(() => void this.check(), SLOW_CALL_MS);
    const stop = (): void => clearTimeout(timer);
    call.then(stop, stop);
  }

  /** What a 5xx reply means to its caller. A server that fails its health check too counts as none. */
  noteServerError(error: Problem): Error {
    void this.check();
    return this.online ? error : new Unreachable();
  }

  /** Asks the server whether it is there. One lost call alone does not make the phone offline. */
  check(): Promise<boolean> {
    this.checking ??= this.probe().finally(() => (this.checking = null));
    return this.checking;
  }

  /** Calls `listener` each time the server comes back within reach. */
  onReconnect(listener: () => void): () => void {
    return this.store.subscribe((state, before) => {
      if (state.online && !before.online) listener();
    });
  }

  private async probe(): Promise<boolean> {
    const repliesBefore = this.replies;
    const isSilent = await this.callHealth().then(() => false, isNoAnswer);
    if (isSilent && this.replies === repliesBefore && this.online)
      this.store.setState({ online: false });
    return this.online;
  }
}
