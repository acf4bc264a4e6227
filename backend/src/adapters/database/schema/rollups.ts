import type { Engine, Queries } from '../database';
import { idType, primary, required } from './columns';

export interface RollupTables {
  /** Defects counted for each square of the map at several levels, kept in step with every write. */
  defectRollups: {
    orgId: string;
    /** The square's level and its Morton code, as `rollupKey` joins them. */
    square: number;
    /** JSON of `Tallies`. */
    tallies: string;
  };
  /** The number of each organization's latest recount. */
  rollupRevisions: { orgId: string; revision: number };
}

export async function createRollupTables({ schema }: Queries, engine: Engine): Promise<void> {
  await schema
    .createTable('defectRollups')
    .addColumn('orgId', idType(engine), required)
    .addColumn('square', 'bigint', required)
    .addColumn('tallies', 'text', required)
    .addPrimaryKeyConstraint('defectRollupsKey', ['orgId', 'square'])
    .execute();
  await schema
    .createTable('rollupRevisions')
    .addColumn('orgId', idType(engine), primary)
    .addColumn('revision', 'bigint', required)
    .execute();
}
