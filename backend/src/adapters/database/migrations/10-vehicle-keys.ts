import type { Engine, Queries } from '../database';
import { idType } from './columns';

export async function addVehicleKeys({ schema }: Queries, engine: Engine): Promise<void> {
  await schema
    .alterTable('apiKeys')
    .addColumn('vehicleId', idType(engine), (column) =>
      column.references('vehicles.id').onDelete('cascade'),
    )
    .execute();
}
