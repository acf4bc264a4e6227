import { SECOND_MS } from '@road-inspect/domain';
import { createStore } from 'zustand/vanilla';
import { logged } from '../log';
import { deliver, type Outcome, type SentRecord } from './delivery';
import type { PayloadOf, UploadKind } from './kinds';
import { MAX_ATTEMPTS, mayHaveArrived, statusOf, type OutboxState } from './outbox-state';
import type { PendingUpload } from './stored-work';
import type { Cancel, WorkPorts } from './work-ports';
import type { WorkStorage } from './work-storage';

/** About four minutes in all, so that a server's restart fails nothing. */
const backoffMs = (attempts: number): number => 3 * 4 ** (attempts - 1) * SECOND_MS;
const pauseAfterStallMs = (stalls: number): number => Math.min(2 ** stalls, 60) * SECOND_MS;

/** A request made on a link that has since died hangs until its timeout, which for a photo is minutes. */
const SILENT_TRY_MS = 10 * SECOND_MS;

export interface NewUpload<Kind extends UploadKind> {
  id: string;
  kind: Kind;
  payload: PayloadOf<Kind>;
  localPhotoPaths: string[];
}

type Progress = Partial<Pick<PendingUpload, 'uploadedKeys' | 'attempts' | 'failure'>>;
const FRESH_START = { attempts: 0, failure: null } satisfies Progress;

