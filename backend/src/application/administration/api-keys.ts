import type { AccountTables } from '../../adapters/database/tables/accounts';
import type { Services } from '../services';

export type ApiKeyListing = Omit<AccountTables['apiKeys'], 'orgId' | 'keyHash'>;

export function listApiKeys({ database }: Services, orgId: string): Promise<ApiKeyListing[]> {
  return database.read
    .selectFrom('apiKeys')
    .select(['id', 'name', 'vehicleId', 'createdAt', 'revokedAt'])
    .where('orgId', '=', orgId)
    .orderBy('createdAt')
    .execute();
}

export async function revokeApiKey({ database, now }: Services, id: string): Promise<void> {
  await database.write(({ db }) =>
    db.updateTable('apiKeys').set({ revokedAt: now() }).where('id', '=', id).execute(),
  );
}
