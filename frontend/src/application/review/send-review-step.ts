import { isProblem, type Defect, type ReviewStep } from '@road-inspect/domain';
import { defectRecords } from '../defects/defect-records';
import { logged } from '../log';
import type { Session } from '../session/session';

function send({ api }: Session, id: string, step: ReviewStep): Promise<Defect> {
  switch (step.action) {
    case 'validated':
      return api.validateDefect({ id, type: step.type, severity: step.severity });
    case 'rejected':
      return api.rejectDefect({ id, reason: step.reason });
    case 'reopened':
      return api.reopenDefect({ id });
    case 'undone':
      return api.undoDecision({ id });
  }
}

/** Sends a decision, and shows its result on every screen without waiting for the event. */
export async function sendReviewStep(
  session: Session,
  id: string,
  step: ReviewStep,
): Promise<Defect> {
  const cache = defectRecords(session);
  const before = cache.latestOf(id);
  try {
    const defect = await send(session, id, step);
    cache.accept([defect]);
    return defect;
  } catch (error) {
    // The reply can be lost while the event gets through.
    const latest = cache.latestOf(id);
    const isOwn = latest !== before && latest?.decidedBy === session.account.getState().user.id;
    if (isOwn && latest.status === step.action && !isProblem(error)) return latest;
    // A conflict means that the phone's copy is behind.
    if (isProblem(error) && error.status === 409) {
      session.api
        .getDefect({ id })
        .then(
          ({ history: _history, sightings: _sightings, ...defect }) => cache.accept([defect]),
          logged('fetch a defect after a conflict'),
        );
    }
    throw error;
  }
}
