// Lets the browser build open with no connection. It keeps the app's own files, never the API's replies.

declare const self: ServiceWorkerGlobalScope;
/** Filled in when the worker is bundled. */
declare const BUILD: { id: string; files: string[] };

const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + BUILD.id;
const PAGE = '/index.html';
const PAGE_PATIENCE_MS = 4000;

async function dropOtherBuilds(): Promise<void> {
  const names = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE,
  );
  await Promise.all(names.map((name) => caches.delete(name)));
}

function stored(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: CACHE, ignoreVary: true });
}

/** The server's page comes first, so that a new release shows at the next load. */
async function page(request: Request): Promise<Response> {
  const patience = new Promise<null>((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS, null));
  const fetching = fetch(request);
  const fresh = await Promise.race([fetching.catch(() => null), patience]);
  return fresh && fresh.status < 500 ? fresh : ((await stored(PAGE)) ?? fetching);
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(BUILD.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOtherBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILD.files.includes(pathname))
    event.respondWith(stored(pathname).then((response) => response ?? fetch(request)));
});

export {};
