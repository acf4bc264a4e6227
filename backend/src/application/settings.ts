import type { Database } from '../adapters/database/database';

/** A setting's stored value. The first process to ask stores `initial`. */
export function settingOrInitial(
  database: Database,
  name: string,
  initial: string,
): Promise<string> {
  return database.write(async ({ db }) => {
    const { value } = await db
      .insertInto('settings')
      .values({ name, value: initial })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow();
    return value;
  });
}

export async function readSetting(database: Database, name: string): Promise<string | undefined> {
  const setting = await database.read
    .selectFrom('settings')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return setting?.value;
}

export async function saveSetting(database: Database, name: string, value: string): Promise<void> {
  await database.write(({ db }) =>
    db
      .insertInto('settings')
      .values({ name, value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute(),
  );
}
