import { logged } from '@/src/application/log';

export function prepareOfflineStart(): void {
  // Browsers offer service workers only on HTTPS and localhost; elsewhere the app works until a reload.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch(logged('register the service worker'));
}
