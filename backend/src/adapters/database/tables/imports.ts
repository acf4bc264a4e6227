import type { Flag } from '../database';

export type ImportKind = 'roads' | 'assets' | 'defects';

/** An import that is being written or taken back. Its row goes when it has finished or has been undone. */
export interface ImportRow {
  id: string;
  orgId: string;
  kind: ImportKind;
  host: string;
  pid: number;
  aliveAt: number;
  abandoned: Flag;
}

/** One of an organization's last imports, which `import undo` can take back. */
export interface FinishedImportRow extends Pick<ImportRow, 'id' | 'orgId' | 'kind'> {
  fileName: string;
  finishedAt: number;
}

export interface ImportTables {
  imports: ImportRow;
  finishedImports: FinishedImportRow;
  /** The journal of a running or finished import. `keys` is JSON of the ids added, and `former` of `Former[]`. */
  importBatches: { importId: string; number: number; keys: string; former: string; at: number };
}
