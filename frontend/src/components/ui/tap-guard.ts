import { useEffect } from 'react';
import { tapShield } from '@/src/services/tap-shield';

/** Longer than a double tap, and shorter than it takes to look at the next finding. */
const GUARD_MS = 400;
/** How far a gloved thumb strays between the two taps. */
const REACH = 40;
/** Controls that appear this soon after a tap are taken to be its result. */
const RESULT_MS = 1500;

export interface TapPoint {
  x: number;
  y: number;
}

/**
 * Makes a double tap count once. For a moment after a tap, another on the same spot is ignored,
 * whatever lies there by then. A tap anywhere else is meant, and is never held up.
 */
class TapGuard {
  private lastTap: (TapPoint & { at: number }) | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Whether this tap repeats the last. If so the guard starts again, so that a burst counts once. */
  absorbs({ x, y }: TapPoint): boolean {
    if (!this.lastTap || this.timer === undefined) return false;
    const isRepeat = Math.abs(x - this.lastTap.x) < REACH && Math.abs(y - this.lastTap.y) < REACH;
    if (isRepeat) this.start();
    return isRepeat;
  }

  tapped(point: TapPoint): void {
    this.lastTap = { ...point, at: Date.now() };
    this.start();
  }

  /** A slow screen or reply brings an impatient tap, which would land on what has just arrived. */
  controlAppeared(): void {
    if (this.lastTap && Date.now() - this.lastTap.at < RESULT_MS) this.start();
  }

  /** Guards the spot of the last tap, however long ago that was. */
  start(): void {
    if (!this.lastTap) return;
    const { x, y } = this.lastTap;
    tapShield.raise({ left: x - REACH, top: y - REACH, size: 2 * REACH }, () => this.start());
    clearTimeout(this.timer);
    // The outer timer lets the tap's own work finish first, which on a slow phone outlasts the guard.
    this.timer = setTimeout(() => (this.timer = setTimeout(() => this.stop(), GUARD_MS)));
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    tapShield.lower();
  }
}

export const tapGuard = new TapGuard();

/** For controls whose subject can change by itself, under a thumb that is already on its way. */
export function useTapGuardFor(subject: string | undefined): void {
  useEffect(() => tapGuard.start(), [subject]);
}
