import { TILE_ZOOMS, type Tile, type TileKind } from '@road-inspect/domain';
import debounce from 'lodash.debounce';
import { LRUCache } from 'lru-cache';
import { Replay } from '../live/replay';
import { PHONE_COPY_AFTER_MS } from '../live/server-or-phone';
import { logError } from '../log';
import { tileName, type StoredTile, type TileStore } from './tile-store';

const MAX_TILES_IN_MEMORY = 120;
const STORE_CHANGES_AFTER_MS = 2000;

/** One kind of tile under one filter. */
export interface TileSet<Content> {
  kind: TileKind;
  /** Part of each tile's file name. */
  name: string;
  /** Gives `held` back if it is still the server's tile. */
  fetch(tile: Tile, held?: Content): Promise<Content>;
  /** Holds all that the tiles inside it would, so that they need not be fetched. */
  isComplete?(content: Content): boolean;
  /** Brings a tile that an earlier release stored up to date. */
  upgrade?(stored: Content): Content;
  /** Applies what the phone has heard since the tile was stored. */
  catchUp?(held: HeldTile<Content>): Content;
  /** With no connection, makes a tile that was never fetched from those of another set. */
  fallback?: { name: string; adapt(content: Content): Content | null };
}

export interface HeldTile<Content> extends StoredTile<Content> {
  tile: Tile;
}

/** Gives the changed content, or null when only the server can work it out. */
export type TilePatch<Content> = (content: Content, tile: Tile) => Content | null;

export type TileState = 'stale' | 'loading' | 'fresh' | 'failed';

interface Entry<Content> {
  tile: Tile;
  held?: HeldTile<Content>;
  state: TileState;
}

/** The key of the tile, or of the one `up` zooms further out. */
function keyOf({ z, x, y }: Tile, up = 0): number {
  const side = 1 << (z - up);
  return (side + (y >> up)) * side + (x >> up);
}

/** The tiles of one set: from memory, then the store, and always from the server when they may be old. */
export class TileCache<Content> {
  private readonly entries = new LRUCache<number, Entry<Content>>({ max: MAX_TILES_IN_MEMORY });
  private readonly replay = new Replay<Entry<Content>, TilePatch<Content>>();
  private readonly listeners = new Set<() => void>();
  private readonly unstored = new Set<Entry<Content>>();
  private readonly storeChangesSoon = debounce(() => this.storeChanges(), STORE_CHANGES_AFTER_MS, {
    maxWait: 5 * STORE_CHANGES_AFTER_MS,
  });

  constructor(
    readonly set: TileSet<Content>,
    private readonly store: TileStore,
    private readonly now: () => number,
  ) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** The tile, or else a larger one that contains it. */
  find(tile: Tile): HeldTile<Content> | undefined {
    const around = this.around(tile);
    return (this.completeAmong(around) ?? around.find(({ held }) => held))?.held;
  }

  /** As `find`, looking in the store too. It asks nothing of the server. */
  async readStoredTile(tile: Tile): Promise<Content | undefined> {
    const entry: Entry<Content> = { tile, held: this.find(tile), state: 'stale' };
    if (!entry.held) await this.restore(entry, this.ancestors(tile));
    return entry.held?.content;
  }

  inMemory(): Content[] {
    return [...this.entries.values()].flatMap(({ held }) => (held ? [held.content] : []));
  }

  stateOf(tile: Tile): TileState {
    return (
      (this.completeAmong(this.around(tile)) ?? this.entries.peek(keyOf(tile)))?.state ?? 'stale'
    );
  }

  /** Fetches the tile unless it is fresh or on its way. */
  want(tile: Tile): void {
    const entry = this.completeAmong(this.around(tile)) ?? this.touch(tile);
    if (entry.state === 'stale' || entry.state === 'failed') void this.load(entry);
  }

  /** Takes a tile that came with another reply. */
  seed(tile: Tile, content: Content): void {
    this.accept(this.touch(tile), content);
  }

  /** Applies each live change to every held tile around its own. */
  patch(changes: [Tile, TilePatch<Content>][]): void {
    let hasChanged = false;
    for (const [tile, patch] of changes) {
      for (const entry of this.around(tile)) {
        const { held, state } = entry;
        this.replay.add([patch], entry);
        this.apply(entry, patch);
        hasChanged ||= entry.held !== held || entry.state !== state;
      }
    }
    if (hasChanged) this.announce();
  }

  /** For when the phone's own records have arrived after some tiles were read from the store. */
  catchUp(): void {
    for (const entry of this.entries.values())
      if (entry.held && entry.state !== 'fresh') entry.held = this.caughtUp(entry.held);
    this.announce();
  }

