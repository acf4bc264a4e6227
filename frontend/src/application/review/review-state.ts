import type { Defect, Verdict } from '@road-inspect/domain';

export interface Decision {
  defect: Defect;
  verdict: Verdict;
  /** By the server's clock. */
  at: number;
}

export type ReviewNews =
  | { kind: 'decided'; decision: Decision }
  | { kind: 'passedOver'; defect: Defect }
  /** `decision` is absent when it was an undo that failed. */
  | { kind: 'failed'; error: unknown; decision?: Decision };

export interface ReviewState {
  /** The first is on screen. */
  upcoming: Defect[];
  skipped: Defect[];
  validated: number;
  rejected: number;
  /** Decisions on their way to the server. */
  sending: number;
  /** Findings that the server holds beyond those loaded. Null before the first page. */
  unloaded: number | null;
  isCountExact: boolean;
  hasMore: boolean;
  loadError: unknown;
  news: ReviewNews | null;
  /** The user's last decision, whatever has been in the news since. */
  undoable: Decision | null;
}
