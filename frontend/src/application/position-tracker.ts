import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fix, Gps } from '@/src/services/gps';
import { logged } from './log';

export interface PositionState {
  status: 'off' | 'searching' | 'found' | 'denied';
  /** The latest fix, however old. Check `takenAt` before recording it. */
  fix: Fix | null;
}

/** One GPS watch shared by all screens, running only while one of them wants it. */
export class PositionTracker {
  readonly store: StoreApi<PositionState> = createStore<PositionState>(() => ({
    status: 'off',
    fix: null,
  }));
  private holders = 0;
  private stopWatching: (() => void) | null = null;

  constructor(private readonly gps: Gps) {}

  /** Tracks until released. Without `ask`, it never raises the permission prompt. */
  hold({ ask }: { ask: boolean }): () => void {
    this.holders += 1;
    this.followPermission(ask);
    return () => {
      this.holders -= 1;
      if (this.holders === 0) this.stop();
    };
  }

  /** Starts tracking for the current holders, prompting for permission if the system still allows it. */
  ask(): void {
    if (this.holders === 0 || this.stopWatching) return;
    this.store.setState(({ fix }) => ({ status: fix ? 'found' : 'searching' }));
    this.stopWatching = this.gps.watch(
      (fix) => this.store.setState({ status: 'found', fix }),
      () => this.deny(),
    );
  }

  /** Picks up a permission that was given, or location that was switched on, while the app was away. */
  resume(): void {
    this.followPermission(false);
  }

  private followPermission(mayAsk: boolean): void {
    void this.gps
      .permission()
      .catch(logged('check the location permission', 'denied'))
      .then((permission) => {
        if (permission === 'granted' || (mayAsk && permission === 'unasked')) this.ask();
        else if (permission === 'denied') this.deny();
      });
  }

  private deny(): void {
    this.stop();
    this.store.setState({ status: 'denied', fix: null });
  }

  private stop(): void {
    this.stopWatching?.();
    this.stopWatching = null;
  }
}
