import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required } from './columns';

export interface NetworkTables {
  roads: { id: string; orgId: string; name: string };
}

export async function createNetworkTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('roads')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .execute();
}
