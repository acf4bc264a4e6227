import './plural-rules';
import { LANGUAGES, languageSchema, type Language } from '@road-inspect/domain';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { MESSAGES, type Messages } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  it: 'Italiano',
  uk: 'Українська',
  el: 'Ελληνικά',
};

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: MESSAGES[language] }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

function deviceLanguage(): Language {
  const supported = getLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  return supported[0] ?? 'en';
}

export function applyLanguage(chosen: Language | null): void {
  const language = chosen ?? deviceLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
}

export function currentLanguage(): Language {
  return i18next.language as Language;
}
