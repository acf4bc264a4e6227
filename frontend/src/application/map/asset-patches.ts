import {
  boundsOf,
  TILE_ZOOMS,
  tilesCovering,
  type Asset,
  type AssetTile,
  type Tile,
} from '@road-inspect/domain';
import type { TilePatch } from './tile-cache';

const tilesOf = ({ geometry }: Asset): Tile[] =>
  tilesCovering(boundsOf(geometry), TILE_ZOOMS.assets.max);

/** Puts a changed asset into the tiles that it reaches, and takes it out of those that it has left, or all once retired. */
export function assetPatches(
  asset: Asset,
  drawn: readonly Asset[],
): [Tile, TilePatch<AssetTile>][] {
  const patch =
    (belongs: boolean): TilePatch<AssetTile> =>
    (content) => {
      const others = content.assets.filter(({ id }) => id !== asset.id);
      if (content.assets.some(({ id, version }) => id === asset.id && version > asset.version))
        return content;
      return { assets: belongs ? [...others, asset] : others };
    };
  const left = drawn.filter(({ id }) => id === asset.id).flatMap(tilesOf);
  return [
    ...left.map((tile): [Tile, TilePatch<AssetTile>] => [tile, patch(false)]),
    ...tilesOf(asset).map((tile): [Tile, TilePatch<AssetTile>] => [tile, patch(!asset.retiredAt)]),
  ];
}
