import { LANGUAGES } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppCore } from '@/src/context/app-core';
import { useFormat } from '@/src/hooks/use-format';
import { LANGUAGE_NAMES } from '@/src/i18n/i18n';
import { OptionSheet } from '../ui';

export function LanguageSheet(sheet: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppCore();
  return (
    <OptionSheet
      {...sheet}
      title={t('more.language')}
      choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useFormat().language}
      onChange={(language) => preferences.setState({ language, isLanguageUnsent: true })}
      testID="language"
    />
  );
}
