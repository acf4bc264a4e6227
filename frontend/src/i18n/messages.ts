import type { Language } from '@road-inspect/domain';
import { el } from './locales/el';
import { en } from './locales/en';
import { es } from './locales/es';
import { it } from './locales/it';
import { uk } from './locales/uk';

export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = { en, es, it, uk, el };
