import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { logged } from '../log';
import { photoNameFor } from '../photos/photo-names';
import type { PhotoPicker, PhotoSource } from '../photos/photo-ports';
import { awaitPicked, keepPicked, type PhotoError } from '../photos/take-photos';
import { UPLOAD_KINDS, type PayloadOf, type UploadKind } from './kinds';
import type { Outbox } from './outbox';
import type { StoredDraft } from './stored-work';
import type { WorkPorts } from './work-ports';
import type { WorkStorage } from './work-storage';

export interface DraftForm<Kind extends UploadKind, Fields> {
  kind: Kind;
  /** The route that opens the form. Each route has one draft. */
  href: string;
  schema: z.ZodType<Fields>;
  initial: Fields;
  maxPhotos: number;
}

export interface DraftState<Fields> {
  fields: Fields;
  photos: string[];
  /** How many picked photos are still being resized and stored. */
  preparing: number;
  isPicking: boolean;
  photoError: PhotoError | null;
  /** A form that nobody has touched leaves no draft. */
  isTouched: boolean;
  /** False while the latest change is in memory alone, because storage refused it. */
  isStored: boolean;
  phase: 'editing' | 'saving' | 'saved' | 'discarded';
}

export interface DraftContext {
  ports: WorkPorts;
  storage: WorkStorage;
  outbox: Outbox;
  /** Called on each change with the draft, or null once it is saved or discarded. */
  onChange(id: string, stored: StoredDraft | null): void;
}

/** A form's content, written to storage on every change. Its id becomes the record's. */
export class Draft<Kind extends UploadKind = UploadKind, Fields = unknown> {
  readonly id: string;
  readonly store: StoreApi<DraftState<Fields>>;
  private saving: Promise<void> | null = null;
  private isEdited = false;
  /** A double tap opens the picker twice, and the second comes back empty at once. */
  private openPickers = 0;

  constructor(
    readonly form: DraftForm<Kind, Fields>,
    private readonly context: DraftContext,
    stored?: StoredDraft & { fields: Fields },
  ) {
    this.id = stored?.id ?? context.ports.newId();
    this.store = createStore<DraftState<Fields>>(() => ({
      fields: stored?.fields ?? form.initial,
      photos: stored?.localPhotoPaths ?? [],
      preparing: 0,
      isPicking: false,
      photoError: null,
      isTouched: stored !== undefined,
      isStored: true,
      phase: 'editing',
    }));
  }

  /** A change by the user. */
  edit(patch: Partial<Fields>): void {
    this.isEdited = true;
    void this.change({ fields: { ...this.state.fields, ...patch }, isTouched: true });
  }

  /** A change by the phone, such as a GPS fix, which alone is not worth a draft. */
  autofill(patch: Partial<Fields>): void {
    void this.change({ fields: { ...this.state.fields, ...patch } });
  }

  async addPhotos(source: PhotoSource): Promise<void> {
    const { isTouched, phase } = this.state;
    if (phase !== 'editing' || this.room <= 0) return;
    // Stored first, since Android may kill the app while the camera is in front.
    await this.change({ isPicking: true, isTouched: true, photoError: null });
    await this.attach(this.context.ports.picker.pick(source, this.room));
    if (!isTouched) await this.dropIfBlank();
  }

  /** Starts from copies of another record's photos. One that cannot be copied is left out. */
  async borrowPhotos(names: readonly string[]): Promise<void> {
    const { photos, newId } = this.context.ports;
    for (const name of names.slice(0, this.room)) {
      const copyName = photoNameFor(this.id, newId());
      await photos
        .copy(name, copyName)
        .then(
          () => this.change({ photos: [...this.state.photos, copyName] }),
          logged('copy a photo'),
        );
    }
  }

  /** Attaches what the camera took while the app was dead. */
  recoverPhotos(): Promise<void> {
    return this.attach(this.context.ports.picker.recover());
  }

  async removePhoto(name: string): Promise<void> {
    const photos = this.state.photos.filter((photo) => photo !== name);
    if (await this.change({ photos, photoError: null }))
      await this.context.storage.removePhotos([name]);
  }

