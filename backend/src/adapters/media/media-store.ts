import { randomUUID } from 'node:crypto';
import { access, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sha256 } from '../hash';

export type MediaExtension = 'jpg' | 'glb' | 'pdf';

export function mediaKeyFor(orgId: string, content: Uint8Array, extension: MediaExtension): string {
  return `${orgId}/${sha256(content)}.${extension}`;
}

export function thumbnailKeyOf(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, '.thumb.jpg');
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder to sync it.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Files named by organization and content. A key's file is whole and on disk once `save` returns. */
export class MediaStore {
  constructor(readonly root: string) {}

  pathOf(key: string): string {
    return join(this.root, key);
  }

  has(key: string): Promise<boolean> {
    return access(this.pathOf(key)).then(
      () => true,
      () => false,
    );
  }

  async save(key: string, content: Uint8Array): Promise<void> {
    const path = this.pathOf(key);
    const createdFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    const unfinished = `${path}.${randomUUID()}.part`;
    try {
      await writeFile(unfinished, content, { flush: true, mode: 0o600 });
      await rename(unfinished, path);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
    await syncFolder(dirname(path));
    if (createdFolder !== undefined) await syncFolder(this.root);
  }
}
