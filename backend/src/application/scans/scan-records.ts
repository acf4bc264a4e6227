import { may, problem, toTimestamp, type Scan } from '@road-inspect/domain';
import type { Caller } from '../accounts/callers';
import type { Services } from '../services';

export async function loadScan(
  { database, urls }: Services,
  { orgId, user }: Caller,
  id: string,
): Promise<Scan> {
  const row = await database.read
    .selectFrom('scans')
    .select(['id', 'defectId', 'meshKey', 'depthMm', 'areaCm2', 'volumeL', 'scannedAt'])
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  if (!row) throw problem('not_found');
  return {
    ...row,
    meshUrl: may(user.role, 'view_scan') ? urls.urlFor(row.meshKey) : null,
    scannedAt: toTimestamp(row.scannedAt),
  };
}
