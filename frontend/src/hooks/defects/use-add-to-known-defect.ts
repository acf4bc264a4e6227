import { toTimestamp } from '@road-inspect/domain';
import { useRef } from 'react';
import { useStore } from 'zustand';
import type { DefectDraft } from '@/src/application/capture/capture-forms';
import { showUnexpectedError } from '@/src/context/overlays';
import { haptics } from '@/src/services/haptics';

interface AddToKnownDefect {
  /** Undefined while a photo is still being prepared, or the draft is being saved. */
  addTo: ((defectId: string) => void) | undefined;
  /** The defect that the saved draft became, or went to. */
  savedId(): string;
}

/** Saves a report's photos and note as "still there" on a defect that is already known. */
export function useAddToKnownDefect(draft: DefectDraft): AddToKnownDefect {
  const knownId = useRef<string>(null);
  const isReady = useStore(
    draft.store,
    ({ phase, waitingPhotos }) => phase === 'editing' && waitingPhotos.length === 0,
  );

  function addTo(defectId: string): void {
    const { note } = draft.store.getState().fields;
    const capturedAt = toTimestamp(draft.seenAt());
    knownId.current = defectId;
    draft
      .submitAs('defect_update', { id: draft.id, defectId, kind: 'confirm', note, capturedAt })
      .then(haptics.success, (error: unknown) => {
        knownId.current = null;
        showUnexpectedError(error);
      });
  }
  return { addTo: isReady ? addTo : undefined, savedId: () => knownId.current ?? draft.id };
}
