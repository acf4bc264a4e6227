import {
  problem,
  toTimestamp,
  traitsOf,
  type Defect,
  type DefectDetail,
  type DefectHistoryEntry,
  type LiveEvent,
  type User,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';

export const FAKE_CENTRE = { lat: 40.63, lng: 22.95 };

function createDefectTable() {
  return new Map<string, DefectDetail>();
}

export function defectsOf(backend: FakeBackend) {
  return backend.table(createDefectTable);
}

function createRecounts() {
  return { revision: 0 };
}

export function recountsOf(backend: FakeBackend) {
  return backend.table(createRecounts);
}

export function defectOf(backend: FakeBackend, id: string) {
  const defect = defectsOf(backend).get(id);
  if (!defect) throw problem('not_found');
  return defect;
}

type Entry = Pick<DefectHistoryEntry, 'action'> & Partial<DefectHistoryEntry> & { by?: User };

function entryOf({ by, ...entry }: Entry, at: string): DefectHistoryEntry {
  return {
    actorName: by?.displayName ?? null,
    at,
    reason: null,
    type: null,
    severity: null,
    workOrderId: null,
    ...entry,
  };
}

function store(backend: FakeBackend, defect: DefectDetail) {
  const { history: _history, sightings: _sightings, ...record } = defect;
  const former = defectsOf(backend).get(defect.id);
  const [before, after] = [former ? traitsOf(former) : null, traitsOf(defect)];
  const events: LiveEvent[] = [{ type: 'defect', id: record.id, record }];
  if (JSON.stringify(before) !== JSON.stringify(after)) {
    const { lat, lng } = defect;
    events.push({
      type: 'recount',
      revision: ++recountsOf(backend).revision,
      lat,
      lng,
      before,
      after,
    });
  }
  defectsOf(backend).set(defect.id, defect);
  backend.emit(...events);
  return record;
}

/** Stores a defect and announces it: a pending AI pothole at the centre, unless told otherwise. */
export function seedDefect(
  backend: FakeBackend,
  fields: Partial<DefectDetail> = {},
  reporter?: User,
): Defect {
  const seenAt = fields.lastSeenAt ?? toTimestamp(backend.now());
  const isAi = fields.source !== 'manual';
  return store(backend, {
    id: backend.newId(),
    orgId: backend.organization.id,
    type: 'pothole',
    severity: 3,
    source: 'ai',
    confidence: isAi ? 0.9 : null,
    status: isAi ? 'pending' : 'validated',
    rejectReason: null,
    ...FAKE_CENTRE,
    accuracyM: null,
    placedByHand: false,
    roadId: null,
    roadName: null,
    firstSeenAt: seenAt,
    lastSeenAt: seenAt,
    sightingCount: 1,
    aiType: isAi ? (fields.type ?? 'pothole') : null,
    aiSeverity: isAi ? (fields.severity ?? 3) : null,
    failedRepairOf: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    reportedBy: reporter?.id ?? null,
    note: '',
    ...backend.presentPhotos(fields.photoKeys ?? [backend.storePhoto()]),
    scanId: null,
    openWorkOrderId: null,
    updatedAt: seenAt,
    version: 1,
    history: [entryOf({ action: isAi ? 'detected' : 'reported', by: reporter }, seenAt)],
    sightings: [],
    ...fields,
  });
}

/** Changes a defect, announces it, and notes the entry in its history if one is given. */
export function changeDefect(
  backend: FakeBackend,
  id: string,
  patch: Partial<DefectDetail>,
  entry?: Entry,
): Defect {
  const before = defectOf(backend, id);
  const updatedAt = toTimestamp(backend.now());
  const history = entry ? [...before.history, entryOf(entry, updatedAt)] : before.history;
  return store(backend, { ...before, ...patch, history, updatedAt, version: before.version + 1 });
}
