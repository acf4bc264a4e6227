import {
  defectReportSchema,
  NO_HISTORY_DETAILS,
  reportedDefect,
  toTimestamp,
  traitsOf,
  type Defect,
  type DefectDetail,
  type DefectHistoryEntry,
  type LiveEvent,
  type User,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import { found } from './lookups';

export const FAKE_CENTRE = { lat: 40.63, lng: 22.95 };

const createDefects = () => new Map<string, DefectDetail>();
const createRecounts = () => ({ revision: 0 });
export const defectsOf = (backend: FakeBackend) => backend.table(createDefects);
export const recountsOf = (backend: FakeBackend) => backend.table(createRecounts);
export const defectOf = (backend: FakeBackend, id: string) => found(defectsOf(backend).get(id));

type Entry = Pick<DefectHistoryEntry, 'action'> & Partial<DefectHistoryEntry> & { by?: User };

function entryOf({ by, ...entry }: Entry, at: string): DefectHistoryEntry {
  return { ...NO_HISTORY_DETAILS, actorName: by?.displayName ?? null, at, ...entry };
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
  const { type = 'pothole', severity = 3, photoKeys = [backend.storePhoto()], lastSeenAt } = fields;
  const report = defectReportSchema.parse({
    id: backend.newId(),
    type,
    severity,
    photoKeys,
    ...FAKE_CENTRE,
  });
  const at = lastSeenAt ?? toTimestamp(backend.now());
  const isAi = fields.source !== 'manual';
  return store(backend, {
    ...reportedDefect(
      report,
      reporter ?? backend.users.inspector,
      backend.presentPhotos(photoKeys).photos,
      Date.parse(at),
    ),
    ...(isAi && {
      source: 'ai',
      status: 'pending',
      confidence: 0.9,
      aiType: type,
      aiSeverity: severity,
    }),
    reportedBy: reporter?.id ?? null,
    history: [entryOf({ action: isAi ? 'detected' : 'reported', by: reporter }, at)],
    sightings: [],
    ...fields,
    number: fields.number ?? defectsOf(backend).size + 1,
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
