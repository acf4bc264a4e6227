import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from '@/src/application/photos/photo-ports';
import { logged } from '@/src/application/log';
import { toCanvasJpeg } from './canvas-jpeg.web';

const store = createStore('unsent-photos', 'files');
const objectUrls = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(pickedUri, name) {
    // A picked file's address ends with its page.
    const reply = await fetch(pickedUri).catch(logged('read a picked photo', null));
    if (!reply) return 'lost';
    const jpeg = await toCanvasJpeg(await reply.blob());
    if (!jpeg) return 'unusable';
    await set(name, jpeg, store);
    URL.revokeObjectURL(pickedUri);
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
