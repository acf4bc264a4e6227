import type { Defect, DefectHistoryEntry, Withdrawable } from '../contract/defect';
import type { Correction } from '../contract/defect-endpoints';
import { problem } from '../contract/problem';
import { SECOND_MS } from '../time';

export const UNDO_WINDOW_MS = 30 * SECOND_MS;

export type Verdict =
  ({ action: 'validated' } & Correction) | { action: 'rejected'; reason: string };
/** What a reviewer can do to a finding. */
export type ReviewStep = Verdict | { action: 'undone' | 'reopened' };

type Decided = Pick<Defect, 'status' | 'decidedBy' | 'openWorkOrderId'> &
  Withdrawable & {
    decidedAt: number | null;
  };
type Reviewed = Decided &
  Pick<
    Defect,
    'source' | 'type' | 'severity' | 'aiType' | 'aiSeverity' | 'rejectReason' | 'decidedByName'
  >;

export interface ReviewOutcome {
  patch: Pick<
    Reviewed,
    'status' | 'type' | 'severity' | 'rejectReason' | 'decidedBy' | 'decidedAt'
  > &
    Partial<Pick<Reviewed, 'aiType' | 'aiSeverity'>>;
  entry: Pick<DefectHistoryEntry, 'action'> &
    Partial<Pick<DefectHistoryEntry, 'reason' | 'type' | 'severity'>>;
}

export function awaitsReview(defect: Pick<Defect, 'status' | 'source'> & Withdrawable): boolean {
  return defect.status === 'pending' && defect.source === 'ai' && !defect.withdrawn;
}

/** How long this user can still take back their decision. Zero when they cannot. */
export function undoTimeLeftMs(defect: Decided, userId: string, now: number): number {
  const isOwn = defect.decidedBy === userId && defect.status !== 'resolved' && !defect.withdrawn;
  if (!isOwn || defect.decidedAt === null || defect.openWorkOrderId !== null) return 0;
  return Math.max(0, defect.decidedAt + UNDO_WINDOW_MS - now);
}

function repeats(defect: Reviewed, verdict: Verdict): boolean {
  if (defect.status !== verdict.action) return false;
  if (verdict.action === 'rejected') return defect.rejectReason === verdict.reason;
  const { type = defect.type, severity = defect.severity } = verdict;
  return type === defect.type && severity === defect.severity;
}

function decide(
  defect: Reviewed,
  verdict: Verdict,
  userId: string,
  now: number,
): ReviewOutcome | null {
  if (defect.source !== 'ai')
    throw problem('not_allowed_now', 'Only AI findings are validated or rejected');
  if (defect.withdrawn)
    throw problem('already_decided', 'This finding has been withdrawn', { status: 'withdrawn' });
  if (!awaitsReview(defect)) {
    if (defect.decidedBy === userId && repeats(defect, verdict)) return null;
    const { decidedByName } = defect;
    const status = defect.status === 'rejected' ? 'rejected' : 'validated';
    const message = `${decidedByName ?? 'Someone'} has already ${status} this finding`;
    throw problem('already_decided', message, { status, decidedByName });
  }
  const { type, severity, aiType, aiSeverity } = defect;
  const decided = { status: verdict.action, decidedBy: userId, decidedAt: now };
  if (verdict.action === 'rejected')
    return { patch: { ...decided, type, severity, rejectReason: verdict.reason }, entry: verdict };

  const corrected = { type: verdict.type ?? type, severity: verdict.severity ?? severity };
  return {
    patch: {
      ...decided,
      ...corrected,
      rejectReason: null,
      aiType: aiType ?? type,
      aiSeverity: aiSeverity ?? severity,
    },
    entry: {
      action: 'validated',
      type: corrected.type === type ? null : corrected.type,
      severity: corrected.severity === severity ? null : corrected.severity,
    },
  };
}

/**
 * What a step changes, or null when the same user repeats their decision, as after a lost reply.
 * Throws the API's refusal when the finding's state does not allow the step.
 */
export function applyReviewStep(
  defect: Reviewed,
  step: ReviewStep,
  userId: string,
  now: number,
): ReviewOutcome | null {
  if (step.action === 'validated' || step.action === 'rejected')
    return decide(defect, step, userId, now);
  if (step.action === 'reopened' && !(defect.status === 'rejected' && defect.source === 'ai'))
    throw problem('not_allowed_now', 'Only a rejected AI finding can be reopened');
  if (step.action === 'undone' && undoTimeLeftMs(defect, userId, now) === 0)
    throw problem('undo_expired');
  return {
    patch: {
      status: 'pending',
      type: defect.aiType ?? defect.type,
      severity: defect.aiSeverity ?? defect.severity,
      rejectReason: null,
      decidedBy: null,
      decidedAt: null,
    },
    entry: { action: step.action },
  };
}
