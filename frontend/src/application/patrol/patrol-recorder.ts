import { HOUR_MS, MAX_PATROL_FIXES, newPatrolSchema, type PatrolFix } from '@road-inspect/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '@/src/services/gps';
import { logError, logged } from '../log';
import type { Outbox } from '../outbox/outbox';
import type { WorkPorts } from '../outbox/work-ports';
import { isPreciseEnough, isWorthKeeping, lengthOfPatrol } from './patrol-track';

/** Each new fix rewrites only the last of these pieces. */
const FIXES_PER_KEY = 100;
/** A patrol with no fix for this long was forgotten, and must not go on at home. */
const FORGOTTEN_MS = HOUR_MS;

const ANSWERS = ['there', 'gone'] as const;
export type Answer = (typeof ANSWERS)[number];

const headSchema = z.object({
  /** The id that its fixes go to the outbox under. A very long patrol takes several in turn. */
  uploadId: z.string(),
  startedAt: z.number(),
  /** Of the fixes that have gone to the outbox already. */
  queuedM: z.number(),
  queuedUntil: z.number(),
  answers: z.record(z.string(), z.enum(ANSWERS)),
  endedAt: z.number().nullable(),
});

export type Patrol = z.infer<typeof headSchema> & { fixes: PatrolFix[] };

export interface PatrolState {
  /** Once it has `endedAt`, it is in the outbox and stays only for its summary. */
  patrol: Patrol | null;
  /** The last write failed, so a kill now would lose the newest fixes. */
  isUnsaved: boolean;
}

function lastActiveAt({ fixes, queuedUntil }: Patrol): number {
  return fixes.at(-1)?.[2] ?? queuedUntil;
}

/** One user's patrol, stored as it grows and handed to the outbox at its end. */
export class PatrolRecorder {
  readonly store = createStore<PatrolState>(() => ({ patrol: null, isUnsaved: false }));
  private readonly inOrder = pLimit(1);
  private readonly prefix: string;
  private storedFixes = 0;

  constructor(
    private readonly ports: Pick<WorkPorts, 'owner' | 'storage' | 'newId'> & { now(): number },
    private readonly outbox: Pick<Outbox, 'add'>,
  ) {
    this.prefix = `patrol/${encodeURIComponent(ports.owner)}/`;
  }

  /** Carries on with a patrol that the app was killed in, or ends it if that was long ago. */
  restore(): Promise<void> {
    return this.inOrder(async () => {
      const { storage, now } = this.ports;
      const head = await storage.get(`${this.prefix}head`);
      if (head === null) return;
      const patrol: Patrol = { ...headSchema.parse(JSON.parse(head)), fixes: [] };
      for (let piece = 0; ; piece++) {
        const text = await storage.get(this.keyOf(patrol, piece));
        if (text === null) break;
        patrol.fixes.push(...newPatrolSchema.shape.fixes.parse(JSON.parse(text)));
      }
      this.storedFixes = patrol.fixes.length;
      this.store.setState({ patrol: { ...patrol, endedAt: null } });
      if (patrol.endedAt !== null || now() - lastActiveAt(patrol) > FORGOTTEN_MS)
        await this.finish(patrol, patrol.endedAt ?? lastActiveAt(patrol));
    });
  }

  /** Does nothing during a patrol. */
  start(): Promise<void> {
    return this.inOrder(async () => {
      if (this.running()) return;
      const startedAt = this.ports.now();
      const fresh = { startedAt, queuedUntil: startedAt, queuedM: 0, answers: {}, endedAt: null };
      await this.begin({ ...fresh, uploadId: this.ports.newId(), fixes: [] });
    });
  }

