import { useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext } from '@/src/context/session-context';
import { formatsFor, type Formats } from '@/src/i18n/formats';
import { currentLanguage } from '@/src/i18n/i18n';

const neverChanges = () => () => undefined;

export function useFormat(): Formats {
  // Subscribes to changes of language.
  useTranslation();
  const account = useContext(SessionContext)?.account;
  const timeZone = useSyncExternalStore(
    account?.subscribe ?? neverChanges,
    () => account?.getState().organization.timeZone,
  );
  return formatsFor(currentLanguage(), timeZone);
}
