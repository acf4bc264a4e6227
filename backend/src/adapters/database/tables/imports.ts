import type { Flag } from '../database';

export type ImportKind = 'roads' | 'assets' | 'defects';

/** An import that is being written. Its row goes when it has finished or has been undone. */
export interface ImportRow {
  id: string;
  orgId: string;
  kind: ImportKind;
  host: string;
  pid: number;
  aliveAt: number;
  abandoned: Flag;
}

export interface ImportTables {
  imports: ImportRow;
  /** What an unfinished import has added. `keys` is JSON of `string[]`. */
  importBatches: { importId: string; number: number; keys: string };
}
