import { LANGUAGES, TERMS, type Terms } from '@road-inspect/domain';
import { wordsOf } from '../columns';

export type Vocabulary<Value> = (text: string) => Value | undefined;

/** What the app itself calls a value, in each language. */
export function termsFor(pick: (terms: Terms) => string): string[] {
  return LANGUAGES.map((language) => pick(TERMS[language]));
}

/**
 * Finds the first value that has one of its phrases in a text, ignoring case and accents.
 * A phrase that ends in `*` may be the start of a word. With `whole`, it must be the entire text.
 */
export function vocabulary<Value>(
  entries: (readonly [Value, readonly string[]])[],
  { whole = false } = {},
): Vocabulary<Value> {
  const patterns = entries.map(([value, phrases]) => {
    const choices = phrases
      .map((phrase) => wordsOf(phrase).join(' ') + (phrase.endsWith('*') ? '[^ ]*' : ''))
      .join('|');
    return { value, pattern: new RegExp(whole ? `^(${choices})$` : `(^| )(${choices})( |$)`) };
  });
  const known = new Map<string, Value | undefined>();
  return (text) => {
    if (!known.has(text)) {
      const words = wordsOf(text).join(' ');
      known.set(text, patterns.find(({ pattern }) => pattern.test(words))?.value);
    }
    return known.get(text);
  };
}
