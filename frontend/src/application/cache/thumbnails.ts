import type { Photo } from '@road-inspect/domain';
import type { Api } from '@/src/api/api';
import type { CacheFiles, FileFolder } from '@/src/services/file-folder';
import { logged } from '../log';
import { boundedFolder } from './bounded-folder';

const MAX_RECENT_BYTES = 40 * 1024 * 1024;

export type ThumbnailSource = Pick<Photo, 'key' | 'thumbnailUrl'>;

export function thumbnailFileName(key: string): string {
  return key.replace('/', '_');
}

/** Thumbnails stored by media key, so that they outlive their signed URLs and the signal. */
export class Thumbnails {
  /** Those of saved areas, which stay until their area is removed. */
  readonly saved: FileFolder;
  private readonly recent: FileFolder;
  private readonly loading = new Map<string, Promise<string>>();

  constructor(
    files: CacheFiles,
    private readonly api: Api,
  ) {
    this.saved = files.folder('saved-thumbnails', 'durable');
    this.recent = boundedFolder(files.folder('thumbnails', 'purgeable'), MAX_RECENT_BYTES);
  }

  /** The local copy, fetched first if need be. Where none can be had, the server's URL. */
  uriOf({ key, thumbnailUrl }: ThumbnailSource): Promise<string> {
    if (!thumbnailUrl.startsWith('/')) return Promise.resolve(thumbnailUrl);
    const url = this.api.mediaUrl(thumbnailUrl);
    const uri =
      this.loading.get(key) ??
      this.localCopy(thumbnailFileName(key), url)
        .then((local) => local ?? url, logged('store a thumbnail', url))
        .finally(() => this.loading.delete(key));
    this.loading.set(key, uri);
    return uri;
  }

  private async localCopy(name: string, url: string): Promise<string | null> {
    const held = (await this.recent.uriOf(name)) ?? (await this.saved.uriOf(name));
    if (held) return held;
    await this.recent.download(name, url);
    return this.recent.uriOf(name);
  }
}
