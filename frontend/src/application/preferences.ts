import { languageSchema } from '@road-inspect/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

export const APPEARANCES = ['dark', 'daylight'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  format: z.literal(1).default(1),
  appearance: z.enum(APPEARANCES).default('dark'),
  language: languageSchema.nullable().default(null),
  /** The language was chosen here and the account has not heard of it yet. */
  isLanguageUnsent: z.boolean().default(false),
  /** By user: choices that had not reached their account at sign-out. */
  unsentLanguages: z.record(z.string(), languageSchema).default({}),
  serverAddress: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceStore = StoreApi<Preferences>;
