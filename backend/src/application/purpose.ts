import { problem } from '@road-inspect/domain';
import type { Database } from '../adapters/database/database';
import { readSetting, settingOrInitial } from './settings';

export type Purpose = 'demo' | 'real';

const REFUSALS: Record<Purpose, string> = {
  demo: 'This data folder or database holds real data, so the demo will not touch it. Give the demo its own --data folder, and unset DATABASE_URL.',
  real: 'This data folder or database belongs to the demo, whose passwords are public. Give another --data folder or DATABASE_URL.',
};

/** Marks a new database for good, and gives the mark that it has. */
export function markDatabase(database: Database, purpose: Purpose): Promise<string> {
  return settingOrInitial(database, 'purpose', purpose);
}

/** False for another program's database, in which the setting cannot even be read. */
export async function isMarked(database: Database): Promise<boolean> {
  const purpose = await readSetting(database, 'purpose').catch(() => undefined);
  return purpose !== undefined && purpose in REFUSALS;
}

/** Refuses a database that is marked for the other purpose. */
export async function claimDatabase(database: Database, purpose: Purpose): Promise<void> {
  const marked = await markDatabase(database, purpose);
  if (marked !== purpose) throw problem('not_allowed_now', REFUSALS[purpose]);
}
