import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/src/context/overlays';

/** Asks before the back button or gesture leaves a form that has no stored draft. */
export function useLeaveQuestion(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    const question = {
      title: t('common.leave.title'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.stay'),
      isDestructive: true,
    };
    void askToConfirm(question).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });
}
