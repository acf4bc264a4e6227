import { router, type Href } from 'expo-router';
import { Platform } from 'react-native';
import type { SentRecord } from '@/src/application/outbox/delivery';
import { FieldWork } from '@/src/application/outbox/field-work';
import { UPLOAD_KINDS, type UploadKind } from '@/src/application/outbox/kinds';
import { hrefOfDraft } from '@/src/application/outbox/stored-work';
import { perSession, type Session } from '@/src/application/session/session';
import { stopAll, type Stop } from '@/src/application/stop-all';
import { deviceSignals } from '@/src/services/device-signals';
import { newId } from '@/src/services/new-id';
import { photoFiles } from '@/src/services/photos/photo-files';
import { photoPicker } from '@/src/services/photos/photo-picker';

export const fieldWorkOf = perSession((session) => {
  const { owner, api, storage, now } = session;
  const after = (delayMs: number, task: () => void): (() => void) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  };
  const work = new FieldWork({
    owner,
    api,
    storage,
    photos: photoFiles,
    picker: photoPicker,
    clock: { now, after },
    newId,
  });
  session.onEnd(() => work.close());
  void work.load();
  return work;
});

function showSent<Kind extends UploadKind>(
  session: Session,
  { kind, record }: SentRecord<Kind>,
): void {
  UPLOAD_KINDS[kind].onSent(session, record);
}

/** Caches what is sent, and wakes the outbox at each sign that the server may be within reach again. */
export function keepSending(session: Session): () => void {
  const { outbox } = fieldWorkOf(session);
  const wake = (): void => outbox.wake();
  return stopAll(
    outbox.onSent((sent) => showSent(session, sent)),
    session.connection.onReconnect(wake),
    deviceSignals.onNetworkChange(wake),
    deviceSignals.onForeground(wake),
  );
}

/** A phone that killed the app behind its camera comes back to the form that was waiting for the photo. */
export function reopenInterruptedForm(session: Session): Stop {
  const { store } = fieldWorkOf(session);
  const stop = store.subscribe(reopen);
  function reopen(): void {
    const { status, drafts } = store.getState();
    if (status === 'loading') return;
    stop();
    const interrupted = drafts.find(
      ({ isPicking, waitingPhotos }) => isPicking || waitingPhotos?.length,
    );
    // A browser reloads at the address that it had.
    if (interrupted && Platform.OS !== 'web') router.push(hrefOfDraft(interrupted) as Href);
    // A pick that is open as the screens start was made by screens that Android has destroyed.
    photoPicker.giveUp();
  }
  reopen();
  return stop;
}
