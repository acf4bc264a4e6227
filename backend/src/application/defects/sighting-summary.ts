import { isOpenDefect, LIMITS } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { DefectRow, SightingRow } from '../../adapters/database/tables/defects';
import type { StoredPhoto } from '../media/photos';

// A defect's dates, photos and rating follow from the set of its sightings, whatever their order of arrival.

type Summary = Pick<
  DefectRow,
  | 'firstSeenAt'
  | 'lastSeenAt'
  | 'reportedAt'
  | 'sightingCount'
  | 'photos'
  | 'severity'
  | 'aiSeverity'
  | 'worsenedTo'
>;

export function sightingsOf(db: Queries, defectId: string): Promise<SightingRow[]> {
  return db.selectFrom('sightings').selectAll().where('defectId', '=', defectId).execute();
}

export function photosOf({ photos }: { photos: string }): StoredPhoto[] {
  return JSON.parse(photos) as StoredPhoto[];
}

export function oldestFirst(sightings: readonly SightingRow[]): SightingRow[] {
  return sightings.toSorted((a, b) => a.seenAt - b.seenAt || (a.photos < b.photos ? -1 : 1));
}

export function isByAi({ source }: Pick<SightingRow, 'source'>): boolean {
  return source !== 'manual';
}

/** The report or import that a defect began with, which has no row among its `sightings`. */
export function reportOf(defect: DefectRow, sightings: readonly SightingRow[]): SightingRow | null {
  if (defect.sightingCount <= sightings.length) return null;
  const later = new Set(sightings.flatMap(photosOf).map(({ key }) => key));
  return {
    id: defect.id,
    defectId: defect.id,
    seenAt: defect.reportedAt ?? defect.firstSeenAt,
    severity: defect.aiSeverity ?? defect.severity,
    confidence: defect.confidence ?? 1,
    photos: JSON.stringify(photosOf(defect).filter(({ key }) => !later.has(key))),
    requestHash: null,
    source: defect.source === 'manual' ? 'manual' : null,
    seenBy: defect.reportedBy,
    copiedFrom: null,
  };
}

/** Null while the severity is the AI's own. */
export function ratingTimeOf(defect: DefectRow): number | null {
  if (defect.status === 'pending') return defect.ratedAt;
  return defect.ratedAt ?? defect.reportedAt ?? defect.firstSeenAt;
}

function highestOf(sightings: readonly SightingRow[]): number {
  return sightings.reduce((highest, { severity }) => Math.max(highest, severity), 0);
}

function ratingOf(
  defect: DefectRow,
  sightings: readonly SightingRow[],
): Pick<Summary, 'severity' | 'aiSeverity' | 'worsenedTo'> {
  const { severity, aiSeverity } = defect;
  const byAi = sightings.filter(isByAi);
  const ratedAt = ratingTimeOf(defect);
  if (ratedAt === null)
    return {
      severity: highestOf(sightings),
      aiSeverity: highestOf(byAi) || aiSeverity,
      worsenedTo: null,
    };
  const known = Math.max(
    severity,
    aiSeverity ?? 0,
    highestOf(byAi.filter(({ seenAt }) => seenAt <= ratedAt)),
  );
  const since = highestOf(byAi);
  return { severity, aiSeverity, worsenedTo: isOpenDefect(defect) && since > known ? since : null };
}

/** The report's photos, or else the first frame, and then as many of the newest as fit. */
function photosToShow(report: SightingRow | null, sightings: readonly SightingRow[]): string {
  const own = report ? photosOf(report) : [];
  const all = [...own, ...oldestFirst(sightings).flatMap(photosOf)];
  const distinct = [...new Map(all.map((photo) => [photo.key, photo])).values()];
  const dropped = Math.max(0, distinct.length - LIMITS.defectPhotos);
  return JSON.stringify(distinct.toSpliced(Math.max(1, own.length), dropped));
}

/** What a defect that had the sightings `before` shows once it has those `after`. */
export function summarize(
  defect: DefectRow,
  before: readonly SightingRow[],
  after: readonly SightingRow[],
): Summary {
  const report = reportOf(defect, before);
  const all = report ? [report, ...after] : after;
  const kept = new Set(after);
  const times = all.map(({ seenAt }) => seenAt);
  if (before.every((sighting) => kept.has(sighting)))
    times.push(defect.firstSeenAt, defect.lastSeenAt);
  const reportedAt = defect.source === 'manual' ? (defect.reportedAt ?? defect.firstSeenAt) : null;
  return {
    firstSeenAt: times.reduce((a, b) => Math.min(a, b)),
    lastSeenAt: times.reduce((a, b) => Math.max(a, b)),
    reportedAt,
    sightingCount: defect.sightingCount + after.length - before.length,
    photos: photosToShow(report, after),
    ...ratingOf(defect, all),
  };
}
