import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '@/src/application/photos/photo-ports';
import { toFieldJpeg } from './field-jpeg';

const store = createStore('unsent-photos', 'files');
const objectUrls = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(pickedUri, name) {
    const content = new Uint8Array(await (await fetch(pickedUri)).arrayBuffer());
    const jpegUri = await toFieldJpeg(pickedUri, content);
    if (jpegUri === null) return 'unusable';
    await set(name, await (await fetch(jpegUri)).blob(), store);
    objectUrls.set(name, jpegUri);
    // Asks the browser not to evict this site's data when its disk runs low.
    void navigator.storage?.persist();
    return 'kept';
  },
  copy: async (name, copyName) => set(copyName, await get<Blob>(name, store), store),
  async open(name) {
    const blob = await get<Blob>(name, store);
    if (!blob?.size) return null;
    const uri = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, uri);
    return { uri, sizeBytes: blob.size };
  },
  names: () => keys<string>(store),
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
};
