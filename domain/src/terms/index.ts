import type { Language } from '../contract/accounts';
import el from './el.json';
import en from './en.json';
import es from './es.json';
import it from './it.json';
import uk from './uk.json';

export type Terms = typeof en;

/** The words for the API's enumerations, shared by the screens and the PDF reports. */
export const TERMS: Record<Language, Terms> = { en, es, it, uk, el };
