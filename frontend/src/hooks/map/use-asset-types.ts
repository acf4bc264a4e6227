import { useQuery } from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import { useApi } from '../use-session';
import { useMapTiles } from './use-tile-feed';

const typesKey = defineKey<string[]>('asset-types', 'recent');

/** The organization's types, or with no answer, those that the map has drawn. */
export function useAssetTypes(): string[] {
  const api = useApi();
  const { assets } = useMapTiles();
  const { data } = useQuery({
    queryKey: typesKey(),
    queryFn: async ({ signal }) => (await api.listAssetTypes({}, { signal })).items,
  });
  return (
    data ?? [...new Set(assets.inMemory().flatMap((tile) => tile.assets.map(({ type }) => type)))]
  );
}
