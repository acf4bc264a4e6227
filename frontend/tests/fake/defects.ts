import {
  applyReviewStep,
  captureTimeOf,
  DEFAULT_PAGE_ROWS,
  defectComparator,
  defectMatcher,
  effectOfUpdate,
  may,
  problem,
  reportedDefect,
  toTimestamp,
  type Defect,
  type DefectPage,
  type ParsedInputOf,
  type ReviewStep,
  type User,
} from '@road-inspect/domain';
import { changeDefect, defectOf, defectsOf, seedDefect } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';

function list(
  backend: FakeBackend,
  { cursor, limit = DEFAULT_PAGE_ROWS, ...query }: ParsedInputOf<'listDefects'>,
): DefectPage {
  const order = defectComparator(query);
  const all = [...defectsOf(backend).values()]
    .filter(defectMatcher(query, backend.organization, () => backend.now()))
    .sort(order);
  const rest = cursor ? all.filter((defect) => order(defect, JSON.parse(cursor)) > 0) : all;
  const items = rest.slice(0, limit);
  const nextCursor =
    rest.length > limit
      ? JSON.stringify(items.at(-1), ['id', 'lastSeenAt', 'severity', 'lat', 'lng'])
      : null;
  return { items, nextCursor, total: all.length, totalIsExact: true };
}

function review(backend: FakeBackend, user: User, id: string, step: ReviewStep): Defect {
  const defect = defectOf(backend, id);
  if (step.action === 'undone' && defect.history.some(({ action }) => action === 'ordered'))
    throw problem('undo_expired');
  const decidedAt = defect.decidedAt === null ? null : Date.parse(defect.decidedAt);
  const outcome = applyReviewStep({ ...defect, decidedAt }, step, user.id, backend.now());
  if (!outcome) return defect;
  const { patch, entry } = outcome;
  const decidedByName = patch.decidedBy && user.displayName;
  return changeDefect(
    backend,
    id,
    { ...patch, decidedAt: toTimestamp(patch.decidedAt), decidedByName },
    { ...entry, by: user },
  );
}

function update(
  backend: FakeBackend,
  user: User,
  { defectId, ...update }: ParsedInputOf<'addDefectUpdate'>,
) {
  const defect = defectOf(backend, defectId);
  const at = toTimestamp(captureTimeOf(update.capturedAt, backend.now()));
  const {
    corrected,
    withdrawn: reason,
    entry,
  } = effectOfUpdate(
    defect,
    update,
    defect.history.filter((step) => step.at > at),
  );
  const kept = update.duplicateOf ? defectOf(backend, update.duplicateOf) : undefined;
  const { photos } = backend.presentPhotos(update.photoKeys);
  const seen = (other: Defect, keys: string[]) => ({
    ...backend.presentPhotos([...other.photoKeys, ...keys]),
    sightingCount: other.sightingCount + 1,
  });
  if (kept && reason)
    changeDefect(backend, kept.id, seen(kept, defect.photoKeys), { action: 'merged', by: user });
  const mark = {
    duplicateOf: kept?.id ?? null,
    duplicateOfNumber: kept?.number ?? null,
    byName: user.displayName,
    at,
  };
  const patch = {
    ...corrected,
    ...((corrected.severity || reason) && { worsenedTo: null }),
    ...(reason !== undefined && { withdrawn: reason && { reason, ...mark } }),
    ...(update.kind === 'confirm' && { ...seen(defect, update.photoKeys), lastSeenAt: at }),
  };
  changeDefect(backend, defectId, patch, {
    ...entry,
    note: update.note || undefined,
    photos,
    at,
    by: user,
  });
}

export const defectHandlers: FakeHandlers = {
  addDefectUpdate(backend, user, request) {
    if (request.kind === 'restore' && !may(user.role, 'restore_defect')) throw problem('forbidden');
    backend.once(user, request, () => update(backend, user, request));
    return defectOf(backend, request.defectId);
  },
  listDefects: (backend, _user, query) => list(backend, query),
  getDefect: (backend, _user, { id }) => defectOf(backend, id),
  createDefect(backend, user, report) {
    const { photos } = backend.presentPhotos(report.photoKeys);
    backend.once(user, report, () =>
      seedDefect(backend, reportedDefect(report, user, photos, backend.now()), user),
    );
    return defectOf(backend, report.id);
  },
  validateDefect: (backend, user, { id, ...correction }) =>
    review(backend, user, id, { action: 'validated', ...correction }),
  rejectDefect: (backend, user, { id, reason }) =>
    review(backend, user, id, { action: 'rejected', reason }),
  reopenDefect: (backend, user, { id }) => review(backend, user, id, { action: 'reopened' }),
  undoDecision: (backend, user, { id }) => review(backend, user, id, { action: 'undone' }),
};
