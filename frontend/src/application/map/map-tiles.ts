import {
  asMapFilter,
  matchesDefectFilter,
  MAX_VIEW_SIDE,
  pinOf,
  TILE_ZOOMS,
  tileAt,
  type Asset,
  type AssetTile,
  type Camera,
  type Defect,
  type DefectFilter,
  type DefectTile,
  type LatLng,
  type Recount,
  type RoadTile,
  type ViewSize,
} from '@road-inspect/domain';
import { LRUCache } from 'lru-cache';
import { assetPatches } from './asset-patches';
import { catchUpPins } from './catch-up-pins';
import { cellPatch, pinPatch, refetchCells } from './defect-patches';
import { TileCache, type TilePatch, type TileSet } from './tile-cache';
import { assetTiles, defectTiles, roadTiles, type TileApi } from './tile-sets';
import type { TileStore } from './tile-store';

const MAX_FILTERS_IN_MEMORY = 3;

/** All of a session's tiles, shared by every map on screen and kept current by live events. */
export class MapTiles {
  readonly roads: TileCache<RoadTile>;
  readonly condition: TileCache<RoadTile>;
  readonly coverage: TileCache<RoadTile>;
  readonly assets: TileCache<AssetTile>;
  private readonly byFilter = new LRUCache<
    string,
    { filter: DefectFilter; cache: TileCache<DefectTile> }
  >({
    max: MAX_FILTERS_IN_MEMORY,
    dispose: ({ cache }) => cache.stop(),
  });
  private changesHeard = 0;
  private isStopped = false;

  constructor(
    private readonly api: TileApi,
    private readonly store: TileStore,
    private readonly now: () => number,
    private readonly knownDefects: () => Iterable<Defect> = () => [],
  ) {
    this.roads = new TileCache(roadTiles(api), store, now);
    this.condition = new TileCache(roadTiles(api, 'condition'), store, now);
    this.coverage = new TileCache(roadTiles(api, 'coverage'), store, now);
    this.assets = new TileCache(assetTiles(api), store, now);
  }

  defects(filter: DefectFilter): TileCache<DefectTile> {
    const set: TileSet<DefectTile> = {
      ...defectTiles(this.api, filter),
      catchUp: (held) => catchUpPins(held, this.knownDefects(), asMapFilter(filter)),
    };
    const held = this.byFilter.get(set.name) ?? {
      filter: asMapFilter(filter),
      cache: new TileCache(set, this.store, this.now),
    };
    this.byFilter.set(set.name, held);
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

  /** `isRecountDue` while the socket is live, since it then brings what the cells need. */
  defectsChanged(defects: readonly Defect[], isRecountDue = true): void {
    this.patchDefects(defects, (defect, filter) =>
      pinPatch(pinOf(defect), matchesDefectFilter(defect, filter)),
    );
    if (!isRecountDue) this.patchDefects(defects, () => refetchCells);
    this.condition.patch(
      defects.map((defect) => [tileAt(defect, TILE_ZOOMS.roads.max), () => null]),
    );
  }

  defectsRecounted(recounts: readonly Recount[]): void {
    this.patchDefects(recounts, cellPatch);
  }

  assetsChanged(assets: readonly Asset[]): void {
    const drawn = this.assets.inMemory().flatMap((tile) => tile.assets);
    this.assets.patch(assets.flatMap((asset) => assetPatches(asset, drawn)));
  }

  catchUp(): void {
    for (const { cache } of this.byFilter.values()) cache.catchUp();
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

  private patchDefects<Change extends LatLng>(
    changes: readonly Change[],
    patchOf: (change: Change, filter: DefectFilter) => TilePatch<DefectTile>,
  ): void {
    this.changesHeard += 1;
    for (const { filter, cache } of this.byFilter.values())
      cache.patch(
        changes.map((change) => [tileAt(change, TILE_ZOOMS.defects.max), patchOf(change, filter)]),
      );
  }

  private caches(): Pick<TileCache<unknown>, 'markAllStale' | 'stop'>[] {
    return [
      ...[...this.byFilter.values()].map(({ cache }) => cache),
      this.roads,
      this.condition,
      this.coverage,
      this.assets,
    ];
  }
}
