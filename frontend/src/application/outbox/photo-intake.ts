import pLimit from 'p-limit';
import { logged } from '../log';
import { photoNameFor } from '../photos/photo-names';
import type { PhotoSource, PickedPhoto, PickResult } from '../photos/photo-ports';
import { awaitPicked, keepPicked, type PhotoError } from '../photos/take-photos';
import { photoCountOf, type DraftState } from './draft-state';
import type { LastPick, WaitingPhoto } from './stored-work';
import type { WorkPorts } from './work-ports';

type PhotoState = Omit<DraftState, 'fields'>;

interface IntakeTarget {
  id: string;
  maxPhotos: number;
  state(): DraftState;
  /** Resolves once the change has been written. */
  change(patch: Partial<PhotoState>): Promise<unknown>;
}

/** Brings photos from the picker into a draft. Each step is stored first, so a kill loses none unsaid. */
export class PhotoIntake {
  /** Two pickers may be asked for at once, and the second comes back empty. */
  private openPickers = 0;
  /** A decoded photo takes tens of megabytes. */
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly draft: IntakeTarget,
    private readonly ports: WorkPorts,
  ) {}

  get room(): number {
    return Math.max(0, this.draft.maxPhotos - photoCountOf(this.draft.state()));
  }

  async pick(source: PhotoSource): Promise<void> {
    const lastPick = { source, openedAt: Date.now() };
    await this.draft.change({ isPicking: true, lastPick, isTouched: true, photoError: null });
    await this.attach(this.ports.picker.pick(source, this.room), lastPick);
  }

  /** Finishes what was under way when the app was killed. */
  async resume(): Promise<void> {
    const { waitingPhotos, isPicking, lastPick } = this.draft.state();
    if (waitingPhotos.length > 0) {
      const retried = waitingPhotos.map((photo) => ({ ...photo, isRetry: true }));
      await this.draft.change({ waitingPhotos: retried });
      for (const photo of waitingPhotos) await this.finishAfterKill(photo);
    }
    if (!isPicking) return;
    const pick = lastPick ?? { source: 'camera', openedAt: Date.now() };
    await this.attach(this.ports.picker.recover(pick.source, pick.openedAt), pick);
  }

  /** Takes in files that the phone already has. */
  adopt(uris: readonly string[]): Promise<void> {
    return this.prepare(this.waiting(uris.slice(0, this.room)), {});
  }

  retryUnstored(): Promise<void> {
    return this.prepare(this.draft.state().unstoredPhotos.slice(0, this.room), {
      unstoredPhotos: [],
      photoError: null,
    });
  }

  private async attach(picking: Promise<PickResult>, pick: LastPick): Promise<void> {
    this.openPickers += 1;
    const { picked, trouble } = await awaitPicked(picking);
    this.openPickers -= 1;
    const taken = picked.slice(0, this.room);
    await this.prepare(this.waiting(taken.map(({ uri }) => uri)), {
      ...(taken[0] && this.placeAndTimeFrom(taken[0], pick)),
      isPicking: this.openPickers > 0,
      photoError: taken.length < picked.length ? 'too_many' : trouble,
    });
  }

  private waiting(uris: readonly string[]): WaitingPhoto[] {
    return uris.map((uri) => ({
      uri,
      name: photoNameFor(this.draft.id, this.ports.newId()),
      isRetry: false,
    }));
  }

  /** The first photo gives the place and the time. Another from the camera is a later look. */
  private placeAndTimeFrom(
    { takenAt, point }: PickedPhoto,
    { source, openedAt }: LastPick,
  ): Partial<PhotoState> {
    const pickedAt = Date.now();
    const now = this.ports.clock.now();
    // This phone's clock timed the camera's photo, and may be wrong. A library's may be anyone's.
    const clockError = source === 'camera' ? pickedAt - now : 0;
    const seenAt = takenAt === null ? now : Math.min(now, takenAt - clockError);
    if (photoCountOf(this.draft.state()) > 0) return source === 'camera' ? { seenAt } : {};
    return { seenAt, firstPhoto: { source, pickerOpenedAt: openedAt, pickedAt, takenAt, point } };
  }

  private async prepare(fresh: WaitingPhoto[], patch: Partial<PhotoState>): Promise<void> {
    const waitingPhotos = [...this.draft.state().waitingPhotos, ...fresh];
    await this.draft.change({ ...patch, waitingPhotos });
    for (const photo of fresh) await this.keep(photo);
  }

  private async keep(photo: WaitingPhoto): Promise<void> {
    await this.settle(photo, await this.oneAtATime(() => keepPicked(this.ports.photos, photo)));
  }

  private async finishAfterKill(photo: WaitingPhoto): Promise<void> {
    const stored = await this.ports.photos.open(photo.name).catch(logged('open a photo', null));
    if (stored) return this.settle(photo, null);
    // The photo itself may be what kills the app, so it gets one more try and no third.
    return photo.isRetry ? this.settle(photo, 'lost') : this.keep(photo);
  }

  private async settle(photo: WaitingPhoto, trouble: PhotoError | null): Promise<void> {
    const { photos, waitingPhotos, unstoredPhotos } = this.draft.state();
    await this.draft.change({
      waitingPhotos: waitingPhotos.filter(({ name }) => name !== photo.name),
      ...(trouble ? { photoError: trouble } : { photos: [...photos, photo.name] }),
      ...(trouble === 'not_stored' && { unstoredPhotos: [...unstoredPhotos, photo] }),
    });
  }
}
