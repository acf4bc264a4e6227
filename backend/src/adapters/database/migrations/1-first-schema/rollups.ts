import type { Engine, Queries } from '../../database';
import { idType, primary, required } from '../columns';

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
