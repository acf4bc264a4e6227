import type { FileFolder } from '@/src/services/file-folder';

/** A folder that drops its oldest files to stay within a size. */
export function boundedFolder(folder: FileFolder, mostBytes: number): FileFolder {
  let loading: Promise<Map<string, number>> | undefined;
  let totalBytes = 0;

  /** Each file's size, oldest first. */
  function sizes(): Promise<Map<string, number>> {
    loading ??= folder.list().then((files) => {
      totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);
      return new Map(
        files.sort((a, b) => a.savedAt - b.savedAt).map(({ name, bytes }) => [name, bytes]),
      );
    });
    return loading;
  }

  function forget(known: Map<string, number>, name: string): void {
    totalBytes -= known.get(name) ?? 0;
    known.delete(name);
  }

  async function admit(name: string, writing: Promise<number>): Promise<number> {
    const [bytes, known] = await Promise.all([writing, sizes()]);
    forget(known, name);
    known.set(name, bytes);
    totalBytes += bytes;
    for (const oldest of known.keys()) {
      if (totalBytes <= mostBytes) break;
      forget(known, oldest);
      await folder.remove(oldest);
    }
    return bytes;
  }

  return {
    ...folder,
    writeText: (name, text) => admit(name, folder.writeText(name, text)),
    download: (name, url) => admit(name, folder.download(name, url)),
    async remove(name) {
      forget(await sizes(), name);
      await folder.remove(name);
    },
  };
}
