import { toTimestamp, type Defect } from '@road-inspect/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  unsentUpdate,
  withUnsentUpdates,
  type UpdatePayload,
} from '@/src/application/defects/defect-updates';
import { showUnexpectedError } from '@/src/context/overlays';
import { haptics } from '@/src/services/haptics';
import { useFieldWork, useUnsentRecords } from '../outbox/use-field-work';
import { useSession } from '../use-session';

/** A defect with this phone's queued updates applied, and those updates as history entries. */
export function useUpdatedDefect(
  defect: Defect | undefined,
): ReturnType<typeof withUnsentUpdates> | undefined {
  const all = useUnsentRecords('defect_update', unsentUpdate);
  return useMemo(
    () =>
      defect &&
      withUnsentUpdates(
        defect,
        all.filter(({ upload }) => upload.payload.defectId === defect.id).reverse(),
      ),
    [defect, all],
  );
}

/** The id of a defect's queued update, for a row of a list that only says that there is one. */
export function useUnsentUpdateId(defectId: string): string | undefined {
  return useStore(
    useFieldWork().outbox.store,
    ({ uploads }) =>
      uploads.find(
        (upload) => upload.kind === 'defect_update' && upload.payload.defectId === defectId,
      )?.id,
  );
}

/** Queues an update that has no photos. It resolves true once the update is stored on the phone. */
export function useQueueUpdate(): (
  update: Omit<UpdatePayload, 'id' | 'capturedAt'>,
) => Promise<boolean> {
  const { outbox, ports } = useFieldWork();
  const { now } = useSession();
  return async (update) => {
    const id = ports.newId();
    const payload = { ...update, id, capturedAt: toTimestamp(now()) };
    try {
      await outbox.add({ id, kind: 'defect_update', payload, localPhotoPaths: [] });
      haptics.success();
      return true;
    } catch (error) {
      showUnexpectedError(error);
      return false;
    }
  };
}
