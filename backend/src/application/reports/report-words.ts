import type { Language } from '@road-inspect/domain';
import el from './words/el.json';
import en from './words/en.json';
import es from './words/es.json';
import it from './words/it.json';
import uk from './words/uk.json';

export type ReportWords = typeof en;

export const REPORT_WORDS: Record<Language, ReportWords> = { en, es, it, uk, el };

export function fillIn(sentence: string, values: Record<string, string>): string {
  return sentence.replace(/{{(\w+)}}/g, (placeholder, name: string) => values[name] ?? placeholder);
}
