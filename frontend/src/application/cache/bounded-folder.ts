import { LRUCache } from 'lru-cache';
import type { FileFolder } from '@/src/services/file-folder';
import { logged } from '../log';

/** A folder that drops its oldest files to stay within a size. */
export function boundedFolder(folder: FileFolder, maxSize: number): FileFolder {
  const names = new LRUCache<string, true>({
    maxSize,
    dispose: (_value, name, reason) =>
      reason === 'evict' && folder.remove(name).catch(logged('remove a cached file')),
  });
  const add = (name: string, bytes: number): unknown => names.set(name, true, { size: bytes || 1 });
  let listing: Promise<void> | undefined;

  async function track(name: string, writing: Promise<number>): Promise<number> {
    listing ??= folder
      .list()
      .then((files) =>
        files.sort((a, b) => a.savedAt - b.savedAt).forEach((file) => add(file.name, file.bytes)),
      );
    const [bytes] = await Promise.all([writing, listing]);
    names.delete(name);
    add(name, bytes);
    return bytes;
  }

  return {
    ...folder,
    writeText: (name, text) => track(name, folder.writeText(name, text)),
    download: (name, url) => track(name, folder.download(name, url)),
  };
}
