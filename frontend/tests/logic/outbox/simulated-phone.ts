import { problem } from '@road-inspect/domain';
import { z } from 'zod';
import type { Api } from '@/src/api/api';
import { FieldWork } from '@/src/application/outbox/field-work';
import type { UploadKind } from '@/src/application/outbox/kinds';
import { statusOf } from '@/src/application/outbox/outbox-state';
import type { WorkPorts } from '@/src/application/outbox/work-ports';
import { Unreachable } from '@/src/application/unreachable';
import { SimulatedServer } from './simulated-server';

export type Operation = 'upload' | 'create' | 'write' | 'erase' | 'read' | 'file' | 'pick';
/** An error stops the operation. `lost_reply` lets it take effect, and then fails it. */
export type Fault = Error | 'lost_reply' | undefined;

const ORDER_ID = '00000000-0000-4000-8000-00000000cafe';
const PLACE = { lat: 40.63, lng: 22.95 };
const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

const picked = (uri: string) => ({ uri, takenAt: null, point: null });

function payloadOf(kind: UploadKind, id: string, note: string) {
  if (kind === 'defect') return { id, type: 'pothole' as const, severity: 3, note, ...PLACE };
  if (kind === 'inspection') return { id, result: 'pass' as const, notes: note, ...PLACE };
  if (kind === 'defect_update') return { id, defectId: ORDER_ID, kind: 'confirm' as const, note };
  return { id, workOrderId: ORDER_ID, note };
}

export function formOf(kind: UploadKind, href = `/${kind}`) {
  const schema = z.object({ note: z.string() });
  return { kind, href, schema, initial: { note: '' }, maxPhotos: 10 };
}

/**
 * The real drafts and outbox on a phone whose every disk and network operation takes two steps, its
 * effect and its reply. A test takes the steps, so it can kill the app between any two of them.
 */
export class SimulatedPhone {
  readonly server = new SimulatedServer();
  readonly disk = new Map<string, string>();
  /** A photo's content is a string. */
  readonly files = new Map<string, string>();
  readonly calls: string[] = [];
  fault: (operation: Operation, subject: string) => Fault = () => undefined;
  /** What the camera will give next, and what Android holds for an app that it killed. */
  picks: string[] | 'camera_denied' = [];
  heldByAndroid: string[] = [];
  user = '';
  now = 0;
  work!: FieldWork;
  private steps: (() => void)[] = [];
  private timers = new Set<{ at: number; task: () => void }>();
  private ids = 0;
  private endSession = () => {};

  /** Starts the app afresh, which kills one that is running. */
  launch(user = this.user || 'ana') {
    this.steps = [];
    this.timers = new Set();
    return this.openSession(user);
  }

  /** What the last user had under way goes on running, as it does in the app. */
  switchUser(user: string) {
    this.endSession();
    return this.openSession(user);
  }

  /** Takes one of the waiting steps, or says that there is none. */
  async step(choice = 0) {
    await nextTurn();
    if (this.steps.length === 0) return false;
    this.steps.splice(choice % this.steps.length, 1)[0]!();
    await nextTurn();
    return true;
  }

  async settle() {
    while (await this.step());
  }

  /** Takes steps until the promise is settled, and no further. */
  async until<Value>(promise: Promise<Value>) {
    let isSettled = false;
    const mark = () => (isSettled = true);
    promise.then(mark, mark);
    while (!isSettled && (await this.step()));
    return promise;
  }

  advance(milliseconds: number) {
    this.now += milliseconds;
    for (const timer of [...this.timers]) {
      if (timer.at <= this.now && this.timers.delete(timer)) timer.task();
    }
  }

  /** Lets time pass, running each timer in its turn. */
  async wait(seconds: number) {
    await this.settle();
    const end = this.now + seconds * 1000;
    for (;;) {
      const next = Math.min(...[...this.timers].map(({ at }) => at));
      this.advance(Math.min(next, end) - this.now);
      await this.settle();
      if (next >= end) return;
    }
  }

  /** A user fills in a form, or finishes its draft, and saves. Resolves when the app says "Saved". */
  async fill(kind: UploadKind, note: string, photoCount: number) {
    const draft = this.work.openDraft(formOf(kind, `/${note}`));
    draft.edit({ note });
    for (let taken = draft.store.getState().photos.length; taken < photoCount; taken++) {
      this.picks = [`${note} photo ${taken + 1}`];
      await draft.addPhotos('camera');
    }
    const photos = draft.store.getState().photos.map((name) => this.files.get(name));
    await draft.submit(payloadOf(kind, draft.id, note));
    return { id: draft.id, photos };
  }

