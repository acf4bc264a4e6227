import { problem } from '@road-inspect/domain';
import type { Queries } from '../adapters/database/database';
import { sha256 } from '../adapters/hash';

/** Parsed input has its schema's key order, so equal requests hash alike however they were written. */
export function requestHashOf(authorId: string, parsedInput: object): string {
  return sha256(JSON.stringify([authorId, parsedInput]));
}

/** True when a create was sent before. The same id with other content, or from another author, is a 409. */
export async function isRepeatedCreate(
  db: Queries,
  table:
    | 'defectHistory'
    | 'assetChanges'
    | 'defects'
    | 'inspections'
    | 'jobs'
    | 'milestones'
    | 'patrols'
    | 'reports'
    | 'scans'
    | 'workOrders',
  id: string,
  requestHash: string,
): Promise<boolean> {
  const existing = await db
    .selectFrom(table)
    .select('requestHash')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing === undefined) return false;
  if (existing.requestHash !== requestHash) throw problem('id_conflict');
  return true;
}
