import { tilesInView, type Tile } from '@road-inspect/domain';
import type { Feature, FeatureCollection } from 'geojson';
import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { PHONE_COPY_AFTER_MS } from '../live/server-or-phone';
import { collectionOf, NO_FEATURES, type MapView } from './map-source';
import type { HeldTile, TileCache, TileState } from './tile-cache';

/** Tiles that arrive this close together are drawn in one go. */
const GATHER_MS = 120;

/** Long enough for the stored tiles to have been read, when the server does not answer. */
const OLD_ZOOM_MS = PHONE_COPY_AFTER_MS + 200;

/** A tile in view and what is held for it, which may be a larger tile around it. */
export interface ShownTile<Content> {
  tile: Tile;
  held: HeldTile<Content>;
}

export interface Drawing<Content> {
  /** Stale tiles in view are fetched again at most this often, however many events come. */
  refetchEveryMs: number;
  /** What was last drawn stays until something has come to replace it. */
  isBackdrop?: boolean;
  /** The zoom, rounded to the steps at which the features change. Null where nothing is drawn. */
  levelAt(zoom: number): number | null;
  draw(tiles: ShownTile<Content>[], level: number): Feature[];
}

export interface FeedStatus {
  isLoading: boolean;
  hasFailed: boolean;
  /** When the oldest tile in view was fetched, while newer ones cannot be had. */
  savedAt: number | null;
}

/** Keeps one map's features for one kind of tile in step with its view and with the cache. */
export class TileFeed<Content> {
  readonly features: StoreApi<FeatureCollection> = createStore(() => NO_FEATURES);
  readonly status: StoreApi<FeedStatus> = createStore<FeedStatus>(() => ({
    isLoading: false,
    hasFailed: false,
    savedAt: null,
  }));
  private cache: TileCache<Content> | null = null;
  private stopListening: (() => void) | undefined;
  private view: MapView | null = null;
  private tiles: Tile[] = [];
  private level: number | null = null;
  private drawn: { level: number | null; shown: ShownTile<Content>[] } = { level: null, shown: [] };
  private readonly drawSoon = debounce(() => this.draw(), GATHER_MS, { maxWait: GATHER_MS });
  private readonly drawAnyway = debounce(() => this.draw(), OLD_ZOOM_MS, { maxWait: OLD_ZOOM_MS });
  private readonly refetchStale: ReturnType<typeof debounce<() => void>>;

  constructor(private readonly drawing: Drawing<Content>) {
    const interval = drawing.refetchEveryMs;
    this.refetchStale = debounce(() => this.load('stale'), interval, {
      leading: true,
      maxWait: interval,
    });
  }

  /** Null empties the feed and stops it. */
  show(cache: TileCache<Content> | null): void {
    this.pause();
    this.cache = cache;
    this.tiles = [];
    this.stopListening = cache?.subscribe(() => this.update());
    if (this.view) this.setView(this.view);
  }

  /** Keeps what is drawn, and does no work until the next `show`. */
  pause(): void {
    this.stopListening?.();
    this.drawSoon.cancel();
    this.drawAnyway.cancel();
    this.refetchStale.cancel();
  }

  setView(view: MapView): void {
    const known = new Set(this.tiles.map(placeOf));
    this.view = view;
    this.level = this.drawing.levelAt(view.camera.zoom);
    this.tiles =
      this.cache && this.level !== null
        ? tilesInView(this.cache.set.kind, view.camera, view.size)
        : [];
    for (const tile of this.tiles) if (!known.has(placeOf(tile))) this.cache?.want(tile);
    this.update();
  }

  retry(): void {
    this.load('failed');
  }

  private tilesByState(): Record<TileState, Tile[]> {
    const groups: Record<TileState, Tile[]> = { stale: [], loading: [], fresh: [], failed: [] };
    for (const tile of this.tiles) groups[this.cache?.stateOf(tile) ?? 'stale'].push(tile);
    return groups;
  }

  private load(state: 'stale' | 'failed'): void {
    for (const tile of this.tilesByState()[state]) this.cache?.want(tile);
    this.report(this.tilesByState());
  }

  private update(): void {
    let groups = this.tilesByState();
    if (groups.stale.length > 0) {
      this.refetchStale();
      groups = this.tilesByState();
    }
    if (!this.report(groups).isLoading) return this.draw();
    if (this.drawing.isBackdrop && !this.tiles.some((tile) => this.cache?.find(tile))) return;
    // On a change of zoom, the old picture serves better than half of the new one, for a while.
    const drawnZoom = this.drawn.shown[0]?.tile.z;
    if (drawnZoom === undefined || drawnZoom === this.tiles[0]?.z) this.drawSoon();
    else this.drawAnyway();
  }

  private report({ loading, failed }: Record<TileState, Tile[]>): FeedStatus {
    const ages = failed.flatMap((tile) => this.cache?.find(tile)?.savedAt ?? []);
    const status = {
      // Only those with nothing of their own to show meanwhile.
      isLoading: loading.some((tile) => this.cache?.find(tile)?.tile.z !== tile.z),
      hasFailed: failed.length > 0,
      savedAt: ages.length > 0 ? Math.min(...ages) : null,
    };
    if (!shallow(status, this.status.getState())) this.status.setState(status);
    return status;
  }

  private draw(): void {
    this.drawSoon.cancel();
    this.drawAnyway.cancel();
    const { level, drawn } = this;
    const shown = this.tiles.flatMap((tile) => {
      const held = this.cache?.find(tile);
      return held ? [{ tile, held }] : [];
    });
    const isSame = ({ tile, held }: ShownTile<Content>, index: number): boolean => {
      const before = drawn.shown[index];
      return before?.held.content === held.content && placeOf(before.tile) === placeOf(tile);
    };
    if (level === drawn.level && shown.length === drawn.shown.length && shown.every(isSame)) return;
    this.drawn = { level, shown };
    this.features.setState(
      level === null || shown.length === 0
        ? NO_FEATURES
        : collectionOf(this.drawing.draw(shown, level)),
      true,
    );
  }
}

function placeOf({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}