  markAllStale(): void {
    for (const entry of this.entries.values()) {
      if (entry.state === 'loading') this.replay.add([() => null], entry);
      else entry.state = 'stale';
    }
    this.announce();
  }

  announce(): void {
    for (const listener of this.listeners) listener();
  }

  stop(): void {
    this.storeChangesSoon.cancel();
    this.entries.clear();
  }

  /** The tile and its ancestors, the closest first. */
  private ancestors({ z, x, y }: Tile): Tile[] {
    const tiles: Tile[] = [];
    for (let up = 0; z - up >= TILE_ZOOMS[this.set.kind].min; up++)
      tiles.push({ z: z - up, x: x >> up, y: y >> up });
    return tiles;
  }

  /** The entries of the tile's ancestors. Every event asks many times over, so it builds no tiles. */
  private around(tile: Tile): Entry<Content>[] {
    const found: Entry<Content>[] = [];
    for (let up = 0; up <= tile.z; up++) {
      const entry = this.entries.peek(keyOf(tile, up));
      if (entry) found.push(entry);
    }
    return found;
  }

  private completeAmong(entries: Entry<Content>[]): Entry<Content> | undefined {
    return entries.find(
      ({ state, held }) => state === 'fresh' && held && this.set.isComplete?.(held.content),
    );
  }

  private touch(tile: Tile): Entry<Content> {
    const key = keyOf(tile);
    const entry = this.entries.get(key) ?? { tile, state: 'stale' };
    this.entries.set(key, entry);
    return entry;
  }

  private async load(entry: Entry<Content>): Promise<void> {
    entry.state = 'loading';
    this.replay.begin(entry);
    const restoring = entry.held ? undefined : this.restore(entry, [entry.tile]);
    const patience = setTimeout(
      () => void this.restoreAnything(entry, restoring),
      PHONE_COPY_AFTER_MS,
    );
    try {
      await restoring;
      const content = await this.set.fetch(entry.tile, entry.held?.content);
      if (this.entries.peek(keyOf(entry.tile)) === entry) this.accept(entry, content);
    } catch (error) {
      logError('fetch a tile', error);
      await this.restoreAnything(entry, restoring);
      entry.state = 'failed';
    }
    clearTimeout(patience);
    this.replay.end(entry);
    this.announce();
  }

  private accept(entry: Entry<Content>, content: Content): void {
    entry.held = { tile: entry.tile, content, savedAt: this.now() };
    entry.state = 'fresh';
    for (const patch of this.replay.end(entry)) this.apply(entry, patch);
    this.write(entry);
  }

  private apply(entry: Entry<Content>, patch: TilePatch<Content>): void {
    if (!entry.held) return;
    const content = patch(entry.held.content, entry.held.tile);
    if (content === null) {
      if (entry.state === 'fresh') entry.state = 'stale';
    } else if (content !== entry.held.content) {
      entry.held = { ...entry.held, content };
      if (entry.state !== 'fresh') return;
      this.unstored.add(entry);
      this.storeChangesSoon();
    }
  }

  private async restore(
    entry: Entry<Content>,
    candidates: Tile[],
    from = { name: this.set.name, adapt: (content: Content): Content | null => content },
  ): Promise<void> {
    for (const tile of candidates) {
      const stored = await this.store.read<Content>(tileName(from.name, tile));
      const content = stored && from.adapt(this.upgraded(stored));
      if (entry.held) return;
      if (!stored || content === null) continue;
      entry.held = this.caughtUp({ tile, content, savedAt: stored.savedAt });
      return this.announce();
    }
  }

  /** While the server gives no answer: a larger tile around this one, or one made from another set. */
  private async restoreAnything(entry: Entry<Content>, restoring?: Promise<void>): Promise<void> {
    await restoring;
    const { fallback } = this.set;
    if (!entry.held) await this.restore(entry, this.ancestors(entry.tile).slice(1));
    if (!entry.held && fallback) await this.restore(entry, this.ancestors(entry.tile), fallback);
  }

  /** Tiles with a tag were stored in today's shape. */
  private upgraded({ content, etag }: StoredTile<Content>): Content {
    return etag ? content : (this.set.upgrade?.(content) ?? content);
  }

  private caughtUp(held: HeldTile<Content>): HeldTile<Content> {
    return { ...held, content: this.set.catchUp?.(held) ?? held.content };
  }

  private write({ held }: Entry<Content>): void {
    if (held)
      void this.store.write(tileName(this.set.name, held.tile), {
        savedAt: this.now(),
        content: held.content,
      });
  }

  private storeChanges(): void {
    for (const entry of this.unstored) this.write(entry);
    this.unstored.clear();
  }
}