  /** Queues the record. Every further call is the same save. If it rejects, the draft is as it was. */
  submit(payload: PayloadOf<Kind>): Promise<void> {
    this.saving ??= this.enqueue(payload).catch((error: unknown) => {
      this.saving = null;
      throw error;
    });
    return this.saving;
  }

  async discard(): Promise<void> {
    if (this.state.phase !== 'editing') return;
    const work = { id: this.id, localPhotoPaths: this.state.photos };
    await this.finish('discarded', () => this.context.storage.remove(work));
  }

  private get state(): DraftState<Fields> {
    return this.store.getState();
  }

  private get room(): number {
    return this.form.maxPhotos - this.state.photos.length - this.state.preparing;
  }

  private async enqueue(payload: PayloadOf<Kind>): Promise<void> {
    const { kind } = this.form;
    const { phase, photos, preparing } = this.state;
    const rules = UPLOAD_KINDS[kind];
    if (phase !== 'editing' || preparing > 0 || photos.length < rules.minPhotos)
      throw new Error('The draft is not ready to be saved');
    const upload = { id: this.id, kind, payload: rules.schema.parse(payload) };
    await this.finish('saved', () =>
      this.context.outbox.add({ ...upload, localPhotoPaths: photos }),
    );
  }

  private async finish(phase: 'saved' | 'discarded', write: () => Promise<void>): Promise<void> {
    this.store.setState({ phase: 'saving' });
    try {
      await write();
    } catch (error) {
      this.store.setState({ phase: 'editing' });
      throw error;
    }
    this.context.onChange(this.id, null);
    this.store.setState({ phase });
  }

  private async attach(picking: ReturnType<PhotoPicker['pick']>): Promise<void> {
    this.openPickers += 1;
    const { uris, trouble } = await awaitPicked(picking);
    this.openPickers -= 1;
    const taken = uris.slice(0, Math.max(0, this.room));
    void this.change({
      isPicking: this.openPickers > 0,
      preparing: this.state.preparing + taken.length,
      photoError: taken.length < uris.length ? 'too_many' : trouble,
    });
    // One at a time: a decoded camera photo takes about 50 MB.
    for (const uri of taken) {
      const kept = await keepPicked(this.context.ports, this.id, uri);
      const { photos, preparing } = this.state;
      await this.change({
        preparing: preparing - 1,
        ...('name' in kept ? { photos: [...photos, kept.name] } : { photoError: kept.trouble }),
      });
    }
  }

  /** Backing out of the camera on an untouched form leaves nothing to come back to. */
  private async dropIfBlank(): Promise<void> {
    const { phase, photos, preparing, isPicking } = this.state;
    if (phase !== 'editing' || photos.length + preparing > 0 || isPicking || this.isEdited) return;
    this.store.setState({ isTouched: false });
    this.context.onChange(this.id, null);
    await this.context.storage
      .remove({ id: this.id, localPhotoPaths: [] })
      .catch(logged('remove a blank draft'));
  }

  /** True if the change reached storage. */
  private async change(patch: Partial<DraftState<Fields>>): Promise<boolean> {
    if (this.state.phase !== 'editing') return false;
    this.store.setState(patch);
    const { fields, photos, isPicking, isTouched } = this.state;
    if (!isTouched) return false;
    const stored: StoredDraft = {
      stage: 'draft',
      id: this.id,
      kind: this.form.kind,
      href: this.form.href,
      fields,
      localPhotoPaths: photos,
      isPicking,
      savedAt: this.context.ports.clock.now(),
    };
    this.context.onChange(this.id, stored);
    const isStored = await this.context.storage
      .write(stored)
      .then(() => true, logged('store a draft', false));
    if (isStored !== this.state.isStored) this.store.setState({ isStored });
    return isStored;
  }
}

/** What the parts that all forms share need of a draft, whatever its fields. */
export interface DraftHandle<Fields = unknown> extends Pick<
  Draft,
  'addPhotos' | 'removePhoto' | 'discard'
> {
  form: { maxPhotos: number };
  store: Pick<StoreApi<DraftState<Fields>>, 'getState' | 'getInitialState' | 'subscribe'>;
}
