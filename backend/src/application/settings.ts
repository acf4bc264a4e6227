import type { Database } from '../adapters/database/database';

/** A setting's stored value. The first process to ask stores `initial`. */
export function settingOrInitial(
  database: Database,
  name: string,
  initial: string,
): Promise<string> {
  return database.write(async ({ db }) => {
    await db
      .insertInto('settings')
      .values({ name, value: initial })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { value } = await db
      .selectFrom('settings')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    return value;
  });
}
