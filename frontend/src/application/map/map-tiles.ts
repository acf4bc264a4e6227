import {
  asMapFilter,
  boundsOf,
  matchesDefectFilter,
  pinOf,
  TILE_ZOOMS,
  tileAt,
  tilesCovering,
  type Asset,
  type AssetTile,
  type Camera,
  type Defect,
  type DefectFilter,
  type DefectPin,
  type DefectTile,
  type RoadTile,
  type ViewSize,
  MAX_VIEW_SIDE,
} from '@road-inspect/domain';
import { newerOf } from '../live/newer';
import { TileCache, type TilePatch } from './tile-cache';
import { assetTiles, defectTiles, roadTiles, type TileApi } from './tile-sets';
import type { TileStore } from './tile-store';

const MOST_FILTERS_IN_MEMORY = 3;

function pinPatch(pin: DefectPin, isShown: boolean): TilePatch<DefectTile> {
  return (content) => {
    // A cell does not say which defects it counts, so it cannot be corrected here.
    if (content.cells.length > 0) return null;
    const index = content.pins.findIndex(({ id }) => id === pin.id);
    const held = content.pins[index];
    if (held ? held.version >= pin.version : !isShown) return content;
    const pins = content.pins.slice();
    pins.splice(held ? index : pins.length, 1, ...(isShown ? [pin] : []));
    return { pins, cells: [] };
  };
}

/** All of a session's tiles, shared by every map on screen and kept current by live events. */
export class MapTiles {
  readonly roads: TileCache<RoadTile>;
  readonly condition: TileCache<RoadTile>;
  readonly assets: TileCache<AssetTile>;
  private readonly byFilter = new Map<
    string,
    { filter: DefectFilter; cache: TileCache<DefectTile> }
  >();
  private changesHeard = 0;
  private isStopped = false;

  constructor(
    private readonly api: TileApi,
    private readonly store: TileStore,
    private readonly now: () => number,
  ) {
    this.roads = new TileCache(roadTiles(api), store, now);
    this.condition = new TileCache(roadTiles(api, true), store, now);
    this.assets = new TileCache(assetTiles(api), store, now);
  }

  defects(filter: DefectFilter): TileCache<DefectTile> {
    const set = defectTiles(this.api, filter);
    const held = this.byFilter.get(set.name) ?? {
      filter: asMapFilter(filter),
      cache: new TileCache(set, this.store, this.now),
    };
    this.byFilter.delete(set.name);
    this.byFilter.set(set.name, held);
    for (const [name, { cache }] of [...this.byFilter].slice(0, -MOST_FILTERS_IN_MEMORY)) {
      cache.stop();
      this.byFilter.delete(name);
    }
    return held.cache;
  }

  /** The camera that fits the network, or null when there is none. Its defects come in the same reply. */
  async fitNetwork(size: ViewSize, filter: DefectFilter): Promise<Camera | null> {
    const side = (points: number): number =>
      Math.min(MAX_VIEW_SIDE, Math.max(1, Math.ceil(points)));
    const heardBefore = this.changesHeard;
    const { camera, tiles } = await this.api.getMapStart({
      width: side(size.width),
      height: side(size.height),
      ...asMapFilter(filter),
    });
    if (this.isStopped) return camera;
    const cache = this.defects(filter);
    for (const { z, x, y, ...content } of tiles) cache.seed({ z, x, y }, content);
    if (this.changesHeard === heardBefore) cache.announce();
    else cache.markAllStale();
    return camera;
  }

  defectsChanged(defects: readonly Defect[]): void {
    this.changesHeard += 1;
    for (const { filter, cache } of this.byFilter.values()) {
      for (const defect of defects)
        cache.patch(
          [tileAt(defect, TILE_ZOOMS.defects.max)],
          pinPatch(pinOf(defect), matchesDefectFilter(defect, filter)),
        );
      cache.announce();
    }
    this.condition.patch(
      defects.map((defect) => tileAt(defect, TILE_ZOOMS.roads.max)),
      () => null,
    );
    this.condition.announce();
  }

  assetsChanged(assets: readonly Asset[]): void {
    for (const asset of assets) {
      this.assets.patch(
        tilesCovering(boundsOf(asset.geometry), TILE_ZOOMS.assets.max),
        (content) => ({
          assets: content.assets.map((held) =>
            held.id === asset.id ? newerOf(held, asset) : held,
          ),
        }),
      );
    }
    this.assets.announce();
  }

  /** Events may have been missed. What is on screen stays until its replacement arrives. */
  markAllStale(): void {
    this.changesHeard += 1;
    for (const cache of this.caches()) cache.markAllStale();
  }

  stop(): void {
    this.isStopped = true;
    for (const cache of this.caches()) cache.stop();
  }

  private caches(): Pick<TileCache<unknown>, 'markAllStale' | 'stop'>[] {
    return [
      ...[...this.byFilter.values()].map(({ cache }) => cache),
      this.roads,
      this.condition,
      this.assets,
    ];
  }
}
