import type { Tile } from '@road-inspect/domain';
import type { FileFolder } from '@/src/services/file-folder';
import { etags } from '../cache/etags';
import { logged } from '../log';

export interface StoredTile<Content> {
  savedAt: number;
  content: Content;
  etag?: string | undefined;
}

/** Where tiles outlive the app. Neither call rejects: a tile that is lost can be fetched again. */
export interface TileStore {
  read<Content>(name: string): Promise<StoredTile<Content> | null>;
  write<Content>(name: string, tile: StoredTile<Content>): Promise<void>;
}

/** Raised when a tile's shape changes, which leaves the old files unread. */
const FORMAT = 1;

export function tileName(setName: string, { z, x, y }: Tile): string {
  return `v${FORMAT}-${setName}-${z}-${x}-${y}`;
}

/** Writes to the first folder, and reads the newest copy in any of them. */
export function tileStoreIn(written: FileFolder, ...alsoRead: FileFolder[]): TileStore {
  return {
    async read<Content>(name: string) {
      const copies = await Promise.all(
        [written, ...alsoRead].map((folder) =>
          folder
            .readText(name)
            .then((text) => JSON.parse(text ?? 'null') as StoredTile<Content> | null)
            .catch(logged('read a tile', null)),
        ),
      );
      const found = copies.reduce((newest, copy) =>
        copy && copy.savedAt > (newest?.savedAt ?? 0) ? copy : newest,
      );
      if (found?.etag) etags.set(found.content as object, found.etag);
      return found;
    },
    async write(name, tile) {
      const etag = etags.get(tile.content as object);
      await written
        .writeText(name, JSON.stringify({ ...tile, etag }))
        .catch(logged('store a tile'));
    },
  };
}
