import { distanceM, idSchema } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { sha256, uuidOfHash } from '../../adapters/hash';
import type { DefectContent } from '../defect-rows';
import type { Entry } from '../entries';
import { findDecided, fingerprintOf } from '../stores/defect-store';
import {
  chooseIdSet,
  DECIDED_IN_APP,
  emptyPlan,
  isSameThing,
  type Change,
  type Located,
  type Plan,
} from './plan';

const IDS_PER_READ = 2000;

type Stored = Located & Pick<DefectRow, 'requestHash' | 'reference' | 'sightingCount'>;

async function findStored(db: Queries, orgId: string, ids: string[]): Promise<Map<string, Stored>> {
  const stored = new Map<string, Stored>();
  for (const batch of batchesOf(ids, IDS_PER_READ)) {
    const rows = await db
      .selectFrom('defects')
      .select(['id', 'orgId', 'lat', 'lng', 'requestHash', 'reference', 'sightingCount'])
      .where(isOneOf(db, 'id', batch))
      .execute();
    for (const { id, orgId: owner, lat, lng, requestHash, reference, sightingCount } of rows)
      if (owner === orgId)
        stored.set(id, { at: { lat, lng }, name: '', requestHash, reference, sightingCount });
  }
  return stored;
}

/**
 * Sorts a file's entries into new, changed and unchanged, and writes nothing. Each entry is given
 * its defect's id as its key, in place, since a large file's entries are most of the memory.
 */
export async function planDefects(
  db: Queries,
  orgId: string,
  fileEntries: Entry<DefectContent>[],
  idSetCount: number,
): Promise<Plan<DefectContent>> {
  // The id comes from the file's key, so that importing it again finds the same defect.
  const keyFor = (keyInFile: string): string => uuidOfHash(sha256(`${orgId} ${keyInFile}`));
  const find = (ids: string[]): Promise<Map<string, Stored>> => findStored(db, orgId, ids);
  // Rows that `export` wrote carry the app's own ids.
  const exported = await find(
    fileEntries
      .map(({ key }) => key)
      .filter((key) => key.length === 36 && idSchema.safeParse(key).success),
  );
  const entries = fileEntries.filter(({ key }) => !exported.has(key));
  const { idSet, keys, stored } = await chooseIdSet(
    { keyFor, find, nameOf: () => '' },
    entries,
    idSetCount,
  );
  const former = await find(
    entries.flatMap(({ formerKey }) => (formerKey ? keyFor(formerKey) : [])),
  );
  for (const key of former.size > 0 ? keys : []) former.delete(key);

  const plan = emptyPlan<DefectContent>(idSet);
  for (const { row } of fileEntries.filter(({ key }) => exported.has(key)))
    plan.skipped.push({ row, reason: 'was exported from this organization' });
  const differing: Change<DefectContent>[] = [];
  for (const [index, entry] of entries.entries()) {
    const { row, at, content, formerKey } = entry;
    entry.key = keys[index] ?? '';
    const id = formerKey && !stored.has(entry.key) ? keyFor(formerKey) : entry.key;
    const record = stored.get(entry.key) ?? former.get(id);
    if (!record) plan.added.push(entry);
    else if (!isSameThing({ at, name: '' }, record)) {
      const metres = Math.round(distanceM(at, record.at));
      plan.skipped.push({ row, reason: `has the id of an earlier record ${metres} m away` });
    } else if (record.requestHash !== fingerprintOf(content))
      differing.push({ id, isSlow: record.sightingCount > 1, ...entry });
    else if (record.reference === content.reference) plan.unchanged++;
    else plan.changed.push({ id, ...entry });
  }
  for (const batch of batchesOf(differing, IDS_PER_READ)) {
    const decided = await findDecided(
      db,
      batch.map(({ id }) => id),
    );
    for (const change of batch) {
      if (decided.has(change.id)) plan.skipped.push({ row: change.row, reason: DECIDED_IN_APP });
      else plan.changed.push(change);
    }
  }
  return plan;
}
