import { languageSchema } from '@road-inspect/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/src/services/key-value-store';
import { readStored } from './stored-json';

const KEY = 'preferences';

export const APPEARANCES = ['dark', 'daylight'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const preferencesSchema = z.object({
  format: z.literal(1).default(1),
  appearance: z.enum(APPEARANCES).default('dark'),
  language: languageSchema.nullable().default(null),
  /** The language was chosen here and the account has not heard of it yet. */
  isLanguageUnsent: z.boolean().default(false),
  serverAddress: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceStore = StoreApi<Preferences>;

export function createPreferences(): PreferenceStore {
  return createStore(() => preferencesSchema.parse({}));
}

/** Loads the phone's stored choices, and stores each later change. */
export async function keepPreferences(
  preferences: PreferenceStore,
  storage: KeyValueStore,
): Promise<void> {
  preferences.setState((await readStored(storage.get(KEY), preferencesSchema)) ?? {});
  // A choice that cannot be stored still holds until the app closes.
  preferences.subscribe(
    (current) => void storage.set(KEY, JSON.stringify(current)).catch(() => undefined),
  );
}
