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
    } else if (accountLanguage && (isLanguageUnsent || language !== accountLanguage)) {
      preferences.setState({ language: accountLanguage, isLanguageUnsent: false });
    }
  }
  session.onEnd(preferences.subscribe(reconcile));
  session.onEnd(session.account.subscribe(reconcile));
  reconcile();
}
