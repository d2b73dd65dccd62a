// Lets the web build start with no connection, as a phone does. The build puts BUILD, its version and files, above.
/* global BUILD */

const PAGE = '/index.html';
/** How long a launch waits for the server's page before it takes the kept one. */
const PATIENCE_MS = 2000;
/** There are over a hundred parts of the font, so each is kept when it is first used. */
const isFontPart = (path) => path.endsWith('.woff2');

/** A captive portal or a proxy can answer in the server's place, with any status. Only the server sets this header. */
const isFromServer = (response) => response?.headers.has('X-Family-Ledger') ?? false;
const isWorthKeeping = (response) => response.ok && isFromServer(response);

async function install() {
  const cache = await caches.open(BUILD.version);
  const keep = async (path) => {
    const response = await fetch(path);
    if (!isWorthKeeping(response)) throw new Error(`${path} did not come from the server.`);
    await cache.put(path, response);
  };
  await Promise.all(BUILD.files.map(keep));
  await self.skipWaiting();
}

self.addEventListener('install', (event) => event.waitUntil(install()));

self.addEventListener('activate', (event) => {
  const dropOthers = (names) => Promise.all(names.map((name) => name !== BUILD.version && caches.delete(name)));
  event.waitUntil(Promise.all([caches.keys().then(dropOthers), self.clients.claim()]));
});

async function page(request) {
  const fresh = fetch(request);
  const tooLate = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh.catch(() => undefined), tooLate]);
  return isFromServer(response) && response.status < 500 ? response : ((await caches.match(PAGE)) ?? fresh);
}

async function file(request, path) {
  const cache = await caches.open(BUILD.version);
  const kept = await cache.match(path, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(request);
  if (isWorthKeeping(response)) cache.put(path, response.clone()).catch(() => undefined);
  return response;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILD.files.includes(pathname) || isFontPart(pathname)) event.respondWith(file(request, pathname));
});
