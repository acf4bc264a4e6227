import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/src/application/photos/photo-ports';
import { toFieldJpeg } from './field-jpeg';

/** Among the documents, which the system never purges, and looked up afresh on each use. */
function folder(): Directory {
  return new Directory(Paths.document, 'unsent-photos');
}

export const photoFiles: PhotoFiles = {
  async keep(pickedUri, name) {
    const jpegUri = await toFieldJpeg(pickedUri, await new File(pickedUri).bytes());
    if (jpegUri === null) return 'unusable';
    folder().create({ idempotent: true });
    await new File(jpegUri).move(new File(folder(), name));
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
