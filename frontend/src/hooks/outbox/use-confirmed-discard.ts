import { useTranslation } from 'react-i18next';
import { askToConfirm, showUnexpectedError } from '@/src/context/overlays';

/** Work that exists only on this phone is never thrown away without a question. */
export function useConfirmedDiscard(): (
  what: 'draft' | 'upload' | 'maybeSent',
  discard: () => Promise<void>,
) => Promise<void> {
  const { t } = useTranslation();
  return async (what, discard) => {
    const isConfirmed = await askToConfirm({
      title: t(`outbox.discardQuestion.${what}`),
      message: t(what === 'maybeSent' ? 'outbox.maybeSent' : 'outbox.discardHint'),
      confirmLabel: t('outbox.discard'),
      cancelLabel: t('outbox.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await discard().catch(showUnexpectedError);
  };
}
