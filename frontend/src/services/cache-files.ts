import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { logged } from '@/src/application/log';
import { keepOutOfCloudBackup } from './cloud-backup';
import type { CacheFiles, FileFolder } from './file-folder';

const ROOT = 'server-copies';
void keepOutOfCloudBackup(ROOT).catch(logged('keep saved areas out of backups'));

function folderAt(directory: Directory): FileFolder {
  const existing = (name: string): File | null => {
    const file = new File(directory, name);
    return file.exists ? file : null;
  };
  const target = (name: string): File => {
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, name);
  };
  return {
    list: async () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, bytes: file.size, savedAt: file.lastModified ?? 0 })),
    readText: async (name) => existing(name)?.text() ?? null,
    async writeText(name, text) {
      const file = target(name);
      file.write(text);
      return file.size;
    },
    async download(name, url) {
      // Android streams straight into the target, so a broken download would leave half a file there.
      const unfinished = await File.downloadFileAsync(url, target(`${name}.part`), {
        idempotent: true,
      });
      await unfinished.move(target(name), { overwrite: true });
      return target(name).size;
    },
    uriOf: async (name) => existing(name)?.uri ?? null,
    remove: async (name) => existing(name)?.delete(),
  };
}

export const cacheFiles: CacheFiles = {
  folder: (name, keeping) =>
    folderAt(new Directory(keeping === 'durable' ? Paths.document : Paths.cache, ROOT, name)),
  async clear() {
    for (const parent of [Paths.document, Paths.cache]) {
      const root = new Directory(parent, ROOT);
      if (root.exists) root.delete();
    }
    await keepOutOfCloudBackup(ROOT);
    // Full-size photos are kept by the image library.
    await Image.clearDiskCache();
  },
};
