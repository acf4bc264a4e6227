// Lets the browser build open with no connection. It keeps the app's own files, never the API's replies.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Filled in when the worker is bundled. */
declare const FILES: PrecacheEntry[];

const storedPage = (): Promise<Response | undefined> => matchPrecache('/index.html');
// The server's page comes first, so that a new release shows at the next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: 4,
  plugins: [
    {
      fetchDidSucceed: async ({ response }) =>
        (response.status >= 500 && (await storedPage())) || response,
      handlerDidError: storedPage,
    },
  ],
});
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//] }));
precacheAndRoute(FILES);
void self.skipWaiting();
clientsClaim();
