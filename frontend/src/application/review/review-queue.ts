import {
  awaitsReview,
  isProblem,
  type Defect,
  type DefectQuery,
  type Verdict,
} from '@road-inspect/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defectRecords } from '../defects/defect-records';
import { SLOW_CALL_MS } from '../live/connection';
import { newerOf } from '../live/versions';
import type { Session } from '../session/session';
import { stopAll } from '../stop-all';
import { isNoAnswer } from '../unreachable';
import type { Decision, ReviewState } from './review-state';
import { sendReviewStep } from './send-review-step';

const PAGE_ROWS = 30;
const REFILL_BELOW = 12;
/** After a colleague's decision swaps the photo, a tap already on its way was meant for the old one. */
const SWAP_GUARD_MS = 700;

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
    undoable: null,
  }));
  private readonly decided = new Map<string, Decision>();
  /** Findings that left by a decision made elsewhere, and whether it was this user's. */
  private readonly passedOver = new Map<string, { isOwn: boolean }>();
  private readonly confirmed = new Set<string>();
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
      undoable: decision,
    }));
    this.inOrder(id, () =>
      sendReviewStep(this.session, id, verdict).then(() => this.confirmed.add(id)),
    )
      .catch((error: unknown) => this.revert(decision, error))
      .finally(() => this.store.setState(({ sending }) => ({ sending: sending - 1 })));
    this.refill();
    return true;
  }

  /** The finding comes back when its record does. */
  async undo(): Promise<void> {
    const decision = this.store.getState().undoable;
    if (!decision) return;
    const { id } = decision.defect;
    this.store.setState({ news: null, undoable: null });
    try {
      await this.inOrder(
        id,
        async () => this.decided.has(id) && sendReviewStep(this.session, id, { action: 'undone' }),
      );
    } catch (error) {
      // The reply can be lost while the event gets through.
      if (!this.decided.has(id)) return;
      this.store.setState(({ undoable }) => ({
        news: { kind: 'failed', error },
        undoable: undoable ?? (isNoAnswer(error) ? decision : null),
      }));
      this.onFailure(error);
    }
  }

  /** Takes the finding on screen out of the queue, to be merged into its twin. */
  take(id: string): boolean {
    const [defect, ...upcoming] = this.store.getState().upcoming;
    if (defect?.id !== id || this.session.now() - this.swappedAt < SWAP_GUARD_MS) return false;
    this.store.setState({ upcoming, news: null });
    this.refill();
    return true;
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

  private count(decision: Decision, step: 1 | -1): void {
    const { id } = decision.defect;
    const { action } = decision.verdict;
    if (step === 1) this.decided.set(id, decision);
    else this.decided.delete(id);
    this.store.setState((state) => ({
      ...state,
      [action]: state[action] + step,
      undoable: state.undoable === decision ? null : state.undoable,
    }));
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
    for (const record of records.filter(awaitsReview)) this.takeBack(record);
    const changed = new Map(records.map((record) => [record.id, record]));
    const { upcoming, skipped } = this.store.getState();
    if (![...upcoming, ...skipped].some(({ id }) => changed.has(id))) return;
    const { id: userId } = this.session.account.getState().user;
    for (const { id } of [...upcoming, ...skipped]) {
      const record = changed.get(id);
      if (record && !awaitsReview(record))
        this.passedOver.set(id, { isOwn: record.decidedBy === userId });
    }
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

  /** Requeues a finding whose decision was taken back, on any screen. A colleague's does not swap the photo. */
  private takeBack(defect: Defect): void {
    const decision = this.decided.get(defect.id);
    // A decision that is still on its way has not been taken back.
    const isUndone = decision && this.confirmed.delete(defect.id);
    const passed = this.passedOver.get(defect.id);
    if (!isUndone && !passed) return;
    this.passedOver.delete(defect.id);
    if (isUndone) this.count(decision, -1);
    this.store.setState(({ upcoming, news }) => {
      const others = upcoming.filter(({ id }) => id !== defect.id);
      others.splice(passed?.isOwn === false ? 1 : 0, 0, defect);
      return {
        upcoming: others,
        news: passed?.isOwn === false && news?.kind !== 'passedOver' ? news : null,
      };
    });
  }

  /** With no answer from the server, the findings that the phone holds can at least be looked through. */
  private showPhoneCopies(): void {
    const { upcoming, skipped } = this.store.getState();
    const taken = new Set([...upcoming, ...skipped].map(({ id }) => id));
    const held = defectRecords(this.session)
      .select(this.query)
      .filter(({ id }) => !taken.has(id) && !this.decided.has(id));
    if (held.length > 0) this.store.setState({ upcoming: [...upcoming, ...held] });
  }

  private refill(): void {
    const { upcoming, hasMore } = this.store.getState();
    if (hasMore && !this.loading && upcoming.length < REFILL_BELOW) void this.loadPage();
  }

  private async loadPage(): Promise<void> {
    const request = (this.loading = new AbortController());
    const { cursor } = this;
    const cache = defectRecords(this.session);
    const fallBack = (): void => {
      if (!cursor && !request.signal.aborted) this.showPhoneCopies();
    };
    // Longer than a list waits, since the finding that is shown first stays when the server answers.
    const patience = setTimeout(fallBack, this.session.connection.online ? SLOW_CALL_MS : 0);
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
      if (isNoAnswer(loadError)) fallBack();
      this.store.setState({ loadError });
    } finally {
      clearTimeout(patience);
    }
  }
}