  async save(kind: UploadKind, note: string, photoCount = 1) {
    return (await this.until(this.fill(kind, note, photoCount))).id;
  }

  get uploads() {
    return this.work.outbox.store.getState().uploads;
  }

  get statuses() {
    return this.uploads.map((upload) => statusOf(upload, this.work.outbox.store.getState()));
  }

  private openSession(user: string) {
    let isSignedIn = true;
    const work = new FieldWork(this.portsFor(user, () => isSignedIn));
    this.endSession = () => {
      isSignedIn = false;
      work.close();
    };
    this.user = user;
    this.work = work;
    return work.load();
  }

  /** Bound to the running app: once that is killed, its steps are never taken. */
  private performer() {
    const { steps } = this;
    return <Value>(operation: Operation, subject: string, effect: () => Value) =>
      new Promise<Value>((resolve, reject) => {
        steps.push(() => {
          this.calls.push(`${operation} ${subject}`);
          try {
            const fault = this.fault(operation, subject);
            if (fault instanceof Error) throw fault;
            const value = effect();
            if (fault === 'lost_reply') throw new Unreachable();
            steps.push(() => resolve(value));
          } catch (error) {
            steps.push(() => reject(error));
          }
        });
      });
  }

  private portsFor(user: string, isSignedIn: () => boolean): WorkPorts {
    const { disk, files, server, timers } = this;
    const perform = this.performer();
    const call = async <Value>(operation: Operation, subject: string, effect: () => Value) => {
      if (!isSignedIn()) throw problem('unauthenticated');
      return perform(operation, subject, effect);
    };
    const create = (input: Parameters<SimulatedServer['create']>[1]) =>
      call('create', input.note ?? input.notes ?? '', () => server.create(user, input));
    const api = {
      uploadPhoto: ({ uri }: { uri: string }) => call('upload', uri, () => server.upload(uri)),
      createDefect: create,
      createInspection: create,
      addMilestone: create,
      addDefectUpdate: create,
    };
    return {
      owner: user,
      api: api as unknown as Api,
      newId: () => `00000000-0000-4000-8000-${String(++this.ids).padStart(12, '0')}`,
      storage: {
        get: (key) => perform('read', key, () => disk.get(key) ?? null),
        keys: () => perform('read', 'keys', () => [...disk.keys()]),
        set: (key, value) => perform('write', key, () => void disk.set(key, value)),
        remove: (key) => perform('erase', key, () => void disk.delete(key)),
      },
      photos: {
        keep: (uri, name) =>
          perform('file', name, () => (uri === '' ? 'unusable' : (files.set(name, uri), 'kept'))),
        open: (name) =>
          perform('file', name, () =>
            files.has(name) ? { uri: files.get(name)!, sizeBytes: 1 } : null,
          ),
        copy: (name, copyName) =>
          perform('file', name, () => void files.set(copyName, files.get(name)!)),
        names: () => perform('file', 'names', () => [...files.keys()]),
        remove: (name) => perform('file', name, () => void files.delete(name)),
      },
      picker: {
        pick: () =>
          perform('pick', 'camera', () =>
            typeof this.picks === 'string' ? this.picks : this.picks.map(picked),
          ),
        recover: () => perform('pick', 'recover', () => this.heldByAndroid.splice(0).map(picked)),
        giveUp: () => undefined,
      },
      clock: {
        now: () => this.now,
        after: (delayMs, task) => {
          const timer = { at: this.now + delayMs, task };
          timers.add(timer);
          return () => void timers.delete(timer);
        },
      },
    };
  }
}

export async function phoneWithSignal() {
  const phone = new SimulatedPhone();
  await phone.until(phone.launch());
  return phone;
}

export const onNetwork = (fault: () => Fault) => (operation: Operation) =>
  operation === 'upload' || operation === 'create' ? fault() : undefined;

export const noSignal = onNetwork(() => new Unreachable());
export const noFault = () => undefined;

export async function phoneWithoutSignal() {
  const phone = await phoneWithSignal();
  phone.fault = noSignal;
  return phone;
}
