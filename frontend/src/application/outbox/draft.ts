import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { logged } from '../log';
import { photoNameFor } from '../photos/photo-names';
import type { PhotoSource } from '../photos/photo-ports';
import { openingState, photoCountOf, type DraftState } from './draft-state';
import { UPLOAD_KINDS, type PayloadOf, type UploadKind } from './kinds';
import type { Outbox } from './outbox';
import { PhotoIntake } from './photo-intake';
import type { StoredDraft } from './stored-work';
import type { WorkPorts } from './work-ports';
import type { WorkStorage } from './work-storage';

export interface DraftForm<Kind extends UploadKind, Fields> {
  kind: Kind;
  /** The route that opens the form. Each route has one draft. */
  href: string;
  /** For a form whose subject can be changed: the route that the draft belongs to by now. */
  hrefFor?(fields: Fields): string;
  schema: z.ZodType<Fields>;
  initial: Fields;
  maxPhotos: number;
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
  private readonly intake: PhotoIntake;

  constructor(
    readonly form: DraftForm<Kind, Fields>,
    private readonly context: DraftContext,
    stored?: StoredDraft & { fields: Fields },
  ) {
    this.id = stored?.id ?? context.ports.newId();
    this.store = createStore(() => openingState(stored?.fields ?? form.initial, stored));
    this.intake = new PhotoIntake(
      {
        id: this.id,
        maxPhotos: form.maxPhotos,
        state: () => this.state,
        change: (patch) => this.change(patch),
      },
      context.ports,
    );
  }

  /** A change by the user. */
  edit(patch: Partial<Fields>): void {
    this.isEdited = true;
    void this.change({
      fields: { ...this.state.fields, ...patch },
      isTouched: true,
      ...(photoCountOf(this.state) === 0 && { seenAt: this.context.ports.clock.now() }),
    });
  }

  /** When the user saw what the draft describes, which may be hours before they save it. */
  seenAt(): number {
    return this.state.seenAt ?? this.context.ports.clock.now();
  }

  dateAt(seenAt: number): void {
    void this.change({ seenAt });
  }

  /** A change by the phone, such as a GPS fix, which alone is not worth a draft. */
  autofill(patch: Partial<Fields>): void {
    void this.change({ fields: { ...this.state.fields, ...patch } });
  }

  async addPhotos(source: PhotoSource): Promise<void> {
    const { isTouched, phase } = this.state;
    if (phase !== 'editing' || this.intake.room === 0) return;
    await this.intake.pick(source);
    if (!isTouched) await this.dropIfBlank();
  }

  /** Starts from copies of another record's photos. One that cannot be copied is left out. */
  async borrowPhotos(names: readonly string[]): Promise<void> {
    const { photos, newId } = this.context.ports;
    for (const name of names.slice(0, this.intake.room)) {
      const copyName = photoNameFor(this.id, newId());
      await photos
        .copy(name, copyName)
        .then(
          () => this.change({ photos: [...this.state.photos, copyName] }),
          logged('copy a photo'),
        );
    }
  }

  /** Takes in downloaded photos, with the time at which they were taken. */
  async adoptPhotos(uris: readonly string[], seenAt: number): Promise<void> {
    if (this.state.phase !== 'editing' || uris.length === 0) return;
    if (photoCountOf(this.state) === 0) this.dateAt(seenAt);
    await this.intake.adopt(uris);
  }

  /** Attaches the photos that were on their way when the app was killed. */
  recoverPhotos(): Promise<void> {
    return this.intake.resume();
  }

  retryPhotos(): Promise<void> {
    return this.intake.retryUnstored();
  }

  async removePhoto(name: string): Promise<void> {
    const photos = this.state.photos.filter((photo) => photo !== name);
    if (await this.change({ photos, photoError: null }))
      await this.context.storage.removePhotos([name]);
  }

  /** Queues the record. Every further call is the same save. If it rejects, the draft is as it was. */
  submit(payload: PayloadOf<Kind>): Promise<void> {
    return this.submitAs(this.form.kind, payload);
  }

  /** The same, for a draft whose photos turn out to belong to another kind of work. */
  submitAs<Other extends UploadKind>(kind: Other, payload: PayloadOf<Other>): Promise<void> {
    this.saving ??= this.enqueue(kind, payload).catch((error: unknown) => {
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

  private async enqueue<Sent extends UploadKind>(
    kind: Sent,
    payload: PayloadOf<Sent>,
  ): Promise<void> {
    const { phase, photos, waitingPhotos } = this.state;
    const rules = UPLOAD_KINDS[kind];
    if (phase !== 'editing' || waitingPhotos.length > 0 || photos.length < rules.minPhotos)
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

  /** Backing out of the camera on an untouched form leaves nothing to come back to. */
  private async dropIfBlank(): Promise<void> {
    const { phase, isPicking, photoError } = this.state;
    const isBlank = photoCountOf(this.state) === 0 && !isPicking && !this.isEdited;
    if (phase !== 'editing' || !isBlank || photoError === 'picker_stuck') return;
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
    const { fields, photos, isPicking, photoError, isTouched } = this.state;
    const { lastPick, waitingPhotos, firstPhoto, seenAt } = this.state;
    if (!isTouched) return false;
    const stored: StoredDraft = {
      stage: 'draft',
      id: this.id,
      kind: this.form.kind,
      href: this.form.hrefFor?.(fields) ?? this.form.href,
      fields,
      localPhotoPaths: photos,
      // So that the restart which a stuck picker needs comes back to this form.
      isPicking: isPicking || photoError === 'picker_stuck',
      lastPick,
      waitingPhotos,
      firstPhoto,
      seenAt,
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
  'addPhotos' | 'retryPhotos' | 'removePhoto' | 'dateAt' | 'discard'
> {
  form: { maxPhotos: number };
  store: Pick<StoreApi<DraftState<Fields>>, 'getState' | 'getInitialState' | 'subscribe'>;
}
