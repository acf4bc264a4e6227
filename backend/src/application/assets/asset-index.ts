import { boundsOf, foldForSearch, type Geometry } from '@road-inspect/domain';
import { PlaceIndex, type Place } from '../network/place-index';
import { inExternalIdOrder, cachedUntilRevised, ROWS_PER_READ } from '../network/revisions';

export const loadAssetIndex = cachedUntilRevised(['roads', 'assets'], async (db, orgId) => {
  const assets: Place[] = [];
  const pages = inExternalIdOrder((after) =>
    db
      .selectFrom('assets')
      .leftJoin('roads', 'roads.id', 'assets.roadId')
      .select(['assets.id', 'assets.externalId', 'assets.name', 'assets.type', 'assets.geometry'])
      .select('roads.name as roadName')
      .where('assets.orgId', '=', orgId)
      .where('assets.retiredAt', 'is', null)
      .where('assets.externalId', '>', after)
      .orderBy('assets.externalId')
      .limit(ROWS_PER_READ)
      .execute(),
  );
  for await (const rows of pages) {
    for (const { id, externalId, name, type, roadName, geometry } of rows) {
      assets.push({
        id,
        searchText: foldForSearch(
          `${name} ${type} ${roadName ?? ''} ${externalId === id ? '' : externalId}`,
        ),
        assetType: type,
        bounds: boundsOf(JSON.parse(geometry) as Geometry),
      });
    }
  }
  return new PlaceIndex(assets);
});