  record({ lat, lng, accuracyM, takenAt }: Fix): Promise<void> {
    // By the server's clock, which the passes are dated by.
    const time = Math.round(this.ports.now() - (Date.now() - takenAt));
    const fix: PatrolFix = [Number(lng.toFixed(6)), Number(lat.toFixed(6)), time];
    return this.inOrder(async () => {
      const before = this.running();
      if (!before || time < before.startedAt) return;
      if (time - lastActiveAt(before) > FORGOTTEN_MS)
        return this.finish(before, lastActiveAt(before));
      if (!isPreciseEnough({ accuracyM }) || !isWorthKeeping(before.fixes.at(-1), fix)) return;
      const room = before.fixes.length < MAX_PATROL_FIXES ? before : await this.queueSoFar(before);
      const patrol = { ...room, fixes: [...room.fixes, fix] };
      this.store.setState({ patrol });
      await this.storeFixes(patrol);
      this.store.setState({ isUnsaved: false });
    }).catch((error: unknown) => {
      logError('store the patrol', error);
      this.store.setState({ isUnsaved: true });
    });
  }

  /** The answer itself goes through the outbox. This keeps the defect from being asked about again. */
  noteAnswer(defectId: string, answer: Answer): Promise<void> {
    return this.inOrder(async () => {
      const before = this.running();
      if (!before) return;
      const patrol = { ...before, answers: { ...before.answers, [defectId]: answer } };
      this.store.setState({ patrol });
      await this.storeHead(patrol).catch(logged('store the patrol'));
    });
  }

  /** If it rejects, the patrol goes on. */
  end(): Promise<void> {
    return this.inOrder(async () => {
      const patrol = this.running();
      if (patrol) await this.finish(patrol, this.ports.now());
    });
  }

  dismissSummary(): void {
    if (!this.running()) this.store.setState({ patrol: null });
  }

  private running(): Patrol | null {
    const { patrol } = this.store.getState();
    return patrol?.endedAt === null ? patrol : null;
  }

  private async begin(patrol: Patrol): Promise<void> {
    await this.storeHead(patrol);
    this.storedFixes = 0;
    this.store.setState({ patrol, isUnsaved: false });
    await this.removeAllBut(`${this.prefix}head`).catch(logged('remove an old patrol'));
  }

  private async queueSoFar(full: Patrol): Promise<Patrol> {
    await this.queue(full);
    const queuedM = full.queuedM + lengthOfPatrol(full.fixes);
    const uploadId = this.ports.newId();
    const rest = {
      ...full,
      uploadId,
      queuedM,
      queuedUntil: lastActiveAt(full),
      fixes: full.fixes.slice(-1),
    };
    await this.begin(rest);
    return rest;
  }

  /** It is marked as ended first, so that after a kill the same fixes go under the same id. */
  private async finish(running: Patrol, endedAt: number): Promise<void> {
    const patrol = { ...running, endedAt };
    await this.storeFixes(patrol);
    await this.storeHead(patrol);
    await this.queue(patrol);
    this.store.setState({ patrol, isUnsaved: false });
    await this.ports.storage
      .remove(`${this.prefix}head`)
      .then(() => this.removeAllBut(null))
      .catch(logged('remove the ended patrol'));
  }

  private async queue({ uploadId: id, fixes }: Patrol): Promise<void> {
    if (lengthOfPatrol(fixes) === 0) return;
    await this.outbox.add({ id, kind: 'patrol', payload: { id, fixes }, localPhotoPaths: [] });
  }

  private storeHead({ fixes: _fixes, ...head }: Patrol): Promise<void> {
    return this.ports.storage.set(`${this.prefix}head`, JSON.stringify(head));
  }

  /** Also catches up with whatever a failed write left out. */
  private async storeFixes(patrol: Patrol): Promise<void> {
    while (this.storedFixes < patrol.fixes.length) {
      const piece = Math.floor(this.storedFixes / FIXES_PER_KEY);
      const fixes = patrol.fixes.slice(piece * FIXES_PER_KEY, (piece + 1) * FIXES_PER_KEY);
      await this.ports.storage.set(this.keyOf(patrol, piece), JSON.stringify(fixes));
      this.storedFixes = piece * FIXES_PER_KEY + fixes.length;
    }
  }

  private async removeAllBut(kept: string | null): Promise<void> {
    const { storage } = this.ports;
    for (const key of await storage.keys())
      if (key.startsWith(this.prefix) && key !== kept) await storage.remove(key);
  }

  private keyOf({ uploadId }: Patrol, piece: number): string {
    return `${this.prefix}${uploadId}/${piece}`;
  }
}
