import { clear, createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { CacheFiles, FileFolder, StoredFile } from './file-folder';

interface Entry extends StoredFile {
  content: Blob;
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
  async function write(name: string, content: Blob): Promise<number> {
    await set(
      pathOf(name),
      { name, content, bytes: content.size, savedAt: Date.now() } satisfies Entry,
      store,
    );
    return content.size;
  }
  return {
    list: () =>
      store('readonly', (files) =>
        promisifyRequest<Entry[]>(files.getAll(IDBKeyRange.bound(pathOf(''), pathOf('\uffff')))),
      ),
    readText: async (name) => (await read(name))?.content.text() ?? null,
    writeText: (name, text) => write(name, new Blob([text])),
    async download(name, url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      return write(name, await response.blob());
    },
    async uriOf(name) {
      const entry = objectUrls.has(pathOf(name)) ? undefined : await read(name);
      if (entry && !objectUrls.has(pathOf(name)))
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
