import { createStore, type StoreApi } from 'zustand/vanilla';
import { Unreachable } from '../unreachable';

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
    const isSilent = await this.callHealth().then(
      () => false,
      (error: unknown) => error instanceof Unreachable,
    );
    if (isSilent && this.replies === repliesBefore && this.online)
      this.store.setState({ online: false });
    return this.online;
  }
}
