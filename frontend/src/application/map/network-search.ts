import {
  anchorOf,
  decodeTilePath,
  distanceM,
  foldForSearch,
  type Asset,
  type LatLng,
  type Road,
  type RoadTile,
} from '@road-inspect/domain';
import { assetLookup } from '../assets/find-assets';
import type { Lookup } from '../live/server-or-phone';
import type { Session } from '../session/session';
import { mapTilesOf } from './session-tiles';

const MAX_RESULTS = 8;

/** The id is null for a road that was found in an overview tile. */
export type FoundRoad = Pick<Road, 'name' | 'roadClass' | 'geometry'> & { id: string | null };

export interface NetworkMatches {
  roads: FoundRoad[];
  assets: Asset[];
  /** Answered from the tiles on the phone, which may not hold them all. */
  isPartial: boolean;
}

/** The nearest stretch of each street whose name holds every word. */
function roadsInTiles(tiles: RoadTile[], q: string, near: LatLng | null): FoundRoad[] {
  const words = foldForSearch(q).split(' ');
  const nearest = new Map<string, { road: FoundRoad; awayM: number }>();
  for (const { roads, scale } of tiles) {
    for (const { id, name, roadClass, path } of roads) {
      const text = foldForSearch(name);
      if (!name || !words.every((word) => text.includes(word))) continue;
      const geometry = {
        type: 'MultiLineString' as const,
        coordinates: decodeTilePath(path, scale),
      };
      const awayM = near ? distanceM(near, anchorOf(geometry)) : 0;
      if (awayM < (nearest.get(text)?.awayM ?? Infinity))
        nearest.set(text, { road: { id, name, roadClass, geometry }, awayM });
    }
  }
  return [...nearest.values()].sort((a, b) => a.awayM - b.awayM).map(({ road }) => road);
}

/** Our own roads and assets by name, nearest first. With no text, the nearest named roads. */
export function networkLookup(
  session: Session,
  q: string,
  near: LatLng | null,
): Lookup<NetworkMatches> {
  const { roads, condition } = mapTilesOf(session);
  const assets = assetLookup(session, { q, near });
  const firstOf = <Item>(items: Item[] = []): Item[] => items.slice(0, MAX_RESULTS);
  return {
    async fromServer() {
      const [foundRoads, foundAssets] = await Promise.all([
        session.api.listRoads({ q, ...near, onePerName: true, limit: MAX_RESULTS + 1 }),
        q ? assets.fromServer() : null,
      ]);
      return {
        roads: firstOf(foundRoads.items.filter(({ name }) => name !== '')),
        assets: firstOf(foundAssets?.items),
        isPartial: false,
      };
    },
    fromPhone: async () => ({
      roads: firstOf(roadsInTiles([...roads.inMemory(), ...condition.inMemory()], q, near)),
      assets: q ? firstOf((await assets.fromPhone()).items) : [],
      isPartial: true,
    }),
  };
}
