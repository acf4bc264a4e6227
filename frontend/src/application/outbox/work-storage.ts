import pLimit from 'p-limit';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { logError, logged } from '../log';
import { recordIdOfPhoto } from '../photos/photo-names';
import type { PhotoFiles } from '../photos/photo-ports';
import {
  parseStoredWork,
  serializeWork,
  type StoredWork,
  type UnreadableWork,
} from './stored-work';

const KEY_PREFIX = 'work/';

export interface StoredContents {
  work: StoredWork[];
  unreadable: UnreadableWork[];
}

function idOfKey(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

/**
 * One user's unsent work, one key a record. A draft and the queued item that it becomes share a key,
 * so saving is a single write: no kill can leave both, or neither.
 */
export class WorkStorage {
  private readonly prefix: string;
  /** Writes land in order, so a slow draft never overwrites its queued item. */
  private readonly inOrder = pLimit(1);

  constructor(
    private readonly storage: KeyValueStore,
    private readonly photos: PhotoFiles,
    owner: string,
  ) {
    this.prefix = `${KEY_PREFIX}${encodeURIComponent(owner)}/`;
  }

  async readAll(): Promise<StoredContents> {
    const contents: StoredContents = { work: [], unreadable: [] };
    for (const key of await this.storage.keys()) {
      if (!key.startsWith(this.prefix)) continue;
      let text: string | null = '';
      try {
        text = await this.storage.get(key);
        if (text !== null) contents.work.push(parseStoredWork(text));
      } catch (error) {
        logError('read unsent work', (error as Error).name);
        const id = idOfKey(key);
        const names = await this.photos.names().catch(logged('list photos', []));
        const localPhotoPaths = names.filter((name) => recordIdOfPhoto(name) === id);
        contents.unreadable.push({ id, text: text ?? '', localPhotoPaths });
      }
    }
    return contents;
  }

  async holds(id: string): Promise<boolean> {
    return (await this.storage.get(this.prefix + id)) !== null;
  }

  write(work: StoredWork): Promise<void> {
    return this.inOrder(() => this.storage.set(this.prefix + work.id, serializeWork(work)));
  }

  /** The entry goes first: a kill in between leaves stray files, never a record without its photos. */
  async remove({ id, localPhotoPaths }: Pick<StoredWork, 'id' | 'localPhotoPaths'>): Promise<void> {
    await this.inOrder(() => this.storage.remove(this.prefix + id));
    await this.removePhotos(localPhotoPaths);
  }

  /** A file that will not go is left for `sweepPhotos`. */
  async removePhotos(names: readonly string[]): Promise<void> {
    await Promise.allSettled(names.map((name) => this.photos.remove(name)));
  }

  /** Deletes the files of records that are gone for every user of this phone. */
  async sweepPhotos(): Promise<void> {
    const names = await this.photos.names();
    const keys = await this.storage.keys();
    const keptIds = new Set(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(idOfKey));
    await this.removePhotos(names.filter((name) => !keptIds.has(recordIdOfPhoto(name))));
  }
}
