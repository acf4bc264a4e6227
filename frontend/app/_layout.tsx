export { AppRoot as default } from '@/src/components/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/src/components/shell/ErrorScreens';
