import {
  boundsAround,
  TILE_ZOOMS,
  tilesCovering,
  type Asset,
  type LatLng,
} from '@road-inspect/domain';
import type { Lookup } from '../live/server-or-phone';
import { mapTilesOf } from '../map/session-tiles';
import type { Session } from '../session/session';
import { assetRecords } from './asset-records';

const MAX_ASSETS = 40;
const OFFLINE_REACH_M = 1000;

export interface AssetSearch {
  q: string;
  near: LatLng | null;
}

export interface FoundAssets {
  items: Asset[];
  /** Answered from the phone, which may not hold them all. */
  isPartial: boolean;
}

/** The assets in the map's tiles: those in memory, and the stored ones around a point. */
export async function assetsInTiles(session: Session, near: LatLng | null): Promise<Asset[]> {
  const { assets: tiles } = mapTilesOf(session);
  const around = near
    ? tilesCovering(boundsAround(near, OFFLINE_REACH_M), TILE_ZOOMS.assets.max)
    : [];
  const stored = await Promise.all(around.map((tile) => tiles.readStoredTile(tile)));
  return [...stored, ...tiles.inMemory()].flatMap((tile) => tile?.assets ?? []);
}

/** The asset picker's list, nearest first. */
export function assetLookup(session: Session, { q, near }: AssetSearch): Lookup<FoundAssets> {
  const records = assetRecords(session);
  const query = { q: q || undefined, ...near, limit: MAX_ASSETS };
  return {
    fromServer: async () => ({
      items: (await records.fetchFirstPage(query)).sort(records.rulesOf(query).compare),
      isPartial: false,
    }),
    fromPhone: async () => ({
      items: records.select(query, [], await assetsInTiles(session, near)).slice(0, MAX_ASSETS),
      isPartial: true,
    }),
  };
}
