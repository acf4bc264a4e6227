import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/src/application/photos/photo-ports';
import { logged } from '@/src/application/log';
import { keepOutOfCloudBackup } from '../cloud-backup';
import { toFieldJpeg } from './field-jpeg';

const FOLDER = 'unsent-photos';
void keepOutOfCloudBackup(FOLDER).catch(logged('keep photos out of backups'));

/** Among the documents, which the system never purges, and looked up afresh on each use. */
function folder(): Directory {
  return new Directory(Paths.document, FOLDER);
}

export const photoFiles: PhotoFiles = {
  async keep(pickedUri, name) {
    const picked = new File(pickedUri);
    if (!picked.exists) return 'lost';
    const jpeg = await toFieldJpeg(picked);
    if (!jpeg) return 'unusable';
    folder().create({ idempotent: true });
    await jpeg.move(new File(folder(), name));
    // The picker leaves a full-size copy behind, and a day's photos would add up to hundreds of megabytes.
    if (picked.uri.startsWith(Paths.cache.uri)) picked.delete();
    return 'kept';
  },
  copy: (name, copyName) => new File(folder(), name).copy(new File(folder(), copyName)),
  async open(name) {
    const file = new File(folder(), name);
    return file.exists && file.size > 0 ? { uri: file.uri, sizeBytes: file.size } : null;
  },
  async names() {
    if (!folder().exists) return [];
    return folder()
      .list()
      .map(({ name }) => name);
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
