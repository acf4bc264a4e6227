export { CrashScreen as ErrorBoundary } from '@/src/components/shell/ErrorScreens';
export { SignedInShell as default } from '@/src/components/shell/SignedInShell';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
