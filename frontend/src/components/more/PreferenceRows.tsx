import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { APPEARANCES } from '@/src/application/preferences';
import { useAppCore } from '@/src/context/app-core';
import { useFormat } from '@/src/hooks/use-format';
import { LANGUAGE_NAMES } from '@/src/i18n/i18n';
import { LanguageSheet } from '../accounts/LanguageSheet';
import { LinkRow, OptionSheet } from '../ui';

const APPEARANCE_ICONS = { dark: 'moon', daylight: 'sun' } as const;

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { preferences } = useAppCore();
  const appearance = useStore(preferences, (state) => state.appearance);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const appearances = APPEARANCES.map((value) => ({
    value,
    icon: APPEARANCE_ICONS[value],
    label: t(`more.appearances.${value}`),
    hint: t(`more.appearanceHints.${value}`),
  }));

  return (
    <>
      <LinkRow
        icon="globe"
        title={t('more.language')}
        hint={LANGUAGE_NAMES[language]}
        onPress={() => setOpenSheet('language')}
        testID="more-language"
      />
      <LinkRow
        icon={APPEARANCE_ICONS[appearance]}
        title={t('more.appearance')}
        hint={t(`more.appearances.${appearance}`)}
        onPress={() => setOpenSheet('appearance')}
        testID="more-appearance"
      />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === 'appearance'}
        title={t('more.appearance')}
        choices={appearances}
        value={appearance}
        onChange={(chosen) => preferences.setState({ appearance: chosen })}
        onClose={closeSheet}
        testID="appearance"
      />
    </>
  );
}
