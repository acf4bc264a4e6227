import type { Asset, LatLng } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { assetRecords } from '@/src/application/assets/asset-records';
import {
  assetLookup,
  assetsInTiles,
  type AssetSearch,
  type FoundAssets,
} from '@/src/application/assets/find-assets';
import { defineKey } from '@/src/application/cache/query-keys';
import { useRecord } from '../use-records';
import { useServerOrPhone } from '../use-server-or-phone';
import { useSession } from '../use-session';

const foundKey = defineKey<FoundAssets, [AssetSearch]>('assets-found');
const inTilesKey = defineKey<Asset | null, [id: string | null, near: LatLng | null]>(
  'asset-in-tiles',
);

export function useFoundAssets(search: AssetSearch): UseQueryResult<FoundAssets> {
  return useServerOrPhone(foundKey(search), assetLookup(useSession(), search));
}

export type AssetQuery = Pick<UseQueryResult<Asset>, 'data' | 'error' | 'refetch'>;

/** Shown at once from whatever the phone holds, and then as the server has it. */
export function useAsset(id: string | null, near: LatLng | null = null): AssetQuery {
  const session = useSession();
  const { record, query } = useRecord(assetRecords, id);
  const inTiles = useQuery({
    queryKey: inTilesKey(id, near),
    enabled: id !== null && record === undefined,
    queryFn: async () =>
      (await assetsInTiles(session, near)).find((asset) => asset.id === id) ?? null,
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
    gcTime: 0,
  });
  return { data: record ?? inTiles.data ?? undefined, error: query.error, refetch: query.refetch };
}
