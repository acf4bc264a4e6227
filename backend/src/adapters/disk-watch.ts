import { statfs } from 'node:fs/promises';
import { SECOND_MS } from '@road-inspect/domain';

/** Room for the largest photo. */
const LEAST_FREE_BYTES = 16 * 1024 * 1024;
const FAILURE_REMEMBERED_MS = 30 * SECOND_MS;
/** Those of the file system, of SQLite and of PostgreSQL. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

export function isDiskFullError({ code = '' }: { code?: string }): boolean {
  return DISK_FULL_CODES.includes(code);
}

/** A quota, or the disk of a database server, shows only in a failed write, so those count too. */
export class DiskWatch {
  private failedAt = -Infinity;

  constructor(
    private readonly folders: string[],
    private readonly now: () => number,
  ) {}

  notice(error: { code?: string }): void {
    if (isDiskFullError(error)) this.failedAt = this.now();
  }

  async isFull(): Promise<boolean> {
    if (this.now() - this.failedAt < FAILURE_REMEMBERED_MS) return true;
    const disks = await Promise.all(this.folders.map((folder) => statfs(folder)));
    // Some network file systems report no size at all.
    return disks.some(
      ({ blocks, bavail, bsize }) => blocks > 0 && bavail * bsize < LEAST_FREE_BYTES,
    );
  }
}
