import { randomUUID } from 'node:crypto';
import {
  access,
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { existsSync } from 'node:fs';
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

  /** As `has`, for a file that a record is about to use: its wait for removal starts again. */
  claim(key: string): Promise<boolean> {
    const now = new Date();
    return utimes(this.pathOf(key), now, now).then(
      () => true,
      () => this.has(key),
    );
  }

  /** An organization's keys, with the unfinished files that a crash left. */
  async *keysOf(orgId: string): AsyncGenerator<string> {
    if (!existsSync(this.pathOf(orgId))) return;
    for await (const { name } of await opendir(this.pathOf(orgId), { bufferSize: 1000 }))
      if (/^[0-9a-f]{64}\./.test(name)) yield `${orgId}/${name}`;
  }

  /** When the file was last saved or claimed. Undefined if it is gone. */
  async claimedAt(key: string): Promise<number | undefined> {
    return (await stat(this.pathOf(key)).catch(() => undefined))?.mtimeMs;
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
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
