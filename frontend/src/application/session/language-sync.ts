import { logged } from '../log';
import type { PreferenceStore } from '../preferences';
import type { Session } from './session';

/** A choice made on this phone goes to the account; otherwise the account's choice comes to the phone. */
export function syncLanguage(session: Session, preferences: PreferenceStore): void {
  function reconcile(): void {
    const { language, isLanguageUnsent } = preferences.getState();
    const accountLanguage = session.account.getState().user.language;
    if (language && isLanguageUnsent && language !== accountLanguage) {
      session.api.updateAccount({ language }).then(
        (account) => session.account.setState(account),
        // Tried again when the account is next fetched, as it is on each reconnect.
        logged('save the language'),
      );
    } else if (isLanguageUnsent || language !== accountLanguage) {
      preferences.setState({ language: accountLanguage, isLanguageUnsent: false });
    }
  }
  const { isLanguageUnsent, unsentLanguages } = preferences.getState();
  const { [session.owner]: ownUnsent, ...others } = unsentLanguages;
  // A choice just made on the sign-in screen is the newer one.
  if (ownUnsent)
    preferences.setState({
      unsentLanguages: others,
      ...(!isLanguageUnsent && { language: ownUnsent, isLanguageUnsent: true }),
    });
  session.onEnd(preferences.subscribe(reconcile));
  session.onEnd(session.account.subscribe(reconcile));
  reconcile();
}

/** The next person on a shared phone starts from the device's language. `keepsShown` leaves a refusal readable. */
export function releaseLanguage(
  { owner }: Session,
  preferences: PreferenceStore,
  keepsShown: boolean,
): void {
  preferences.setState(({ language, isLanguageUnsent, unsentLanguages }) => ({
    language: keepsShown ? language : null,
    isLanguageUnsent: false,
    unsentLanguages:
      language && isLanguageUnsent ? { ...unsentLanguages, [owner]: language } : unsentLanguages,
  }));
}
