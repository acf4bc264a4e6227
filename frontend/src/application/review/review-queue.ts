import {
  awaitsReview,
  isProblem,
  type Defect,
  type DefectQuery,
  type Verdict,
} from '@road-inspect/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defectRecords } from '../defects/defect-records';
import { newerOf } from '../live/versions';
import type { Session } from '../session/session';
import { stopAll } from '../stop-all';
import { sendReviewStep } from './send-review-step';

const PAGE_ROWS = 30;
const REFILL_BELOW = 12;
/** After a colleague's decision swaps the photo, a tap already on its way was meant for the old one. */
const SWAP_GUARD_MS = 700;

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
}

/** Pending findings one after another. A decision is sent at once, and the next shows without waiting for it. */
export class ReviewQueue {
  readonly store: StoreApi<ReviewState> = createStore<ReviewState>(() => ({
    upcoming: [],
    skipped: [],
    validated: 0,
    rejected: 0,
    sending: 0,
    unloaded: null,
    isCountExact: true,
    hasMore: true,
    loadError: null,
    news: null,
  }));
  private readonly decided = new Set<string>();
  /** The last request about each finding, which a later one must wait for. */
  private readonly requests = new Map<string, Promise<unknown>>();
  private cursor: string | undefined;
  private loading: AbortController | null = null;
  private swappedAt = -Infinity;

  constructor(
    private readonly session: Session,
    private query: DefectQuery,
    /** Called when a decision fails, even after the screen has closed. */
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Loads the findings and follows colleagues' decisions, until the returned function is called. */
  start(): () => void {
    void this.reload();
    return stopAll(
      defectRecords(this.session).onChange((records) => this.follow(records)),
      this.session.live.on('stale', () => void this.reload()),
      () => this.loading?.abort(),
    );
  }

  /** Starts again from the top. What is on screen stays there, unless the query changes. */
  reload(query?: DefectQuery): Promise<void> {
    this.loading?.abort();
    this.cursor = undefined;
    if (query) {
      this.query = query;
      this.store.setState({ upcoming: [], unloaded: null, hasMore: true });
    }
    return this.loadPage();
  }

  /** `id` is the finding that the user saw, so that a late tap never decides the next one. */
  decide(id: string, verdict: Verdict): boolean {
    const [defect, ...upcoming] = this.store.getState().upcoming;
    const at = this.session.now();
    if (defect?.id !== id || at - this.swappedAt < SWAP_GUARD_MS) return false;
    const decision = { defect, verdict, at };
    this.count(decision, 1);
    this.store.setState(({ sending }) => ({
      upcoming,
      sending: sending + 1,
      news: { kind: 'decided', decision },
    }));
    this.inOrder(id, () => sendReviewStep(this.session, id, verdict))
      .catch((error: unknown) => this.revert(decision, error))
      .finally(() => this.store.setState(({ sending }) => ({ sending: sending - 1 })));
    this.refill();
    return true;
  }

  async undo(): Promise<void> {
    const { news } = this.store.getState();
    if (news?.kind !== 'decided') return;
    const { decision } = news;
    const { id } = decision.defect;
    this.store.setState({ news: null });
    try {
      const defect = await this.inOrder(id, async () =>
        this.decided.has(id) ? sendReviewStep(this.session, id, { action: 'undone' }) : null,
      );
      if (!defect) return;
      this.count(decision, -1);
      this.store.setState(({ upcoming }) => ({ upcoming: [defect, ...upcoming] }));
    } catch (error) {
      this.store.setState({ news: { kind: 'failed', error } });
      this.onFailure(error);
    }
  }

  skip(): void {
    this.store.setState(({ upcoming, skipped }) => ({
      upcoming: upcoming.slice(1),
      skipped: [...skipped, ...upcoming.slice(0, 1)],
    }));
    this.refill();
  }

  revisitSkipped(): void {
    this.store.setState(({ upcoming, skipped }) => ({
      upcoming: [...upcoming, ...skipped],
      skipped: [],
    }));
  }

  private inOrder<Result>(id: string, request: () => Promise<Result>): Promise<Result> {
    const earlier = this.requests.get(id);
    const result = earlier ? earlier.then(request) : request();
    // Settles a step after the caller's own handler, so that what follows sees a failure already dealt with.
    this.requests.set(
      id,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  }

  private count({ defect, verdict: { action } }: Decision, step: 1 | -1): void {
    if (step === 1) this.decided.add(defect.id);
    else this.decided.delete(defect.id);
    this.store.setState((state) => ({ ...state, [action]: state[action] + step }));
  }

  /** Requeues a finding whose decision was lost, unless the server refused it for good. */
  private revert(decision: Decision, error: unknown): void {
    this.count(decision, -1);
    const isFinal = isProblem(error, 'already_decided', 'not_allowed_now', 'not_found');
    if (!isFinal) this.swappedAt = this.session.now();
    this.store.setState(({ upcoming }) => ({
      upcoming: isFinal ? upcoming : [decision.defect, ...upcoming],
      news: { kind: 'failed', error, decision },
    }));
    this.onFailure(error);
  }

  private follow(records: Defect[]): void {
    const changed = new Map(records.map((record) => [record.id, record]));
    const { upcoming, skipped } = this.store.getState();
    if (![...upcoming, ...skipped].some(({ id }) => changed.has(id))) return;
    const stillPending = (rows: Defect[]): Defect[] =>
      rows.map((row) => changed.get(row.id) ?? row).filter(awaitsReview);
    this.store.setState({ upcoming: stillPending(upcoming), skipped: stillPending(skipped) });

    const onScreen = upcoming[0] && changed.get(upcoming[0].id);
    if (onScreen && !awaitsReview(onScreen)) {
      this.swappedAt = this.session.now();
      this.store.setState({ news: { kind: 'passedOver', defect: onScreen } });
    }
    this.refill();
  }

  private refill(): void {
    const { upcoming, hasMore } = this.store.getState();
    if (hasMore && !this.loading && upcoming.length < REFILL_BELOW) void this.loadPage();
  }

  private async loadPage(): Promise<void> {
    const request = (this.loading = new AbortController());
    const { cursor } = this;
    const cache = defectRecords(this.session);
    this.store.setState({ loadError: null });
    try {
      const page = await this.session.api.listDefects(
        { ...this.query, cursor, limit: PAGE_ROWS },
        request,
      );
      if (request.signal.aborted) return;
      const state = this.store.getState();
      const kept = cursor ? state.upcoming : state.upcoming.slice(0, 1);
      const taken = new Set([...kept, ...state.skipped].map(({ id }) => id));
      const arrived = page.items
        .map((row) => newerOf(cache.latestOf(row.id), row))
        .filter((row) => awaitsReview(row) && !taken.has(row.id) && !this.decided.has(row.id));
      const beyond = (cursor ? (state.unloaded ?? 0) : page.total) - page.items.length;
      this.cursor = page.nextCursor ?? undefined;
      this.loading = null;
      this.store.setState({
        upcoming: [...kept, ...arrived],
        hasMore: page.nextCursor !== null,
        unloaded: page.nextCursor === null ? 0 : Math.max(1, beyond),
        isCountExact: cursor ? state.isCountExact : page.totalIsExact,
      });
      this.refill();
    } catch (loadError) {
      if (request.signal.aborted) return;
      this.loading = null;
      this.store.setState({ loadError });
    }
  }
}
