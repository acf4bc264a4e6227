import { createStore } from 'zustand/vanilla';
import { logged } from '../log';
import { photoNameFor } from '../photos/photo-names';
import type { PhotoSource } from '../photos/photo-ports';
import { awaitPicked, keepPicked, type PhotoError } from '../photos/take-photos';
import { Draft, type DraftForm } from './draft';
import type { UploadKind } from './kinds';
import { Outbox } from './outbox';
import { serializeWork, type StoredDraft, type UnreadableWork } from './stored-work';
import type { WorkPorts } from './work-ports';
import { WorkStorage } from './work-storage';

export interface FieldWorkState {
  /** `unavailable`: storage could not be listed, so there may be work that is not shown. */
  status: 'loading' | 'ready' | 'unavailable';
  drafts: StoredDraft[];
  unreadable: UnreadableWork[];
}

/** One user's drafts and outbox, for as long as they are signed in. */
export class FieldWork {
  readonly outbox: Outbox;
  readonly store = createStore<FieldWorkState>(() => ({
    status: 'loading',
    drafts: [],
    unreadable: [],
  }));
  private readonly storage: WorkStorage;
  /** A draft has one object, so that a photo still being prepared lands in a reopened form. */
  private readonly openDrafts = new Map<string, unknown>();

  constructor(readonly ports: WorkPorts) {
    this.storage = new WorkStorage(ports.storage, ports.photos, ports.owner);
    this.outbox = new Outbox(this.storage, ports);
  }

  /** Reads what earlier runs left, and starts sending it. May be called again after a failure. */
  async load(): Promise<void> {
    const contents = await this.storage.readAll().catch(logged('list unsent work', null));
    if (!contents) return this.store.setState({ status: 'unavailable' });
    // Only now can no form hold a photo whose draft is not in storage.
    if (this.store.getState().status === 'loading')
      await this.storage.sweepPhotos().catch(logged('remove stray photos'));
    const { work, unreadable } = contents;
    this.outbox.adopt(work.filter((entry) => entry.stage === 'queued'));
    const found = work.filter((entry) => entry.stage === 'draft');
    this.store.setState(({ drafts }) => ({
      status: 'ready',
      unreadable,
      drafts: [...drafts, ...found.filter(({ id }) => !this.openDrafts.has(id))],
    }));
  }

  /** The form's unfinished draft, or else a blank one. `draftId` chooses where a route has come by two. */
  openDraft<Kind extends UploadKind, Fields>(
    form: DraftForm<Kind, Fields>,
    draftId?: string,
  ): Draft<Kind, Fields> {
    const drafts = this.store.getState().drafts.filter(({ href }) => href === form.href);
    const stored = drafts.find(({ id }) => id === draftId) ?? drafts[0];
    if (!stored) return this.startDraft(form);
    const open = this.openDrafts.get(stored.id);
    if (open) return open as Draft<Kind, Fields>;

    const fields = form.schema.safeParse(stored.fields);
    if (!fields.success) {
      this.setAside(stored);
      return this.openDraft(form);
    }
    const draft = this.startDraft(form, { ...stored, fields: fields.data });
    this.openDrafts.set(draft.id, draft);
    void draft.recoverPhotos();
    return draft;
  }

  async discardDraft(stored: StoredDraft): Promise<void> {
    const open = this.openDrafts.get(stored.id);
    if (open instanceof Draft) return open.discard();
    await this.storage.remove(stored);
    this.list(stored.id, null);
  }

  async discardUnreadable(work: UnreadableWork): Promise<void> {
    await this.storage.remove(work);
    this.store.setState(({ unreadable }) => ({
      unreadable: unreadable.filter(({ id }) => id !== work.id),
    }));
  }

  /** Picks a photo to stand in for a queued item's faulty one. */
  async retakePhoto(uploadId: string, source: PhotoSource): Promise<PhotoError | null> {
    const {
      picked: [photo],
      trouble,
    } = await awaitPicked(this.ports.picker.pick(source, 1));
    if (!photo) return trouble;
    const name = photoNameFor(uploadId, this.ports.newId());
    const keepError = await keepPicked(this.ports.photos, { uri: photo.uri, name });
    if (!keepError) await this.outbox.replaceFaultyPhoto(uploadId, [name]);
    return keepError;
  }

  close(): void {
    this.outbox.close();
  }

  private startDraft<Kind extends UploadKind, Fields>(
    form: DraftForm<Kind, Fields>,
    stored?: StoredDraft & { fields: Fields },
  ): Draft<Kind, Fields> {
    const { ports, storage, outbox } = this;
    const onChange = (id: string, current: StoredDraft | null): void => {
      if (current) this.openDrafts.set(id, draft);
      else this.openDrafts.delete(id);
      this.list(id, current);
    };
    const draft = new Draft(form, { ports, storage, outbox, onChange }, stored);
    return draft;
  }

  private list(id: string, current: StoredDraft | null): void {
    this.store.setState(({ drafts }) => ({
      drafts: [...(current ? [current] : []), ...drafts.filter((draft) => draft.id !== id)],
    }));
  }

  private setAside(stored: StoredDraft): void {
    const { id, localPhotoPaths } = stored;
    this.list(id, null);
    this.store.setState(({ unreadable }) => ({
      unreadable: [...unreadable, { id, localPhotoPaths, text: serializeWork(stored) }],
    }));
  }
}
