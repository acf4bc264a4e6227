import {
  centreOf,
  LIMITS,
  OPEN_DEFECT_STATUSES,
  problem,
  TILE_ZOOMS,
  tilesCovering,
  type Bounds,
  type Defect,
  type DefectQuery,
  type StreetDetail,
  type Tile,
} from '@road-inspect/domain';
import type { Api } from '@/src/api/api';
import type { FileFolder } from '@/src/services/file-folder';
import { thumbnailFileName } from '../cache/thumbnails';
import type { TileSet } from '../map/tile-cache';
import { assetTiles, defectTiles, roadTiles } from '../map/tile-sets';
import { tileName, type StoredTile } from '../map/tile-store';
import { Unreachable } from '../unreachable';
import { MAX_AREA_FINDINGS } from './area-extent';

/** Further out than this, the area is too small to see. */
const WIDEST_ZOOM = 8;
const DOWNLOADS_AT_ONCE = 6;

export interface AreaContents {
  /** The road nearest to its centre. Empty when that has no name. */
  name: string;
  defects: Defect[];
  assetCount: number;
  tiles: string[];
  thumbnails: string[];
  bytes: number;
}

export interface DownloadPorts {
  api: Api;
  tiles: FileFolder;
  thumbnails: FileFolder;
  now(): number;
  isOnline(): Promise<boolean>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function openFindingsIn(bounds: Bounds): DefectQuery {
  // By distance, since a new sighting would move a finding between the pages of any other order.
  return { bounds, status: [...OPEN_DEFECT_STATUSES], sort: 'distance', ...centreOf(bounds) };
}

export function streetsFileName(bounds: Bounds): string {
  return `streets_${bounds.map((edge) => edge.toFixed(4)).join('_')}`;
}

/** Fetches an area's open findings, and stores its tiles and thumbnails. */
export class AreaDownload {
  private readonly contents: AreaContents = {
    name: '',
    defects: [],
    assetCount: 0,
    tiles: [],
    thumbnails: [],
    bytes: 0,
  };

  constructor(
    private readonly bounds: Bounds,
    private readonly ports: DownloadPorts,
  ) {}

  async run(): Promise<AreaContents> {
    const { api } = this.ports;
    const { items: roads } = await api.listRoads({ ...centreOf(this.bounds), limit: 10 });
    this.contents.name = roads.find(({ name }) => name !== '')?.name ?? '';
    await this.fetchFindings([0, 0.1]);
    await this.saveTiles(roadTiles(api), [0.1, 0.125]);
    await this.saveTiles(roadTiles(api, 'condition'), [0.125, 0.15]);
    await this.saveTiles(defectTiles(api), [0.15, 0.2]);
    const assets = (await this.saveTiles(assetTiles(api), [0.2, 0.3])).flatMap(
      (tile) => tile.assets,
    );
    this.contents.assetCount = new Set(assets.map(({ id }) => id)).size;
    await this.saveStreets(0.3);
    await this.saveThumbnails([0.3, 1]);
    return this.contents;
  }

  /** Also the point at which a cancelled download stops. */
  private report([from, to]: [number, number], done: number, total: number): void {
    if (this.ports.signal.aborted) throw new Error('Cancelled');
    this.ports.onProgress(from + ((to - from) * done) / Math.max(1, done, total));
  }

  /** Waits for a whole batch even when one fails, so that nothing is written after the clean-up. */
  private async inBatches<Item>(
    items: Item[],
    work: (item: Item) => Promise<void>,
    onBatch: (done: number) => void,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += DOWNLOADS_AT_ONCE) {
      onBatch(start);
      const results = await Promise.allSettled(
        items.slice(start, start + DOWNLOADS_AT_ONCE).map(work),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    }
  }

  private async fetchFindings(span: [number, number]): Promise<void> {
    let cursor: string | undefined;
    do {
      const page = await this.ports.api.listDefects({
        ...openFindingsIn(this.bounds),
        cursor,
        limit: LIMITS.pageRows,
      });
      this.contents.defects.push(...page.items);
      if (this.contents.defects.length > MAX_AREA_FINDINGS) throw problem('too_large');
      this.report(span, this.contents.defects.length, page.total);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }

  private async saveStreets(progress: number): Promise<void> {
    const { api, tiles } = this.ports;
    const streets: StreetDetail[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.listStreetDetails({ bounds: this.bounds, cursor });
      streets.push(...page.items);
      this.report([progress, progress], 1, 1);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    const name = streetsFileName(this.bounds);
    this.contents.bytes += await tiles.writeText(name, JSON.stringify(streets));
    this.contents.tiles.push(name);
  }

  /** Goes in zoom by zoom, skipping the tiles inside one that holds all its defects already. */
  private async saveTiles<Content>(
    set: TileSet<Content>,
    span: [number, number],
  ): Promise<Content[]> {
    const { min, max } = TILE_ZOOMS[set.kind];
    const first = Math.max(min, WIDEST_ZOOM);
    const saved: Content[] = [];
    let wanted = tilesCovering(this.bounds, first);
    for (let zoom = first; wanted.length > 0; zoom++) {
      const unfinished = new Set<string>();
      const save = async (tile: Tile): Promise<void> => {
        const content = await set.fetch(tile);
        const name = tileName(set.name, tile);
        const bytes = await this.ports.tiles.writeText(
          name,
          JSON.stringify({ savedAt: this.ports.now(), content } satisfies StoredTile<Content>),
        );
        this.contents.bytes += bytes;
        this.contents.tiles.push(name);
        saved.push(content);
        if (zoom < max && !set.isComplete?.(content)) unfinished.add(`${tile.x}/${tile.y}`);
      };
      await this.inBatches(wanted, save, (done) =>
        this.report(span, zoom - first + done / wanted.length, max - first + 1),
      );
      wanted =
        unfinished.size === 0
          ? []
          : tilesCovering(this.bounds, zoom + 1).filter(({ x, y }) =>
              unfinished.has(`${x >> 1}/${y >> 1}`),
            );
    }
    return saved;
  }

  private async saveThumbnails(span: [number, number]): Promise<void> {
    const { api, thumbnails, isOnline } = this.ports;
    const held = new Map((await thumbnails.list()).map(({ name, bytes }) => [name, bytes]));
    const urls = new Map(
      this.contents.defects.flatMap(({ photos: [first] }) =>
        first ? [[thumbnailFileName(first.key), first.thumbnailUrl] as const] : [],
      ),
    );
    const save = async ([name, url]: [string, string]): Promise<void> => {
      const bytes =
        held.get(name) ??
        (await thumbnails.download(name, api.mediaUrl(url)).catch(async (error: unknown) => {
          throw (await isOnline()) ? error : new Unreachable();
        }));
      this.contents.bytes += bytes;
      this.contents.thumbnails.push(name);
    };
    await this.inBatches([...urls], save, (done) => this.report(span, done, urls.size));
  }
}
