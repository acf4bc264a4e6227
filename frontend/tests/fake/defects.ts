import {
  applyReviewStep,
  BRIEFING_QUERIES,
  captureTimeOf,
  DEFAULT_PAGE_ROWS,
  defectComparator,
  defectMatcher,
  describeIssues,
  detectionSchema,
  may,
  mergeDetection,
  NEARBY_RADIUS_M,
  problem,
  toTimestamp,
  WAITING_RADIUS_M,
  type Defect,
  type defectEndpoints,
  type DefectPage,
  type FindingsBriefing,
  type IngestResult,
  type LatLng,
  type ParsedInputOf,
  type ReviewStep,
  type User,
} from '@road-inspect/domain';
import { changeDefect, defectOf, defectsOf, seedDefect } from './defect-records';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handler';

/** The first request under each id, and the defect that it led to. */
function createReceipts() {
  return new Map<string, { request: string; defectId: string }>();
}

function list(
  backend: FakeBackend,
  { cursor, limit = DEFAULT_PAGE_ROWS, ...query }: ParsedInputOf<'listDefects'>,
  exceptId?: string,
): DefectPage {
  const order = defectComparator(query);
  const all = [...defectsOf(backend).values()]
    .filter(defectMatcher(query, backend.organization.timeZone))
    .filter(({ id }) => id !== exceptId)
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

function ingest(backend: FakeBackend, row: unknown): IngestResult {
  const { data, error } = detectionSchema.safeParse(row);
  if (!data) return { outcome: 'refused', reason: describeIssues(error) };
  const request = JSON.stringify(data);
  const receipt = backend.table(createReceipts).get(data.id ?? request);
  if (receipt)
    return receipt.request === request
      ? { outcome: 'duplicate', id: receipt.defectId }
      : { outcome: 'refused', reason: problem('id_conflict').message };

  const {
    id = backend.newId(),
    photo: _inline,
    photoKey = backend.storePhoto(),
    box = null,
    seenAt = toTimestamp(backend.now()),
    ...finding
  } = data;
  const photos = backend.presentPhotos([photoKey]).photos.map((photo) => ({ ...photo, box }));
  const sighting = {
    id,
    seenAt,
    severity: finding.severity,
    confidence: finding.confidence,
    photos,
  };
  const known = [...defectsOf(backend).values()].map((defect) => ({
    ...defect,
    lastSeenAt: Date.parse(defect.lastSeenAt),
    resolvedAt: Date.parse(
      defect.history.findLast(({ action }) => action === 'resolved')?.at ?? defect.lastSeenAt,
    ),
  }));
  const merge = mergeDetection({ ...finding, seenAt: Date.parse(seenAt) }, known);
  const defect = merge.sightingOf
    ? changeDefect(backend, merge.sightingOf.id, {
        lastSeenAt: toTimestamp(Math.max(merge.sightingOf.lastSeenAt, Date.parse(seenAt))),
        sightingCount: merge.sightingOf.sightingCount + 1,
        sightings: [sighting, ...merge.sightingOf.sightings],
      })
    : seedDefect(backend, {
        ...finding,
        id,
        photoKeys: [photoKey],
        photos,
        lastSeenAt: seenAt,
        sightings: [sighting],
        failedRepairOf: merge.failedRepairOf,
      });
  backend.table(createReceipts).set(data.id ?? request, { request, defectId: defect.id });
  return { outcome: merge.sightingOf ? 'updated' : 'created', id: defect.id };
}

export function findingsBriefing(
  backend: FakeBackend,
  user: User,
  position: Partial<LatLng>,
): FindingsBriefing | null {
  if (!may(user.role, 'review_defect')) return null;
  const preview = (query: ParsedInputOf<'listDefects'>) => list(backend, { ...query, limit: 3 });
  const own = [...defectsOf(backend).values()].filter(
    (defect) => (defect.decidedBy ?? defect.reportedBy) === user.id,
  );
  const rejected = own.filter(({ status }) => status === 'rejected').length;
  const reported = own.filter(({ source }) => source === 'manual').length;
  const done = { validated: own.length - rejected - reported, rejected, reported, inspected: 0 };
  if (user.role === 'engineer')
    return {
      waiting: null,
      severe: preview(BRIEFING_QUERIES.severe),
      failedRepairs: preview(BRIEFING_QUERIES.failedRepairs),
      done,
    };
  const radiusM = position.lat === undefined ? undefined : WAITING_RADIUS_M;
  const waiting = preview({
    ...BRIEFING_QUERIES.pending,
    ...(radiusM && { ...position, radiusM, sort: 'distance' }),
  });
  return {
    waiting: { ...waiting, radiusM: radiusM ?? null },
    severe: null,
    failedRepairs: null,
    done,
  };
}

export const defectHandlers: FakeHandlers<typeof defectEndpoints> = {
  listDefects: (backend, _user, query) => list(backend, query),
  getDefect: (backend, _user, { id }) => defectOf(backend, id),
  listNearbyDefects(backend, _user, { id, ...paging }) {
    const { lat, lng } = defectOf(backend, id);
    return list(backend, { ...paging, lat, lng, radiusM: NEARBY_RADIUS_M }, id);
  },
  createDefect(backend, user, report) {
    const request = JSON.stringify([user.id, report]);
    const receipt = backend.table(createReceipts).get(report.id);
    if (receipt && receipt.request !== request) throw problem('id_conflict');
    if (receipt) return defectOf(backend, report.id);
    const { capturedAt, ...fields } = report;
    const lastSeenAt = toTimestamp(captureTimeOf(capturedAt, backend.now()));
    const defect = seedDefect(backend, { ...fields, source: 'manual', lastSeenAt }, user);
    backend.table(createReceipts).set(report.id, { request, defectId: report.id });
    return defect;
  },
  validateDefect: (backend, user, { id, ...correction }) =>
    review(backend, user, id, { action: 'validated', ...correction }),
  rejectDefect: (backend, user, { id, reason }) =>
    review(backend, user, id, { action: 'rejected', reason }),
  reopenDefect: (backend, user, { id }) => review(backend, user, id, { action: 'reopened' }),
  undoDecision: (backend, user, { id }) => review(backend, user, id, { action: 'undone' }),
  ingestDetections: (backend, _user, { items }) => ({
    results: items.map((row) => ingest(backend, row)),
  }),
};
