import { defectScopeOf, distanceM, mortonRangesCovering, type LatLng } from '@road-inspect/domain';
import { batchesOf } from '../../../adapters/database/batches';
import type { DefectRow } from '../../../adapters/database/schema/defects';
import { boundsOfCircle } from './great-circle';
import { matches, rowsOf, type Search } from './search';

/** The rows of the defects within a few metres of any of the points. */
export async function defectsAround(
  reader: Pick<Search, 'db' | 'engine' | 'orgId'>,
  points: readonly LatLng[],
  radiusM: number,
): Promise<DefectRow[]> {
  const search = { ...reader, query: {}, limits: [], ...defectScopeOf({}, 'UTC') };
  const ranges = points.flatMap((point) => mortonRangesCovering(boundsOfCircle(point, radiusM)));
  const distinct = [...new Map(ranges.map((range) => [range.join(), range])).values()];
  const close = await rowsOf<LatLng & { id: string }>(search, matches(search, 'spot', distinct));
  const ids = close
    .filter((row) => points.some((point) => distanceM(point, row) <= radiusM))
    .map(({ id }) => id);

  const rows: DefectRow[] = [];
  for (const batch of batchesOf([...new Set(ids)]))
    rows.push(
      ...(await reader.db.selectFrom('defects').selectAll().where('id', 'in', batch).execute()),
    );
  return rows;
}
