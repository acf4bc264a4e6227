import type { PageChrome } from './page-chrome';

export function applyPageChrome({ language, isDark, background }: PageChrome): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  document.body.style.background = background;
}