/**
 * Sends one user's saved work, an item at a time. It never asks whether the phone is online: it
 * tries, and the reply decides.
 */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    uploads: [],
    sending: null,
    backoffIds: [],
    isStalled: false,
  }));
  private readonly sentListeners = new Set<(sent: SentRecord) => void>();
  private readonly backoffs = new Map<string, Cancel>();
  /** The number of the stall that each item last met. */
  private readonly stalledAt = new Map<string, number>();
  private stallCount = 0;
  private stallsInRow = 0;
  private cancelPause: Cancel | null = null;
  private inFlight: AbortController | null = null;
  private lastProgressAt = 0;
  private nextPosition = 1;
  private isClosed = false;

  constructor(
    private readonly storage: WorkStorage,
    private readonly ports: WorkPorts,
  ) {}

  /** Takes over the items found in storage, and starts sending. */
  adopt(stored: readonly PendingUpload[]): void {
    for (const { position } of stored)
      this.nextPosition = Math.max(this.nextPosition, position + 1);
    this.include(stored);
    this.wake();
  }

  /** Resolves once the item is in storage. If it rejects, nothing is queued. */
  async add<Kind extends UploadKind>(fresh: NewUpload<Kind>): Promise<void> {
    const upload = {
      ...fresh,
      ...FRESH_START,
      stage: 'queued',
      savedAt: this.ports.clock.now(),
      position: this.nextPosition++,
      uploadedKeys: {},
    } as PendingUpload;
    await this.storage.write(upload);
    this.include([upload]);
    this.wake();
  }

  /** Listeners are called just before the item leaves the outbox, so it is never absent from a list. */
  onSent(listener: (sent: SentRecord) => void): Cancel {
    this.sentListeners.add(listener);
    return () => void this.sentListeners.delete(listener);
  }

  /** The connection may be back: stop waiting for it. */
  wake(): void {
    this.cancelPause?.();
    this.cancelPause = null;
    this.stallsInRow = 0;
    if (this.ports.clock.now() - this.lastProgressAt > SILENT_TRY_MS) this.inFlight?.abort();
    void this.drain();
  }

  sendNow(): void {
    for (const id of this.backoffs.keys()) this.endBackoff(id);
    this.wake();
  }

  async retry(id: string): Promise<void> {
    await this.saveProgress(id, FRESH_START);
    this.sendNow();
  }

  /** The remedy for a photo that is missing or refused: other stored photos, or none, take its place. */
  async replaceFaultyPhoto(id: string, replacements: readonly string[]): Promise<void> {
    const upload = this.find(id);
    const faulty = upload?.failure?.photo;
    if (!upload || !faulty) return;
    const localPhotoPaths = upload.localPhotoPaths.flatMap((name) =>
      name === faulty ? replacements : name,
    );
    const repaired = { ...upload, ...FRESH_START, localPhotoPaths };
    await this.storage.write(repaired);
    this.replace(repaired);
    await this.storage.removePhotos([faulty]);
    this.wake();
  }

  /** `sent`: it has left the outbox. Only `unsent` work can be discarded without a trace. */
  whereaboutsOf(id: string): 'unsent' | 'maybe_sent' | 'sent' {
    const upload = this.find(id);
    if (!upload) return 'sent';
    return mayHaveArrived(upload, this.store.getState()) ? 'maybe_sent' : 'unsent';
  }

  async discard(id: string): Promise<void> {
    const upload = this.find(id);
    if (!upload) return;
    if (this.store.getState().sending?.id === id) this.inFlight?.abort();
    this.forget(id);
    try {
      await this.storage.remove(upload);
    } catch (error) {
      this.include([upload]);
      throw error;
    } finally {
      void this.drain();
    }
  }

  /** Stops for good. What is stored stays for its author's next session. */
  close(): void {
    this.isClosed = true;
    this.inFlight?.abort();
    this.cancelPause?.();
    for (const cancel of this.backoffs.values()) cancel();
  }

  private async drain(): Promise<void> {
    while (!this.isClosed && !this.cancelPause && !this.inFlight) {
      const upload = this.nextDue();
      if (!upload) return;
      const { signal } = (this.inFlight = new AbortController());
      const outcome = await this.attempt(upload, signal);
      if (!signal.aborted) await this.settle(upload, outcome);
      this.inFlight = null;
      this.store.setState({ sending: null });
    }
  }

  /** An item that got no answer goes to the back, in case it is the one that keeps timing out. */
  private nextDue(): PendingUpload | undefined {
    const state = this.store.getState();
    const turnOf = ({ id }: PendingUpload): number => this.stalledAt.get(id) ?? 0;
    return state.uploads
      .filter((upload) => statusOf(upload, state) === 'waiting')
      .sort((a, b) => turnOf(a) - turnOf(b) || a.position - b.position)[0];
  }

  private attempt(upload: PendingUpload, signal: AbortSignal): Promise<Outcome> {
    const { id } = upload;
    const show = (photo: string | null, fraction: number): void => {
      if (signal.aborted) return;
      this.lastProgressAt = this.ports.clock.now();
      this.store.setState({ sending: { id, photo, fraction } });
    };
    show(null, 0);
    return deliver(upload, {
      api: this.ports.api,
      photos: this.ports.photos,
      signal,
      onProgress: show,
      onUploaded: (photo, key) =>
        this.saveProgress(id, { uploadedKeys: { ...this.find(id)?.uploadedKeys, [photo]: key } }),
    });
  }

  private async settle(upload: PendingUpload, outcome: Outcome): Promise<void> {
    const { id } = upload;
    this.store.setState({ isStalled: outcome.type === 'stalled' });
    if (outcome.type === 'stalled') return this.pause(id);
    this.stallsInRow = 0;
    if (outcome.type === 'sent') {
      for (const listener of this.sentListeners) listener(outcome.sent);
      this.forget(id);
      // If the entry will not go, the next start sends it again, and the server knows its id.
      return this.storage.remove(upload).catch(logged('remove sent work'));
    }
    // Another browser tab may have sent the item, and deleted its files.
    if (!(await this.storage.holds(id).catch(logged('read queued work', true))))
      return this.forget(id);
    if (outcome.type === 'failed') return this.saveProgress(id, { failure: outcome.failure });

    const { problem } = outcome;
    const attempts = upload.attempts + 1;
    const isExhausted = attempts >= MAX_ATTEMPTS;
    if (!isExhausted) this.startBackoff(id, backoffMs(attempts));
    return this.saveProgress(id, {
      attempts,
      failure: isExhausted ? { reason: 'exhausted', problem, photo: null } : null,
      // A server restored from a backup has lost photos that it once took.
      ...(problem?.code === 'unknown_media' && { uploadedKeys: {} }),
    });
  }

  private pause(stalledId: string): void {
    this.stalledAt.set(stalledId, ++this.stallCount);
    this.cancelPause = this.ports.clock.after(pauseAfterStallMs(++this.stallsInRow), () => {
      this.cancelPause = null;
      void this.drain();
    });
  }

  private startBackoff(id: string, delayMs: number): void {
    if (this.isClosed) return;
    const cancel = this.ports.clock.after(delayMs, () => {
      this.endBackoff(id);
      void this.drain();
    });
    this.backoffs.set(id, cancel);
    this.store.setState({ backoffIds: [...this.backoffs.keys()] });
  }

  private endBackoff(id: string): void {
    this.backoffs.get(id)?.();
    if (this.backoffs.delete(id)) this.store.setState({ backoffIds: [...this.backoffs.keys()] });
  }

  /** Progress only saves work, so sending goes on when storage is too full to record it. */
  private async saveProgress(id: string, progress: Progress): Promise<void> {
    const upload = this.find(id);
    if (!upload || this.isClosed) return;
    const changed = { ...upload, ...progress };
    this.replace(changed);
    await this.storage.write(changed).catch(logged('store progress'));
  }

  private find(id: string): PendingUpload | undefined {
    return this.store.getState().uploads.find((upload) => upload.id === id);
  }

  private include(added: readonly PendingUpload[]): void {
    const unknown = added.filter(({ id }) => !this.find(id));
    this.store.setState(({ uploads }) => ({
      uploads: [...uploads, ...unknown].sort((a, b) => a.position - b.position),
    }));
  }

  private replace(changed: PendingUpload): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === changed.id ? changed : upload)),
    }));
  }

  private forget(id: string): void {
    this.endBackoff(id);
    this.stalledAt.delete(id);
    this.store.setState(({ uploads }) => ({ uploads: uploads.filter((item) => item.id !== id) }));
  }
}
