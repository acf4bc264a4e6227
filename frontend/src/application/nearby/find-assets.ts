import {
  boundsAround,
  distanceM,
  foldForSearch,
  TILE_ZOOMS,
  tilesCovering,
  type Asset,
  type LatLng,
} from '@road-inspect/domain';
import { newestOfEach } from '../live/newer';
import { mapTilesOf } from '../map/session-tiles';
import type { Session } from '../session/session';
import { fromServerOrPhone } from './server-or-phone';

const MOST_ASSETS = 40;
const OFFLINE_REACH_M = 1000;

export const ASSET_KEYS = {
  one: (id: string) => ['asset', id] as const,
  found: (query: AssetSearch, online: boolean) => ['assets-found', query, online] as const,
};

export interface AssetSearch {
  q: string;
  near: LatLng | null;
}

export interface FoundAssets {
  items: Asset[];
  /** Answered from the phone, which may not hold them all. */
  isPartial: boolean;
}

/** Every asset that the phone holds: in the map's tiles, saved ones included, and from earlier answers. */
export async function assetsOnPhone(session: Session, near: LatLng | null): Promise<Asset[]> {
  const { assets: tiles } = mapTilesOf(session);
  const around = near
    ? tilesCovering(boundsAround(near, OFFLINE_REACH_M), TILE_ZOOMS.assets.max)
    : [];
  const recalled = await Promise.all(around.map((tile) => tiles.recall(tile)));
  const { queryClient } = session;
  const copies = [
    ...[...recalled, ...tiles.inMemory()].flatMap((tile) => tile?.assets ?? []),
    ...queryClient
      .getQueriesData<FoundAssets>({ queryKey: ['assets-found'] })
      .flatMap(([, found]) => found?.items ?? []),
    ...queryClient
      .getQueriesData<Asset>({ queryKey: ['asset'] })
      .flatMap(([, asset]) => asset ?? []),
  ];
  return newestOfEach(copies);
}

// On a phone, `localeCompare` builds one of these for every pair that it compares.
const collator = new Intl.Collator();

/** The asset picker's list, nearest first. */
export function findAssets(
  session: Session,
  { q, near }: AssetSearch,
  typeName: (type: string) => string,
): Promise<FoundAssets> {
  const words = foldForSearch(q).split(/\s+/);
  const matches = ({ name, type, roadName }: Asset): boolean => {
    const text = foldForSearch(`${name} ${type} ${typeName(type)} ${roadName ?? ''}`);
    return words.every((word) => text.includes(word));
  };
  const order = (a: Asset, b: Asset): number =>
    near ? distanceM(near, a) - distanceM(near, b) : collator.compare(a.name, b.name);

  const firstOf = (assets: Asset[]): Asset[] => assets.sort(order).slice(0, MOST_ASSETS);

  return fromServerOrPhone<FoundAssets>(
    session,
    async () => {
      const { items } = await session.api.listAssets({
        q: q || undefined,
        ...near,
        limit: MOST_ASSETS,
      });
      return { items: firstOf(items), isPartial: false };
    },
    async () => {
      const held = await assetsOnPhone(session, near);
      return { items: firstOf(held.filter(matches)), isPartial: true };
    },
  );
}
