import type {
  Defect,
  DefectHistoryEntry,
  HistoryDetails,
  Withdrawable,
  WithdrawReason,
} from '../contract/defect';
import type { DefectUpdate } from '../contract/defect-update';
import { problem } from '../contract/problem';
import { isOpenDefect } from './defect-filter';

/** A finding this close to an open defect of its type may be the same one, placed by a wandering GPS. */
export const TWIN_RADIUS_M = 20;

type Updated = Withdrawable &
  Pick<Defect, 'type' | 'severity' | 'status' | 'lat' | 'lng' | 'openWorkOrderId'>;
/** An entry of the defect's history that is dated after the update. */
type LaterEntry = Pick<
  DefectHistoryEntry,
  'action' | 'type' | 'severity' | 'position' | 'superseded'
>;

export interface UpdateEffect {
  corrected: Partial<Pick<Defect, 'type' | 'severity' | 'lat' | 'lng'>>;
  /** The mark to set, or null to lift it. Absent when it stays as it is. */
  withdrawn?: WithdrawReason | null;
  entry: Pick<DefectHistoryEntry, 'action'> &
    Partial<Pick<DefectHistoryEntry, 'reason' | 'type' | 'severity'>> &
    HistoryDetails;
}

/** Field by field, the correction that was made last counts, whichever arrived last. */
function correct(defect: Updated, update: DefectUpdate, later: LaterEntry[]): UpdateEffect {
  const { type, severity, lat, lng } = update;
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const isNewest = (field: 'type' | 'severity' | 'position'): boolean =>
    !later.some((entry) => entry[field]);
  const before: DefectHistoryEntry['before'] = {};
  const corrected: UpdateEffect['corrected'] = {};
  if (type && isNewest('type')) [before.type, corrected.type] = [defect.type, type];
  if (severity && isNewest('severity'))
    [before.severity, corrected.severity] = [defect.severity, severity];
  if (position && isNewest('position')) {
    before.position = { lat: defect.lat, lng: defect.lng };
    Object.assign(corrected, position);
  }
  const outcome = Object.keys(before).length > 0 ? { before } : { superseded: true };
  return {
    corrected,
    entry: {
      action: 'corrected',
      type: type ?? null,
      severity: severity ?? null,
      position,
      ...outcome,
    },
  };
}

/**
 * What an update does to its defect, or throws why it is refused. It may have waited in a phone's
 * outbox while the defect moved on: it then changes nothing, but still enters the history.
 */
export function effectOfUpdate(
  defect: Updated,
  update: DefectUpdate,
  laterEntries: readonly LaterEntry[],
): UpdateEffect {
  const later = laterEntries.filter(({ superseded }) => !superseded);
  const wasLater = (action: LaterEntry['action']): boolean =>
    later.some((entry) => entry.action === action);
  const mark = (
    entry: UpdateEffect['entry'],
    withdrawn: WithdrawReason | null,
    applies: boolean,
  ): UpdateEffect =>
    applies
      ? { corrected: {}, withdrawn, entry }
      : { corrected: {}, entry: { ...entry, superseded: true } };

  const { kind, reason = 'mistake' } = update;
  if (kind === 'confirm') return { corrected: {}, entry: { action: 'confirmed' } };
  if (kind === 'correct') return correct(defect, update, later);
  if (kind === 'restore')
    return mark({ action: 'restored' }, null, Boolean(defect.withdrawn) && !wasLater('withdrawn'));
  if (defect.openWorkOrderId !== null)
    throw problem(
      'open_order_exists',
      'A defect cannot be withdrawn while it has an open work order',
      {
        workOrderId: defect.openWorkOrderId,
      },
    );
  return mark(
    { action: 'withdrawn', reason },
    reason,
    isOpenDefect(defect) && !wasLater('restored'),
  );
}
