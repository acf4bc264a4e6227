import { toTimestamp, type Defect } from '@road-inspect/domain';
import { presentPhotos } from '../media/photos';
import { firstOrNotFound, ownRowsInOrder } from '../own-records';
import type { Services } from '../services';
import { loadStreetIndex } from '../streets/street-index';

/** Defects as the API shows them, in the order of `ids`. Unknown ids are left out. */
export async function loadDefects(
  services: Services,
  orgId: string,
  ids: readonly string[],
): Promise<Defect[]> {
  if (ids.length === 0) return [];
  const streets = await loadStreetIndex(services.database.read, orgId);
  const rows = await services.database.read
    .selectFrom('defects')
    .leftJoin('users', 'users.id', 'defects.decidedBy')
    .leftJoin('users as withdrawers', 'withdrawers.id', 'defects.withdrawnBy')
    .leftJoin('defects as kept', 'kept.id', 'defects.duplicateOf')
    .selectAll('defects')
    .select(['withdrawers.displayName as withdrawnByName', 'kept.number as duplicateOfNumber'])
    .select('users.displayName as decidedByName')
    .where('defects.id', 'in', ids)
    .execute();

  return ownRowsInOrder(rows, orgId, ids).map((row) => {
    const {
      morton: _morton,
      facet: _facet,
      requestHash: _requestHash,
      resolvedAt: _resolvedAt,
      searchWords: _searchWords,
      missedAt,
      ratedAt: _ratedAt,
      reportedAt: _reportedAt,
      withdrawnBy: _withdrawnBy,
      withdrawn: reason,
      withdrawnByName: byName,
      withdrawnAt,
      duplicateOf,
      duplicateOfNumber,
      ...shown
    } = row;
    return {
      ...shown,
      ...presentPhotos(services, row.photos),
      ...streets.placeOf(row),
      withdrawn: reason && {
        reason,
        duplicateOf,
        duplicateOfNumber,
        byName,
        at: toTimestamp(withdrawnAt ?? row.updatedAt),
      },
      notSeenLately: missedAt !== null,
      placedByHand: row.placedByHand === 1,
      firstSeenAt: toTimestamp(row.firstSeenAt),
      lastSeenAt: toTimestamp(row.lastSeenAt),
      decidedAt: toTimestamp(row.decidedAt),
      updatedAt: toTimestamp(row.updatedAt),
    };
  });
}

export async function loadDefect(services: Services, orgId: string, id: string): Promise<Defect> {
  return firstOrNotFound(await loadDefects(services, orgId, [id]));
}
