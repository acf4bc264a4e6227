import { clear, createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { CacheFiles, FileFolder, StoredFile } from './file-folder';

interface Entry extends StoredFile {
  /** Text is kept as it is, since making a Blob holds up the page. */
  content: Blob | string;
}

const store = createStore('server-copies', 'files');
const objectUrls = new Map<string, string>();

function forgetUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

function folderAt(folder: string): FileFolder {
  const pathOf = (name: string): string => `${folder}/${name}`;
  const read = (name: string): Promise<Entry | undefined> => get<Entry>(pathOf(name), store);
  async function write(name: string, content: Entry['content']): Promise<number> {
    const bytes = typeof content === 'string' ? content.length : content.size;
    await set(pathOf(name), { name, content, bytes, savedAt: Date.now() } satisfies Entry, store);
    return bytes;
  }
  return {
    list: () =>
      store('readonly', (files) =>
        promisifyRequest<Entry[]>(files.getAll(IDBKeyRange.bound(pathOf(''), pathOf('\uffff')))),
      ),
    async readText(name) {
      const content = (await read(name))?.content ?? null;
      return content instanceof Blob ? content.text() : content;
    },
    writeText: write,
    async download(name, url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      return write(name, await response.blob());
    },
    async uriOf(name) {
      const entry = objectUrls.has(pathOf(name)) ? undefined : await read(name);
      if (entry?.content instanceof Blob && !objectUrls.has(pathOf(name)))
        objectUrls.set(pathOf(name), URL.createObjectURL(entry.content));
      return objectUrls.get(pathOf(name)) ?? null;
    },
    remove(name) {
      forgetUrl(pathOf(name));
      return del(pathOf(name), store);
    },
  };
}

export const cacheFiles: CacheFiles = {
  folder: folderAt,
  clear() {
    [...objectUrls.keys()].forEach(forgetUrl);
    return clear(store);
  },
};
