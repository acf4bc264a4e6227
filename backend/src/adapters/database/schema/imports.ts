import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required, type Flag } from './columns';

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

export async function createImportTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('imports')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, (column) => belongsTo('organizations')(column).unique())
    .addColumn('kind', 'text', required)
    .addColumn('host', 'text', required)
    .addColumn('pid', 'integer', required)
    .addColumn('aliveAt', 'bigint', required)
    .addColumn('abandoned', 'integer', required)
    .execute();
  await schema
    .createTable('importBatches')
    .addColumn('importId', id, belongsTo('imports'))
    .addColumn('number', 'integer', required)
    .addColumn('keys', 'text', required)
    .addPrimaryKeyConstraint('importBatchesKey', ['importId', 'number'])
    .execute();
}
