import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { Draft, DraftForm } from '@/src/application/outbox/draft';
import type { PayloadOf, UploadKind } from '@/src/application/outbox/kinds';
import type { Session } from '@/src/application/session/session';
import { haptics } from '@/src/services/haptics';
import { fieldWorkOf, useFieldWork } from './use-field-work';

/** The form's draft: the one left unfinished, or a blank one. Null until storage has been read. */
export function useDraft<Kind extends UploadKind, Fields>(
  form: DraftForm<Kind, Fields>,
): Draft<Kind, Fields> | null {
  const work = useFieldWork();
  const isLoading = useStore(work.store, ({ shelf }) => shelf === 'loading');
  const [draft, setDraft] = useState<Draft<Kind, Fields> | null>(null);
  const open = useEffectEvent(() => setDraft(work.openDraft(form)));

  useEffect(() => {
    if (!isLoading) open();
  }, [work, isLoading, form.href]);
  useEffect(() => draft?.store.subscribe(({ phase }) => phase === 'discarded' && open()), [draft]);
  return draft;
}

/** A phone that killed the app behind its camera comes back to the form that was waiting for the photo. */
export function reopenInterruptedForm(session: Session): () => void {
  const { store } = fieldWorkOf(session);
  const stop = store.subscribe(reopen);
  function reopen(): void {
    const { shelf, drafts } = store.getState();
    if (shelf === 'loading') return;
    stop();
    const interrupted = drafts.find(({ isPicking }) => isPicking);
    // A browser reloads at the address that it had.
    if (interrupted && Platform.OS !== 'web') router.push(interrupted.href as Href);
  }
  reopen();
  return stop;
}

export interface DraftSaver<Kind extends UploadKind> {
  /** True for the one call that queued the record. `prepare` runs first, in that call alone. */
  run(payload: PayloadOf<Kind>, prepare?: () => Promise<void>): Promise<boolean>;
  hasFailed: boolean;
}

export function useSaveDraft<Kind extends UploadKind, Fields>(
  draft: Draft<Kind, Fields>,
): DraftSaver<Kind> {
  const [hasFailed, setFailed] = useState(false);
  const savingId = useRef<string | null>(null);

  async function run(payload: PayloadOf<Kind>, prepare?: () => Promise<void>): Promise<boolean> {
    if (savingId.current === draft.id) return false;
    savingId.current = draft.id;
    setFailed(false);
    try {
      if (prepare) await prepare();
      await draft.submit(payload);
      haptics.success();
      return true;
    } catch {
      savingId.current = null;
      haptics.error();
      setFailed(true);
      return false;
    }
  }
  return { run, hasFailed };
}
