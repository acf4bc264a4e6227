import { isProblem } from '@road-inspect/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '@/src/application/unreachable';
import { MESSAGES, type Messages } from '@/src/i18n/messages';

function isTranslated(code: string): code is keyof Messages['errors'] {
  return code in MESSAGES.en.errors;
}

/** Known error codes are translated; any other message of the server's is shown as sent. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof Unreachable) return t('errors.unreachable');
      if (!isProblem(error)) return t('errors.unexpected');
      // Nobody types an id, so a malformed one came in a link.
      if (error.code === 'invalid_input' && error.message.includes('Invalid GUID'))
        return t('errors.badLink');
      return isTranslated(error.code) ? t(`errors.${error.code}`) : error.message;
    },
    [t],
  );
}
