import { useTranslation } from 'react-i18next';
import { formatsFor, type Formats } from '@/src/i18n/formats';
import { currentLanguage } from '@/src/i18n/i18n';

export function useFormat(): Formats {
  // Subscribes to changes of language.
  useTranslation();
  return formatsFor(currentLanguage());
}
