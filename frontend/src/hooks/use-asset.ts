import type { Asset, LatLng } from '@road-inspect/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { newerOf } from '@/src/application/live/newer';
import {
  ASSET_KEYS,
  assetsOnPhone,
  findAssets,
  type AssetSearch,
  type FoundAssets,
} from '@/src/application/nearby/find-assets';
import { useAssetTypeName } from './map/use-asset-type-name';
import { useOnline, useSession } from './use-session';

export function useFoundAssets(search: AssetSearch): UseQueryResult<FoundAssets> {
  const session = useSession();
  const typeName = useAssetTypeName();
  return useQuery({
    queryKey: ASSET_KEYS.found(search, useOnline()),
    queryFn: () => findAssets(session, search, typeName),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export type AssetQuery = Pick<UseQueryResult<Asset>, 'data' | 'error' | 'refetch'>;

/** Shown at once from whatever the phone holds, and then as the server has it. */
export function useAsset(id: string | null, near: LatLng | null = null): AssetQuery {
  const session = useSession();
  const { api, queryClient } = session;
  const queryKey = ASSET_KEYS.one(id ?? '');
  const { data, error, refetch } = useQuery({
    queryKey,
    enabled: id !== null,
    async queryFn({ signal }) {
      const asset = await api.getAsset({ id: id ?? '' }, { signal });
      return newerOf(queryClient.getQueryData<Asset>(queryKey), asset);
    },
  });
  const held = useQuery({
    queryKey: ['asset-on-phone', id, near],
    enabled: id !== null && data === undefined,
    queryFn: async () =>
      (await assetsOnPhone(session, near)).find((asset) => asset.id === id) ?? null,
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
    gcTime: 0,
  });
  return { data: data ?? held.data ?? undefined, error, refetch };
}
