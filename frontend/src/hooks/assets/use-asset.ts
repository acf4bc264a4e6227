import type { Asset, LatLng } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { assetRecords } from '@/src/application/assets/asset-records';
import {
  assetLookup,
  assetsInTiles,
  type AssetSearch,
  type FoundAssets,
} from '@/src/application/assets/find-assets';
import { unsentAssets, withUnsentCorrections } from '@/src/application/assets/unsent-assets';
import { defineKey } from '@/src/application/cache/query-keys';
import { useUploads } from '../outbox/use-field-work';
import { useRecord } from '../use-records';
import { useServerOrPhone } from '../use-server-or-phone';
import { useAccount, useSession } from '../use-session';

const foundKey = defineKey<FoundAssets, [AssetSearch]>('assets-found');
const inTilesKey = defineKey<Asset | null, [id: string | null, near: LatLng | null]>(
  'asset-in-tiles',
);

export function useFoundAssets(search: AssetSearch): UseQueryResult<FoundAssets> {
  return useServerOrPhone(foundKey(search), assetLookup(useSession(), search));
}

export type AssetQuery = Pick<UseQueryResult<Asset>, 'data' | 'error' | 'refetch'>;

/** Shown at once from whatever the phone holds, and then as the server has it, with the user's unsent changes. */
export function useAsset(id: string | null, near: LatLng | null = null): AssetQuery {
  const session = useSession();
  const { record, query } = useRecord(assetRecords, id);
  const uploads = useUploads();
  const { orgId } = useAccount().user;
  const inTiles = useQuery({
    queryKey: inTilesKey(id, near),
    enabled: id !== null && record === undefined,
    queryFn: async () =>
      (await assetsInTiles(session, near)).find((asset) => asset.id === id) ?? null,
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
    gcTime: 0,
  });
  const data = useMemo(() => {
    const asset =
      record ?? inTiles.data ?? unsentAssets(uploads, orgId).find((added) => added.id === id);
    return asset && withUnsentCorrections(asset, uploads);
  }, [record, inTiles.data, uploads, orgId, id]);
  return { data, error: query.error, refetch: query.refetch };
}
