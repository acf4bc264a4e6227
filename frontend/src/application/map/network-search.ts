import {
  anchorOf,
  boundsOf,
  decodeTilePath,
  foldForSearch,
  networkSearchRules,
  TILE_ZOOMS,
  tilesCovering,
  type Asset,
  type LatLng,
  type RoadTile,
  type Street,
} from '@road-inspect/domain';
import { assetRecords } from '../assets/asset-records';
import { assetLookup, assetsInTiles } from '../assets/find-assets';
import type { Lookup } from '../live/server-or-phone';
import { savedAreasOf } from '../saved-areas/saved-areas';
import type { Session } from '../session/session';
import { savedStreets } from '../streets/saved-streets';
import { mapTilesOf } from './session-tiles';

const MAX_RESULTS = 8;

/** One that is known only from the map's tiles has no figures, and perhaps no id. */
export type FoundStreet = Pick<Street, 'name' | 'nearName' | 'lat' | 'lng' | 'bounds'> &
  Partial<Pick<Street, 'id' | 'lengthM' | 'openBySeverity' | 'condition'>>;

export interface NetworkMatches {
  streets: FoundStreet[];
  assets: Asset[];
  /** Answered from the phone, which may not hold them all. */
  isPartial: boolean;
}

function streetsInTiles(tiles: RoadTile[], isWanted: (name: string) => boolean): FoundStreet[] {
  return tiles.flatMap(({ roads, scale }) =>
    roads
      .filter(({ name }) => name !== '' && isWanted(name))
      .map(({ streetId, name, path }) => {
        const geometry = {
          type: 'MultiLineString' as const,
          coordinates: decodeTilePath(path, scale),
        };
        return {
          id: streetId,
          name,
          nearName: null,
          ...anchorOf(geometry),
          bounds: boundsOf(geometry),
        };
      }),
  );
}

/** Those of the saved areas, wherever the map is, and one line of any other name that the map has drawn. */
async function streetsOnPhone(
  session: Session,
  q: string,
  near: LatLng | null,
): Promise<FoundStreet[]> {
  const { roads, condition, coverage } = mapTilesOf(session);
  const { matches, compare } = networkSearchRules({ q, ...near });
  const saved = (await savedStreets(session)).filter(
    (street) => street.name !== '' && matches(street),
  );
  const names = new Set(saved.map(({ name }) => foldForSearch(name)));
  const drawn = streetsInTiles(
    [roads, condition, coverage].flatMap((tiles) => [...tiles.inMemory()]),
    (name) => matches({ name, lat: 0, lng: 0 }),
  )
    .sort(compare)
    .filter(({ name }) => !names.has(foldForSearch(name)) && names.add(foldForSearch(name)));
  return [...saved, ...drawn].sort(compare);
}

async function assetsOnPhone(session: Session, q: string, near: LatLng | null): Promise<Asset[]> {
  const areas = await savedAreasOf(session).list();
  const tiles = areas.flatMap(({ bounds }) => tilesCovering(bounds, TILE_ZOOMS.assets.max));
  const saved = await Promise.all(
    tiles.map((tile) => mapTilesOf(session).assets.readStoredTile(tile)),
  );
  const held = [
    ...saved.flatMap((tile) => tile?.assets ?? []),
    ...(await assetsInTiles(session, near)),
  ];
  return assetRecords(session).select({ q, ...near }, [], held);
}

/** Our own streets and assets by name, nearest first. With no text, the nearest named streets. */
export function networkLookup(
  session: Session,
  q: string,
  near: LatLng | null,
): Lookup<NetworkMatches> {
  const firstOf = <Item>(items: Item[] = []): Item[] => items.slice(0, MAX_RESULTS);
  return {
    async fromServer() {
      const [streets, assets] = await Promise.all([
        session.api.listStreets({ q, ...near, limit: q ? MAX_RESULTS : 4 * MAX_RESULTS }),
        q ? assetLookup(session, { q, near }).fromServer() : null,
      ]);
      return {
        streets: firstOf(streets.items.filter(({ name }) => name !== '')),
        assets: firstOf(assets?.items),
        isPartial: false,
      };
    },
    fromPhone: async () => ({
      streets: firstOf(await streetsOnPhone(session, q, near)),
      assets: q ? firstOf(await assetsOnPhone(session, q, near)) : [],
      isPartial: true,
    }),
  };
}
