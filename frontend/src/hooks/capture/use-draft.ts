import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { logged } from '@/src/application/log';
import type { Draft, DraftForm } from '@/src/application/outbox/draft';
import type { PayloadOf, UploadKind } from '@/src/application/outbox/kinds';
import { haptics } from '@/src/services/haptics';
import { useFieldWork } from '../outbox/use-field-work';
import { useFormOver, type Form, type FormRules } from '../use-form';

/** The form's draft: the one left unfinished, or a blank one. Null until storage has been read. */
export function useDraft<Kind extends UploadKind, Fields>(
  form: DraftForm<Kind, Fields>,
): Draft<Kind, Fields> | null {
  const work = useFieldWork();
  const isLoading = useStore(work.store, ({ status }) => status === 'loading');
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const [draft, setDraft] = useState<Draft<Kind, Fields> | null>(null);
  const open = useEffectEvent(() => setDraft(work.openDraft(form, draftId)));

  useEffect(() => {
    if (!isLoading) open();
  }, [work, isLoading, form.href]);
  useEffect(() => draft?.store.subscribe(({ phase }) => phase === 'discarded' && open()), [draft]);
  return draft;
}

export interface DraftFormState<Kind extends UploadKind, Fields, Valid> extends Form<
  Fields & { photos: string[] },
  Valid
> {
  /** True for the one call that queued the record. `prepare` runs first, in that call alone. */
  save(payload: PayloadOf<Kind>, prepare?: () => Promise<void>): Promise<boolean>;
  hasFailed: boolean;
}

/** A form whose values and photos are a draft's, and which is saved to the outbox. */
export function useDraftForm<Kind extends UploadKind, Fields, Valid>(
  draft: Draft<Kind, Fields>,
  rules: FormRules<Fields & { photos: string[] }, Valid>,
): DraftFormState<Kind, Fields, Valid> {
  const { fields, photos } = useStore(draft.store);
  const form = useFormOver({ ...fields, photos }, (patch) => draft.edit(patch), rules);
  const [hasFailed, setFailed] = useState(false);
  const isSaving = useRef(false);

  async function save(payload: PayloadOf<Kind>, prepare?: () => Promise<void>): Promise<boolean> {
    if (isSaving.current) return false;
    isSaving.current = true;
    setFailed(false);
    const isSaved = await (
      prepare ? prepare().then(() => draft.submit(payload)) : draft.submit(payload)
    ).then(() => true, logged('save a draft', false));
    isSaving.current = isSaved;
    setFailed(!isSaved);
    haptics[isSaved ? 'success' : 'error']();
    return isSaved;
  }
  return { ...form, save, hasFailed };
}
