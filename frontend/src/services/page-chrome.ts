import type { Language } from '@road-inspect/domain';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface PageChrome {
  language: Language;
  isDark: boolean;
  background: string;
}

/** Makes what the system draws, such as the keyboard and pickers, match the app. */
export function applyPageChrome({ isDark, background }: PageChrome): void {
  Appearance.setColorScheme(isDark ? 'dark' : 'light');
  void setBackgroundColorAsync(background);
}
